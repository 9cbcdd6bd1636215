import {FC} from 'react';

import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {listActivityDetails} from 'domain/activities/activityDetails';
import {ScoredHour} from 'domain/activities/hourScore';
import {ActivityPlan} from 'domain/activities/plan';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useUnits} from 'hooks/useUnits';

interface ActivityDetailListProps {
  plan: ActivityPlan;
  hours: ScoredHour[];
}

export const ActivityDetailList: FC<ActivityDetailListProps> = ({plan: {activity, inputs}, hours}) => {
  const {location, now} = inputs;
  const units = useUnits();
  const timeFormatter = useTimeFormatter(location.timezone);
  const details = listActivityDetails(activity.id, {hours, location, now, units, timeFormatter});

  if (details.length === 0) {
    return null;
  }
  return (
    <Column background="primaryContainer" radius="control" gap={4} padding={12}>
      {details.map(({label, value}) => (
        <Row key={label + value} accessible justify="space-between" wrap style={{columnGap: 8}}>
          <Text variant="label">{label}</Text>
          <Text variant="label" weight="bold">
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
};
