import {ThunkDispatch, TypedStartListening, UnknownAction} from '@reduxjs/toolkit';

import {Services} from 'services';
import {api} from 'store/api';

// RootState would be a circular import, because the store is created with its listeners.
type ApiState = Record<typeof api.reducerPath, ReturnType<typeof api.reducer>>;

export type ApiDispatch = ThunkDispatch<ApiState, Services, UnknownAction>;

/** Registers a listener. Its effect receives the services as `extra`, and an error that it throws is logged. */
export type StartListening = TypedStartListening<ApiState, ApiDispatch, Services>;
