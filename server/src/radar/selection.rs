//! Which of a feed's frames are needed. All times are in ascending order.

use std::iter::successors;

use itertools::Itertools;
use jiff::{SignedDuration, Timestamp};

use super::{HISTORY_DURATION, MAX_FRAME_AGE};

/// The map preloads the tiles of every frame, so a shorter interval costs phones data and memory.
pub(super) const TIMELINE_INTERVAL: SignedDuration = SignedDuration::from_mins(10);
/// A radar takes about this long to scan, so closer frames repeat some of the same data.
const MIN_MOTION_INTERVAL: SignedDuration = SignedDuration::from_mins(4);
const EARLIER_MOTION_FRAME_COUNT: usize = 2;

/// The first frame of each interval, which stays the same as frames arrive, and the newest frame.
pub(super) fn select_timeline_times(times: &[Timestamp], now: Timestamp) -> Vec<Timestamp> {
    let past_times = &times[..times.partition_point(|&time| time <= now)];
    let get_interval_index = |time: &Timestamp| time.as_second() / TIMELINE_INTERVAL.as_secs();
    (past_times.iter().copied())
        .unique_by(get_interval_index)
        .chain(past_times.last().copied())
        .dedup()
        .filter(|&time| time >= now - HISTORY_DURATION)
        .collect()
}

/// The frames before `time` from which its motion is estimated.
pub(super) fn select_motion_times(times: &[Timestamp], time: Timestamp) -> Vec<Timestamp> {
    let find_previous = |&later_time: &Timestamp| {
        let range = later_time - MAX_FRAME_AGE..=later_time - MIN_MOTION_INTERVAL;
        times.iter().copied().rfind(|time| range.contains(time))
    };
    successors(find_previous(&time), find_previous)
        .take(EARLIER_MOTION_FRAME_COUNT)
        .sorted()
        .collect()
}

pub(super) fn select_times_to_ingest(times: &[Timestamp], now: Timestamp) -> Vec<Timestamp> {
    let timeline_times = select_timeline_times(times, now);
    let motion_times = timeline_times
        .last()
        .map(|&newest| select_motion_times(times, newest));
    timeline_times
        .into_iter()
        .merge(motion_times.unwrap_or_default())
        .dedup()
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_time(minute: i64) -> Timestamp {
        Timestamp::from_second(minute * 60).unwrap()
    }

    fn create_times(minutes: impl IntoIterator<Item = i64>) -> Vec<Timestamp> {
        minutes.into_iter().map(create_time).collect()
    }

    #[test]
    fn ingests_only_the_timeline_and_the_motion_frames() {
        let times = select_times_to_ingest(&create_times((0..=40).step_by(2)), create_time(27));

        assert_eq!(times, create_times([0, 10, 18, 20, 22, 26]));
    }

    #[test]
    fn does_not_replace_a_frame_that_leaves_the_timeline() {
        let times = select_timeline_times(&create_times([0, 2, 10, 120]), create_time(121));

        assert_eq!(times, create_times([10, 120]));
    }

    #[test]
    fn does_not_estimate_motion_across_an_outage() {
        assert_eq!(
            select_motion_times(&create_times([0, 5, 40]), create_time(40)),
            []
        );
    }
}
