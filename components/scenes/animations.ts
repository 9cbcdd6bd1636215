import {CSSAnimationProperties} from 'react-native-reanimated';

const OSCILLATION = {animationDirection: 'alternate', animationTimingFunction: 'ease-in-out'} as const;

export const createDriftAnimation = (distance: number, durationMs: number): CSSAnimationProperties => ({
  ...OSCILLATION,
  animationName: {from: {transform: [{translateX: 0}]}, to: {transform: [{translateX: distance}]}},
  animationDuration: durationMs,
});

export const createPulseAnimation = (durationMs: number): CSSAnimationProperties => ({
  ...OSCILLATION,
  animationName: {from: {opacity: 1}, to: {opacity: 0.35}},
  animationDuration: durationMs,
});

export const createFallAnimation = (distance: number, durationMs: number): CSSAnimationProperties => ({
  animationName: {from: {transform: [{translateY: 0}]}, to: {transform: [{translateY: distance}]}},
  animationDuration: durationMs,
  animationTimingFunction: 'linear',
});

/** Two flashes in five seconds, well below WCAG's limit of three a second. */
export const FLASH_ANIMATION: CSSAnimationProperties = {
  animationName: {
    '0%': {opacity: 1},
    '30%': {opacity: 0},
    '86%': {opacity: 0},
    '88%': {opacity: 1},
    '94%': {opacity: 0.3},
    '100%': {opacity: 1},
  },
  animationDuration: 5000,
};
