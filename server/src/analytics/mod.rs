//! Anonymous usage and diagnostic data: one counter per UTC day and event name, and nothing else.

use itertools::Itertools;
use jiff::Timestamp;
use sqlx::MySqlPool;

pub const EVENT_NAMES: [&str; 16] = [
    "app_opened",
    "location_added",
    "location_deleted",
    "activities_viewed",
    "map_viewed",
    "dashboard_saved",
    "station_added",
    "alerts_enabled",
    "window_followed",
    "backup_exported",
    "backup_imported",
    "backup_import_failed",
    "forecast_request_failed",
    "card_render_failed",
    "screen_render_failed",
    "background_task_failed",
];

/// Increments today's counters. Names outside `EVENT_NAMES` are ignored: a newer app can send them.
pub async fn count_events(
    pool: &MySqlPool,
    event_names: &[&str],
    now: Timestamp,
) -> sqlx::Result<()> {
    let utc_day = now.strftime("%F").to_string();
    let event_counts = event_names.iter().copied().counts();
    let mut transaction = pool.begin().await?;
    // A fixed lock order prevents deadlocks between concurrent batches.
    for event_name in EVENT_NAMES {
        let Some(&event_count) = event_counts.get(event_name) else {
            continue;
        };
        sqlx::query!(
            "INSERT INTO analytics_counters (utc_day, event_name, event_count) VALUES (?, ?, ?)
             ON DUPLICATE KEY UPDATE event_count = event_count + VALUES(event_count)",
            utc_day,
            event_name,
            event_count as u64
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await
}
