//! The `clearspell-server` executable. It has no clock override, so its runs are recent ones.

use std::process::Stdio;
use std::time::Duration;

use jiff::{RoundMode, SignedDuration, Timestamp, TimestampRound, Unit};
use serde_json::Value;
use sqlx::{ConnectOptions, MySqlPool};
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};

use super::run_server::{Fault, RunServer, STEPS, format_run_name, get_step_path};
use super::{
    FORECAST_URL, assert_error_contains, get_forecast, get_last_error, get_store_path,
    poll_provider,
};
use crate::map_support::write_file;
use crate::support::TestApp;

/// Only bounds a failing test.
const WAIT_TIMEOUT: Duration = Duration::from_secs(120);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// The start of the previous six-hour cycle and of the current one.
fn list_recent_runs() -> [String; 2] {
    let rounding = TimestampRound::new()
        .smallest(Unit::Hour)
        .increment(6)
        .mode(RoundMode::Floor);
    let run_at = Timestamp::now().round(rounding).unwrap();
    [run_at - SignedDuration::from_hours(6), run_at].map(|time| time.to_string())
}

/// The process shares the database and the data directory of `app`.
fn spawn_binary(app: &TestApp, server: &RunServer, subcommand: &str) -> Child {
    let config_text = format!(
        "data_directory = 'data'\n{}",
        server.create_provider_config()
    );
    write_file(app, "config.toml", config_text.as_bytes());
    let config_path = app
        .state
        .config
        .data_directory
        .with_file_name("config.toml");
    let database_url = app.state.pool.connect_options().to_url_lossy();
    Command::new(env!("CARGO_BIN_EXE_clearspell-server"))
        .arg(subcommand)
        .env("CLEARSPELL_CONFIG_PATH", config_path)
        .env("CLEARSPELL_LISTEN_ADDRESS", "127.0.0.1:0")
        .env("DATABASE_URL", database_url.as_str())
        .env("RUST_LOG", "clearspell_server::server=info")
        .stderr(Stdio::piped())
        .kill_on_drop(true)
        .spawn()
        .unwrap()
}

async fn read_listen_address(process: &mut Child) -> String {
    let mut log_lines = BufReader::new(process.stderr.as_mut().unwrap()).lines();
    let line = log_lines.next_line().await.unwrap().unwrap();
    let (_, address) = line.split_once("listening on ").expect(&line);
    address.to_owned()
}

async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll_condition = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, poll_condition)
        .await
        .unwrap();
}

/// Ingests the first of `run_times`, and kills `ingest` when it has step 0 of the second.
async fn kill_during_download(pool: MySqlPool, run_times: &[String; 2]) -> (TestApp, RunServer) {
    let [previous_run_at, run_at] = run_times;
    let server = RunServer::start().await;
    let app = TestApp::with_config(pool, &server.create_provider_config());
    app.set_time(run_at);
    server.publish_run(previous_run_at, &STEPS);
    assert_eq!(poll_provider(&app).await, None);
    server.publish_run(run_at, &STEPS);
    server.set_fault(&get_step_path(run_at, 24), Fault::StalledBody);

    let mut process = spawn_binary(&app, &server, "ingest");
    let step_path = format!("downloads/{}/atmosphere/000.grib2", format_run_name(run_at));
    wait_until(async || get_store_path(&app, &step_path).exists()).await;
    process.kill().await.unwrap();
    // MySQL releases the lock of the job when it notices the closed connection.
    wait_until(async || get_last_error(&app).await.is_some()).await;
    (app, server)
}

#[sqlx::test]
async fn serves_from_an_empty_data_directory_and_ingests_a_newer_run(pool: MySqlPool) {
    let server = RunServer::start().await;
    let app = TestApp::new(pool);
    let mut process = spawn_binary(&app, &server, "serve");
    let url = format!(
        "http://{}{FORECAST_URL}",
        read_listen_address(&mut process).await
    );
    let client = reqwest::Client::new();
    let request_forecast = async || -> Value {
        let response = client.get(&url).send().await.unwrap();
        serde_json::from_slice(&response.bytes().await.unwrap()).unwrap()
    };
    assert_eq!(request_forecast().await["code"], "forecast_pending");

    for run_at in list_recent_runs() {
        server.publish_run(&run_at, &STEPS);

        wait_until(async || request_forecast().await["modelRunAt"] == run_at).await;
    }
}

#[sqlx::test]
async fn kill_in_mid_run_is_reported_and_leaves_the_previous_run_serving(pool: MySqlPool) {
    let run_times = list_recent_runs();

    let (app, _server) = kill_during_download(pool, &run_times).await;

    assert_error_contains(get_last_error(&app).await, "interrupted");
    assert_eq!(get_forecast(&app).await["modelRunAt"], run_times[0]);
}

#[sqlx::test]
async fn ingestion_resumes_after_a_kill(pool: MySqlPool) {
    let run_times = list_recent_runs();
    let (app, server) = kill_during_download(pool, &run_times).await;
    server.clear_faults();
    server.take_requests("/");

    assert_eq!(poll_provider(&app).await, None);

    assert!(
        server
            .take_requests(&get_step_path(&run_times[1], 0))
            .is_empty()
    );
    assert_eq!(get_forecast(&app).await["modelRunAt"], run_times[1]);
}
