//! The `alert` element: a message's identity and the messages that it replaces.

use jiff::Timestamp;
use roxmltree::Node;

use super::alert::{Alert, parse_info};
use super::translations::combine_infos;
use crate::feeds::xml::{find_child_text, find_children, require_child_text};
use crate::feeds::{ParseError, compute_digest, compute_key};

#[derive(Debug)]
pub struct CapMessage {
    /// `sender,identifier`.
    pub id: String,
    /// The digest of `id`.
    pub key: i64,
    pub sent: Timestamp,
    /// The messages that this one updates or cancels.
    pub references: Vec<Reference>,
    /// Empty if the message only ends others.
    pub alerts: Vec<Alert>,
    /// Changes when anything in `alerts` does.
    pub content_digest: i64,
}

#[derive(Debug)]
pub struct Reference {
    pub key: i64,
    pub sent: Option<Timestamp>,
}

impl CapMessage {
    pub fn expires_at(&self) -> Option<Timestamp> {
        self.alerts.iter().map(|alert| alert.expires_at).max()
    }

    /// Equal for a reissue under a new identifier, which some producers send without `references`.
    /// It is strict, because a second warning for the same place must still notify.
    pub fn compute_fingerprint(&self) -> i64 {
        let events: Vec<_> = self
            .alerts
            .iter()
            .map(|alert| {
                (
                    &alert.text.source,
                    &alert.event_name,
                    &alert.areas,
                    alert.end.unwrap_or(alert.start),
                )
            })
            .collect();
        compute_key(&events)
    }
}

/// Returns `None` for a message that must have no effect, not even on those it references.
pub fn parse_message(root: Node) -> Result<Option<CapMessage>, ParseError> {
    let message_type = require_child_text(root, "msgType")?.to_ascii_lowercase();
    let is_actual = require_child_text(root, "status")?.eq_ignore_ascii_case("Actual");
    let is_public =
        find_child_text(root, "scope").is_none_or(|scope| scope.eq_ignore_ascii_case("Public"));
    if !is_actual || !is_public || matches!(message_type.as_str(), "ack" | "error") {
        return Ok(None);
    }
    let sender = require_child_text(root, "sender")?;
    let id = format_message_id(&sender, &require_child_text(root, "identifier")?);
    let key = compute_digest(id.as_bytes());
    let sent = require_child_text(root, "sent")?.parse()?;

    let mut references = match message_type.as_str() {
        "update" | "cancel" => parse_references(root),
        _ => Vec::new(),
    };
    references.retain(|reference| reference.key != key);
    let alerts = match message_type.as_str() {
        "cancel" => Vec::new(),
        _ => combine_infos(
            find_children(root, "info")
                .filter_map(|info| parse_info(info, &sender, sent))
                .collect(),
        ),
    };
    Ok(Some(CapMessage {
        id,
        key,
        sent,
        references,
        content_digest: compute_key(&alerts),
        alerts,
    }))
}

fn format_message_id(sender: &str, identifier: &str) -> String {
    format!("{sender},{identifier}")
}

fn parse_references(root: Node) -> Vec<Reference> {
    let parse_reference = |triple: &str| {
        let mut fields = triple.split(',');
        Some(Reference {
            key: compute_digest(format_message_id(fields.next()?, fields.next()?).as_bytes()),
            sent: fields.next().and_then(|sent| sent.parse().ok()),
        })
    };
    let text = find_child_text(root, "references").unwrap_or_default();
    text.split_whitespace()
        .filter_map(parse_reference)
        .collect()
}
