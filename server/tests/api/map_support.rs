//! Feeds the map layers, and reads their values and tiles as the app does.

use std::fs;
use std::io::Cursor;

use clearspell_grib_writer::parameters::Parameter;
use clearspell_grib_writer::{Grid, NCEP_CENTRE, Period, RunEncoder};
use clearspell_server::jobs::{JobRunner, create_jobs};
use itertools::iproduct;
use serde_json::Value;

use crate::support::TestApp;

pub const WORLD_BOX: &str = "-180,-90,180,90";
pub const PROVIDER: &str = "[[providers]]\nid = 'gfs'\nname = 'GFS'\npath = 'gfs.grib2'\n";

/// A parameter, and its value at a latitude and longitude.
pub type FieldDefinition = (Parameter, fn(f64, f64) -> f64);

pub struct Tile(Vec<u8>);

impl Tile {
    /// As `#RRGGBBAA`.
    pub fn get_color(&self, column: usize, row: usize) -> String {
        format!(
            "#{}",
            hex::encode_upper(&self.0[4 * (row * 256 + column)..][..4])
        )
    }
}

/// A global run that covers the whole timeline.
pub fn encode_run(fields: &[FieldDefinition]) -> Vec<u8> {
    let encoder = RunEncoder {
        centre: NCEP_CENTRE,
        run_at: "2025-12-31T21:00:00Z".parse().unwrap(),
        grid: Grid::global(5.0),
    };
    iproduct!([0, 6], fields)
        .flat_map(|(step, &(parameter, compute_value))| {
            let values: Vec<f64> = encoder
                .grid
                .list_positions()
                .map(|(lat, lon)| compute_value(lat, lon))
                .collect();
            encoder.encode_message(parameter, Period::Instant(step), &values)
        })
        .collect()
}

pub fn write_file(app: &TestApp, relative_path: &str, content: &[u8]) {
    let path = app
        .state
        .config
        .data_directory
        .with_file_name(relative_path);
    fs::create_dir_all(path.parent().unwrap()).unwrap();
    fs::write(path, content).unwrap();
}

pub async fn run_jobs(app: &TestApp) -> Vec<String> {
    JobRunner::new(&app.state, create_jobs(&app.state))
        .run_all_once()
        .await
}

pub async fn get_layer(app: &TestApp, layer_id: &str, bbox: &str) -> Value {
    let body: Value = app.server.get(&format!("/layers?bbox={bbox}")).await.json();
    let mut layers = body["layers"].as_array().unwrap().iter();
    layers
        .find(|layer| layer["id"] == layer_id)
        .unwrap()
        .clone()
}

pub async fn get_last_frame(app: &TestApp, layer_id: &str) -> Value {
    let layer = get_layer(app, layer_id, WORLD_BOX).await;
    layer["frames"].as_array().unwrap().last().unwrap().clone()
}

/// Of the layer's last frame.
pub async fn get_value(app: &TestApp, layer_id: &str, lat: f64, lon: f64) -> Value {
    let frame = get_last_frame(app, layer_id).await;
    let frame_id = frame["id"].as_str().unwrap();
    app.server
        .get(&format!(
            "/layers/{layer_id}/{frame_id}/value?lat={lat}&lon={lon}"
        ))
        .await
        .json()
}

/// Of the layer's last frame. `address` is `z/x/y`.
pub async fn get_tile_url(app: &TestApp, layer_id: &str, address: &str) -> String {
    let frame = get_last_frame(app, layer_id).await;
    frame["tileUrlTemplate"]
        .as_str()
        .unwrap()
        .replace("{z}/{x}/{y}", address)
}

pub async fn get_tile(app: &TestApp, layer_id: &str, address: &str) -> Tile {
    let response = app
        .server
        .get(&get_tile_url(app, layer_id, address).await)
        .await;
    let mut decoder = png::Decoder::new(Cursor::new(response.into_bytes()));
    decoder.set_transformations(png::Transformations::EXPAND);
    let mut pixels = vec![0; 256 * 256 * 4];
    decoder
        .read_info()
        .unwrap()
        .next_frame(&mut pixels)
        .unwrap();
    Tile(pixels)
}
