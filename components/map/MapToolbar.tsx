import {useFocusEffect} from '@react-navigation/native';
import {FC, memo, useCallback, useState} from 'react';

import {IconButton} from 'components/content/IconButton';
import {Sheet} from 'components/content/Sheet';
import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {RadioList} from 'components/form/RadioList';
import {FloatingPanel} from 'components/map/FloatingPanel';
import {LayersSheet} from 'components/map/LayersSheet';
import {Text} from 'components/text/Text';
import {useIsLargeTextLayout} from 'components/text/useTextLayout';
import {getLocationTitle, Location} from 'domain/location';

interface MapToolbarProps {
  locations: Location[];
  focusedLocation: Location;
  onFocusLocation: (locationId: string) => void;
}

const MapToolbarContent: FC<MapToolbarProps> = ({locations, focusedLocation, onFocusLocation}) => {
  const [openSheet, setOpenSheet] = useState<'locations' | 'layers' | null>(null);
  const isLargeTextLayout = useIsLargeTextLayout();
  const title = getLocationTitle(focusedLocation);

  const handleOpenLocations = useCallback(() => setOpenSheet('locations'), []);
  const handleOpenLayers = useCallback(() => setOpenSheet('layers'), []);
  const handleClose = useCallback(() => setOpenSheet(null), []);
  const handleRecenter = useCallback(() => onFocusLocation(focusedLocation.id), [onFocusLocation, focusedLocation.id]);
  const handleLocationChange = useCallback(
    (locationId: string) => {
      setOpenSheet(null);
      onFocusLocation(locationId);
    },
    [onFocusLocation],
  );

  // A tapped notification can change the tab under an open sheet.
  useFocusEffect(useCallback(() => handleClose, [handleClose]));

  return (
    <Row gap={12} align="flex-start" justify="space-between" pointerEvents="box-none">
      <FloatingPanel radius="sheet">
        <Touchable aria-label={`${title}, go to another place`} onPress={handleOpenLocations}>
          <Row gap={4} style={{paddingLeft: 16, paddingRight: 8}}>
            <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <Icon name="chevron-down" />
          </Row>
        </Touchable>
      </FloatingPanel>
      <Column gap={8} align="flex-end" pointerEvents="box-none">
        <FloatingPanel radius="sheet">
          <Touchable aria-label="Layers" onPress={handleOpenLayers}>
            <Row gap={8} paddingHorizontal={isLargeTextLayout ? 12 : 16}>
              <Icon name="layers-triple" size={20} color="primary" />
              {!isLargeTextLayout && <Text weight="bold">Layers</Text>}
            </Row>
          </Touchable>
        </FloatingPanel>
        <FloatingPanel radius="sheet">
          <IconButton icon="near-me" label={`Centre on ${title}`} onPress={handleRecenter} />
        </FloatingPanel>
      </Column>
      {openSheet === 'layers' && <LayersSheet onClose={handleClose} />}
      {openSheet === 'locations' && (
        <Sheet title="Go to" onClose={handleClose}>
          <RadioList
            label="Saved places"
            options={locations.map(location => ({value: location.id, label: getLocationTitle(location)}))}
            value={focusedLocation.id}
            onChange={handleLocationChange}
          />
        </Sheet>
      )}
    </Row>
  );
};

/** Memoized, because the screen renders on every step of the animation. */
export const MapToolbar = memo(MapToolbarContent);
