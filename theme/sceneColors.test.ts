import Color from 'color';
import {range, uniq} from 'es-toolkit';

import {getCondition} from 'domain/condition';
import {LIGHT_COLORS} from 'theme/colors';
import {getScenePalette, mixColors, SCENE_COLORS} from 'theme/sceneColors';

const SCENE_KINDS = uniq(range(100).map(weatherCode => getCondition(weatherCode, true)?.kind ?? 'unknown'));

const getTextContrast = background => Color(LIGHT_COLORS.onSky).contrast(Color(background));

it.each(SCENE_KINDS)('keeps text at 4.5:1 over the %s sky at every time of day', kind => {
  const palettes = ['day', 'twilight', 'night'].map(phase => getScenePalette({kind, phase}));

  const contrasts = palettes.flatMap(({skyTop, skyBottom}) => [skyTop, skyBottom].map(getTextContrast));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

it('keeps text at 4.5:1 over a white photo', () => {
  const scrim = Color(SCENE_COLORS.photoScrim);

  expect(getTextContrast(mixColors('#FFFFFF', scrim.hex(), scrim.alpha()))).toBeGreaterThanOrEqual(4.5);
});
