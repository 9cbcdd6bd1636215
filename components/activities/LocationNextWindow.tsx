import {FC} from 'react';

import {ACTIVITY_ICONS} from 'components/activities/activityIcons';
import {ScoreBadge} from 'components/activities/ScoreBadge';
import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {ACTIVITY_NAMES} from 'domain/activities/activityId';
import {findEarliestWindow} from 'domain/activities/plan';
import {describeMissingWindow, formatPlanRange} from 'domain/activities/windowText';
import {Forecast} from 'domain/forecast';
import {Location} from 'domain/location';
import {useEnabledActivities} from 'hooks/useActivities';
import {useActivityPlans} from 'hooks/useActivityPlan';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

interface LocationNextWindowProps {
  location: Location;
  forecast: Forecast;
}

/** The footer of a location's card: the next window of any chosen activity. */
export const LocationNextWindow: FC<LocationNextWindowProps> = ({location, forecast}) => {
  const timeFormatter = useTimeFormatter(location.timezone);
  const plans = useActivityPlans(useEnabledActivities(), location, forecast);
  const earliest = plans && findEarliestWindow(plans);

  return (
    <Row gap={8} paddingHorizontal={12} paddingVertical={4}>
      {earliest ? (
        <>
          <Icon name={ACTIVITY_ICONS[earliest.window.activityId]} size={20} color="textSecondary" />
          <Text variant="label" color="textSecondary" style={{flex: 1}}>
            {`${ACTIVITY_NAMES[earliest.window.activityId]} · `}
            <Text variant="label" weight="bold">
              {formatPlanRange(earliest.window, earliest.plan, timeFormatter)}
            </Text>
          </Text>
          <ScoreBadge score={earliest.window.score} />
        </>
      ) : (
        <Text variant="label" color="textSecondary">
          {plans && describeMissingWindow(plans)}
        </Text>
      )}
    </Row>
  );
};
