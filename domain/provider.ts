import {partition} from 'es-toolkit';
import {z} from 'zod';

import {Settings} from 'domain/settings';

export const providerSchema = z.object({id: z.string(), name: z.string(), attribution: z.string().nullable()});
export type Provider = z.infer<typeof providerSchema>;

type ProviderSettings = Pick<Settings, 'disabledProviderIds' | 'preferredProviderId'>;

/** The preferred provider comes first. If the server no longer has any enabled provider, all of its providers are used. */
export const listEnabledProviders = (providers: Provider[], {disabledProviderIds, preferredProviderId}: ProviderSettings): Provider[] => {
  const enabledProviders = providers.filter(({id}) => !disabledProviderIds.includes(id));
  return partition(enabledProviders.length > 0 ? enabledProviders : providers, ({id}) => id === preferredProviderId).flat();
};
