//! The MySQL connection pool, migrations and advisory locks.

use std::time::Duration;

use jiff::Timestamp;
use sqlx::migrate::MigrateError;
use sqlx::mysql::{MySqlConnectOptions, MySqlPoolOptions};
use sqlx::{Connection, MySqlConnection, MySqlPool, MySqlTransaction};

use crate::coordinates::Position;

/// Rows per statement of a bulk insert. A statement can have 65,535 parameters.
pub const INSERT_BATCH_SIZE: usize = 5000;

/// Short, so that a request fails promptly while MySQL is stopped.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const MIGRATION_LOCK_TIMEOUT: Duration = Duration::from_secs(300);

/// The messages omit the URL, which can contain a password.
#[derive(Debug, thiserror::Error)]
pub enum DatabaseError {
    #[error("DATABASE_URL is invalid: use the form mysql://USER:PASSWORD@HOST:PORT/DATABASE")]
    InvalidUrl,
    #[error("cannot reach MySQL ({0}): start it, or set DATABASE_URL to a running server")]
    Unreachable(std::io::Error),
    #[error(
        "MySQL refused the connection ({0}): correct the user, password and database in DATABASE_URL"
    )]
    Refused(String),
    #[error("another process held the migration lock for more than {MIGRATION_LOCK_TIMEOUT:?}")]
    MigrationLockTimeout,
    #[error("cannot migrate the database")]
    Migration(#[from] MigrateError),
    #[error(transparent)]
    Other(sqlx::Error),
}

impl From<sqlx::Error> for DatabaseError {
    fn from(error: sqlx::Error) -> Self {
        match error {
            sqlx::Error::Configuration(_) => Self::InvalidUrl,
            sqlx::Error::Io(error) => Self::Unreachable(error),
            sqlx::Error::Database(error) => Self::Refused(error.message().to_owned()),
            error => Self::Other(error),
        }
    }
}

/// Connects to an existing database and applies the pending migrations.
pub async fn open_database(database_url: &str) -> Result<MySqlPool, DatabaseError> {
    let options: MySqlConnectOptions = database_url.parse()?;
    // A pool reports only a timeout; a single connection reports the cause.
    let mut connection = MySqlConnection::connect_with(&options).await?;
    let pool = MySqlPoolOptions::new()
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_lazy_with(options);

    // SQLx's own migration lock has no effect on MariaDB.
    let lock = AdvisoryLock::acquire(&pool, "migrations", MIGRATION_LOCK_TIMEOUT)
        .await?
        .ok_or(DatabaseError::MigrationLockTimeout)?;
    sqlx::migrate!().run(&mut connection).await?;
    lock.release().await?;
    connection.close().await?;
    Ok(pool)
}

/// Converts a BIGINT column of Unix milliseconds.
pub fn decode_timestamp(milliseconds: i64) -> sqlx::Result<Timestamp> {
    Timestamp::from_millisecond(milliseconds).map_err(|error| sqlx::Error::Decode(error.into()))
}

/// Converts a pair of DOUBLE columns.
pub fn decode_position(lat: f64, lon: f64) -> sqlx::Result<Position> {
    Position::new(lat, lon).map_err(|error| sqlx::Error::Decode(error.into()))
}

/// At this level a read sees what was committed while the transaction waited for a lock, and
/// writers of adjacent key ranges take no gap locks on which they could deadlock.
pub async fn begin_read_committed(pool: &MySqlPool) -> sqlx::Result<MySqlTransaction<'static>> {
    pool.begin_with("SET TRANSACTION ISOLATION LEVEL READ COMMITTED; BEGIN")
        .await
}

/// A named lock among the processes that share a database. It owns its connection, so MySQL also
/// releases it when the value is dropped or the process is killed.
pub struct AdvisoryLock(MySqlConnection);

impl AdvisoryLock {
    /// Returns `None` if another connection still holds the lock after `timeout`.
    pub async fn acquire(
        pool: &MySqlPool,
        name: &str,
        timeout: Duration,
    ) -> sqlx::Result<Option<Self>> {
        let mut connection = pool.acquire().await?.detach();
        // Lock names are server-wide and limited to 64 characters.
        let is_acquired = sqlx::query_scalar!(
            "SELECT GET_LOCK(SHA2(CONCAT(DATABASE(), ':', ?), 256), ?) AS `is_acquired: bool`",
            name,
            timeout.as_secs()
        )
        .fetch_one(&mut connection)
        .await?;
        if is_acquired == Some(true) {
            return Ok(Some(Self(connection)));
        }
        connection.close().await?;
        Ok(None)
    }

    /// Unlike a drop, returns only when the lock is available to others.
    pub async fn release(mut self) -> sqlx::Result<()> {
        sqlx::query!("DO RELEASE_ALL_LOCKS()")
            .execute(&mut self.0)
            .await?;
        self.0.close().await
    }
}
