//! Orders the transactions that store hazards and those that store subscriptions. If two of them
//! overlapped, neither would see the other's row, and the notification would be lost.
//!
//! Acquire a lock first in a READ COMMITTED transaction. It is released when that ends.

use sqlx::MySqlConnection;

/// For a transaction that writes outbox rows for many subscriptions.
pub async fn acquire_exclusive_lock(connection: &mut MySqlConnection) -> sqlx::Result<()> {
    sqlx::query!("SELECT lock_id FROM outbox_lock FOR UPDATE")
        .fetch_one(connection)
        .await?;
    Ok(())
}

/// For a transaction that changes the subscriptions of one installation.
pub async fn acquire_shared_lock(connection: &mut MySqlConnection) -> sqlx::Result<()> {
    sqlx::query!("SELECT lock_id FROM outbox_lock LOCK IN SHARE MODE")
        .fetch_one(connection)
        .await?;
    Ok(())
}
