import {useDeferredValue, useMemo} from 'react';

import {Activity} from 'domain/activities/activity';
import {ActivityPlan, planActivity} from 'domain/activities/plan';
import {createScoringInputs, ScoringInputs} from 'domain/activities/scoringInputs';
import {Forecast} from 'domain/forecast';
import {Location} from 'domain/location';
import {useScoringAlerts} from 'hooks/useAlerts';
import {useNow} from 'hooks/useNow';
import {useNowcast} from 'hooks/useNowcast';

/** Undefined without a forecast, and in the first render, which must not wait for the astronomy. */
const useScoringInputs = (location: Location, forecast: Forecast | undefined): ScoringInputs | undefined => {
  const now = useNow();
  const nowcast = useNowcast(location);
  const alerts = useScoringAlerts(location);
  const hasRendered = useDeferredValue(true, false);
  return useMemo(
    () => (hasRendered && forecast ? createScoringInputs({location, forecast, now, alerts, nowcast}) : undefined),
    [hasRendered, location, forecast, now, alerts, nowcast],
  );
};

export const useActivityPlan = (activity: Activity, location: Location, forecast: Forecast | undefined): ActivityPlan | undefined => {
  const inputs = useScoringInputs(location, forecast);
  return useMemo(() => inputs && planActivity(activity, inputs), [activity, inputs]);
};

export const useActivityPlans = (
  activities: Activity[],
  location: Location,
  forecast: Forecast | undefined,
): ActivityPlan[] | undefined => {
  const inputs = useScoringInputs(location, forecast);
  return useMemo(() => inputs && activities.map(activity => planActivity(activity, inputs)), [activities, inputs]);
};
