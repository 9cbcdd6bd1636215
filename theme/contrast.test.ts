import Color from 'color';
import {range, uniq} from 'es-toolkit';

import {BAND_MIN_SCORES} from 'domain/activities/scoreBand';
import {getCondition} from 'domain/condition';
import {SEVERITIES} from 'domain/hazards/hazard';
import {MOON_COLORS} from 'theme/astronomyColors';
import {DARK_COLORS, LIGHT_COLORS} from 'theme/colors';
import {getSeverityAccentColor, ON_SEVERITY_COLOR, SEVERITY_FILL_COLORS} from 'theme/hazardSymbols';
import {getMapColors, STRIKE_OUTLINE_COLOR, STRIKE_STYLES} from 'theme/mapColors';
import {getScenePalette, mixColors, SCENE_COLORS} from 'theme/sceneColors';
import {BEST_WINDOW_GRADIENT, DIMMED_FILL_OPACITY, getScoreColors, TOLERATED_RANGE_COLOR} from 'theme/scoreColors';
import {SERIES_STYLES} from 'theme/seriesStyles';
import {getWeatherIconColors} from 'theme/weatherColors';

// WCAG 2 level AA: success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_RATIO = 4.5;
const MIN_GRAPHIC_RATIO = 3;

const STATUS_TOKENS = ['statusPass', 'statusLimit', 'statusFail'];

const TEXT_TOKENS_BY_BACKGROUND = {
  background: ['text', 'textSecondary', 'primary', ...STATUS_TOKENS],
  surface: ['text', 'textSecondary', 'primary', ...STATUS_TOKENS],
  surfaceVariant: ['text', 'textSecondary', ...STATUS_TOKENS],
  primary: ['onPrimary'],
  primaryContainer: ['text', 'onPrimaryContainer'],
  warningContainer: ['onWarningContainer'],
  text: ['surface'],
};

const GRAPHIC_TOKENS_BY_BACKGROUND = {
  background: ['outline'],
  surface: ['outline'],
  surfaceVariant: ['outline', 'primary'],
  primaryContainer: ['primary'],
  chartNightFill: ['outline', 'text', 'textSecondary'],
  statusPass: ['surface'],
};

const SCENE_KINDS = uniq(range(100).map(weatherCode => getCondition(weatherCode, true)?.kind ?? 'unknown'));

/** The opaque result of drawing `foreground`, which may be translucent, over `background`. */
const compositeColor = (foreground: string, background: string): string =>
  mixColors(background, Color(foreground).hex(), Color(foreground).alpha());

/** Describes each combination of a foreground and a background whose contrast ratio is below `minRatio`. */
const listFailingPairs = (foregrounds: readonly string[], backgrounds: readonly string[], minRatio: number): string[] =>
  foregrounds.flatMap(foreground =>
    backgrounds.flatMap(background => {
      const ratio = Color(compositeColor(foreground, background)).contrast(Color(background));
      return ratio >= minRatio ? [] : `${foreground} on ${background}: ${ratio.toFixed(2)}`;
    }),
  );

it('reports a translucent colour by its composited contrast', () => {
  expect(listFailingPairs(['#000000', '#00000080'], ['#FFFFFF'], MIN_TEXT_RATIO)).toEqual(['#00000080 on #FFFFFF: 4.00']);
});

describe.each([
  ['light', {isDark: false, colors: LIGHT_COLORS}],
  ['dark', {isDark: true, colors: DARK_COLORS}],
])('the %s theme', (_, theme) => {
  const {colors, isDark} = theme;
  const mapColors = getMapColors(isDark);
  const mapBackgrounds = [mapColors.sea, mapColors.land, mapColors.urbanArea];
  const seriesColors = Object.values(SERIES_STYLES).map(({color}) => colors[color]);
  const severityAccentColors = SEVERITIES.map(severity => getSeverityAccentColor(severity, isDark));

  it.each(Object.entries(TEXT_TOKENS_BY_BACKGROUND))('keeps text at 4.5:1 on %s', (backgroundToken, tokens) => {
    const foregrounds = tokens.map(token => colors[token]);

    expect(listFailingPairs(foregrounds, [colors[backgroundToken]], MIN_TEXT_RATIO)).toEqual([]);
  });

  it.each(Object.entries(GRAPHIC_TOKENS_BY_BACKGROUND))('keeps icons and outlines at 3:1 on %s', (backgroundToken, tokens) => {
    const foregrounds = tokens.map(token => colors[token]);

    expect(listFailingPairs(foregrounds, [colors[backgroundToken]], MIN_GRAPHIC_RATIO)).toEqual([]);
  });

  it.each(BAND_MIN_SCORES)('keeps a score of %d at 4.5:1 on its fill', score => {
    const {label, fill} = getScoreColors(score, theme);

    expect(listFailingPairs([label], [fill], MIN_TEXT_RATIO)).toEqual([]);
  });

  it.each(BAND_MIN_SCORES)('keeps a score of %d at 4.5:1 on its dimmed fill', score => {
    const dimmedFill = mixColors(colors.surface, getScoreColors(score, theme).fill, DIMMED_FILL_OPACITY);

    expect(listFailingPairs([colors.textSecondary], [dimmedFill], MIN_TEXT_RATIO)).toEqual([]);
  });

  it.each([
    ['series labels', seriesColors, [colors.surface]],
    ['severity labels', severityAccentColors, [colors.surface]],
    ["the best window's text", [colors.onSky], BEST_WINDOW_GRADIENT],
    ['text on the map', [mapColors.townLabel, colors.text, colors.textSecondary], mapBackgrounds],
  ])('keeps %s at 4.5:1', (_name, foregrounds, backgrounds) => {
    expect(listFailingPairs(foregrounds, backgrounds, MIN_TEXT_RATIO)).toEqual([]);
  });

  it.each([
    ['chart lines', seriesColors, [colors.surface, colors.chartNightFill]],
    ["weather icons and the Sun's path", Object.values(getWeatherIconColors(isDark)), [colors.surface, colors.background]],
    ["a rule's tolerated range", [TOLERATED_RANGE_COLOR], [colors.surface]],
    ["the Moon's lit part", [MOON_COLORS.lit], [MOON_COLORS.unlit]],
    ['hazard glyphs', [ON_SEVERITY_COLOR], Object.values(SEVERITY_FILL_COLORS)],
    ['hazard area outlines', severityAccentColors, mapBackgrounds],
    ['coastlines and country borders', [mapColors.coastline, mapColors.countryBorder], mapBackgrounds],
    ['location markers', [colors.primary], mapBackgrounds],
    ['lightning strikes', isDark ? STRIKE_STYLES.map(({color}) => color) : [STRIKE_OUTLINE_COLOR], mapBackgrounds],
  ])('keeps %s at 3:1', (_name, foregrounds, backgrounds) => {
    expect(listFailingPairs(foregrounds, backgrounds, MIN_GRAPHIC_RATIO)).toEqual([]);
  });
});

describe('over a sky or a photo', () => {
  const {onSky} = DARK_COLORS;
  const listSkyColors = kind =>
    ['day', 'twilight', 'night'].map(phase => getScenePalette({kind, phase})).flatMap(({skyTop, skyBottom}) => [skyTop, skyBottom]);

  it.each(SCENE_KINDS)('keeps text at 4.5:1 over the %s sky at every time of day', kind => {
    expect(listFailingPairs([onSky], listSkyColors(kind), MIN_TEXT_RATIO)).toEqual([]);
  });

  it.each([
    ['sun', SCENE_KINDS],
    ['moon', SCENE_KINDS],
    ['cloud', SCENE_KINDS],
    ['stormCloud', ['thunderstorm']],
    ['water', ['drizzle', 'rain', 'showers', 'freezingRain', 'snow']],
  ])('keeps the icon colour %s at 3:1 over the skies of its conditions', (colorName, kinds) => {
    expect(listFailingPairs([getWeatherIconColors(true)[colorName]], kinds.flatMap(listSkyColors), MIN_GRAPHIC_RATIO)).toEqual([]);
  });

  it('keeps text at 4.5:1 over a white photo', () => {
    expect(listFailingPairs([onSky], [compositeColor(SCENE_COLORS.photoScrim, '#FFFFFF')], MIN_TEXT_RATIO)).toEqual([]);
  });
});
