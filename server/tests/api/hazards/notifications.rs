use std::time::Duration;

use clearspell_server::hazards::create_hazard_jobs;
use futures::future::join_all;
use serde_json::json;
use sqlx::MySqlPool;
use sqlx::mysql::MySqlPoolOptions;
use tokio::time::sleep;

use super::cap_message::{CapMessage, LISBON, PORTO, PORTO_AREA, SINTRA};
use super::feed_app::{CAP_FEED, FeedApp};

/// A subscriber in Lisbon for whom the default message `a` is pending.
async fn create_pending_warning(pool: MySqlPool) -> (FeedApp, String) {
    let mut app = FeedApp::new(pool, CAP_FEED);
    let token = app.create_subscriber(LISBON).await;
    app.publish_file(CapMessage::new("a")).await;
    (app, token)
}

/// The notifications that `messages` cause for a subscriber who has received the default message `a`.
async fn receive_titles_after(pool: MySqlPool, messages: &[CapMessage]) -> Vec<String> {
    let (mut app, token) = create_pending_warning(pool).await;
    assert_eq!(app.receive_titles(&token).await, ["Warning a"]);
    let mut titles = Vec::new();
    for message in messages {
        app.remove_published_files();
        app.publish_file(message).await;
        titles.extend(app.receive_titles(&token).await);
    }
    titles
}

fn create_extension(identifier: &str, referenced_identifier: &str) -> CapMessage {
    CapMessage::new(identifier)
        .with_reference("Update", referenced_identifier)
        .with("expires", "2026-01-01T18:00:00Z")
}

#[sqlx::test]
async fn one_notification_names_every_location_inside_the_warning(pool: MySqlPool) {
    let (app, token) = create_pending_warning(pool).await;
    app.subscribe_location(&token, "office", SINTRA).await;
    app.subscribe_location(&token, "family", PORTO).await;

    let notifications = app.list_notifications(&token).await;

    assert_eq!(
        notifications,
        json!([{
            "id": notifications[0]["id"],
            "kind": "alert",
            "hazardId": "agency,a",
            "locationIds": ["home", "office"],
            "title": "Warning a",
            "body": "Gusts of 90 km/h.",
            "severity": "moderate",
            "start": "2026-01-01T00:00:00Z",
            "expiresAt": "2026-01-01T12:00:00Z",
        }])
    );
}

#[sqlx::test]
async fn update_does_not_notify_again(pool: MySqlPool) {
    assert!(
        receive_titles_after(pool, &[create_extension("b", "a")])
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn reissue_without_references_and_its_update_do_not_notify_again(pool: MySqlPool) {
    let reissue = CapMessage::new("b").with("sent", "2026-01-01T03:00:00Z");
    let update = create_extension("c", "b").with("sent", "2026-01-01T04:00:00Z");

    assert!(
        receive_titles_after(pool, &[reissue, update])
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn only_a_rise_in_severity_notifies_again(pool: MySqlPool) {
    let updates = [
        create_extension("b", "a").with("severity", "Severe"),
        create_extension("c", "b").with("severity", "Minor"),
    ];

    assert_eq!(receive_titles_after(pool, &updates).await, ["Warning b"]);
}

#[sqlx::test]
async fn rise_after_a_downgrade_notifies_once_more(pool: MySqlPool) {
    let mut references = "agency,a,".to_owned();
    let updates =
        [(1, "Severe"), (2, "Minor"), (3, "Severe"), (4, "Severe")].map(|(hour, severity)| {
            let update = create_extension(&hour.to_string(), "a")
                .with("references", &references)
                .with("sent", &format!("2026-01-01T0{hour}:00:00Z"))
                .with("severity", severity);
            references += &format!(" agency,{hour},");
            update
        });

    assert_eq!(
        receive_titles_after(pool, &updates).await,
        ["Warning 1", "Warning 3"]
    );
}

#[sqlx::test]
async fn watch_that_becomes_a_warning_notifies_again(pool: MySqlPool) {
    let watch = create_extension("b", "a")
        .with("severity", "Severe")
        .with("certainty", "Possible");
    let warning = create_extension("c", "b").with("severity", "Severe");

    assert_eq!(
        receive_titles_after(pool, &[watch, warning]).await,
        ["Warning b", "Warning c"]
    );
}

#[sqlx::test]
async fn separate_warning_of_the_same_kind_notifies(pool: MySqlPool) {
    let warning = CapMessage::new("b").with("expires", "2026-01-01T13:00:00Z");

    assert_eq!(receive_titles_after(pool, &[warning]).await, ["Warning b"]);
}

#[sqlx::test]
async fn phenomenon_that_an_update_adds_notifies(pool: MySqlPool) {
    let update = create_extension("b", "a")
        .with_info_of(CapMessage::new("of flooding").with("event", "Flood"));

    assert_eq!(
        receive_titles_after(pool, &[update]).await,
        ["Warning of flooding"]
    );
}

#[sqlx::test]
async fn warning_that_returns_hours_after_its_cancellation_notifies(pool: MySqlPool) {
    let cancel = CapMessage::new("b").with_reference("Cancel", "a");
    let update = create_extension("c", "a").with("sent", "2026-01-01T05:00:00Z");

    assert_eq!(
        receive_titles_after(pool, &[cancel, update]).await,
        ["Warning c"]
    );
}

#[sqlx::test]
async fn update_that_merges_two_warnings_does_not_notify_again(pool: MySqlPool) {
    let other_warning = CapMessage::new("b").with("area", PORTO_AREA);
    let merged_warning = create_extension("c", "a").with("references", "agency,b, agency,a,");

    assert!(
        receive_titles_after(pool, &[other_warning, merged_warning])
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn update_that_moves_a_warning_notifies_only_its_new_area(pool: MySqlPool) {
    let (mut app, lisbon_token) = create_pending_warning(pool).await;
    let porto_token = app.create_subscriber(PORTO).await;

    app.publish_file(create_extension("b", "a").with("area", PORTO_AREA))
        .await;

    assert_eq!(app.receive_titles(&porto_token).await, ["Warning b"]);
    assert!(app.receive_titles(&lisbon_token).await.is_empty());
}

#[sqlx::test]
async fn pending_notification_keeps_its_id_through_an_update(pool: MySqlPool) {
    let (mut app, token) = create_pending_warning(pool).await;
    let original = app.list_notifications(&token).await;

    app.publish_file(create_extension("b", "a")).await;

    let updated = app.list_notifications(&token).await;
    assert_eq!(
        (&updated[0]["id"], &updated[0]["hazardId"]),
        (&original[0]["id"], &json!("agency,b"))
    );
}

#[sqlx::test]
async fn late_acknowledgement_does_not_hide_a_rise_in_severity(pool: MySqlPool) {
    let (mut app, token) = create_pending_warning(pool).await;
    let original = app.list_notifications(&token).await;
    app.publish_file(create_extension("b", "a").with("severity", "Extreme"))
        .await;

    app.acknowledge_notifications(&token, &original).await;

    assert_eq!(app.receive_titles(&token).await, ["Warning b"]);
}

#[sqlx::test]
async fn expired_warning_is_not_delivered_late(pool: MySqlPool) {
    let (app, token) = create_pending_warning(pool).await;

    app.set_time("2026-01-01T12:00:00Z");

    assert!(app.receive_titles(&token).await.is_empty());
}

#[sqlx::test]
async fn cancelled_warning_is_not_delivered_late(pool: MySqlPool) {
    let (mut app, token) = create_pending_warning(pool).await;

    app.publish_file(CapMessage::new("b").with_reference("Cancel", "a"))
        .await;

    assert!(app.receive_titles(&token).await.is_empty());
}

#[sqlx::test]
async fn second_replica_does_not_notify_again(pool: MySqlPool) {
    let (app, token) = create_pending_warning(pool.clone()).await;
    app.receive_titles(&token).await;
    let mut replica = FeedApp::new(pool, CAP_FEED);

    replica.publish_file(CapMessage::new("a")).await;

    assert!(replica.receive_titles(&token).await.is_empty());
}

#[sqlx::test]
async fn hazard_is_not_stored_if_its_outbox_rows_cannot_be(pool: MySqlPool) {
    let mut app = FeedApp::new(pool.clone(), CAP_FEED);
    app.create_subscriber(LISBON).await;
    sqlx::raw_sql("DROP TABLE alert_outbox")
        .execute(&pool)
        .await
        .unwrap();
    app.write_file("feed/a", CapMessage::new("a"));

    assert_eq!(app.poll_feeds().await, ["hazards/cap"]);

    assert_eq!(app.count_rows("hazards").await, 0);
}

#[sqlx::test]
async fn feeds_that_wait_for_the_outbox_lock_do_not_exhaust_the_pool(pool: MySqlPool) {
    let small_pool = MySqlPoolOptions::new()
        .max_connections(2)
        .connect_lazy_with((*pool.connect_options()).clone());
    let feeds = ["first", "second", "third"]
        .map(|id| CAP_FEED.replace("id = 'cap'", &format!("id = '{id}'")));
    let app = FeedApp::new(small_pool, &feeds.concat());
    let mut jobs = create_hazard_jobs(&app.state);
    let mut lock_holder = pool.begin().await.unwrap();
    sqlx::raw_sql("SELECT lock_id FROM outbox_lock FOR UPDATE")
        .execute(&mut *lock_holder)
        .await
        .unwrap();

    let (results, coverage) = tokio::join!(join_all(jobs.iter_mut().map(|job| job.run())), async {
        // Lets the jobs reach the lock.
        sleep(Duration::from_millis(500)).await;
        let coverage = app.get_alert_coverage(LISBON).await;
        lock_holder.commit().await.unwrap();
        coverage
    });

    assert_eq!(coverage, "stale");
    assert!(results.iter().all(Result::is_ok));
}
