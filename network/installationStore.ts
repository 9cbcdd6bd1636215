import {limitAsync} from 'es-toolkit';
import {z} from 'zod';

import {jsonColumnSchema} from 'database/rows';
import {logger} from 'logging/logger';
import {ServerClient} from 'network/serverClient';
import {Services} from 'services';
import {zInstallationCredentials} from 'types/generated/zod.gen';
import {createEmitter} from 'utils/emitter';

const SECRET_KEY = 'installation';

/** `token` is the credential. `pushToken` stands for it outside secure storage. */
const installationSchema = z.object({token: z.string(), pushToken: z.string()});
export type Installation = z.infer<typeof installationSchema>;

export type InstallationServices = Pick<Services, 'createUuid' | 'secureStorage'>;

interface InstallationStore {
  findInstallation: () => Promise<Installation | null>;
  findOrCreateInstallation: () => Promise<Installation>;
  /** Does nothing if `installation` has been replaced already. */
  deleteInstallation: (installation: Installation) => Promise<void>;
  /** Reports the stored installation and every later change. Returns the function that unsubscribes. */
  observeInstallation: (listener: (installation: Installation | null) => void) => () => void;
}

export const createInstallationStore = (client: ServerClient, {createUuid, secureStorage}: InstallationServices): InstallationStore => {
  const changes = createEmitter<Installation | null>();
  const runExclusively = limitAsync(<Result>(operation: () => Promise<Result>) => operation(), 1);

  const findInstallation = async (): Promise<Installation | null> =>
    jsonColumnSchema.pipe(installationSchema).safeParse(await secureStorage.getSecret(SECRET_KEY)).data ?? null;

  const createInstallation = async (): Promise<Installation> => {
    const {token} = await client.sendRequest({method: 'POST', url: '/installations'}, zInstallationCredentials);
    const installation = {token, pushToken: createUuid()};
    await secureStorage.setSecret(SECRET_KEY, JSON.stringify(installation));
    changes.emit(installation);
    return installation;
  };

  // Concurrent callers share one request, so that they do not wait for a timeout each.
  let pendingInstallation: Promise<Installation> | undefined;

  return {
    findInstallation,
    findOrCreateInstallation: () => {
      pendingInstallation ??= runExclusively(async () => (await findInstallation()) ?? createInstallation()).finally(() => {
        pendingInstallation = undefined;
      });
      return pendingInstallation;
    },
    deleteInstallation: ({token}) =>
      runExclusively(async () => {
        if ((await findInstallation())?.token === token) {
          await secureStorage.deleteSecret(SECRET_KEY);
          changes.emit(null);
        }
      }),
    observeInstallation: listener => {
      runExclusively(async () => changes.emit(await findInstallation())).catch((error: unknown) =>
        logger.warn(`Cannot read the installation: ${String(error)}`),
      );
      return changes.subscribe(listener);
    },
  };
};
