use axum::http::StatusCode;
use serde_json::json;
use sqlx::MySqlPool;

use super::run_server::{Fault, RunServer, STEPS, get_step_path};
use super::{
    FORECAST_URL, NEXT_RUN_AT, RUN_AT, assert_error_contains, get_forecast, get_hour_count,
    list_stored_runs, poll_provider,
};
use crate::map_support::{WORLD_BOX, get_layer};
use crate::support::TestApp;

const SERVER_ERROR: Fault = Fault::Status(StatusCode::INTERNAL_SERVER_ERROR);

/// The run of `RUN_AT` is published but not yet ingested.
async fn create_app(pool: MySqlPool, provider_keys: &str) -> (TestApp, RunServer) {
    let server = RunServer::start().await;
    server.publish_run(RUN_AT, &STEPS);
    let provider_keys = provider_keys.replace("BASE_URL", &server.base_url);
    let app = TestApp::with_config(pool, &(server.create_provider_config() + &provider_keys));
    (app, server)
}

#[sqlx::test]
async fn downloads_only_the_needed_byte_ranges(pool: MySqlPool) {
    let (app, server) = create_app(pool, "").await;

    poll_provider(&app).await;

    assert_eq!(
        server.take_requests(&get_step_path(RUN_AT, 24)),
        [
            "/atmosphere/2026010100/24.idx",
            "/atmosphere/2026010100/24 bytes=0-178",
            "/atmosphere/2026010100/24 bytes=358-",
        ]
    );
}

#[sqlx::test]
async fn selects_the_newest_complete_run(pool: MySqlPool) {
    let (app, server) = create_app(pool, "").await;
    server.publish_run(NEXT_RUN_AT, &STEPS);
    server.publish_run("2026-01-01T12:00:00Z", &[0, 24, 48]);
    app.set_time("2026-01-01T16:00:00Z");

    assert_eq!(poll_provider(&app).await, None);
    assert_eq!(get_forecast(&app).await["modelRunAt"], NEXT_RUN_AT);
}

#[sqlx::test]
async fn uses_the_fallback_last_step_if_no_run_is_complete(pool: MySqlPool) {
    let (app, server) = create_app(pool, "fallback_last_step = 24").await;
    server.set_fault(
        "/atmosphere/2026010100/72.idx",
        Fault::Status(StatusCode::NOT_FOUND),
    );

    assert_eq!(poll_provider(&app).await, None);
    assert_eq!(get_hour_count(&app).await, 25);
}

#[sqlx::test]
async fn stored_run_is_not_downloaded_again(pool: MySqlPool) {
    let (app, server) = create_app(pool, "").await;
    poll_provider(&app).await;
    server.take_requests("/");

    poll_provider(&app).await;

    assert_eq!(server.take_requests("/"), ["/atmosphere/2026010100/72.idx"]);
}

#[sqlx::test]
async fn first_48_hours_are_published_before_the_later_steps_arrive(pool: MySqlPool) {
    let (app, server) = create_app(pool, "").await;
    server.set_fault(&get_step_path(RUN_AT, 72), SERVER_ERROR);

    poll_provider(&app).await;

    assert_eq!(get_hour_count(&app).await, 49);
}

#[sqlx::test]
async fn interrupted_download_resumes_with_the_missing_steps(pool: MySqlPool) {
    let (app, server) = create_app(pool, "").await;
    let missing_path = get_step_path(RUN_AT, 72);
    server.set_fault(&missing_path, SERVER_ERROR);
    poll_provider(&app).await;
    server.clear_faults();
    server.take_requests("/");

    poll_provider(&app).await;

    let requests = server.take_requests("/");
    assert!(
        requests
            .iter()
            .all(|request| request.starts_with(&missing_path)),
        "{requests:?}"
    );
    assert_eq!(get_hour_count(&app).await, 73);
}

#[sqlx::test]
async fn downloads_of_ingested_and_superseded_runs_are_deleted(pool: MySqlPool) {
    let (app, server) = create_app(pool, "").await;
    server.set_fault(&get_step_path(RUN_AT, 72), SERVER_ERROR);
    poll_provider(&app).await;
    assert_eq!(list_stored_runs(&app, "downloads"), ["2026010100"]);
    server.publish_run(NEXT_RUN_AT, &STEPS);
    app.set_time(NEXT_RUN_AT);

    poll_provider(&app).await;

    assert!(list_stored_runs(&app, "downloads").is_empty());
}

#[sqlx::test]
async fn bounding_box_limits_the_stored_grid(pool: MySqlPool) {
    let (app, _server) = create_app(pool, "bbox = '-12,38,-9.5,40'").await;

    poll_provider(&app).await;

    let request_forecast = |lon: f64| {
        app.server
            .get(&format!("/forecast?provider=gfs&lat=38.75&lon={lon}"))
    };
    request_forecast(-9.5).await.assert_status_ok();
    request_forecast(-9.0)
        .await
        .assert_json_contains(&json!({"code": "outside_coverage"}));
}

#[sqlx::test]
async fn bounding_box_outside_the_grid_is_reported(pool: MySqlPool) {
    let (app, _server) = create_app(pool, "bbox = '10,50,11,51'").await;

    assert_error_contains(
        poll_provider(&app).await,
        "bbox does not intersect the grid",
    );
}

const WAVE_URL: &str = "wave_url = 'BASE_URL/waves/{date}{cycle}/{step}'";

#[sqlx::test]
async fn forecast_does_not_wait_for_waves(pool: MySqlPool) {
    let (app, _server) = create_app(pool, WAVE_URL).await;

    assert_error_contains(
        poll_provider(&app).await,
        "/waves/2026010100/0.idx answered 404",
    );
    app.server.get(FORECAST_URL).await.assert_status_ok();
}

#[sqlx::test]
async fn late_waves_are_added_to_the_stored_run(pool: MySqlPool) {
    let (app, server) = create_app(pool, WAVE_URL).await;
    poll_provider(&app).await;
    server.publish_waves(RUN_AT);

    assert_eq!(poll_provider(&app).await, None);
    assert_eq!(
        get_layer(&app, "waves", WORLD_BOX).await["frames"][0]["time"],
        RUN_AT
    );
}
