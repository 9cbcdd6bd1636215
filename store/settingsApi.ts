import {getSettings, updateSettings} from 'database/settingsRepository';
import {Settings} from 'domain/settings';
import {api, createQueryFn, createTransactionFn} from 'store/api';

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Settings, void>({
      queryFn: createQueryFn(({database}) => getSettings(database)),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation<null, Partial<Settings>>({
      queryFn: createTransactionFn(updateSettings),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const {useGetSettingsQuery, useUpdateSettingsMutation} = settingsApi;
