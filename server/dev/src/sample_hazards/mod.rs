//! Writes sample hazards and lightning in the producers' formats, which the production jobs ingest
//! from a `path`.

mod alerts;
mod events;
mod lattice;
mod lightning;

use std::path::{Path, PathBuf};
use std::pin::Pin;
use std::time::Duration;
use std::{fs, io};

use clearspell_server::clock::Clock;
use clearspell_server::database::begin_read_committed;
use clearspell_server::feeds::delete_feed_data;
use clearspell_server::jobs::{Job, JobError, JobScope};
use clearspell_server::lightning::RETENTION;
use jiff::{SignedDuration, Timestamp};
use sqlx::MySqlPool;
use tokio::task::spawn_blocking;

use self::lattice::{Cell, list_cells};

/// The paths are relative to the sample directory.
pub const FEED_CONFIG: &str = "
[[hazard_feeds]]
id = 'sample-alerts'
format = 'cap'
path = 'alerts'
coverage = ['-180,-90,180,90']

[[hazard_feeds]]
id = 'sample-events'
format = 'gdacs'
path = 'events.rss'
interval_seconds = 60

[[hazard_feeds]]
id = 'sample-earthquakes'
format = 'usgs'
path = 'earthquakes.geojson'

[[lightning_feeds]]
id = 'sample-strikes'
format = 'geojson'
path = 'lightning'
coverage = ['-180,-90,180,90']
";

/// The hours that the retention period overlaps. Their files are then overwritten.
const LIGHTNING_HOUR_COUNT: i64 = RETENTION.as_hours() + 1;

/// A replay and `dev:live` use the same database, and must not inherit the samples.
pub async fn delete_samples(pool: &MySqlPool, sample_feed_ids: &[String]) -> sqlx::Result<()> {
    let mut transaction = begin_read_committed(pool).await?;
    for feed_id in sample_feed_ids {
        delete_feed_data(&mut transaction, feed_id).await?;
    }
    transaction.commit().await
}

/// Replaces the files in each hour.
pub struct SampleHazardJob {
    sample_directory: PathBuf,
    clock: Clock,
    /// In hours since the Unix epoch.
    written_hour: Option<i64>,
}

impl SampleHazardJob {
    pub fn new(sample_directory: &Path, clock: Clock) -> Self {
        Self {
            sample_directory: sample_directory.to_owned(),
            clock,
            written_hour: None,
        }
    }

    async fn update_files(&mut self) -> Result<(), JobError> {
        let current_hour = self.clock.now().as_duration().as_hours();
        let (directory, written_hour) = (self.sample_directory.clone(), self.written_hour);
        if written_hour == Some(current_hour) {
            return Ok(());
        }
        spawn_blocking(move || {
            let cells = list_cells();
            (current_hour - LIGHTNING_HOUR_COUNT + 1..=current_hour)
                .filter(|&hour| Some(hour) > written_hour)
                .try_for_each(|hour| write_lightning_files(&directory, &cells, hour))?;
            write_hazard_files(&directory, &cells, to_timestamp(current_hour))
        })
        .await??;
        self.written_hour = Some(current_hour);
        Ok(())
    }
}

impl Job for SampleHazardJob {
    fn id(&self) -> String {
        "sample-hazards".to_owned()
    }

    fn interval(&self) -> Duration {
        Duration::from_secs(10)
    }

    fn scope(&self) -> JobScope {
        JobScope::Process
    }

    fn run(&mut self) -> Pin<Box<dyn Future<Output = Result<(), JobError>> + Send + '_>> {
        Box::pin(self.update_files())
    }
}

fn write_hazard_files(directory: &Path, cells: &[Cell], hour_start: Timestamp) -> io::Result<()> {
    fs::create_dir_all(directory.join("alerts"))?;
    for cell in cells {
        let message = alerts::create_cap_message(cell, hour_start);
        replace_file(directory, &format!("alerts/{}.xml", cell.index), &message)?;
    }
    replace_file(
        directory,
        "events.rss",
        &events::create_gdacs_feed(cells, hour_start),
    )?;
    replace_file(
        directory,
        "earthquakes.geojson",
        &events::create_usgs_feed(cells, hour_start),
    )
}

fn write_lightning_files(directory: &Path, cells: &[Cell], hour: i64) -> io::Result<()> {
    fs::create_dir_all(directory.join("lightning"))?;
    let hour_index = hour % LIGHTNING_HOUR_COUNT;
    let contents = lightning::create_strike_files(cells, to_timestamp(hour));
    for (file_index, content) in contents.iter().enumerate() {
        let relative_path = format!("lightning/{hour_index}-{file_index}.geojson");
        replace_file(directory, &relative_path, content)?;
    }
    Ok(())
}

/// Atomic, because an ingestion job can read the file at any time.
fn replace_file(directory: &Path, relative_path: &str, content: &str) -> io::Result<()> {
    let partial_path = directory.join("hazards.partial");
    fs::write(&partial_path, content)?;
    fs::rename(partial_path, directory.join(relative_path))
}

fn to_timestamp(hour: i64) -> Timestamp {
    Timestamp::UNIX_EPOCH + SignedDuration::from_hours(hour)
}

#[cfg(test)]
mod tests;
