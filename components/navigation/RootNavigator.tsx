import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {FC, useCallback, useMemo} from 'react';

import {renderScreenBoundary} from 'components/navigation/ScreenBoundary';
import {TabNavigator} from 'components/navigation/TabNavigator';
import {AboutScreen} from 'components/screens/AboutScreen';
import {ActivityLimitsScreen} from 'components/screens/ActivityLimitsScreen';
import {ActivityPickerScreen} from 'components/screens/ActivityPickerScreen';
import {AlertSettingsScreen} from 'components/screens/AlertSettingsScreen';
import {AstronomyScreen} from 'components/screens/AstronomyScreen';
import {BackupScreen} from 'components/screens/BackupScreen';
import {CardEditorScreen} from 'components/screens/CardEditorScreen';
import {DetailScreen} from 'components/screens/DetailScreen';
import {FirstRunScreen} from 'components/screens/FirstRunScreen';
import {LocationListScreen} from 'components/screens/LocationListScreen';
import {LocationRankingScreen} from 'components/screens/LocationRankingScreen';
import {LocationSearchScreen} from 'components/screens/LocationSearchScreen';
import {ProviderCompareScreen} from 'components/screens/ProviderCompareScreen';
import {SettingsScreen} from 'components/screens/SettingsScreen';
import {StationFormScreen} from 'components/screens/StationFormScreen';
import {StationListScreen} from 'components/screens/StationListScreen';
import {StationScreen} from 'components/screens/StationScreen';
import {WidgetsScreen} from 'components/screens/WidgetsScreen';
import {WindowSubscriptionsScreen} from 'components/screens/WindowSubscriptionsScreen';
import {useAppDispatch} from 'hooks/useStore';
import {useTheme} from 'hooks/useTheme';
import {RootRoutes} from 'routes';
import {reportAppOpened} from 'store/appEvents';
import {useGetSelectedDashboardQuery} from 'store/dashboardsApi';
import {createNavigationTheme} from 'theme/libraryThemes';

const Stack = createNativeStackNavigator<RootRoutes>();

// From iOS 26, a drag to the right anywhere goes back, which would compete with dragging a chart's cursor.
const CHART_SCREEN_OPTIONS = {fullScreenGestureEnabled: false};

export const RootNavigator: FC = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const hasLocation = Boolean(useGetSelectedDashboardQuery().data);
  const dispatch = useAppDispatch();
  const handleReady = useCallback(() => dispatch(reportAppOpened()), [dispatch]);

  return (
    <NavigationContainer theme={navigationTheme} onReady={handleReady}>
      <Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={{headerShown: false}}>
        {hasLocation && (
          <Stack.Group>
            <Stack.Screen name="tabs" component={TabNavigator} />
            <Stack.Screen name="locationList" component={LocationListScreen} />
            <Stack.Screen name="locationRanking" component={LocationRankingScreen} />
            <Stack.Screen name="activityLimits" component={ActivityLimitsScreen} />
            <Stack.Screen name="activityPicker" component={ActivityPickerScreen} />
            <Stack.Screen name="windowSubscriptions" component={WindowSubscriptionsScreen} />
            <Stack.Screen name="cardEditor" component={CardEditorScreen} />
            <Stack.Screen name="detail" component={DetailScreen} options={CHART_SCREEN_OPTIONS} />
            <Stack.Screen name="providerCompare" component={ProviderCompareScreen} options={CHART_SCREEN_OPTIONS} />
            <Stack.Screen name="astronomy" component={AstronomyScreen} />
            <Stack.Screen name="widgets" component={WidgetsScreen} />
            <Stack.Screen name="stationList" component={StationListScreen} />
            <Stack.Screen name="station" component={StationScreen} options={CHART_SCREEN_OPTIONS} />
            <Stack.Screen name="stationForm" component={StationFormScreen} />
            <Stack.Screen name="backup" component={BackupScreen} />
            <Stack.Screen name="alertSettings" component={AlertSettingsScreen} />
            <Stack.Screen name="settings" component={SettingsScreen} />
            <Stack.Screen name="about" component={AboutScreen} />
          </Stack.Group>
        )}
        {!hasLocation && <Stack.Screen name="firstRun" component={FirstRunScreen} />}
        {/* The changed key removes the search screen from the stack when the first location is saved. */}
        <Stack.Screen name="locationSearch" component={LocationSearchScreen} navigationKey={String(hasLocation)} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
