//! Orders the transactions that store hazards and those that store subscriptions. If two of them
//! overlapped, neither would see the other's row, and the notification would be lost.

use sqlx::{MySqlPool, MySqlTransaction};
use tokio::sync::MutexGuard;

use crate::database::begin_read_committed;
use crate::state::AppState;

/// For writing the outbox rows of many subscriptions. Keep the guard until the transaction ends:
/// without it, feeds that wait for the lock would occupy every connection of the pool.
pub async fn begin_exclusive_transaction(
    state: &AppState,
) -> sqlx::Result<(MySqlTransaction<'static>, MutexGuard<'_, ()>)> {
    let writer_guard = state.outbox_writer.lock().await;
    let mut transaction = begin_read_committed(&state.pool).await?;
    sqlx::query!("SELECT lock_id FROM outbox_lock FOR UPDATE")
        .fetch_one(&mut *transaction)
        .await?;
    Ok((transaction, writer_guard))
}

/// For changing the subscriptions of one installation.
pub async fn begin_shared_transaction(pool: &MySqlPool) -> sqlx::Result<MySqlTransaction<'static>> {
    let mut transaction = begin_read_committed(pool).await?;
    sqlx::query!("SELECT lock_id FROM outbox_lock LOCK IN SHARE MODE")
        .fetch_one(&mut *transaction)
        .await?;
    Ok(transaction)
}
