//! Whole runs, through ingestion to `/forecast`.

use std::fs;

use axum_test::TestServer;
use clearspell_server::http::create_router;
use itertools::Itertools;
use jiff::Timestamp;
use serde_json::Value;
use tempfile::TempDir;

use super::weather_state::ingest_sources;
use super::{ExpectedValue, get_model_path, read_expected_values};

const GFS_BISCAY: &str = "runs/gfs_0p25_2025112906_biscay";
const GFS_POLAND: &str = "runs/gfs_0p25_2020080412_poland";
const IFS_BRITTANY: &str = "runs/ifs_0p25_2026022712_brittany";
const IFS_KARA_SEA: &str = "runs/ifs_0p25_2026112612_kara_sea";

struct SampleRun {
    server: TestServer,
    expected_values: Vec<ExpectedValue>,
    _directory: TempDir,
}

impl SampleRun {
    async fn ingest(file_prefix: &str) -> Self {
        let mut expected_values = read_expected_values();
        expected_values.retain(|row| row.file.starts_with(file_prefix));
        let directory = tempfile::tempdir().unwrap();
        fs::create_dir(directory.path().join("runs")).unwrap();
        for name in expected_values.iter().map(|row| &row.file).dedup() {
            fs::copy(get_model_path(name), directory.path().join(name)).unwrap();
        }
        let provider = "[[providers]]\nid = 'sample'\nname = 'Sample'\npath = 'runs'";
        let state = ingest_sources(provider, directory.path(), Timestamp::UNIX_EPOCH).await;
        Self {
            server: TestServer::new(create_router(state.unwrap())),
            expected_values,
            _directory: directory,
        }
    }

    /// `key` is `hourly` or `daily`.
    async fn get_records(&self, lat: f64, lon: f64, key: &str) -> Vec<Value> {
        let url = format!("/forecast?provider=sample&lat={lat}&lon={lon}");
        let forecast: Value = self.server.get(&url).expect_success().await.json();
        forecast[key].as_array().unwrap().clone()
    }
}

/// The key and value in an hourly record, for the fields that it reports unchanged.
fn convert_to_api_unit(expected: &ExpectedValue) -> Option<(&'static str, f64)> {
    let value = f64::from(expected.value);
    match expected.short_name.as_str() {
        "2t" => Some(("temp", value - 273.15)),
        "prmsl" | "msl" => Some(("pressure", value / 100.0)),
        "gust" | "10fg" => Some(("gust", value * 3.6)),
        _ => None,
    }
}

fn list_null_keys(record: &Value) -> Vec<&str> {
    let entries = record.as_object().unwrap().iter();
    entries
        .filter(|(_, value)| value.is_null())
        .map(|(key, _)| key.as_str())
        .sorted()
        .collect()
}

/// These runs have no land mask, so a forecast comes from the nearest cell.
#[tokio::test]
async fn hourly_values_match_the_decoded_values() {
    let mut checked_count = 0;

    for file_prefix in [GFS_BISCAY, IFS_BRITTANY, IFS_KARA_SEA] {
        let run = SampleRun::ingest(file_prefix).await;
        for row in &run.expected_values {
            let Some((key, expected)) = convert_to_api_unit(row) else {
                continue;
            };
            let hours = run.get_records(row.latitude, row.longitude, "hourly").await;
            let time = row.valid_time.to_string();
            let hour = hours.iter().find(|hour| hour["time"] == time).unwrap();
            let actual = hour[key].as_f64().unwrap();
            assert!(
                (actual - expected).abs() <= 0.051,
                "got {actual} for {row:?}"
            );
            checked_count += 1;
        }
    }

    assert_eq!(checked_count, 75);
}

#[tokio::test]
async fn hourly_precipitation_adds_up_to_the_accumulations_from_step_zero() {
    let run = SampleRun::ingest(GFS_BISCAY).await;
    let rows = run
        .expected_values
        .iter()
        .filter(|row| row.short_name == "tp");
    assert_eq!(rows.clone().count(), 15);

    for row in rows {
        let hours = run.get_records(row.latitude, row.longitude, "hourly").await;
        let end_time = row.valid_time.to_string();
        let sum: f64 = hours
            .iter()
            .take_while(|hour| hour["time"] != end_time)
            .map(|hour| hour["precipitation"].as_f64().unwrap())
            .sum();
        // Negative differences from packing error are clamped, which raises the sum slightly.
        let expected = f64::from(row.value);
        assert!(
            (sum - expected).abs() <= 0.1 + 0.02 * expected,
            "got {sum} for {row:?}"
        );
    }
}

#[tokio::test]
async fn full_gfs_run_has_16_complete_days_in_nantes() {
    let run = SampleRun::ingest(GFS_BISCAY).await;

    let days = run.get_records(47.22, -1.55, "daily").await;

    assert_eq!(
        days.iter()
            .filter(|day| list_null_keys(day).is_empty())
            .count(),
        16
    );
}

#[tokio::test]
async fn native_gfs_fields_give_every_variable() {
    let run = SampleRun::ingest(GFS_POLAND).await;

    let hours = run.get_records(52.23, 21.01, "hourly").await;

    assert_eq!(list_null_keys(&hours[1]), [""; 0]);
}

#[tokio::test]
async fn native_ifs_fields_give_every_variable_of_step_zero() {
    let run = SampleRun::ingest(IFS_KARA_SEA).await;

    let hours = run.get_records(70.0, 70.0, "hourly").await;

    assert_eq!(
        list_null_keys(&hours[0]),
        ["gust", "lowMidCloud", "visibility"]
    );
}
