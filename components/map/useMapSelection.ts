import {useCallback, useState} from 'react';

import {Hazard} from 'domain/hazards/hazard';
import {Position} from 'domain/position';
import {MapEvent} from 'map-page/protocol';

/** What the user last touched on the map. */
type MapSelection =
  | {type: 'value'; position: Position}
  | {type: 'newLocation'; position: Position}
  | {type: 'hazard'; hazard: Hazard}
  | {type: 'hazardCluster'; hazards: Hazard[]};

export interface MapSelectionState {
  selection: MapSelection | null;
  updateSelection: (event: MapEvent) => void;
  selectHazard: (hazard: Hazard) => void;
  clearSelection: () => void;
}

/** The selection holds the hazards themselves, so that a refresh does not close a sheet that is being read. */
const createHazardSelection = (hazards: Hazard[]): MapSelection | null => {
  const [hazard] = hazards;
  if (hazard === undefined) {
    return null;
  }
  return hazards.length === 1 ? {type: 'hazard', hazard} : {type: 'hazardCluster', hazards};
};

export const useMapSelection = (hazards: Hazard[]): MapSelectionState => {
  const [selection, setSelection] = useState<MapSelection | null>(null);

  const updateSelection = useCallback(
    (event: MapEvent) => {
      switch (event.type) {
        case 'mapPressed':
          return setSelection({type: 'value', position: event.position});
        case 'mapLongPressed':
          return setSelection({type: 'newLocation', position: event.position});
        case 'hazardsPressed':
          return setSelection(createHazardSelection(hazards.filter(({id}) => event.hazardIds.includes(id))));
        case 'calloutPressed':
          return setSelection(null);
      }
    },
    [hazards],
  );
  const selectHazard = useCallback((hazard: Hazard) => setSelection({type: 'hazard', hazard}), []);
  const clearSelection = useCallback(() => setSelection(null), []);

  return {selection, updateSelection, selectHazard, clearSelection};
};
