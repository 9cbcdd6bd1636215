use clearspell_grib_writer::parameters::{
    GFS_HUMIDITY, GFS_PRESSURE, TEMPERATURE, WAVE_HEIGHT, WIND_U, WIND_V,
};
use serde_json::{Value, json};
use sqlx::MySqlPool;

use crate::map_support::{
    FieldDefinition, PROVIDER, WORLD_BOX, encode_run, get_layer, get_tile, get_tile_url, get_value,
    run_jobs, write_file,
};
use crate::support::TestApp;

const MARKING_COLOR: &str = "#0A1426DC";
/// The sea is west of the prime meridian.
const FIELDS: [FieldDefinition; 6] = [
    (TEMPERATURE, |_, lon| 293.15 + 20.0 * lon.to_radians().sin()),
    (GFS_HUMIDITY, |lat, _| if lat >= 0.0 { 100.0 } else { 20.0 }),
    (GFS_PRESSURE, |lat, _| 100_400.0 + 20.0 * lat),
    (WIND_U, |_, _| 3.0),
    (WIND_V, |_, _| -4.0),
    (WAVE_HEIGHT, |_, lon| if lon < 0.0 { 2.0 } else { f64::NAN }),
];

async fn create_app_with_run(pool: MySqlPool) -> TestApp {
    let app = TestApp::with_config(pool, PROVIDER);
    write_file(&app, "gfs.grib2", &encode_run(&FIELDS));
    assert!(run_jobs(&app).await.is_empty());
    app
}

#[sqlx::test]
async fn lists_every_layer_as_unavailable_without_sources(pool: MySqlPool) {
    let app = TestApp::new(pool);

    for layer_id in [
        "radar",
        "nowcast",
        "wind",
        "waves",
        "temperature",
        "humidity",
        "pressure",
    ] {
        assert_eq!(
            get_layer(&app, layer_id, WORLD_BOX).await["isAvailable"],
            false
        );
    }
}

#[sqlx::test]
async fn has_hourly_frames_for_two_hours_each_way(pool: MySqlPool) {
    let app = create_app_with_run(pool).await;

    let layer = get_layer(&app, "wind", WORLD_BOX).await;

    let frames = layer["frames"].as_array().unwrap().iter();
    let times: Vec<_> = frames
        .map(|frame| &frame["time"].as_str().unwrap()[11..16])
        .collect();
    assert_eq!(times, ["22:00", "23:00", "00:00", "01:00", "02:00"]);
}

#[sqlx::test]
async fn wind_value_has_speed_and_direction(pool: MySqlPool) {
    let app = create_app_with_run(pool).await;

    assert_eq!(
        get_value(&app, "wind", 10.0, 10.0).await,
        json!({"value": 18.0, "windDir": 323.0, "isSnow": false})
    );
}

#[sqlx::test]
async fn humidity_does_not_overshoot_100_percent(pool: MySqlPool) {
    let app = create_app_with_run(pool).await;

    assert_eq!(get_value(&app, "humidity", 2.0, 0.0).await["value"], 100.0);
}

#[sqlx::test]
async fn waves_are_available_only_at_sea(pool: MySqlPool) {
    let app = create_app_with_run(pool).await;

    assert_eq!(
        get_layer(&app, "waves", "-30,0,-20,10").await["isAvailable"],
        true
    );
    assert_eq!(
        get_layer(&app, "waves", "20,0,30,10").await["isAvailable"],
        false
    );
}

#[sqlx::test]
async fn waves_have_no_value_or_color_on_land(pool: MySqlPool) {
    let app = create_app_with_run(pool).await;

    assert_eq!(
        get_value(&app, "waves", 0.0, 90.0).await["value"],
        Value::Null
    );
    assert_eq!(
        get_tile(&app, "waves", "0/0/0").await.get_color(192, 128),
        "#00000000"
    );
}

#[sqlx::test]
async fn tiles_have_the_legends_color_on_both_sides_of_the_antimeridian(pool: MySqlPool) {
    let app = create_app_with_run(pool).await;

    let western_tile = get_tile(&app, "temperature", "4/15/7").await;
    let eastern_tile = get_tile(&app, "temperature", "4/0/7").await;

    let layer = get_layer(&app, "temperature", WORLD_BOX).await;
    assert_eq!(
        layer["legend"]["stops"][5],
        json!({"value": 20.0, "color": "#F7DC5E"})
    );
    // The nearest colour in the palette.
    assert_eq!(western_tile.get_color(255, 0), "#F6DC5EAA");
    assert_eq!(eastern_tile.get_color(0, 0), "#F6DC5EAA");
}

#[sqlx::test]
async fn pressure_tile_has_an_isobar_at_1008_hpa(pool: MySqlPool) {
    let app = create_app_with_run(pool).await;

    let tile = get_tile(&app, "pressure", "0/0/0").await;

    // Row 113 is at 20° N.
    assert_eq!(tile.get_color(0, 113), MARKING_COLOR);
    assert_ne!(tile.get_color(0, 116), MARKING_COLOR);
}

#[sqlx::test]
async fn new_run_does_not_answer_for_the_frames_of_the_old_one(pool: MySqlPool) {
    let app = create_app_with_run(pool).await;
    let old_url = get_tile_url(&app, "temperature", "0/0/0").await;
    write_file(
        &app,
        "gfs.grib2",
        &encode_run(&[(TEMPERATURE, |_, _| 273.15)]),
    );

    run_jobs(&app).await;

    app.server.get(&old_url).await.assert_status_not_found();
    assert_eq!(get_value(&app, "temperature", 0.0, 0.0).await["value"], 0.0);
}

#[sqlx::test]
async fn layer_comes_from_the_first_provider_that_has_it(pool: MySqlPool) {
    let app = TestApp::with_config(pool, &[&PROVIDER.replace("gfs", "ifs"), PROVIDER].concat());
    write_file(
        &app,
        "ifs.grib2",
        &encode_run(&[(TEMPERATURE, |_, _| 273.15)]),
    );
    write_file(&app, "gfs.grib2", &encode_run(&FIELDS));

    run_jobs(&app).await;

    assert_eq!(
        get_value(&app, "temperature", 0.0, -30.0).await["value"],
        0.0
    );
    assert_eq!(get_value(&app, "waves", 0.0, -30.0).await["value"], 2.0);
}
