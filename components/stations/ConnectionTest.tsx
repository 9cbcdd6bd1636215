import {isEqual} from 'es-toolkit';
import {FC, useCallback, useState} from 'react';
import {UseFormReturn, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {Banner} from 'components/content/Banner';
import {Button} from 'components/content/Button';
import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {STATION_KIND_DEFINITIONS} from 'domain/stations/kinds';
import {PollResult} from 'domain/stations/pollState';
import {StationKind} from 'domain/stations/station';
import {StationDraft, StationFormValues} from 'domain/stations/stationForm';
import {describeFailure} from 'domain/stations/stationStatus';
import {formatQuantity} from 'domain/units';
import {useAppDispatch} from 'hooks/useStore';
import {useUnits} from 'hooks/useUnits';
import {testStation} from 'store/stations/stationFormThunks';

interface TestResultProps {
  kind: StationKind;
  result: PollResult;
}

const TestResult: FC<TestResultProps> = ({kind, result: {failure, reading}}) => {
  const units = useUnits();
  if (failure !== null) {
    return <Banner icon="alert-circle-outline" {...describeFailure(failure, kind)} />;
  }
  const temp = reading?.observation.temp ?? null;
  const readingText = temp === null ? 'no temperature' : formatQuantity(temp, 'temp', units, 1);
  return (
    <Row gap={8}>
      <Icon name="check-circle" size={20} color="statusPass" />
      <Text role="alert" variant="label" weight="bold" color="statusPass">
        {`Connected. Your station reads ${readingText}. Save to finish.`}
      </Text>
    </Row>
  );
};

interface ConnectionTestProps {
  form: UseFormReturn<StationFormValues, unknown, StationDraft>;
  kind: StationKind;
}

/** A result is shown only while the fields still have the tested values. */
export const ConnectionTest: FC<ConnectionTestProps> = ({form: {control, handleSubmit}, kind}) => {
  const dispatch = useAppDispatch();
  const fieldValues = useWatch({control, name: STATION_KIND_DEFINITIONS[kind].fields.map(({name}) => name)});
  const [isTesting, setIsTesting] = useState(false);
  const [lastTest, setLastTest] = useState<{fieldValues: string[]; result: PollResult} | null>(null);

  const handleTest = useCallback(
    () =>
      handleSubmit(async draft => {
        Keyboard.dismiss();
        setIsTesting(true);
        setLastTest({fieldValues, result: await dispatch(testStation(draft))});
        setIsTesting(false);
      })(),
    [dispatch, fieldValues, handleSubmit],
  );

  return (
    <>
      <Button variant="secondary" icon="lan-connect" label="Test" isBusy={isTesting} onPress={handleTest} />
      {lastTest && !isTesting && isEqual(lastTest.fieldValues, fieldValues) && <TestResult kind={kind} result={lastTest.result} />}
    </>
  );
};
