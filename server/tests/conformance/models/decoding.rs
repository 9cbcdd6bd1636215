use std::fs::File;

use clearspell_server::grid::grib::{GribError, Message, scan_messages};
use itertools::Itertools;

use super::{ExpectedValue, get_model_path, read_expected_values};

/// The only samples on an unstructured grid.
const UNSTRUCTURED_FILE_PREFIX: &str = "icon/icon_d2_";

fn open_sample(name: &str) -> File {
    File::open(get_model_path(name)).unwrap()
}

fn assert_headers(message: &Message, expected: &ExpectedValue) {
    let valid_time = message
        .product
        .map(|product| message.reference_time + product.lead_time);
    // A period-band wave height has template 4.103 and must not pass for the total wave height.
    let expected_time = (expected.short_name != "h1012").then_some(expected.valid_time);
    assert_eq!(valid_time, expected_time, "{expected:?}");
    assert_eq!(message.parameter.iter().join("/"), expected.parameter);
}

#[test]
fn decodes_every_expected_value_on_a_regular_grid() {
    let mut rows = read_expected_values();
    rows.retain(|row| !row.file.starts_with(UNSTRUCTURED_FILE_PREFIX));
    assert_eq!(rows.len(), 633);

    for ((name, message_index), rows) in &rows.iter().chunk_by(|row| (&row.file, row.message_index))
    {
        let file = open_sample(name);
        let message = &scan_messages(&file).unwrap()[message_index - 1];
        let field = message.decode_field(&file).unwrap();
        let tolerance = 1e-5
            * field
                .values
                .iter()
                .map(|value| value.abs())
                .fold(0.0, f32::max);
        for expected in rows {
            let (row, column) = field
                .grid
                .find_cell(expected.latitude, expected.longitude)
                .unwrap();
            let actual = field.get_value(row, column);

            assert_headers(message, expected);
            assert!((field.grid.get_latitude(row) - expected.latitude).abs() < 0.001);
            assert!((field.grid.get_longitude(column) - expected.longitude).abs() < 0.001);
            assert!(
                (actual - expected.value).abs() <= tolerance
                    || (actual.is_nan() && expected.value.is_nan()),
                "got {actual} for {expected:?}"
            );
        }
    }
}

#[test]
fn rejects_an_unstructured_grid() {
    let file = open_sample("icon/icon_d2_2026121200_f000_t_2m.grib2");

    let result = scan_messages(&file).unwrap()[0].decode_field(&file);

    assert!(matches!(result, Err(GribError::UnsupportedGrid)));
}
