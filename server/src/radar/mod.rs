//! Radar composites: ingestion, storage, the nowcast, and one timeline over all feeds.

mod config;
pub mod decoding;
mod feed;
mod feed_files;
mod filters;
mod frame;
mod ingest;
pub mod nowcast;
mod point_nowcast;
mod precipitation;
mod publish;
mod selection;
mod snow;
mod store;
mod stored_frame;
mod timeline;

use std::io;
use std::sync::Arc;

use jiff::SignedDuration;

pub use self::config::{RadarFeedConfig, RadarFormat};
pub use self::feed::{FrameKey, RadarFeed};
pub use self::frame::{CellWindow, Frame, sample_frame};
pub use self::ingest::create_radar_jobs;
pub use self::point_nowcast::{Nowcast, read_point_nowcast};
pub use self::precipitation::Precipitation;
pub use self::snow::MAX_SNOW_TEMPERATURE;
pub use self::timeline::{Timeline, TimelinePart, sample_mosaic};

use self::store::FeedStore;
use crate::config::Config;
use crate::forecast::StoreError;
use crate::grid::ProjectionError;
use crate::sources::{BucketListingError, SourceError};

/// How far back the timeline reaches.
const HISTORY_DURATION: SignedDuration = SignedDuration::from_hours(2);
/// A feed whose newest frame is older has stopped. OPERA's is up to 25 minutes old in normal
/// operation.
const MAX_FRAME_AGE: SignedDuration = SignedDuration::from_mins(30);

#[derive(Debug, thiserror::Error)]
pub enum RadarError {
    #[error(transparent)]
    Source(#[from] SourceError),
    #[error(transparent)]
    BucketListing(#[from] BucketListingError),
    #[error("cannot decode {name}")]
    Decode {
        name: String,
        source: decoding::DecodeError,
    },
    #[error("the feed has no frame from the last {} minutes", MAX_FRAME_AGE.as_mins())]
    NoCurrentFrame,
    #[error("cannot access the radar frames in the data directory")]
    Store(#[from] io::Error),
    #[error("cannot read the model temperature")]
    Temperature(#[from] StoreError),
    #[error(transparent)]
    Projection(#[from] ProjectionError),
    #[error(transparent)]
    Task(#[from] tokio::task::JoinError),
}

/// The configured feeds, in their order of precedence.
pub fn open_radar_feeds(config: &Config) -> Arc<[Box<dyn RadarFeed>]> {
    (config.radar_feeds.iter())
        .map(|feed| Box::new(FeedStore::new(&config.data_directory, feed)) as Box<dyn RadarFeed>)
        .collect()
}
