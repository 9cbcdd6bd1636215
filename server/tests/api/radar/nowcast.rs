use serde_json::json;

use super::*;

async fn get_steps(app: &TestApp, lat: f64, lon: f64) -> Vec<Value> {
    let body: Value = app
        .server
        .get(&format!("/nowcast?lat={lat}&lon={lon}"))
        .await
        .json();
    body["steps"].as_array().unwrap().clone()
}

#[sqlx::test]
async fn has_a_step_every_5_minutes_for_two_hours(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    let steps = get_steps(&app, 49.9, 10.0).await;

    assert_eq!(
        steps[0],
        json!({"time": NOW, "rainRate": 5.5, "isSnow": false})
    );
    assert_eq!(steps[1]["time"], "2026-01-01T00:05:00Z");
    assert_eq!(steps.len(), 25);
}

#[sqlx::test]
async fn shower_arrives_downstream_and_passes(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    let steps = get_steps(&app, 50.0, 11.0).await;

    let [before, during, after] = [6, 12, 18].map(|step| steps[step]["rainRate"].as_f64().unwrap());
    assert_eq!((before, after), (0.0, 0.0));
    assert!(during > 6.0, "{during}");
}

#[sqlx::test]
async fn tells_snow_from_rain(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    assert_eq!(get_steps(&app, 50.1, 11.0).await[12]["isSnow"], true);
    assert_eq!(get_steps(&app, 49.9, 11.0).await[12]["isSnow"], false);
}

#[sqlx::test]
async fn rate_is_null_once_the_air_comes_from_outside_coverage(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    let steps = get_steps(&app, 50.0, 8.5).await;

    assert_eq!(steps[4]["rainRate"], 0.0);
    assert_eq!(steps[8]["rainRate"], Value::Null);
}

#[sqlx::test]
async fn point_without_coverage_is_not_found(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    for query in [
        "lat=50.9&lon=10",
        "lat=-50&lon=-170",
        "lat=90&lon=180",
        "lat=-90&lon=0",
    ] {
        app.server
            .get(&format!("/nowcast?{query}"))
            .await
            .assert_status_not_found();
    }
}

#[sqlx::test]
async fn stopped_feed_gives_no_nowcast(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    app.set_time("2026-01-01T00:31:00Z");

    app.server
        .get("/nowcast?lat=50&lon=11")
        .await
        .assert_status_not_found();
    assert_eq!(
        get_layer(&app, "nowcast", GRID_BOX).await["frames"],
        json!([])
    );
}

#[sqlx::test]
async fn single_frame_gives_no_nowcast(pool: MySqlPool) {
    let app = TestApp::with_config(pool, MRMS_FEED);
    write_mrms_showers(&app, &[0]);

    assert!(run_jobs(&app).await.is_empty());

    app.server
        .get("/nowcast?lat=50&lon=10")
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn new_frame_replaces_the_nowcast(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;
    write_mrms_showers(&app, &[6]);
    app.set_time("2026-01-01T00:08:00Z");

    run_jobs(&app).await;

    let response = app.server.get("/nowcast?lat=50&lon=11").await;
    response.assert_json_contains(&json!({"observedAt": "2026-01-01T00:06:00Z"}));
}
