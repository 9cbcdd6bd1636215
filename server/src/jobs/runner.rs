use std::sync::Arc;
use std::time::{Duration, SystemTime};

use tokio::sync::Mutex;
use tokio_cron_scheduler::{JobScheduler, JobSchedulerError};

use super::{Job, JobError, JobScope, status};
use crate::database::AdvisoryLock;
use crate::logging::format_error_chain;
use crate::state::AppState;

/// The scheduler's own repeated jobs stop for good once a tick is more than one interval late, as
/// after a suspend. A cron schedule recovers, so each job checks its interval on this one.
const EVERY_SECOND: &str = "* * * * * *";

pub struct JobRunner {
    state: AppState,
    jobs: Vec<Box<dyn Job>>,
}

impl JobRunner {
    pub fn new(state: &AppState, jobs: Vec<Box<dyn Job>>) -> Self {
        Self {
            state: state.clone(),
            jobs,
        }
    }

    /// Runs the jobs in order and returns the ids of those that failed.
    pub async fn run_all_once(&mut self) -> Vec<String> {
        let mut failed_job_ids = Vec::new();
        for job in &mut self.jobs {
            if let Err(error) = run_job(&self.state, job.as_mut()).await {
                log_failure(job.as_ref(), &error);
                failed_job_ids.push(job.id());
            }
        }
        failed_job_ids
    }

    /// Runs each job now and then at its interval.
    pub async fn start_scheduler(self) -> Result<JobScheduler, JobSchedulerError> {
        let scheduler = JobScheduler::new().await?;
        for job in self.jobs {
            let interval = job.interval();
            let job = Arc::new(Mutex::new(job));
            let state = self.state.clone();
            spawn_unless_running(&state, &job);
            let mut started_at = SystemTime::now();
            let scheduled_job = tokio_cron_scheduler::Job::new(EVERY_SECOND, move |_, _| {
                if started_at.elapsed().unwrap_or(interval) >= interval {
                    started_at = SystemTime::now();
                    spawn_unless_running(&state, &job);
                }
            })?;
            scheduler.add(scheduled_job).await?;
        }
        scheduler.start().await?;
        Ok(scheduler)
    }
}

fn spawn_unless_running(state: &AppState, job: &Arc<Mutex<Box<dyn Job>>>) {
    let Ok(mut job) = Arc::clone(job).try_lock_owned() else {
        return;
    };
    let job_state = state.clone();
    let run = async move {
        if let Err(error) = run_job(&job_state, job.as_mut()).await {
            log_failure(job.as_ref(), &error);
        }
    };
    state
        .tasks
        .spawn(state.shutdown.clone().run_until_cancelled_owned(run));
}

async fn run_job(state: &AppState, job: &mut dyn Job) -> Result<(), JobError> {
    if job.scope() == JobScope::Process {
        return job.run().await;
    }
    let job_id = job.id();
    let Some(lock) = AdvisoryLock::acquire(&state.pool, &job_id, Duration::ZERO).await? else {
        tracing::debug!(job_id, "another process is running the job");
        return Ok(());
    };
    status::record_start(&state.pool, &job_id, state.clock.now()).await?;
    let result = job.run().await;
    let error_message = result
        .as_ref()
        .err()
        .map(|error| format_error_chain(error.as_ref()));
    status::record_attempt(
        &state.pool,
        &job_id,
        state.clock.now(),
        error_message.as_deref(),
    )
    .await?;
    lock.release().await?;
    result
}

fn log_failure(job: &dyn Job, error: &JobError) {
    tracing::error!(
        job_id = job.id(),
        error = format_error_chain(error.as_ref()),
        "job failed"
    );
}
