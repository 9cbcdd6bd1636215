import {mapValues} from 'es-toolkit';
import {z} from 'zod';

import {hasHazardEnded, Hazard, HAZARD_KINDS, isOfficialAlert} from 'domain/hazards/hazard';
import {Location} from 'domain/location';
import {BoundingBox, createPointBox} from 'domain/map/boundingBox';
import {getAgeMs} from 'domain/time/age';
import {Instant, MINUTE_MS} from 'domain/time/instant';

export const HAZARD_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_REPORT_AGE_MS = 2 * HAZARD_REFRESH_INTERVAL_MS;
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

/**
 * Only "current" makes an empty list mean that there is nothing to report. With "none", no feed covers the area; with "incomplete",
 * a feed has unreadable entries; with "stale", the data is too old.
 */
const coverageStatusSchema = z.enum(['none', 'current', 'incomplete', 'stale']);
export type CoverageStatus = z.infer<typeof coverageStatusSchema>;

/** The status of a feed after one of its hazards has been omitted. */
export const markCoverageIncomplete = (status: CoverageStatus): CoverageStatus => (status === 'current' ? 'incomplete' : status);

export const hazardCoverageSchema = z.record(z.enum(HAZARD_KINDS), coverageStatusSchema);
export type HazardCoverage = z.infer<typeof hazardCoverageSchema>;

export interface HazardList {
  /** Most severe first. */
  hazards: Hazard[];
  coverage: HazardCoverage;
}

export interface HazardReport extends HazardList {
  boundingBox: BoundingBox;
  fetchedAt: Instant;
}

/** The cache keeps one report for each saved location, and one for the map. */
export interface HazardArea {
  /** Null for the map. */
  locationId: string | null;
  boundingBox: BoundingBox;
}

/** Selects the hazards whose area contains the location. */
export const getLocationArea = (location: Location): HazardArea => ({locationId: location.id, boundingBox: createPointBox(location)});

/** The server's coverage, with every feed stale once the report itself is old. */
export const getCoverageAt = ({coverage, fetchedAt, hazards}: HazardReport, now: Instant): HazardCoverage => {
  if (getAgeMs(fetchedAt, now) > MAX_REPORT_AGE_MS) {
    return mapValues(coverage, status => (status === 'none' ? status : 'stale'));
  }
  // If the server lists an alert that had ended by the phone's clock, that clock can be ahead and the alert still in force.
  const hasEndedAlert = hazards.some(hazard => isOfficialAlert(hazard) && hasHazardEnded(hazard, fetchedAt - MAX_CLOCK_SKEW_MS));
  return hasEndedAlert ? {...coverage, alert: markCoverageIncomplete(coverage.alert)} : coverage;
};
