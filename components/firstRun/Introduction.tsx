import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import {FC} from 'react';

import appIcon from 'assets/icon.png';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {RADII} from 'theme/layout';
import {CLEAR_PALETTES, SCENE_COLORS} from 'theme/sceneColors';

export const Introduction: FC = () => (
  <LinearGradient colors={[CLEAR_PALETTES.day.skyTop, CLEAR_PALETTES.day.skyBottom]}>
    <Column gap={8} padding={16}>
      <Row gap={8} paddingVertical={8}>
        <Image
          source={appIcon}
          style={{width: 38, height: 38, borderRadius: RADII.badge, borderWidth: 1, borderColor: SCENE_COLORS.outline}}
        />
        <Text variant="title" color="onSky">
          Clearspell
        </Text>
      </Row>
      <Text role="heading" variant="display" color="onSky">
        Know when to go out
      </Text>
      <Text color="onSky">The best hours for what you do outdoors, today and all week.</Text>
    </Column>
  </LinearGradient>
);
