//! The time axis of model runs, whose steps are whole hours.

use jiff::{SignedDuration, Timestamp};

/// Hours since the Unix epoch.
pub type EpochHour = i64;

/// Values are not interpolated between steps that are further apart.
pub const MAX_STEP_HOURS: i64 = 6;
const SECONDS_PER_HOUR: i64 = 3600;

/// Rounds down.
pub fn to_epoch_hour(time: Timestamp) -> EpochHour {
    time.as_second().div_euclid(SECONDS_PER_HOUR)
}

pub fn to_timestamp(hour: EpochHour) -> Timestamp {
    Timestamp::UNIX_EPOCH + SignedDuration::from_hours(hour)
}
