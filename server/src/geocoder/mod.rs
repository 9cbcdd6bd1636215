//! Town search and reverse geocoding over the embedded GeoNames gazetteer.

mod gazetteer;
mod name_index;
mod position_parser;
mod time_zone;

use serde::Serialize;
use utoipa::ToSchema;

pub use self::gazetteer::Gazetteer;
use self::gazetteer::Town;
use self::name_index::normalize_name;
use self::position_parser::parse_position;
pub use self::time_zone::find_time_zone_name;
use crate::coordinates::{CoordinateError, Position};

const MAX_TEXT_LENGTH: usize = 200;
const MAX_RESULT_COUNT: usize = 10;
/// "New South Wales" has three words.
const MAX_QUALIFIER_WORD_COUNT: usize = 3;
/// A point that is farther than this from every town is named by its coordinates.
const MAX_NAME_DISTANCE_KM: f64 = 100.0;
/// Farther from a town, its elevation says little about the point's.
const MAX_ELEVATION_DISTANCE_KM: f64 = 2.0;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum SearchError {
    #[error("text must have at most {MAX_TEXT_LENGTH} characters, got {0}")]
    TextTooLong(usize),
    #[error(transparent)]
    Coordinates(#[from] CoordinateError),
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
pub struct GeocodeResult {
    pub name: String,
    #[schema(required)]
    pub region: Option<String>,
    /// Null for a point far from every town.
    #[schema(required)]
    pub country: Option<String>,
    pub lat: f64,
    pub lon: f64,
    /// IANA time zone name.
    pub timezone: String,
    /// Metres above sea level.
    #[schema(required)]
    pub elevation: Option<i16>,
}

pub fn search_locations(text: &str) -> Result<Vec<GeocodeResult>, SearchError> {
    let character_count = text.chars().count();
    if character_count > MAX_TEXT_LENGTH {
        return Err(SearchError::TextTooLong(character_count));
    }
    if let Some(position) = parse_position(text)? {
        return Ok(vec![describe_position(position)]);
    }
    Ok(find_towns(text).into_iter().map(describe_town).collect())
}

/// The result keeps the coordinates and time zone of `position`, not those of the nearest town.
pub fn describe_position(position: Position) -> GeocodeResult {
    let mut result = GeocodeResult {
        name: format!("{:.2}, {:.2}", position.lat(), position.lon()),
        region: None,
        country: None,
        lat: position.lat(),
        lon: position.lon(),
        timezone: find_time_zone_name(position).to_owned(),
        elevation: None,
    };
    let town = Gazetteer::embedded().find_nearest_town(position);
    let distance_km = town.position.compute_distance_km(position);
    if distance_km <= MAX_NAME_DISTANCE_KM {
        let GeocodeResult {
            name,
            region,
            country,
            ..
        } = describe_town(town);
        result = GeocodeResult {
            name,
            region,
            country,
            ..result
        };
    }
    if distance_km <= MAX_ELEVATION_DISTANCE_KM {
        result.elevation = town.elevation;
    }
    result
}

/// Text after a comma qualifies the name by region or country. If nothing matches, the last words
/// of the name are tried as a qualifier, as in "Springfield IL".
fn find_towns(text: &str) -> Vec<&'static Town> {
    let gazetteer = Gazetteer::embedded();
    let parts: Vec<String> = text
        .split([',', '，'])
        .map(normalize_name)
        .filter(|part| !part.is_empty())
        .collect();
    let Some((name, qualifiers)) = parts.split_first() else {
        return Vec::new();
    };

    let mut towns = gazetteer.find_towns(name, qualifiers, MAX_RESULT_COUNT);
    for (space_index, _) in name.rmatch_indices(' ').take(MAX_QUALIFIER_WORD_COUNT) {
        if !towns.is_empty() {
            break;
        }
        let all_qualifiers = [&[name[space_index + 1..].to_owned()], qualifiers].concat();
        towns = gazetteer.find_towns(&name[..space_index], &all_qualifiers, MAX_RESULT_COUNT);
    }
    towns
}

fn describe_town(town: &Town) -> GeocodeResult {
    GeocodeResult {
        name: town.name.to_string(),
        region: town.region.name.clone(),
        country: Some(town.region.country.clone()),
        lat: town.position.lat(),
        lon: town.position.lon(),
        timezone: town.time_zone_name.to_string(),
        elevation: town.elevation,
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn find_first_label(text: &str) -> String {
        let result = search_locations(text).unwrap().remove(0);
        format!("{}, {}", result.name, result.region.unwrap())
    }

    #[test]
    fn ignores_case_accents_and_extra_spaces() {
        assert_eq!(find_first_label("  sao   PAULO "), "São Paulo, São Paulo");
    }

    #[test]
    fn matches_alternate_names() {
        assert_eq!(find_first_label("lisboa"), "Lisbon, Lisbon");
        assert_eq!(find_first_label("München"), "Munich, Bavaria");
        assert_eq!(find_first_label("東京"), "Tokyo, Tokyo");
    }

    #[test]
    fn matches_a_name_prefix() {
        assert_eq!(find_first_label("Zerma"), "Zermatt, Valais");
    }

    #[test]
    fn matches_the_ascii_form_of_a_letter_without_decomposition() {
        assert_eq!(search_locations("Wrocla").unwrap()[0].name, "Wrocław");
    }

    #[test]
    fn filters_by_region_and_country() {
        assert_eq!(find_first_label("Springfield, IL"), "Springfield, Illinois");
        assert_eq!(find_first_label("Paris, Texas, USA"), "Paris, Texas");
        assert_eq!(find_first_label("London, Canada"), "London, Ontario");
        assert_eq!(find_first_label("Perth, UK"), "Perth, Scotland");
    }

    #[test]
    fn accepts_a_qualifier_without_a_comma() {
        assert_eq!(find_first_label("springfield il"), "Springfield, Illinois");
        assert_eq!(
            find_first_label("Manchester New Hampshire"),
            "Manchester, New Hampshire"
        );
    }

    #[test]
    fn returns_nothing_for_blank_text() {
        assert_eq!(search_locations(" , "), Ok(Vec::new()));
    }

    #[test]
    fn keeps_typed_coordinates() {
        let result = search_locations("38.72, -9.14").unwrap().remove(0);

        assert_eq!(
            (result.name.as_str(), result.lat, result.lon),
            ("Lisbon", 38.72, -9.14)
        );
    }

    #[test]
    fn names_a_point_at_sea_by_its_coordinates() {
        let result = describe_position(Position::new(30.0, -40.0).unwrap());

        assert_eq!(
            (result.name.as_str(), result.country),
            ("30.00, -40.00", None)
        );
    }

    #[test]
    fn omits_the_elevation_of_a_distant_town() {
        let matterhorn = Position::new(45.98, 7.66).unwrap();

        assert_eq!(describe_position(matterhorn).elevation, None);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn limits_the_result_count_for_any_name(text in "[\\p{L}\\p{M} ,.'-]{0,30}") {
            prop_assert!(search_locations(&text).unwrap().len() <= MAX_RESULT_COUNT);
        }
    }
}
