//! The last successful poll of each feed. It is saved in the transaction that saves the feed's data.

use jiff::Timestamp;
use sqlx::{MySqlConnection, MySqlPool};

use crate::database::decode_timestamp;

pub struct FeedStatus {
    pub feed_id: String,
    pub updated_at: Timestamp,
    /// False if entries were unreadable or areas unresolved.
    pub is_complete: bool,
    /// Lets a feed that is replaced as a whole skip an unchanged document.
    pub content_digest: Option<i64>,
}

pub async fn save_feed_status(
    connection: &mut MySqlConnection,
    status: &FeedStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO feed_status (feed_id, updated_at, is_complete, content_digest) VALUES (?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE
             updated_at = VALUES(updated_at),
             is_complete = VALUES(is_complete),
             content_digest = VALUES(content_digest)",
        status.feed_id,
        status.updated_at.as_millisecond(),
        status.is_complete,
        status.content_digest
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_feed_statuses(pool: &MySqlPool) -> sqlx::Result<Vec<FeedStatus>> {
    sqlx::query!(
        "SELECT feed_id AS `feed_id: String`, updated_at, is_complete AS `is_complete: bool`, content_digest
         FROM feed_status"
    )
    .try_map(|row| {
        Ok(FeedStatus {
            feed_id: row.feed_id,
            updated_at: decode_timestamp(row.updated_at)?,
            is_complete: row.is_complete,
            content_digest: row.content_digest,
        })
    })
    .fetch_all(pool)
    .await
}

pub async fn find_feed_status(pool: &MySqlPool, feed_id: &str) -> sqlx::Result<Option<FeedStatus>> {
    let statuses = list_feed_statuses(pool).await?;
    Ok(statuses
        .into_iter()
        .find(|status| status.feed_id == feed_id))
}

/// Deletes everything that the feed has stored.
pub async fn delete_feed_data(connection: &mut MySqlConnection, feed_id: &str) -> sqlx::Result<()> {
    for query in [
        sqlx::query!("DELETE FROM hazards WHERE feed_id = ?", feed_id),
        sqlx::query!("DELETE FROM cap_messages WHERE feed_id = ?", feed_id),
        sqlx::query!("DELETE FROM fire_detections WHERE feed_id = ?", feed_id),
        sqlx::query!("DELETE FROM lightning_strikes WHERE feed_id = ?", feed_id),
        sqlx::query!("DELETE FROM feed_status WHERE feed_id = ?", feed_id),
    ] {
        query.execute(&mut *connection).await?;
    }
    Ok(())
}
