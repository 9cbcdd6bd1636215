import {invariant} from 'es-toolkit';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {Platform} from 'react-native';

import {PermissionStatus} from 'services/PermissionStatus';
import {PhotoLibrary} from 'services/PhotoLibrary';
import {ServiceError} from 'services/ServiceError';

const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.7;

const getPermission = async (): Promise<PermissionStatus> => (await ImagePicker.getMediaLibraryPermissionsAsync()).status;

const downscalePhoto = async (uri: string): Promise<string> => {
  const image = await ImageManipulator.manipulate(uri, {maxWidth: MAX_SIDE_PIXELS, maxHeight: MAX_SIDE_PIXELS}).renderAsync();
  const {base64} = await image.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true});
  invariant(base64, 'saveAsync returned no base64 data');
  return base64;
};

export const expoPhotoLibrary: PhotoLibrary = {
  getPermission,
  requestPermission: async () =>
    Platform.OS === 'android' ? getPermission() : (await ImagePicker.requestMediaLibraryPermissionsAsync()).status,
  pickPhoto: async () => {
    try {
      const {assets} = await ImagePicker.launchImageLibraryAsync({mediaTypes: 'images'});
      return assets?.[0] ? await downscalePhoto(assets[0].uri) : null;
    } catch (error) {
      throw new ServiceError('invalidResponse', `Cannot read the picked photo: ${String(error)}`);
    }
  },
};
