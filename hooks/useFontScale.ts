import {clamp} from 'es-toolkit';
import {useWindowDimensions} from 'react-native';

/** The factor by which a fixed size must grow to hold `Text`, which scales up to twice its size. */
export const useFontScale = (): number => clamp(useWindowDimensions().fontScale, 1, 2);
