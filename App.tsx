import {FC, useMemo} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {SubscriptionSync} from 'components/activities/subscriptions/SubscriptionSync';
import {AlertSync} from 'components/alerts/AlertSync';
import {DeviceStateSync} from 'components/app/DeviceStateSync';
import {StartupGate} from 'components/app/StartupGate';
import {StationPoller} from 'components/app/StationPoller';
import {ThemeProvider} from 'components/app/ThemeProvider';
import {Toast} from 'components/app/Toast';
import {RootNavigator} from 'components/navigation/RootNavigator';
import {WidgetSync} from 'components/widgets/WidgetSync';
import {ServicesContext} from 'hooks/useServices';
import {Services} from 'services';
import {createStore} from 'store/createStore';

interface AppProps {
  services: Services;
}

export const App: FC<AppProps> = ({services}) => {
  const store = useMemo(() => createStore(services), [services]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider>
              <StartupGate>
                <RootNavigator />
                <DeviceStateSync />
                <AlertSync />
                <SubscriptionSync />
                <StationPoller />
                <WidgetSync />
              </StartupGate>
              <Toast />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
};
