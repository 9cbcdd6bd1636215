import {CommonActions, NavigationAction, NavigatorScreenParams, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {subscribeToLocationLinks} from 'components/navigation/locationLinks';
import {NotificationTarget} from 'domain/notifications/localNotification';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {RootNavigation, TabRoutes} from 'routes';
import {locationsApi} from 'store/locationsApi';
import {settingsApi} from 'store/settingsApi';
import {showToast} from 'store/toastSlice';

/** Closes the screens above the tabs. */
const createTabAction = (params: NavigatorScreenParams<TabRoutes>): NavigationAction => CommonActions.navigate('tabs', params, {pop: true});

const createNavigationAction = (target: NotificationTarget): NavigationAction => {
  switch (target.type) {
    case 'location':
      return createTabAction({screen: 'dashboard'});
    case 'station':
      return CommonActions.navigate('station', {stationId: target.stationId});
    case 'hazard':
      return createTabAction({screen: 'dashboard', params: {hazardId: target.hazardId}});
    case 'lightning':
      return createTabAction({screen: 'map', params: {locationId: target.locationId}});
    case 'activity': {
      const {activityId, windowStart} = target;
      return createTabAction({
        screen: 'activities',
        params: {activityId, selection: windowStart === undefined ? undefined : {kind: 'window', start: windowStart}},
      });
    }
  }
};

/** Selects the location of a tapped notification or widget and opens its target, also for the tap that started the app. */
export const useNotificationNavigation = (): void => {
  const {notifier} = useServices();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();

  const openTarget = useEffectEvent(async (target: NotificationTarget) => {
    const {data: locations} = await dispatch(locationsApi.endpoints.listLocations.initiate(undefined, {subscribe: false}));
    if (locations?.every(({id}) => id !== target.locationId)) {
      dispatch(showToast('That place is no longer in your locations.'));
      return;
    }
    const settings = {selectedLocationId: target.locationId, ...(target.type === 'lightning' && {mapLayerId: target.type})};
    await dispatch(settingsApi.endpoints.updateSettings.initiate(settings, {track: false}));
    navigation.dispatch(createNavigationAction(target));
  });

  useEffect(() => notifier.onTap(target => void openTarget(target)), [notifier]);
  useEffect(() => subscribeToLocationLinks(target => void openTarget(target)), []);
};
