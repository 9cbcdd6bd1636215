use axum::Json;
use serde::Deserialize;
use tokio::task::spawn_blocking;
use utoipa::IntoParams;

use super::error::{ApiError, ErrorResponses};
use super::extract::Query;
use crate::coordinates::Position;
use crate::geocoder::{self, GeocodeResult};

#[derive(Deserialize, IntoParams)]
pub struct SearchParameters {
    /// A town ("Lisbon"), a town with its region or country ("Springfield, IL"), or coordinates ("38.72, -9.14").
    #[param(max_length = 200)]
    text: String,
}

/// Search for towns by name, best match first.
#[utoipa::path(get, path = "/geocode", params(SearchParameters), responses((status = OK, description = "At most ten results", body = Vec<GeocodeResult>), ErrorResponses))]
pub async fn search_locations(
    Query(parameters): Query<SearchParameters>,
) -> Result<Json<Vec<GeocodeResult>>, ApiError> {
    let results = spawn_blocking(move || geocoder::search_locations(&parameters.text))
        .await?
        .map_err(|error| ApiError::BadRequest(error.to_string()))?;
    Ok(Json(results))
}

/// Name a point after the nearest town, and find its time zone.
#[utoipa::path(get, path = "/geocode/reverse", params(Position), responses((status = OK, description = "The described point", body = GeocodeResult), ErrorResponses))]
pub async fn reverse_geocode(
    Query(position): Query<Position>,
) -> Result<Json<GeocodeResult>, ApiError> {
    Ok(Json(
        spawn_blocking(move || geocoder::describe_position(position)).await?,
    ))
}
