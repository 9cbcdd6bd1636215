use sqlx::{MySqlPool, MySqlTransaction};

use super::{LocationId, SubscriptionSettings, alert_outbox, outbox_lock};
use crate::feeds::QueryError;
use crate::hazards::Language;
use crate::state::AppState;

const MAX_SUBSCRIPTION_COUNT: i64 = 100;

#[derive(Debug, thiserror::Error)]
pub enum SubscriptionError {
    #[error("an installation can have at most {MAX_SUBSCRIPTION_COUNT} subscriptions")]
    LimitExceeded,
    #[error(transparent)]
    Query(#[from] QueryError),
}

impl From<sqlx::Error> for SubscriptionError {
    fn from(error: sqlx::Error) -> Self {
        Self::Query(error.into())
    }
}

/// Creates or replaces a subscription, and enqueues the alerts in force at its position.
pub async fn save_subscription(
    state: &AppState,
    installation_id: i64,
    location_id: &LocationId,
    settings: &SubscriptionSettings,
) -> Result<(), SubscriptionError> {
    let mut transaction = begin_subscription_change(&state.pool, installation_id).await?;
    let other_count = sqlx::query_scalar!(
        "SELECT COUNT(*) FROM subscriptions WHERE installation_id = ? AND location_id <> ?",
        installation_id,
        location_id.0
    )
    .fetch_one(&mut *transaction)
    .await?;
    if other_count >= MAX_SUBSCRIPTION_COUNT {
        return Err(SubscriptionError::LimitExceeded);
    }
    let subscription_id =
        upsert_subscription(&mut transaction, installation_id, location_id, settings).await?;
    let alert_position = settings.official.then_some(settings.position);
    alert_outbox::replace_subscription_alerts(
        &mut transaction,
        subscription_id,
        alert_position,
        state.clock.now(),
    )
    .await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_subscription(
    pool: &MySqlPool,
    installation_id: i64,
    location_id: &LocationId,
) -> sqlx::Result<()> {
    let mut transaction = begin_subscription_change(pool, installation_id).await?;
    sqlx::query!(
        "DELETE FROM subscriptions WHERE installation_id = ? AND location_id = ?",
        installation_id,
        location_id.0
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}

/// Also locks the installation, so that its concurrent requests cannot exceed the limit.
async fn begin_subscription_change(
    pool: &MySqlPool,
    installation_id: i64,
) -> sqlx::Result<MySqlTransaction<'static>> {
    let mut transaction = outbox_lock::begin_shared_transaction(pool).await?;
    sqlx::query!(
        "SELECT installation_id FROM installations WHERE installation_id = ? FOR UPDATE",
        installation_id
    )
    .fetch_one(&mut *transaction)
    .await?;
    Ok(transaction)
}

/// Returns the id of the subscription, which `LAST_INSERT_ID(...)` also reports for an update.
async fn upsert_subscription(
    transaction: &mut MySqlTransaction<'_>,
    installation_id: i64,
    location_id: &LocationId,
    settings: &SubscriptionSettings,
) -> sqlx::Result<i64> {
    let result = sqlx::query!(
        "INSERT INTO subscriptions (installation_id, location_id, lat, lon, official, lightning_km, language)
         VALUES (?, ?, ?, ?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE
             subscription_id = LAST_INSERT_ID(subscription_id), lat = VALUES(lat), lon = VALUES(lon),
             official = VALUES(official), lightning_km = VALUES(lightning_km), language = VALUES(language)",
        installation_id,
        location_id.0,
        settings.position.lat(),
        settings.position.lon(),
        settings.official,
        settings.lightning_km.map(|radius_km| radius_km.0),
        settings.language.as_ref().map(Language::as_str)
    )
    .execute(&mut **transaction)
    .await?;
    Ok(result.last_insert_id().cast_signed())
}
