import {useMemo} from 'react';

import {isHazardOfKind} from 'domain/hazards/hazard';
import {BoundingBox} from 'domain/map/boundingBox';
import {HazardsResult, useHazards} from 'hooks/useHazards';
import {useSettings} from 'hooks/useSettings';

/** The hazards in view of the kinds that are switched on. */
export const useMapHazards = (boundingBox: BoundingBox | null, isActive: boolean): HazardsResult => {
  const {mapHazardKinds} = useSettings();
  const result = useHazards(boundingBox && mapHazardKinds.length > 0 ? {locationId: null, boundingBox} : null, isActive);
  const hazards = useMemo(
    () => result.hazards.filter(hazard => mapHazardKinds.some(kind => isHazardOfKind(hazard, kind))),
    [result.hazards, mapHazardKinds],
  );
  return {...result, hazards};
};
