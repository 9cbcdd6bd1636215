import {LinearGradient} from 'expo-linear-gradient';
import {FC, useCallback} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ACTIVITY_ICONS} from 'components/activities/activityIcons';
import {RestoreButton} from 'components/backup/RestoreButton';
import {Button} from 'components/content/Button';
import {Screen} from 'components/content/Screen';
import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {ExampleWindow} from 'components/firstRun/ExampleWindow';
import {Introduction} from 'components/firstRun/Introduction';
import {SunriseScene} from 'components/firstRun/SunriseScene';
import {Text} from 'components/text/Text';
import {ACTIVITY_IDS, ACTIVITY_NAMES} from 'domain/activities/activityId';
import {useTheme} from 'hooks/useTheme';
import {RootScreenProps} from 'routes';
import {Failure} from 'services/ServiceError';
import {useAddCurrentLocationMutation} from 'store/currentLocationApi';
import {CLEAR_PALETTES} from 'theme/sceneColors';

const {skyTop, ground} = CLEAR_PALETTES.day;
const TOP_EDGE_STYLE = {position: 'absolute', top: 0, left: 0, right: 0} as const;

const ActivityOverview: FC = () => (
  <Row gap={8} justify="space-around" paddingVertical={12} wrap>
    {ACTIVITY_IDS.map(activityId => (
      <Column key={activityId} align="center" gap={2}>
        <Icon name={ACTIVITY_ICONS[activityId]} />
        <Text variant="footnote" weight="bold">
          {ACTIVITY_NAMES[activityId]}
        </Text>
      </Column>
    ))}
  </Row>
);

export const FirstRunScreen: FC<RootScreenProps<'firstRun'>> = ({navigation}) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const [addCurrentLocation, {isLoading}] = useAddCurrentLocationMutation();

  const handleSearch = useCallback(() => navigation.navigate('locationSearch'), [navigation]);
  const handleUseLocation = useCallback(async () => {
    const {error} = await addCurrentLocation();
    // Finding the position can take long enough for the user to have moved on.
    if (error && navigation.isFocused()) {
      navigation.navigate('locationSearch', {positionFailure: error as Failure});
    }
  }, [addCurrentLocation, navigation]);

  return (
    <Screen backdrop={<View style={[TOP_EDGE_STYLE, {height: '50%', backgroundColor: skyTop}]} />} isBackdropDark>
      <ScrollView contentContainerStyle={{flexGrow: 1}}>
        <Introduction />
        <SunriseScene />
        <Column background="background" gap={8} paddingHorizontal={16} style={{paddingBottom: insets.bottom + 16}}>
          <LinearGradient colors={[ground, colors.background]} style={[TOP_EDGE_STYLE, {height: 120}]} />
          <ExampleWindow />
          <ActivityOverview />
          <Button icon="near-me" label="Use my location" isBusy={isLoading} onPress={handleUseLocation} />
          <Button variant="secondary" icon="magnify" label="Search for a place" onPress={handleSearch} />
          <RestoreButton variant="text" />
          <Text variant="caption" color="textSecondary" align="center" style={{marginTop: 4}}>
            {'Your location is used to get local weather. No account needed.\nForecasts are a planning aid, not safety advice.'}
          </Text>
        </Column>
      </ScrollView>
    </Screen>
  );
};
