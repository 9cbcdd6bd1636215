use itertools::Itertools;
use serde_json::{Value, json};
use sqlx::MySqlPool;

use super::{FeedApp, WORLD, create_app, read_sample};

async fn ingest_sample(pool: MySqlPool, format: &str, file_name: &str) -> FeedApp {
    let mut app = create_app(pool, format, "");
    app.publish_file(read_sample(file_name)).await;
    let response = app.get_json(&format!("/hazards?bbox={WORLD}")).await;
    assert!(!response["coverage"].to_string().contains("incomplete"));
    app
}

/// Maps `"severity kind"` to the number of such hazards.
async fn count_hazards(app: &FeedApp) -> Value {
    json!(app.list_all_hazards().await.iter().counts_by(|hazard| {
        ["severity", "kind"]
            .map(|name| hazard[name].as_str().unwrap())
            .join(" ")
    }))
}

/// Returns the number of detections in all clusters, and the number of those that are moderate.
async fn count_detections(app: &FeedApp) -> (u64, i64) {
    let clusters = app.list_all_hazards().await;
    let moderate_count =
        sqlx::query_scalar("SELECT COUNT(*) FROM fire_detections WHERE power_mw >= 100")
            .fetch_one(&app.state.pool)
            .await
            .unwrap();
    let counts = clusters
        .iter()
        .map(|cluster| cluster["hazardCount"].as_u64().unwrap());
    (counts.sum(), moderate_count)
}

#[sqlx::test]
async fn gdacs_feed_with_a_byte_order_mark_has_cyclones_and_fires(pool: MySqlPool) {
    let app = ingest_sample(pool, "gdacs", "gdacs-2026-10-18.rss").await;

    assert_eq!(
        count_hazards(&app).await,
        json!({"extreme storm": 1, "minor storm": 2, "minor fire": 59})
    );
    let cyclone = app.get_json("/hazards/TC1001338").await;
    assert_eq!(cyclone["severity"], "extreme");
    assert_eq!(cyclone["marker"], json!({"lat": 13.5, "lon": 141.4}));
}

#[sqlx::test]
async fn gdacs_feed_omits_past_events_and_other_types(pool: MySqlPool) {
    let app = ingest_sample(pool, "gdacs", "gdacs-2022-11-26.rss").await;

    assert_eq!(
        count_hazards(&app).await,
        json!({"minor flood": 6, "minor fire": 85})
    );
    assert_eq!(
        app.get_json("/hazards/FL1101755").await["marker"],
        json!({"lat": 21.5810088, "lon": 39.1653612})
    );
}

#[sqlx::test]
async fn usgs_impact_alert_raises_the_severity(pool: MySqlPool) {
    let app = ingest_sample(pool, "usgs", "usgs-significant-month.geojson").await;

    assert_eq!(
        count_hazards(&app).await,
        json!({"minor earthquake": 4, "moderate earthquake": 6, "severe earthquake": 7, "extreme earthquake": 1})
    );
    let earthquake = app.get_json("/hazards/us6000len8").await;
    assert_eq!(earthquake["severity"], "extreme");
    assert_eq!(
        earthquake["start"].as_str().unwrap()[..19],
        *"2023-10-11T00:41:56"
    );
    assert_eq!(
        earthquake["marker"],
        json!({"lat": 34.5565, "lon": 62.0449})
    );
}

#[sqlx::test]
async fn usgs_feed_omits_blasts(pool: MySqlPool) {
    let app = ingest_sample(pool, "usgs", "usgs-all-day.geojson").await;

    assert_eq!(
        count_hazards(&app).await,
        json!({"minor earthquake": 217, "moderate earthquake": 6})
    );
}

#[sqlx::test]
async fn viirs_file_omits_low_confidence(pool: MySqlPool) {
    let app = ingest_sample(pool, "firms", "firms-viirs-europe.csv").await;

    assert_eq!(count_detections(&app).await, (1171, 1));
}

#[sqlx::test]
async fn modis_file_omits_confidence_below_30(pool: MySqlPool) {
    let app = ingest_sample(pool, "firms", "firms-modis-first-500-rows.csv").await;

    assert_eq!(count_detections(&app).await, (474, 34));
}
