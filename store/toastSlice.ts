import {createSlice, isRejectedWithValue, PayloadAction, UnknownAction} from '@reduxjs/toolkit';
import {z} from 'zod';

interface ToastState {
  message: string | null;
}

const initialState: ToastState = {message: null};

// A `ServiceError` is anticipated, so the screen that starts the mutation explains it.
const unexpectedMutationFailureSchema = z.object({
  meta: z.object({arg: z.object({type: z.literal('mutation')})}),
  payload: z.object({kind: z.literal('unexpected')}),
});

const isFailedSave = (action: UnknownAction): boolean =>
  isRejectedWithValue(action) && unexpectedMutationFailureSchema.safeParse(action).success;

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: (_, {payload}: PayloadAction<string>) => ({message: payload}),
    dismissToast: () => initialState,
  },
  extraReducers: builder => {
    builder.addMatcher(isFailedSave, () => ({message: "Couldn't save that. Check your phone's free storage and try again."}));
  },
});

export const {showToast, dismissToast} = toastSlice.actions;
