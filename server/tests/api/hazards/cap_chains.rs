use itertools::Itertools;
use sqlx::MySqlPool;

use super::cap_message::{CapMessage, LISBON, PORTO_AREA};
use super::feed_app::{CAP_FEED, FeedApp};

/// Publishes the default message `a` and then `message`, and lists the alerts that remain.
async fn list_titles_after(pool: MySqlPool, message: CapMessage) -> Vec<String> {
    let mut app = FeedApp::new(pool, CAP_FEED);
    app.publish_file(CapMessage::new("a")).await;
    app.publish_file(message).await;
    app.list_alert_titles(LISBON).await
}

#[sqlx::test]
async fn update_replaces_the_referenced_alert(pool: MySqlPool) {
    let update = CapMessage::new("b").with_reference("Update", "a");

    assert_eq!(list_titles_after(pool, update).await, ["Warning b"]);
}

#[sqlx::test]
async fn cancel_removes_the_referenced_alert(pool: MySqlPool) {
    let cancel = CapMessage::new("b").with_reference("Cancel", "a");

    assert!(list_titles_after(pool, cancel).await.is_empty());
}

#[sqlx::test]
async fn all_clear_update_removes_the_referenced_alert(pool: MySqlPool) {
    let update = CapMessage::new("b")
        .with_reference("Update", "a")
        .with("responseType", "AllClear");

    assert!(list_titles_after(pool, update).await.is_empty());
}

#[sqlx::test]
async fn exercise_does_not_cancel_a_real_alert(pool: MySqlPool) {
    let cancel = CapMessage::new("b")
        .with_reference("Cancel", "a")
        .with("status", "Exercise");

    assert_eq!(list_titles_after(pool, cancel).await, ["Warning a"]);
}

#[sqlx::test]
async fn update_under_the_same_identifier_replaces_itself(pool: MySqlPool) {
    let update = CapMessage::new("a")
        .with_reference("Update", "a")
        .with("sent", "2026-01-01T00:05:00Z")
        .with("headline", "Revised");

    assert_eq!(list_titles_after(pool, update).await, ["Revised"]);
}

#[sqlx::test]
async fn update_with_an_unknown_area_does_not_clear_the_alert(pool: MySqlPool) {
    let update = CapMessage::new("b")
        .with_reference("Update", "a")
        .with_geocodes(&[("EMMA_ID", "PT001")]);

    assert_eq!(list_titles_after(pool, update).await, ["Warning a"]);
}

#[sqlx::test]
async fn identifier_of_a_cancelled_alert_can_be_used_again(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, CAP_FEED);
    app.publish_file(CapMessage::new("b").with_reference("Cancel", "a"))
        .await;

    app.publish_file(CapMessage::new("a").with("sent", "2026-01-01T05:00:00Z"))
        .await;

    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
}

#[sqlx::test]
async fn only_the_last_update_remains_in_every_order_of_arrival(pool: MySqlPool) {
    let chain = [
        CapMessage::new("a"),
        CapMessage::new("b").with_reference("Update", "a"),
        CapMessage::new("c").with_reference("Update", "b"),
    ];
    for (order_index, messages) in chain.iter().permutations(chain.len()).enumerate() {
        let feed = CAP_FEED.replace(
            "id = 'cap'",
            &format!("id = 'cap{order_index}'\nkeep_unlisted = true"),
        );
        let mut app = FeedApp::new(pool.clone(), &feed);

        for message in messages {
            app.remove_published_files();
            app.restart_jobs();
            app.publish_file(message).await;
        }

        assert_eq!(
            app.list_alert_titles(LISBON).await,
            ["Warning c"],
            "order {order_index}"
        );
    }
}

#[sqlx::test]
async fn successive_updates_with_unknown_areas_do_not_clear_the_alert(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, CAP_FEED);
    app.publish_file(CapMessage::new("a")).await;

    for (identifier, referenced_identifier) in [("b", "a"), ("c", "b")] {
        let update = CapMessage::new(identifier)
            .with_reference("Update", referenced_identifier)
            .with_geocodes(&[("EMMA_ID", "PT001")]);
        app.remove_published_files();
        app.publish_file(update).await;
    }

    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
}

#[sqlx::test]
async fn update_with_an_epicentre_and_an_unknown_area_does_not_clear_the_alert(pool: MySqlPool) {
    let area = "<circle>36,-11 0</circle><geocode><valueName>UGC</valueName><value>AKZ791</value></geocode>";
    let update = CapMessage::new("b")
        .with_reference("Update", "a")
        .with("area", area);

    assert_eq!(list_titles_after(pool, update).await, ["Warning a"]);
}

#[sqlx::test]
async fn id_of_a_replaced_alert_finds_the_update_of_the_same_phenomenon(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, CAP_FEED);
    let create_message = |identifier| {
        let flood_warning = CapMessage::new("of flooding")
            .with("event", "Flood")
            .with("severity", "Severe");
        CapMessage::new(identifier).with_info_of(flood_warning)
    };
    app.publish_file(create_message("1")).await;
    app.publish_file(create_message("2").with_reference("Update", "1"))
        .await;

    app.publish_file(create_message("3").with_reference("Update", "2"))
        .await;

    assert_eq!(app.get_json("/hazards/agency,1").await["id"], "agency,3");
    assert_eq!(
        app.get_json("/hazards/agency,1,1").await["id"],
        "agency,3,1"
    );
}

#[sqlx::test]
async fn id_of_a_cancelled_alert_does_not_find_an_unrelated_one(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, CAP_FEED);
    app.publish_file(CapMessage::new("a")).await;
    app.publish_file(CapMessage::new("b").with("area", PORTO_AREA))
        .await;

    app.publish_file(CapMessage::new("c").with_reference("Cancel", "a"))
        .await;

    app.server
        .get("/hazards/agency,a")
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn keep_unlisted_keeps_an_alert_that_leaves_the_feed(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, &format!("{CAP_FEED}keep_unlisted = true"));
    app.publish_file(CapMessage::new("a")).await;

    app.remove_published_files();
    app.poll_feeds().await;

    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
}
