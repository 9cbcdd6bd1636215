import {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {takeWhile} from 'es-toolkit';
import {FC, useCallback, useState} from 'react';
import {NativeScrollEvent, NativeSyntheticEvent, RefreshControl} from 'react-native';

import {AlertsCard} from 'components/alerts/AlertsCard';
import {AlertSheet} from 'components/alerts/AlertSheet';
import {Disclaimer} from 'components/content/Disclaimer';
import {Panel} from 'components/content/Panel';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {StatusMessage} from 'components/content/StatusMessage';
import {Column} from 'components/core/Stack';
import {CARD_DEFINITIONS} from 'components/dashboard/cardDefinitions';
import {CardList} from 'components/dashboard/CardList';
import {DashboardBackdrop} from 'components/dashboard/DashboardBackdrop';
import {DashboardHeader} from 'components/dashboard/DashboardHeader';
import {DashboardHero} from 'components/dashboard/DashboardHero';
import {ForecastBanner} from 'components/forecast/ForecastBanner';
import {ForecastStatus} from 'components/forecast/ForecastStatus';
import {SkyTheme} from 'components/scenes/SkyTheme';
import {isSevereOrWorse} from 'domain/hazards/hazard';
import {useAlerts} from 'hooks/useAlerts';
import {useBackground} from 'hooks/useBackground';
import {useCurrentWeather} from 'hooks/useCurrentWeather';
import {useForecast} from 'hooks/useForecast';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {useSelectedDashboard} from 'hooks/useSelectedDashboard';
import {useTheme} from 'hooks/useTheme';
import {RootNavigation, TabRoutes} from 'routes';
import {LocationDashboard} from 'store/dashboardsApi';

/** The scroll offset at which most of the large temperature has left the screen. */
const COLLAPSE_OFFSET = 64;

const DashboardView: FC<LocationDashboard> = ({location, dashboard, cards}) => {
  const navigation = useNavigation<RootNavigation>();
  const {colors} = useTheme();
  const forecastResult = useForecast(location);
  const weather = useCurrentWeather(location, forecastResult.forecast);
  const background = useBackground(dashboard);
  const {alerts, refresh: refreshAlerts} = useAlerts(location);
  const refreshProps = usePullToRefresh(async () => {
    await Promise.all([forecastResult.refresh(), refreshAlerts()]);
  });
  const [isScrolled, setIsScrolled] = useState(false);

  const handleEdit = useCallback(() => navigation.navigate('cardEditor', {locationId: location.id}), [location.id, navigation]);
  const handleScroll = useCallback(
    ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => setIsScrolled(nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
    [],
  );

  const isBackdropDark = background.type !== 'plain';
  const heroCards = takeWhile(cards, ({type}) => CARD_DEFINITIONS[type].isHero === true);
  // A severe alert puts its card first, wherever the user has moved it and also if the user has removed it.
  const isAlertsCardPinned = alerts.some(({severity}) => isSevereOrWorse(severity));
  const panelCards = cards.slice(heroCards.length).filter(({type}) => !(isAlertsCardPinned && type === 'alerts'));
  const startsWithTemperature = forecastResult.forecast !== undefined && cards[0]?.type === 'current';

  return (
    <Screen backdrop={<DashboardBackdrop background={background} scene={weather.scene} />} isBackdropDark={isBackdropDark}>
      <Column gap={4} paddingHorizontal={16} paddingVertical={4}>
        <SkyTheme isEnabled={isBackdropDark}>
          <DashboardHeader
            weather={weather}
            isTemperatureVisible={weather.temp !== null && (isScrolled || !startsWithTemperature)}
            onEdit={handleEdit}
          />
        </SkyTheme>
        <ForecastBanner location={location} />
      </Column>
      <ScreenScrollView
        testID="dashboard"
        refreshControl={<RefreshControl {...refreshProps} tintColor={isBackdropDark ? colors.onSky : colors.textSecondary} />}
        scrollEventThrottle={32}
        onScroll={handleScroll}>
        <DashboardHero
          backgroundType={background.type}
          scene={weather.scene}
          startsWithTemperature={startsWithTemperature}
          isScrolled={isScrolled}>
          <CardList cards={heroCards} location={location} forecastResult={forecastResult} isInHero />
        </DashboardHero>
        {isAlertsCardPinned && <AlertsCard location={location} />}
        <CardList cards={panelCards} location={location} forecastResult={forecastResult} />
        {forecastResult.forecast === undefined && <ForecastStatus result={forecastResult} />}
        {cards.length === 0 && (
          <Panel padding={0}>
            <StatusMessage
              icon="view-dashboard-outline"
              title="No cards yet"
              description="Choose what you want to see for this place."
              actionLabel="Add cards"
              onAction={handleEdit}
            />
          </Panel>
        )}
        <Column background="background" radius="card" padding={4}>
          <Disclaimer />
        </Column>
      </ScreenScrollView>
    </Screen>
  );
};

export const DashboardScreen: FC<BottomTabScreenProps<TabRoutes, 'dashboard'>> = ({navigation, route}) => {
  const selectedDashboard = useSelectedDashboard();
  // The sheet is in a portal above the navigator, so it would cover any other screen.
  const hazardId = useIsFocused() ? route.params?.hazardId : undefined;

  const handleSelectAlert = useCallback((newHazardId: string) => navigation.setParams({hazardId: newHazardId}), [navigation]);
  const handleCloseAlert = useCallback(() => navigation.setParams({hazardId: undefined}), [navigation]);

  return (
    <>
      {/* The key makes each location start at the top. */}
      <DashboardView key={selectedDashboard.location.id} {...selectedDashboard} />
      {hazardId !== undefined && (
        <AlertSheet hazardId={hazardId} location={selectedDashboard.location} onSelect={handleSelectAlert} onClose={handleCloseAlert} />
      )}
    </>
  );
};
