//! The production binary from end to end, killed between a delivery and its acknowledgement.

use std::fs;
use std::path::Path;
use std::process::Stdio;
use std::time::Duration;

use futures::StreamExt;
use jiff::Timestamp;
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::{ConnectOptions, MySqlPool};
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::ClientRequestBuilder;

use super::cap_message::{CapMessage, LISBON};
use super::feed_app::CAP_FEED;

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(60);

struct ServerProcess {
    child: Child,
    address: String,
}

impl ServerProcess {
    async fn start(pool: &MySqlPool, directory: &Path) -> Self {
        let mut child = Command::new(env!("CARGO_BIN_EXE_clearspell-server"))
            .args(["serve", "--listen-address", "127.0.0.1:0"])
            .env(
                "DATABASE_URL",
                pool.connect_options().to_url_lossy().as_str(),
            )
            .env("CLEARSPELL_CONFIG_PATH", directory.join("config.toml"))
            .env("RUST_LOG", "info")
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let mut log_lines = BufReader::new(child.stderr.as_mut().unwrap()).lines();
        let address = loop {
            let line = log_lines
                .next_line()
                .await
                .unwrap()
                .expect("the server exited before listening");
            if let Some((_, address)) = line.split_once("listening on ") {
                break address.to_owned();
            }
        };
        Self { child, address }
    }

    async fn kill_and_restart(mut self, pool: &MySqlPool, directory: &Path) -> Self {
        self.child.kill().await.unwrap();
        Self::start(pool, directory).await
    }

    /// Returns null for a response without a body.
    async fn send_request(&self, method: Method, path: &str, token: &str, body: Value) -> Value {
        let client = reqwest::Client::builder().no_proxy().build().unwrap();
        let request = client
            .request(method, format!("http://{}{path}", self.address))
            .bearer_auth(token)
            .header("content-type", "application/json")
            .body(body.to_string());
        let response = request.send().await.unwrap().error_for_status().unwrap();
        serde_json::from_slice(&response.bytes().await.unwrap()).unwrap_or_default()
    }

    async fn create_subscriber(&self) -> String {
        let credentials = self
            .send_request(Method::POST, "/installations", "", Value::Null)
            .await;
        let token = credentials["token"].as_str().unwrap();
        let settings = json!({"lat": LISBON.0, "lon": LISBON.1, "official": true});
        self.send_request(Method::PUT, "/subscriptions/home", token, settings)
            .await;
        token.to_owned()
    }

    async fn receive_first_notification(&self, token: &str) -> Value {
        let url = format!("ws://{}/notifications/stream", self.address);
        let request = ClientRequestBuilder::new(url.parse().unwrap())
            .with_sub_protocol("clearspell.v1")
            .with_sub_protocol(format!("bearer.{token}"));
        let (mut socket, _) = tokio_tungstenite::connect_async(request).await.unwrap();
        let message = timeout(RECEIVE_TIMEOUT, socket.next()).await.unwrap();
        serde_json::from_slice(&message.unwrap().unwrap().into_data()).unwrap()
    }

    async fn list_notifications(&self, token: &str) -> Value {
        self.send_request(Method::GET, "/notifications", token, Value::Null)
            .await["notifications"]
            .take()
    }
}

/// The binary uses the system clock, so the warning must expire in the real future.
fn write_warning(directory: &Path, identifier: &str, event_name: &str) {
    let expires = Timestamp::now() + Duration::from_hours(1);
    let message = CapMessage::new(identifier)
        .with("event", event_name)
        .with("expires", &expires.to_string());
    fs::write(
        directory.join(format!("feed/{identifier}.xml")),
        message.to_string(),
    )
    .unwrap();
}

#[sqlx::test]
async fn restart_in_mid_delivery_yields_exactly_one_notification(pool: MySqlPool) {
    let directory = tempfile::tempdir().unwrap();
    let directory = directory.path();
    fs::create_dir(directory.join("feed")).unwrap();
    fs::write(
        directory.join("config.toml"),
        format!("data_directory = 'data'\n{CAP_FEED}interval_seconds = 1"),
    )
    .unwrap();
    let server = ServerProcess::start(&pool, directory).await;
    let token = server.create_subscriber().await;

    write_warning(directory, "a", "Wind");
    let notification = server.receive_first_notification(&token).await;
    assert_eq!(notification["title"], "Warning a");

    let server = server.kill_and_restart(&pool, directory).await;
    assert_eq!(
        server.receive_first_notification(&token).await,
        notification
    );
    assert_eq!(
        server.list_notifications(&token).await,
        json!([notification])
    );
    server
        .send_request(
            Method::POST,
            "/notifications/acknowledgements",
            &token,
            json!({"ids": [notification["id"]]}),
        )
        .await;

    // The second warning proves that the restarted server has read the first one's file again.
    let server = server.kill_and_restart(&pool, directory).await;
    write_warning(directory, "b", "Flood");
    let next_notification = server.receive_first_notification(&token).await;
    assert_eq!(next_notification["title"], "Warning b");
    assert_eq!(
        server.list_notifications(&token).await,
        json!([next_notification])
    );
}
