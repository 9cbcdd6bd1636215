use std::sync::{Arc, Mutex};

use axum_test::TestServer;
use clearspell_server::clock::Clock;
use clearspell_server::config::Config;
use clearspell_server::http::create_router;
use clearspell_server::state::AppState;
use jiff::Timestamp;
use sqlx::MySqlPool;
use tempfile::TempDir;

/// The server with a stopped clock, configured in a temporary directory.
pub struct TestApp {
    pub server: TestServer,
    pub state: AppState,
    /// The base of the configuration's relative paths.
    _directory: TempDir,
    now: Arc<Mutex<Timestamp>>,
}

impl TestApp {
    pub fn new(pool: MySqlPool) -> Self {
        Self::with_config(pool, "")
    }

    /// `config_sections` is TOML, such as a `[[providers]]` table.
    pub fn with_config(pool: MySqlPool, config_sections: &str) -> Self {
        let directory = tempfile::tempdir().unwrap();
        let config_text =
            format!("data_directory = 'data'\ndownloads.retry_delay_ms = 1\n{config_sections}");
        let config = Config::from_toml(&config_text, directory.path()).unwrap();
        let now = Arc::new(Mutex::new("2026-01-01T00:00:00Z".parse().unwrap()));
        let clock_time = Arc::clone(&now);
        let clock = Clock::new(move || *clock_time.lock().unwrap());
        let state = AppState::new(config, pool, clock).unwrap();
        Self {
            server: TestServer::new(create_router(state.clone())),
            state,
            _directory: directory,
            now,
        }
    }

    pub fn set_time(&self, time: &str) {
        *self.now.lock().unwrap() = time.parse().unwrap();
    }
}
