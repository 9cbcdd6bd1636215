use axum::Json;
use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::http::header::{CONTENT_TYPE, RETRY_AFTER, WWW_AUTHENTICATE};
use axum::http::{HeaderName, StatusCode};
use axum::response::{AppendHeaders, IntoResponse, Response};
use serde::Serialize;
use utoipa::{IntoResponses, ToSchema};

use crate::feeds::QueryError;
use crate::logging::format_error_chain;
use crate::rate_limits::RateLimitError;

/// Every failure of a request. Its message is sent to the client.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    BadRequest(String),
    #[error("{0}")]
    NotFound(String),
    #[error("provider must be an id from /providers, got {0:?}")]
    UnknownProvider(String),
    #[error("{0}")]
    OutsideCoverage(String),
    #[error("provider {0} has no run yet: the forecast is being prepared")]
    ForecastPending(String),
    #[error("the route does not support the request method")]
    MethodNotAllowed,
    #[error("the bearer token is missing, unknown or expired: register with POST /installations")]
    Unauthorized,
    #[error("the request body exceeds the size limit")]
    ContentTooLarge,
    #[error(transparent)]
    RateLimited(#[from] RateLimitError),
    #[error("{0}")]
    Unavailable(String),
    #[error("the database is unavailable")]
    Database(#[from] sqlx::Error),
    #[error("internal server error")]
    Internal(#[source] Box<dyn std::error::Error + Send + Sync>),
}

impl ApiError {
    fn status_code(&self) -> StatusCode {
        match self {
            Self::BadRequest(_) => StatusCode::BAD_REQUEST,
            Self::NotFound(_) | Self::UnknownProvider(_) | Self::OutsideCoverage(_) => {
                StatusCode::NOT_FOUND
            }
            Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::ContentTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::RateLimited(_) => StatusCode::TOO_MANY_REQUESTS,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::Unavailable(_) | Self::ForecastPending(_) | Self::Database(_) => {
                StatusCode::SERVICE_UNAVAILABLE
            }
            Self::Internal(_) => StatusCode::INTERNAL_SERVER_ERROR,
        }
    }

    fn extra_header(&self) -> Option<(HeaderName, String)> {
        match self {
            Self::Unauthorized => Some((WWW_AUTHENTICATE, "Bearer".to_owned())),
            Self::RateLimited(error) => Some((RETRY_AFTER, error.retry_after_seconds.to_string())),
            _ => None,
        }
    }

    fn problem_code(&self) -> Option<&'static str> {
        match self {
            Self::UnknownProvider(_) => Some("unknown_provider"),
            Self::OutsideCoverage(_) => Some("outside_coverage"),
            Self::ForecastPending(_) => Some("forecast_pending"),
            _ => None,
        }
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::BadRequest(rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::BadRequest(rejection.body_text())
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::ContentTooLarge,
            _ => Self::BadRequest(rejection.body_text()),
        }
    }
}

impl From<QueryError> for ApiError {
    fn from(error: QueryError) -> Self {
        match error {
            QueryError::Database(error) => error.into(),
            QueryError::Task(error) => error.into(),
        }
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::Internal(error.into())
    }
}

/// An error response as defined by RFC 9457.
#[derive(Serialize, ToSchema)]
pub struct ProblemDetails {
    /// The reason phrase of the status code.
    title: String,
    status: u16,
    /// The cause, with the parameter and value where there is one.
    detail: String,
    /// Identifies a cause that clients handle: `unknown_provider`, `outside_coverage` or `forecast_pending`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    code: Option<&'static str>,
}

/// Documents the error responses of a route: list it in `responses(...)`.
#[derive(IntoResponses)]
#[response(
    status = "default",
    description = "The request failed",
    content_type = "application/problem+json"
)]
#[expect(dead_code, reason = "only its OpenAPI description is used")]
pub struct ErrorResponses(ProblemDetails);

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if matches!(self, Self::Database(_) | Self::Internal(_)) {
            tracing::error!(error = format_error_chain(&self), "request failed");
        }
        let status = self.status_code();
        let problem = ProblemDetails {
            title: status.canonical_reason().unwrap_or_default().to_owned(),
            status: status.as_u16(),
            detail: self.to_string(),
            code: self.problem_code(),
        };
        (
            status,
            [(CONTENT_TYPE, "application/problem+json")],
            AppendHeaders(self.extra_header()),
            Json(problem),
        )
            .into_response()
    }
}
