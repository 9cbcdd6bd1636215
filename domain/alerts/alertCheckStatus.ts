import {CoverageStatus} from 'domain/hazards/hazardReport';

/** Only "checked" means that a location has no alerts besides the known ones. */
export type AlertCheckStatus = 'checked' | 'checking' | 'noCoverage' | 'failed';

interface AlertCheck {
  /** Undefined without any report. */
  coverageStatus: CoverageStatus | undefined;
  hasFailed: boolean;
  isFetching: boolean;
}

export const getAlertCheckStatus = ({coverageStatus, hasFailed, isFetching}: AlertCheck): AlertCheckStatus => {
  if (coverageStatus === 'none') {
    return 'noCoverage';
  }
  if (coverageStatus === 'current' && !hasFailed) {
    return 'checked';
  }
  return isFetching ? 'checking' : 'failed';
};
