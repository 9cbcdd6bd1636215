use std::fs;

use clearspell_server::coordinates::Position;
use clearspell_server::lightning::{LightningFormat, Strike};
use itertools::Itertools;

use crate::support::get_sample_path;

fn read_sample(file_name: &str) -> Vec<u8> {
    fs::read(get_sample_path("lightning").join(file_name)).unwrap()
}

fn parse_sample(format: LightningFormat, file_name: &str) -> Vec<Strike> {
    let entries = format.parse_strikes(&read_sample(file_name)).unwrap();
    assert!(entries.is_complete);
    entries.items
}

fn parse_fmi_day() -> Vec<Strike> {
    parse_sample(
        LightningFormat::Geojson {},
        "fmi_lightning_2018-07-03.geojson",
    )
}

fn create_strike(time: &str, lat: f64, lon: f64) -> Strike {
    Strike {
        time: time.parse().unwrap(),
        position: Position::new(lat, lon).unwrap(),
    }
}

fn find_time_range(strikes: &[Strike]) -> [String; 2] {
    let (start, end) = strikes
        .iter()
        .map(|strike| strike.time)
        .minmax()
        .into_option()
        .unwrap();
    [start.to_string(), end.to_string()]
}

#[test]
fn geojson_day_has_3177_distinct_strokes() {
    let strikes = parse_fmi_day();

    let distinct_count = strikes
        .iter()
        .unique_by(|strike| format!("{strike:?}"))
        .count();
    assert_eq!((strikes.len(), distinct_count), (3178, 3177));
    assert_eq!(
        find_time_range(&strikes),
        ["2018-07-02T23:00:40Z", "2018-07-03T23:39:32Z"]
    );
}

#[test]
fn geojson_day_has_25_strokes_within_10_km_of_kouvola() {
    let kouvola = Position::new(60.87, 26.70).unwrap();

    let distances_km: Vec<f64> = parse_fmi_day()
        .iter()
        .map(|strike| strike.position.compute_distance_km(kouvola))
        .sorted_by(f64::total_cmp)
        .collect();

    assert_eq!(format!("{:.1}", distances_km[0]), "5.2");
    assert_eq!(
        distances_km.partition_point(|&distance_km| distance_km <= 10.0),
        25
    );
}

#[test]
fn dmi_response_has_one_stroke() {
    assert_eq!(
        parse_sample(
            LightningFormat::Geojson {},
            "dmi_observation_response.geojson"
        ),
        [create_strike("2021-07-12T17:33:59.420Z", 51.764, -0.0195)]
    );
}

#[test]
fn fmi_response_has_17_strokes() {
    let strikes = parse_sample(LightningFormat::Fmi {}, "fmi_wfs_strokes.xml");

    assert_eq!(
        (strikes.len(), strikes[0]),
        (17, create_strike("2023-07-01T12:00:00Z", 61.0945, 29.1807))
    );
}

#[test]
fn fmi_response_can_be_empty() {
    assert_eq!(
        parse_sample(LightningFormat::Fmi {}, "fmi_wfs_empty.xml"),
        []
    );
}

#[test]
fn fmi_exception_is_an_error() {
    assert!(
        LightningFormat::Fmi {}
            .parse_strikes(&read_sample("fmi_wfs_error_400.xml"))
            .is_err()
    );
}

#[test]
fn glm_file_of_2018_agrees_with_its_geojson_conversion() {
    let converted_flashes = parse_sample(
        LightningFormat::Geojson {},
        "glm_flashes_2018-07-02T0433.geojson",
    );

    let flashes = parse_sample(
        LightningFormat::Glm {},
        "OR_GLM-L2-LCFA_G16_s20181830433000_e20181830433200_c20181830433231.nc",
    );

    assert_eq!((converted_flashes.len(), flashes.len()), (302, 292));
    for flash in flashes {
        let is_same_flash = |other: &Strike| {
            other.time == flash.time && other.position.compute_distance_km(flash.position) < 0.02
        };
        assert!(converted_flashes.iter().any(is_same_flash), "{flash:?}");
    }
}

#[test]
fn glm_file_of_2025_has_110_flashes_of_good_quality() {
    let flashes = parse_sample(
        LightningFormat::Glm {},
        "OR_GLM-L2-LCFA_G19_s20250971300200_e20250971300400_c20250971300420.nc",
    );

    assert_eq!(
        (flashes.len(), flashes[0]),
        (
            110,
            create_strike("2025-04-07T13:00:19.340Z", 31.1119, -84.8253)
        )
    );
    assert_eq!(
        find_time_range(&flashes),
        ["2025-04-07T13:00:18.825Z", "2025-04-07T13:00:38.931Z"]
    );
}
