//! The job that polls one radar feed.

use std::time::Duration;

use futures::FutureExt;
use futures::future::BoxFuture;
use itertools::Itertools;
use jiff::{SignedDuration, Timestamp};
use tokio::task::spawn_blocking;

use super::decoding::decode_file;
use super::feed::find_current_time;
use super::feed_files::{FeedFile, FeedReader, FileListing};
use super::publish::{Observation, publish_observation};
use super::selection::select_times_to_ingest;
use super::store::FeedStore;
use super::{RadarError, RadarFeed, RadarFeedConfig};
use crate::grid::Raster;
use crate::jobs::{Job, JobError};
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(60);
/// How far a feed's precipitation types can lag behind its rates before they count as stopped.
const MAX_TYPE_DELAY: SignedDuration = SignedDuration::from_mins(4);

struct RadarIngestJob {
    state: AppState,
    config: RadarFeedConfig,
    reader: FeedReader,
    store: FeedStore,
}

pub fn create_radar_jobs(state: &AppState) -> Vec<Box<dyn Job>> {
    let create_job = |config: &RadarFeedConfig| -> Box<dyn Job> {
        Box::new(RadarIngestJob {
            state: state.clone(),
            config: config.clone(),
            reader: FeedReader::new(config.clone(), state.source_client.clone()),
            store: FeedStore::new(&state.config.data_directory, config),
        })
    };
    state.config.radar_feeds.iter().map(create_job).collect()
}

impl RadarIngestJob {
    /// A file that fails does not stop the others; the error of the last such file is returned.
    async fn ingest_new_frames(&mut self) -> Result<(), RadarError> {
        let now = self.state.clock.now();
        let store = self.store.clone();
        let stored_times = spawn_blocking(move || {
            store.remove_expired_frames(now)?;
            store.list_observation_times()
        })
        .await??;

        let mut listing = self.reader.list_files(now).await?;
        let times = select_times_to_ingest(&list_complete_times(&listing), now);
        let current_time = find_current_time(&times, now);
        for time in times
            .into_iter()
            .filter(|time| !stored_times.contains(time))
        {
            let result = self
                .ingest_frame(&listing, time, current_time == Some(time))
                .await;
            listing.errors.extend(result.err());
        }
        match listing.errors.pop() {
            Some(error) => Err(error),
            None if current_time.is_none() => Err(RadarError::NoCurrentFrame),
            None => Ok(()),
        }
    }

    async fn ingest_frame(
        &self,
        listing: &FileListing,
        time: Timestamp,
        needs_nowcast: bool,
    ) -> Result<(), RadarError> {
        let rates = self.decode_raster(&listing.rates[&time]).await?;
        let mut observation = Observation {
            time,
            rates,
            precipitation_types: None,
        };
        // The rates are published also if their types are unreadable.
        let mut type_result = Ok(());
        if let Some(file) = listing.precipitation_types.get(&time) {
            match self.decode_raster(file).await {
                Ok(types) => observation.precipitation_types = Some(types),
                Err(error) => type_result = Err(error),
            }
        }
        let (store, providers) = (self.store.clone(), self.state.providers.clone());
        spawn_blocking(move || publish_observation(&store, &providers, observation, needs_nowcast))
            .await??;
        type_result
    }

    async fn decode_raster(&self, file: &FeedFile) -> Result<Raster, RadarError> {
        let (format, encoding) = (self.config.format, self.config.encoding);
        self.reader
            .parse_file(file, move |bytes| decode_file(format, encoding, bytes))
            .await
    }
}

/// The times of the rate files, without those whose precipitation type is about to be published.
fn list_complete_times(listing: &FileListing) -> Vec<Timestamp> {
    let mut times = listing.rates.keys().copied().collect_vec();
    if let Some(&newest_type_time) = listing.precipitation_types.keys().next_back() {
        times.retain(|&time| time <= newest_type_time || time > newest_type_time + MAX_TYPE_DELAY);
    }
    times
}

impl Job for RadarIngestJob {
    fn id(&self) -> String {
        format!("radar/{}", self.config.id)
    }

    fn interval(&self) -> Duration {
        POLL_INTERVAL
    }

    fn run(&mut self) -> BoxFuture<'_, Result<(), JobError>> {
        async { Ok(self.ingest_new_frames().await?) }.boxed()
    }
}
