import {zodResolver} from '@hookform/resolvers/zod';
import {FC, useCallback, useState} from 'react';
import {useController, useForm} from 'react-hook-form';

import {Button} from 'components/content/Button';
import {Panel, PanelHeader} from 'components/content/Panel';
import {ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {Column} from 'components/core/Stack';
import {RadioList} from 'components/form/RadioList';
import {TextInputField} from 'components/form/TextInputField';
import {UnsavedChangesGuard} from 'components/form/UnsavedChangesGuard';
import {ConnectionFields} from 'components/stations/ConnectionFields';
import {ConnectionTest} from 'components/stations/ConnectionTest';
import {Text} from 'components/text/Text';
import {STATION_KIND_DEFINITIONS} from 'domain/stations/kinds';
import {Station, STATION_KINDS} from 'domain/stations/station';
import {stationFormSchema, StationFormValues} from 'domain/stations/stationForm';
import {useAppDispatch} from 'hooks/useStore';
import {useListLocationsQuery} from 'store/locationsApi';
import {saveStation} from 'store/stations/stationFormThunks';

const KIND_OPTIONS = STATION_KINDS.map(kind => ({value: kind, label: STATION_KIND_DEFINITIONS[kind].title}));

interface StationFormProps {
  /** Omitted for a new station. */
  station?: Station;
  initialValues: StationFormValues;
}

export const StationForm: FC<StationFormProps> = ({station, initialValues}) => {
  const dispatch = useAppDispatch();
  const form = useForm({resolver: zodResolver(stationFormSchema), defaultValues: initialValues});
  const {control, handleSubmit, formState} = form;
  const {value: kind, onChange: setKind} = useController({control, name: 'kind'}).field;
  const {value: locationId, onChange: setLocationId} = useController({control, name: 'locationId'}).field;
  const {title, description} = STATION_KIND_DEFINITIONS[kind];

  const [saveStatus, setSaveStatus] = useState<'unsaved' | 'saving' | 'saved'>('unsaved');
  const handleSave = useCallback(
    () =>
      handleSubmit(async draft => {
        setSaveStatus('saving');
        setSaveStatus((await dispatch(saveStation(draft, station))) ? 'saved' : 'unsaved');
      })(),
    [dispatch, handleSubmit, station],
  );

  const locationOptions = (useListLocationsQuery().data ?? []).map(({id, name, stationId}) => ({
    value: id,
    label: stationId === null || stationId === station?.id || saveStatus !== 'unsaved' ? name : `${name} (replaces its station)`,
  }));

  return (
    <>
      <ScreenHeader
        title={station ? 'Edit station' : 'Add station'}
        backLabel="Cancel"
        trailing={<Button label="Save" isBusy={saveStatus !== 'unsaved'} onPress={handleSave} />}
      />
      <ScreenScrollView>
        {!station && <RadioList label="Type" options={KIND_OPTIONS} value={kind} onChange={setKind} />}
        <Panel key={kind} gap={12}>
          <Column gap={4}>
            <PanelHeader title={title} />
            <Text variant="label" color="textSecondary">
              {description}
            </Text>
          </Column>
          <ConnectionFields control={control} kind={kind} />
          <ConnectionTest form={form} kind={kind} />
        </Panel>
        <Panel>
          <TextInputField control={control} name="name" label="Name" selectTextOnFocus />
        </Panel>
        <RadioList
          label="Linked place"
          options={[...locationOptions, {value: null, label: 'Not linked'}]}
          value={locationId}
          onChange={setLocationId}
        />
      </ScreenScrollView>
      <UnsavedChangesGuard isDirty={formState.isDirty} isSaved={saveStatus === 'saved'} />
    </>
  );
};
