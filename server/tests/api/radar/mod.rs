//! A shower that crosses 50° N eastwards at 1° per hour, and is at 10° E at `NOW`.

#[path = "../../fixtures/radar_files.rs"]
mod radar_files;

mod ingestion;
mod nowcast;
mod tiles;
mod timeline;

use clearspell_server::grid::LatLonGrid;
use jiff::{SignedDuration, Timestamp};
use serde_json::Value;
use sqlx::MySqlPool;

use self::radar_files::{compute_cells, encode_geotiff, encode_mrms};
use crate::map_support::{get_layer, run_jobs, write_file};
use crate::support::TestApp;

const NOW: &str = "2026-01-01T00:00:00Z";
const MRMS_FEED: &str = "[[radar_feeds]]\nid = 'mrms'\nformat = 'mrms'\npath = 'mrms'\n";
const GEOTIFF_FEED: &str = "[[radar_feeds]]\nid = 'opera'\nformat = 'geotiff'\npath = 'opera'\n";
/// From 49 to 51° N and from 8 to 13° E, without coverage north of 50.8° N.
const GRID: LatLonGrid = LatLonGrid {
    north: 51.0,
    west: 8.0,
    lat_spacing: 0.025,
    lon_spacing: 0.025,
    row_count: 81,
    column_count: 201,
};
const GRID_BOX: &str = "8,49,13,51";

fn get_time(minutes_from_now: i32) -> Timestamp {
    NOW.parse::<Timestamp>().unwrap() + SignedDuration::from_mins(minutes_from_now.into())
}

fn compute_shower(minutes_from_now: i32) -> Vec<f32> {
    let shower_lon = 10.0 + f64::from(minutes_from_now) / 60.0;
    compute_cells(&GRID, |lat, lon| match lat {
        50.8.. => -3.0,
        _ => (8.0 - 25.0 * (lat - 50.0).hypot(lon - shower_lon)).max(0.0) as f32,
    })
}

fn encode_mrms_shower(minutes_from_now: i32) -> Vec<u8> {
    encode_mrms(
        &GRID,
        get_time(minutes_from_now),
        1,
        &compute_shower(minutes_from_now),
    )
}

fn write_mrms_showers(app: &TestApp, minutes: &[i32]) {
    for &minute in minutes {
        write_file(
            app,
            &format!("mrms/rate{minute}.grib2.gz"),
            &encode_mrms_shower(minute),
        );
    }
}

/// Snow north of 50° N, and rain south of it.
fn write_mrms_flags(app: &TestApp, minute: i32) {
    let flags = compute_cells(&GRID, |lat, _| if lat > 50.0 { 3.0 } else { 1.0 });
    write_file(
        app,
        &format!("mrms/flag{minute}.grib2.gz"),
        &encode_mrms(&GRID, get_time(minute), 0, &flags),
    );
}

/// `west` moves the grid together with its shower.
fn write_geotiff_showers(app: &TestApp, west: f64, minutes: &[i32]) {
    for &minute in minutes {
        let path = get_time(minute)
            .strftime("opera/%Y%m%d%H%M.tif")
            .to_string();
        write_file(
            app,
            &path,
            &encode_geotiff(&LatLonGrid { west, ..GRID }, &compute_shower(minute)),
        );
    }
}

async fn create_app_with_shower(pool: MySqlPool) -> TestApp {
    let app = TestApp::with_config(pool, MRMS_FEED);
    write_mrms_showers(&app, &[-10, -4, 0]);
    write_mrms_flags(&app, 0);
    assert!(run_jobs(&app).await.is_empty());
    app
}

/// The times of a layer's frames, in minutes from `NOW`.
async fn list_frame_minutes(app: &TestApp, layer_id: &str, bbox: &str) -> Vec<i64> {
    let layer = get_layer(app, layer_id, bbox).await;
    let to_minutes = |frame: &Value| {
        let time: Timestamp = frame["time"].as_str().unwrap().parse().unwrap();
        time.duration_since(get_time(0)).as_mins()
    };
    layer["frames"]
        .as_array()
        .unwrap()
        .iter()
        .map(to_minutes)
        .collect()
}
