use clearspell_grib_writer::Period::Instant;
use clearspell_grib_writer::parameters::{GFS_OROGRAPHY, LAND_MASK, TEMPERATURE};
use serde_json::Value;
use sqlx::MySqlPool;

use super::run_builder::ZERO_CELSIUS_IN_KELVIN;
use super::{RUN_AT, RunBuilder, create_app_with_run};

/// From west to east: sea at 9.5° W and 15 °C, a plain at 9.25° W and 10 °C, and mountains at 9° W
/// and 2 °C.
async fn get_site_temperature(pool: MySqlPool, site_query: &str) -> Value {
    let temperatures = [15.0, 10.0, 2.0].map(|celsius| celsius + ZERO_CELSIUS_IN_KELVIN);
    let run = RunBuilder::new(RUN_AT)
        .add_columns(LAND_MASK, Instant(0), [0.0, 1.0, 1.0])
        .add_columns(GFS_OROGRAPHY, Instant(0), [0.0, 100.0, 1500.0])
        .add_columns(TEMPERATURE, Instant(0), temperatures);
    let app = create_app_with_run(pool, run).await;
    let url = format!("/forecast?provider=gfs&lat=38.75&{site_query}");
    app.server.get(&url).await.json::<Value>()["hourly"][0]["temp"].take()
}

#[sqlx::test]
async fn coastal_site_in_a_sea_cell_gets_the_weather_of_the_land(pool: MySqlPool) {
    assert_eq!(get_site_temperature(pool, "lon=-9.42").await, 10.0);
}

#[sqlx::test]
async fn temperature_falls_with_height_above_the_model_terrain(pool: MySqlPool) {
    assert_eq!(
        get_site_temperature(pool, "lon=-9&elevation=2500").await,
        -4.5
    );
}

#[sqlx::test]
async fn temperature_is_uncorrected_without_an_elevation(pool: MySqlPool) {
    assert_eq!(get_site_temperature(pool, "lon=-9").await, 2.0);
}

#[sqlx::test]
async fn valley_site_in_a_mountain_cell_gets_the_weather_of_the_plain(pool: MySqlPool) {
    assert_eq!(
        get_site_temperature(pool, "lon=-9.1&elevation=100").await,
        10.0
    );
}
