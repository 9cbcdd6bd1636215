import {FC, useEffect, useState} from 'react';

import {Screen} from 'components/content/Screen';
import {StationForm} from 'components/stations/StationForm';
import {StationProps} from 'components/stations/StationProps';
import {StationKeys} from 'domain/stations/station';
import {createFormValues} from 'domain/stations/stationForm';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {useStation} from 'hooks/useStations';
import {useAppDispatch} from 'hooks/useStore';
import {RootScreenProps} from 'routes';
import {loadStationKeys} from 'store/stations/stationFormThunks';

const SavedStationForm: FC<StationProps> = ({overview: {station, location}}) => {
  const dispatch = useAppDispatch();
  const [keys, setKeys] = useState<StationKeys | null>();

  useEffect(() => {
    void dispatch(loadStationKeys(station.secretRef)).then(setKeys);
  }, [dispatch, station.secretRef]);

  return keys !== undefined && <StationForm station={station} initialValues={createFormValues(station, keys, location?.id ?? null)} />;
};

const NewStationForm: FC = () => {
  const {id, stationId} = useSelectedLocation();
  return <StationForm initialValues={createFormValues(undefined, null, stationId === null ? id : null)} />;
};

export const StationFormScreen: FC<RootScreenProps<'stationForm'>> = ({route}) => {
  const overview = useStation(route.params?.stationId);
  return <Screen>{overview ? <SavedStationForm overview={overview} /> : <NewStationForm />}</Screen>;
};
