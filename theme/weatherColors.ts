import {scaleLinear} from 'd3-scale';

const LIGHT_ICON_COLORS = {sun: '#D17400', moon: '#7385A5', cloud: '#788CB0', stormCloud: '#56678A', water: '#096DD9'};
export type WeatherIconColors = typeof LIGHT_ICON_COLORS;

const DARK_ICON_COLORS: WeatherIconColors = {
  sun: '#FFC94D',
  moon: '#F6EFD5',
  cloud: '#CBD8EE',
  stormCloud: '#93A4C6',
  water: '#9FCDFF',
};

export const getWeatherIconColors = (isDark: boolean): WeatherIconColors => (isDark ? DARK_ICON_COLORS : LIGHT_ICON_COLORS);

/** Maps °C to a colour, so that a temperature has the same colour on every day and in every place. */
export const getTemperatureColor: (temp: number) => string = scaleLinear(
  [-15, 0, 11, 17, 22, 28, 38],
  ['#8E86E8', '#4C8DF0', '#62B2F0', '#D9CE7A', '#F7C65E', '#F0812F', '#D1342F'],
).clamp(true);
