import {capitalize, sumBy} from 'es-toolkit';
import {FC, useCallback} from 'react';

import {AccessoryRow} from 'components/content/AccessoryRow';
import {Sheet} from 'components/content/Sheet';
import {Icon} from 'components/core/Icon';
import {Touchable} from 'components/core/Touchable';
import {HAZARD_KIND_DEFINITIONS} from 'components/hazards/hazardKindDefinitions';
import {MAP_SHEET_HEIGHT_FRACTION} from 'components/hazards/HazardSheet';
import {HazardSymbol} from 'components/hazards/HazardSymbol';
import {Text} from 'components/text/Text';
import {Hazard} from 'domain/hazards/hazard';

const MAX_ROW_COUNT = 30;

interface HazardClusterSheetProps {
  /** Most severe first. */
  hazards: Hazard[];
  onSelect: (hazard: Hazard) => void;
  onClose: () => void;
}

const HazardRow: FC<{hazard: Hazard} & Pick<HazardClusterSheetProps, 'onSelect'>> = ({hazard, onSelect}) => {
  const handlePress = useCallback(() => onSelect(hazard), [onSelect, hazard]);
  const description = `${capitalize(hazard.severity)} · ${HAZARD_KIND_DEFINITIONS[hazard.kind].name}`;

  return (
    <Touchable aria-label={`${hazard.title}, ${description}`} onPress={handlePress}>
      <AccessoryRow
        leading={<HazardSymbol kind={hazard.kind} severity={hazard.severity} />}
        trailing={<Icon name="chevron-right" size={20} color="textSecondary" />}>
        <Text weight="bold">{hazard.title}</Text>
        <Text variant="footnote" color="textSecondary">
          {description}
        </Text>
      </AccessoryRow>
    </Touchable>
  );
};

/** Lists the hazards that share one marker. */
export const HazardClusterSheet: FC<HazardClusterSheetProps> = ({hazards, onSelect, onClose}) => {
  const listedHazards = hazards.slice(0, MAX_ROW_COUNT);
  const hazardCount = sumBy(hazards, hazard => hazard.hazardCount);

  return (
    <Sheet title={`${hazardCount} hazards here`} maxHeightFraction={MAP_SHEET_HEIGHT_FRACTION} backdropOpacity={0} onClose={onClose}>
      {listedHazards.map(hazard => (
        <HazardRow key={hazard.id} hazard={hazard} onSelect={onSelect} />
      ))}
      {hazardCount > listedHazards.length && (
        <Text variant="footnote" color="textSecondary" align="center">
          These are the most severe. Zoom in to see the others.
        </Text>
      )}
    </Sheet>
  );
};
