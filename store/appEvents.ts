import {createAction} from '@reduxjs/toolkit';

// These actions change no state. They tell the listeners about events that are not endpoint calls.

export const reportAppOpened = createAction('app/opened');

/** The payload is the name of the route. */
export const reportScreenViewed = createAction<string>('app/screenViewed');

export const reportScreenRenderFailure = createAction('app/screenRenderFailed');

export const reportCardRenderFailure = createAction('app/cardRenderFailed');

/** `importBackup` dispatches it after it has replaced the user's data. */
export const reportBackupImported = createAction('backup/imported');

export const reportBackupImportFailure = createAction('backup/importFailed');

export const reportAlertsEnabled = createAction('alerts/enabled');
