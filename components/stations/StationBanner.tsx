import {FC} from 'react';

import {Banner} from 'components/content/Banner';
import {StationProps} from 'components/stations/StationProps';
import {describeFailure} from 'domain/stations/stationStatus';

interface StationBannerProps extends StationProps {
  onEdit: () => void;
  onRetry: () => unknown;
}

/** Says why the last poll failed. Renders nothing if it succeeded. */
export const StationBanner: FC<StationBannerProps> = ({overview: {station, pollState}, onEdit, onRetry}) => {
  const {failure} = pollState;
  if (failure === null) {
    return null;
  }
  const needsEdit = failure === 'missing keys' || failure === 'unauthorised';
  return (
    <Banner
      {...describeFailure(failure, station.kind)}
      icon={needsEdit ? 'key-outline' : 'access-point-off'}
      actionLabel={needsEdit ? 'Edit' : 'Retry'}
      onAction={needsEdit ? onEdit : onRetry}
    />
  );
};
