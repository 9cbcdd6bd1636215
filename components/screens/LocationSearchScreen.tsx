import {FC, useCallback, useState} from 'react';
import {Searchbar} from 'react-native-paper';

import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {Column} from 'components/core/Stack';
import {SearchResults} from 'components/locations/SearchResults';
import {useTheme} from 'hooks/useTheme';
import {RootScreenProps} from 'routes';
import {useAddLocationMutation} from 'store/locationsApi';
import {RADII} from 'theme/layout';
import {GeocodeResult} from 'types/generated';

const MAX_SEARCH_TEXT_LENGTH = 200;

export const LocationSearchScreen: FC<RootScreenProps<'locationSearch'>> = ({navigation}) => {
  const {colors, raisedSurface} = useTheme();
  const [text, setText] = useState('');
  const [addLocation] = useAddLocationMutation();

  const handleSelect = useCallback(
    async (result: GeocodeResult) => {
      // On the first run there are no tabs yet, and the navigator opens them by itself.
      const hasTabs = navigation.getState().routeNames.includes('tabs');
      const {error} = await addLocation({...result, isCurrent: false});
      if (!error && hasTabs) {
        navigation.popTo('tabs', {screen: 'dashboard'});
      }
    },
    [addLocation, navigation],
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
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          style={[raisedSurface, {borderRadius: RADII.control}]}
          inputStyle={{color: colors.text}}
          placeholderTextColor={colors.textSecondary}
          value={text}
          onChangeText={setText}
        />
      </Column>
      <ScreenScrollView>
        <SearchResults text={text.trim()} onSelect={handleSelect} />
      </ScreenScrollView>
    </Screen>
  );
};
