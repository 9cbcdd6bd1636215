//! The `info` element. Parsing it never fails: a faulty optional field must not hide a warning.

use jiff::{SignedDuration, Timestamp};
use roxmltree::Node;
use serde::Serialize;

use super::shapes::{CapArea, list_named_values, parse_areas};
use crate::feeds::xml::{find_child_text, find_child_texts};
use crate::hazards::record::HazardText;
use crate::hazards::{EventType, Language, Severity};

/// The end of the event in the messages of NWS and Norway, and of Canada.
const EVENT_END_PARAMETERS: [&str; 2] = ["eventEndingTime", "layer:EC-MSC-SMC:1.1:Event_End_Time"];
/// MeteoAlarm's green level, which means that there is no warning.
const NO_WARNING_AWARENESS_LEVEL: u8 = 1;
/// The limit for an alert that names no end and that nothing cancels.
const DEFAULT_LIFETIME: SignedDuration = SignedDuration::from_hours(30 * 24);

#[derive(Debug, Serialize)]
pub struct Alert {
    pub event_name: String,
    pub event_type: EventType,
    pub severity: Severity,
    /// True if the event is only possible, as in a US watch.
    pub is_uncertain: bool,
    pub start: Timestamp,
    pub end: Option<Timestamp>,
    /// When the hazard is removed: the later of the message's expiry and the event's end.
    pub expires_at: Timestamp,
    pub text: HazardText,
    pub translations: Vec<HazardText>,
    pub areas: Vec<CapArea>,
}

impl Alert {
    /// Rises with severity, and within one severity when a watch becomes a warning.
    pub fn escalation_level(&self) -> u8 {
        self.severity as u8 * 2 + u8::from(!self.is_uncertain)
    }
}

/// Returns `None` if the `info` says that there is no warning or that it has ended.
pub fn parse_info(info: Node, sender: &str, sent: Timestamp) -> Option<Alert> {
    if is_all_clear(info) {
        return None;
    }
    let find_time = |name| find_child_text(info, name)?.parse::<Timestamp>().ok();
    let start = find_time("onset")
        .or(find_time("effective"))
        .unwrap_or(sent);
    let expires = find_time("expires");
    let event_end = EVENT_END_PARAMETERS
        .into_iter()
        .find_map(|name| find_parameter(info, name)?.parse().ok());
    let default_expiry = start
        .max(sent)
        .checked_add(DEFAULT_LIFETIME)
        .unwrap_or(Timestamp::MAX);
    let event_name = find_child_text(info, "event").unwrap_or_else(|| "Official alert".to_owned());
    let event_type = classify_event(info, &event_name);
    Some(Alert {
        event_type,
        severity: parse_severity(info),
        is_uncertain: has_value(info, "certainty", "Possible")
            || has_value(info, "certainty", "Unlikely"),
        start,
        // `expires` ends the message, and can precede the onset of the event.
        end: event_end.or(expires.filter(|&expires| expires > start)),
        expires_at: expires.max(event_end).unwrap_or(default_expiry),
        text: parse_text(info, &event_name, sender),
        translations: Vec::new(),
        areas: parse_areas(info, event_type),
        event_name,
    })
}

fn is_all_clear(info: Node) -> bool {
    has_value(info, "responseType", "AllClear")
        || has_value(info, "urgency", "Past")
        || find_awareness_number(info, "awareness_level") == Some(NO_WARNING_AWARENESS_LEVEL)
}

fn classify_event(info: Node, event_name: &str) -> EventType {
    find_awareness_number(info, "awareness_type")
        .and_then(EventType::from_awareness_type)
        .unwrap_or_else(|| EventType::from_event_name(event_name))
}

fn parse_text(info: Node, event_name: &str, sender: &str) -> HazardText {
    let text = HazardText {
        language: find_child_text(info, "language")
            .and_then(|tag| tag.try_into().ok())
            .unwrap_or_else(Language::american_english),
        title: find_child_text(info, "headline").unwrap_or_else(|| event_name.to_owned()),
        source: find_child_text(info, "senderName").unwrap_or_else(|| sender.to_owned()),
        description: find_child_text(info, "description"),
        instruction: find_child_text(info, "instruction"),
        link: find_child_text(info, "web"),
    };
    text.sanitize()
}

fn parse_severity(info: Node) -> Severity {
    match find_child_text(info, "severity")
        .unwrap_or_default()
        .to_ascii_lowercase()
        .as_str()
    {
        "extreme" => Severity::Extreme,
        "severe" => Severity::Severe,
        "moderate" => Severity::Moderate,
        _ => Severity::Minor,
    }
}

fn has_value(info: Node, element_name: &'static str, value: &str) -> bool {
    find_child_texts(info, element_name).any(|text| text.eq_ignore_ascii_case(value))
}

fn find_parameter(info: Node, parameter_name: &str) -> Option<String> {
    list_named_values(info, "parameter")
        .find_map(|(name, value)| (name == parameter_name).then_some(value))
}

/// MeteoAlarm's values have the form `2; yellow; Moderate`.
fn find_awareness_number(info: Node, parameter_name: &str) -> Option<u8> {
    find_parameter(info, parameter_name)?
        .split(';')
        .next()?
        .trim()
        .parse()
        .ok()
}
