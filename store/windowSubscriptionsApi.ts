import {deleteWindowSubscription, listWindowSubscriptions, saveWindowSubscription} from 'database/windowSubscriptionRepository';
import {NewWindowSubscription, WindowSubscription} from 'domain/activities/windowSubscription';
import {api, createQueryFn, createTransactionFn} from 'store/api';

export const windowSubscriptionsApi = api.enhanceEndpoints({addTagTypes: ['WindowSubscription']}).injectEndpoints({
  endpoints: build => ({
    listWindowSubscriptions: build.query<WindowSubscription[], void>({
      queryFn: createQueryFn(({database}) => listWindowSubscriptions(database)),
      // Deleting a location deletes its subscriptions.
      providesTags: ['Location', 'WindowSubscription'],
    }),
    addWindowSubscription: build.mutation<null, NewWindowSubscription>({
      queryFn: createTransactionFn((transaction, subscription, {createUuid}) =>
        saveWindowSubscription(transaction, {...subscription, id: createUuid()}),
      ),
      invalidatesTags: ['WindowSubscription'],
    }),
    deleteWindowSubscription: build.mutation<null, string>({
      queryFn: createTransactionFn(deleteWindowSubscription),
      invalidatesTags: ['WindowSubscription'],
    }),
  }),
});

export const {useListWindowSubscriptionsQuery, useAddWindowSubscriptionMutation, useDeleteWindowSubscriptionMutation} =
  windowSubscriptionsApi;
