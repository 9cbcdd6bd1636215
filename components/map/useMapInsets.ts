import {useCallback, useMemo, useState} from 'react';
import {LayoutChangeEvent, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAP_SHEET_HEIGHT_FRACTION} from 'components/hazards/HazardSheet';
import {MapScene} from 'map-page/protocol';
import {MIN_TARGET_SIZE} from 'theme/layout';

/** Between the controls and the edges of the map. */
export const CONTROL_MARGIN = 12;

/** How much of the map is covered by the toolbar, and by the panel or an open hazard sheet. */
export const useMapInsets = (isSheetOpen: boolean): {insets: MapScene['insets']; onPanelLayout: (event: LayoutChangeEvent) => void} => {
  const windowHeight = useWindowDimensions().height;
  const [panelHeight, setPanelHeight] = useState(0);
  const top = useSafeAreaInsets().top + CONTROL_MARGIN + MIN_TARGET_SIZE;
  const bottom = isSheetOpen ? windowHeight * MAP_SHEET_HEIGHT_FRACTION : panelHeight + CONTROL_MARGIN;

  const insets = useMemo(() => ({top, bottom}), [top, bottom]);
  const onPanelLayout = useCallback((event: LayoutChangeEvent) => setPanelHeight(event.nativeEvent.layout.height), []);
  return {insets, onPanelLayout};
};
