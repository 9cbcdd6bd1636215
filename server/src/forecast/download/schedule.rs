//! When a producer publishes runs, and which steps they have.

use std::num::NonZeroU16;

use itertools::Itertools;
use jiff::{SignedDuration, Timestamp};
use serde::Deserialize;

use crate::forecast::epoch_hour::{to_epoch_hour, to_timestamp};
use crate::forecast::ingest::MAX_LEAD_HOURS;

/// How far the search for a published run extends before the overdue ones.
const SEARCH_HOURS: i64 = 48;

/// Lead times in hours; `to` is inclusive.
#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct StepRange {
    from: u16,
    to: u16,
    by: NonZeroU16,
}

#[derive(Clone, Debug)]
pub struct RunSchedule {
    cycles: Vec<u8>,
    /// Ascending.
    pub steps: Vec<u16>,
    /// The steps whose presence shows that a run is complete, in order of preference.
    pub last_steps: Vec<u16>,
    max_delay: SignedDuration,
}

impl RunSchedule {
    pub fn new(
        cycles: &[u8],
        step_ranges: &[StepRange],
        fallback_last_step: Option<u16>,
        max_delay_hours: u8,
    ) -> Result<Self, String> {
        if cycles.is_empty() || cycles.iter().any(|&cycle| cycle > 23) {
            return Err(format!(
                "cycles must list UTC hours from 0 to 23, got {cycles:?}"
            ));
        }
        if let Some(StepRange { from, to, .. }) = step_ranges
            .iter()
            .find(|range| range.from > range.to || range.to > MAX_LEAD_HOURS)
        {
            return Err(format!(
                "steps must satisfy from <= to <= {MAX_LEAD_HOURS}, got from {from} and to {to}"
            ));
        }
        let steps: Vec<u16> = step_ranges
            .iter()
            .flat_map(|range| (range.from..=range.to).step_by(range.by.get().into()))
            .sorted()
            .dedup()
            .collect();
        let &last_step = steps
            .last()
            .ok_or("steps must list one or more ranges, such as { from = 0, to = 120, by = 1 }")?;
        if let Some(step) = fallback_last_step.filter(|step| !steps.contains(step)) {
            return Err(format!(
                "fallback_last_step must be one of steps, got {step}"
            ));
        }
        Ok(Self {
            cycles: cycles.to_vec(),
            steps,
            last_steps: [last_step].into_iter().chain(fallback_last_step).collect(),
            max_delay: SignedDuration::from_hours(max_delay_hours.into()),
        })
    }

    /// Newest first.
    pub fn list_recent_runs(&self, now: Timestamp) -> Vec<Timestamp> {
        let current_hour = to_epoch_hour(now);
        (current_hour - self.max_delay.as_hours() - SEARCH_HOURS..=current_hour)
            .rev()
            .filter(|hour| self.cycles.contains(&(hour.rem_euclid(24) as u8)))
            .map(to_timestamp)
            .collect()
    }

    /// The newest run that the producer should have published by `now`.
    pub fn find_due_run(&self, now: Timestamp) -> Option<Timestamp> {
        self.list_recent_runs(now)
            .into_iter()
            .find(|&run_at| now.duration_since(run_at) >= self.max_delay)
    }
}
