//! Each fault must show in `/health` and leave the previous run serving.

use axum::http::StatusCode;
use clearspell_server::jobs::{JobRunner, create_jobs};
use clearspell_server::sources::{DownloadConfig, SourceClient};
use sqlx::MySqlPool;

use super::run_server::{Fault, RunServer, STEPS, get_step_path};
use super::{
    NEXT_RUN_AT, RUN_AT, assert_error_contains, get_forecast, get_last_error, poll_provider,
};
use crate::support::TestApp;

const FAULTY_PATH: &str = "/atmosphere/2026010106/24";
const ONE_HOUR_RATE_LIMIT: Fault = Fault::RateLimit {
    retry_after_seconds: 3600,
};

/// The run of `RUN_AT` is ingested. That of `NEXT_RUN_AT` is published, and not yet overdue.
async fn create_app(pool: MySqlPool) -> (TestApp, RunServer) {
    let server = RunServer::start().await;
    let app = TestApp::with_config(pool, &server.create_provider_config());
    app.set_time("2026-01-01T10:00:00Z");
    server.publish_run(RUN_AT, &STEPS);
    assert_eq!(poll_provider(&app).await, None);
    server.publish_run(NEXT_RUN_AT, &STEPS);
    (app, server)
}

async fn assert_poll_fails(app: &TestApp, expected_error: &str) {
    assert_error_contains(poll_provider(app).await, expected_error);
    assert_eq!(get_forecast(app).await["modelRunAt"], RUN_AT);
}

async fn assert_fault_is_reported(pool: MySqlPool, fault: Fault, expected_error: &str) {
    let (app, server) = create_app(pool).await;
    server.set_fault(FAULTY_PATH, fault);

    assert_poll_fails(&app, &format!("{FAULTY_PATH} {expected_error}")).await;
}

#[sqlx::test]
async fn unpublished_run_is_reported_once_it_is_overdue(pool: MySqlPool) {
    let (app, server) = create_app(pool).await;
    server.set_fault(
        "/atmosphere/2026010106/72.idx",
        Fault::Status(StatusCode::NOT_FOUND),
    );
    assert_eq!(poll_provider(&app).await, None);

    app.set_time("2026-01-01T13:00:00Z");

    assert_poll_fails(&app, "the run of 2026-01-01T06:00:00Z is overdue").await;
}

#[sqlx::test]
async fn missing_step_is_reported(pool: MySqlPool) {
    let fault = Fault::Status(StatusCode::NOT_FOUND);

    assert_fault_is_reported(pool, fault, "answered 404 Not Found").await;
}

#[sqlx::test]
async fn rate_limit_is_reported(pool: MySqlPool) {
    let fault = Fault::RateLimit {
        retry_after_seconds: 0,
    };

    assert_fault_is_reported(pool, fault, "answered 429 Too Many Requests").await;
}

#[sqlx::test]
async fn polls_make_no_request_during_a_long_retry_after(pool: MySqlPool) {
    let (app, server) = create_app(pool).await;
    let mut runner = JobRunner::new(&app.state, create_jobs(&app.state));
    server.set_fault(FAULTY_PATH, ONE_HOUR_RATE_LIMIT);
    runner.run_all_once().await;
    server.take_requests("/");

    app.set_time("2026-01-01T10:59:00Z");
    runner.run_all_once().await;

    assert!(server.take_requests(FAULTY_PATH).is_empty());
    assert_error_contains(get_last_error(&app).await, "until 2026-01-01T11:00:00Z");
}

#[sqlx::test]
async fn polls_resume_after_a_long_retry_after(pool: MySqlPool) {
    let (app, server) = create_app(pool).await;
    let mut runner = JobRunner::new(&app.state, create_jobs(&app.state));
    server.set_fault(FAULTY_PATH, ONE_HOUR_RATE_LIMIT);
    runner.run_all_once().await;
    server.clear_faults();

    app.set_time("2026-01-01T11:00:00Z");
    runner.run_all_once().await;

    assert_eq!(get_forecast(&app).await["modelRunAt"], NEXT_RUN_AT);
}

#[sqlx::test]
async fn server_error_is_reported(pool: MySqlPool) {
    let fault = Fault::Status(StatusCode::SERVICE_UNAVAILABLE);

    assert_fault_is_reported(pool, fault, "answered 503 Service Unavailable").await;
}

#[sqlx::test]
async fn server_error_for_the_last_index_is_not_treated_as_an_unpublished_run(pool: MySqlPool) {
    let (app, server) = create_app(pool).await;
    server.set_fault(
        "/atmosphere/2026010106/72.idx",
        Fault::Status(StatusCode::BAD_GATEWAY),
    );

    assert_poll_fails(&app, "72.idx answered 502 Bad Gateway").await;
}

#[sqlx::test]
async fn first_48_hours_do_not_replace_a_run_that_covers_them(pool: MySqlPool) {
    let (app, server) = create_app(pool).await;
    server.set_fault(
        &get_step_path(NEXT_RUN_AT, 72),
        Fault::Status(StatusCode::BAD_GATEWAY),
    );

    assert_poll_fails(&app, "72 answered 502 Bad Gateway").await;
}

#[sqlx::test]
async fn stalled_body_is_reported(pool: MySqlPool) {
    let (mut app, server) = create_app(pool).await;
    let config = DownloadConfig {
        idle_timeout_ms: 200,
        retry_count: 0,
        ..DownloadConfig::default()
    };
    app.state.source_client = SourceClient::new(&config).unwrap();
    server.set_fault(FAULTY_PATH, Fault::StalledBody);

    assert_poll_fails(&app, "timed out").await;
}

#[sqlx::test]
async fn whole_file_in_reply_to_a_range_request_is_reported(pool: MySqlPool) {
    let expected_error = "answered a range request with 200 OK";

    assert_fault_is_reported(pool, Fault::IgnoredRange, expected_error).await;
}

#[sqlx::test]
async fn short_range_is_reported(pool: MySqlPool) {
    assert_fault_is_reported(pool, Fault::ShortRange, "sent 89 bytes for a range of 179").await;
}

#[sqlx::test]
async fn short_open_ended_range_is_reported(pool: MySqlPool) {
    let (app, server) = create_app(pool).await;
    let mut content = server.get_file(FAULTY_PATH);
    content.pop();
    server.set_file(FAULTY_PATH, content);

    assert_poll_fails(&app, "sent an invalid byte range").await;
}

#[sqlx::test]
async fn file_of_another_run_is_reported(pool: MySqlPool) {
    let (app, server) = create_app(pool).await;
    server.set_file(FAULTY_PATH, server.get_file(&get_step_path(RUN_AT, 24)));

    assert_poll_fails(&app, "holds another run").await;
}

#[sqlx::test]
async fn error_page_instead_of_an_index_is_reported(pool: MySqlPool) {
    let (app, server) = create_app(pool).await;
    server.set_file(
        &format!("{FAULTY_PATH}.idx"),
        "<html>Maintenance</html>".into(),
    );

    assert_poll_fails(&app, "24.idx is no usable index").await;
}

/// Only Linux has `/dev/full`, on which every write fails with `ENOSPC`.
#[cfg(target_os = "linux")]
mod full_disk {
    use std::fs;
    use std::os::unix::fs::symlink;

    use super::*;
    use crate::forecast::{get_store_path, list_stored_runs};

    fn link_to_full_device(app: &TestApp, relative_path: &str) {
        let path = get_store_path(app, relative_path);
        fs::create_dir_all(path.parent().unwrap()).unwrap();
        symlink("/dev/full", path).unwrap();
    }

    #[sqlx::test]
    async fn is_reported_during_a_download(pool: MySqlPool) {
        let (app, _server) = create_app(pool).await;
        link_to_full_device(&app, "downloads/2026010106/atmosphere/024.grib2.partial");

        assert_poll_fails(&app, "024.grib2: No space left on device").await;
    }

    #[sqlx::test]
    async fn deletes_the_run_that_it_could_not_publish(pool: MySqlPool) {
        let (app, _server) = create_app(pool).await;
        link_to_full_device(&app, "current.json.partial");

        assert_poll_fails(&app, "current.json: No space left on device").await;
        assert_eq!(list_stored_runs(&app, "runs").last().unwrap(), "2026010100");
    }
}
