import {FC} from 'react';

import {BestTimesCard} from 'components/activities/BestTimesCard';
import {AlertsCard} from 'components/alerts/AlertsCard';
import {AstronomyCard} from 'components/astronomy/AstronomyCard';
import {ProviderComparisonCard} from 'components/compare/ProviderComparisonCard';
import {IconName} from 'components/core/Icon';
import {BaseCardProps, CardProps} from 'components/dashboard/CardProps';
import {CurrentCard} from 'components/dashboard/CurrentCard';
import {DailyCard} from 'components/dashboard/DailyCard';
import {HourlyCard} from 'components/dashboard/HourlyCard';
import {SummaryCard} from 'components/dashboard/SummaryCard';
import {ChartCard} from 'components/details/ChartCard';
import {MapCard} from 'components/map/MapCard';
import {StationCard} from 'components/stations/StationCard';
import {Card, CardType} from 'domain/card';

/** `Component` draws its own `Panel`, unless `isHero` is set. It may render nothing. */
type CardContent = {Component: FC<CardProps>; needsForecast?: true} | {Component: FC<BaseCardProps>; needsForecast: false};

type CardDefinition = CardContent & {
  title: string;
  /** One line in the Card Editor's catalogue. */
  description: string;
  icon: IconName;
  /** The options that the Card Editor offers. A card with options can be added more than once. */
  optionNames: (keyof Card['options'])[];
  /** Drawn directly on the background at the top of the dashboard, and given a panel at any other position. */
  isHero?: boolean;
};

export const CARD_DEFINITIONS: Record<CardType, CardDefinition> = {
  current: {
    title: 'Current weather',
    description: 'Temperature, wind, humidity, UV and pressure',
    icon: 'thermometer',
    Component: CurrentCard,
    optionNames: [],
    isHero: true,
  },
  summary: {
    title: 'Summary',
    description: 'The next 24 hours in a sentence',
    icon: 'text-short',
    Component: SummaryCard,
    optionNames: [],
    isHero: true,
  },
  alerts: {
    title: 'Alerts',
    description: 'Official warnings for this place',
    icon: 'alert-outline',
    Component: AlertsCard,
    needsForecast: false,
    optionNames: [],
  },
  activity: {
    title: 'Best times',
    description: 'The next windows for your activities',
    icon: 'run',
    Component: BestTimesCard,
    optionNames: ['activityId'],
  },
  hourly: {
    title: 'Hourly',
    description: 'Temperature and rain chance for 24 hours',
    icon: 'clock-outline',
    Component: HourlyCard,
    optionNames: ['provider'],
  },
  daily: {
    title: 'Daily',
    description: 'Highs, lows and rain chance for 14 days',
    icon: 'calendar-blank-outline',
    Component: DailyCard,
    optionNames: ['provider'],
  },
  chart: {
    title: 'Chart',
    description: 'Temperature, rain, wind, UV, pressure or cloud for 48 hours',
    icon: 'chart-line',
    Component: ChartCard,
    optionNames: ['variable', 'provider'],
  },
  map: {
    title: 'Map',
    description: 'The rain radar around this place',
    icon: 'map-outline',
    Component: MapCard,
    optionNames: [],
  },
  astronomy: {
    title: 'Astronomy',
    description: 'Sunrise, sunset, golden hour and the moon',
    icon: 'weather-sunset',
    Component: AstronomyCard,
    optionNames: [],
  },
  station: {
    title: 'Weather station',
    description: 'Live readings from the station linked to this place',
    icon: 'access-point',
    Component: StationCard,
    needsForecast: false,
    optionNames: [],
  },
  providerComparison: {
    title: 'Provider comparison',
    description: 'Where the forecasts agree this week',
    icon: 'compare-horizontal',
    Component: ProviderComparisonCard,
    optionNames: [],
  },
};
