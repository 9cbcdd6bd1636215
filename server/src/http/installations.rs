use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

use super::error::{ApiError, ErrorResponses};
use super::extract::ClientAddress;
use crate::alerts::installations;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct InstallationCredentials {
    /// The bearer token for subscriptions and notifications. The server stores only its hash.
    token: String,
}

/// Register an anonymous installation.
///
/// It expires after 90 days without a request. Its token then gets status 401: register again and
/// repeat the subscriptions.
#[utoipa::path(post, path = "/installations", responses((status = CREATED, description = "The new installation", body = InstallationCredentials), ErrorResponses))]
pub async fn create_installation(
    State(state): State<AppState>,
    ClientAddress(client_address): ClientAddress,
) -> Result<(StatusCode, Json<InstallationCredentials>), ApiError> {
    state
        .rate_limits
        .registrations
        .consume_request(client_address)?;
    let token = installations::create_installation(&state.pool, state.clock.now()).await?;
    Ok((StatusCode::CREATED, Json(InstallationCredentials { token })))
}
