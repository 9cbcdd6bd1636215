import {filterAsync} from 'es-toolkit';
import {z} from 'zod';

import {PushMessage} from 'domain/alerts/pushMessage';
import {logger} from 'logging/logger';
import {createInstallationStore, Installation, InstallationServices} from 'network/installationStore';
import {openReconnectingSocket} from 'network/reconnectingSocket';
import {ServerClient} from 'network/serverClient';
import {PushGateway, PushMessageHandler} from 'services/PushGateway';
import {convertToFailure} from 'services/ServiceError';
import {Acknowledgement, SubscriptionSettings} from 'types/generated';
import {zNotification} from 'types/generated/zod.gen';
import {parseValidItems} from 'utils/parseValidItems';

const SUBPROTOCOL = 'clearspell.v1';

// A severity that a newer server has added counts as unknown.
const messageSchema = zNotification.extend({severity: zNotification.shape.severity.catch(null)}).transform((message): PushMessage => ({
  ...message,
  start: Date.parse(message.start),
  expiresAt: Date.parse(message.expiresAt),
}));
const messageListSchema = z.object({notifications: z.unknown().array()});
// A network's sign-in page also has a success status, and must not count as a confirmation.
const emptyResponseSchema = z.literal('').nullish();

const logDeliveryError = (error: unknown): false => {
  logger.warn(`Cannot deliver a push message: ${String(error)}`);
  return false;
};

/** Reads the server's outbox over a WebSocket and over HTTP. A message stays there until it is acknowledged. */
export const createHttpPushGateway = (client: ServerClient, services: InstallationServices): PushGateway => {
  const {findInstallation, findOrCreateInstallation, deleteInstallation, observeInstallation} = createInstallationStore(client, services);
  const streamUrl = `${client.baseUrl.replace(/^http/, 'ws')}/notifications/stream`;

  const sendAuthorizedRequest = async <Body>(
    installation: Installation,
    request: Parameters<ServerClient['sendRequest']>[0],
    responseSchema: z.ZodType<Body>,
  ): Promise<Body> => {
    try {
      return await client.sendRequest({...request, headers: {Authorization: `Bearer ${installation.token}`}}, responseSchema);
    } catch (error) {
      if (convertToFailure(error).kind === 'unauthorized') {
        await deleteInstallation(installation);
      }
      throw error;
    }
  };

  const deliverMessages = async (installation: Installation, messages: PushMessage[], handleMessage: PushMessageHandler): Promise<void> => {
    const handledMessages = await filterAsync(messages, message => handleMessage(message).catch(logDeliveryError));
    if (handledMessages.length > 0) {
      const data: Acknowledgement = {ids: handledMessages.map(({id}) => id)};
      await sendAuthorizedRequest(installation, {method: 'POST', url: '/notifications/acknowledgements', data}, emptyResponseSchema);
    }
  };

  const openStream = (installation: Installation, handleMessage: PushMessageHandler): (() => void) => {
    const deliverText = async (text: string): Promise<void> =>
      deliverMessages(installation, [messageSchema.parse(JSON.parse(text))], handleMessage);
    return openReconnectingSocket(
      streamUrl,
      [SUBPROTOCOL, `bearer.${installation.token}`],
      text => void deliverText(text).catch(logDeliveryError),
    );
  };

  return {
    register: async (locationId, preferences) => {
      const installation = await findOrCreateInstallation();
      const data: SubscriptionSettings = preferences;
      await sendAuthorizedRequest(installation, {method: 'PUT', url: `/subscriptions/${locationId}`, data}, emptyResponseSchema);
      return installation.pushToken;
    },

    unregister: async locationId => {
      const installation = await findInstallation();
      if (installation) {
        await sendAuthorizedRequest(installation, {method: 'DELETE', url: `/subscriptions/${locationId}`}, emptyResponseSchema);
      }
    },

    onMessage: handleMessage => {
      let closeStream: (() => void) | null = null;
      const stopObserving = observeInstallation(installation => {
        closeStream?.();
        closeStream = installation && openStream(installation, handleMessage);
      });
      return () => {
        stopObserving();
        closeStream?.();
      };
    },

    deliverPendingMessages: async handleMessage => {
      const installation = await findInstallation();
      if (installation) {
        const {notifications} = await sendAuthorizedRequest(installation, {url: '/notifications'}, messageListSchema);
        await deliverMessages(installation, parseValidItems(messageSchema, notifications), handleMessage);
      }
    },

    getPushToken: async () => (await findInstallation())?.pushToken ?? null,

    discardInstallation: async () => {
      const installation = await findInstallation();
      if (installation) {
        await deleteInstallation(installation);
      }
    },
  };
};
