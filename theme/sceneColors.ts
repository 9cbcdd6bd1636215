import Color from 'color';
import {mapValues} from 'es-toolkit';

import {DayPhase, Scene} from 'domain/scene';

/** White text is legible between `skyTop` and `skyBottom`; `horizon` lies below the text. */
export type ScenePalette = Record<'skyTop' | 'skyBottom' | 'horizon' | 'cloud' | 'mountains' | 'hills' | 'ground', string>;

export const SCENE_COLORS = {
  sunTop: '#FFE594',
  sunBottom: '#FFB636',
  sunriseGlow: '#FBE3B4',
  moon: '#F6EFD5',
  highlight: '#FFFFFF',
  /** Darkens a button or a silhouette on the sky. */
  shade: 'rgba(6, 13, 34, 0.22)',
  outline: 'rgba(255, 255, 255, 0.35)',
  photoScrim: 'rgba(10, 20, 38, 0.6)',
  widgetBackground: 'rgba(255, 255, 255, 0.16)',
};

export const CLEAR_PALETTES: Record<DayPhase, ScenePalette> = {
  day: {
    skyTop: '#0A4BA6',
    skyBottom: '#2270CA',
    horizon: '#8EC3F2',
    cloud: '#FFFFFF',
    mountains: '#8FC1E8',
    hills: '#57B0AC',
    ground: '#1E8488',
  },
  twilight: {
    skyTop: '#1B2463',
    skyBottom: '#84508E',
    horizon: '#FFB27A',
    cloud: '#F2B8B5',
    mountains: '#7A5A9B',
    hills: '#4A3F80',
    ground: '#2A2A5E',
  },
  night: {
    skyTop: '#060D22',
    skyBottom: '#1B2F63',
    horizon: '#34448A',
    cloud: '#5E6FA6',
    mountains: '#45549A',
    hills: '#2A3774',
    ground: '#14204A',
  },
};

const OVERCAST_PALETTES: Record<DayPhase, ScenePalette> = {
  day: {
    skyTop: '#34486B',
    skyBottom: '#596E90',
    horizon: '#A9B9CF',
    cloud: '#DCE4F0',
    mountains: '#93A7C0',
    hills: '#62949A',
    ground: '#366D76',
  },
  twilight: {
    skyTop: '#23284A',
    skyBottom: '#5C5576',
    horizon: '#B8929A',
    cloud: '#A79DB8',
    mountains: '#67628A',
    hills: '#434468',
    ground: '#282C4C',
  },
  night: {
    skyTop: '#0A101F',
    skyBottom: '#232E48',
    horizon: '#38445F',
    cloud: '#566482',
    mountains: '#414E70',
    hills: '#293552',
    ground: '#162038',
  },
};

const SNOW_COVER: Record<DayPhase, Partial<ScenePalette>> = {
  day: {mountains: '#CBD8EA', hills: '#F1F5FA', ground: '#9DB3CF'},
  twilight: {mountains: '#9C94B8', hills: '#CFC6DE', ground: '#6F6E9A'},
  night: {mountains: '#5B6A90', hills: '#8393B8', ground: '#3A486E'},
};

/** `overcastRatio` mixes the clear palette with the overcast one; `darkenRatio` then darkens the result. */
const SHADING_BY_KIND: Record<Scene['kind'], {overcastRatio: number; darkenRatio: number}> = {
  unknown: {overcastRatio: 0.2, darkenRatio: 0},
  clear: {overcastRatio: 0, darkenRatio: 0},
  partlyCloudy: {overcastRatio: 0, darkenRatio: 0},
  overcast: {overcastRatio: 0.8, darkenRatio: 0},
  fog: {overcastRatio: 1, darkenRatio: 0},
  drizzle: {overcastRatio: 0.8, darkenRatio: 0.05},
  rain: {overcastRatio: 0.8, darkenRatio: 0.14},
  showers: {overcastRatio: 0.45, darkenRatio: 0.04},
  freezingRain: {overcastRatio: 1, darkenRatio: 0.1},
  snow: {overcastRatio: 0.9, darkenRatio: 0},
  thunderstorm: {overcastRatio: 1, darkenRatio: 0.3},
};

export const mixColors = (first: string, second: string, secondRatio: number): string => Color(first).mix(Color(second), secondRatio).hex();

export const getScenePalette = ({phase, kind}: Scene): ScenePalette => {
  const {overcastRatio, darkenRatio} = SHADING_BY_KIND[kind];
  const palette = mapValues(CLEAR_PALETTES[phase], (color, name) =>
    mixColors(mixColors(color, OVERCAST_PALETTES[phase][name], overcastRatio), OVERCAST_PALETTES.night.skyTop, darkenRatio),
  );
  return kind === 'snow' ? {...palette, ...SNOW_COVER[phase]} : palette;
};

/** The end of a fading gradient. Fading to "transparent" would pass through grey on iOS. */
export const makeTransparent = (hexColor: string): string => `${hexColor}00`;
