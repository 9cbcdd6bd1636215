//! Hazards as they are stored. A field that is added to these JSON forms needs a default.

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use url::Url;

use super::{Area, EventType, Hazard, HazardKind, Language, Severity};
use crate::coordinates::Position;

const MAX_TITLE_LENGTH: usize = 500;
const MAX_BODY_LENGTH: usize = 20_000;
const MAX_LINK_LENGTH: usize = 2000;

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct HazardText {
    pub language: Language,
    pub title: String,
    pub source: String,
    pub description: Option<String>,
    pub instruction: Option<String>,
    pub link: Option<String>,
}

impl HazardText {
    /// Limits the lengths, and removes a link that would not be safe for the app to open.
    pub(super) fn sanitize(self) -> Self {
        let link = self.link.and_then(|link| Url::parse(&link).ok());
        Self {
            language: self.language,
            title: truncate_text(&self.title, MAX_TITLE_LENGTH),
            source: truncate_text(&self.source, MAX_TITLE_LENGTH),
            description: self
                .description
                .map(|text| truncate_text(&text, MAX_BODY_LENGTH)),
            instruction: self
                .instruction
                .map(|text| truncate_text(&text, MAX_BODY_LENGTH)),
            link: link
                .filter(|url| {
                    matches!(url.scheme(), "http" | "https")
                        && url.as_str().len() <= MAX_LINK_LENGTH
                })
                .map(String::from),
        }
    }
}

/// What decides whether an official alert notifies.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct AlertIdentity {
    pub message_key: i64,
    /// Shared with the alert's earlier and later versions. There are several when an update merges
    /// alerts, and always at least one.
    pub event_ids: Vec<i64>,
    /// An event notifies again when this rises.
    pub escalation_level: u8,
    pub expires_at: Timestamp,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct HazardDetails {
    pub id: String,
    pub kind: HazardKind,
    pub event_type: EventType,
    pub severity: Severity,
    pub start: Timestamp,
    pub end: Option<Timestamp>,
    pub marker: Position,
    /// In English if the issuer provides it.
    pub text: HazardText,
    pub translations: Vec<HazardText>,
    /// Set for official alerts only.
    pub identity: Option<AlertIdentity>,
}

impl HazardDetails {
    pub fn select_text(&self, language: Option<&Language>) -> &HazardText {
        let texts = || std::iter::once(&self.text).chain(&self.translations);
        language
            .and_then(|language| {
                texts().find(|text| text.language == *language).or_else(|| {
                    texts().find(|text| text.language.primary_subtag() == language.primary_subtag())
                })
            })
            .unwrap_or(&self.text)
    }

    /// An empty `area` is presented as the marker's point.
    pub(super) fn to_hazard(&self, area: Area, language: Option<&Language>) -> Hazard {
        let text = self.select_text(language).clone();
        Hazard {
            id: self.id.clone(),
            kind: self.kind,
            event_type: self.event_type,
            title: text.title,
            severity: self.severity,
            start: self.start,
            end: self.end,
            geometry: if area.is_empty() {
                self.marker.into()
            } else {
                area.into()
            },
            marker: self.marker,
            source: text.source,
            description: text.description,
            instruction: text.instruction,
            link: text.link,
            hazard_count: 1,
            is_summary: false,
        }
    }
}

pub struct HazardRecord {
    /// A digest of `feed_id` and the content.
    pub key: i64,
    pub feed_id: String,
    pub details: HazardDetails,
    /// Empty for a hazard at a single point.
    pub area: Area,
}

/// Limits `text` to `max_length` characters, of which the last is an ellipsis if any are removed.
pub fn truncate_text(text: &str, max_length: usize) -> String {
    if text.chars().nth(max_length).is_none() {
        return text.to_owned();
    }
    text.chars().take(max_length - 1).chain(['…']).collect()
}
