//! Checks against real files from weather agencies, found through `CLEARSPELL_SAMPLES_DIRECTORY`.
#![expect(
    clippy::unwrap_used,
    reason = "a failed set-up step should fail its test"
)]

mod hazards;
mod models;
mod radar;
mod support;
