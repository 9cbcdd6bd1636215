import {FC} from 'react';

import {HazardSheet} from 'components/hazards/HazardSheet';
import {HazardClusterSheet} from 'components/map/HazardClusterSheet';
import {SavePointDialog} from 'components/map/SavePointDialog';
import {MapSelectionState} from 'components/map/useMapSelection';

interface SelectionModalProps {
  state: MapSelectionState;
  timezone: string;
}

/** The sheet or dialog, if any, that a touch on the map has opened. */
export const SelectionModal: FC<SelectionModalProps> = ({state: {selection, selectHazard, clearSelection}, timezone}) => {
  switch (selection?.type) {
    case 'newLocation':
      return <SavePointDialog position={selection.position} onClose={clearSelection} />;
    case 'hazard':
      return <HazardSheet hazard={selection.hazard} timezone={timezone} isOverMap onClose={clearSelection} />;
    case 'hazardCluster':
      return <HazardClusterSheet hazards={selection.hazards} onSelect={selectHazard} onClose={clearSelection} />;
    default:
      return null;
  }
};
