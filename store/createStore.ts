import {combineSlices, configureStore, Store, ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import {Services} from 'services';
import {alertSyncSlice} from 'store/alerts/alertSyncSlice';
import {api} from 'store/api';
import {createListeners} from 'store/listeners';
import {toastSlice} from 'store/toastSlice';

const rootReducer = combineSlices(api, alertSyncSlice, toastSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Promise<Result>, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export const createStore = (services: Services): AppStore =>
  configureStore({
    reducer: rootReducer,
    // The two checks walk every cached forecast hour on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: services}, immutableCheck: false, serializableCheck: false})
        .prepend(createListeners(services))
        .concat(api.middleware),
    // The default batches on animation frames, which do not run in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
