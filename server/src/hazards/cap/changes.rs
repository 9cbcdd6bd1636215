//! Derives the changes to a feed's stored hazards from its listing. When in doubt, an alert stays.

use std::collections::{HashMap, HashSet};

use jiff::Timestamp;

use super::alert::Alert;
use super::message::CapMessage;
use super::message_log::MessageLog;
use super::reader::Listing;
use crate::feeds::compute_key;
use crate::hazards::boundaries::{Boundaries, Geocode};
use crate::hazards::store::NewHazard;
use crate::hazards::{AlertIdentity, Area, EventType, HazardDetails, HazardKind, HazardRecord};

#[derive(Default)]
pub struct Changes {
    pub new_hazards: Vec<NewHazard>,
    pub removed_keys: Vec<i64>,
    /// The alerts whose area is partly or wholly unknown.
    pub unresolved_ids: Vec<String>,
}

pub struct Poll {
    pub feed_id: String,
    pub listing: Listing,
    /// Includes the messages of `listing`.
    pub log: MessageLog,
    /// Maps each stored hazard's key to the key of its message.
    pub stored_keys: HashMap<i64, Option<i64>>,
    pub keep_unlisted: bool,
    pub now: Timestamp,
}

#[derive(Clone, Copy)]
struct ListedAlert<'a> {
    message: &'a CapMessage,
    alert: &'a Alert,
    alert_index: usize,
}

impl Poll {
    /// The geocodes of the alerts that are not yet stored with their whole area.
    pub fn list_required_geocodes(&self) -> HashSet<Geocode> {
        self.list_alerts_in_force()
            .filter(|&listed| self.find_stored_key(listed, 0).is_none())
            .flat_map(|listed| &listed.alert.areas)
            .flat_map(|area| area.geocodes.iter().cloned())
            .collect()
    }

    pub fn compute_changes(&self, boundaries: &Boundaries) -> Changes {
        let mut changes = Changes::default();
        let mut current_keys = HashSet::new();
        for listed in self.list_alerts_in_force() {
            let mut unresolved_count = self.count_unresolved_parts(listed, boundaries);
            if let Some(key) = self.find_stored_key(listed, unresolved_count) {
                current_keys.insert(key);
            } else if let Some(record) = self.create_record(listed, unresolved_count, boundaries) {
                changes.new_hazards.push(NewHazard::new(record));
            } else {
                // An update whose area is unknown must not clear the warning that it continues.
                current_keys.extend(self.list_predecessor_keys(listed.message));
                unresolved_count += 1;
            }
            if unresolved_count > 0 {
                changes.unresolved_ids.push(listed.message.id.clone());
            }
        }
        changes.removed_keys = self.list_removed_keys(&current_keys);
        changes
    }

    fn list_alerts_in_force(&self) -> impl Iterator<Item = ListedAlert<'_>> {
        self.listing
            .list_messages()
            .into_iter()
            .filter(|message| !self.log.is_superseded(message.key))
            .flat_map(|message| {
                message
                    .alerts
                    .iter()
                    .enumerate()
                    .map(move |(alert_index, alert)| ListedAlert {
                        message,
                        alert,
                        alert_index,
                    })
            })
            .filter(|listed| listed.alert.expires_at > self.now)
    }

    fn count_unresolved_parts(&self, listed: ListedAlert, boundaries: &Boundaries) -> usize {
        if self.find_stored_key(listed, 0).is_some() {
            return 0;
        }
        listed
            .alert
            .areas
            .iter()
            .map(|area| area.count_unresolved_parts(boundaries))
            .sum()
    }

    /// `unresolved_count` is part of the key, so a hazard is replaced when more of its area resolves.
    fn compute_hazard_key(&self, listed: ListedAlert, unresolved_count: usize) -> i64 {
        let ListedAlert {
            message,
            alert_index,
            ..
        } = listed;
        compute_key(&(
            &self.feed_id,
            message.key,
            message.content_digest,
            alert_index,
            unresolved_count,
        ))
    }

    fn find_stored_key(&self, listed: ListedAlert, max_unresolved_count: usize) -> Option<i64> {
        (0..=max_unresolved_count)
            .map(|unresolved_count| self.compute_hazard_key(listed, unresolved_count))
            .find(|key| self.stored_keys.contains_key(key))
    }

    /// Returns `None` if no part of the area is known.
    fn create_record(
        &self,
        listed: ListedAlert,
        unresolved_count: usize,
        boundaries: &Boundaries,
    ) -> Option<HazardRecord> {
        let ListedAlert {
            message,
            alert,
            alert_index,
        } = listed;
        let area = Area::from_union(alert.areas.iter().map(|area| area.to_area(boundaries)));
        // Beside unresolved geocodes, a point such as an epicentre is not the area of the warning.
        let point = alert
            .areas
            .iter()
            .find_map(|area| area.point)
            .filter(|_| unresolved_count == 0);
        let details = HazardDetails {
            id: match alert_index {
                0 => message.id.clone(),
                _ => format!("{},{alert_index}", message.id),
            },
            kind: HazardKind::Alert,
            event_type: alert.event_type,
            severity: alert.severity,
            start: alert.start,
            end: alert.end,
            marker: area.find_marker_position().or(point)?,
            text: alert.text.clone(),
            translations: alert.translations.clone(),
            identity: Some(self.create_identity(listed)),
        };
        Some(HazardRecord {
            key: self.compute_hazard_key(listed, unresolved_count),
            feed_id: self.feed_id.clone(),
            details,
            area,
        })
    }

    /// One chain can warn of several phenomena, each of which is an event of its own.
    fn create_identity(&self, listed: ListedAlert) -> AlertIdentity {
        let ListedAlert { message, alert, .. } = listed;
        let episode_number = self
            .log
            .get_episode(message.key, listed.alert_index)
            .map_or(0, |episode| episode.number);
        let unclassified_name = (alert.event_type == EventType::Other).then_some(&alert.event_name);
        let chain_ids = self.log.get_chain_ids(message).iter();
        AlertIdentity {
            message_key: message.key,
            event_ids: chain_ids
                .map(|chain_id| {
                    compute_key(&(
                        chain_id,
                        alert.event_type,
                        unclassified_name,
                        episode_number,
                    ))
                })
                .collect(),
            escalation_level: alert.escalation_level(),
            expires_at: alert.expires_at,
        }
    }

    fn list_predecessor_keys(&self, message: &CapMessage) -> impl Iterator<Item = i64> {
        self.stored_keys
            .iter()
            .filter(|&(_, &message_key)| {
                message_key.is_some_and(|key| self.log.is_later_version(message.key, key))
            })
            .map(|(&key, _)| key)
    }

    fn list_removed_keys(&self, current_keys: &HashSet<i64>) -> Vec<i64> {
        // An unreadable entry could be the alert itself, or the update that replaces it.
        let removes_unlisted = !self.keep_unlisted && self.listing.errors.is_empty();
        let listed_keys: HashSet<i64> = self
            .listing
            .list_messages()
            .iter()
            .map(|message| message.key)
            .collect();
        let is_replaced =
            |message_key| listed_keys.contains(&message_key) || self.log.is_superseded(message_key);
        self.stored_keys
            .iter()
            .filter(|(key, message_key)| {
                !current_keys.contains(key)
                    && (removes_unlisted || message_key.is_some_and(is_replaced))
            })
            .map(|(&key, _)| key)
            .collect()
    }
}
