use std::net::SocketAddr;
use std::path::PathBuf;

use anyhow::ensure;
use clap::{Args, Parser};
use clearspell_server::clock::Clock;
use clearspell_server::config::Config;
use clearspell_server::jobs::JobRunner;
use clearspell_server::state::AppState;
use clearspell_server::{database, http, jobs, logging, server};

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Serve the HTTP API and run the scheduled jobs
    Serve {
        #[command(flatten)]
        settings: Settings,
        #[arg(
            long,
            env = "CLEARSPELL_LISTEN_ADDRESS",
            default_value = "127.0.0.1:8080"
        )]
        listen_address: SocketAddr,
    },
    /// Run each job once and exit
    Ingest(Settings),
    /// Print the OpenAPI document
    ExportOpenapi,
}

#[derive(Args)]
struct Settings {
    /// Address of an existing MySQL database
    #[arg(long, env = "DATABASE_URL", hide_env_values = true)]
    database_url: String,
    /// TOML file that lists the data sources
    #[arg(long, env = "CLEARSPELL_CONFIG_PATH")]
    config_path: PathBuf,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    logging::init_logging();
    match Command::parse() {
        Command::Serve {
            settings,
            listen_address,
        } => {
            let listener = server::bind_listener(listen_address).await?;
            let state = create_state(&settings).await?;
            let job_runner = JobRunner::new(&state, jobs::create_jobs(&state));
            server::run_server(
                listener,
                http::create_router(state.clone()),
                job_runner,
                state,
            )
            .await?;
        }
        Command::Ingest(settings) => {
            let state = create_state(&settings).await?;
            let failed_job_ids = JobRunner::new(&state, jobs::create_jobs(&state))
                .run_all_once()
                .await;
            ensure!(
                failed_job_ids.is_empty(),
                "failed jobs: {}",
                failed_job_ids.join(", ")
            );
        }
        Command::ExportOpenapi => println!("{}", http::create_openapi().to_pretty_json()?),
    }
    Ok(())
}

async fn create_state(settings: &Settings) -> anyhow::Result<AppState> {
    let config = Config::from_file(&settings.config_path)?;
    let pool = database::open_database(&settings.database_url).await?;
    Ok(AppState::new(config, pool, Clock::system())?)
}
