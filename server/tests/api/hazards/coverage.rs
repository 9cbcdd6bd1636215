use serde_json::json;
use sqlx::MySqlPool;

use super::cap_message::{CapMessage, LISBON, PORTO};
use super::feed_app::{CAP_FEED, FeedApp};

/// In Spain, but inside the box around Portugal.
const CACERES: (f64, f64) = (39.47, -6.37);
const TOKYO: (f64, f64) = (35.69, 139.69);

#[sqlx::test]
async fn reports_each_kind_separately(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, CAP_FEED);
    app.poll_feeds().await;

    let coverage = app.get_hazards_at(LISBON).await["coverage"].take();

    assert_eq!(
        coverage["alert"],
        json!({"status": "current", "updatedAt": "2026-01-01T00:00:00Z"})
    );
    assert_eq!(
        coverage["earthquake"],
        json!({"status": "none", "updatedAt": null})
    );
}

#[sqlx::test]
async fn is_none_outside_the_coverage_of_every_feed(pool: MySqlPool) {
    let app = FeedApp::new(pool, CAP_FEED);

    assert_eq!(app.get_alert_coverage(TOKYO).await, "none");
}

#[sqlx::test]
async fn is_none_in_a_neighbouring_country(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, &format!("{CAP_FEED}countries = ['Portugal']"));
    app.poll_feeds().await;

    assert_eq!(app.get_alert_coverage(CACERES).await, "none");
    assert_eq!(app.get_alert_coverage(LISBON).await, "current");
}

#[sqlx::test]
async fn feed_without_configured_coverage_covers_only_its_alerts(pool: MySqlPool) {
    let mut app = FeedApp::new(
        pool,
        "[[hazard_feeds]]\nid = 'cap'\nformat = 'cap'\npath = 'feed'",
    );
    app.publish_file(CapMessage::new("a")).await;

    assert_eq!(app.get_alert_coverage(LISBON).await, "current");
    assert_eq!(app.get_alert_coverage(PORTO).await, "none");
}

#[sqlx::test]
async fn is_stale_before_the_first_poll(pool: MySqlPool) {
    let app = FeedApp::new(pool, CAP_FEED);

    assert_eq!(app.get_alert_coverage(LISBON).await, "stale");
}

#[sqlx::test]
async fn is_stale_after_three_intervals_without_a_successful_poll(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, CAP_FEED);
    app.poll_feeds().await;
    std::fs::remove_dir(app.resolve_path("feed")).unwrap();

    app.set_time("2026-01-01T00:03:01Z");
    app.poll_feeds().await;

    assert_eq!(app.get_alert_coverage(LISBON).await, "stale");
}

#[sqlx::test]
async fn feed_that_is_no_longer_configured_is_neither_listed_nor_notified(pool: MySqlPool) {
    FeedApp::new(pool.clone(), CAP_FEED)
        .publish_file(CapMessage::new("a"))
        .await;

    let app = FeedApp::new(pool, "");

    let token = app.create_subscriber(LISBON).await;
    assert!(app.receive_titles(&token).await.is_empty());
    assert!(app.list_alert_titles(LISBON).await.is_empty());
    app.server
        .get("/hazards/agency,a")
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn feed_that_is_no_longer_configured_is_deleted_after_a_day(pool: MySqlPool) {
    FeedApp::new(pool.clone(), CAP_FEED)
        .publish_file(CapMessage::new("a").with("expires", ""))
        .await;
    let mut app = FeedApp::new(pool, "");

    app.poll_feeds().await;
    assert_eq!(app.count_rows("hazards").await, 1);
    app.set_time("2026-01-02T00:01:00Z");
    app.poll_feeds().await;
    assert_eq!(app.count_rows("hazards").await, 0);
}
