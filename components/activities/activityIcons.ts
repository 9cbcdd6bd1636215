import {IconName} from 'components/core/Icon';
import {ActivityId} from 'domain/activities/activityId';

export const ACTIVITY_ICONS: Record<ActivityId, IconName> = {
  run: 'run',
  cycle: 'bike',
  hike: 'hiking',
  drone: 'quadcopter',
  photo: 'camera-outline',
  stars: 'telescope',
};
