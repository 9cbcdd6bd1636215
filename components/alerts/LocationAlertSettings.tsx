import {FC, useCallback} from 'react';

import {ListGroup} from 'components/content/ListGroup';
import {Row} from 'components/core/Stack';
import {Stepper} from 'components/form/Stepper';
import {SwitchRow} from 'components/form/SwitchRow';
import {AlertChoices, DEFAULT_LIGHTNING_KM, stepLightningKm} from 'domain/alerts/alertSubscription';
import {NotificationChannel} from 'domain/notifications/localNotification';
import {DISPLAY_UNITS, formatQuantity, getDisplayUnit, Units} from 'domain/units';
import {useAlerts} from 'hooks/useAlerts';
import {useAppDispatch} from 'hooks/useStore';
import {useDefaultUnits} from 'hooks/useUnits';
import {AlertSettings, useGetLightningCoverageQuery, useUpdateAlertChoicesMutation} from 'store/alerts/alertSubscriptionsApi';
import {reportAlertsEnabled} from 'store/appEvents';
import {useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation} from 'store/notificationPermissionApi';

/** "15 km" or "15 km (9.3 mi)". */
const formatLightningDistance = (distanceKm: number, units: Units): string =>
  getDisplayUnit('distance', units) === DISPLAY_UNITS.km
    ? `${distanceKm} km`
    : `${distanceKm} km (${formatQuantity(distanceKm * 1000, 'distance', units)})`;

export const LocationAlertSettings: FC<AlertSettings> = ({location, choices: {official, lightningKm}}) => {
  const dispatch = useAppDispatch();
  const units = useDefaultUnits();
  const [updateChoices] = useUpdateAlertChoicesMutation();
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const isOfficialDenied = useGetNotificationPermissionQuery('alerts').data === 'denied';
  const isLightningDenied = useGetNotificationPermissionQuery('lightning').data === 'denied';
  const lacksAlertCoverage = useAlerts(location).status === 'noCoverage';
  const lacksLightningCoverage = useGetLightningCoverageQuery({lat: location.lat, lon: location.lon}).currentData === 'none';

  const saveChanges = useCallback(
    (changes: Partial<AlertChoices>) => void updateChoices({locationId: location.id, changes}),
    [updateChoices, location.id],
  );
  const enableChannel = useCallback(
    async (channel: NotificationChannel, changes: Partial<AlertChoices>) => {
      if ((await requestPermission(channel)).data === 'granted') {
        saveChanges(changes);
        dispatch(reportAlertsEnabled());
      }
    },
    [requestPermission, saveChanges, dispatch],
  );

  const handleOfficialChange = useCallback(
    (isEnabled: boolean) => (isEnabled ? enableChannel('alerts', {official: true}) : saveChanges({official: false})),
    [enableChannel, saveChanges],
  );
  const handleLightningChange = useCallback(
    (isEnabled: boolean) =>
      isEnabled ? enableChannel('lightning', {lightningKm: DEFAULT_LIGHTNING_KM}) : saveChanges({lightningKm: null}),
    [enableChannel, saveChanges],
  );
  const handleStep = useCallback(
    (direction: -1 | 1) => saveChanges({lightningKm: lightningKm && stepLightningKm(lightningKm, direction)}),
    [saveChanges, lightningKm],
  );

  return (
    <ListGroup
      title={location.nearestTown === null ? location.name : `${location.name} · ${location.nearestTown}`}
      footer={location.isCurrent ? 'This is where you were when Clearspell was last open.' : undefined}>
      <SwitchRow
        icon="alert-outline"
        title="Official alerts"
        description={lacksAlertCoverage ? 'No alert coverage here, so none will arrive' : 'Warnings from the weather service'}
        value={official}
        isDisabled={isOfficialDenied}
        onChange={handleOfficialChange}
      />
      <SwitchRow
        icon="flash-outline"
        title="Nearby lightning"
        description={
          lacksLightningCoverage
            ? 'No coverage here. Only your own station can report it'
            : 'Once in 30 minutes, unless it comes much closer'
        }
        value={lightningKm !== null}
        isDisabled={isLightningDenied}
        onChange={handleLightningChange}
      />
      {lightningKm !== null && !isLightningDenied && (
        <Row paddingHorizontal={16} paddingVertical={12}>
          <Stepper label="Lightning within" valueText={formatLightningDistance(lightningKm, units)} onStep={handleStep} />
        </Row>
      )}
    </ListGroup>
  );
};
