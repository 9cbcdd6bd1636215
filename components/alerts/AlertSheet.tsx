import {FC, useEffect} from 'react';

import {AlertList} from 'components/alerts/AlertList';
import {RequestStatus} from 'components/content/RequestStatus';
import {Sheet} from 'components/content/Sheet';
import {HazardSheet} from 'components/hazards/HazardSheet';
import {Text} from 'components/text/Text';
import {hasHazardEnded} from 'domain/hazards/hazard';
import {getLocationTitle, Location} from 'domain/location';
import {useAlerts} from 'hooks/useAlerts';
import {useNow} from 'hooks/useNow';
import {Failure} from 'services/ServiceError';
import {useGetHazardQuery} from 'store/hazardsApi';

interface AlertSheetProps {
  hazardId: string;
  location: Location;
  onSelect: (hazardId: string) => void;
  onClose: () => void;
}

/** An update has a new id, so a missing alert is no all-clear: the sheet lists the alerts that apply now. */
const EndedAlertSheet: FC<Omit<AlertSheetProps, 'hazardId'>> = ({location, onSelect, onClose}) => {
  const result = useAlerts(location);
  const {refresh} = result;
  useEffect(() => void refresh(), [refresh]);

  return (
    <Sheet title="This alert has ended or been replaced" onClose={onClose}>
      <Text role="heading" variant="label" weight="bold" color="textSecondary">
        {`Latest for ${getLocationTitle(location)}`}
      </Text>
      <AlertList result={result.isFetching ? {...result, status: 'checking'} : result} timezone={location.timezone} onSelect={onSelect} />
    </Sheet>
  );
};

/** Shows the cached alert at once, and asks the server whether it still applies. */
export const AlertSheet: FC<AlertSheetProps> = ({hazardId, location, onSelect, onClose}) => {
  const now = useNow();
  const {alerts} = useAlerts(location);
  const {currentData, error, isFetching, refetch} = useGetHazardQuery(hazardId, {refetchOnMountOrArgChange: true});
  const failure = error as Failure | undefined;
  const alert = currentData ?? alerts.find(({id}) => id === hazardId);

  if (failure?.kind === 'notFound' || (alert && hasHazardEnded(alert, now))) {
    return <EndedAlertSheet location={location} onSelect={onSelect} onClose={onClose} />;
  }
  if (alert) {
    return <HazardSheet hazard={alert} timezone={location.timezone} onClose={onClose} />;
  }
  return (
    <Sheet title="Official alert" overline={getLocationTitle(location)} onClose={onClose}>
      <RequestStatus isLoading={isFetching} failure={failure} failureTitle="Details unavailable" onRetry={refetch} />
    </Sheet>
  );
};
