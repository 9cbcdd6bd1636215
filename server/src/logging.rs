//! Log output. Nothing that is logged may contain coordinates, search text or tokens.

use std::error::Error;
use std::io::{IsTerminal, stderr};
use std::iter::successors;

use itertools::Itertools;
use tracing::level_filters::LevelFilter;
use tracing_subscriber::EnvFilter;

/// Logs to standard error at the level in `RUST_LOG`, `info` by default.
pub fn init_logging() {
    let filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env_lossy()
        // The scheduler logs a line for each job that is added.
        .add_directive(
            "tokio_cron_scheduler=warn"
                .parse()
                .expect("the directive is valid"),
        );
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(stderr().is_terminal())
        .with_writer(stderr)
        .init();
}

/// Joins the messages of `error` and its sources into one line.
pub fn format_error_chain(error: &dyn Error) -> String {
    successors(Some(error), |&error| error.source()).join(": ")
}
