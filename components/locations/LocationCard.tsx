import {compact} from 'es-toolkit';
import {LinearGradient} from 'expo-linear-gradient';
import {FC, useCallback} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {LocationNextWindow} from 'components/activities/LocationNextWindow';
import {DragHandle} from 'components/content/DragHandle';
import {Panel} from 'components/content/Panel';
import {ReorderControls} from 'components/content/ReorderableList';
import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {WeatherIcon} from 'components/forecast/WeatherIcon';
import {LocationMenu} from 'components/locations/LocationMenu';
import {SkyTheme} from 'components/scenes/SkyTheme';
import {Text} from 'components/text/Text';
import {isForecastStale} from 'domain/forecast';
import {Location} from 'domain/location';
import {formatQuantity} from 'domain/units';
import {useCurrentWeather} from 'hooks/useCurrentWeather';
import {useFontScale} from 'hooks/useFontScale';
import {useForecast} from 'hooks/useForecast';
import {useNow} from 'hooks/useNow';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useDefaultUnits} from 'hooks/useUnits';
import {getScenePalette, SCENE_COLORS} from 'theme/sceneColors';

const HILL_PATH = 'M0 72q60-10 130-3t130-9t100 3V80H0z';
const MIN_NAME_WIDTH = 80;

interface LocationCardProps {
  location: Location;
  controls: ReorderControls;
  onSelect: (locationId: string) => unknown;
}

export const LocationCard: FC<LocationCardProps> = ({location, controls, onSelect}) => {
  const now = useNow();
  const units = useDefaultUnits();
  const fontScale = useFontScale();
  const {formatTime, formatRelativeTime} = useTimeFormatter(location.timezone);
  const {forecast, isLoading} = useForecast(location);
  const {temp, weatherCode, isDaytime, condition, scene} = useCurrentWeather(location, forecast);
  const handlePress = useCallback(() => void onSelect(location.id), [location.id, onSelect]);

  const {skyTop, skyBottom} = getScenePalette(scene);
  const details = compact([
    location.nearestTown ?? formatTime(now),
    condition?.label,
    forecast && isForecastStale(forecast, now) && `Updated ${formatRelativeTime(forecast.fetchedAt, now)}`,
    !forecast && (isLoading ? 'Loading…' : 'Forecast unavailable'),
  ]);

  return (
    <Panel gap={0} padding={0} style={[styles.card, controls.isDragging && styles.draggedCard]}>
      <LinearGradient colors={[skyTop, skyBottom]} start={[0, 0]} end={[1, 0]}>
        <Svg width="100%" height="100%" viewBox="0 0 360 80" preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
          <Path d={HILL_PATH} fill={SCENE_COLORS.shade} />
        </Svg>
        <Row>
          <SkyTheme>
            <DragHandle itemName={location.name} controls={controls} />
            <Touchable onPress={handlePress} onLongPress={controls.startDrag} style={{flex: 1}}>
              <Row gap={4} paddingVertical={16} wrap>
                <Column style={{flexGrow: 1, flexBasis: MIN_NAME_WIDTH * fontScale}}>
                  <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                    {location.name} {location.isCurrent && <Icon name="near-me" size={16} />}
                  </Text>
                  <Text variant="footnote">{details.join(' · ')}</Text>
                </Column>
                {forecast && (
                  <Row gap={4}>
                    <WeatherIcon weatherCode={weatherCode} isDaytime={isDaytime} size={28} />
                    <Text variant="display" weight="regular">
                      {formatQuantity(temp, 'temp', units)}
                    </Text>
                  </Row>
                )}
              </Row>
            </Touchable>
          </SkyTheme>
          <LocationMenu location={location} canDelete={controls.itemCount > 1} />
        </Row>
      </LinearGradient>
      {forecast && (
        <Touchable onPress={handlePress} onLongPress={controls.startDrag}>
          <LocationNextWindow location={location} forecast={forecast} />
        </Touchable>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {marginVertical: 5, overflow: 'hidden'},
  draggedCard: {transform: [{scale: 1.03}]},
});
