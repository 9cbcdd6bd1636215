import {createSlice, PayloadAction} from '@reduxjs/toolkit';

/** Whether the last exchange of subscriptions and alerts with the server failed. */
export const alertSyncSlice = createSlice({
  name: 'alertSync',
  initialState: {hasFailed: false},
  reducers: {
    recordSyncResult: (state, {payload}: PayloadAction<{hasFailed: boolean}>) => {
      state.hasFailed = payload.hasFailed;
    },
  },
});

export const {recordSyncResult} = alertSyncSlice.actions;
