//! Parsing a document entry by entry, so that a malformed entry does not drop the others.

use itertools::Itertools;
use serde::Deserialize;
use serde_json::Value;
use serde_json::value::RawValue;

use crate::coordinates::{CoordinateError, Position};
use crate::logging::format_error_chain;

#[derive(Debug, thiserror::Error)]
pub enum ParseError {
    #[error("invalid XML")]
    Xml(#[from] roxmltree::Error),
    #[error("invalid JSON")]
    Json(#[from] serde_json::Error),
    #[error("invalid CSV")]
    Csv(#[from] csv::Error),
    #[error("invalid NetCDF")]
    NetCdf(#[from] netcdf_reader::Error),
    #[error("invalid time")]
    Time(#[from] jiff::Error),
    #[error(transparent)]
    Coordinate(#[from] CoordinateError),
    #[error("{0} is missing")]
    Missing(&'static str),
    #[error("invalid {name}: {value:.100}")]
    Invalid { name: &'static str, value: String },
    #[error("all {entry_count} entries are malformed")]
    AllMalformed {
        entry_count: usize,
        source: Box<Self>,
    },
}

impl ParseError {
    pub(crate) fn from_invalid_value(name: &'static str, value: &str) -> Self {
        Self::Invalid {
            name,
            value: format!("{value:?}"),
        }
    }
}

#[derive(Debug)]
pub struct Entries<T> {
    pub items: Vec<T>,
    /// False if malformed entries were skipped.
    pub is_complete: bool,
}

impl<T> Default for Entries<T> {
    fn default() -> Self {
        Self {
            items: Vec::new(),
            is_complete: true,
        }
    }
}

impl<T> Entries<T> {
    /// `Ok(None)` is a valid entry that the format's rules exclude. Fails if every entry is
    /// malformed, because that indicates a changed format, not an empty feed.
    pub(crate) fn from_results(
        results: impl IntoIterator<Item = Result<Option<T>, ParseError>>,
    ) -> Result<Self, ParseError> {
        let (items, errors): (Vec<_>, Vec<_>) = results.into_iter().partition_result();
        let entry_count = errors.len();
        if let Some(error) = errors.into_iter().next() {
            if items.is_empty() {
                return Err(ParseError::AllMalformed {
                    entry_count,
                    source: error.into(),
                });
            }
            tracing::warn!(
                entry_count,
                first_error = format_error_chain(&error),
                "skipped malformed entries"
            );
        }
        Ok(Self {
            items: items.into_iter().flatten().collect(),
            is_complete: entry_count == 0,
        })
    }

    pub(crate) fn append(&mut self, other: Self) {
        self.items.extend(other.items);
        self.is_complete &= other.is_complete;
    }
}

/// GeoJSON whose features are not yet validated.
#[derive(Deserialize)]
pub struct FeatureCollection {
    /// Text, because a boundary file takes ten times its size as a `Value`.
    pub features: Vec<Box<RawValue>>,
    /// The links of OGC API Features, for pagination.
    #[serde(default)]
    pub links: Vec<Value>,
}

impl FeatureCollection {
    /// Accepts the byte order mark that editors add and serde_json rejects.
    pub fn parse(bytes: &[u8]) -> Result<Self, ParseError> {
        Ok(serde_json::from_str(&encoding_rs::UTF_8.decode(bytes).0)?)
    }
}

#[derive(Deserialize)]
pub struct PointFeature<Properties> {
    #[serde(default)]
    pub id: Value,
    geometry: PointGeometry,
    pub properties: Properties,
}

#[derive(Deserialize)]
struct PointGeometry {
    /// A third element, the altitude or depth, can be null.
    coordinates: Vec<Option<f64>>,
}

impl<Properties> PointFeature<Properties> {
    pub fn parse_position(&self) -> Result<Position, ParseError> {
        let [Some(lon), Some(lat), ..] = self.geometry.coordinates[..] else {
            return Err(ParseError::Missing("coordinates"));
        };
        Ok(Position::new(lat, lon)?)
    }
}
