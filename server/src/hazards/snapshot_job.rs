//! Ingestion of the feeds whose every poll replaces the previous one: GDACS, USGS and FIRMS.

use std::collections::HashMap;
use std::time::Duration;

use bytes::Bytes;
use futures::future::BoxFuture;
use sqlx::MySqlConnection;
use tokio::task::spawn_blocking;

use super::store::{self, NewHazard};
use super::{Area, HazardDetails, HazardFeedConfig, HazardRecord, fire_store, firms};
use crate::database::begin_read_committed;
use crate::feeds::{
    CachedDownload, Entries, FeedStatus, MAX_DOCUMENT_BYTES, ParseError, compute_digest,
    compute_key, find_feed_status, save_feed_status,
};
use crate::jobs::{Job, JobError};
use crate::sources::{SourceLocation, list_files, read_file};
use crate::state::AppState;

type Parser<T> = fn(&[u8]) -> Result<Entries<T>, ParseError>;

pub enum SnapshotFormat {
    Events(Parser<HazardDetails>),
    FireDetections,
}

pub struct SnapshotJob {
    state: AppState,
    feed: HazardFeedConfig,
    format: SnapshotFormat,
    download: CachedDownload,
}

impl SnapshotJob {
    pub fn new(state: &AppState, feed: &HazardFeedConfig, format: SnapshotFormat) -> Self {
        Self {
            state: state.clone(),
            feed: feed.clone(),
            format,
            download: CachedDownload::default(),
        }
    }

    async fn poll_feed(&mut self) -> Result<(), JobError> {
        let documents = self.read_documents().await?;
        let digests: Vec<i64> = documents
            .iter()
            .map(|document| compute_digest(document))
            .collect();
        let content_digest = Some(compute_key(&digests));
        let feed_id = self.id();
        let previous_status = find_feed_status(&self.state.pool, &feed_id).await?;

        let mut transaction = begin_read_committed(&self.state.pool).await?;
        let is_complete = match (previous_status, &self.format) {
            (Some(status), _) if status.content_digest == content_digest => status.is_complete,
            (_, SnapshotFormat::Events(parser)) => {
                let events = parse_documents(documents, *parser).await?;
                replace_events(&mut transaction, &feed_id, events.items).await?;
                events.is_complete
            }
            (_, SnapshotFormat::FireDetections) => {
                let detections = parse_documents(documents, firms::parse_firms_feed).await?;
                fire_store::replace_fire_detections(&mut transaction, &feed_id, &detections.items)
                    .await?;
                detections.is_complete
            }
        };
        let status = FeedStatus {
            feed_id,
            updated_at: self.state.clock.now(),
            is_complete,
            content_digest,
        };
        save_feed_status(&mut transaction, &status).await?;
        Ok(transaction.commit().await?)
    }

    async fn read_documents(&mut self) -> Result<Vec<Bytes>, JobError> {
        match self.feed.location.clone() {
            SourceLocation::Url(url) => Ok(vec![
                self.download
                    .refresh_body(&self.state.source_client, &url)
                    .await?,
            ]),
            SourceLocation::Path(path) => {
                spawn_blocking(move || {
                    let file_paths = list_files(&path)?;
                    if file_paths.is_empty() {
                        return Err(format!("{} contains no files", path.display()).into());
                    }
                    file_paths
                        .iter()
                        .map(|file_path| Ok(read_file(file_path, MAX_DOCUMENT_BYTES)?.into()))
                        .collect()
                })
                .await?
            }
        }
    }
}

impl Job for SnapshotJob {
    fn id(&self) -> String {
        self.feed.qualified_id()
    }

    fn interval(&self) -> Duration {
        self.feed.interval()
    }

    fn run(&mut self) -> BoxFuture<'_, Result<(), JobError>> {
        Box::pin(self.poll_feed())
    }
}

async fn parse_documents<T: Send + 'static>(
    documents: Vec<Bytes>,
    parser: Parser<T>,
) -> Result<Entries<T>, JobError> {
    spawn_blocking(move || {
        let mut entries = Entries::default();
        for document in documents {
            entries.append(parser(&document)?);
        }
        Ok(entries)
    })
    .await?
}

/// Writes only the differences, because most events are unchanged between polls.
async fn replace_events(
    connection: &mut MySqlConnection,
    feed_id: &str,
    events: Vec<HazardDetails>,
) -> sqlx::Result<()> {
    let mut new_events: HashMap<i64, HazardDetails> = events
        .into_iter()
        .map(|details| (compute_key(&(feed_id, &details)), details))
        .collect();
    let mut removed_keys = Vec::new();
    for key in store::list_hazard_keys(connection, feed_id)
        .await?
        .into_keys()
    {
        if new_events.remove(&key).is_none() {
            removed_keys.push(key);
        }
    }
    let new_hazards: Vec<NewHazard> = new_events
        .into_iter()
        .map(|(key, details)| {
            NewHazard::new(HazardRecord {
                key,
                feed_id: feed_id.to_owned(),
                details,
                area: Area::default(),
            })
        })
        .collect();
    store::delete_hazards(connection, &removed_keys).await?;
    store::insert_hazards(connection, &new_hazards).await
}
