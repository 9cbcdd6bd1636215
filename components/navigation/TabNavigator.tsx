import {BottomTabNavigationOptions, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {FC} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, IconName} from 'components/core/Icon';
import {renderScreenBoundary} from 'components/navigation/ScreenBoundary';
import {useNotificationNavigation} from 'components/navigation/useNotificationNavigation';
import {ActivitiesScreen} from 'components/screens/ActivitiesScreen';
import {DashboardScreen} from 'components/screens/DashboardScreen';
import {MapScreen} from 'components/screens/MapScreen';
import {MoreScreen} from 'components/screens/MoreScreen';
import {useTheme} from 'hooks/useTheme';
import {TabRoutes} from 'routes';
import {FONT_FAMILIES, TEXT_VARIANTS} from 'theme/typography';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabRoutes>();

const createTabOptions = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({focused}) => <Icon name={icon} color={focused ? 'primary' : 'textSecondary'} />,
});

export const TabNavigator: FC = () => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  useNotificationNavigation();

  return (
    <Tabs.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height. This is already the default on iOS, which magnifies a tab on a long press.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: {fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal', fontSize: TEXT_VARIANTS.caption.fontSize},
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      <Tabs.Screen name="dashboard" component={DashboardScreen} options={createTabOptions('Dashboard', 'weather-partly-cloudy')} />
      <Tabs.Screen name="activities" component={ActivitiesScreen} options={createTabOptions('Activities', 'walk')} />
      <Tabs.Screen name="map" component={MapScreen} options={createTabOptions('Map', 'map-outline')} />
      <Tabs.Screen name="more" component={MoreScreen} options={createTabOptions('More', 'dots-horizontal-circle-outline')} />
    </Tabs.Navigator>
  );
};
