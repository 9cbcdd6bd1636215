use axum::Json;
use axum::extract::State;

use super::error::{ApiError, ErrorResponses};
use super::extract::Query;
use super::hazards::AreaParameters;
use crate::lightning::{self, StrikeList};
use crate::state::AppState;

/// List the lightning strikes of the last two hours in a box.
///
/// Strikes are clustered by position and time if necessary, to keep the response under 500 KB.
#[utoipa::path(get, path = "/lightning", params(AreaParameters), responses((status = OK, description = "The strikes and the state of their feeds", body = StrikeList), ErrorResponses))]
pub async fn list_strikes(
    State(state): State<AppState>,
    Query(AreaParameters { bbox }): Query<AreaParameters>,
) -> Result<Json<StrikeList>, ApiError> {
    Ok(Json(lightning::list_strikes(&state, bbox).await?))
}
