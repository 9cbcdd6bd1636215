import {z} from 'zod';

/** Requires HTTPS, because requests carry the user's position and the installation's token. */
export const parseServerUrl = (value: unknown): string => {
  const result = z.url({protocol: /^https$/}).safeParse(value);
  if (!result.success) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https:// URL, got ${JSON.stringify(value)}`);
  }
  return result.data.replace(/\/+$/, '');
};
