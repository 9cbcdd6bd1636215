use std::fs;

use clearspell_server::coordinates::Position;
use clearspell_server::grid::Raster;
use clearspell_server::radar::RadarFormat;
use clearspell_server::radar::decoding::{FileHeader, RAIN_VALUE, SNOW_VALUE, decode_file};
use itertools::Itertools;
use serde::Deserialize;
use serde::de::DeserializeOwned;

use crate::support::get_sample_path;

const RATE_TOLERANCE: f32 = 0.001;

#[derive(Debug, Deserialize)]
struct ExpectedValue {
    file: String,
    row_index: usize,
    column_index: usize,
    latitude: f64,
    longitude: f64,
    rate_mm_per_hour: Option<f32>,
    category: String,
}

#[derive(Debug, Deserialize)]
struct ExpectedCounts {
    file: String,
    column_count: usize,
    row_count: usize,
    no_coverage_count: usize,
    no_precipitation_count: usize,
    at_least_1_mm_per_hour_count: usize,
    max_rate_mm_per_hour: f32,
}

fn read_rows<T: DeserializeOwned>(file_name: &str) -> Vec<T> {
    let reader = csv::Reader::from_path(get_sample_path("radar").join(file_name)).unwrap();
    reader.into_deserialize().try_collect().unwrap()
}

/// `None` for ODIM HDF5, which the server does not read.
fn read_sample(file: &str) -> Option<(RadarFormat, Vec<u8>)> {
    let format = match file.split_once('/').unwrap().0 {
        "odim" => return None,
        "geotiff" => RadarFormat::GeoTiff,
        _ => RadarFormat::Mrms,
    };
    Some((
        format,
        fs::read(get_sample_path("radar").join(file)).unwrap(),
    ))
}

fn decode_sample(file: &str) -> Option<Raster> {
    read_sample(file).map(|(format, bytes)| decode_file(format, None, &bytes).unwrap())
}

fn assert_value(raster: &Raster, expected: &ExpectedValue) {
    let position = Position::new(expected.latitude, expected.longitude).unwrap();
    let [column, row] = raster
        .geometry
        .project(position)
        .unwrap()
        .map(|value| value as usize);
    assert_eq!(
        (column, row),
        (expected.column_index, expected.row_index),
        "{expected:?}"
    );

    let value = raster.image.get(column, row);
    let is_expected = match expected.category.as_str() {
        "no_coverage" => value.is_nan(),
        "no_precipitation" => value == 0.0,
        "snow" => value == SNOW_VALUE,
        "rain" | "rain_with_hail" => value == RAIN_VALUE,
        _ => (value - expected.rate_mm_per_hour.unwrap()).abs() <= RATE_TOLERANCE,
    };
    assert!(is_expected, "got {value} for {expected:?}");
}

#[test]
fn radar_values_match_at_their_coordinates() {
    let rows: Vec<ExpectedValue> = read_rows("expected_values.csv");
    let mut checked_count = 0;

    for file_rows in rows.chunk_by(|first, second| first.file == second.file) {
        if let Some(raster) = decode_sample(&file_rows[0].file) {
            file_rows
                .iter()
                .for_each(|expected| assert_value(&raster, expected));
            checked_count += file_rows.len();
        }
    }

    assert_eq!(checked_count, 42);
}

#[test]
fn radar_frames_match_their_cell_counts() {
    let mut checked_count = 0;

    for expected in read_rows::<ExpectedCounts>("expected_counts.csv") {
        let Some(Raster { image, .. }) = decode_sample(&expected.file) else {
            continue;
        };
        let count_cells = |predicate: fn(f32) -> bool| {
            image
                .values()
                .iter()
                .filter(|&&rate| predicate(rate))
                .count()
        };
        assert_eq!(
            [
                image.width(),
                image.height(),
                count_cells(f32::is_nan),
                count_cells(|rate| rate == 0.0),
                count_cells(|rate| rate >= 1.0)
            ],
            [
                expected.column_count,
                expected.row_count,
                expected.no_coverage_count,
                expected.no_precipitation_count,
                expected.at_least_1_mm_per_hour_count
            ],
            "{}",
            expected.file
        );
        let max_rate = image.values().iter().copied().fold(0.0, f32::max);
        assert!(
            (max_rate - expected.max_rate_mm_per_hour).abs() <= RATE_TOLERANCE,
            "got {max_rate} for {expected:?}"
        );
        checked_count += 1;
    }

    assert_eq!(checked_count, 5);
}

#[test]
fn radar_file_contents_agree_with_their_names() {
    let rows: Vec<ExpectedValue> = read_rows("expected_values.csv");

    for file in rows.iter().map(|row| &row.file).dedup() {
        if let Some((format, bytes)) = read_sample(file) {
            let header = FileHeader::from_file(format, "", &bytes).unwrap();
            assert_eq!(Some(header), FileHeader::from_name(file));
        }
    }
}
