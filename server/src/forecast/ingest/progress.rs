use indicatif::{ProgressBar, ProgressStyle};
use tokio_util::sync::CancellationToken;

use super::IngestError;
use crate::sources::SourceId;
use crate::state::AppState;

const BAR_TEMPLATE: &str = "{prefix}: {msg} {wide_bar} {pos}/{len}, {eta} left";

/// Draws a progress bar on a terminal, and stops blocking work at shutdown.
pub struct Progress {
    bar: ProgressBar,
    shutdown: CancellationToken,
}

impl Progress {
    pub fn new(state: &AppState, provider_id: &SourceId) -> Self {
        let bar = if state.providers.is_serving() {
            ProgressBar::hidden()
        } else {
            ProgressBar::no_length()
        };
        let style = ProgressStyle::with_template(BAR_TEMPLATE).expect("BAR_TEMPLATE is valid");
        Self {
            bar: bar.with_style(style).with_prefix(provider_id.to_string()),
            shutdown: state.shutdown.clone(),
        }
    }

    pub fn start_phase(&self, description: &'static str, item_count: usize) {
        self.bar.set_message(description);
        self.bar.set_length(item_count as u64);
        self.bar.reset();
    }

    pub fn complete_item(&self) -> Result<(), IngestError> {
        self.bar.inc(1);
        if self.shutdown.is_cancelled() {
            return Err(IngestError::Cancelled);
        }
        Ok(())
    }
}
