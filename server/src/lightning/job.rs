use std::collections::HashSet;
use std::time::Duration;

use futures::future::BoxFuture;
use jiff::SignedDuration;

use super::reader::{LightningReader, StrikeBatch};
use super::{LightningFeedConfig, RETENTION, store};
use crate::alerts::{lightning_outbox, outbox_lock};
use crate::feeds::{DocumentReference, FeedStatus, find_feed_status, save_feed_status};
use crate::jobs::{Job, JobError};
use crate::state::AppState;

/// Producers publish a strike some minutes late, so each poll overlaps the previous one.
const POLL_OVERLAP: SignedDuration = SignedDuration::from_mins(10);
/// After a longer outage, reading everything would delay the newest strikes: GLM has 180 files an hour.
const MAX_CATCH_UP_PERIOD: SignedDuration = SignedDuration::from_mins(30);

pub fn create_lightning_jobs(state: &AppState) -> Vec<Box<dyn Job>> {
    let create_job = |feed: &LightningFeedConfig| -> Box<dyn Job> {
        Box::new(LightningJob {
            state: state.clone(),
            feed: feed.clone(),
            reader: LightningReader::new(state, feed),
            finished_documents: HashSet::new(),
        })
    };
    state
        .config
        .lightning_feeds
        .iter()
        .map(create_job)
        .collect()
}

struct LightningJob {
    state: AppState,
    feed: LightningFeedConfig,
    reader: LightningReader,
    finished_documents: HashSet<DocumentReference>,
}

impl LightningJob {
    async fn poll_feed(&mut self) -> Result<(), JobError> {
        let feed_id = self.id();
        let started_at = self.state.clock.now();
        let earliest_start = started_at - MAX_CATCH_UP_PERIOD;
        let period_start = find_feed_status(&self.state.pool, &feed_id)
            .await?
            .map_or(earliest_start, |status| {
                (status.updated_at.min(started_at) - POLL_OVERLAP).max(earliest_start)
            });
        let StrikeBatch {
            mut strikes,
            finished_documents,
        } = self
            .reader
            .read_batch(period_start..=started_at, &self.finished_documents)
            .await?;
        let now = self.state.clock.now();
        strikes
            .items
            .retain(|strike| (now - RETENTION..=now).contains(&strike.time));

        let (mut transaction, _writer_guard) =
            outbox_lock::begin_exclusive_transaction(&self.state).await?;
        store::insert_strikes(
            &mut transaction,
            &feed_id,
            &strikes.items,
            &self.state.config.list_feed_ids(),
        )
        .await?;
        lightning_outbox::enqueue_nearby_strikes(&mut transaction, &feed_id, strikes.items, now)
            .await?;
        let status = FeedStatus {
            feed_id,
            updated_at: started_at,
            is_complete: strikes.is_complete,
            content_digest: None,
        };
        save_feed_status(&mut transaction, &status).await?;
        transaction.commit().await?;
        self.finished_documents = finished_documents;
        Ok(())
    }
}

impl Job for LightningJob {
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
