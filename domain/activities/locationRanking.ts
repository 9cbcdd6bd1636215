import {difference, isNotNil} from 'es-toolkit';

import {ActivityWindow, compareWindows} from 'domain/activities/windows';
import {Location} from 'domain/location';

export type WindowsByLocationId = Record<string, ActivityWindow | undefined>;

/** Orders the locations by their best window. Those without one follow in their saved order. */
export const rankLocations = (locations: Location[], bestWindows: WindowsByLocationId): Location[] => {
  const rankedLocations = locations
    .map(({id}) => bestWindows[id])
    .filter(isNotNil)
    .sort(compareWindows)
    .flatMap(({locationId}) => locations.filter(({id}) => id === locationId));
  return [...rankedLocations, ...difference(locations, rankedLocations)];
};
