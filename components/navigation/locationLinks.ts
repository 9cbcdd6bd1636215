import {Linking} from 'react-native';

import {NotificationTarget} from 'domain/notifications/localNotification';
import {parseLocationUrl} from 'domain/widgets/locationUrl';
import {logger} from 'logging/logger';

/** Reports each location URL that a widget opens, also the one that started the app. Returns the function that unsubscribes. */
export const subscribeToLocationLinks = (listener: (target: NotificationTarget) => void): (() => void) => {
  const handleUrl = (url: string | null | undefined): void => {
    const target = parseLocationUrl(url ?? '');
    if (target !== null) {
      listener(target);
    }
  };

  Linking.getInitialURL().then(handleUrl, (error: unknown) => logger.warn(`Cannot read the initial URL: ${String(error)}`));
  const subscription = Linking.addEventListener('url', ({url}) => handleUrl(url));
  return () => subscription.remove();
};
