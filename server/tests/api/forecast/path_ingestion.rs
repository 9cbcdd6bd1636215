use clearspell_grib_writer::Period::Instant;
use serde_json::json;
use sqlx::MySqlPool;

use super::run_builder::UPPER_AIR_TEMPERATURE;
use super::{
    NEXT_RUN_AT, PATH_PROVIDER, RUN_AT, RunBuilder, assert_error_contains, create_app_with_run,
    get_forecast, get_hourly_values, ingest_run, list_stored_runs, poll_provider,
};
use crate::map_support::write_file;
use crate::support::TestApp;

/// The offsets of the edition, and of the low bytes of two template numbers, in a first message.
const EDITION_OFFSET: usize = 7;
const GRID_TEMPLATE_OFFSET: usize = 50;
const PACKING_TEMPLATE_OFFSET: usize = 153;

fn create_first_run() -> RunBuilder {
    RunBuilder::new(RUN_AT).add_temperature([0, 6, 12], 5.0)
}

fn encode_next_run() -> Vec<u8> {
    RunBuilder::new(NEXT_RUN_AT)
        .add_temperature([0, 6, 12], 9.0)
        .into_bytes()
}

fn replace_byte(mut content: Vec<u8>, offset: usize, value: u8) -> Vec<u8> {
    content[offset] = value;
    content
}

/// `/health` must report `expected_error`, and the previous run must keep serving.
async fn assert_file_is_rejected(pool: MySqlPool, content: &[u8], expected_error: &str) {
    let app = create_app_with_run(pool, create_first_run()).await;
    write_file(&app, "gfs/run.grib2", content);

    assert_error_contains(poll_provider(&app).await, expected_error);
    assert_eq!(get_hourly_values(&app, "temp").await, json!(vec![5.0; 13]));
}

#[sqlx::test]
async fn rejects_an_empty_file(pool: MySqlPool) {
    assert_file_is_rejected(pool, b"", "run.grib2: the file is empty").await;
}

#[sqlx::test]
async fn rejects_a_file_truncated_within_a_message(pool: MySqlPool) {
    let content = &encode_next_run()[..100];

    assert_file_is_rejected(
        pool,
        content,
        "run.grib2: the message at byte 0 is truncated",
    )
    .await;
}

#[sqlx::test]
async fn rejects_a_newer_run_truncated_between_messages(pool: MySqlPool) {
    let content = RunBuilder::new(NEXT_RUN_AT)
        .add_temperature([0], 9.0)
        .into_bytes();

    assert_file_is_rejected(pool, &content, "gfs is incomplete").await;
}

#[sqlx::test]
async fn rejects_the_stored_run_truncated_between_messages(pool: MySqlPool) {
    let content = RunBuilder::new(RUN_AT)
        .add_temperature([0, 6], 5.0)
        .into_bytes();

    assert_file_is_rejected(pool, &content, "gfs is incomplete").await;
}

#[sqlx::test]
async fn rejects_an_error_page(pool: MySqlPool) {
    let content = b"<html>Service unavailable</html>";

    assert_file_is_rejected(pool, content, "run.grib2: no GRIB edition 2 message").await;
}

#[sqlx::test]
async fn rejects_grib_edition_1(pool: MySqlPool) {
    let content = replace_byte(encode_next_run(), EDITION_OFFSET, 1);

    assert_file_is_rejected(pool, &content, "run.grib2: no GRIB edition 2 message").await;
}

#[sqlx::test]
async fn rejects_an_unsupported_grid(pool: MySqlPool) {
    let content = replace_byte(encode_next_run(), GRID_TEMPLATE_OFFSET, 101);

    assert_file_is_rejected(pool, &content, "run.grib2: the grid is unsupported").await;
}

#[sqlx::test]
async fn rejects_an_unsupported_packing(pool: MySqlPool) {
    let content = replace_byte(encode_next_run(), PACKING_TEMPLATE_OFFSET, 99);

    assert_file_is_rejected(pool, &content, "run.grib2: cannot unpack the values").await;
}

#[sqlx::test]
async fn rejects_run_length_packing(pool: MySqlPool) {
    let content = replace_byte(encode_next_run(), PACKING_TEMPLATE_OFFSET, 200);

    assert_file_is_rejected(pool, &content, "packing template 5.200 is unsupported").await;
}

#[sqlx::test]
async fn rejects_fields_on_different_grids(pool: MySqlPool) {
    let run = RunBuilder::new(NEXT_RUN_AT)
        .add_temperature([0], 9.0)
        .with_middle_cell(50.0, 10.0)
        .add_temperature([6], 9.0);

    assert_file_is_rejected(pool, &run.into_bytes(), "run.grib2 has a different grid").await;
}

#[sqlx::test]
async fn rejects_a_run_without_forecast_fields(pool: MySqlPool) {
    let run = RunBuilder::new(NEXT_RUN_AT).add_field(UPPER_AIR_TEMPERATURE, Instant(0), 250.0);

    assert_file_is_rejected(pool, &run.into_bytes(), "no supported forecast field").await;
}

#[sqlx::test]
async fn ingests_a_file_once_it_is_complete(pool: MySqlPool) {
    let app = create_app_with_run(pool, create_first_run()).await;
    write_file(&app, "gfs/next.grib2", &encode_next_run()[..100]);
    poll_provider(&app).await;

    write_file(&app, "gfs/next.grib2", &encode_next_run());

    assert_eq!(poll_provider(&app).await, None);
    assert_eq!(get_forecast(&app).await["modelRunAt"], NEXT_RUN_AT);
}

#[sqlx::test]
async fn ignores_index_files_hidden_files_and_unrelated_fields(pool: MySqlPool) {
    let app = TestApp::with_config(pool, PATH_PROVIDER);
    for name in ["run.grib2.idx", "run.index", ".DS_Store"] {
        write_file(&app, &format!("gfs/{name}"), b"not GRIB");
    }
    let run = RunBuilder::new(RUN_AT).add_temperature([0], 5.0).add_field(
        UPPER_AIR_TEMPERATURE,
        Instant(0),
        250.0,
    );

    ingest_run(&app, run).await;

    assert_eq!(get_hourly_values(&app, "temp").await, json!([5.0]));
}

#[sqlx::test]
async fn unchanged_files_are_not_ingested_again(pool: MySqlPool) {
    let app = create_app_with_run(pool, create_first_run()).await;

    poll_provider(&app).await;

    assert_eq!(list_stored_runs(&app, "runs"), ["2026010100"]);
}
