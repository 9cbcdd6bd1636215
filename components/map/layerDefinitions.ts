import {IconName} from 'components/core/Icon';
import {MapLayerId} from 'domain/map/mapLayer';
import {Quantity} from 'domain/units';

interface LayerDefinition {
  title: string;
  icon: IconName;
  quantity: Quantity;
  legendTitle: string;
  /** Follows the unit in the legend. */
  legendNote?: string;
  /** Name the source of each half of the timeline. */
  pastLabel: string;
  futureLabel: string;
}

const PRECIPITATION_DEFAULTS = {quantity: 'rain', legendTitle: 'Rain', futureLabel: 'Nowcast'} as const;
const MODEL_DEFAULTS = {pastLabel: '', futureLabel: 'Forecast'};

export const LAYER_DEFINITIONS: Record<MapLayerId, LayerDefinition> = {
  radar: {...PRECIPITATION_DEFAULTS, title: 'Radar', icon: 'radar', pastLabel: 'Radar'},
  nowcast: {...PRECIPITATION_DEFAULTS, title: 'Nowcast', icon: 'weather-pouring', pastLabel: ''},
  wind: {
    ...MODEL_DEFAULTS,
    title: 'Wind',
    icon: 'weather-windy',
    quantity: 'wind',
    legendTitle: 'Wind',
    legendNote: 'arrows point downwind',
  },
  waves: {...MODEL_DEFAULTS, title: 'Waves', icon: 'wave', quantity: 'height', legendTitle: 'Wave height'},
  lightning: {
    title: 'Lightning',
    icon: 'flash',
    quantity: 'index',
    legendTitle: 'Lightning',
    pastLabel: 'Observed',
    futureLabel: 'No forecast',
  },
  temperature: {...MODEL_DEFAULTS, title: 'Temperature', icon: 'thermometer', quantity: 'temp', legendTitle: 'Temperature'},
  humidity: {...MODEL_DEFAULTS, title: 'Humidity', icon: 'water-percent', quantity: 'percent', legendTitle: 'Humidity'},
  pressure: {
    ...MODEL_DEFAULTS,
    title: 'Pressure',
    icon: 'gauge',
    quantity: 'pressure',
    legendTitle: 'Pressure',
    legendNote: 'with isobars',
  },
};
