//! A warning that is downgraded and later upgraded again must notify again, although its recipients
//! have already acknowledged that severity. The upgrade therefore starts a new episode of its event.

use serde::{Deserialize, Serialize};

use crate::hazards::{EventType, Severity};

/// The state of one phenomenon in one message of a chain.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct Episode {
    pub event_type: EventType,
    pub number: u32,
    severity: Severity,
    /// The highest severity since the episode began.
    peak_severity: Severity,
}

impl Episode {
    /// `earlier_episodes` are those of the message's predecessors, each with whether its message was
    /// still in force.
    pub fn new(
        event_type: EventType,
        severity: Severity,
        earlier_episodes: impl Iterator<Item = (Self, bool)>,
    ) -> Self {
        let (mut latest_episode, mut replaced_severity) = (None, None);
        for (episode, was_in_force) in
            earlier_episodes.filter(|(episode, _)| episode.event_type == event_type)
        {
            latest_episode = latest_episode.max(Some((episode.number, episode.peak_severity)));
            replaced_severity = replaced_severity.max(was_in_force.then_some(episode.severity));
        }
        let is_upgrade = replaced_severity.is_some_and(|replaced| replaced < severity);
        let (number, peak_severity) = match latest_episode {
            None => (0, severity),
            Some((number, peak)) if is_upgrade && severity <= peak => (number + 1, severity),
            Some((number, peak)) => (number, peak.max(severity)),
        };
        Self {
            event_type,
            number,
            severity,
            peak_severity,
        }
    }
}
