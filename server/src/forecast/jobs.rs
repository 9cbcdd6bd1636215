use std::sync::Arc;
use std::time::Duration;

use futures::future::BoxFuture;
use tokio::task::spawn_blocking;

use super::config::RunSource;
use super::download::ingest_remote_source;
use super::ingest::{Ingester, ingest_path};
use super::provider::Providers;
use super::store::RELOAD_INTERVAL;
use crate::jobs::{Job, JobError, JobScope};
use crate::state::AppState;

pub fn create_forecast_jobs(state: &AppState) -> Vec<Box<dyn Job>> {
    let conversion_lock = Arc::default();
    let mut jobs: Vec<Box<dyn Job>> = vec![Box::new(ReloadJob(Arc::clone(&state.providers)))];
    for provider in state.providers.iter() {
        jobs.push(Box::new(IngestJob(Ingester {
            state: state.clone(),
            provider: Arc::clone(provider),
            conversion_lock: Arc::clone(&conversion_lock),
        })));
    }
    jobs
}

struct IngestJob(Ingester);

impl Job for IngestJob {
    fn id(&self) -> String {
        format!("forecast/{}", self.0.provider.config.id)
    }

    fn interval(&self) -> Duration {
        self.0.provider.config.poll_interval
    }

    fn run(&mut self) -> BoxFuture<'_, Result<(), JobError>> {
        let ingester = &self.0;
        Box::pin(async move {
            ingester
                .run_blocking(
                    |Ingester {
                         provider, state, ..
                     }| {
                        Ok(provider.store.delete_unused_runs(state.clock.now())?)
                    },
                )
                .await?;
            match ingester.provider.config.source.clone() {
                RunSource::Path(path) => {
                    ingester
                        .run_blocking(move |ingester| ingest_path(ingester, &path))
                        .await?
                }
                RunSource::Remote(source) => ingest_remote_source(ingester, &source).await?,
            }
            Ok(())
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
