import {FC, useReducer} from 'react';
import {Control} from 'react-hook-form';

import {Button} from 'components/content/Button';
import {TextInputField} from 'components/form/TextInputField';
import {isKeyField, requiresKeys, STATION_KIND_DEFINITIONS} from 'domain/stations/kinds';
import {StationKind} from 'domain/stations/station';
import {StationDraft, StationFormValues} from 'domain/stations/stationForm';

interface ConnectionFieldsProps {
  control: Control<StationFormValues, unknown, StationDraft>;
  kind: StationKind;
}

export const ConnectionFields: FC<ConnectionFieldsProps> = ({control, kind}) => {
  const [areKeysVisible, toggleKeyVisibility] = useReducer((isVisible: boolean) => !isVisible, false);

  return (
    <>
      {STATION_KIND_DEFINITIONS[kind].fields.map(field => (
        <TextInputField
          key={field.name}
          {...field}
          control={control}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          // The decimal pad has a comma in place of the full stop in many regions.
          keyboardType={field.name === 'host' ? 'numbers-and-punctuation' : 'ascii-capable'}
          secureTextEntry={isKeyField(field) && !areKeysVisible}
        />
      ))}
      {requiresKeys(kind) && (
        <Button
          variant="text"
          icon={areKeysVisible ? 'eye-off-outline' : 'eye-outline'}
          label={areKeysVisible ? 'Hide keys' : 'Show keys'}
          onPress={toggleKeyVisibility}
        />
      )}
    </>
  );
};
