//! Periodic work: ingestion of each configured source, and maintenance.

mod runner;
pub mod status;

use std::time::Duration;

use futures::future::BoxFuture;

pub use runner::JobRunner;

use crate::alerts::RetentionJob;
use crate::forecast::create_forecast_jobs;
use crate::hazards::create_hazard_jobs;
use crate::lightning::create_lightning_jobs;
use crate::radar::create_radar_jobs;
use crate::rate_limits::RateLimitEvictionJob;
use crate::state::AppState;

pub type JobError = Box<dyn std::error::Error + Send + Sync>;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum JobScope {
    /// Runs in one process at a time, under a MySQL lock. `/health` reports its outcome.
    Cluster,
    /// Runs in every process, also while MySQL is unavailable. A failure is only logged.
    Process,
}

pub trait Job: Send + Sync {
    /// Unique and stable, for example `forecast/gfs`.
    fn id(&self) -> String;

    fn interval(&self) -> Duration;

    fn scope(&self) -> JobScope {
        JobScope::Cluster
    }

    /// The future is dropped at shutdown, so every await point must leave consistent data.
    fn run(&mut self) -> BoxFuture<'_, Result<(), JobError>>;
}

/// The jobs that the configuration asks for, in the order in which `ingest` runs them.
/// Creating a job must be cheap and do no I/O: `/health` calls this to list them.
pub fn create_jobs(state: &AppState) -> Vec<Box<dyn Job>> {
    let mut jobs = create_forecast_jobs(state);
    jobs.extend(create_radar_jobs(state));
    jobs.extend(create_hazard_jobs(state));
    jobs.extend(create_lightning_jobs(state));
    jobs.push(Box::new(RetentionJob(state.clone())));
    jobs.push(Box::new(RateLimitEvictionJob(state.rate_limits.clone())));
    jobs
}
