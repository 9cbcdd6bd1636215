use clearspell_grib_writer::Period::{Instant, Sum};
use clearspell_grib_writer::parameters::*;
use serde_json::{Value, json};
use sqlx::MySqlPool;

use super::{RUN_AT, RunBuilder, create_app_with_run, get_forecast, list_values};

/// Two days with 1 mm in each hour, so that a day's sum is its hour count.
fn create_steady_rain(run_at: &str) -> RunBuilder {
    let totals = (6..=54).step_by(6).map(|step| (Sum(0, step), step.into()));
    RunBuilder::new(run_at).add_fields(GFS_PRECIPITATION, totals)
}

#[sqlx::test]
async fn summarizes_the_hours_of_a_day(pool: MySqlPool) {
    let list_steps = |values: [f64; 5]| (0..).step_by(6).map(Instant).zip(values);
    let run = RunBuilder::new(RUN_AT)
        .add_temperature([0, 6, 18, 24], 8.0)
        .add_temperature([12], 15.0)
        .add_fields(WIND_U, list_steps([2.0, 2.0, 5.0, 2.0, 2.0]))
        .add_fields(WIND_V, list_steps([0.0; 5]))
        .add_fields(GFS_GUST, list_steps([4.0, 4.0, 10.0, 4.0, 4.0]))
        .add_fields(GFS_PRESSURE, list_steps([101_000.0; 5]))
        .add_fields(GFS_CLOUD, list_steps([100.0; 5]))
        .add_fields(
            GFS_PRECIPITATION,
            [6, 12, 18, 24].map(|step| (Sum(0, step), 12.0)),
        );
    let app = create_app_with_run(pool, run).await;

    assert_eq!(
        get_forecast(&app).await["daily"],
        json!([{
            "date": "2026-01-01", "tempMin": 8.0, "tempMax": 15.0, "rainProb": 50,
            "precipitation": 12.0, "windMax": 18.0, "gustMax": 36.0, "windDir": 270,
            "uvMax": 0.6, "pressureMean": 1010.0, "cloudMean": 100, "weatherCode": 61,
        }])
    );
}

#[sqlx::test]
async fn first_day_of_summer_time_in_lisbon_has_23_hours(pool: MySqlPool) {
    let app = create_app_with_run(pool, create_steady_rain("2026-03-28T00:00:00Z")).await;

    let day = &get_forecast(&app).await["daily"][1];

    assert_eq!(day["date"], "2026-03-29");
    assert_eq!(day["precipitation"], 23.0);
}

#[sqlx::test]
async fn last_day_of_summer_time_in_lisbon_has_25_hours(pool: MySqlPool) {
    let app = create_app_with_run(pool, create_steady_rain("2026-10-24T00:00:00Z")).await;

    let day = &get_forecast(&app).await["daily"][1];

    assert_eq!(day["date"], "2026-10-25");
    assert_eq!(day["precipitation"], 25.0);
}

#[sqlx::test]
async fn hour_in_a_half_hour_zone_belongs_to_the_day_on_which_it_starts(pool: MySqlPool) {
    // Steps 18, 19, 42 and 43 are 23:30, 00:30, 23:30 and 00:30 in Delhi.
    let run = RunBuilder::new(RUN_AT)
        .with_middle_cell(28.5, 77.25)
        .add_temperature([18], 0.0)
        .add_temperature([19], 5.0)
        .add_temperature(20..42, 10.0)
        .add_temperature([42], 15.0)
        .add_temperature([43], 20.0);
    let app = create_app_with_run(pool, run).await;

    let response = app
        .server
        .get("/forecast?provider=gfs&lat=28.5&lon=77.25")
        .await;

    let days = &response.json::<Value>()["daily"];
    assert_eq!(
        list_values(days, "date"),
        json!(["2026-01-01", "2026-01-02"])
    );
    assert_eq!([&days[1]["tempMin"], &days[1]["tempMax"]], [5.0, 15.0]);
}
