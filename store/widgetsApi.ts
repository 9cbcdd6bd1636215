import {getSettings} from 'database/settingsRepository';
import {selectPrimaryForecast} from 'domain/forecast';
import {createWidgetTimeline, WidgetConfiguration} from 'domain/widgets/widgetTimeline';
import {Services} from 'services';
import {api, createQueryFn} from 'store/api';
import {readEnabledForecasts} from 'store/forecastCache';
import {listVisibleLocations} from 'store/locationsApi';
import {readLocationUnits} from 'store/locationUnits';

/** Null while there is no location to show. */
const readWidgetConfiguration = async (services: Services): Promise<WidgetConfiguration | null> => {
  const {database, regionSettings} = services;
  const {widgetLocationId} = await getSettings(database);
  const locations = await listVisibleLocations(services);
  const location = locations.find(({id}) => id === widgetLocationId) ?? locations[0];
  if (location === undefined) {
    return null;
  }
  return {location, units: await readLocationUnits(services, location.id), uses24HourClock: regionSettings.uses24HourClock};
};

/** The background task's counterpart of `WidgetSync`. */
export const rewriteWidgets = async (services: Services): Promise<void> => {
  const {clock, database, widgetWriter} = services;
  const configuration = await readWidgetConfiguration(services);
  const forecasts = configuration === null ? [] : await readEnabledForecasts(database, configuration.location.id);
  const now = clock.getTime();
  widgetWriter.writeTimeline(createWidgetTimeline(configuration, selectPrimaryForecast(forecasts, now), now));
};

const widgetsApi = api.injectEndpoints({
  endpoints: build => ({
    getWidgetConfiguration: build.query<WidgetConfiguration | null, void>({
      queryFn: createQueryFn(readWidgetConfiguration),
      providesTags: ['Dashboard', 'Location', 'Settings'],
    }),
  }),
});

export const {useGetWidgetConfigurationQuery} = widgetsApi;
