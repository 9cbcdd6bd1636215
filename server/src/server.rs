//! The life cycle of a serving process: listen, schedule jobs, shut down gracefully.

use std::io;
use std::net::SocketAddr;

use axum::Router;
use tokio::net::TcpListener;
use tokio_cron_scheduler::JobSchedulerError;

use crate::geocoder::Gazetteer;
use crate::jobs::JobRunner;
use crate::state::AppState;

#[derive(Debug, thiserror::Error)]
pub enum ServerError {
    #[error(
        "cannot listen on {address} ({kind}): stop the process that uses it, or set CLEARSPELL_LISTEN_ADDRESS to another address"
    )]
    Bind {
        address: SocketAddr,
        kind: io::ErrorKind,
    },
    #[error("the job scheduler failed")]
    Scheduler(#[from] JobSchedulerError),
    #[error(transparent)]
    Io(#[from] io::Error),
}

pub async fn bind_listener(address: SocketAddr) -> Result<TcpListener, ServerError> {
    TcpListener::bind(address)
        .await
        .map_err(|error| ServerError::Bind {
            address,
            kind: error.kind(),
        })
}

/// Serves `router` and runs the jobs until SIGINT or SIGTERM, then completes the open requests.
pub async fn run_server(
    listener: TcpListener,
    router: Router,
    job_runner: JobRunner,
    state: AppState,
) -> Result<(), ServerError> {
    // Build the search index now instead of during the first search.
    tokio::task::spawn_blocking(Gazetteer::embedded);
    state.providers.mark_as_serving();
    let mut scheduler = job_runner.start_scheduler().await?;

    tracing::info!("listening on {}", listener.local_addr()?);
    let shutdown = state.shutdown.clone();
    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(async move {
        if let Err(error) = wait_for_stop_signal().await {
            tracing::error!(%error, "cannot listen for stop signals");
        }
        shutdown.cancel();
    })
    .await?;

    scheduler.shutdown().await?;
    state.tasks.close();
    state.tasks.wait().await;
    Ok(())
}

#[cfg(unix)]
async fn wait_for_stop_signal() -> io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut terminate_signal = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => result,
        _ = terminate_signal.recv() => Ok(()),
    }
}

#[cfg(not(unix))]
async fn wait_for_stop_signal() -> io::Result<()> {
    tokio::signal::ctrl_c().await
}
