//! Values that a model reports over a time window, which can overlap others and reset mid-run.

use std::collections::BTreeMap;

use crate::forecast::epoch_hour::EpochHour;

/// Start and end.
pub type Window = (EpochHour, EpochHour);

/// The total over an interval is that of `minuend` less that of `subtrahend`.
#[derive(Debug, PartialEq)]
pub struct Interval<'a, T> {
    pub minuend: &'a T,
    pub subtrahend: Option<&'a T>,
    pub hour_count: i64,
}

/// The shortest interval around the hour that starts at `hour` whose total `windows` determine.
/// Among equally short ones it takes the earliest accumulation, so that totals do not drift.
pub fn find_interval<T>(windows: &BTreeMap<Window, T>, hour: EpochHour) -> Option<Interval<'_, T>> {
    windows
        .iter()
        .filter(|&(&(start, end), _)| (start..end).contains(&hour))
        .map(|(&(start, end), minuend)| {
            let earlier_window = windows.range((start, start)..=(start, hour)).next_back();
            Interval {
                minuend,
                subtrahend: earlier_window.map(|(_, value)| value),
                hour_count: end
                    - earlier_window.map_or(start, |(&(_, earlier_end), _)| earlier_end),
            }
        })
        .min_by_key(|interval| interval.hour_count)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_windows(windows: &[Window], hour: EpochHour) -> Option<(Window, Option<Window>, i64)> {
        let windows = windows.iter().map(|&window| (window, window)).collect();
        find_interval(&windows, hour).map(|interval| {
            (
                *interval.minuend,
                interval.subtrahend.copied(),
                interval.hour_count,
            )
        })
    }

    #[test]
    fn prefers_the_accumulation_from_step_zero() {
        assert_eq!(
            find_windows(&[(0, 6), (6, 9), (0, 9)], 6),
            Some(((0, 9), Some((0, 6)), 3))
        );
    }

    #[test]
    fn uses_a_window_directly_after_a_reset() {
        assert_eq!(
            find_windows(&[(0, 3), (0, 6), (6, 9), (6, 12)], 6),
            Some(((6, 9), None, 3))
        );
    }

    #[test]
    fn subtracts_within_a_resetting_series() {
        assert_eq!(
            find_windows(&[(0, 6), (6, 9), (6, 12)], 10),
            Some(((6, 12), Some((6, 9)), 3))
        );
    }

    #[test]
    fn hour_outside_every_window_has_no_interval() {
        assert_eq!(find_windows(&[(0, 3), (6, 9)], 3), None);
    }
}
