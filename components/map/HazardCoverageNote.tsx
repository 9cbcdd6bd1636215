import {compact} from 'es-toolkit';
import {FC} from 'react';

import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {HAZARD_KIND_DEFINITIONS} from 'components/hazards/hazardKindDefinitions';
import {Text} from 'components/text/Text';
import {HAZARD_KINDS} from 'domain/hazards/hazard';
import {CoverageStatus} from 'domain/hazards/hazardReport';
import {HazardsResult} from 'hooks/useHazards';
import {useSettings} from 'hooks/useSettings';

interface HazardCoverageNoteProps {
  result: HazardsResult;
}

/** Names the enabled kinds for which a map without markers does not mean that there are no hazards. */
export const HazardCoverageNote: FC<HazardCoverageNoteProps> = ({result: {coverage, failure}}) => {
  const {mapHazardKinds} = useSettings();

  const describeKinds = (prefix: string, statuses: (CoverageStatus | undefined)[]): string | null => {
    const kinds = HAZARD_KINDS.filter(kind => mapHazardKinds.includes(kind) && statuses.includes(failure ? 'stale' : coverage?.[kind]));
    return kinds.length > 0 ? `${prefix}: ${kinds.map(kind => HAZARD_KIND_DEFINITIONS[kind].pluralName.toLowerCase()).join(', ')}` : null;
  };
  const text = compact([describeKinds("Couldn't check", ['stale', 'incomplete']), describeKinds('Not available here', ['none'])]).join(
    ' · ',
  );

  if (text === '') {
    return null;
  }
  return (
    <Row gap={4}>
      <Icon name="alert-outline" size={16} color="statusLimit" />
      <Text variant="caption" weight="bold" color="statusLimit">
        {text}
      </Text>
    </Row>
  );
};
