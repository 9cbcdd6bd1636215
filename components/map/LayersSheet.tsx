import {xor} from 'es-toolkit';
import {FC, useCallback} from 'react';

import {ListGroup} from 'components/content/ListGroup';
import {Sheet} from 'components/content/Sheet';
import {ChipRow} from 'components/form/ChipRow';
import {SwitchRow} from 'components/form/SwitchRow';
import {HAZARD_KIND_DEFINITIONS} from 'components/hazards/hazardKindDefinitions';
import {LAYER_DEFINITIONS} from 'components/map/layerDefinitions';
import {Text} from 'components/text/Text';
import {HAZARD_KINDS, HazardKind} from 'domain/hazards/hazard';
import {MAP_LAYER_IDS, MapLayerId} from 'domain/map/mapLayer';
import {useSettings} from 'hooks/useSettings';
import {useUpdateSettingsMutation} from 'store/settingsApi';

const LAYER_OPTIONS = MAP_LAYER_IDS.map(value => ({value, label: LAYER_DEFINITIONS[value].title, icon: LAYER_DEFINITIONS[value].icon}));

const HazardToggle: FC<{kind: HazardKind}> = ({kind}) => {
  const {mapHazardKinds} = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const handleChange = useCallback(
    () => updateSettings({mapHazardKinds: xor(mapHazardKinds, [kind])}),
    [updateSettings, mapHazardKinds, kind],
  );
  const {pluralName, icon} = HAZARD_KIND_DEFINITIONS[kind];
  return <SwitchRow title={pluralName} icon={icon} value={mapHazardKinds.includes(kind)} onChange={handleChange} />;
};

interface LayersSheetProps {
  onClose: () => void;
}

export const LayersSheet: FC<LayersSheetProps> = ({onClose}) => {
  const {mapLayerId} = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();

  const handleLayerChange = useCallback(
    (layerId: MapLayerId) => {
      onClose();
      return updateSettings({mapLayerId: layerId});
    },
    [onClose, updateSettings],
  );

  return (
    <Sheet title="Layers" onClose={onClose}>
      <ChipRow label="Weather layer" options={LAYER_OPTIONS} value={mapLayerId} minChipWidth={78} onChange={handleLayerChange} />
      <ListGroup title="Hazards" footer="Tap the map to read a value. Touch and hold to save a place.">
        {HAZARD_KINDS.map(kind => (
          <HazardToggle key={kind} kind={kind} />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        Base map: Natural Earth, GeoNames (CC BY 4.0), Leaflet
      </Text>
    </Sheet>
  );
};
