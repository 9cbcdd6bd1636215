use axum::http::StatusCode;
use futures::future::join_all;
use serde_json::json;
use sqlx::MySqlPool;

use super::cap_message::{CapMessage, LISBON, PORTO};
use super::feed_app::{CAP_FEED, FeedApp};

/// A subscriber in Lisbon who subscribed while the default message `a` was in force.
async fn subscribe_during_warning(pool: MySqlPool) -> (FeedApp, String) {
    let mut app = FeedApp::new(pool, CAP_FEED);
    app.publish_file(CapMessage::new("a")).await;
    let token = app.create_subscriber(LISBON).await;
    (app, token)
}

async fn delete_subscription(app: &FeedApp, token: &str) -> StatusCode {
    app.server
        .delete("/subscriptions/home")
        .authorization_bearer(token)
        .await
        .status_code()
}

#[sqlx::test]
async fn new_subscription_gets_the_warning_in_force_also_when_repeated(pool: MySqlPool) {
    let (app, token) = subscribe_during_warning(pool).await;

    app.subscribe_location(&token, "home", LISBON)
        .await
        .assert_status_success();

    assert_eq!(app.receive_titles(&token).await, ["Warning a"]);
}

#[sqlx::test]
async fn subscriptions_concurrent_with_ingestion_all_get_the_warning(pool: MySqlPool) {
    let app = FeedApp::new(pool.clone(), CAP_FEED);
    let mut replica = FeedApp::new(pool, CAP_FEED);
    let create_subscribers = async || {
        for _ in 0..10 {
            app.create_subscriber(LISBON).await;
        }
    };

    tokio::join!(
        create_subscribers(),
        create_subscribers(),
        create_subscribers(),
        replica.publish_file(CapMessage::new("a"))
    );

    assert_eq!(app.count_rows("alert_outbox").await, 30);
}

#[sqlx::test]
async fn subscribing_again_does_not_repeat_a_notification(pool: MySqlPool) {
    let (app, token) = subscribe_during_warning(pool).await;
    app.receive_titles(&token).await;

    delete_subscription(&app, &token).await;
    app.subscribe_location(&token, "imported", LISBON).await;

    assert!(app.receive_titles(&token).await.is_empty());
}

#[sqlx::test]
async fn moving_out_of_a_warning_withdraws_its_notification(pool: MySqlPool) {
    let (app, token) = subscribe_during_warning(pool).await;

    app.subscribe_location(&token, "home", PORTO).await;

    assert!(app.receive_titles(&token).await.is_empty());
}

#[sqlx::test]
async fn official_alerts_can_be_turned_off(pool: MySqlPool) {
    let (mut app, token) = subscribe_during_warning(pool).await;

    app.put_subscription(
        &token,
        "home",
        json!({"lat": LISBON.0, "lon": LISBON.1, "official": false}),
    )
    .await;
    app.publish_file(CapMessage::new("b")).await;

    assert!(app.receive_titles(&token).await.is_empty());
}

#[sqlx::test]
async fn installation_cannot_affect_another_with_the_same_ids(pool: MySqlPool) {
    let (app, token) = subscribe_during_warning(pool).await;
    let other_token = app.create_subscriber(LISBON).await;

    app.receive_titles(&other_token).await;
    delete_subscription(&app, &other_token).await;

    assert_eq!(app.receive_titles(&token).await, ["Warning a"]);
}

#[sqlx::test]
async fn acknowledging_an_unknown_notification_stores_nothing(pool: MySqlPool) {
    let (app, token) = subscribe_during_warning(pool).await;

    app.acknowledge_notifications(&token, &json!([{"id": "0000000000000001-3"}]))
        .await;

    assert_eq!(app.count_rows("acknowledgements").await, 0);
}

#[sqlx::test]
async fn every_route_requires_a_valid_token(pool: MySqlPool) {
    let app = FeedApp::new(pool, "");
    for request in [
        app.server.put("/subscriptions/home"),
        app.server.delete("/subscriptions/home"),
        app.server.get("/notifications"),
        app.server.get("/notifications/stream"),
        app.server.post("/notifications/acknowledgements"),
    ] {
        request
            .authorization_bearer("unknown")
            .await
            .assert_json_contains(&json!({"status": 401}));
    }
}

#[sqlx::test]
async fn names_an_invalid_setting(pool: MySqlPool) {
    let app = FeedApp::new(pool, "");
    let token = app.create_installation().await;
    for (location_id, lat, lightning_km, expected_detail) in [
        ("home", 91, 10, "lat must be between -90 and 90, got 91"),
        (
            "home",
            0,
            51,
            "lightningKm must be between 1 and 50, got 51",
        ),
        ("my.home", 0, 10, "locationId must be 1 to 64 letters"),
    ] {
        let settings = json!({"lat": lat, "lon": 0, "official": true, "lightningKm": lightning_km});

        let response = app.put_subscription(&token, location_id, settings).await;

        response.assert_status_bad_request();
        response.assert_text_contains(expected_detail);
    }
}

#[sqlx::test]
async fn rejects_a_subscription_over_the_limit_but_not_a_change(pool: MySqlPool) {
    let app = FeedApp::new(pool, "");
    let token = app.create_installation().await;
    for index in 0..100 {
        app.subscribe_location(&token, &index.to_string(), LISBON)
            .await;
    }

    app.subscribe_location(&token, "100", LISBON)
        .await
        .assert_text_contains("at most 100 subscriptions");
    app.subscribe_location(&token, "99", PORTO)
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn limits_the_write_rate_of_each_installation(pool: MySqlPool) {
    let app = FeedApp::new(pool, "");
    let token = app.create_installation().await;

    let responses =
        join_all((0..600).map(|_| app.put_subscription(&token, "home", json!({})))).await;

    assert!(
        responses
            .iter()
            .any(|response| response.status_code() == 429)
    );
    assert_eq!(
        delete_subscription(&app, &app.create_installation().await).await,
        204
    );
}

#[sqlx::test]
async fn limits_registrations_per_client_behind_a_trusted_proxy(pool: MySqlPool) {
    let server = FeedApp::new(pool, "trusted_proxies = ['127.0.0.1']").start_tcp_server();
    let register_from = async |address| {
        server
            .post("/installations")
            .add_header("x-forwarded-for", address)
            .await
            .status_code()
    };
    for _ in 0..125 {
        register_from("192.0.2.1").await;
    }

    assert_eq!(register_from("192.0.2.1").await, 429);
    assert_eq!(register_from("192.0.2.2").await, 201);
}

#[sqlx::test]
async fn only_an_inactive_installation_expires(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, "");
    let active_token = app.create_subscriber(LISBON).await;
    let inactive_token = app.create_subscriber(LISBON).await;
    app.set_time("2026-03-01T00:00:00Z");
    app.list_notifications(&active_token).await;

    app.set_time("2026-04-02T00:00:00Z");
    app.poll_feeds().await;

    assert_eq!(delete_subscription(&app, &active_token).await, 204);
    assert_eq!(delete_subscription(&app, &inactive_token).await, 401);
}
