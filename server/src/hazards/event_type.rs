//! The phenomenon of a hazard. Activity scoring treats, for example, heat and wind differently.

use serde::{Deserialize, Serialize};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum EventType {
    Thunderstorm,
    Tornado,
    Cyclone,
    Wind,
    Rain,
    Flood,
    SnowIce,
    Cold,
    Heat,
    Fog,
    Marine,
    Coastal,
    /// Conditions that favour fires, as opposed to a burning `Wildfire`.
    FireWeather,
    Wildfire,
    Avalanche,
    Tsunami,
    Earthquake,
    #[serde(other)]
    Other,
}

/// The first match applies, so "wind chill" precedes "wind". A keyword matches the start of a word.
const KEYWORDS: [(EventType, &[&str]); 17] = [
    (EventType::Tsunami, &["tsunami"]),
    (EventType::Tornado, &["tornado"]),
    (EventType::Thunderstorm, &["thunder", "lightning", "hail"]),
    (
        EventType::Marine,
        &["marine", "small craft", "hazardous seas", "freezing spray"],
    ),
    (
        EventType::Cyclone,
        &["hurricane", "typhoon", "cyclon", "tropical storm"],
    ),
    (
        EventType::FireWeather,
        &["red flag", "fire weather", "fire danger"],
    ),
    (EventType::Wildfire, &["fire", "wildfire", "bushfire"]),
    (EventType::Flood, &["flood"]),
    (
        EventType::Coastal,
        &["coastal", "high surf", "surge", "rip current", "beach"],
    ),
    (EventType::Avalanche, &["avalanche"]),
    (EventType::Earthquake, &["earthquake"]),
    (EventType::Fog, &["fog"]),
    (
        EventType::SnowIce,
        &["snow", "blizzard", "winter", "ice", "icy", "freezing"],
    ),
    (
        EventType::Cold,
        &["cold", "wind chill", "freeze", "frost", "low temperature"],
    ),
    (EventType::Heat, &["heat", "high temperature"]),
    (EventType::Rain, &["rain"]),
    (
        EventType::Wind,
        &["wind", "gale", "gust", "squall", "storm"],
    ),
];

impl EventType {
    /// Classifies the English `event` of a CAP message.
    pub(super) fn from_event_name(event_name: &str) -> Self {
        let words = format!(
            " {}",
            event_name.to_lowercase().replace(['-', '_', '/'], " ")
        );
        KEYWORDS
            .into_iter()
            .find(|(_, keywords)| {
                keywords
                    .iter()
                    .any(|keyword| words.contains(&format!(" {keyword}")))
            })
            .map_or(Self::Other, |(event_type, _)| event_type)
    }

    /// Classifies the number of MeteoAlarm's `awareness_type`.
    pub(super) fn from_awareness_type(awareness_type: u8) -> Option<Self> {
        Some(match awareness_type {
            1 => Self::Wind,
            2 => Self::SnowIce,
            3 => Self::Thunderstorm,
            4 => Self::Fog,
            5 => Self::Heat,
            6 => Self::Cold,
            7 => Self::Coastal,
            8 => Self::FireWeather,
            9 => Self::Avalanche,
            10 => Self::Rain,
            12 | 13 => Self::Flood,
            _ => return None,
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn classifies_event_names_by_their_most_specific_keyword() {
        for (event_name, expected) in [
            ("Severe Thunderstorm Warning", EventType::Thunderstorm),
            ("Winter Storm Warning", EventType::SnowIce),
            ("Wind Chill Advisory", EventType::Cold),
            ("Fire Weather Watch", EventType::FireWeather),
            ("Fire Warning", EventType::Wildfire),
            ("Small Craft Advisory for Winds", EventType::Marine),
            ("Extreme high-temperature warning", EventType::Heat),
            ("Storm Surge Warning", EventType::Coastal),
            ("Police Notice", EventType::Other),
        ] {
            assert_eq!(
                EventType::from_event_name(event_name),
                expected,
                "{event_name}"
            );
        }
    }
}
