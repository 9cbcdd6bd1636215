import {zodResolver} from '@hookform/resolvers/zod';
import {FC, useCallback} from 'react';
import {useForm} from 'react-hook-form';

import {Banner} from 'components/content/Banner';
import {ConfirmDialog} from 'components/content/ConfirmDialog';
import {TextInputField} from 'components/form/TextInputField';
import {locationNameFormSchema} from 'domain/location';
import {Position} from 'domain/position';
import {useSavePointMutation, useSuggestPointNameQuery} from 'store/mapApi';

interface SavePointDialogProps {
  position: Position;
  onClose: () => void;
}

export const SavePointDialog: FC<SavePointDialogProps> = ({position, onClose}) => {
  const {data: suggestedName = ''} = useSuggestPointNameQuery(position);
  const [savePoint, {isError}] = useSavePointMutation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(locationNameFormSchema),
    values: {name: suggestedName},
    // The suggestion can arrive after the user has started to type.
    resetOptions: {keepDirtyValues: true},
  });

  const handleSave = useCallback(() => {
    void handleSubmit(async ({name}) => {
      const {error} = await savePoint({name, position});
      if (!error) {
        onClose();
      }
    })();
  }, [handleSubmit, onClose, position, savePoint]);

  return (
    <ConfirmDialog
      title="Save this place"
      description={`${position.lat.toFixed(3)}, ${position.lon.toFixed(3)}`}
      confirmLabel="Save"
      hasTextInput
      onConfirm={handleSave}
      onCancel={onClose}>
      <TextInputField control={control} name="name" label="Name" autoCapitalize="words" selectTextOnFocus onSubmitEditing={handleSave} />
      {isError && <Banner icon="cloud-off-outline" title="Couldn't save" description="Check your connection and try again" />}
    </ConfirmDialog>
  );
};
