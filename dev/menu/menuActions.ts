import {clearWeatherCache} from 'dev/environment/weatherCache';
import {TestAlertGateway, TestAlertKind} from 'dev/fakes/testAlertGateway';
import {Services} from 'services';

interface MenuActionContext {
  services: Services;
  /** Discards the app's memory and keeps its database. */
  restartApp: () => void;
}

export interface MenuAction {
  label: string;
  /** Null if the action can run. */
  getDisabledReason?: (services: Services) => string | null;
  runAction: (context: MenuActionContext) => unknown;
}

const createTestAlertAction = (label: string, kind: TestAlertKind): MenuAction => ({
  label,
  getDisabledReason: ({pushGateway}) => {
    if (!(pushGateway instanceof TestAlertGateway)) {
      return 'needs Push › Fake';
    }
    return pushGateway.findRecipient(kind) ? null : 'turn it on in More › Alerts';
  },
  runAction: ({services: {pushGateway}}) => pushGateway instanceof TestAlertGateway && pushGateway.sendTestAlert(kind),
});

/** Each entry is one button in the developer menu. */
export const MENU_ACTIONS: MenuAction[] = [
  createTestAlertAction('Send a test alert', 'alert'),
  createTestAlertAction('Send test lightning', 'lightning'),
  {label: 'Restart the app', runAction: ({restartApp}) => restartApp()},
  {
    label: 'Clear cached weather',
    runAction: ({services, restartApp}) => services.database.runTransaction(clearWeatherCache).then(restartApp),
  },
];
