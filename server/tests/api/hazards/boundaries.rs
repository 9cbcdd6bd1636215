use std::time::Duration;

use serde_json::{Value, json};
use sqlx::MySqlPool;
use wiremock::matchers::any;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::cap_message::{CapMessage, LISBON, PORTO};
use super::feed_app::{CAP_FEED, FeedApp, list_requested_paths, serve_text};

fn create_feature((lat, lon): (f64, f64), properties: Value) -> Value {
    let ring = [
        [lon - 0.5, lat - 0.5],
        [lon + 0.5, lat - 0.5],
        [lon, lat + 0.5],
        [lon - 0.5, lat - 0.5],
    ];
    json!({"type": "Feature", "properties": properties, "geometry": {"type": "Polygon", "coordinates": [ring]}})
}

/// The region `PT001`, with one feature around each of `positions`.
fn create_boundary_file(positions: &[(f64, f64)]) -> Value {
    let features = positions
        .iter()
        .map(|&position| create_feature(position, json!({"type": "EMMA_ID", "code": "PT001"})));
    json!({"type": "FeatureCollection", "features": features.collect::<Value>()})
}

fn create_region_message(identifier: &str) -> CapMessage {
    CapMessage::new(identifier).with_geocodes(&[("EMMA_ID", "PT001")])
}

async fn start_boundary_server(pool: MySqlPool) -> (FeedApp, MockServer) {
    let server = MockServer::start().await;
    let config = format!(
        "{CAP_FEED}[[boundary_files]]\nurl = '{}/boundaries'",
        server.uri()
    );
    (FeedApp::new(pool, &config), server)
}

async fn start_zone_server(pool: MySqlPool) -> (FeedApp, MockServer) {
    let server = MockServer::start().await;
    serve_text(
        &server,
        "/zones/forecast/CAZ001",
        create_feature(LISBON, json!({})),
    )
    .await;
    serve_text(
        &server,
        "/zones/fire/CAZ001",
        create_feature(PORTO, json!({})),
    )
    .await;
    let config = format!("{CAP_FEED}nws_zones_url = '{}/zones'", server.uri());
    (FeedApp::new(pool, &config), server)
}

#[sqlx::test]
async fn geocode_covers_every_feature_with_its_code(pool: MySqlPool) {
    let (mut app, server) = start_boundary_server(pool).await;
    serve_text(
        &server,
        "/boundaries",
        create_boundary_file(&[LISBON, PORTO]),
    )
    .await;

    app.publish_file(create_region_message("a")).await;

    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
    assert_eq!(app.list_alert_titles(PORTO).await, ["Warning a"]);
}

#[sqlx::test]
async fn reads_a_file_with_a_configured_scheme_and_code_property(pool: MySqlPool) {
    let config = format!(
        "{CAP_FEED}[[boundary_files]]\npath = 'nuts'\nscheme = 'NUTS3'\ncode_property = 'NUTS_ID'"
    );
    let mut app = FeedApp::new(pool, &config);
    app.write_file(
        "nuts",
        json!({"features": [create_feature(LISBON, json!({"NUTS_ID": "PT170"}))]}),
    );

    app.publish_file(CapMessage::new("a").with_geocodes(&[("OTHER", "1"), ("NUTS3", "PT170")]))
        .await;

    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
    assert_eq!(app.get_alert_coverage(LISBON).await, "current");
}

#[sqlx::test]
async fn partly_resolved_alert_is_listed_and_reported_as_incomplete(pool: MySqlPool) {
    let (mut app, server) = start_boundary_server(pool).await;
    serve_text(&server, "/boundaries", create_boundary_file(&[LISBON])).await;

    app.publish_file(
        CapMessage::new("a").with_geocodes(&[("EMMA_ID", "PT001"), ("EMMA_ID", "PT002")]),
    )
    .await;
    app.poll_feeds().await;

    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
    assert_eq!(app.get_alert_coverage(PORTO).await, "incomplete");
}

#[sqlx::test]
async fn unresolved_alert_notifies_once_its_boundary_is_available(pool: MySqlPool) {
    let (mut app, server) = start_boundary_server(pool).await;
    let token = app.create_subscriber(LISBON).await;
    app.publish_file(create_region_message("a")).await;
    assert_eq!(app.get_alert_coverage(LISBON).await, "incomplete");

    serve_text(&server, "/boundaries", create_boundary_file(&[LISBON])).await;
    app.set_time("2026-01-01T00:01:00Z");
    app.poll_feeds().await;

    assert_eq!(app.receive_titles(&token).await, ["Warning a"]);
    assert_eq!(app.get_alert_coverage(LISBON).await, "current");
}

#[sqlx::test]
async fn stored_alert_survives_the_loss_of_its_boundary_file(pool: MySqlPool) {
    let mut app = FeedApp::new(
        pool,
        &format!("{CAP_FEED}[[boundary_files]]\npath = 'boundaries'"),
    );
    app.write_file("boundaries", create_boundary_file(&[LISBON]));
    app.publish_file(create_region_message("a")).await;

    app.write_file("boundaries", "");
    app.restart_jobs();
    app.poll_feeds().await;

    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
}

#[sqlx::test]
async fn requests_an_nws_zone_once_even_across_a_restart(pool: MySqlPool) {
    let (mut app, server) = start_zone_server(pool).await;
    let geocodes = [("SAME", "006001"), ("UGC", "CAZ001")];

    app.publish_file(CapMessage::new("a").with_geocodes(&geocodes))
        .await;
    app.restart_jobs();
    app.publish_file(CapMessage::new("b").with_geocodes(&geocodes))
        .await;

    assert_eq!(
        app.list_alert_titles(LISBON).await,
        ["Warning a", "Warning b"]
    );
    assert_eq!(
        list_requested_paths(&server).await,
        ["/zones/forecast/CAZ001"]
    );
}

#[sqlx::test]
async fn fire_weather_alert_uses_the_fire_zone_of_its_code(pool: MySqlPool) {
    let (mut app, _server) = start_zone_server(pool).await;

    app.publish_file(
        CapMessage::new("a")
            .with("event", "Red Flag Warning")
            .with_geocodes(&[("UGC", "CAZ001")]),
    )
    .await;

    assert_eq!(app.list_alert_titles(PORTO).await, ["Warning a"]);
}

#[sqlx::test]
async fn malformed_zone_code_is_not_requested(pool: MySqlPool) {
    let (mut app, server) = start_zone_server(pool).await;

    app.publish_file(CapMessage::new("a").with_geocodes(&[("UGC", "../../other")]))
        .await;

    assert!(list_requested_paths(&server).await.is_empty());
}

#[sqlx::test]
async fn cached_zone_resolves_while_the_requests_for_other_zones_hang(pool: MySqlPool) {
    let (mut app, server) = start_zone_server(pool).await;
    app.publish_file(CapMessage::new("a").with_geocodes(&[("UGC", "CAZ001")]))
        .await;
    Mock::given(any())
        .respond_with(ResponseTemplate::new(200).set_delay(Duration::from_mins(1)))
        .mount(&server)
        .await;
    let codes: Vec<String> = (1..1000).map(|number| format!("CAZ{number:03}")).collect();
    let geocodes: Vec<(&str, &str)> = codes.iter().map(|code| ("UGC", &**code)).collect();

    app.publish_file(CapMessage::new("b").with_geocodes(&geocodes))
        .await;

    assert_eq!(
        app.list_alert_titles(LISBON).await,
        ["Warning a", "Warning b"]
    );
}

/// The alerts at `distance_degrees` outside the southern edge of the zone `code`.
async fn list_titles_near_zone(pool: MySqlPool, code: &str, distance_degrees: f64) -> Vec<String> {
    let (mut app, server) = start_zone_server(pool).await;
    serve_text(
        &server,
        &format!("/zones/forecast/{code}"),
        create_feature(LISBON, json!({})),
    )
    .await;
    app.publish_file(CapMessage::new("a").with_geocodes(&[("UGC", code)]))
        .await;
    app.list_alert_titles((LISBON.0 - 0.5 - distance_degrees, LISBON.1))
        .await
}

#[sqlx::test]
async fn region_covers_a_position_that_rounding_has_moved_outside_it(pool: MySqlPool) {
    assert_eq!(
        list_titles_near_zone(pool, "FLZ173", 0.007).await,
        ["Warning a"]
    );
}

#[sqlx::test]
async fn region_does_not_cover_a_position_beyond_its_margin(pool: MySqlPool) {
    assert!(
        list_titles_near_zone(pool, "FLZ173", 0.012)
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn marine_zone_does_not_cover_the_shore(pool: MySqlPool) {
    assert!(
        list_titles_near_zone(pool, "AMZ651", 0.002)
            .await
            .is_empty()
    );
}
