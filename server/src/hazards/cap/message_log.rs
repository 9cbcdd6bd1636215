//! Which messages of a feed are superseded, and which are versions of one warning. The log outlives
//! the messages, so their order of arrival and a restart make no difference.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{MySqlConnection, QueryBuilder};

use super::alert::Alert;
use super::episode::Episode;
use super::message::CapMessage;
use crate::database::INSERT_BATCH_SIZE;
use crate::feeds::compute_key;

/// A message that follows the end of its predecessor by more than this starts a new event.
const CONTINUATION_PERIOD: SignedDuration = SignedDuration::from_mins(15);
const RETENTION: SignedDuration = SignedDuration::from_hours(72);
const MAX_CHAIN_ID_COUNT: usize = 64;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
struct MessageRecord {
    /// `None` for a message that is known only from a reference.
    sent: Option<Timestamp>,
    fingerprint: Option<i64>,
    /// Identifies the first message of each chain that leads to this one.
    chain_ids: Vec<i64>,
    /// One for each alert of the message.
    episodes: Vec<Episode>,
    /// `None` for a message that only ends others.
    in_force_until: Option<Timestamp>,
    /// Versions sent up to this time are replaced. Some producers use an identifier again later.
    superseded_at: Option<Timestamp>,
    /// The start of the retention period.
    relevant_until: Timestamp,
}

pub struct MessageLog {
    records: HashMap<i64, MessageRecord>,
    stored_records: HashMap<i64, MessageRecord>,
}

impl MessageLog {
    pub async fn load(connection: &mut MySqlConnection, feed_id: &str) -> sqlx::Result<Self> {
        let rows = sqlx::query!("SELECT message_key, record AS `record: Json<MessageRecord>` FROM cap_messages WHERE feed_id = ?", feed_id)
            .fetch_all(connection)
            .await?;
        let records: HashMap<_, _> = rows
            .into_iter()
            .map(|row| (row.message_key, row.record.0))
            .collect();
        Ok(Self {
            stored_records: records.clone(),
            records,
        })
    }

    /// `messages` must be in the order in which they were sent.
    pub fn record_messages(&mut self, messages: &[&CapMessage], now: Timestamp) {
        let mut listed_keys = HashSet::new();
        for message in messages {
            if self
                .records
                .get(&message.key)
                .is_none_or(|record| record.sent < Some(message.sent))
            {
                self.records
                    .insert(message.key, self.create_record(message, now));
            }
            self.supersede_references(message);
            listed_keys.extend(list_related_keys(message));
        }
        self.records.retain(|key, record| {
            listed_keys.contains(key) || now.duration_since(record.relevant_until) < RETENTION
        });
    }

    pub fn is_superseded(&self, message_key: i64) -> bool {
        self.records
            .get(&message_key)
            .is_some_and(|record| record.superseded_at >= record.sent)
    }

    /// `message` must have been recorded.
    pub fn get_chain_ids(&self, message: &CapMessage) -> &[i64] {
        &self.records[&message.key].chain_ids
    }

    pub fn get_episode(&self, message_key: i64, alert_index: usize) -> Option<Episode> {
        self.records
            .get(&message_key)?
            .episodes
            .get(alert_index)
            .copied()
    }

    /// Whether two messages are in one chain, with any number of versions between them.
    pub fn is_later_version(&self, later_key: i64, earlier_key: i64) -> bool {
        let [Some(later), Some(earlier)] =
            [later_key, earlier_key].map(|key| self.records.get(&key))
        else {
            return false;
        };
        later.sent >= earlier.sent
            && later
                .chain_ids
                .iter()
                .any(|chain_id| earlier.chain_ids.contains(chain_id))
    }

    pub fn list_later_versions(&self, message_key: i64) -> Vec<i64> {
        let keys = self.records.keys().copied();
        keys.filter(|&key| self.is_later_version(key, message_key))
            .collect()
    }

    fn create_record(&self, message: &CapMessage, now: Timestamp) -> MessageRecord {
        let fingerprint = Some(message.compute_fingerprint());
        let reissued_records = self
            .records
            .values()
            .filter(|record| record.fingerprint == fingerprint);
        let predecessors: Vec<&MessageRecord> = list_related_keys(message)
            .filter_map(|key| self.records.get(&key))
            .chain(reissued_records)
            .filter(|record| {
                record
                    .in_force_until
                    .is_some_and(|end| message.sent.duration_since(end) <= CONTINUATION_PERIOD)
            })
            .collect();
        let mut chain_ids: Vec<i64> = predecessors
            .iter()
            .flat_map(|record| record.chain_ids.iter().copied())
            .unique()
            .take(MAX_CHAIN_ID_COUNT)
            .collect();
        if chain_ids.is_empty() {
            chain_ids.push(compute_key(&(message.key, message.sent)));
        }
        MessageRecord {
            sent: Some(message.sent),
            fingerprint,
            chain_ids,
            episodes: create_episodes(message, &predecessors),
            in_force_until: message.expires_at(),
            superseded_at: self
                .records
                .get(&message.key)
                .and_then(|record| record.superseded_at),
            relevant_until: message.expires_at().unwrap_or(now).max(now),
        }
    }

    fn supersede_references(&mut self, message: &CapMessage) {
        let unseen_record = MessageRecord {
            sent: None,
            fingerprint: None,
            superseded_at: None,
            ..self.records[&message.key].clone()
        };
        for reference in &message.references {
            let record = self
                .records
                .entry(reference.key)
                .or_insert_with(|| unseen_record.clone());
            let superseded_at = reference.sent.max(Some(message.sent));
            record.superseded_at = record.superseded_at.max(superseded_at);
            if message.alerts.is_empty() && superseded_at >= record.sent {
                record.in_force_until = record.in_force_until.min(Some(message.sent));
            }
        }
    }

    /// Writes the differences since `load`.
    pub async fn save(&self, connection: &mut MySqlConnection, feed_id: &str) -> sqlx::Result<()> {
        let removed_keys: Vec<&i64> = self
            .stored_records
            .keys()
            .filter(|key| !self.records.contains_key(key))
            .collect();
        sqlx::query!(
            "DELETE cap_messages FROM JSON_TABLE(?, '$[*]' COLUMNS (message_key BIGINT PATH '$')) AS requested
             STRAIGHT_JOIN cap_messages ON feed_id = ? AND cap_messages.message_key = requested.message_key",
            Json(removed_keys),
            feed_id
        )
        .execute(&mut *connection)
        .await?;
        let changed_records: Vec<_> = self
            .records
            .iter()
            .filter(|&(key, record)| self.stored_records.get(key) != Some(record))
            .collect();
        for batch in changed_records.chunks(INSERT_BATCH_SIZE) {
            QueryBuilder::new("INSERT INTO cap_messages (feed_id, message_key, record) ")
                .push_values(batch, |mut row, (key, record)| {
                    row.push_bind(feed_id)
                        .push_bind(key)
                        .push_bind(Json(record));
                })
                .push(" ON DUPLICATE KEY UPDATE record = VALUES(record)")
                .build()
                .persistent(false)
                .execute(&mut *connection)
                .await?;
        }
        Ok(())
    }
}

fn create_episodes(message: &CapMessage, predecessors: &[&MessageRecord]) -> Vec<Episode> {
    let create_episode = |alert: &Alert| {
        let severity = message
            .alerts
            .iter()
            .filter(|other| other.event_type == alert.event_type)
            .fold(alert.severity, |severity, other| {
                severity.max(other.severity)
            });
        // Some producers reference every earlier version, not only the one in force.
        let earlier_episodes = predecessors.iter().flat_map(|record| {
            let was_in_force = record.superseded_at.is_none_or(|time| time >= message.sent);
            record
                .episodes
                .iter()
                .map(move |&episode| (episode, was_in_force))
        });
        Episode::new(alert.event_type, severity, earlier_episodes)
    };
    message.alerts.iter().map(create_episode).collect()
}

fn list_related_keys(message: &CapMessage) -> impl Iterator<Item = i64> {
    message
        .references
        .iter()
        .map(|reference| reference.key)
        .chain([message.key])
}
