import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {FC, useMemo} from 'react';

import {TabNavigator} from 'components/navigation/TabNavigator';
import {LocationListScreen} from 'components/screens/LocationListScreen';
import {LocationSearchScreen} from 'components/screens/LocationSearchScreen';
import {SettingsScreen} from 'components/screens/SettingsScreen';
import {useTheme} from 'hooks/useTheme';
import {RootRoutes} from 'routes';
import {useGetSelectedDashboardQuery} from 'store/dashboardsApi';
import {createNavigationTheme} from 'theme/libraryThemes';

const Stack = createNativeStackNavigator<RootRoutes>();

export const RootNavigator: FC = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const hasLocation = Boolean(useGetSelectedDashboardQuery().data);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {hasLocation && (
          <Stack.Group>
            <Stack.Screen name="tabs" component={TabNavigator} />
            <Stack.Screen name="locationList" component={LocationListScreen} />
            <Stack.Screen name="settings" component={SettingsScreen} />
          </Stack.Group>
        )}
        {/* The changed key removes the search screen from the stack when the first location is saved. */}
        <Stack.Screen name="locationSearch" component={LocationSearchScreen} navigationKey={String(hasLocation)} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
