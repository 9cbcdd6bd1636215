import {capitalize} from 'es-toolkit';
import {FC, useCallback} from 'react';

import {AccessoryRow} from 'components/content/AccessoryRow';
import {Icon} from 'components/core/Icon';
import {Touchable} from 'components/core/Touchable';
import {HazardSymbol} from 'components/hazards/HazardSymbol';
import {Text} from 'components/text/Text';
import {Hazard} from 'domain/hazards/hazard';
import {formatHazardPeriod} from 'domain/hazards/hazardText';
import {useNow} from 'hooks/useNow';
import {useTheme} from 'hooks/useTheme';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {getSeverityAccentColor} from 'theme/hazardSymbols';

interface AlertRowProps {
  alert: Hazard;
  timezone: string;
  onSelect: (hazardId: string) => void;
}

export const AlertRow: FC<AlertRowProps> = ({alert, timezone, onSelect}) => {
  const {isDark} = useTheme();
  const period = formatHazardPeriod(alert, useNow(), timezone, useTimeFormatter(timezone));
  const handlePress = useCallback(() => onSelect(alert.id), [onSelect, alert.id]);

  return (
    <Touchable onPress={handlePress}>
      <AccessoryRow
        leading={<HazardSymbol kind={alert.kind} severity={alert.severity} />}
        trailing={<Icon name="chevron-right" size={20} color="textSecondary" />}
        paddingVertical={12}>
        <Text variant="footnote" weight="bold" style={{color: getSeverityAccentColor(alert.severity, isDark)}}>
          {`${capitalize(alert.severity)} · ${alert.source}`}
        </Text>
        <Text weight="black">{alert.title}</Text>
        <Text variant="footnote">{period}</Text>
      </AccessoryRow>
    </Touchable>
  );
};
