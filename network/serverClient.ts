import axios, {AxiosError, AxiosRequestConfig, isAxiosError} from 'axios';
import {z} from 'zod';

import {FailureKind, ServiceError} from 'services/ServiceError';
import {zProblemDetails} from 'types/generated/zod.gen';

export const REQUEST_TIMEOUT_MS = 10_000;

const FAILURE_KINDS_BY_PROBLEM_CODE: Record<string, FailureKind> = {
  outside_coverage: 'outsideCoverage',
  forecast_pending: 'forecastPending',
};
const FAILURE_KINDS_BY_STATUS: Record<number, FailureKind> = {400: 'invalidRequest', 401: 'unauthorized', 404: 'notFound'};

/** Sends requests to the Clearspell server. Every failure is a `ServiceError`. */
export interface ServerClient {
  baseUrl: string;
  sendRequest: <Body>(request: AxiosRequestConfig & {url: string}, responseSchema: z.ZodType<Body>) => Promise<Body>;
}

const classifyError = ({response, code}: AxiosError): FailureKind => {
  if (response === undefined) {
    return code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  }
  const problemCode = zProblemDetails.safeParse(response.data).data?.code ?? '';
  return FAILURE_KINDS_BY_PROBLEM_CODE[problemCode] ?? FAILURE_KINDS_BY_STATUS[response.status] ?? 'serverError';
};

export const createServerClient = (baseUrl: string, timeoutMs: number = REQUEST_TIMEOUT_MS): ServerClient => {
  const httpClient = axios.create({baseURL: baseUrl, timeout: timeoutMs, transitional: {clarifyTimeoutError: true}});
  return {
    baseUrl,
    sendRequest: async (request, responseSchema) => {
      const response = await httpClient.request<unknown>(request).catch((error: unknown) => {
        throw isAxiosError(error) ? new ServiceError(classifyError(error), `Request to ${request.url} failed: ${error.message}`) : error;
      });
      const result = responseSchema.safeParse(response.data);
      if (!result.success) {
        throw new ServiceError('invalidResponse', `Response of ${request.url} is invalid: ${z.prettifyError(result.error)}`);
      }
      return result.data;
    },
  };
};
