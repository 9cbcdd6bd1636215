import {capitalize} from 'es-toolkit';
import {FC} from 'react';
import {View} from 'react-native';

import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {SEVERITIES, Severity} from 'domain/hazards/hazard';
import {useTheme} from 'hooks/useTheme';
import {getSeverityAccentColor} from 'theme/hazardSymbols';

const SEGMENT_STYLE = {width: 18, height: 8, borderRadius: 2, borderWidth: 1};

interface SeverityScaleProps {
  severity: Severity;
}

/** The severity as a meter, a word and a rank. */
export const SeverityScale: FC<SeverityScaleProps> = ({severity}) => {
  const {colors, isDark} = useTheme();
  const color = getSeverityAccentColor(severity, isDark);
  const rank = SEVERITIES.indexOf(severity) + 1;

  return (
    <Row gap={8} wrap style={{flexShrink: 1}}>
      <Row gap={2}>
        {SEVERITIES.map((level, index) => (
          <View
            key={level}
            style={[SEGMENT_STYLE, index < rank ? {backgroundColor: color, borderColor: color} : {borderColor: colors.outline}]}
          />
        ))}
      </Row>
      <Text weight="black" style={{color}}>
        {capitalize(severity)}
      </Text>
      <Text variant="label" color="textSecondary">{`${rank} of ${SEVERITIES.length}`}</Text>
    </Row>
  );
};
