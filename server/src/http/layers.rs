use axum::Json;
use axum::extract::State;
use axum::http::header::CACHE_CONTROL;
use axum::response::IntoResponse;
use serde::{Deserialize, Serialize};
use tokio::task::spawn_blocking;
use utoipa::{IntoParams, ToSchema};

use super::error::{ApiError, ErrorResponses};
use super::extract::{Path, Query};
use super::tiles::IMMUTABLE_CACHE_CONTROL;
use crate::coordinates::{BoundingBox, Position};
use crate::state::AppState;
use crate::tiles::{self, Layer, LayerId, LayerValue};

#[derive(Deserialize, IntoParams)]
pub struct LayerListParameters {
    /// `west,south,east,north`; it may cross the antimeridian. The default is the whole world.
    #[param(value_type = Option<String>)]
    bbox: Option<BoundingBox>,
}

#[derive(Deserialize, IntoParams)]
pub struct FrameParameters {
    /// The `id` of a layer.
    #[param(value_type = String)]
    layer: LayerId,
    /// The `id` of one of the layer's frames.
    frame: String,
}

#[derive(Serialize, ToSchema)]
pub struct LayerList {
    layers: Vec<Layer>,
}

/// List every map layer with its frames and legend.
#[utoipa::path(get, path = "/layers", params(LayerListParameters), responses((status = OK, description = "Every layer, also those without data", body = LayerList), ErrorResponses))]
pub async fn list_layers(
    State(state): State<AppState>,
    Query(parameters): Query<LayerListParameters>,
) -> Result<impl IntoResponse, ApiError> {
    let bounding_box = parameters.bbox.unwrap_or(BoundingBox::WORLD);
    let layers = spawn_blocking(move || tiles::list_layers(&state, bounding_box)).await??;
    Ok((
        [(CACHE_CONTROL, "public, max-age=30")],
        Json(LayerList { layers }),
    ))
}

/// Read the value that a frame's tiles draw at a point.
#[utoipa::path(get, path = "/layers/{layer}/{frame}/value", params(FrameParameters, Position), responses((status = OK, description = "The value, which is null without coverage", body = LayerValue), ErrorResponses))]
pub async fn get_layer_value(
    State(state): State<AppState>,
    Path(FrameParameters { layer, frame }): Path<FrameParameters>,
    Query(position): Query<Position>,
) -> Result<impl IntoResponse, ApiError> {
    let value =
        spawn_blocking(move || tiles::read_value(&state, layer, &frame, position)).await??;
    Ok(([(CACHE_CONTROL, IMMUTABLE_CACHE_CONTROL)], Json(value)))
}
