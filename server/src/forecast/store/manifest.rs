use std::collections::BTreeMap;
use std::ops::Range;

use jiff::Timestamp;
use serde::{Deserialize, Serialize};

use crate::forecast::epoch_hour::{EpochHour, MAX_STEP_HOURS};
use crate::forecast::variable::Variable;
use crate::grid::LatLonGrid;

/// Describes the arrays of a stored run.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Manifest {
    /// The name of the run's directory.
    pub id: String,
    /// A digest of the input, by which an unchanged source is recognised.
    pub fingerprint: String,
    pub run_at: Timestamp,
    /// The GRIB code of the producer.
    pub centre: u16,
    pub series: Layout,
    /// The series variables whose value applies until the next step instead of at an instant.
    pub interval_variables: Vec<Variable>,
    pub fields: BTreeMap<Variable, Layout>,
}

/// The axes of an array.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Layout {
    pub grid: LatLonGrid,
    /// Ascending, and never empty.
    pub hours: Vec<EpochHour>,
}

impl Layout {
    pub fn last_hour(&self) -> EpochHour {
        self.hours[self.hours.len() - 1]
    }

    /// Prepends the steps of `previous` that cover the `hour_count` hours before the first step,
    /// and returns their indices in `previous`.
    pub fn prepend_history(&mut self, previous: &Self, hour_count: i64) -> Range<usize> {
        if previous.grid != self.grid {
            return 0..0;
        }
        let count_steps_until =
            |last_hour: EpochHour| previous.hours.partition_point(|&hour| hour <= last_hour);
        let start_hour = self.hours[0] - hour_count;
        let start_index = count_steps_until(start_hour)
            .saturating_sub(1)
            .max(count_steps_until(start_hour - MAX_STEP_HOURS));
        let indices = start_index..count_steps_until(self.hours[0] - 1);
        self.hours = [&previous.hours[indices.clone()], &self.hours].concat();
        indices
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_layout(hours: &[EpochHour]) -> Layout {
        let grid = LatLonGrid {
            north: 0.0,
            west: 0.0,
            lat_spacing: 1.0,
            lon_spacing: 1.0,
            row_count: 1,
            column_count: 1,
        };
        Layout {
            grid,
            hours: hours.into(),
        }
    }

    #[test]
    fn history_starts_at_the_step_that_covers_its_first_hour() {
        let mut layout = create_layout(&[18, 24]);

        let indices = layout.prepend_history(&create_layout(&[0, 6, 12, 18]), 8);

        assert_eq!((indices, layout.hours), (1..3, vec![6, 12, 18, 24]));
    }

    #[test]
    fn run_that_ended_long_ago_gives_no_history() {
        assert!(
            create_layout(&[100])
                .prepend_history(&create_layout(&[0, 6]), 36)
                .is_empty()
        );
    }

    #[test]
    fn run_on_another_grid_gives_no_history() {
        let mut previous = create_layout(&[0, 6]);
        previous.grid.west = 1.0;

        assert!(
            create_layout(&[6])
                .prepend_history(&previous, 36)
                .is_empty()
        );
    }
}
