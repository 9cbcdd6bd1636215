//! Finds what has become of a replaced alert. A notification still has the replaced alert's id, and
//! "not found" would tell its reader that the warning is over.

use itertools::Itertools;

use super::message_log::MessageLog;
use crate::feeds::compute_digest;
use crate::hazards::HazardRecord;
use crate::hazards::store::{self, HazardRow};
use crate::state::AppState;

/// The most severe alert in force that continues the alert `id` and has its event type.
pub async fn find_successor(state: &AppState, id: &str) -> sqlx::Result<Option<HazardRecord>> {
    let (message_id, alert_index) = split_alert_id(id);
    let message_key = compute_digest(message_id.as_bytes());
    let mut connection = state.pool.acquire().await?;
    let feed_ids = sqlx::query_scalar!(
        "SELECT feed_status.feed_id AS `feed_id: String` FROM feed_status
         STRAIGHT_JOIN cap_messages ON cap_messages.feed_id = feed_status.feed_id AND message_key = ?
         WHERE FIND_IN_SET(feed_status.feed_id, ?)",
        message_key,
        state.config.list_feed_ids().join(",")
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut successors = Vec::new();
    for feed_id in feed_ids {
        let log = MessageLog::load(&mut connection, &feed_id).await?;
        let later_keys = log.list_later_versions(message_key);
        let rows =
            store::list_message_rows(&mut connection, &feed_id, &later_keys, state.clock.now())
                .await?;
        let records: Vec<HazardRecord> = rows.into_iter().map(HazardRow::parse).try_collect()?;
        let event_type = log
            .get_episode(message_key, alert_index)
            .map(|episode| episode.event_type);
        successors.extend(
            records
                .into_iter()
                .filter(|record| Some(record.details.event_type) == event_type),
        );
    }
    Ok(successors
        .into_iter()
        .max_by_key(|record| record.details.severity))
}

/// An id is `sender,identifier`, followed by `,index` for all but the first alert of a message.
fn split_alert_id(id: &str) -> (&str, usize) {
    id.rsplit_once(',')
        .filter(|(message_id, _)| message_id.contains(','))
        .and_then(|(message_id, index)| Some((message_id, index.parse().ok()?)))
        .unwrap_or((id, 0))
}
