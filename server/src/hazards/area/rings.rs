//! Valid polygons from rings as producers write them.

use geo::algorithm::bool_ops::FillRule;
use geo::{
    BooleanOps, Coord, Destination, HaversineMeasure, MultiPolygon, Polygon, Rect, Translate,
};

use crate::coordinates::{EARTH_RADIUS_KM, Position, wrap_longitude};

const CIRCLE_VERTEX_COUNT: u16 = 72;

/// A polygon that encloses the circle, so that it excludes no point of it.
pub fn create_circle_ring(center: Position, radius_km: f64) -> Vec<Position> {
    let step_degrees = 360.0 / f64::from(CIRCLE_VERTEX_COUNT);
    let vertex_distance_km = radius_km / (step_degrees / 2.0).to_radians().cos();
    (0..CIRCLE_VERTEX_COUNT)
        .filter_map(|index| {
            let bearing = f64::from(index) * step_degrees;
            let vertex = HaversineMeasure::new(EARTH_RADIUS_KM).destination(
                center.to_point(),
                bearing,
                vertex_distance_km,
            );
            Position::new(vertex.y(), wrap_longitude(vertex.x())).ok()
        })
        .collect()
}

/// The region inside `ring`, wound consistently as `unary_union` requires.
pub fn fill_ring(ring: &[Position]) -> MultiPolygon {
    let vertices: Vec<Coord> = ring
        .iter()
        .chain(ring.first())
        .map(|position| position.to_point().0)
        .collect();
    let unwrapped_vertices = unwrap_longitudes(&vertices);
    if unwrapped_vertices != vertices && unwrapped_vertices.first() == unwrapped_vertices.last() {
        let polygons = split_at_antimeridian(&fill_vertices(unwrapped_vertices));
        // A band whose edges run from -180 to 180 collapses when it is unwrapped.
        if !polygons.0.is_empty() {
            return polygons;
        }
    }
    fill_vertices(vertices)
}

fn fill_vertices(vertices: Vec<Coord>) -> MultiPolygon {
    Polygon::new(vertices.into(), Vec::new())
        .union_with_fill_rule(&MultiPolygon::empty(), FillRule::NonZero)
}

/// Shifts longitudes by whole turns, so that every edge takes the short way around the globe.
fn unwrap_longitudes(vertices: &[Coord]) -> Vec<Coord> {
    let mut vertices = vertices.to_vec();
    for index in 1..vertices.len() {
        let step_degrees = vertices[index].x - vertices[index - 1].x;
        if step_degrees.abs() > 180.0 {
            vertices[index].x -= (step_degrees / 360.0).round() * 360.0;
        }
    }
    vertices
}

pub fn split_at_antimeridian(polygons: &MultiPolygon) -> MultiPolygon {
    let world = Rect::new((-180.0, -90.0), (180.0, 90.0)).to_polygon();
    [-360.0, 0.0, 360.0]
        .into_iter()
        .flat_map(|offset_degrees| polygons.translate(offset_degrees, 0.0).intersection(&world))
        .collect()
}
