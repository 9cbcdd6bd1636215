//! Outlines for the alerts that name their area only by a geocode, as most in the US and Europe do.

mod download_cache;
mod files;
mod nws_zones;

use std::collections::{HashMap, HashSet};
use std::sync::Arc;

use geojson::{Geometry, GeometryValue, PolygonType};
use itertools::Itertools;
use serde::Serialize;

pub use files::{BoundaryFileConfig, BoundaryFiles};
pub use nws_zones::NwsZones;

use super::Area;
use crate::coordinates::Position;
use crate::feeds::ParseError;

/// The app rounds positions to 0.01°, which can move a town on the coast out of its region and into
/// the sea. The margin is larger than that error.
const REGION_MARGIN_DEGREES: f64 = 0.01;
/// The UGC codes of seas and lakes. With a margin, every waterfront would get their warnings.
const MARINE_ZONE_PREFIXES: [&str; 15] = [
    "AMZ", "ANZ", "GMZ", "LCZ", "LEZ", "LHZ", "LMZ", "LOZ", "LSZ", "PHZ", "PKZ", "PMZ", "PSZ",
    "PZZ", "SLZ",
];

#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize)]
pub struct Geocode {
    /// CAP's `valueName`, for example `EMMA_ID`.
    pub scheme: String,
    pub code: String,
    /// NWS has fire weather zones that share their codes with different forecast zones.
    pub is_fire_weather: bool,
}

impl Geocode {
    /// The area in which an alert for this geocode applies.
    pub fn find_area(&self, boundaries: &Boundaries) -> Option<Area> {
        let area = boundaries.get(self)?.to_area();
        let is_marine_zone = self.scheme == "UGC"
            && MARINE_ZONE_PREFIXES
                .iter()
                .any(|prefix| self.code.starts_with(prefix));
        Some(if is_marine_zone {
            area
        } else {
            area.expand(REGION_MARGIN_DEGREES)
        })
    }
}

pub type Boundaries = HashMap<Geocode, Arc<Boundary>>;

/// Polygons as their source gives them: an exterior ring, then the holes.
#[derive(Debug, Default)]
pub struct Boundary(Vec<Vec<Vec<Position>>>);

impl Boundary {
    fn from_geometry(geometry: Option<&Geometry>) -> Result<Self, ParseError> {
        let polygons = geometry.map(list_polygons).unwrap_or_default();
        if polygons.is_empty() {
            return Err(ParseError::Missing("polygon"));
        }
        Ok(Self(polygons.into_iter().map(parse_polygon).try_collect()?))
    }

    fn to_area(&self) -> Area {
        let polygons = self.0.iter().filter_map(|rings| rings.split_at_checked(1));
        Area::from_union(polygons.map(|(exterior, holes)| Area::from_rings(exterior, holes)))
    }
}

fn list_polygons(geometry: &Geometry) -> Vec<&PolygonType> {
    match &geometry.value {
        GeometryValue::Polygon { coordinates } => vec![coordinates],
        GeometryValue::MultiPolygon { coordinates } => coordinates.iter().collect(),
        GeometryValue::GeometryCollection { geometries } => {
            geometries.iter().flat_map(list_polygons).collect()
        }
        _ => Vec::new(),
    }
}

fn parse_polygon(rings: &PolygonType) -> Result<Vec<Vec<Position>>, ParseError> {
    let parse_vertex = |vertex: &geojson::Position| match *vertex.as_slice() {
        [lon, lat, ..] => Ok(Position::new(lat, lon)?),
        _ => Err(ParseError::Missing("coordinates")),
    };
    rings
        .iter()
        .map(|ring| ring.iter().map(parse_vertex).collect())
        .collect()
}

pub enum BoundarySource {
    Files(BoundaryFiles),
    NwsZones(Box<NwsZones>),
}

impl BoundarySource {
    /// Omits the geocodes that are unknown or cannot be loaded now. The next poll asks again.
    pub async fn find_boundaries(&self, geocodes: HashSet<Geocode>) -> Boundaries {
        match self {
            _ if geocodes.is_empty() => Boundaries::new(),
            Self::Files(files) => files.find_boundaries(&geocodes).await,
            Self::NwsZones(zones) => zones.find_boundaries(geocodes).await,
        }
    }
}
