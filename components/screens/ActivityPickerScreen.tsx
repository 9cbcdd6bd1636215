import {FC, useCallback} from 'react';

import {ACTIVITY_ICONS} from 'components/activities/activityIcons';
import {ListGroup} from 'components/content/ListGroup';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {SwitchRow} from 'components/form/SwitchRow';
import {ACTIVITY_IDS, ACTIVITY_NAMES, ActivityId} from 'domain/activities/activityId';
import {useActivity, useEnabledActivities} from 'hooks/useActivities';
import {useSaveActivityMutation} from 'store/activitiesApi';

const ActivitySwitch: FC<{activityId: ActivityId}> = ({activityId}) => {
  const activity = useActivity(activityId);
  const enabledCount = useEnabledActivities().length;
  const [saveActivity] = useSaveActivityMutation();
  const handleChange = useCallback((isEnabled: boolean) => saveActivity({...activity, isEnabled}), [saveActivity, activity]);

  return (
    <SwitchRow
      title={ACTIVITY_NAMES[activityId]}
      icon={ACTIVITY_ICONS[activityId]}
      value={activity.isEnabled}
      isDisabled={activity.isEnabled && enabledCount === 1}
      onChange={handleChange}
    />
  );
};

export const ActivityPickerScreen: FC = () => (
  <Screen>
    <ScreenHeader title="My activities" />
    <ScreenScrollView>
      <ListGroup footer="Best times and your location cards show these activities. At least one stays on. The Activities tab always has all six.">
        {ACTIVITY_IDS.map(activityId => (
          <ActivitySwitch key={activityId} activityId={activityId} />
        ))}
      </ListGroup>
    </ScreenScrollView>
  </Screen>
);
