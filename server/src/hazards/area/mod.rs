//! The region that a hazard covers.

mod rings;

use geo::buffer::{BufferStyle, LineJoin};
use geo::{
    BooleanOps, BoundingRect, Buffer, CoordsIter, InteriorPoint, Intersects, LineString, MapCoords,
    MultiPolygon, Polygon, Rect, Simplify, coord, unary_union,
};
use serde::{Deserialize, Serialize};

pub(super) use rings::create_circle_ring;

use super::HazardGeometry;
use crate::coordinates::{BoundingBox, Position};

/// About 10 cm. Rounding to it removes the noise that boolean operations add.
const COORDINATE_PRECISION_DEGREES: f64 = 1e-6;
const CORNER_STEP_RADIANS: f64 = 0.5;

type Coordinates = Vec<Vec<Vec<[f64; 2]>>>;

/// Each area is stored at every level, so that a wide view does not read exact outlines.
#[derive(Clone, Copy, Debug)]
pub enum DetailLevel {
    Exact = 0,
    Regional = 1,
    Overview = 2,
}

impl DetailLevel {
    pub const ALL: [Self; 3] = [Self::Exact, Self::Regional, Self::Overview];

    pub fn for_box(bounding_box: BoundingBox) -> Self {
        match bounding_box.span_degrees() {
            ..0.5 => Self::Exact,
            ..10.0 => Self::Regional,
            _ => Self::Overview,
        }
    }
}

/// Polygons that do not overlap or cross the antimeridian.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(from = "Coordinates", into = "Coordinates")]
pub struct Area(MultiPolygon);

impl Default for Area {
    fn default() -> Self {
        Self(MultiPolygon::empty())
    }
}

impl Area {
    /// The union of `rings`, less `holes`. A ring may be unclosed, wind either way, intersect
    /// itself and cross the antimeridian.
    pub fn from_rings(rings: &[Vec<Position>], holes: &[Vec<Position>]) -> Self {
        let fill_rings = |rings: &[Vec<Position>]| {
            Self::from_union(rings.iter().map(|ring| Self(rings::fill_ring(ring))))
        };
        let area = fill_rings(rings);
        if holes.is_empty() {
            return area;
        }
        Self(area.0.difference(&fill_rings(holes).0))
    }

    pub fn from_union(areas: impl IntoIterator<Item = Self>) -> Self {
        let polygons: Vec<Polygon> = areas.into_iter().flat_map(|area| area.0).collect();
        if polygons.len() <= 1 {
            return Self(MultiPolygon(polygons));
        }
        Self(unary_union(&polygons))
    }

    /// Moves the outline outwards by `margin_degrees`, give or take a tenth.
    pub fn expand(&self, margin_degrees: f64) -> Self {
        let style =
            BufferStyle::new(margin_degrees).line_join(LineJoin::Round(CORNER_STEP_RADIANS));
        // The margin hides finer detail, which would only make the operation slow.
        let polygons = self
            .0
            .simplify(margin_degrees / 10.0)
            .buffer_with_style(style);
        Self(rings::split_at_antimeridian(&polygons))
    }

    pub fn is_empty(&self) -> bool {
        self.0.0.is_empty()
    }

    pub fn as_polygons(&self) -> &MultiPolygon {
        &self.0
    }

    pub fn compute_extent(&self) -> Option<Rect> {
        self.0.bounding_rect()
    }

    /// A point inside the largest polygon.
    pub fn find_marker_position(&self) -> Option<Position> {
        let compare_sizes = |first: &&Polygon, second: &&Polygon| {
            geo::Area::unsigned_area(*first).total_cmp(&geo::Area::unsigned_area(*second))
        };
        let point = self.0.iter().max_by(compare_sizes)?.interior_point()?;
        let [lat, lon] = [point.y(), point.x()]
            .map(|degrees| round_degrees(degrees, COORDINATE_PRECISION_DEGREES));
        Position::new(lat, lon).ok()
    }

    /// The outline counts as inside.
    pub fn intersects(&self, bounding_box: BoundingBox) -> bool {
        if let Some(position) = bounding_box.to_position() {
            return self.0.intersects(&position.to_point());
        }
        bounding_box.longitude_ranges().iter().any(|range| {
            self.0.intersects(&Rect::new(
                (*range.start(), bounding_box.south),
                (*range.end(), bounding_box.north),
            ))
        })
    }

    pub fn reduce_to_level(&self, level: DetailLevel) -> Self {
        match level {
            // The vertex limit keeps a row below MariaDB's default packet size of 16 MB.
            DetailLevel::Exact => self.simplify(0.0, 400_000),
            DetailLevel::Regional => self.simplify(0.001, 2000),
            DetailLevel::Overview => self.simplify(0.02, 300),
        }
    }

    /// Raises the tolerance as far as `max_vertex_count` requires. Polygons that are smaller than
    /// the tolerance disappear.
    pub fn simplify(&self, mut tolerance_degrees: f64, max_vertex_count: usize) -> Self {
        let mut polygons = simplify_polygons(&self.0, tolerance_degrees);
        while polygons.coords_count() > max_vertex_count {
            tolerance_degrees = (tolerance_degrees * 2.0).max(COORDINATE_PRECISION_DEGREES);
            polygons = simplify_polygons(&polygons, tolerance_degrees);
        }
        let precision_degrees = (tolerance_degrees / 2.0).max(COORDINATE_PRECISION_DEGREES);
        Self(polygons.map_coords(|vertex| coord! { x: round_degrees(vertex.x, precision_degrees), y: round_degrees(vertex.y, precision_degrees) }))
    }
}

fn simplify_polygons(polygons: &MultiPolygon, tolerance_degrees: f64) -> MultiPolygon {
    // `Polygon::simplify` would leave a ring unchanged instead of letting it collapse.
    let simplify_ring =
        |ring: &LineString| Some(ring.simplify(tolerance_degrees)).filter(|ring| ring.0.len() >= 4);
    polygons
        .iter()
        .filter_map(|polygon| {
            let holes = polygon.interiors().iter().filter_map(simplify_ring);
            Some(Polygon::new(
                simplify_ring(polygon.exterior())?,
                holes.collect(),
            ))
        })
        .collect()
}

/// Rounds to the decimal place nearest to `precision_degrees`, which shortens the JSON.
fn round_degrees(degrees: f64, precision_degrees: f64) -> f64 {
    let scale = 10_f64.powi(-precision_degrees.log10().round().min(0.0) as i32);
    (degrees * scale).round() / scale
}

impl From<Area> for Coordinates {
    fn from(area: Area) -> Self {
        let convert_polygon = |polygon: &Polygon| {
            polygon
                .rings()
                .map(|ring| ring.coords().map(|&vertex| vertex.into()).collect())
                .collect()
        };
        area.0.iter().map(convert_polygon).collect()
    }
}

impl From<Coordinates> for Area {
    fn from(coordinates: Coordinates) -> Self {
        let polygons = coordinates.into_iter().filter_map(|rings| {
            let mut rings = rings.into_iter().map(LineString::from);
            Some(Polygon::new(rings.next()?, rings.collect()))
        });
        Self(polygons.collect())
    }
}

impl From<Area> for HazardGeometry {
    fn from(area: Area) -> Self {
        Self::MultiPolygon {
            coordinates: area.into(),
        }
    }
}

#[cfg(test)]
mod tests;
