use axum::extract::State;
use axum::http::StatusCode;
use axum::http::header::CACHE_CONTROL;
use axum::response::IntoResponse;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::authentication::Installation;
use super::error::{ApiError, ErrorResponses};
use super::extract::Json;
use crate::alerts::{Notification, NotificationId, delivery};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct NotificationList {
    notifications: Vec<Notification>,
}

#[derive(Deserialize, ToSchema)]
pub struct Acknowledgement {
    #[schema(value_type = Vec<String>)]
    ids: Vec<NotificationId>,
}

/// List the notifications that are neither acknowledged nor expired.
///
/// To show each exactly once: skip the ids already shown, show and record the others, then
/// acknowledge all of them.
#[utoipa::path(get, path = "/notifications", security(("installationToken" = [])), responses((status = OK, description = "The pending notifications", body = NotificationList), ErrorResponses))]
pub async fn list_notifications(
    State(state): State<AppState>,
    installation: Installation,
) -> Result<impl IntoResponse, ApiError> {
    let notifications = delivery::list_pending_notifications(&state, &[installation.id])
        .await?
        .remove(&installation.id)
        .unwrap_or_default();
    Ok((
        [(CACHE_CONTROL, "no-store")],
        axum::Json(NotificationList { notifications }),
    ))
}

/// Acknowledge notifications, so that they are not delivered again.
///
/// Repeating an id, or sending one that has expired, has no effect.
#[utoipa::path(post, path = "/notifications/acknowledgements", request_body = Acknowledgement, security(("installationToken" = [])), responses((status = NO_CONTENT, description = "The notifications are acknowledged"), ErrorResponses))]
pub async fn acknowledge_notifications(
    State(state): State<AppState>,
    installation: Installation,
    Json(acknowledgement): Json<Acknowledgement>,
) -> Result<StatusCode, ApiError> {
    delivery::acknowledge_notifications(&state, installation.id, &acknowledgement.ids).await?;
    Ok(StatusCode::NO_CONTENT)
}
