use std::sync::Arc;
use std::time::Duration;

use futures::future::BoxFuture;
use jiff::Timestamp;
use tokio::task::spawn_blocking;

use super::config::RunSource;
use super::download::ingest_remote_source;
use super::ingest::{IngestError, Ingester, ingest_path};
use super::provider::Providers;
use super::store::RELOAD_INTERVAL;
use crate::jobs::{Job, JobError, JobScope};
use crate::state::AppState;

/// One GFS cycle. It bounds the effect of a wrong `Retry-After` header.
const MAX_SUSPENSION: Duration = Duration::from_hours(6);

pub fn create_forecast_jobs(state: &AppState) -> Vec<Box<dyn Job>> {
    let conversion_lock = Arc::default();
    let mut jobs: Vec<Box<dyn Job>> = vec![Box::new(ReloadJob(Arc::clone(&state.providers)))];
    for provider in state.providers.iter() {
        jobs.push(Box::new(IngestJob {
            ingester: Ingester {
                state: state.clone(),
                provider: Arc::clone(provider),
                conversion_lock: Arc::clone(&conversion_lock),
            },
            suspended_until: Timestamp::MIN,
        }));
    }
    jobs
}

struct IngestJob {
    ingester: Ingester,
    /// Set by a `Retry-After` header, whose delay can exceed the poll interval.
    suspended_until: Timestamp,
}

impl IngestJob {
    async fn poll_source(&self) -> Result<(), IngestError> {
        let ingester = &self.ingester;
        let now = ingester.state.clock.now();
        ingester
            .run_blocking(move |ingester| Ok(ingester.provider.store.delete_unused_runs(now)?))
            .await?;
        if now < self.suspended_until {
            return Err(IngestError::Suspended(self.suspended_until));
        }
        match ingester.provider.config.source.clone() {
            RunSource::Path(path) => {
                ingester
                    .run_blocking(move |ingester| ingest_path(ingester, &path))
                    .await
            }
            RunSource::Remote(source) => ingest_remote_source(ingester, &source).await,
        }
    }
}

impl Job for IngestJob {
    fn id(&self) -> String {
        format!("forecast/{}", self.ingester.provider.config.id)
    }

    fn interval(&self) -> Duration {
        self.ingester.provider.config.poll_interval
    }

    fn run(&mut self) -> BoxFuture<'_, Result<(), JobError>> {
        Box::pin(async move {
            let result = self.poll_source().await;
            if let Err(IngestError::Source(error)) = &result
                && let Some(delay) = error.retry_after()
            {
                self.suspended_until = self.ingester.state.clock.now() + delay.min(MAX_SUSPENSION);
            }
            Ok(result?)
        })
    }
}

/// Loads the runs that other processes have published.
struct ReloadJob(Arc<Providers>);

impl Job for ReloadJob {
    fn id(&self) -> String {
        "forecast-reload".to_owned()
    }

    fn interval(&self) -> Duration {
        RELOAD_INTERVAL
    }

    fn scope(&self) -> JobScope {
        JobScope::Process
    }

    fn run(&mut self) -> BoxFuture<'_, Result<(), JobError>> {
        Box::pin(async move {
            for provider in self.0.iter() {
                let provider = Arc::clone(provider);
                spawn_blocking(move || provider.store.reload_run()).await?;
            }
            Ok(())
        })
    }
}
