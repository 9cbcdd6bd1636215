import {FC, useState} from 'react';

import {Panel, PanelHeader} from 'components/content/Panel';
import {Column} from 'components/core/Stack';
import {SegmentedControl} from 'components/form/SegmentedControl';
import {Text} from 'components/text/Text';
import {Location} from 'domain/location';
import {Provider} from 'domain/provider';
import {ACCURACY_DAY_COUNTS, describeAccuracy} from 'domain/stations/providerAccuracy';
import {useUnits} from 'hooks/useUnits';
import {useListProviderAccuraciesQuery} from 'store/stations/stationsApi';

const PERIOD_OPTIONS = ACCURACY_DAY_COUNTS.map(dayCount => ({value: dayCount, label: `${dayCount} days`}));

interface ProviderAccuracyProps {
  location: Location;
  providers: Provider[];
}

const ProviderAccuracyList: FC<ProviderAccuracyProps> = ({location, providers}) => {
  const units = useUnits();
  const [dayCount, setDayCount] = useState<number>(ACCURACY_DAY_COUNTS[0]);
  const accuracies = useListProviderAccuraciesQuery({locationId: location.id, dayCount}).data;

  return (
    <>
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={dayCount} onChange={setDayCount} />
      {accuracies &&
        providers.map(({id, name}) => {
          const accuracy = accuracies.find(({provider}) => provider === id);
          const {summary, detail} = describeAccuracy(accuracy, units);
          return (
            <Column key={id} accessible>
              <Text weight="bold">{`${name}: ${summary}`}</Text>
              <Text variant="footnote" color="textSecondary">
                {detail}
              </Text>
            </Column>
          );
        })}
    </>
  );
};

/** Renders nothing for a location without a station. */
export const ProviderAccuracyPanel: FC<ProviderAccuracyProps> = ({location, providers}) =>
  location.stationId !== null && (
    <Panel gap={12}>
      <PanelHeader title="Forecast accuracy" detail="A day ahead" />
      {!location.isCurrent && <ProviderAccuracyList location={location} providers={providers} />}
      <Text variant="footnote" color="textSecondary">
        {location.isCurrent
          ? 'Your current location moves with you. Link the station to a saved place to see which forecast is closest.'
          : "Compares each provider's temperature forecast from the day before with what your station measured. It takes about two days to start."}
      </Text>
    </Panel>
  );
