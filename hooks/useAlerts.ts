import {useMemo} from 'react';

import {ScoringAlert} from 'domain/activities/scoringInputs';
import {AlertCheckStatus, getAlertCheckStatus} from 'domain/alerts/alertCheckStatus';
import {listScoringAlerts} from 'domain/alerts/scoringAlerts';
import {Hazard, isOfficialAlert} from 'domain/hazards/hazard';
import {getLocationArea} from 'domain/hazards/hazardReport';
import {Location} from 'domain/location';
import {HazardsResult, useHazards} from 'hooks/useHazards';

export interface AlertsResult extends Pick<HazardsResult, 'isFetching' | 'refresh'> {
  /** In force or announced, most severe first. */
  alerts: Hazard[];
  status: AlertCheckStatus;
}

/** The official alerts that cover the location. */
export const useAlerts = (location: Location): AlertsResult => {
  const {hazards, coverage, failure, isFetching, refresh} = useHazards(getLocationArea(location));
  const status = getAlertCheckStatus({coverageStatus: coverage?.alert, hasFailed: failure !== undefined, isFetching});
  return {alerts: hazards.filter(isOfficialAlert), status, isFetching, refresh};
};

export const useScoringAlerts = (location: Location): ScoringAlert[] | null => {
  const {hazards, coverage} = useHazards(getLocationArea(location));
  return useMemo(() => listScoringAlerts(hazards, coverage?.alert), [hazards, coverage?.alert]);
};
