//! Anonymous installations and their bearer tokens.

use jiff::{SignedDuration, Timestamp};
use sha2::{Digest, Sha256};
use sqlx::MySqlPool;

/// Saves a write on nearly every request.
const ACTIVITY_RESOLUTION: SignedDuration = SignedDuration::from_hours(24);

/// Returns the token of the new installation.
pub async fn create_installation(pool: &MySqlPool, now: Timestamp) -> sqlx::Result<String> {
    let token = hex::encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "INSERT INTO installations (token_hash, last_seen_at) VALUES (?, ?)",
        hash_token(&token),
        now.as_millisecond()
    )
    .execute(pool)
    .await?;
    Ok(token)
}

/// Returns the id of the installation that has `token`, and records that it is active.
pub async fn authenticate_installation(
    pool: &MySqlPool,
    token: &str,
    now: Timestamp,
) -> sqlx::Result<Option<i64>> {
    let query = sqlx::query!(
        "SELECT installation_id, last_seen_at FROM installations WHERE token_hash = ?",
        hash_token(token)
    );
    let Some(row) = query.fetch_optional(pool).await? else {
        return Ok(None);
    };
    if row.last_seen_at < (now - ACTIVITY_RESOLUTION).as_millisecond() {
        sqlx::query!(
            "UPDATE installations SET last_seen_at = ? WHERE installation_id = ?",
            now.as_millisecond(),
            row.installation_id
        )
        .execute(pool)
        .await?;
    }
    Ok(Some(row.installation_id))
}

/// A token has 256 random bits, so it needs no salt or slow hash.
fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
