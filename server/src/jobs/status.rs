//! The latest outcome of each job. It is in MySQL so that every replica can report it.

use jiff::Timestamp;
use sqlx::MySqlPool;

use crate::database::decode_timestamp;

pub struct JobStatus {
    pub job_id: String,
    pub last_attempt_at: Timestamp,
    pub last_success_at: Option<Timestamp>,
    /// `None` if the last attempt succeeded.
    pub last_error: Option<String>,
}

pub(super) async fn record_attempt(
    pool: &MySqlPool,
    job_id: &str,
    attempt_at: Timestamp,
    error_message: Option<&str>,
) -> sqlx::Result<()> {
    let success_at = error_message
        .is_none()
        .then_some(attempt_at.as_millisecond());
    sqlx::query!(
        "INSERT INTO job_status (job_id, last_attempt_at, last_success_at, last_error)
         VALUES (?, ?, ?, LEFT(?, 2000))
         ON DUPLICATE KEY UPDATE
             last_attempt_at = VALUES(last_attempt_at),
             last_success_at = COALESCE(VALUES(last_success_at), last_success_at),
             last_error = VALUES(last_error)",
        job_id,
        attempt_at.as_millisecond(),
        success_at,
        error_message
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn list_job_statuses(pool: &MySqlPool) -> sqlx::Result<Vec<JobStatus>> {
    sqlx::query!(
        "SELECT job_id AS `job_id: String`, last_attempt_at, last_success_at, last_error AS `last_error: String`
         FROM job_status ORDER BY job_id"
    )
    .try_map(|row| {
        Ok(JobStatus {
            job_id: row.job_id,
            last_attempt_at: decode_timestamp(row.last_attempt_at)?,
            last_success_at: row.last_success_at.map(decode_timestamp).transpose()?,
            last_error: row.last_error,
        })
    })
    .fetch_all(pool)
    .await
}
