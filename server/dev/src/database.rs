use clearspell_server::database::{DatabaseError, open_database};
use sqlx::migrate::MigrateDatabase;
use sqlx::{MySql, MySqlPool};

/// Creates the database if it does not exist, then connects and migrates.
pub async fn create_and_open_database(database_url: &str) -> Result<MySqlPool, DatabaseError> {
    if !MySql::database_exists(database_url).await? {
        MySql::create_database(database_url).await?;
    }
    open_database(database_url).await
}
