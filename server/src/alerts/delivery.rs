//! Turns outbox rows into one notification per event, until the installation acknowledges it.

use std::cmp::Reverse;
use std::collections::HashMap;

use itertools::Itertools;
use sqlx::MySqlPool;
use sqlx::types::Json;

use super::{Notification, NotificationId, alert_outbox, lightning_outbox};
use crate::state::AppState;

/// One outbox row, as the notification for its location alone.
pub(super) struct OutboxEntry {
    pub installation_id: i64,
    pub feed_id: String,
    /// Entries that share any of these are one event.
    pub event_ids: Vec<i64>,
    pub notification: Notification,
}

/// Maps each installation that has pending notifications to them, most severe first.
pub async fn list_pending_notifications(
    state: &AppState,
    installation_ids: &[i64],
) -> sqlx::Result<HashMap<i64, Vec<Notification>>> {
    let now = state.clock.now();
    let feed_ids = state.config.list_feed_ids();
    let entries = list_outbox_entries(&state.pool, installation_ids).await?;
    let acknowledged_levels = list_acknowledged_levels(&state.pool, installation_ids).await?;
    let is_pending = |entry: &OutboxEntry| {
        entry.event_ids.iter().all(|&event_id| {
            acknowledged_levels.get(&(entry.installation_id, event_id))
                < Some(&entry.notification.id.escalation_level)
        })
    };
    Ok(entries
        .into_iter()
        .filter(|entry| entry.notification.expires_at > now && feed_ids.contains(&entry.feed_id))
        .into_group_map_by(|entry| entry.installation_id)
        .into_values()
        .flat_map(merge_entries_by_event)
        .filter(is_pending)
        .map(|entry| (entry.installation_id, entry.notification))
        .into_group_map())
}

/// Ignores the ids of events that are not in the installation's outbox, which bounds its rows.
pub async fn acknowledge_notifications(
    state: &AppState,
    installation_id: i64,
    ids: &[NotificationId],
) -> sqlx::Result<()> {
    let entries = list_outbox_entries(&state.pool, &[installation_id]).await?;
    let known_ids = ids.iter().filter(|id| {
        entries
            .iter()
            .any(|entry| entry.event_ids.contains(&id.event_id))
    });
    let levels_by_event = known_ids
        .map(|id| (id.event_id, id.escalation_level))
        .into_grouping_map()
        .max();
    for (event_id, escalation_level) in levels_by_event {
        sqlx::query!(
            "INSERT INTO acknowledgements (installation_id, event_id, escalation_level, acknowledged_at)
             VALUES (?, ?, ?, ?)
             ON DUPLICATE KEY UPDATE
                 escalation_level = GREATEST(escalation_level, VALUES(escalation_level)),
                 acknowledged_at = VALUES(acknowledged_at)",
            installation_id,
            event_id,
            escalation_level,
            state.clock.now().as_millisecond()
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(())
}

async fn list_outbox_entries(
    pool: &MySqlPool,
    installation_ids: &[i64],
) -> sqlx::Result<Vec<OutboxEntry>> {
    // One snapshot, or an update that commits between the queries would hide its alert.
    let mut transaction = pool.begin().await?;
    let mut entries = alert_outbox::list_entries(&mut transaction, installation_ids).await?;
    entries.extend(lightning_outbox::list_entries(&mut transaction, installation_ids).await?);
    transaction.commit().await?;
    Ok(entries)
}

/// Keyed by installation id and event id.
async fn list_acknowledged_levels(
    pool: &MySqlPool,
    installation_ids: &[i64],
) -> sqlx::Result<HashMap<(i64, i64), u8>> {
    let rows = sqlx::query!(
        "SELECT acknowledgements.installation_id, event_id, escalation_level
         FROM JSON_TABLE(?, '$[*]' COLUMNS (installation_id BIGINT PATH '$')) AS requested
         STRAIGHT_JOIN acknowledgements ON acknowledgements.installation_id = requested.installation_id",
        Json(installation_ids)
    )
    .fetch_all(pool)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| ((row.installation_id, row.event_id), row.escalation_level))
        .collect())
}

/// Keeps the most severe entry of each event, with every location that is at that level.
fn merge_entries_by_event(mut entries: Vec<OutboxEntry>) -> Vec<OutboxEntry> {
    entries.sort_by_cached_key(|OutboxEntry { notification, .. }| {
        (
            Reverse(notification.id.escalation_level),
            notification.start,
            notification.id.event_id,
            notification.location_ids.clone(),
        )
    });
    let mut events: Vec<OutboxEntry> = Vec::new();
    for entry in entries {
        let same_event = events.iter_mut().find(|event| {
            entry
                .event_ids
                .iter()
                .any(|event_id| event.event_ids.contains(event_id))
        });
        match same_event.map(|event| &mut event.notification) {
            None => events.push(entry),
            Some(notification)
                if notification.id.escalation_level == entry.notification.id.escalation_level =>
            {
                notification
                    .location_ids
                    .extend(entry.notification.location_ids);
                notification.location_ids = notification.location_ids.drain(..).unique().collect();
            }
            Some(_) => {}
        }
    }
    events
}
