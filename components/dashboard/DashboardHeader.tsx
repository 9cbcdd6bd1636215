import {FC} from 'react';

import {Fade} from 'components/core/Fade';
import {Column, Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {WeatherIcon} from 'components/forecast/WeatherIcon';
import {LocationButton} from 'components/locations/LocationButton';
import {Text} from 'components/text/Text';
import {formatQuantity} from 'domain/units';
import {CurrentWeather} from 'hooks/useCurrentWeather';
import {useTheme} from 'hooks/useTheme';
import {useUnits} from 'hooks/useUnits';

interface DashboardHeaderProps {
  weather: CurrentWeather;
  isTemperatureVisible: boolean;
  onEdit: () => void;
}

export const DashboardHeader: FC<DashboardHeaderProps> = ({weather: {temp, weatherCode, isDaytime}, isTemperatureVisible, onEdit}) => {
  const {raisedSurface} = useTheme();
  const units = useUnits();

  return (
    <Row gap={8}>
      <Row flex={1}>
        <LocationButton />
      </Row>
      <Fade isVisible={isTemperatureVisible}>
        {isTemperatureVisible && (
          <Row gap={4}>
            <WeatherIcon weatherCode={weatherCode} isDaytime={isDaytime} size={24} />
            <Text weight="bold" maxFontSizeMultiplier={1.3}>
              {formatQuantity(temp, 'temp', units)}
            </Text>
          </Row>
        )}
      </Fade>
      <Touchable onPress={onEdit}>
        <Column radius="pill" paddingHorizontal={16} paddingVertical={8} style={raisedSurface}>
          <Text variant="label" weight="bold" maxFontSizeMultiplier={1.3}>
            Edit
          </Text>
        </Column>
      </Touchable>
    </Row>
  );
};
