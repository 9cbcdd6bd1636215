import {IconName} from 'components/core/Icon';
import {ActivityId} from 'domain/activities/activityId';
import {RuleVariable} from 'domain/activities/ruleVariables';

export const ACTIVITY_ICONS: Record<ActivityId, IconName> = {
  run: 'run',
  cycle: 'bike',
  hike: 'hiking',
  drone: 'quadcopter',
  photo: 'camera-outline',
  stars: 'telescope',
};

export const VARIABLE_ICONS: Record<RuleVariable, IconName> = {
  temp: 'thermometer',
  apparentTemp: 'sun-thermometer-outline',
  rainProb: 'water-outline',
  precipitation: 'weather-pouring',
  wind: 'windsock',
  gust: 'weather-windy',
  uv: 'white-balance-sunny',
  visibility: 'eye-outline',
  cloud: 'cloud-outline',
  lowMidCloud: 'cloud-outline',
  sunAltitudeMin: 'weather-sunset',
  sunAltitudeMax: 'weather-sunset',
  goldenBlueMinutes: 'camera-iris',
  visibleMoonIllumination: 'moon-waning-crescent',
  hasIceRisk: 'snowflake',
  hasThunderstorm: 'lightning-bolt-outline',
  hasSevereAlert: 'alert-outline',
};
