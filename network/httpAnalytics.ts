import {z} from 'zod';

import {ServerClient} from 'network/serverClient';
import {Analytics} from 'services/Analytics';
import {AnalyticsBatch} from 'types/generated';

/** Sends each event at once. There is no queue, so nothing can be sent after the user turns analytics off. */
export const createHttpAnalytics = (client: ServerClient): Analytics => ({
  track: async ({name}) => {
    const data: AnalyticsBatch = {events: [{name}]};
    await client.sendRequest({method: 'POST', url: '/analytics/events', data}, z.unknown());
  },
});
