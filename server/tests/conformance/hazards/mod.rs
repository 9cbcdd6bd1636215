//! The values that `hazards/SOURCES.md` and `lightning/SOURCES.md` list for their files.

mod cap_chains;
mod cap_indexes;
mod cap_messages;
mod events;
#[expect(dead_code, reason = "the API tests use the other methods")]
#[path = "../../api/hazards/feed_app.rs"]
mod feed_app;
mod lightning;

use std::fs;

use clearspell_server::hazards::cap::{CapDocument, parse_cap_document};
use serde_json::Value;
use sqlx::MySqlPool;

use self::feed_app::FeedApp;
use crate::support::get_sample_path;

const WORLD: &str = "-180,-90,180,90";

/// `more_config` follows the keys of the feed.
fn create_app(pool: MySqlPool, format: &str, more_config: &str) -> FeedApp {
    let config = format!(
        "[[hazard_feeds]]\nid = 'feed'\nformat = '{format}'\npath = 'feed'\ncoverage = ['{WORLD}']\n{more_config}"
    );
    FeedApp::new(pool, &config)
}

fn read_sample(file_name: &str) -> String {
    fs::read_to_string(get_sample_path("hazards").join(file_name)).unwrap()
}

fn parse_cap_sample(file_name: &str) -> CapDocument {
    parse_cap_document(read_sample(file_name).as_bytes()).unwrap()
}

impl FeedApp {
    /// Sets the clock to the message's `sent` first.
    async fn publish_cap_sample(&mut self, file_name: &str) {
        let text = read_sample(file_name);
        let document = roxmltree::Document::parse(text.trim_start()).unwrap();
        let sent = document
            .descendants()
            .find(|node| node.has_tag_name("sent"));
        self.set_time(sent.unwrap().text().unwrap());
        self.publish_file(&text).await;
    }

    async fn list_all_hazards(&self) -> Vec<Value> {
        let response = self.get_json(&format!("/hazards?bbox={WORLD}")).await;
        response["hazards"].as_array().unwrap().clone()
    }

    /// The severity, start and end of each hazard.
    async fn list_summaries(&self) -> Vec<[Value; 3]> {
        let hazards = self.list_all_hazards().await.into_iter();
        hazards
            .map(|mut hazard| ["severity", "start", "end"].map(|name| hazard[name].take()))
            .collect()
    }

    async fn is_covered(&self, position: (f64, f64)) -> bool {
        !self.list_alert_titles(position).await.is_empty()
    }
}
