//! Hazards as the API presents them.

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::EventType;
use crate::coordinates::Position;
use crate::feeds::Coverage;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum HazardKind {
    Storm,
    Alert,
    Fire,
    Flood,
    Earthquake,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Severity {
    Minor,
    Moderate,
    Severe,
    Extreme,
}

/// GeoJSON: positions are `[lon, lat]`, and polygons are split at the antimeridian.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(tag = "type")]
pub enum HazardGeometry {
    Point {
        #[schema(value_type = Vec<f64>)]
        coordinates: [f64; 2],
    },
    MultiPolygon {
        #[schema(value_type = Vec<Vec<Vec<Vec<f64>>>>)]
        coordinates: Vec<Vec<Vec<[f64; 2]>>>,
    },
}

impl From<Position> for HazardGeometry {
    fn from(position: Position) -> Self {
        Self::Point {
            coordinates: [position.lon(), position.lat()],
        }
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Hazard {
    /// An update of an official alert has a new id.
    pub id: String,
    pub kind: HazardKind,
    /// `thunderstorm`, `tornado`, `cyclone`, `wind`, `rain`, `flood`, `snow_ice`, `cold`, `heat`,
    /// `fog`, `marine`, `coastal`, `fire_weather`, `wildfire`, `avalanche`, `tsunami`, `earthquake`
    /// or `other`. Later versions can add values.
    #[schema(value_type = String)]
    pub event_type: EventType,
    pub title: String,
    pub severity: Severity,
    /// Can be in the future.
    pub start: Timestamp,
    #[schema(required)]
    pub end: Option<Timestamp>,
    pub geometry: HazardGeometry,
    /// Where to draw the marker: the point itself, or a point inside the area.
    pub marker: Position,
    pub source: String,
    /// The issuer's text. Show it as plain text.
    #[schema(required)]
    pub description: Option<String>,
    #[schema(required)]
    pub instruction: Option<String>,
    /// The issuer's web page; always `http` or `https`.
    #[schema(required)]
    pub link: Option<String>,
    /// Above 1 for a cluster of one kind, which its most severe member represents.
    pub hazard_count: usize,
    /// True if `description` and `instruction` were omitted to limit the response size.
    /// `GET /hazards/{id}` has them.
    pub is_summary: bool,
}

/// The state of the feeds of each kind in the requested box.
#[derive(Serialize, ToSchema)]
pub struct HazardCoverage {
    pub storm: Coverage,
    pub alert: Coverage,
    pub fire: Coverage,
    pub flood: Coverage,
    pub earthquake: Coverage,
}

#[derive(Serialize, ToSchema)]
pub struct HazardList {
    /// Most severe first.
    pub hazards: Vec<Hazard>,
    pub coverage: HazardCoverage,
}
