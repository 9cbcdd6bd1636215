import {useNavigationState} from '@react-navigation/native';
import {FC, useCallback, useState} from 'react';
import {Searchbar} from 'react-native-paper';

import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {Column} from 'components/core/Stack';
import {CurrentLocationOption} from 'components/locations/CurrentLocationOption';
import {SearchResults} from 'components/locations/SearchResults';
import {useTheme} from 'hooks/useTheme';
import {RootScreenProps} from 'routes';
import {useAddLocationMutation} from 'store/locationsApi';
import {RADII} from 'theme/layout';
import {GeocodeResult} from 'types/generated';

const MAX_SEARCH_TEXT_LENGTH = 200;
/** The placeholder cannot wrap, and is clipped above this scale on a 320 pt screen. */
const MAX_SEARCH_FONT_SCALE = 1.5;

export const LocationSearchScreen: FC<RootScreenProps<'locationSearch'>> = ({navigation, route}) => {
  const {colors, isDark, raisedSurface} = useTheme();
  const [text, setText] = useState('');
  const [addLocation] = useAddLocationMutation();

  const hasTabs = useNavigationState(({routeNames}) => routeNames.includes('tabs'));

  const openDashboard = useCallback(() => {
    // On the first run there are no tabs yet, and the navigator opens them by itself.
    if (hasTabs && navigation.isFocused()) {
      navigation.popTo('tabs', {screen: 'dashboard'});
    }
  }, [hasTabs, navigation]);

  const handleSelect = useCallback(
    async (result: GeocodeResult) => {
      const {error} = await addLocation({...result, isCurrent: false});
      if (!error) {
        openDashboard();
      }
    },
    [addLocation, openDashboard],
  );

  return (
    <Screen>
      <ScreenHeader title="Add a place" />
      <Column paddingHorizontal={16} style={{paddingBottom: 8}}>
        <Searchbar
          aria-label="Search for a place"
          placeholder="Town or coordinates"
          clearAccessibilityLabel="Clear search"
          autoFocus
          autoCorrect={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_SEARCH_FONT_SCALE}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          style={[raisedSurface, {borderRadius: RADII.control}]}
          inputStyle={{color: colors.text}}
          placeholderTextColor={colors.textSecondary}
          value={text}
          onChangeText={setText}
        />
      </Column>
      <ScreenScrollView>
        {text.trim() === '' && <CurrentLocationOption initialFailure={route.params?.positionFailure} onAdded={openDashboard} />}
        <SearchResults text={text.trim()} onSelect={handleSelect} />
      </ScreenScrollView>
    </Screen>
  );
};
