import {FC, useCallback} from 'react';
import {Control, useController} from 'react-hook-form';

import {BackgroundTile} from 'components/cardEditor/BackgroundTile';
import {Banner} from 'components/content/Banner';
import {Button} from 'components/content/Button';
import {PermissionBanner} from 'components/content/PermissionBanner';
import {Row} from 'components/core/Stack';
import {Option} from 'components/form/RadioTarget';
import {createJpegDataUri, Dashboard, DashboardDraft} from 'domain/dashboard';
import {useBackground} from 'hooks/useBackground';
import {Failure} from 'services/ServiceError';
import {usePickPhotoMutation} from 'store/photosApi';

const BACKGROUND_OPTIONS: Option<Dashboard['background']>[] = [
  {value: 'scene', label: 'Scene'},
  {value: 'photo', label: 'My photo'},
  {value: 'plain', label: 'Plain'},
];

interface BackgroundFieldProps {
  control: Control<DashboardDraft>;
  dashboard: Dashboard;
}

export const BackgroundField: FC<BackgroundFieldProps> = ({control, dashboard}) => {
  const {value: background, onChange: setBackground} = useController({control, name: 'background'}).field;
  const {value: newPhotoBase64, onChange: setNewPhotoBase64} = useController({control, name: 'newPhotoBase64'}).field;
  const savedBackground = useBackground(dashboard);
  const [pickPhoto, {error, isLoading}] = usePickPhotoMutation();
  const photoUri = newPhotoBase64 === null ? savedBackground.photoUri : createJpegDataUri(newPhotoBase64);
  const isDenied = (error as Failure | undefined)?.kind === 'unauthorized';
  const isPhotoUnavailable = background === 'photo' && photoUri === null && savedBackground.type !== 'photo';

  const handlePick = useCallback(async () => {
    const {data: jpegBase64} = await pickPhoto();
    if (jpegBase64) {
      setNewPhotoBase64(jpegBase64);
      setBackground('photo');
    }
  }, [pickPhoto, setBackground, setNewPhotoBase64]);
  const handleSelect = useCallback(
    (value: Dashboard['background']) => (value === 'photo' && photoUri === null ? handlePick() : setBackground(value)),
    [handlePick, photoUri, setBackground],
  );

  return (
    <>
      <Row role="radiogroup" aria-label="Background" align="flex-start" gap={4}>
        {BACKGROUND_OPTIONS.map(option => (
          <BackgroundTile
            key={option.value}
            option={option}
            photoUri={photoUri}
            isSelected={option.value === background}
            onSelect={handleSelect}
          />
        ))}
      </Row>
      {isDenied && <PermissionBanner icon="image-off-outline" title="Photo access is off" description="Allow it to use your own photo" />}
      {!isDenied && (error || isPhotoUnavailable) && (
        <Banner icon="image-off-outline" title="Couldn't open the photo" description="Choose it again, or another one" />
      )}
      {background === 'photo' && (
        <Button variant="secondary" icon="image-outline" label="Change photo" isBusy={isLoading} onPress={handlePick} />
      )}
    </>
  );
};
