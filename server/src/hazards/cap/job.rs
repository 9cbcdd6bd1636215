use std::time::Duration;

use futures::future::BoxFuture;
use tokio::task::spawn_blocking;

use super::changes::{Changes, Poll};
use super::message_log::MessageLog;
use super::reader::{CapReader, Listing};
use crate::alerts::{alert_outbox, outbox_lock};
use crate::feeds::{FeedStatus, save_feed_status};
use crate::hazards::boundaries::{BoundaryFiles, BoundarySource, NwsZones};
use crate::hazards::config::CapOptions;
use crate::hazards::{HazardFeedConfig, store};
use crate::jobs::{Job, JobError};
use crate::logging::format_error_chain;
use crate::state::AppState;

pub struct CapJob {
    state: AppState,
    feed: HazardFeedConfig,
    keep_unlisted: bool,
    reader: CapReader,
    boundary_source: BoundarySource,
}

impl CapJob {
    pub fn new(
        state: &AppState,
        feed: &HazardFeedConfig,
        options: &CapOptions,
        boundary_files: &BoundaryFiles,
    ) -> Self {
        Self {
            state: state.clone(),
            feed: feed.clone(),
            keep_unlisted: options.keep_unlisted,
            reader: CapReader::new(state, &feed.location),
            boundary_source: match &options.nws_zones_url {
                Some(url) => BoundarySource::NwsZones(Box::new(NwsZones::new(state, url))),
                None => BoundarySource::Files(boundary_files.clone()),
            },
        }
    }

    async fn poll_feed(&mut self) -> Result<(), JobError> {
        let listing = self.reader.read_listing().await?;
        let poll = self.create_poll(listing).await?;
        let boundaries = self
            .boundary_source
            .find_boundaries(poll.list_required_geocodes())
            .await;
        let (changes, poll) =
            spawn_blocking(move || (poll.compute_changes(&boundaries), poll)).await?;
        log_omissions(&poll, &changes);
        self.commit_changes(&poll, changes).await
    }

    async fn create_poll(&self, listing: Listing) -> sqlx::Result<Poll> {
        let feed_id = self.id();
        let now = self.state.clock.now();
        let mut connection = self.state.pool.acquire().await?;
        let stored_keys = store::list_hazard_keys(&mut connection, &feed_id).await?;
        let mut log = MessageLog::load(&mut connection, &feed_id).await?;
        log.record_messages(&listing.list_messages(), now);
        Ok(Poll {
            feed_id,
            listing,
            log,
            stored_keys,
            keep_unlisted: self.keep_unlisted,
            now,
        })
    }

    /// One transaction, so that a hazard is never stored without its notifications.
    async fn commit_changes(&self, poll: &Poll, changes: Changes) -> Result<(), JobError> {
        let status = FeedStatus {
            feed_id: self.id(),
            updated_at: poll.now,
            is_complete: poll.listing.errors.is_empty() && changes.unresolved_ids.is_empty(),
            content_digest: None,
        };
        let (mut transaction, _writer_guard) =
            outbox_lock::begin_exclusive_transaction(&self.state).await?;
        store::delete_hazards(&mut transaction, &changes.removed_keys).await?;
        store::insert_hazards(&mut transaction, &changes.new_hazards).await?;
        let records = changes
            .new_hazards
            .into_iter()
            .map(|hazard| hazard.record)
            .collect();
        alert_outbox::enqueue_new_alerts(&mut transaction, records).await?;
        poll.log.save(&mut transaction, &poll.feed_id).await?;
        save_feed_status(&mut transaction, &status).await?;
        Ok(transaction.commit().await?)
    }
}

impl Job for CapJob {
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

fn log_omissions(poll: &Poll, changes: &Changes) {
    if let Some(error) = poll.listing.errors.first() {
        tracing::warn!(
            feed_id = poll.feed_id,
            entry_count = poll.listing.errors.len(),
            first_error = format_error_chain(error.as_ref()),
            "skipped unreadable entries"
        );
    }
    if let Some(first_id) = changes.unresolved_ids.first() {
        tracing::warn!(
            feed_id = poll.feed_id,
            alert_count = changes.unresolved_ids.len(),
            first_id,
            "alerts have unresolved areas"
        );
    }
}
