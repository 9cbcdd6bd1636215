import {clearWeatherCache} from 'dev/environment/weatherCache';
import {Services} from 'services';

interface MenuActionContext {
  services: Services;
  /** Discards the app's memory and keeps its database. */
  restartApp: () => void;
}

export interface MenuAction {
  label: string;
  runAction: (context: MenuActionContext) => unknown;
}

/** Each entry is one button in the developer menu. */
export const MENU_ACTIONS: MenuAction[] = [
  {label: 'Restart the app', runAction: ({restartApp}) => restartApp()},
  {
    label: 'Clear cached weather',
    runAction: ({services, restartApp}) => services.database.runTransaction(clearWeatherCache).then(restartApp),
  },
];
