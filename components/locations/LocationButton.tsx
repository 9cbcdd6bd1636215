import {useNavigation} from '@react-navigation/native';
import {FC, useCallback} from 'react';

import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {getLocationTitle} from 'domain/location';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {RootNavigation} from 'routes';

/** The selected location's name in a header. It opens the Location List. Over a sky, put it inside `SkyTheme`. */
export const LocationButton: FC = () => {
  const navigation = useNavigation<RootNavigation>();
  const location = useSelectedLocation();
  const handlePress = useCallback(() => navigation.navigate('locationList'), [navigation]);
  const title = getLocationTitle(location);

  return (
    <Touchable aria-label={`${title}, change location`} onPress={handlePress} style={{flexShrink: 1}}>
      <Row gap={4}>
        {location.isCurrent && <Icon name="near-me" size={18} />}
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Icon name="chevron-down" />
      </Row>
    </Touchable>
  );
};
