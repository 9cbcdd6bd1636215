import {clamp} from 'es-toolkit';
import {useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALE} from 'theme/typography';

/** The factor by which a fixed size must grow to hold `Text`. */
export const useFontScale = (): number => clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
