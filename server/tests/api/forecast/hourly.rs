use clearspell_grib_writer::ECMWF_CENTRE;
use clearspell_grib_writer::Period::{self, Instant, Maximum, Mean, Sum};
use clearspell_grib_writer::parameters::*;
use serde_json::json;
use sqlx::MySqlPool;

use super::{
    RUN_AT, RunBuilder, create_app_with_run, get_forecast, get_hour_count, get_hourly_values,
};
use crate::support::TestApp;

const NOON: &str = "2026-06-21T12:00:00Z";

async fn create_app_with_precipitation(pool: MySqlPool, totals: &[(Period, f64)]) -> TestApp {
    let run = RunBuilder::new(RUN_AT).add_fields(GFS_PRECIPITATION, totals.iter().copied());
    create_app_with_run(pool, run).await
}

#[sqlx::test]
async fn converts_gfs_fields_to_api_units(pool: MySqlPool) {
    let run = RunBuilder::new(NOON)
        .add_temperature([0], 20.0)
        .add_field(DEW_POINT, Instant(0), 283.15)
        .add_field(GFS_HUMIDITY, Instant(0), 50.0)
        .add_field(GFS_PRESSURE, Instant(0), 101_320.0)
        .add_field(WIND_U, Instant(0), 3.0)
        .add_field(WIND_V, Instant(0), -4.0)
        .add_field(GFS_GUST, Instant(0), 10.0)
        .add_field(GFS_CLOUD, Instant(0), 75.0)
        .add_field(GFS_LOW_CLOUD, Instant(0), 30.0)
        .add_field(GFS_MIDDLE_CLOUD, Instant(0), 60.0)
        .add_field(GFS_VISIBILITY, Instant(0), 24_100.0)
        .add_field(GFS_PRECIPITATION, Sum(0, 1), 1.5);
    let app = create_app_with_run(pool, run).await;

    assert_eq!(
        get_forecast(&app).await["hourly"][0],
        json!({
            "time": NOON, "temp": 20.0, "apparentTemp": 16.3, "humidity": 50, "dewPoint": 10.0,
            "pressure": 1013.2, "wind": 18.0, "gust": 36.0, "windDir": 323, "rainProb": 100,
            "precipitation": 1.5, "cloud": 75, "lowMidCloud": 60, "visibility": 24100,
            "uv": 8.1, "weatherCode": 61,
        })
    );
}

#[sqlx::test]
async fn converts_ifs_fields_to_api_units(pool: MySqlPool) {
    let run = RunBuilder::new(RUN_AT)
        .with_centre(ECMWF_CENTRE)
        .add_temperature([0], 20.0)
        .add_field(DEW_POINT, Instant(0), 283.15)
        .add_field(IFS_PRESSURE, Instant(0), 99_850.0)
        .add_field(IFS_CLOUD, Instant(0), 0.75)
        .add_field(IFS_PRECIPITATION, Sum(0, 3), 0.006);
    let app = create_app_with_run(pool, run).await;

    let hour = &get_forecast(&app).await["hourly"][0];

    assert_eq!(
        json!(["humidity", "pressure", "cloud", "precipitation"].map(|key| &hour[key])),
        json!([53, 998.5, 75, 2.0])
    );
}

#[sqlx::test]
async fn variables_that_the_run_lacks_are_null(pool: MySqlPool) {
    let app = create_app_with_run(pool, RunBuilder::new(RUN_AT).add_temperature([0, 1], 5.0)).await;

    assert_eq!(
        get_forecast(&app).await["hourly"][0],
        json!({
            "time": RUN_AT, "temp": 5.0, "apparentTemp": null, "humidity": null, "dewPoint": null,
            "pressure": null, "wind": null, "gust": null, "windDir": null, "rainProb": null,
            "precipitation": null, "cloud": null, "lowMidCloud": null, "visibility": null,
            "uv": null, "weatherCode": null,
        })
    );
}

#[sqlx::test]
async fn has_every_hour_of_a_run_whose_steps_grow(pool: MySqlPool) {
    let steps = (0..=120).chain((123..=384).step_by(3));
    let app = create_app_with_run(pool, RunBuilder::new(RUN_AT).add_temperature(steps, 5.0)).await;

    assert_eq!(get_hour_count(&app).await, 385);
}

#[sqlx::test]
async fn interpolates_between_steps(pool: MySqlPool) {
    let run = RunBuilder::new(RUN_AT)
        .add_temperature([0], 4.0)
        .add_temperature([3], 10.0);
    let app = create_app_with_run(pool, run).await;

    assert_eq!(
        get_hourly_values(&app, "temp").await,
        json!([4.0, 6.0, 8.0, 10.0])
    );
}

#[sqlx::test]
async fn wind_direction_turns_through_north(pool: MySqlPool) {
    let run = RunBuilder::new(RUN_AT)
        .add_fields(WIND_U, [(Instant(0), 5.0), (Instant(2), -5.0)])
        .add_fields(WIND_V, [(Instant(0), -5.0), (Instant(2), -5.0)]);
    let app = create_app_with_run(pool, run).await;

    assert_eq!(
        get_hourly_values(&app, "windDir").await,
        json!([315, 0, 45])
    );
}

#[sqlx::test]
async fn rain_from_14_to_15_shows_at_14(pool: MySqlPool) {
    let totals = [
        (Sum(0, 1), 0.0),
        (Sum(0, 2), 0.0),
        (Sum(0, 3), 2.0),
        (Sum(0, 4), 2.0),
    ];
    let app = create_app_with_run(
        pool,
        RunBuilder::new(NOON).add_fields(GFS_PRECIPITATION, totals),
    )
    .await;

    let forecast = get_forecast(&app).await;

    let hours = forecast["hourly"].as_array().unwrap().iter();
    let wet_times: Vec<_> = hours
        .filter(|hour| hour["precipitation"].as_f64() > Some(0.0))
        .map(|hour| &hour["time"])
        .collect();
    assert_eq!(wet_times, ["2026-06-21T14:00:00Z"]);
}

#[sqlx::test]
async fn spreads_an_accumulation_over_its_actual_interval(pool: MySqlPool) {
    let totals = [(Sum(0, 1), 3.0), (Sum(0, 4), 6.0)];
    let app = create_app_with_precipitation(pool, &totals).await;

    assert_eq!(
        get_hourly_values(&app, "precipitation").await,
        json!([3.0, 1.0, 1.0, 1.0, null])
    );
}

#[sqlx::test]
async fn overlapping_and_duplicate_accumulations_count_once(pool: MySqlPool) {
    let run = RunBuilder::new(RUN_AT)
        .add_fields(
            GFS_PRECIPITATION,
            [(Sum(0, 2), 2.0), (Sum(0, 3), 5.0), (Sum(0, 4), 9.0)],
        )
        .add_fields(
            GFS_PRECIPITATION,
            [(Sum(0, 2), 2.0), (Sum(2, 3), 3.0), (Sum(2, 4), 7.0)],
        );
    let app = create_app_with_run(pool, run).await;

    assert_eq!(
        get_hourly_values(&app, "precipitation").await,
        json!([1.0, 1.0, 3.0, 4.0, null])
    );
}

#[sqlx::test]
async fn packing_error_gives_no_negative_precipitation(pool: MySqlPool) {
    let totals = [(Sum(0, 1), 2.0), (Sum(0, 2), 1.95)];
    let app = create_app_with_precipitation(pool, &totals).await;

    assert_eq!(
        get_hourly_values(&app, "precipitation").await,
        json!([2.0, 0.0, null])
    );
}

#[sqlx::test]
async fn hour_between_accumulation_windows_is_not_dry(pool: MySqlPool) {
    let totals = [(Sum(0, 1), 0.0), (Sum(2, 3), 0.0)];
    let app = create_app_with_precipitation(pool, &totals).await;

    assert_eq!(
        get_hourly_values(&app, "rainProb").await,
        json!([0, null, 0, null])
    );
}

#[sqlx::test]
async fn separates_running_means_of_cloud_cover(pool: MySqlPool) {
    let means = [(Mean(0, 1), 20.0), (Mean(0, 2), 50.0)];
    let app = create_app_with_run(pool, RunBuilder::new(RUN_AT).add_fields(GFS_CLOUD, means)).await;

    assert_eq!(
        get_hourly_values(&app, "cloud").await,
        json!([20, 80, null])
    );
}

#[sqlx::test]
async fn ifs_gust_placeholder_at_step_zero_is_null(pool: MySqlPool) {
    let run = RunBuilder::new(RUN_AT)
        .with_centre(ECMWF_CENTRE)
        .add_temperature([0, 1], 5.0)
        .add_fields(IFS_GUST, [(Maximum(0, 0), 0.0), (Maximum(0, 1), 10.0)]);
    let app = create_app_with_run(pool, run).await;

    assert_eq!(get_hourly_values(&app, "gust").await, json!([null, 36.0]));
}

#[sqlx::test]
async fn rain_probability_of_a_dry_cell_is_the_wet_share_of_its_neighbourhood(pool: MySqlPool) {
    let run = RunBuilder::new(RUN_AT).add_columns(GFS_PRECIPITATION, Sum(0, 1), [2.0, 0.0, 0.0]);
    let app = create_app_with_run(pool, run).await;

    assert_eq!(get_hourly_values(&app, "rainProb").await[0], 33);
}

#[sqlx::test]
async fn precipitation_type_applies_to_the_interval_that_it_ends(pool: MySqlPool) {
    let run = RunBuilder::new(RUN_AT)
        .add_fields(GFS_PRECIPITATION, [(Sum(0, 1), 2.0), (Sum(0, 2), 4.0)])
        .add_fields(GFS_SNOW_FLAG, [(Instant(1), 1.0), (Instant(2), 0.0)])
        .add_fields(
            GFS_FREEZING_RAIN_FLAG,
            [(Instant(1), 0.0), (Instant(2), 1.0)],
        );
    let app = create_app_with_run(pool, run).await;

    assert_eq!(
        get_hourly_values(&app, "weatherCode").await,
        json!([75, 66, null])
    );
}

#[sqlx::test]
async fn rain_with_high_cape_is_a_thunderstorm(pool: MySqlPool) {
    let run = RunBuilder::new(RUN_AT)
        .add_field(GFS_CAPE, Instant(0), 1500.0)
        .add_field(GFS_PRECIPITATION, Sum(0, 1), 2.0);
    let app = create_app_with_run(pool, run).await;

    let forecast = get_forecast(&app).await;

    assert_eq!(forecast["hasThunderstormData"], true);
    assert_eq!(forecast["hourly"][0]["weatherCode"], 95);
}
