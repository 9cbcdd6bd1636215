import {useNavigation} from '@react-navigation/native';
import {FC, useCallback, useState} from 'react';
import {Divider, Menu} from 'react-native-paper';

import {ConfirmDialog} from 'components/content/ConfirmDialog';
import {IconButton} from 'components/content/IconButton';
import {Icon, IconName} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {RenameLocationDialog} from 'components/locations/RenameLocationDialog';
import {BackButtonHandler} from 'components/navigation/BackButtonHandler';
import {Text} from 'components/text/Text';
import {Location} from 'domain/location';
import {RootNavigation} from 'routes';
import {useDeleteLocationMutation} from 'store/locationsApi';
import {ColorToken} from 'theme/colors';
import {RADII} from 'theme/layout';

interface MenuItemProps {
  label: string;
  icon: IconName;
  color?: ColorToken;
  onPress: () => void;
}

const MenuItem: FC<MenuItemProps> = ({label, icon, color, onPress}) => (
  <Touchable role="menuitem" aria-label={label} onPress={onPress}>
    <Row gap={12} paddingHorizontal={16} paddingVertical={12}>
      <Icon name={icon} size={20} color={color} />
      <Text color={color}>{label}</Text>
    </Row>
  </Touchable>
);

interface LocationMenuProps {
  location: Location;
  canDelete: boolean;
}

export const LocationMenu: FC<LocationMenuProps> = ({location, canDelete}) => {
  const navigation = useNavigation<RootNavigation>();
  const [deleteLocation] = useDeleteLocationMutation();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);

  const closeOverlay = useCallback(() => setOverlay(null), []);
  const openMenu = useCallback(() => setOverlay('menu'), []);
  const openRenameDialog = useCallback(() => setOverlay('rename'), []);
  const openDeleteDialog = useCallback(() => setOverlay('delete'), []);
  const handleEdit = useCallback(() => {
    setOverlay(null);
    navigation.navigate('cardEditor', {locationId: location.id});
  }, [location.id, navigation]);
  const handleDelete = useCallback(() => {
    setOverlay(null);
    void deleteLocation(location.id);
  }, [deleteLocation, location.id]);

  const button = <IconButton icon="dots-horizontal" label={`Options for ${location.name}`} color="onSky" onPress={openMenu} />;
  // Paper's menu is mounted only while it is open, because one that stays mounted can fail to open a second time.
  if (overlay === 'menu') {
    return (
      <Menu
        visible
        anchor={button}
        anchorPosition="bottom"
        contentStyle={{borderRadius: RADII.card, paddingVertical: 0}}
        // Edge to edge, the anchor's position already includes Android's status bar.
        statusBarHeight={0}
        onDismiss={closeOverlay}>
        <BackButtonHandler onPress={closeOverlay} />
        {!location.isCurrent && (
          <>
            <MenuItem label="Rename" icon="pencil-outline" onPress={openRenameDialog} />
            <Divider />
          </>
        )}
        <MenuItem label="Edit dashboard" icon="view-grid-outline" onPress={handleEdit} />
        {canDelete && (
          <>
            <Divider />
            <MenuItem label="Delete" icon="trash-can-outline" color="statusFail" onPress={openDeleteDialog} />
          </>
        )}
      </Menu>
    );
  }
  return (
    <>
      {button}
      {overlay === 'rename' && <RenameLocationDialog location={location} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete ${location.name}?`}
          description="Its dashboard, photo and alert settings are deleted too. A linked station is kept."
          confirmLabel="Delete"
          isDestructive
          onConfirm={handleDelete}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
};
