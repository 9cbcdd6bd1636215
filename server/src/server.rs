//! The life cycle of a serving process: listen, schedule jobs, shut down gracefully.

use std::io;
use std::net::SocketAddr;
use std::time::Duration;

use axum::Router;
use futures::FutureExt;
use tokio::net::TcpListener;
use tokio::time::sleep;
use tokio_cron_scheduler::JobSchedulerError;
use tokio_util::sync::CancellationToken;

use crate::geocoder::Gazetteer;
use crate::jobs::JobRunner;
use crate::state::AppState;

/// Longer than any request may take. A stalled client would otherwise prevent the exit.
const DRAIN_TIMEOUT: Duration = Duration::from_secs(20);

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
    tokio::spawn(async move {
        if let Err(error) = wait_for_stop_signal().await {
            tracing::error!(%error, "cannot listen for stop signals");
        }
        shutdown.cancel();
    });
    serve_requests(listener, router, &state.shutdown, DRAIN_TIMEOUT).await?;

    scheduler.shutdown().await?;
    state.tasks.close();
    state.tasks.wait().await;
    Ok(())
}

async fn serve_requests(
    listener: TcpListener,
    router: Router,
    shutdown: &CancellationToken,
    drain_timeout: Duration,
) -> io::Result<()> {
    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    let server =
        axum::serve(listener, service).with_graceful_shutdown(shutdown.clone().cancelled_owned());
    tokio::select! {
        result = server => result,
        () = shutdown.cancelled().then(|()| sleep(drain_timeout)) => {
            tracing::warn!("closing the connections that are still open after {drain_timeout:?}");
            Ok(())
        }
    }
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

#[cfg(test)]
mod tests {
    use std::future::pending;
    use std::io::Write;
    use std::net::TcpStream;

    use super::*;

    #[tokio::test]
    async fn shutdown_abandons_a_request_that_never_completes() {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut client = TcpStream::connect(listener.local_addr().unwrap()).unwrap();
        client
            .write_all(b"GET / HTTP/1.1\r\nHost: localhost\r\n\r\n")
            .unwrap();
        let shutdown = CancellationToken::new();
        let handler_shutdown = shutdown.clone();
        let router = Router::new().fallback(move || {
            handler_shutdown.cancel();
            pending::<()>()
        });

        let server = serve_requests(listener, router, &shutdown, Duration::ZERO);
        let result = tokio::time::timeout(Duration::from_mins(1), server).await;

        assert!(matches!(result, Ok(Ok(()))), "got {result:?}");
    }
}
