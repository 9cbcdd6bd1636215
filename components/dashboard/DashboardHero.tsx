import {FC, PropsWithChildren} from 'react';

import {Column} from 'components/core/Stack';
import {HeroScene, HORIZON_HEIGHT} from 'components/scenes/HeroScene';
import {SkyTheme} from 'components/scenes/SkyTheme';
import {ARTWORK_HEIGHT} from 'components/scenes/SkyWeather';
import {Dashboard} from 'domain/dashboard';
import {Scene} from 'domain/scene';

interface DashboardHeroProps extends PropsWithChildren {
  backgroundType: Dashboard['background'];
  scene: Scene;
  /** Only the large temperature is short enough to sit beside the sun and clouds. */
  startsWithTemperature: boolean;
  isScrolled: boolean;
}

/** The top of the dashboard, where cards are drawn directly on the background. */
export const DashboardHero: FC<DashboardHeroProps> = ({backgroundType, scene, startsWithTemperature, isScrolled, children}) => {
  const hasScene = backgroundType === 'scene';
  const scenePadding = {paddingTop: startsWithTemperature ? 0 : ARTWORK_HEIGHT, paddingBottom: HORIZON_HEIGHT};

  return (
    <Column style={{marginHorizontal: -16, marginBottom: hasScene ? -18 : -4}}>
      {hasScene && <HeroScene scene={scene} isFadedOut={isScrolled} />}
      <Column paddingHorizontal={16} style={hasScene && scenePadding}>
        <SkyTheme isEnabled={backgroundType !== 'plain'}>{children}</SkyTheme>
      </Column>
    </Column>
  );
};
