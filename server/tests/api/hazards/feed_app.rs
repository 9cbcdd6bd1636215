use std::fmt::Display;
use std::fs;
use std::net::SocketAddr;
use std::ops::Deref;
use std::path::PathBuf;

use axum_test::{TestResponse, TestServer};
use clearspell_server::http::create_router;
use clearspell_server::jobs::{JobRunner, create_jobs};
use serde_json::{Value, json};
use sqlx::MySqlPool;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, ResponseTemplate};

use crate::support::TestApp;

pub const CAP_FEED: &str =
    "[[hazard_feeds]]\nid = 'cap'\nformat = 'cap'\npath = 'feed'\ncoverage = ['-10,36,-6,43']\n";

/// A `TestApp` with its jobs, and with an empty directory named `feed`.
pub struct FeedApp {
    app: TestApp,
    job_runner: JobRunner,
    published_count: usize,
}

impl Deref for FeedApp {
    type Target = TestApp;

    fn deref(&self) -> &TestApp {
        &self.app
    }
}

impl FeedApp {
    pub fn new(pool: MySqlPool, config_sections: &str) -> Self {
        let app = TestApp::with_config(pool, config_sections);
        let job_runner = JobRunner::new(&app.state, create_jobs(&app.state));
        let feed_app = Self {
            app,
            job_runner,
            published_count: 0,
        };
        fs::create_dir(feed_app.resolve_path("feed")).unwrap();
        feed_app
    }

    /// The same application on a loopback port, for WebSockets and peer addresses.
    pub fn start_tcp_server(&self) -> TestServer {
        let service =
            create_router(self.state.clone()).into_make_service_with_connect_info::<SocketAddr>();
        TestServer::builder().http_transport().build(service)
    }

    pub fn resolve_path(&self, relative_path: &str) -> PathBuf {
        self.state
            .config
            .data_directory
            .with_file_name(relative_path)
    }

    pub fn write_file(&self, relative_path: &str, content: impl Display) {
        fs::write(self.resolve_path(relative_path), content.to_string()).unwrap();
    }

    /// Returns the ids of the jobs that failed.
    pub async fn poll_feeds(&mut self) -> Vec<String> {
        self.job_runner.run_all_once().await
    }

    /// Discards what the jobs hold in memory.
    pub fn restart_jobs(&mut self) {
        self.job_runner = JobRunner::new(&self.state, create_jobs(&self.state));
    }

    /// Adds a file to the `feed` directory and polls.
    pub async fn publish_file(&mut self, content: impl Display) {
        self.published_count += 1;
        self.write_file(&format!("feed/{}", self.published_count), content);
        assert_eq!(self.poll_feeds().await, [""; 0]);
    }

    pub fn remove_published_files(&self) {
        fs::remove_dir_all(self.resolve_path("feed")).unwrap();
        fs::create_dir(self.resolve_path("feed")).unwrap();
    }

    pub async fn get_json(&self, path_and_query: &str) -> Value {
        self.server
            .get(path_and_query)
            .expect_success()
            .await
            .json()
    }

    pub async fn get_hazards_at(&self, (lat, lon): (f64, f64)) -> Value {
        self.get_json(&format!("/hazards?bbox={lon},{lat},{lon},{lat}"))
            .await
    }

    pub async fn list_alert_titles(&self, position: (f64, f64)) -> Vec<String> {
        list_strings(&self.get_hazards_at(position).await["hazards"], "title")
    }

    pub async fn get_alert_coverage(&self, position: (f64, f64)) -> Value {
        self.get_hazards_at(position).await["coverage"]["alert"]["status"].take()
    }

    /// Returns the installation's token.
    pub async fn create_installation(&self) -> String {
        let credentials: Value = self.server.post("/installations").await.json();
        credentials["token"].as_str().unwrap().to_owned()
    }

    /// Returns the token of a new installation that has subscribed to `position` as `home`.
    pub async fn create_subscriber(&self, position: (f64, f64)) -> String {
        let token = self.create_installation().await;
        self.subscribe_location(&token, "home", position)
            .await
            .assert_status_success();
        token
    }

    pub async fn subscribe_location(
        &self,
        token: &str,
        location_id: &str,
        (lat, lon): (f64, f64),
    ) -> TestResponse {
        self.put_subscription(
            token,
            location_id,
            json!({"lat": lat, "lon": lon, "official": true, "lightningKm": 20}),
        )
        .await
    }

    pub async fn put_subscription(
        &self,
        token: &str,
        location_id: &str,
        settings: Value,
    ) -> TestResponse {
        self.server
            .put(&format!("/subscriptions/{location_id}"))
            .authorization_bearer(token)
            .json(&settings)
            .await
    }

    pub async fn list_notifications(&self, token: &str) -> Value {
        let request = self
            .server
            .get("/notifications")
            .authorization_bearer(token);
        request.expect_success().await.json::<Value>()["notifications"].take()
    }

    pub async fn acknowledge_notifications(&self, token: &str, notifications: &Value) {
        self.server
            .post("/notifications/acknowledgements")
            .authorization_bearer(token)
            .json(&json!({"ids": list_strings(notifications, "id")}))
            .expect_success()
            .await;
    }

    /// Acknowledges the pending notifications and returns their titles.
    pub async fn receive_titles(&self, token: &str) -> Vec<String> {
        let notifications = self.list_notifications(token).await;
        self.acknowledge_notifications(token, &notifications).await;
        list_strings(&notifications, "title")
    }

    pub async fn count_rows(&self, table_name: &'static str) -> i64 {
        let sql = sqlx::AssertSqlSafe(format!("SELECT COUNT(*) FROM {table_name}"));
        sqlx::query_scalar(sql)
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }
}

/// The value of `field_name` in each element of `array`.
pub fn list_strings(array: &Value, field_name: &str) -> Vec<String> {
    let elements = array.as_array().unwrap().iter();
    elements
        .map(|element| element[field_name].as_str().unwrap().to_owned())
        .collect()
}

pub async fn serve_text(server: &MockServer, url_path: &str, content: impl Display) {
    let response = ResponseTemplate::new(200).set_body_string(content.to_string());
    Mock::given(path(url_path))
        .respond_with(response)
        .mount(server)
        .await;
}

pub async fn list_requested_paths(server: &MockServer) -> Vec<String> {
    let requests = server.received_requests().await.unwrap();
    requests
        .iter()
        .map(|request| request.url.path().to_owned())
        .collect()
}
