import {roundPosition} from 'domain/position';
import {ServerClient} from 'network/serverClient';
import {NowcastSource} from 'services/NowcastSource';
import {ServiceError} from 'services/ServiceError';
import {GetNowcastData} from 'types/generated';
import {zGetNowcastResponse} from 'types/generated/zod.gen';

export const createHttpNowcastSource = (client: ServerClient): NowcastSource => ({
  getNowcast: async position => {
    const params: GetNowcastData['query'] = roundPosition(position);
    try {
      const {observedAt, steps} = await client.sendRequest({url: '/nowcast', params}, zGetNowcastResponse);
      return {observedAt: Date.parse(observedAt), steps: steps.map(step => ({...step, time: Date.parse(step.time)}))};
    } catch (error) {
      if (error instanceof ServiceError && error.kind === 'notFound') {
        return null;
      }
      throw error;
    }
  },
});
