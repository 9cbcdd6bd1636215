import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {Lato_400Regular} from '@expo-google-fonts/lato/400Regular';
import {Lato_700Bold} from '@expo-google-fonts/lato/700Bold';
import {Lato_900Black} from '@expo-google-fonts/lato/900Black';
import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {FC, PropsWithChildren, useCallback, useEffect} from 'react';

import {StatusMessage} from 'components/content/StatusMessage';
import {Column} from 'components/core/Stack';
import {useAppDispatch} from 'hooks/useStore';
import {useListActivitiesQuery} from 'store/activitiesApi';
import {api} from 'store/api';
import {useGetSelectedDashboardQuery} from 'store/dashboardsApi';
import {useGetSettingsQuery} from 'store/settingsApi';

const FONTS = {Lato_400Regular, Lato_700Bold, Lato_900Black, ...MaterialCommunityIcons.font};

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the settings, the activities and the selected dashboard are loaded. */
export const StartupGate: FC<PropsWithChildren> = ({children}) => {
  const dispatch = useAppDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const queries = [useGetSettingsQuery(), useListActivitiesQuery(), useGetSelectedDashboardQuery()];

  const isReady = (areFontsLoaded || fontError !== null) && queries.every(query => query.data !== undefined);
  const hasFailed = queries.some(query => query.isError);

  useEffect(() => {
    if (isReady || hasFailed) {
      SplashScreen.hide();
    }
  }, [isReady, hasFailed]);

  const handleRetry = useCallback(() => dispatch(api.util.invalidateTags(['Settings'])), [dispatch]);

  if (isReady) {
    return children;
  }
  return (
    <Column flex={1} justify="center" background="background">
      {hasFailed && (
        <StatusMessage
          icon="database-alert-outline"
          title="Couldn't open your saved data"
          description="Nothing was deleted. Check that your phone has free storage and that Clearspell is up to date."
          actionLabel="Retry"
          onAction={handleRetry}
        />
      )}
    </Column>
  );
};
