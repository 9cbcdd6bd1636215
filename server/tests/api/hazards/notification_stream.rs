use std::time::Duration;

use axum_test::{TestResponse, TestServer, TestWebSocket, WsMessage};
use serde_json::Value;
use sqlx::MySqlPool;
use tokio::time::timeout;

use super::cap_message::{CapMessage, LISBON};
use super::feed_app::{CAP_FEED, FeedApp};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

async fn request_upgrade(server: &TestServer, token: &str) -> TestResponse {
    server
        .get_websocket("/notifications/stream")
        .add_header(
            "sec-websocket-protocol",
            format!("clearspell.v1, bearer.{token}"),
        )
        .await
}

async fn receive_title(socket: &mut TestWebSocket) -> Value {
    timeout(RECEIVE_TIMEOUT, socket.receive_json::<Value>())
        .await
        .unwrap()["title"]
        .take()
}

#[sqlx::test]
async fn selects_the_subprotocol_without_the_token(pool: MySqlPool) {
    let app = FeedApp::new(pool, "");

    let response = request_upgrade(&app.start_tcp_server(), &app.create_installation().await).await;

    response.assert_header("sec-websocket-protocol", "clearspell.v1");
}

#[sqlx::test]
async fn sends_the_backlog_and_then_only_new_notifications_from_any_replica(pool: MySqlPool) {
    let mut replica = FeedApp::new(pool.clone(), CAP_FEED);
    let token = replica.create_subscriber(LISBON).await;
    replica
        .publish_file(CapMessage::new("a").with("severity", "Extreme"))
        .await;
    let server = FeedApp::new(pool, CAP_FEED).start_tcp_server();

    let mut socket = request_upgrade(&server, &token)
        .await
        .into_websocket()
        .await;
    assert_eq!(receive_title(&mut socket).await, "Warning a");
    replica
        .publish_file(CapMessage::new("b").with("event", "Flood"))
        .await;
    assert_eq!(receive_title(&mut socket).await, "Warning b");
}

#[sqlx::test]
async fn closes_at_shutdown(pool: MySqlPool) {
    let app = FeedApp::new(pool, "");
    let server = app.start_tcp_server();
    let mut socket = request_upgrade(&server, &app.create_installation().await)
        .await
        .into_websocket()
        .await;

    app.state.shutdown.cancel();

    assert!(matches!(
        timeout(RECEIVE_TIMEOUT, socket.receive_message()).await,
        Ok(WsMessage::Close(_))
    ));
}

#[sqlx::test]
async fn limits_the_sockets_of_an_installation(pool: MySqlPool) {
    let app = FeedApp::new(pool, "");
    let server = app.start_tcp_server();
    let token = app.create_installation().await;
    let mut open_sockets = Vec::new();
    for _ in 0..8 {
        open_sockets.push(
            request_upgrade(&server, &token)
                .await
                .into_websocket()
                .await,
        );
    }

    request_upgrade(&server, &token)
        .await
        .assert_status_too_many_requests();
}
