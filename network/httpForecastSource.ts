import {roundPosition} from 'domain/position';
import {ServerClient} from 'network/serverClient';
import {ForecastSource} from 'services/ForecastSource';
import {GetForecastData} from 'types/generated';
import {zGetForecastResponse, zListProvidersResponse} from 'types/generated/zod.gen';

export const createHttpForecastSource = (client: ServerClient): ForecastSource => ({
  listProviders: () => client.sendRequest({url: '/providers'}, zListProvidersResponse),

  getForecast: async ({provider, elevation, ...position}) => {
    const params: GetForecastData['query'] = {...roundPosition(position), provider, elevation: elevation ?? undefined};
    const response = await client.sendRequest({url: '/forecast', params}, zGetForecastResponse);
    return {
      provider: response.provider,
      fetchedAt: Date.parse(response.fetchedAt),
      modelRunAt: Date.parse(response.modelRunAt),
      hasThunderstormData: response.hasThunderstormData,
      hourly: response.hourly.map(hour => ({...hour, time: Date.parse(hour.time)})),
      daily: response.daily,
    };
  },
});
