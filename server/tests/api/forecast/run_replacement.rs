use std::cell::Cell;

use clearspell_grib_writer::Period::Sum;
use clearspell_grib_writer::parameters::GFS_PRECIPITATION;
use clearspell_server::forecast::Providers;
use itertools::Itertools;
use serde_json::json;
use sqlx::MySqlPool;

use super::{
    NEXT_RUN_AT, RUN_AT, RunBuilder, create_app_with_run, get_forecast, get_hourly_values,
    ingest_run, list_stored_runs, poll_provider,
};

fn create_run(run_at: &str, temperature_c: f64) -> RunBuilder {
    RunBuilder::new(run_at).add_temperature(0..48, temperature_c)
}

#[sqlx::test]
async fn keeps_the_previous_36_hours_from_earlier_runs(pool: MySqlPool) {
    let app = create_app_with_run(pool, create_run(RUN_AT, 1.0)).await;

    ingest_run(&app, create_run("2026-01-02T00:00:00Z", 2.0)).await;
    ingest_run(&app, create_run("2026-01-03T00:00:00Z", 3.0)).await;

    assert_eq!(
        get_hourly_values(&app, "temp").await,
        json!([vec![1.0; 12], vec![2.0; 24], vec![3.0; 48]].concat())
    );
}

#[sqlx::test]
async fn daily_sum_includes_the_rain_before_the_newest_run(pool: MySqlPool) {
    let first_run = RunBuilder::new(RUN_AT).add_field(GFS_PRECIPITATION, Sum(0, 6), 6.0);
    let app = create_app_with_run(pool, first_run).await;
    let totals = [6, 12, 18].map(|step| (Sum(0, step), 3.0));

    ingest_run(
        &app,
        RunBuilder::new(NEXT_RUN_AT).add_fields(GFS_PRECIPITATION, totals),
    )
    .await;

    assert_eq!(get_forecast(&app).await["daily"][0]["precipitation"], 9.0);
}

#[sqlx::test]
async fn no_request_fails_across_a_run_swap(pool: MySqlPool) {
    let app = create_app_with_run(pool, create_run(RUN_AT, 1.0)).await;
    let mut run_times = vec![get_forecast(&app).await["modelRunAt"].take()];
    let is_ingested = Cell::new(false);

    tokio::join!(
        async {
            ingest_run(&app, create_run(NEXT_RUN_AT, 2.0)).await;
            is_ingested.set(true);
        },
        async {
            while !is_ingested.get() {
                run_times.push(get_forecast(&app).await["modelRunAt"].take());
                tokio::task::yield_now().await;
            }
        }
    );
    run_times.push(get_forecast(&app).await["modelRunAt"].take());

    assert_eq!(
        run_times.into_iter().dedup().collect_vec(),
        [RUN_AT, NEXT_RUN_AT]
    );
}

#[sqlx::test]
async fn replaced_run_stays_on_disk_for_processes_that_still_read_it(pool: MySqlPool) {
    let app = create_app_with_run(pool, create_run(RUN_AT, 1.0)).await;

    ingest_run(&app, create_run(NEXT_RUN_AT, 2.0)).await;

    assert_eq!(list_stored_runs(&app, "runs"), ["2026010100", "2026010106"]);
}

#[sqlx::test]
async fn replaced_run_is_deleted_after_a_minute(pool: MySqlPool) {
    let app = create_app_with_run(pool, create_run(RUN_AT, 1.0)).await;
    ingest_run(&app, create_run(NEXT_RUN_AT, 2.0)).await;

    app.set_time("2026-01-01T00:01:00Z");
    poll_provider(&app).await;

    assert_eq!(list_stored_runs(&app, "runs"), ["2026010106"]);
}

#[sqlx::test]
async fn restarted_process_loads_the_stored_run(pool: MySqlPool) {
    let app = create_app_with_run(pool, create_run(RUN_AT, 1.0)).await;
    let config = &app.state.config;

    let providers = Providers::open(&config.providers, &config.data_directory);

    let run = providers
        .find_provider("gfs")
        .unwrap()
        .current_run()
        .unwrap();
    assert_eq!(run.run_at().to_string(), RUN_AT);
}
