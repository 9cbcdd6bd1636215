import {zodResolver} from '@hookform/resolvers/zod';
import {FC, useCallback} from 'react';
import {useForm} from 'react-hook-form';

import {ConfirmDialog} from 'components/content/ConfirmDialog';
import {TextInputField} from 'components/form/TextInputField';
import {Location, locationNameFormSchema} from 'domain/location';
import {useRenameLocationMutation} from 'store/locationsApi';

interface RenameLocationDialogProps {
  location: Location;
  onClose: () => void;
}

export const RenameLocationDialog: FC<RenameLocationDialogProps> = ({location, onClose}) => {
  const [renameLocation] = useRenameLocationMutation();
  const {control, handleSubmit} = useForm({resolver: zodResolver(locationNameFormSchema), defaultValues: {name: location.name}});

  const handleSave = useCallback(() => {
    void handleSubmit(async ({name}) => {
      const {error} = await renameLocation({id: location.id, name});
      if (!error) {
        onClose();
      }
    })();
  }, [handleSubmit, location.id, onClose, renameLocation]);

  return (
    <ConfirmDialog title="Rename place" confirmLabel="Save" hasTextInput onConfirm={handleSave} onCancel={onClose}>
      <TextInputField
        control={control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
    </ConfirmDialog>
  );
};
