import {BaseQueryApi, createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

import {logger} from 'logging/logger';
import {Services} from 'services';
import {SqlExecutor} from 'services/Database';
import {convertToFailure, Failure} from 'services/ServiceError';

/** A backup import invalidates these, so every query of the user's data must provide one. */
export const SHARED_TAG_TYPES = ['Dashboard', 'Forecast', 'Location', 'Permission', 'Settings'] as const;

/** Each resource injects its endpoints from its own file, and adds any further tag type with `enhanceEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: SHARED_TAG_TYPES,
  // By default, invalidation waits for every pending query, so a slow request would delay the result of a local save.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

type QueryFn<Result, Argument> = (argument: Argument, queryApi: BaseQueryApi) => Promise<{data: Result} | {error: Failure}>;

/** Adapts a function of the services to an endpoint's `queryFn`. `Result` cannot be undefined: use null. */
export const createQueryFn =
  <Result, Argument>(
    operation: (services: Services, argument: Argument, queryApi: BaseQueryApi) => Promise<Result>,
  ): QueryFn<Result, Argument> =>
  async (argument, queryApi) => {
    try {
      return {data: await operation(queryApi.extra as Services, argument, queryApi)};
    } catch (error) {
      const failure = convertToFailure(error);
      logger.warn(`${queryApi.endpoint} failed: ${failure.message}`);
      return {error: failure};
    }
  };

/** A `queryFn` for a mutation that runs in one database transaction and has no result. */
export const createTransactionFn = <Argument>(
  operation: (transaction: SqlExecutor, argument: Argument, services: Services) => Promise<void>,
): QueryFn<null, Argument> =>
  createQueryFn(async (services, argument) => {
    await services.database.runTransaction(transaction => operation(transaction, argument, services));
    return null;
  });
