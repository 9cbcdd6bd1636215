//! Model runs, from GRIB2 files at a `path` or a `url` to `/forecast`.

mod daily;
mod download_faults;
mod downloads;
mod hourly;
mod path_ingestion;
mod production_binary;
mod requests;
mod run_builder;
mod run_replacement;
mod run_server;
mod terrain;

use std::fs;
use std::path::PathBuf;

use itertools::Itertools;
use serde_json::Value;
use sqlx::MySqlPool;

use self::run_builder::RunBuilder;
use crate::map_support::{run_jobs, write_file};
use crate::support::TestApp;

const RUN_AT: &str = "2026-01-01T00:00:00Z";
const NEXT_RUN_AT: &str = "2026-01-01T06:00:00Z";
const PATH_PROVIDER: &str = "[[providers]]\nid = 'gfs'\nname = 'NOAA GFS'\npath = 'gfs'\n";
/// Lisbon, the middle cell of a `RunBuilder`'s default grid.
const FORECAST_URL: &str = "/forecast?provider=gfs&lat=38.75&lon=-9.25";

async fn create_app_with_run(pool: MySqlPool, run: RunBuilder) -> TestApp {
    let app = TestApp::with_config(pool, PATH_PROVIDER);
    ingest_run(&app, run).await;
    app
}

async fn ingest_run(app: &TestApp, run: RunBuilder) {
    write_file(app, "gfs/run.grib2", &run.into_bytes());
    assert_eq!(poll_provider(app).await, None);
}

/// Runs the jobs once, and returns the provider's error in `/health`.
async fn poll_provider(app: &TestApp) -> Option<String> {
    run_jobs(app).await;
    get_last_error(app).await
}

async fn get_last_error(app: &TestApp) -> Option<String> {
    let health: Value = app.server.get("/health").await.json();
    let mut sources = health["sources"].as_array().unwrap().iter();
    let source = sources.find(|source| source["id"] == "forecast/gfs");
    source.unwrap()["lastError"].as_str().map(str::to_owned)
}

#[track_caller]
fn assert_error_contains(error: Option<String>, expected_text: &str) {
    assert!(
        error
            .as_ref()
            .is_some_and(|error| error.contains(expected_text)),
        "expected an error with {expected_text:?}, got {error:?}"
    );
}

async fn get_forecast(app: &TestApp) -> Value {
    app.server.get(FORECAST_URL).expect_success().await.json()
}

/// The value of `key` in each of `records`.
fn list_values(records: &Value, key: &str) -> Value {
    let records = records.as_array().unwrap().iter();
    records.map(|record| record[key].clone()).collect()
}

async fn get_hourly_values(app: &TestApp, key: &str) -> Value {
    list_values(&get_forecast(app).await["hourly"], key)
}

async fn get_hour_count(app: &TestApp) -> usize {
    get_forecast(app).await["hourly"].as_array().unwrap().len()
}

fn get_store_path(app: &TestApp, relative_path: &str) -> PathBuf {
    let data_directory = &app.state.config.data_directory;
    data_directory.join("forecasts/gfs").join(relative_path)
}

/// The runs, as YYYYMMDDHH, in the store's `runs` or `downloads` directory.
fn list_stored_runs(app: &TestApp, directory_name: &str) -> Vec<String> {
    fs::read_dir(get_store_path(app, directory_name))
        .unwrap()
        .map(|entry| entry.unwrap().file_name().to_str().unwrap()[..10].to_owned())
        .sorted()
        .collect()
}
