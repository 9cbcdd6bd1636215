import {FC, PropsWithChildren, useCallback} from 'react';
import {Linking} from 'react-native';
import {Divider} from 'react-native-paper';

import {Button} from 'components/content/Button';
import {Disclaimer} from 'components/content/Disclaimer';
import {Sheet} from 'components/content/Sheet';
import {Row} from 'components/core/Stack';
import {HAZARD_KIND_DEFINITIONS} from 'components/hazards/hazardKindDefinitions';
import {HazardSymbol} from 'components/hazards/HazardSymbol';
import {IssuerText} from 'components/hazards/IssuerText';
import {SeverityScale} from 'components/hazards/SeverityScale';
import {Text} from 'components/text/Text';
import {Hazard} from 'domain/hazards/hazard';
import {formatHazardPeriod} from 'domain/hazards/hazardText';
import {useNow} from 'hooks/useNow';
import {useAppDispatch} from 'hooks/useStore';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {showToast} from 'store/toastSlice';

export const MAP_SHEET_HEIGHT_FRACTION = 0.55;

const FieldRow: FC<PropsWithChildren<{label: string}>> = ({label, children}) => (
  <Row accessible justify="space-between" wrap style={{columnGap: 16}}>
    <Text variant="label" color="textSecondary">
      {label}
    </Text>
    {children}
  </Row>
);

interface HazardSheetProps {
  hazard: Hazard;
  /** The zone in which the hazard's times are shown. */
  timezone: string;
  /** Leaves the upper part of the screen visible and undimmed. */
  isOverMap?: boolean;
  onClose: () => void;
}

export const HazardSheet: FC<HazardSheetProps> = ({hazard, timezone, isOverMap = false, onClose}) => {
  const dispatch = useAppDispatch();
  const now = useNow();
  const timeFormatter = useTimeFormatter(timezone);
  const {kind, severity, link, hazardCount} = hazard;

  const handleOpenLink = useCallback(
    () => link && Linking.openURL(link).catch(() => dispatch(showToast("Couldn't open the link. Check that a browser is installed."))),
    [dispatch, link],
  );

  return (
    <Sheet
      title={hazard.title}
      overline={HAZARD_KIND_DEFINITIONS[kind].name + (hazardCount > 1 ? ` · most severe of ${hazardCount} here` : '')}
      leading={<HazardSymbol kind={kind} severity={severity} />}
      {...(isOverMap && {maxHeightFraction: MAP_SHEET_HEIGHT_FRACTION, backdropOpacity: 0})}
      onClose={onClose}>
      <FieldRow label="Severity">
        <SeverityScale severity={severity} />
      </FieldRow>
      <Divider />
      <FieldRow label="When">
        <Text weight="bold">{formatHazardPeriod(hazard, now, timezone, timeFormatter)}</Text>
      </FieldRow>
      <Divider />
      <FieldRow label="Source">
        <Text weight="bold">{hazard.source}</Text>
      </FieldRow>
      <IssuerText hazard={hazard} />
      {link !== null && (
        <Button icon="open-in-new" label={kind === 'alert' ? 'Read the official alert' : 'Read the report'} onPress={handleOpenLink} />
      )}
      <Disclaimer />
    </Sheet>
  );
};
