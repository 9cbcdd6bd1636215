//! Real model output, against the values that ecCodes decoded from it.

mod decoding;
mod forecasts;
mod indexes;
#[path = "../../fixtures/weather_state.rs"]
mod weather_state;

use std::path::PathBuf;

use itertools::Itertools;
use jiff::Timestamp;
use serde::Deserialize;

use crate::support::get_sample_path;

#[derive(Debug, Deserialize)]
struct ExpectedValue {
    file: String,
    message_index: usize,
    short_name: String,
    valid_time: Timestamp,
    latitude: f64,
    longitude: f64,
    value: f32,
    parameter: String,
}

fn get_model_path(name: &str) -> PathBuf {
    get_sample_path("models").join(name)
}

fn read_expected_values() -> Vec<ExpectedValue> {
    let reader = csv::Reader::from_path(get_model_path("expected_values.csv")).unwrap();
    reader.into_deserialize().try_collect().unwrap()
}
