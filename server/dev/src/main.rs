//! The production router and jobs, with sample data and a clock handed in.

mod database;
mod sample_hazards;
mod sample_radar;
mod sample_runs;
mod sample_weather;
mod status;

use std::net::SocketAddr;
use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::time::Instant;

use clap::Parser;
use clearspell_server::clock::Clock;
use clearspell_server::config::Config;
use clearspell_server::jobs::{Job, JobRunner};
use clearspell_server::state::AppState;
use clearspell_server::{http, jobs, logging, server};
use jiff::Timestamp;

use crate::sample_hazards::{SampleHazardJob, delete_samples};
use crate::sample_radar::SampleRadar;
use crate::sample_runs::SampleRunJob;

#[derive(Parser)]
#[command(about)]
struct Arguments {
    /// The database is created if it does not exist
    #[arg(long, env = "DATABASE_URL", hide_env_values = true)]
    database_url: String,
    #[arg(
        long,
        env = "CLEARSPELL_LISTEN_ADDRESS",
        default_value = "127.0.0.1:8080"
    )]
    listen_address: SocketAddr,
    /// Ingest the sources in this file instead of generating sample weather
    #[arg(long, env = "CLEARSPELL_CONFIG_PATH")]
    config_path: Option<PathBuf>,
    /// Start the clock at this RFC 3339 instant
    #[arg(long, env = "CLEARSPELL_DEV_NOW")]
    now: Option<Timestamp>,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    logging::init_logging();
    let arguments = Arguments::parse();
    let pool = database::create_and_open_database(&arguments.database_url).await?;
    let clock = arguments
        .now
        .map_or_else(Clock::system, create_replay_clock);

    let sample_directory = tempfile::tempdir()?;
    let sample_config = create_sample_config(sample_directory.path())?;
    let sample_feed_ids = sample_config.list_feed_ids();
    // A process that was killed has left its samples behind.
    delete_samples(&pool, &sample_feed_ids).await?;
    let config = match &arguments.config_path {
        Some(config_path) => Config::from_file(config_path)?,
        None => sample_config,
    };
    let mut state = AppState::new(config, pool.clone(), clock.clone())?;
    if arguments.config_path.is_none() {
        state.radar_feeds = Arc::new([Box::new(SampleRadar::new(clock.clone())?) as _]);
    }
    let mut all_jobs = match &arguments.config_path {
        Some(_) => Vec::new(),
        None => create_sample_jobs(&state, sample_directory.path()).await?,
    };
    all_jobs.extend(jobs::create_jobs(&state));
    let mut job_runner = JobRunner::new(&state, all_jobs);
    job_runner.run_all_once().await;

    let status_router = status::create_status_router(clock, arguments.config_path.is_none());
    let router = status_router.merge(http::create_router(state.clone()));
    let listener = server::bind_listener(arguments.listen_address).await?;
    server::run_server(listener, router, job_runner, state).await?;
    Ok(delete_samples(&pool, &sample_feed_ids).await?)
}

fn create_sample_config(sample_directory: &Path) -> anyhow::Result<Config> {
    let text = format!(
        "data_directory = 'data'\n{}{}",
        sample_runs::create_provider_config(),
        sample_hazards::FEED_CONFIG
    );
    Ok(Config::from_toml(&text, sample_directory)?)
}

/// The jobs that write the sample files. They run before the production jobs that read those files.
async fn create_sample_jobs(
    state: &AppState,
    sample_directory: &Path,
) -> anyhow::Result<Vec<Box<dyn Job>>> {
    let run_job = SampleRunJob::new(sample_directory, state.clock.clone());
    run_job
        .ingest_history(state)
        .await
        .map_err(anyhow::Error::from_boxed)?;
    let hazard_job = SampleHazardJob::new(sample_directory, state.clock.clone());
    Ok(vec![Box::new(run_job), Box::new(hazard_job)])
}

fn create_replay_clock(start_time: Timestamp) -> Clock {
    let started_at = Instant::now();
    Clock::new(move || start_time + started_at.elapsed())
}
