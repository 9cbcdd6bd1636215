import {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {CompositeScreenProps} from '@react-navigation/native';
import {FC, useCallback, useState} from 'react';
import {RefreshControl} from 'react-native';

import {ActivityChips} from 'components/activities/ActivityChips';
import {PlanExplorer} from 'components/activities/PlanExplorer';
import {Button} from 'components/content/Button';
import {Disclaimer} from 'components/content/Disclaimer';
import {IconButton} from 'components/content/IconButton';
import {ListGroup} from 'components/content/ListGroup';
import {ListRow} from 'components/content/ListRow';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {Row} from 'components/core/Stack';
import {ForecastBanner} from 'components/forecast/ForecastBanner';
import {ForecastStatus} from 'components/forecast/ForecastStatus';
import {LocationButton} from 'components/locations/LocationButton';
import {NavigationRow} from 'components/navigation/NavigationRow';
import {ACTIVITY_IDS, ActivityId} from 'domain/activities/activityId';
import {PlanSelection} from 'domain/activities/planSelection';
import {useActivity, useEnabledActivities} from 'hooks/useActivities';
import {useActivityPlan} from 'hooks/useActivityPlan';
import {useFontScale} from 'hooks/useFontScale';
import {useForecast} from 'hooks/useForecast';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {useTheme} from 'hooks/useTheme';
import {RootScreenProps, TabRoutes} from 'routes';

/** Above it, a labelled button leaves no room for the location's name. */
const MAX_LABELLED_BUTTON_FONT_SCALE = 1.3;

type ActivitiesScreenProps = CompositeScreenProps<BottomTabScreenProps<TabRoutes, 'activities'>, RootScreenProps<'tabs'>>;

export const ActivitiesScreen: FC<ActivitiesScreenProps> = ({navigation, route}) => {
  const {colors} = useTheme();
  const location = useSelectedLocation();
  const forecastResult = useForecast(location);
  const refreshProps = usePullToRefresh(forecastResult.refresh);
  const [firstEnabledActivity] = useEnabledActivities();
  const activityId = route.params?.activityId ?? firstEnabledActivity?.id ?? ACTIVITY_IDS[0];
  const plan = useActivityPlan(useActivity(activityId), location, forecastResult.forecast);
  const [isComparing, setIsComparing] = useState(false);
  const ModeButton = useFontScale() > MAX_LABELLED_BUTTON_FONT_SCALE ? IconButton : Button;

  const handleActivityChange = useCallback((newActivityId: ActivityId) => navigation.setParams({activityId: newActivityId}), [navigation]);
  const handleSelect = useCallback((selection: PlanSelection | undefined) => navigation.setParams({selection}), [navigation]);
  const handleModeToggle = useCallback(() => setIsComparing(wasComparing => !wasComparing), []);
  const handleEditLimits = useCallback(() => navigation.navigate('activityLimits', {activityId}), [navigation, activityId]);
  const handleRankLocations = useCallback(() => navigation.navigate('locationRanking', {activityId}), [navigation, activityId]);

  return (
    <Screen>
      <Row justify="space-between" paddingVertical={4} style={{paddingLeft: 16, paddingRight: 8}}>
        <LocationButton />
        <Row>
          <ModeButton
            variant="text"
            icon={isComparing ? 'calendar-blank-outline' : 'view-column-outline'}
            label={isComparing ? 'Week' : 'Compare'}
            onPress={handleModeToggle}
          />
          <IconButton icon="tune-variant" label="My limits" onPress={handleEditLimits} />
        </Row>
      </Row>
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} tintColor={colors.textSecondary} />}>
        <ForecastBanner location={location} />
        <ActivityChips value={activityId} onChange={handleActivityChange} />
        {forecastResult.forecast === undefined && <ForecastStatus result={forecastResult} />}
        {plan && (
          <>
            <PlanExplorer
              plan={plan}
              isComparing={isComparing}
              selection={route.params?.selection}
              onSelect={handleSelect}
              onEditLimits={handleEditLimits}
            />
            <ListGroup>
              <NavigationRow
                icon="calendar-check-outline"
                title="Followed windows"
                description="For every activity and place"
                route="windowSubscriptions"
              />
              <ListRow icon="podium" title="Best place" description="Rank your saved locations for a day" onPress={handleRankLocations} />
              <NavigationRow
                icon="playlist-check"
                title="My activities"
                description="Choose what your dashboard shows"
                route="activityPicker"
              />
            </ListGroup>
            <Disclaimer />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
};
