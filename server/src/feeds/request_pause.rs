//! Honours a producer's `Retry-After` across requests and polls.

use std::time::{Duration, Instant};

use arc_swap::ArcSwapOption;

/// A mistaken header must not stop a feed of warnings for long.
const MAX_PAUSE: Duration = Duration::from_mins(15);

#[derive(Debug, thiserror::Error)]
#[error("the producer's Retry-After pauses requests for another {0:.0?}")]
pub struct PauseError(Duration);

#[derive(Default)]
pub struct RequestPause {
    resume_at: ArcSwapOption<Instant>,
}

impl RequestPause {
    pub fn start(&self, retry_after: Option<Duration>) {
        if let Some(duration) = retry_after {
            let resume_at = Instant::now() + duration.min(MAX_PAUSE);
            self.resume_at.store(Some(resume_at.into()));
        }
    }

    pub fn ensure_elapsed(&self) -> Result<(), PauseError> {
        let resume_at = self.resume_at.load_full();
        match resume_at.and_then(|instant| instant.checked_duration_since(Instant::now())) {
            Some(remaining_duration) => Err(PauseError(remaining_duration)),
            None => Ok(()),
        }
    }
}
