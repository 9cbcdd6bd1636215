//! The latest outcome of each job. It is in MySQL so that every replica can report it.

use jiff::Timestamp;
use sqlx::MySqlPool;

use crate::database::decode_timestamp;

const INTERRUPTION_MESSAGE: &str = "the last attempt was interrupted before it finished";

pub struct JobStatus {
    pub job_id: String,
    pub last_attempt_at: Timestamp,
    pub last_success_at: Option<Timestamp>,
    /// `None` if the last attempt that ended was successful.
    pub last_error: Option<String>,
}

/// Until `record_attempt` follows, the row has no error although its last attempt is not its last
/// success. If it is found in that state while no process runs the job, the attempt was interrupted.
pub(super) async fn record_start(
    pool: &MySqlPool,
    job_id: &str,
    started_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO job_status (job_id, last_attempt_at) VALUES (?, ?)
         ON DUPLICATE KEY UPDATE
             last_error = COALESCE(last_error, IF(last_success_at <=> last_attempt_at, NULL, ?)),
             last_attempt_at = VALUES(last_attempt_at)",
        job_id,
        started_at.as_millisecond(),
        INTERRUPTION_MESSAGE
    )
    .execute(pool)
    .await?;
    Ok(())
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
    // The lock name is the one that `AdvisoryLock` uses.
    let query = sqlx::query!(
        "SELECT job_id AS `job_id: String`, last_attempt_at, last_success_at, last_error AS `last_error: String`,
             NOT (last_success_at <=> last_attempt_at)
                 AND IS_FREE_LOCK(SHA2(CONCAT(DATABASE(), ':', job_id), 256)) AS `is_interrupted?: bool`
         FROM job_status ORDER BY job_id"
    );
    query
        .try_map(|row| {
            let interruption =
                (row.is_interrupted == Some(true)).then(|| INTERRUPTION_MESSAGE.to_owned());
            Ok(JobStatus {
                job_id: row.job_id,
                last_attempt_at: decode_timestamp(row.last_attempt_at)?,
                last_success_at: row.last_success_at.map(decode_timestamp).transpose()?,
                last_error: row.last_error.or(interruption),
            })
        })
        .fetch_all(pool)
        .await
}
