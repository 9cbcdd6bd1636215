import {useNavigation} from '@react-navigation/native';
import {FC, useCallback} from 'react';

import {Button} from 'components/content/Button';
import {ConfirmDialog} from 'components/content/ConfirmDialog';
import {StationProps} from 'components/stations/StationProps';
import {useDisclosure} from 'hooks/useDisclosure';
import {RootNavigation} from 'routes';
import {useDeleteStationMutation} from 'store/stations/stationsApi';

export const DeleteStationButton: FC<StationProps> = ({overview: {station}}) => {
  const navigation = useNavigation<RootNavigation>();
  const [deleteStation] = useDeleteStationMutation();
  const {isOpen, open, close} = useDisclosure();
  const handleConfirm = useCallback(() => {
    close();
    navigation.goBack();
    void deleteStation(station);
  }, [close, deleteStation, navigation, station]);

  return (
    <>
      <Button variant="destructive" icon="trash-can-outline" label="Delete station" onPress={open} />
      {isOpen && (
        <ConfirmDialog
          title={`Delete ${station.name}?`}
          description="Its readings and any keys are deleted from this phone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={handleConfirm}
          onCancel={close}
        />
      )}
    </>
  );
};
