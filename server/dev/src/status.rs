//! `GET /dev/status`, from which the app's dev entry sets its clock and its "Sample weather" label.

use axum::routing::get;
use axum::{Json, Router};
use clearspell_server::clock::Clock;
use jiff::Timestamp;
use serde::Serialize;
use tower_http::cors::CorsLayer;

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct DevStatus {
    now: Timestamp,
    is_sample_weather: bool,
}

pub fn create_status_router(clock: Clock, is_sample_weather: bool) -> Router {
    let get_status = async move || {
        Json(DevStatus {
            now: clock.now(),
            is_sample_weather,
        })
    };
    Router::new().route(
        "/dev/status",
        get(get_status).layer(CorsLayer::permissive()),
    )
}
