use axum::extract::State;
use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE};
use axum::response::IntoResponse;
use serde::Deserialize;
use tokio::task::spawn_blocking;
use utoipa::IntoParams;

use super::error::{ApiError, ErrorResponses};
use super::extract::Path;
use crate::state::AppState;
use crate::tiles::{self, LayerId, TileAddress, TileError};

/// A frame id names its data. One day outlasts every frame.
pub(super) const IMMUTABLE_CACHE_CONTROL: &str = "public, max-age=86400, immutable";

#[derive(Deserialize, IntoParams)]
pub struct TileParameters {
    /// The `id` of a layer.
    #[param(value_type = String)]
    layer: LayerId,
    /// The `id` of one of the layer's frames.
    frame: String,
    /// The zoom level.
    #[param(maximum = 18)]
    z: u32,
    /// The column, from the antimeridian eastwards.
    x: u32,
    /// The row, from the north.
    y: u32,
}

impl From<TileError> for ApiError {
    fn from(error: TileError) -> Self {
        match error {
            TileError::Zoom(_) | TileError::Index { .. } => Self::BadRequest(error.to_string()),
            TileError::UnknownFrame(_) => Self::NotFound(error.to_string()),
            error => Self::Internal(error.into()),
        }
    }
}

/// Draw one Web Mercator tile of a frame.
#[utoipa::path(get, path = "/tiles/{layer}/{frame}/{z}/{x}/{y}", params(TileParameters), responses((status = OK, description = "An image of 256 by 256 pixels", content_type = "image/png"), ErrorResponses))]
pub async fn get_tile(
    State(state): State<AppState>,
    Path(parameters): Path<TileParameters>,
) -> Result<impl IntoResponse, ApiError> {
    let address = TileAddress::new(parameters.z, parameters.x, parameters.y)?;
    let png = spawn_blocking(move || {
        tiles::render_tile(&state, parameters.layer, &parameters.frame, address)
    })
    .await??;
    let headers = [
        (CONTENT_TYPE, "image/png"),
        (CACHE_CONTROL, IMMUTABLE_CACHE_CONTROL),
    ];
    Ok((headers, png))
}
