//! Writes the sample weather as GRIB2 files, which the production jobs ingest from a `path`.

mod models;

use std::path::{Path, PathBuf};
use std::pin::Pin;
use std::time::Duration;
use std::{fs, io};

use clearspell_server::clock::Clock;
use clearspell_server::forecast::create_forecast_jobs;
use clearspell_server::jobs::{Job, JobError, JobScope};
use clearspell_server::state::AppState;
use jiff::{RoundMode, SignedDuration, Timestamp, TimestampRound, Unit};
use tokio::task::spawn_blocking;

use self::models::SAMPLE_MODELS;

const CYCLE_HOURS: i64 = 6;
const PUBLICATION_DELAY: SignedDuration = SignedDuration::from_hours(3);
const HISTORY_HOURS: u32 = 36;

/// The `[[providers]]` tables of the sample models, with paths relative to the sample directory.
pub fn create_provider_config() -> String {
    let tables = SAMPLE_MODELS.map(|model| {
        format!(
            "[[providers]]\nid = '{0}'\nname = '{1}'\npath = '{0}.grib2'\npoll_interval_seconds = 10\n\
             attribution = 'Generated sample weather, not a real forecast.'\n",
            model.id, model.name
        )
    });
    tables.concat()
}

/// Replaces the files with a new run in each cycle.
pub struct SampleRunJob {
    sample_directory: PathBuf,
    clock: Clock,
    written_run_at: Option<Timestamp>,
}

impl SampleRunJob {
    pub fn new(sample_directory: &Path, clock: Clock) -> Self {
        Self {
            sample_directory: sample_directory.to_owned(),
            clock,
            written_run_at: None,
        }
    }

    /// Ingests an earlier run, from which the first current run takes its preceding hours.
    pub async fn ingest_history(&self, state: &AppState) -> Result<(), JobError> {
        let run_at = self.find_current_run()? - SignedDuration::from_hours(HISTORY_HOURS.into());
        self.write_runs(run_at, HISTORY_HOURS).await?;
        for mut job in create_forecast_jobs(state) {
            job.run().await?;
        }
        Ok(())
    }

    fn find_current_run(&self) -> Result<Timestamp, jiff::Error> {
        let rounding = TimestampRound::new()
            .smallest(Unit::Hour)
            .increment(CYCLE_HOURS)
            .mode(RoundMode::Floor);
        (self.clock.now() - PUBLICATION_DELAY).round(rounding)
    }

    async fn write_runs(&self, run_at: Timestamp, max_step: u32) -> io::Result<()> {
        let sample_directory = self.sample_directory.clone();
        let write_files = move || {
            for model in SAMPLE_MODELS {
                let path = sample_directory.join(model.id).with_extension("grib2");
                let partial_path = path.with_extension("partial");
                fs::write(
                    &partial_path,
                    model.encode_run(run_at, model.last_step.min(max_step)),
                )?;
                fs::rename(partial_path, path)?;
            }
            Ok(())
        };
        spawn_blocking(write_files).await?
    }
}

impl Job for SampleRunJob {
    fn id(&self) -> String {
        "sample-runs".to_owned()
    }

    fn interval(&self) -> Duration {
        Duration::from_secs(10)
    }

    fn scope(&self) -> JobScope {
        JobScope::Process
    }

    fn run(&mut self) -> Pin<Box<dyn Future<Output = Result<(), JobError>> + Send + '_>> {
        Box::pin(async {
            let run_at = self.find_current_run()?;
            if self.written_run_at != Some(run_at) {
                self.write_runs(run_at, u32::MAX).await?;
                self.written_run_at = Some(run_at);
            }
            Ok(())
        })
    }
}
