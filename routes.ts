import {NavigatorScreenParams} from '@react-navigation/native';
import {NativeStackNavigationProp, NativeStackScreenProps} from '@react-navigation/native-stack';

import {ActivityId} from 'domain/activities/activityId';
import {PlanSelection} from 'domain/activities/planSelection';
import {DetailVariable} from 'domain/detailVariable';
import {Failure} from 'services/ServiceError';

export type TabRoutes = {
  /** `hazardId` opens the sheet of an official alert. */
  dashboard: {hazardId?: string} | undefined;
  /** `selection` opens the factor sheet. */
  activities: {activityId?: ActivityId; selection?: PlanSelection} | undefined;
  /** `locationId` is the saved location on which the map centres. */
  map: {locationId: string} | undefined;
  more: undefined;
};

export type RootRoutes = {
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  locationList: undefined;
  locationRanking: {activityId: ActivityId};
  activityLimits: {activityId: ActivityId};
  activityPicker: undefined;
  windowSubscriptions: undefined;
  locationSearch: {positionFailure: Failure} | undefined;
  firstRun: undefined;
  cardEditor: {locationId: string};
  /** `provider` is used instead of the preferred one if it is available. */
  detail: {variable: DetailVariable; provider?: string};
  astronomy: undefined;
  providerCompare: undefined;
  widgets: undefined;
  stationList: undefined;
  station: {stationId: string};
  /** Without `stationId`, the form adds a station. */
  stationForm: {stationId: string} | undefined;
  backup: undefined;
  alertSettings: undefined;
  settings: undefined;
  about: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** For `useNavigation<RootNavigation>()` in tabs, cards and other components. */
export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
