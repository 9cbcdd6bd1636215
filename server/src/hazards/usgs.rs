//! USGS earthquake summaries, as GeoJSON.

use jiff::Timestamp;
use serde::Deserialize;

use super::record::HazardText;
use super::{EventType, HazardDetails, HazardKind, Language, Severity};
use crate::feeds::{Entries, FeatureCollection, ParseError, PointFeature};

#[derive(Deserialize)]
struct Properties {
    #[serde(rename = "type")]
    event_type: String,
    status: Option<String>,
    title: String,
    /// Unix milliseconds.
    time: i64,
    mag: Option<f64>,
    /// The PAGER estimate of the impact, as a colour.
    alert: Option<String>,
    url: Option<String>,
}

pub fn parse_usgs_feed(bytes: &[u8]) -> Result<Entries<HazardDetails>, ParseError> {
    let collection = FeatureCollection::parse(bytes)?;
    Entries::from_results(
        collection
            .features
            .iter()
            .map(|feature| parse_feature(feature.get())),
    )
}

fn parse_feature(json: &str) -> Result<Option<HazardDetails>, ParseError> {
    let feature: PointFeature<Properties> = serde_json::from_str(json)?;
    let marker = feature.parse_position()?;
    let properties = feature.properties;
    if properties.event_type != "earthquake" || properties.status.as_deref() == Some("deleted") {
        return Ok(None);
    }
    let text = HazardText {
        language: Language::american_english(),
        title: properties.title,
        source: "USGS".to_owned(),
        description: None,
        instruction: None,
        link: properties.url,
    };
    Ok(Some(HazardDetails {
        id: feature
            .id
            .as_str()
            .ok_or(ParseError::Missing("id"))?
            .to_owned(),
        kind: HazardKind::Earthquake,
        event_type: EventType::Earthquake,
        severity: compute_severity(properties.mag, properties.alert.as_deref()),
        start: Timestamp::from_millisecond(properties.time)?,
        end: None,
        marker,
        text: text.sanitize(),
        translations: Vec::new(),
        identity: None,
    }))
}

fn compute_severity(magnitude: Option<f64>, impact_alert: Option<&str>) -> Severity {
    let magnitude_severity = match magnitude {
        Some(7.0..) => Severity::Extreme,
        Some(6.0..) => Severity::Severe,
        Some(5.0..) => Severity::Moderate,
        _ => Severity::Minor,
    };
    let impact_severity = match impact_alert {
        Some("red") => Severity::Extreme,
        Some("orange") => Severity::Severe,
        Some("yellow") => Severity::Moderate,
        _ => Severity::Minor,
    };
    magnitude_severity.max(impact_severity)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn severity_is_the_higher_of_magnitude_and_impact() {
        assert_eq!(compute_severity(Some(6.3), Some("red")), Severity::Extreme);
        assert_eq!(compute_severity(Some(6.0), Some("green")), Severity::Severe);
    }

    #[test]
    fn unknown_magnitude_is_minor() {
        assert_eq!(compute_severity(None, None), Severity::Minor);
    }
}
