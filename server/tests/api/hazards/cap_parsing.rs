use serde_json::json;
use sqlx::MySqlPool;

use super::cap_message::{CapMessage, LISBON, LISBON_AREA, PORTO, PORTO_AREA, SINTRA};
use super::feed_app::{CAP_FEED, FeedApp, list_strings};

async fn ingest_message(pool: MySqlPool, message: CapMessage) -> FeedApp {
    let mut app = FeedApp::new(pool, CAP_FEED);
    app.publish_file(message).await;
    app
}

fn create_portuguese_message() -> CapMessage {
    CapMessage::new("a")
        .with("language", "pt-PT")
        .with("headline", "Aviso")
}

#[sqlx::test]
async fn presents_a_message_as_a_hazard(pool: MySqlPool) {
    let app = ingest_message(pool, CapMessage::new("a")).await;

    assert_eq!(
        app.get_hazards_at(LISBON).await["hazards"],
        json!([{
            "id": "agency,a",
            "kind": "alert",
            "eventType": "wind",
            "title": "Warning a",
            "severity": "moderate",
            "start": "2026-01-01T00:00:00Z",
            "end": "2026-01-01T12:00:00Z",
            "geometry": {
                "type": "MultiPolygon",
                "coordinates": [[[[-10.0, 40.0], [-10.0, 38.0], [-8.0, 38.0], [-8.0, 40.0], [-10.0, 40.0]]]],
            },
            "marker": {"lat": 39.0, "lon": -9.0},
            "source": "Weather Agency",
            "description": "Gusts of 90 km/h.",
            "instruction": "Stay indoors.",
            "link": "https://agency.example/",
            "hazardCount": 1,
            "isSummary": false,
        }])
    );
}

#[sqlx::test]
async fn selects_the_requested_language_and_falls_back_to_english(pool: MySqlPool) {
    let app = ingest_message(
        pool,
        create_portuguese_message().with_info_of(CapMessage::new("a")),
    )
    .await;

    for (language, expected_title) in [("pt_BR", "Aviso"), ("de", "Warning a")] {
        let response = app
            .get_json(&format!("/hazards?bbox=-10,38,-8,40&language={language}"))
            .await;

        assert_eq!(
            list_strings(&response["hazards"], "title"),
            [expected_title]
        );
    }
}

#[sqlx::test]
async fn keeps_a_warning_that_has_no_english_version(pool: MySqlPool) {
    let message =
        CapMessage::new("a").with_info_of(create_portuguese_message().with("area", PORTO_AREA));

    let app = ingest_message(pool, message).await;

    assert_eq!(app.list_alert_titles(PORTO).await, ["Aviso"]);
}

#[sqlx::test]
async fn drops_a_green_awareness_level(pool: MySqlPool) {
    let app = ingest_message(
        pool,
        CapMessage::new("a").with_parameter("awareness_level", "1; green; Minor"),
    )
    .await;

    assert!(app.list_alert_titles(LISBON).await.is_empty());
}

#[sqlx::test]
async fn keeps_an_alert_until_its_event_ends_although_the_message_expires(pool: MySqlPool) {
    let app = ingest_message(
        pool,
        CapMessage::new("a").with_parameter("eventEndingTime", "2026-01-02T00:00:00Z"),
    )
    .await;

    app.set_time("2026-01-01T23:59:00Z");
    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
    app.set_time("2026-01-02T00:00:00Z");
    assert!(app.list_alert_titles(LISBON).await.is_empty());
}

#[sqlx::test]
async fn excludes_a_hole(pool: MySqlPool) {
    let hole = "<geocode><valueName>EXCLUDE_POLYGON</valueName><value>38.6,-9.2 38.6,-9 38.9,-9 38.9,-9.2</value></geocode>";

    let app = ingest_message(
        pool,
        CapMessage::new("a").with("area", &format!("{LISBON_AREA}{hole}")),
    )
    .await;

    assert!(app.list_alert_titles(LISBON).await.is_empty());
    assert_eq!(app.list_alert_titles(SINTRA).await, ["Warning a"]);
}

#[sqlx::test]
async fn keeps_the_valid_polygons_beside_an_invalid_one(pool: MySqlPool) {
    let area = format!("<polygon>NaN,0 1,1 0,1</polygon>{LISBON_AREA}");

    let app = ingest_message(pool, CapMessage::new("a").with("area", &area)).await;

    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
    assert_eq!(app.get_alert_coverage(PORTO).await, "incomplete");
}

#[sqlx::test]
async fn removes_a_link_that_is_not_a_web_address(pool: MySqlPool) {
    let app = ingest_message(pool, CapMessage::new("a").with("web", "javascript:void(0)")).await;

    let hazard = app.server.get("/hazards/agency,a").await;

    hazard.assert_json_contains(&json!({"title": "Warning a", "link": null}));
}
