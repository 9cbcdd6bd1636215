use axum::http::StatusCode;
use clearspell_grib_writer::ECMWF_CENTRE;
use serde_json::{Value, json};
use sqlx::MySqlPool;

use super::{FORECAST_URL, PATH_PROVIDER, RUN_AT, RunBuilder, create_app_with_run};
use crate::support::TestApp;

async fn create_app(pool: MySqlPool) -> TestApp {
    create_app_with_run(pool, RunBuilder::new(RUN_AT).add_temperature([0, 6], 5.0)).await
}

#[sqlx::test]
async fn forecast_names_its_run_and_time_zone(pool: MySqlPool) {
    let app = create_app(pool).await;
    app.set_time("2026-01-01T04:30:00Z");

    let response = app.server.get(FORECAST_URL).await;

    response.assert_json_contains(&json!({
        "provider": "gfs", "fetchedAt": "2026-01-01T04:30:00Z", "modelRunAt": RUN_AT,
        "timezone": "Europe/Lisbon", "hasThunderstormData": false,
    }));
}

#[sqlx::test]
async fn forecast_is_compressed_on_request(pool: MySqlPool) {
    let app = create_app(pool).await;

    let response = app
        .server
        .get(FORECAST_URL)
        .add_header("accept-encoding", "gzip")
        .await;

    response.assert_header("content-encoding", "gzip");
}

#[sqlx::test]
async fn invalid_parameter_is_a_bad_request_that_names_it(pool: MySqlPool) {
    let app = create_app(pool).await;

    for (query, expected_text) in [
        (
            "provider=gfs&lat=91&lon=0",
            "lat must be between -90 and 90, got 91",
        ),
        (
            "provider=gfs&lat=NaN&lon=0",
            "lat must be between -90 and 90, got NaN",
        ),
        (
            "provider=gfs&lat=0&lon=181",
            "lon must be between -180 and 180, got 181",
        ),
        ("provider=gfs&lat=north&lon=0", "lat: invalid float"),
        ("provider=gfs&lat=0", "missing field `lon`"),
        ("lat=0&lon=0", "missing field `provider`"),
        (
            "provider=gfs&lat=0&lon=0&elevation=9001",
            "elevation must be between -500 and 9000, got 9001",
        ),
        (
            "provider=gfs&lat=0&lon=0&elevation=NaN",
            "elevation must be between -500 and 9000, got NaN",
        ),
    ] {
        let response = app.server.get(&format!("/forecast?{query}")).await;

        response.assert_status_bad_request();
        response.assert_text_contains(expected_text);
    }
}

#[sqlx::test]
async fn unknown_provider_is_not_found(pool: MySqlPool) {
    let app = create_app(pool).await;

    let response = app.server.get("/forecast?provider=icon&lat=0&lon=0").await;

    response.assert_status_not_found();
    response.assert_json_contains(&json!({
        "code": "unknown_provider",
        "detail": "provider must be an id from /providers, got \"icon\"",
    }));
}

#[sqlx::test]
async fn point_outside_the_grid_is_not_found(pool: MySqlPool) {
    let app = create_app(pool).await;

    let response = app
        .server
        .get("/forecast?provider=gfs&lat=38.75&lon=-8.5")
        .await;

    response.assert_status_not_found();
    response.assert_json_contains(&json!({
        "code": "outside_coverage",
        "detail": "lat 38.75 and lon -8.5 are outside the grid of provider gfs",
    }));
}

#[sqlx::test]
async fn forecast_is_pending_before_the_first_run(pool: MySqlPool) {
    let app = TestApp::with_config(pool, PATH_PROVIDER);

    let response = app.server.get(FORECAST_URL).await;

    response.assert_status(StatusCode::SERVICE_UNAVAILABLE);
    response.assert_json_contains(&json!({"code": "forecast_pending"}));
}

#[sqlx::test]
async fn lists_a_provider_with_its_run_and_credit(pool: MySqlPool) {
    let app = create_app(pool).await;

    let response = app.server.get("/providers").await;

    response.assert_json(&json!([{
        "id": "gfs", "name": "NOAA GFS", "modelRunAt": RUN_AT,
        "attribution": "Derived from NOAA data. Not endorsed by NOAA.",
    }]));
}

#[sqlx::test]
async fn lists_providers_without_a_run_in_configuration_order(pool: MySqlPool) {
    let first_provider =
        "[[providers]]\nid = 'ifs'\nname = 'IFS'\npath = 'ifs'\nattribution = 'ECMWF'";
    let app = TestApp::with_config(pool, &format!("{first_provider}\n{PATH_PROVIDER}"));

    let response = app.server.get("/providers").await;

    response.assert_json(&json!([
        {"id": "ifs", "name": "IFS", "modelRunAt": null, "attribution": "ECMWF"},
        {"id": "gfs", "name": "NOAA GFS", "modelRunAt": null, "attribution": "NOAA GFS"},
    ]));
}

#[sqlx::test]
async fn default_credit_follows_the_producer_of_the_run(pool: MySqlPool) {
    let run = RunBuilder::new(RUN_AT)
        .with_centre(ECMWF_CENTRE)
        .add_temperature([0], 5.0);
    let app = create_app_with_run(pool, run).await;

    let providers: Value = app.server.get("/providers").await.json();

    assert_eq!(
        providers[0]["attribution"],
        "Modified from ECMWF data (ecmwf.int), CC BY 4.0: creativecommons.org/licenses/by/4.0"
    );
}
