//! GeoJSON points with an RFC 3339 `observed` property, as the Danish Meteorological Institute serves them.

use jiff::Timestamp;
use serde::Deserialize;

use super::Strike;
use crate::feeds::{Entries, FeatureCollection, ParseError, PointFeature};

#[derive(Deserialize)]
struct Properties {
    observed: Timestamp,
}

pub fn parse_geojson_strikes(collection: FeatureCollection) -> Result<Entries<Strike>, ParseError> {
    Entries::from_results(
        collection
            .features
            .into_iter()
            .map(|feature| parse_feature(feature.get()).map(Some)),
    )
}

/// DMI also links to a next page from the last one, so an empty page ends the sequence.
pub fn find_next_page_link(page: &FeatureCollection) -> Option<String> {
    if page.features.is_empty() {
        return None;
    }
    let link = page.links.iter().find(|link| link["rel"] == "next")?;
    link["href"].as_str().map(str::to_owned)
}

fn parse_feature(json: &str) -> Result<Strike, ParseError> {
    let feature: PointFeature<Properties> = serde_json::from_str(json)?;
    let position = feature.parse_position()?;
    Ok(Strike::new(
        feature.properties.observed,
        position.lat(),
        position.lon(),
    )?)
}
