import {FC, useCallback} from 'react';

import {ForecastBanner} from 'components/forecast/ForecastBanner';
import {ForecastStatus} from 'components/forecast/ForecastStatus';
import {RadioList} from 'components/form/RadioList';
import {WidgetPreview} from 'components/widgets/WidgetPreview';
import {createWidgetContent, WidgetConfiguration} from 'domain/widgets/widgetTimeline';
import {useForecast} from 'hooks/useForecast';
import {useNow} from 'hooks/useNow';
import {useListLocationsQuery} from 'store/locationsApi';
import {useUpdateSettingsMutation} from 'store/settingsApi';

interface WidgetSettingsProps {
  configuration: WidgetConfiguration;
}

export const WidgetSettings: FC<WidgetSettingsProps> = ({configuration}) => {
  const {location} = configuration;
  const result = useForecast(location);
  const {data: locations = [location]} = useListLocationsQuery();
  const [updateSettings] = useUpdateSettingsMutation();
  const now = useNow();

  const handleChange = useCallback((widgetLocationId: string) => void updateSettings({widgetLocationId}), [updateSettings]);

  return (
    <>
      {result.forecast === undefined ? (
        <ForecastStatus result={result} />
      ) : (
        <WidgetPreview content={createWidgetContent(configuration, result.forecast, now)} />
      )}
      <ForecastBanner location={location} />
      <RadioList
        label="Location"
        options={locations.map(({id, name}) => ({value: id, label: name}))}
        value={location.id}
        onChange={handleChange}
      />
    </>
  );
};
