//! Deletes inactive installations, expired rows and the data of feeds that are no longer configured.

use std::time::Duration;

use futures::future::BoxFuture;
use jiff::SignedDuration;

use super::{lightning_outbox, outbox_lock};
use crate::feeds::{delete_feed_data, list_feed_statuses};
use crate::jobs::{Job, JobError, JobScope};
use crate::lightning;
use crate::state::AppState;

const INSTALLATION_RETENTION: SignedDuration = SignedDuration::from_hours(90 * 24);
/// A warning that lasts longer than this notifies again.
const ACKNOWLEDGEMENT_RETENTION: SignedDuration = SignedDuration::from_hours(90 * 24);
/// During a rolling deployment, another replica can have a feed that this one lacks.
const REMOVED_FEED_RETENTION: SignedDuration = SignedDuration::from_hours(24);

pub struct RetentionJob(pub AppState);

impl Job for RetentionJob {
    fn id(&self) -> String {
        "maintenance/retention".to_owned()
    }

    fn interval(&self) -> Duration {
        Duration::from_mins(10)
    }

    /// It is not a source for `/health` to list, and the outbox lock already orders replicas.
    fn scope(&self) -> JobScope {
        JobScope::Process
    }

    fn run(&mut self) -> BoxFuture<'_, Result<(), JobError>> {
        Box::pin(delete_expired_rows(&self.0))
    }
}

async fn delete_expired_rows(state: &AppState) -> Result<(), JobError> {
    let now = state.clock.now();
    let compute_cutoff = |retention: SignedDuration| (now - retention).as_millisecond();
    let feed_ids = state.config.list_feed_ids();
    let feed_statuses = list_feed_statuses(&state.pool).await?;

    let (mut transaction, _writer_guard) = outbox_lock::begin_exclusive_transaction(state).await?;
    for query in [
        sqlx::query!(
            "DELETE FROM installations WHERE last_seen_at < ?",
            compute_cutoff(INSTALLATION_RETENTION)
        ),
        sqlx::query!(
            "DELETE FROM acknowledgements WHERE acknowledged_at < ?",
            compute_cutoff(ACKNOWLEDGEMENT_RETENTION)
        ),
        sqlx::query!(
            "DELETE FROM lightning_outbox WHERE created_at < ?",
            compute_cutoff(lightning_outbox::COOLDOWN)
        ),
        sqlx::query!(
            "DELETE FROM lightning_strikes WHERE struck_at < ?",
            compute_cutoff(lightning::RETENTION)
        ),
        sqlx::query!(
            "DELETE FROM hazards WHERE expires_at <= ?",
            now.as_millisecond()
        ),
    ] {
        query.execute(&mut *transaction).await?;
    }
    for status in feed_statuses {
        if !feed_ids.contains(&status.feed_id) && status.updated_at < now - REMOVED_FEED_RETENTION {
            delete_feed_data(&mut transaction, &status.feed_id).await?;
        }
    }
    Ok(transaction.commit().await?)
}
