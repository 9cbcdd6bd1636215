import {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {RouteProp, useNavigation, useRoute} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef} from 'react';

import {createLocationMarker} from 'components/map/locationMarker';
import {CameraTarget} from 'components/map/useSceneSync';
import {Location} from 'domain/location';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {useSettings} from 'hooks/useSettings';
import {MapScene} from 'map-page/protocol';
import {TabRoutes} from 'routes';
import {useListLocationsQuery} from 'store/locationsApi';

export interface MapFocus {
  locations: Location[];
  focusedLocation: Location;
  markers: MapScene['locations'];
  target: CameraTarget;
  /** Also returns to the location that is already focused. */
  focusLocation: (locationId: string) => void;
}

/** The map opens on the current location or, without one, on the first saved location. Then it follows the user's selection. */
export const useMapFocus = (): MapFocus => {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'map'>>();
  const {params} = useRoute<RouteProp<TabRoutes, 'map'>>();
  const {mapZoom} = useSettings();
  const selectedLocation = useSelectedLocation();
  const savedLocations = useListLocationsQuery().data;
  const locations = useMemo(() => savedLocations ?? [], [savedLocations]);
  const focusedLocation =
    locations.find(({id}) => id === params?.locationId) ?? locations.find(({isCurrent}) => isCurrent) ?? locations[0] ?? selectedLocation;

  const focusLocation = useCallback((locationId: string) => navigation.setParams({locationId}), [navigation]);

  const previousSelectionRef = useRef(selectedLocation.id);
  useEffect(() => {
    if (previousSelectionRef.current !== selectedLocation.id) {
      previousSelectionRef.current = selectedLocation.id;
      focusLocation(selectedLocation.id);
    }
  }, [focusLocation, selectedLocation.id]);

  const markers = useMemo(
    () => locations.map(location => createLocationMarker(location, location.id === focusedLocation.id)),
    [locations, focusedLocation.id],
  );
  return {locations, focusedLocation, markers, target: {center: focusedLocation, initialZoom: mapZoom, resetKey: params}, focusLocation};
};
