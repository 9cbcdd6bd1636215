import {FC, useCallback} from 'react';

import {Banner} from 'components/content/Banner';
import {Button} from 'components/content/Button';
import {PermissionBanner} from 'components/content/PermissionBanner';
import {Failure} from 'services/ServiceError';
import {useAddCurrentLocationMutation} from 'store/currentLocationApi';

interface CurrentLocationOptionProps {
  /** The outcome of an attempt on the previous screen. */
  initialFailure: Failure | undefined;
  onAdded: () => void;
}

export const CurrentLocationOption: FC<CurrentLocationOptionProps> = ({initialFailure, onAdded}) => {
  const [addCurrentLocation, {error, isLoading, isUninitialized}] = useAddCurrentLocationMutation();
  const failure = isUninitialized ? initialFailure : (error as Failure | undefined);

  const handlePress = useCallback(async () => {
    const result = await addCurrentLocation();
    if (!result.error) {
      onAdded();
    }
  }, [addCurrentLocation, onAdded]);

  return (
    <>
      <Button variant="secondary" icon="near-me" label="Use my location" isBusy={isLoading} onPress={handlePress} />
      {failure &&
        (failure.kind === 'unauthorized' ? (
          <PermissionBanner
            icon="map-marker-off-outline"
            title="Location access is off"
            description="Search for a place, or allow access"
          />
        ) : (
          <Banner
            icon="crosshairs-question"
            title="Couldn't find where you are"
            description="Check that location services are on, or search for a place"
          />
        ))}
    </>
  );
};
