use axum::Json;
use axum::extract::State;
use axum::http::header::CACHE_CONTROL;
use axum::response::IntoResponse;
use tokio::task::spawn_blocking;

use super::error::{ApiError, ErrorResponses};
use super::extract::Query;
use crate::coordinates::Position;
use crate::radar::{Nowcast, read_point_nowcast};
use crate::state::AppState;

/// Forecast the precipitation at a point for two hours, from radar.
///
/// The status code is 404 where no radar covers the point, or its feed has stopped.
#[utoipa::path(get, path = "/nowcast", params(Position), responses((status = OK, description = "The nowcast", body = Nowcast), ErrorResponses))]
pub async fn get_nowcast(
    State(state): State<AppState>,
    Query(position): Query<Position>,
) -> Result<impl IntoResponse, ApiError> {
    let now = state.clock.now();
    let nowcast = spawn_blocking(move || read_point_nowcast(&state.radar_feeds, position, now))
        .await?
        .map_err(|error| ApiError::Internal(error.into()))?
        .ok_or_else(|| {
            ApiError::NotFound(format!(
                "no current radar data covers lat {} and lon {}",
                position.lat(),
                position.lon()
            ))
        })?;
    Ok(([(CACHE_CONTROL, "public, max-age=60")], Json(nowcast)))
}
