use serde_json::{Value, json};
use sqlx::MySqlPool;
use wiremock::MockServer;

use super::feed_app::{FeedApp, list_requested_paths, list_strings, serve_text};

pub const LIGHTNING_FEED: &str = "[[lightning_feeds]]\nid = 'first'\nformat = 'geojson'\npath = 'feed'\ncoverage = ['-10,36,-6,43']\n";
const PORTUGAL_QUERY: &str = "/lightning?bbox=-10,36,-6,43";

/// Each strike is a time, a latitude and a longitude.
pub fn create_strike_file(strikes: &[(&str, f64, f64)]) -> Value {
    let features = strikes.iter().map(|(time, lat, lon)| json!({"geometry": {"coordinates": [lon, lat]}, "properties": {"observed": time}}));
    json!({"type": "FeatureCollection", "features": features.collect::<Value>()})
}

async fn start_remote_feed(pool: MySqlPool, format: &str) -> (FeedApp, MockServer) {
    let server = MockServer::start().await;
    let config = LIGHTNING_FEED.replace(
        "'geojson'\npath = 'feed'",
        &format!("'{format}'\nurl = '{}'", server.uri()),
    );
    (FeedApp::new(pool, &config), server)
}

async fn list_strike_times(app: &FeedApp) -> Vec<String> {
    list_strings(&app.get_json(PORTUGAL_QUERY).await["strikes"], "time")
}

async fn serve_bucket_listing(server: &MockServer, keys: &[&str]) {
    let contents = keys
        .iter()
        .map(|key| format!("<Contents><Key>{key}</Key></Contents>"));
    serve_text(
        server,
        "/",
        format!(
            "<ListBucketResult>{}</ListBucketResult>",
            contents.collect::<String>()
        ),
    )
    .await;
}

#[sqlx::test]
async fn lists_the_strikes_in_the_box_with_the_state_of_the_feed(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, LIGHTNING_FEED);

    app.publish_file(create_strike_file(&[
        ("2025-12-31T23:50:00Z", 39.0, -9.0),
        ("2025-12-31T23:51:00Z", 50.0, 5.0),
    ]))
    .await;

    assert_eq!(
        app.get_json(PORTUGAL_QUERY).await,
        json!({
            "strikes": [{"time": "2025-12-31T23:50:00Z", "lat": 39.0, "lon": -9.0, "strikeCount": 1}],
            "coverage": {"status": "current", "updatedAt": "2026-01-01T00:00:00Z"},
        })
    );
}

#[sqlx::test]
async fn reports_no_coverage_outside_the_area_of_the_feed(pool: MySqlPool) {
    let app = FeedApp::new(pool, LIGHTNING_FEED);

    assert_eq!(
        app.get_json("/lightning?bbox=130,30,145,45").await["coverage"]["status"],
        "none"
    );
}

#[sqlx::test]
async fn keeps_two_hours_of_strikes(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, LIGHTNING_FEED);
    app.publish_file(create_strike_file(&[
        ("2025-12-31T22:30:00Z", 39.0, -9.0),
        ("2025-12-31T23:30:00Z", 39.0, -9.0),
    ]))
    .await;

    app.set_time("2026-01-01T01:00:00Z");

    assert_eq!(list_strike_times(&app).await, ["2025-12-31T23:30:00Z"]);
    app.poll_feeds().await;
    assert_eq!(app.count_rows("lightning_strikes").await, 1);
}

#[sqlx::test]
async fn flash_that_two_feeds_report_counts_once(pool: MySqlPool) {
    let second_feed = "[[lightning_feeds]]\nid = 'second'\nformat = 'geojson'\npath = 'second'";
    let mut app = FeedApp::new(pool, &format!("{LIGHTNING_FEED}{second_feed}"));
    app.write_file(
        "second",
        create_strike_file(&[
            ("2025-12-31T23:50:00.2Z", 39.05, -9.1),
            ("2025-12-31T23:50:00.4Z", 42.0, -7.0),
        ]),
    );

    app.publish_file(create_strike_file(&[("2025-12-31T23:50:00Z", 39.0, -9.0)]))
        .await;
    app.restart_jobs();
    app.poll_feeds().await;

    assert_eq!(
        list_strike_times(&app).await,
        ["2025-12-31T23:50:00Z", "2025-12-31T23:50:00.4Z"]
    );
}

#[sqlx::test]
async fn unreadable_file_does_not_drop_the_others(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, LIGHTNING_FEED);
    app.write_file("feed/truncated", "{");

    app.publish_file(create_strike_file(&[("2025-12-31T23:50:00Z", 39.0, -9.0)]))
        .await;

    let response = app.server.get(PORTUGAL_QUERY).await;
    response.assert_json_contains(
        &json!({"strikes": [{"lat": 39.0}], "coverage": {"status": "incomplete"}}),
    );
}

#[sqlx::test]
async fn follows_the_pages_of_a_geojson_feed(pool: MySqlPool) {
    let (mut app, server) = start_remote_feed(pool, "geojson").await;
    let mut first_page = create_strike_file(&[("2025-12-31T23:50:00Z", 39.0, -9.0)]);
    first_page["links"] = json!([{"rel": "next", "href": "/second"}]);
    serve_text(&server, "/", first_page).await;
    serve_text(
        &server,
        "/second",
        create_strike_file(&[("2025-12-31T23:51:00Z", 39.0, -9.0)]),
    )
    .await;

    app.poll_feeds().await;

    assert_eq!(
        list_strike_times(&app).await,
        ["2025-12-31T23:50:00Z", "2025-12-31T23:51:00Z"]
    );
}

#[sqlx::test]
async fn fmi_request_overlaps_the_previous_poll(pool: MySqlPool) {
    let (mut app, server) = start_remote_feed(pool, "fmi").await;
    serve_text(&server, "/", "<FeatureCollection/>").await;
    app.poll_feeds().await;

    app.set_time("2026-01-01T00:01:00.5Z");
    app.poll_feeds().await;

    assert_eq!(
        server.received_requests().await.unwrap()[1].url.query(),
        Some("starttime=2025-12-31T23%3A50%3A00Z&endtime=2026-01-01T00%3A01%3A00Z")
    );
}

#[sqlx::test]
async fn downloads_only_the_recent_files_of_a_glm_bucket(pool: MySqlPool) {
    let (mut app, server) = start_remote_feed(pool, "glm").await;
    serve_bucket_listing(
        &server,
        &["G19_s20260010005000_e.nc", "G19_s20260010044200_e.nc"],
    )
    .await;
    app.set_time("2026-01-01T00:45:00Z");

    app.poll_feeds().await;

    assert_eq!(
        list_requested_paths(&server).await,
        ["/", "/G19_s20260010044200_e.nc"]
    );
}

#[sqlx::test]
async fn glm_bucket_without_recent_files_is_stale(pool: MySqlPool) {
    let (mut app, server) = start_remote_feed(pool, "glm").await;
    serve_bucket_listing(&server, &[]).await;

    app.poll_feeds().await;

    assert_eq!(
        app.get_json(PORTUGAL_QUERY).await["coverage"]["status"],
        "stale"
    );
}
