use axum::extract::State;
use axum::http::StatusCode;

use super::authentication::Installation;
use super::error::{ApiError, ErrorResponses};
use super::extract::{Json, Path};
use crate::alerts::subscriptions::{self, SubscriptionError};
use crate::alerts::{LocationId, SubscriptionSettings};
use crate::state::AppState;

/// Create or replace the subscription of a location.
///
/// The warnings already in force there become notifications. An installation can have 100
/// subscriptions.
#[utoipa::path(put, path = "/subscriptions/{locationId}", params(("locationId" = String, Path, description = "1 to 64 letters, digits, hyphens or underscores")), request_body = SubscriptionSettings, security(("installationToken" = [])), responses((status = NO_CONTENT, description = "The subscription is saved"), ErrorResponses))]
pub async fn save_subscription(
    State(state): State<AppState>,
    installation: Installation,
    Path(location_id): Path<LocationId>,
    Json(settings): Json<SubscriptionSettings>,
) -> Result<StatusCode, ApiError> {
    match subscriptions::save_subscription(&state, installation.id, &location_id, &settings).await {
        Ok(()) => Ok(StatusCode::NO_CONTENT),
        Err(SubscriptionError::Query(error)) => Err(error.into()),
        Err(error @ SubscriptionError::LimitExceeded) => {
            Err(ApiError::BadRequest(error.to_string()))
        }
    }
}

/// Delete the subscription of a location, with its undelivered notifications.
#[utoipa::path(delete, path = "/subscriptions/{locationId}", params(("locationId" = String, Path)), security(("installationToken" = [])), responses((status = NO_CONTENT, description = "The subscription is deleted or did not exist"), ErrorResponses))]
pub async fn delete_subscription(
    State(state): State<AppState>,
    installation: Installation,
    Path(location_id): Path<LocationId>,
) -> Result<StatusCode, ApiError> {
    subscriptions::delete_subscription(&state.pool, installation.id, &location_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
