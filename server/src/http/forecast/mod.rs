mod decimal_json;

use std::ops::RangeInclusive;
use std::sync::Arc;

use axum::extract::State;
use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE};
use axum::response::IntoResponse;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use tokio::task::spawn_blocking;
use utoipa::{IntoParams, ToSchema};

use self::decimal_json::serialize_json;
use super::error::{ApiError, ErrorResponses};
use super::extract::Query;
use crate::coordinates::Position;
use crate::forecast::{DailyForecast, HourlyForecast, ModelRun, compute_point_forecast};
use crate::state::AppState;

/// Well below the 30 minutes after which the app treats a forecast as stale.
const CACHE_POLICY: &str = "public, max-age=300";
const ELEVATION_RANGE_M: RangeInclusive<f32> = -500.0..=9000.0;

#[derive(Deserialize, IntoParams)]
pub struct ForecastParameters {
    /// An id from `/providers`.
    provider: String,
    /// The site's elevation in metres. It selects the model cell and corrects the temperature.
    #[param(minimum = -500, maximum = 9000)]
    elevation: Option<f32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Forecast {
    provider: String,
    /// When the server computed this response.
    fetched_at: Timestamp,
    model_run_at: Timestamp,
    /// The IANA time zone of the dates in `daily`.
    timezone: &'static str,
    /// False if the run has no CAPE: `weatherCode` then never reports a thunderstorm.
    has_thunderstorm_data: bool,
    /// Consecutive hours, from about 36 hours before the run (if earlier runs were stored) to its end.
    hourly: Vec<HourlyForecast>,
    daily: Vec<DailyForecast>,
}

/// Get the hourly and daily forecast of a point.
///
/// Errors have the `code` `unknown_provider` (404), `outside_coverage` (404) or `forecast_pending` (503).
#[utoipa::path(get, path = "/forecast", params(Position, ForecastParameters), responses((status = OK, description = "The forecast of the newest run", body = Forecast), ErrorResponses))]
pub async fn get_forecast(
    State(state): State<AppState>,
    Query(position): Query<Position>,
    Query(parameters): Query<ForecastParameters>,
) -> Result<impl IntoResponse, ApiError> {
    let elevation = parameters.elevation.map(validate_elevation).transpose()?;
    let run = find_current_run(&state, &parameters.provider)?;
    let model_run_at = run.run_at();
    let point_forecast = spawn_blocking(move || compute_point_forecast(&run, position, elevation))
        .await?
        .map_err(|error| ApiError::Internal(error.into()))?
        .ok_or_else(|| {
            let (lat, lon) = (position.lat(), position.lon());
            ApiError::OutsideCoverage(format!(
                "lat {lat} and lon {lon} are outside the grid of provider {}",
                parameters.provider
            ))
        })?;
    let forecast = Forecast {
        provider: parameters.provider,
        fetched_at: state.clock.now(),
        model_run_at,
        timezone: point_forecast.time_zone_name,
        has_thunderstorm_data: point_forecast.has_thunderstorm_data,
        hourly: point_forecast.hourly,
        daily: point_forecast.daily,
    };
    let body = serialize_json(&forecast).map_err(|error| ApiError::Internal(error.into()))?;
    Ok((
        [
            (CONTENT_TYPE, "application/json"),
            (CACHE_CONTROL, CACHE_POLICY),
        ],
        body,
    ))
}

fn validate_elevation(elevation: f32) -> Result<f32, ApiError> {
    if ELEVATION_RANGE_M.contains(&elevation) {
        return Ok(elevation);
    }
    let (min, max) = ELEVATION_RANGE_M.into_inner();
    Err(ApiError::BadRequest(format!(
        "elevation must be between {min} and {max}, got {elevation}"
    )))
}

fn find_current_run(state: &AppState, provider_id: &str) -> Result<Arc<ModelRun>, ApiError> {
    state
        .providers
        .find_provider(provider_id)
        .ok_or_else(|| ApiError::UnknownProvider(provider_id.to_owned()))?
        .current_run()
        .ok_or_else(|| ApiError::ForecastPending(provider_id.to_owned()))
}
