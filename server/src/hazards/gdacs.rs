//! GDACS: tropical cyclones, floods and wildfires of international concern, as RSS.

use itertools::Itertools;
use jiff::fmt::rfc2822;
use roxmltree::Node;

use super::record::HazardText;
use super::{EventType, HazardDetails, HazardKind, Language, Severity};
use crate::coordinates::Position;
use crate::feeds::xml::{
    find_child_text, find_children, parse_number, parse_xml, require_child_text,
};
use crate::feeds::{Entries, ParseError};

pub fn parse_gdacs_feed(bytes: &[u8]) -> Result<Entries<HazardDetails>, ParseError> {
    parse_xml(bytes, |root| {
        let channel = find_children(root, "channel")
            .next()
            .ok_or(ParseError::Missing("channel"))?;
        Entries::from_results(find_children(channel, "item").map(parse_item))
    })
}

fn parse_item(item: Node) -> Result<Option<HazardDetails>, ParseError> {
    let (kind, event_type) = match require_child_text(item, "eventtype")?.as_str() {
        "TC" => (HazardKind::Storm, EventType::Cyclone),
        "FL" => (HazardKind::Flood, EventType::Flood),
        "WF" => (HazardKind::Fire, EventType::Wildfire),
        // Earthquakes would duplicate USGS, and the other types have no map layer.
        _ => return Ok(None),
    };
    if find_child_text(item, "iscurrent").is_some_and(|text| text.eq_ignore_ascii_case("false")) {
        return Ok(None);
    }
    let text = HazardText {
        language: Language::american_english(),
        title: require_child_text(item, "title")?,
        source: "GDACS".to_owned(),
        description: find_child_text(item, "description"),
        instruction: None,
        link: find_child_text(item, "link"),
    };
    Ok(Some(HazardDetails {
        id: require_child_text(item, "guid")?,
        kind,
        event_type,
        severity: parse_alert_level(&require_child_text(item, "alertlevel")?)?,
        start: rfc2822::parse(&require_child_text(item, "fromdate")?)?.timestamp(),
        // `todate` is the latest observation, not the end of the event.
        end: None,
        marker: parse_point(&require_child_text(item, "point")?)?,
        text: text.sanitize(),
        translations: Vec::new(),
        identity: None,
    }))
}

fn parse_alert_level(text: &str) -> Result<Severity, ParseError> {
    match text.to_ascii_lowercase().as_str() {
        "green" => Ok(Severity::Minor),
        "orange" => Ok(Severity::Severe),
        "red" => Ok(Severity::Extreme),
        _ => Err(ParseError::from_invalid_value("alertlevel", text)),
    }
}

fn parse_point(text: &str) -> Result<Position, ParseError> {
    let (lat, lon) = text
        .split_whitespace()
        .collect_tuple()
        .ok_or_else(|| ParseError::from_invalid_value("point", text))?;
    Ok(Position::new(parse_number(lat)?, parse_number(lon)?)?)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_event(event_type: &str, is_current: bool) -> Vec<HazardDetails> {
        let text = format!(
            "<rss xmlns:gdacs='http://www.gdacs.org' xmlns:georss='http://www.georss.org/georss'><channel><item>
               <title>Event</title><guid>{event_type}1</guid><georss:point>13.5 141.4</georss:point>
               <gdacs:eventtype>{event_type}</gdacs:eventtype><gdacs:alertlevel>Orange</gdacs:alertlevel>
               <gdacs:iscurrent>{is_current}</gdacs:iscurrent>
               <gdacs:fromdate>Thu, 01 Jan 2026 00:00:00 GMT</gdacs:fromdate>
             </item></channel></rss>"
        );
        parse_gdacs_feed(text.as_bytes()).unwrap().items
    }

    #[test]
    fn reads_an_orange_cyclone_as_a_severe_storm() {
        let hazard = &parse_event("TC", true)[0];

        assert_eq!(
            (hazard.kind, hazard.severity, hazard.marker.lat()),
            (HazardKind::Storm, Severity::Severe, 13.5)
        );
    }

    #[test]
    fn skips_earthquakes() {
        assert!(parse_event("EQ", true).is_empty());
    }

    #[test]
    fn skips_an_event_that_is_not_current() {
        assert!(parse_event("FL", false).is_empty());
    }

    #[test]
    fn rejects_a_web_page() {
        assert!(parse_gdacs_feed(b"<html><body>Maintenance</body></html>").is_err());
    }
}
