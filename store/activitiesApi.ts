import {listActivities, saveActivity} from 'database/activityRepository';
import {Activity} from 'domain/activities/activity';
import {api, createQueryFn, createTransactionFn} from 'store/api';

export const activitiesApi = api.injectEndpoints({
  endpoints: build => ({
    listActivities: build.query<Activity[], void>({
      queryFn: createQueryFn(({database}) => listActivities(database)),
      providesTags: ['Settings'],
    }),
    saveActivity: build.mutation<null, Activity>({
      queryFn: createTransactionFn(saveActivity),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const {useListActivitiesQuery, useSaveActivityMutation} = activitiesApi;
