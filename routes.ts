import {NavigatorScreenParams} from '@react-navigation/native';
import {NativeStackNavigationProp, NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  dashboard: undefined;
};

export type RootRoutes = {
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  locationSearch: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** For `useNavigation<RootNavigation>()` in tabs, cards and other components. */
export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
