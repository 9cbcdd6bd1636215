use serde_json::{Value, json};
use sqlx::MySqlPool;

use super::cap_message::CapMessage;
use super::feed_app::{CAP_FEED, FeedApp, list_strings};

const USGS_FEED: &str = "[[hazard_feeds]]\nid = 'usgs'\nformat = 'usgs'\npath = 'feed'";
const WORLD_QUERY: &str = "/hazards?bbox=-180,-90,180,90";

fn create_earthquake(id: &str, lat: f64, lon: f64, magnitude: f64) -> Value {
    json!({
        "id": id,
        "geometry": {"coordinates": [lon, lat, 10]},
        "properties": {"type": "earthquake", "title": "Earthquake", "time": 0, "mag": magnitude},
    })
}

async fn list_ids(app: &FeedApp, query: &str) -> Vec<String> {
    list_strings(&app.get_json(query).await["hazards"], "id")
}

#[sqlx::test]
async fn point_inside_the_extent_but_outside_the_outline_has_no_alert(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, CAP_FEED);

    app.publish_file(
        CapMessage::new("a").with("area", "<polygon>38,-10 38,-8 40,-8 38,-10</polygon>"),
    )
    .await;

    assert_eq!(app.list_alert_titles((38.9999, -9.0)).await, ["Warning a"]);
    assert!(app.list_alert_titles((39.0001, -9.0)).await.is_empty());
}

#[sqlx::test]
async fn box_can_cross_the_antimeridian(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, USGS_FEED);
    let features = [("east", -179.0), ("outside", 0.0), ("west", 179.0)]
        .map(|(id, lon)| create_earthquake(id, -17.0, lon, 5.0));

    app.publish_file(json!({"features": features})).await;

    assert_eq!(
        list_ids(&app, "/hazards?bbox=175,-20,-175,-15").await,
        ["east", "west"]
    );
}

#[sqlx::test]
async fn poll_replaces_the_earthquakes_and_skips_a_malformed_one(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, USGS_FEED);
    let [first, second, third] =
        ["first", "second", "third"].map(|id| create_earthquake(id, 0.0, 0.0, 5.0));
    app.publish_file(json!({"features": [first, second]})).await;

    app.remove_published_files();
    app.publish_file(json!({"features": [second, {"id": "malformed"}, third]}))
        .await;

    assert_eq!(list_ids(&app, WORLD_QUERY).await, ["second", "third"]);
}

#[sqlx::test]
async fn unreadable_file_keeps_the_earthquakes(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, USGS_FEED);
    app.publish_file(json!({"features": [create_earthquake("first", 0.0, 0.0, 5.0)]}))
        .await;

    for content in [
        r#"{"features": ["#,
        r#"{"error": "unavailable"}"#,
        r#"{"features": [{}]}"#,
    ] {
        app.write_file("feed/1", content);

        assert_eq!(app.poll_feeds().await, ["hazards/usgs"]);
        assert_eq!(list_ids(&app, WORLD_QUERY).await, ["first"]);
    }
}

#[sqlx::test]
async fn clusters_nearby_fire_detections(pool: MySqlPool) {
    let mut app = FeedApp::new(
        pool,
        "[[hazard_feeds]]\nid = 'firms'\nformat = 'firms'\npath = 'feed'",
    );
    app.publish_file(
        "latitude,longitude,acq_date,acq_time,confidence,frp\n\
         40.1,-8.1,2025-12-31,1300,high,150\n\
         40.12,-8.12,2025-12-31,1400,high,5",
    )
    .await;

    let response = app.server.get("/hazards?bbox=-10,36,-6,43").await;

    response.assert_json_contains(&json!({"hazards": [{
        "kind": "fire",
        "hazardCount": 2,
        "severity": "moderate",
        "start": "2025-12-31T14:00:00Z",
        "marker": {"lat": 40.11, "lon": -8.11},
    }]}));
}

#[sqlx::test]
async fn world_view_is_clustered_under_500_kb_and_keeps_the_most_severe(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, USGS_FEED);
    let mut features: Vec<Value> = (0..3000)
        .map(|index| {
            create_earthquake(
                &index.to_string(),
                f64::from(index % 50),
                f64::from(index / 50),
                3.0,
            )
        })
        .collect();
    features.push(create_earthquake("strongest", 10.0, 10.0, 7.5));
    app.publish_file(json!({"features": features})).await;

    let response = app.server.get(WORLD_QUERY).await;

    assert!(response.as_bytes().len() < 500_000);
    let hazards = response.json::<Value>()["hazards"].take();
    assert_eq!(hazards[0]["id"], "strongest");
    let counts = hazards
        .as_array()
        .unwrap()
        .iter()
        .map(|hazard| hazard["hazardCount"].as_u64());
    assert_eq!(counts.sum::<Option<u64>>(), Some(3001));
}

#[sqlx::test]
async fn large_response_omits_text_that_the_hazard_route_provides(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, CAP_FEED);
    let description = "a".repeat(20_000);
    for index in 0..30 {
        app.write_file(
            &format!("feed/{index}"),
            CapMessage::new(&format!("2026/{index}")).with("description", &description),
        );
    }
    app.poll_feeds().await;

    let summaries = app.get_json(WORLD_QUERY).await["hazards"].take();

    assert_eq!(summaries[29]["isSummary"], true);
    assert_eq!(
        app.get_json("/hazards/agency%2C2026%2F7").await["description"],
        description
    );
}

#[sqlx::test]
async fn names_an_invalid_box(pool: MySqlPool) {
    let app = FeedApp::new(pool, "");

    let response = app.server.get("/hazards?bbox=1,2,3").await;

    response.assert_status_bad_request();
    response.assert_text_contains("bbox must be four numbers");
}
