import {range} from 'es-toolkit';
import {FC, useCallback, useState} from 'react';

import {ActivityChips} from 'components/activities/ActivityChips';
import {DayChips} from 'components/activities/DayChips';
import {RankedLocationRow} from 'components/activities/RankedLocationRow';
import {Button} from 'components/content/Button';
import {Disclaimer} from 'components/content/Disclaimer';
import {ListGroup} from 'components/content/ListGroup';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {ForecastBanner} from 'components/forecast/ForecastBanner';
import {rankLocations, WindowsByLocationId} from 'domain/activities/locationRanking';
import {getFirstPlanDate, isNightActivity} from 'domain/activities/plan';
import {PLAN_DAY_COUNT} from 'domain/activities/scoringInputs';
import {ActivityWindow} from 'domain/activities/windows';
import {addDays} from 'domain/time/localDate';
import {formatWeekday} from 'domain/time/timeFormatter';
import {useActivity} from 'hooks/useActivities';
import {useNow} from 'hooks/useNow';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {RootScreenProps} from 'routes';
import {useListLocationsQuery} from 'store/locationsApi';
import {useUpdateSettingsMutation} from 'store/settingsApi';

export const LocationRankingScreen: FC<RootScreenProps<'locationRanking'>> = ({navigation, route}) => {
  const selectedLocation = useSelectedLocation();
  const {data: locations = [selectedLocation]} = useListLocationsQuery();
  const [updateSettings] = useUpdateSettingsMutation();
  const [activityId, setActivityId] = useState(route.params.activityId);
  const [dayIndex, setDayIndex] = useState(0);
  const [bestWindows, setBestWindows] = useState<WindowsByLocationId>({});
  const activity = useActivity(activityId);

  const firstDate = getFirstPlanDate(activityId, selectedLocation, useNow());
  const firstDayLabel = isNightActivity(activityId) ? 'Tonight' : 'Today';
  const days = range(PLAN_DAY_COUNT).map(index => ({label: index === 0 ? firstDayLabel : formatWeekday(addDays(firstDate, index))}));

  const handleBestWindowChange = useCallback(
    (locationId: string, window: ActivityWindow | undefined) => setBestWindows(windows => ({...windows, [locationId]: window})),
    [],
  );
  const handleLocationPress = useCallback(
    async (selectedLocationId: string) => {
      await updateSettings({selectedLocationId});
      navigation.popTo('tabs', {screen: 'activities', params: {activityId}});
    },
    [updateSettings, navigation, activityId],
  );
  const handleAddLocation = useCallback(() => navigation.navigate('locationSearch'), [navigation]);

  return (
    <Screen>
      <ScreenHeader title="Best place" />
      <ScreenScrollView>
        <ForecastBanner location={selectedLocation} />
        <ActivityChips value={activityId} onChange={setActivityId} />
        <DayChips role="radio" days={days} selectedIndexes={[dayIndex]} onPress={setDayIndex} />
        <ListGroup footer="Ranked by each location's best window, in its local time.">
          {rankLocations(locations, bestWindows).map((location, index) => (
            <RankedLocationRow
              key={location.id}
              location={location}
              activity={activity}
              date={addDays(firstDate, dayIndex)}
              rank={index + 1}
              onBestWindowChange={handleBestWindowChange}
              onPress={handleLocationPress}
            />
          ))}
        </ListGroup>
        {locations.length === 1 && <Button variant="secondary" icon="plus" label="Add a place to compare" onPress={handleAddLocation} />}
        <Disclaimer />
      </ScreenScrollView>
    </Screen>
  );
};
