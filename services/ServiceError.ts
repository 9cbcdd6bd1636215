export type FailureKind =
  | 'unreachable'
  | 'timeout'
  | 'invalidRequest'
  | 'unauthorized'
  | 'notFound'
  | 'outsideCoverage'
  | 'forecastPending'
  | 'invalidResponse'
  | 'serverError'
  | 'unexpected';

/** The serializable form of an error, as the store keeps it. */
export interface Failure {
  kind: FailureKind;
  message: string;
}

/** An anticipated failure of a service. `message` is logged, so it must contain no coordinates, search text or keys. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

export const convertToFailure = (error: unknown): Failure =>
  error instanceof ServiceError ? {kind: error.kind, message: error.message} : {kind: 'unexpected', message: String(error)};
