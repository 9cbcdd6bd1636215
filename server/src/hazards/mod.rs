//! Storms, official alerts, fires, floods and earthquakes: ingestion, storage and queries by box.

mod area;
mod boundaries;
pub mod cap;
mod config;
mod event_type;
mod fire_store;
mod firms;
mod gdacs;
mod language;
mod model;
mod query;
mod record;
mod response_size;
mod snapshot_job;
pub(crate) mod store;
mod usgs;

pub(crate) use area::{Area, DetailLevel};
pub use boundaries::BoundaryFileConfig;
pub use config::{HazardFeedConfig, HazardFormat};
pub use event_type::EventType;
pub use language::Language;
pub use model::{Hazard, HazardCoverage, HazardGeometry, HazardKind, HazardList, Severity};
pub use query::{find_hazard, list_hazards};
pub(crate) use record::{AlertIdentity, HazardDetails, HazardRecord, truncate_text};

use self::boundaries::BoundaryFiles;
use self::cap::CapJob;
use self::snapshot_job::{SnapshotFormat, SnapshotJob};
use crate::jobs::Job;
use crate::state::AppState;

pub fn create_hazard_jobs(state: &AppState) -> Vec<Box<dyn Job>> {
    let boundary_files = BoundaryFiles::new(state);
    let create_job = |feed: &HazardFeedConfig| -> Box<dyn Job> {
        let snapshot_format = match &feed.format {
            HazardFormat::Cap(options) => {
                return Box::new(CapJob::new(state, feed, options, &boundary_files));
            }
            HazardFormat::Gdacs {} => SnapshotFormat::Events(gdacs::parse_gdacs_feed),
            HazardFormat::Usgs {} => SnapshotFormat::Events(usgs::parse_usgs_feed),
            HazardFormat::Firms {} => SnapshotFormat::FireDetections,
        };
        Box::new(SnapshotJob::new(state, feed, snapshot_format))
    };
    state.config.hazard_feeds.iter().map(create_job).collect()
}
