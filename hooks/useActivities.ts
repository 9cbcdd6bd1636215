import {invariant} from 'es-toolkit';
import {useMemo} from 'react';

import {Activity, getActivity, listEnabledActivities} from 'domain/activities/activity';
import {ActivityId} from 'domain/activities/activityId';
import {activitiesApi} from 'store/activitiesApi';

const useSavedActivities = (): Activity[] => {
  const {data} = activitiesApi.endpoints.listActivities.useQueryState(undefined, {selectFromResult: result => ({data: result.data})});
  invariant(data, 'useSavedActivities must be called below StartupGate');
  return data;
};

export const useActivity = (activityId: ActivityId): Activity => {
  const savedActivities = useSavedActivities();
  return useMemo(() => getActivity(savedActivities, activityId), [savedActivities, activityId]);
};

export const useEnabledActivities = (): Activity[] => {
  const savedActivities = useSavedActivities();
  return useMemo(() => listEnabledActivities(savedActivities), [savedActivities]);
};
