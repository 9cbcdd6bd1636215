//! A flash that two satellites or networks see is stored once, by the feed that reports it first.

use jiff::SignedDuration;

use super::Strike;

/// A flash lasts up to about a second.
pub const MAX_TIME_DIFFERENCE: SignedDuration = SignedDuration::from_secs(1);
/// Allows for a GLM pixel of up to 14 km, and for the parallax between two satellites.
const MAX_DISTANCE_KM: f64 = 30.0;

/// `other_feed_strikes` must be sorted by time.
pub fn exclude_duplicates(strikes: &[Strike], other_feed_strikes: &[Strike]) -> Vec<Strike> {
    let is_duplicate = |strike: &Strike| {
        let start_index = other_feed_strikes
            .partition_point(|other| other.time < strike.time - MAX_TIME_DIFFERENCE);
        other_feed_strikes[start_index..]
            .iter()
            .take_while(|other| other.time <= strike.time + MAX_TIME_DIFFERENCE)
            .any(|other| other.position.compute_distance_km(strike.position) <= MAX_DISTANCE_KM)
    };
    strikes
        .iter()
        .copied()
        .filter(|strike| !is_duplicate(strike))
        .collect()
}
