use std::collections::HashSet;
use std::sync::{Arc, Mutex};

use clearspell_server::config::Config;
use clearspell_server::hazards::{Severity, list_hazards};
use clearspell_server::jobs::{JobRunner, create_jobs};
use clearspell_server::lightning::list_strikes;
use clearspell_server::state::AppState;

use super::*;

/// About 1000 km around Lisbon, Fiji and the South Pole.
const BOUNDING_BOXES: [&str; 3] = ["-15,34,-3,44", "175,-22,-175,-12", "-180,-90,180,-85"];

/// One test, because ingesting the world takes seconds.
#[sqlx::test(migrations = "../migrations")]
async fn every_region_has_current_samples_of_every_kind(pool: MySqlPool) {
    let directory = tempfile::tempdir().unwrap();
    let config_text = format!("data_directory = 'data'\n{FEED_CONFIG}");
    let config = Config::from_toml(&config_text, directory.path()).unwrap();
    let now = Arc::new(Mutex::new(Timestamp::constant(1_767_225_600, 0)));
    let clock_time = Arc::clone(&now);
    let clock = Clock::new(move || *clock_time.lock().unwrap());
    let state = AppState::new(config, pool, clock.clone()).unwrap();
    let mut job = SampleHazardJob::new(directory.path(), clock);
    job.run().await.unwrap();

    *now.lock().unwrap() += SignedDuration::from_mins(1500);
    job.run().await.unwrap();
    JobRunner::new(&state, create_jobs(&state))
        .run_all_once()
        .await;

    for text in BOUNDING_BOXES {
        let bounding_box = text.parse().unwrap();
        let hazards = list_hazards(&state, bounding_box, None)
            .await
            .unwrap()
            .hazards;
        let kinds: HashSet<_> = hazards.iter().map(|hazard| hazard.kind).collect();
        let severe_count = hazards.partition_point(|hazard| hazard.severity >= Severity::Severe);
        let lightning = serde_json::json!(list_strikes(&state, bounding_box).await.unwrap());
        assert_eq!(kinds.len(), 5, "{text}");
        assert!(
            hazards
                .iter()
                .all(|hazard| hazard.title.starts_with("Sample "))
        );
        assert!(severe_count * 4 < hazards.len(), "{text}: {severe_count}");
        assert!(lightning["strikes"][0].is_object(), "{text}");
        assert_eq!(lightning["coverage"]["status"], "current");
    }
}
