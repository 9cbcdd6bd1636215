use geo::{Destination, HaversineMeasure};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;
use crate::coordinates::{EARTH_RADIUS_KM, wrap_longitude};

fn create_area(rings: &[&[(f64, f64)]]) -> Area {
    let rings: Vec<Vec<Position>> = rings
        .iter()
        .map(|ring| {
            ring.iter()
                .map(|&(lat, lon)| Position::new(lat, lon).unwrap())
                .collect()
        })
        .collect();
    Area::from_rings(&rings, &[]).reduce_to_level(DetailLevel::Exact)
}

fn covers(area: &Area, lat: f64, lon: f64) -> bool {
    area.intersects(Position::new(lat, lon).unwrap().into())
}

#[test]
fn keeps_rings_of_opposite_winding() {
    let area = create_area(&[
        &[(0., 0.), (0., 2.), (2., 2.), (2., 0.)],
        &[(0., 5.), (2., 5.), (2., 7.), (0., 7.)],
    ]);

    assert!(covers(&area, 1.0, 1.0));
    assert!(covers(&area, 1.0, 6.0));
}

#[test]
fn covers_both_lobes_of_a_self_intersecting_ring() {
    let area = create_area(&[&[(0., 0.), (2., 4.), (0., 4.), (2., 0.)]]);

    assert!(covers(&area, 1.0, 0.5));
    assert!(covers(&area, 1.0, 3.5));
}

#[test]
fn covers_a_point_on_the_outline() {
    let area = create_area(&[&[(38.1, -9.3), (38.1, -8.7), (39.7, -8.7), (39.7, -9.3)]]);

    assert!(covers(&area, 38.1, -9.0));
}

#[test]
fn splits_a_ring_at_the_antimeridian() {
    let area = create_area(&[&[(50., 178.), (50., -178.), (54., -178.), (54., 178.)]]);

    assert!(covers(&area, 52.0, 179.0));
    assert!(covers(&area, 52.0, -179.0));
    assert!(!covers(&area, 52.0, 0.0));
}

#[test]
fn keeps_a_band_around_the_globe() {
    let area = create_area(&[&[(-60., -180.), (-60., 180.), (60., 180.), (60., -180.)]]);

    assert!(covers(&area, 10.0, 20.0));
}

#[test]
fn simplifies_to_the_vertex_limit() {
    let area = Area::from_rings(
        &[create_circle_ring(Position::new(0.0, 0.0).unwrap(), 100.0)],
        &[],
    );

    assert!((4..=20).contains(&area.simplify(0.0, 20).0.coords_count()));
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn expanded_area_covers_the_rounded_position_of_every_vertex(
        offsets in prop::collection::vec((0.0..1.0, 0.0..1.0), 3..30),
        size_degrees in prop::sample::select(vec![0.0005, 0.005, 0.05, 1.0]),
    ) {
        let ring: Vec<(f64, f64)> = offsets.iter().map(|(y, x)| (40.004 + y * size_degrees, 8.004 + x * size_degrees)).collect();
        let area = create_area(&[&ring]);

        let expanded_area = area.expand(0.01);

        for vertex in area.0.coords_iter() {
            prop_assert!(covers(&expanded_area, round_degrees(vertex.y, 0.01), round_degrees(vertex.x, 0.01)));
        }
    }

    #[test]
    fn circle_near_the_antimeridian_covers_exactly_its_radius(
        lat in -75.0..75.0,
        lon in 170.0..190.0,
        radius_km in 1.0..500.0,
        bearing in 0.0..360.0,
    ) {
        let center = Position::new(lat, wrap_longitude(lon)).unwrap();
        let area = Area::from_rings(&[create_circle_ring(center, radius_km)], &[]);
        let covers_distance = |distance_km: f64| {
            let point = HaversineMeasure::new(EARTH_RADIUS_KM).destination(center.to_point(), bearing, distance_km);
            covers(&area, point.y(), wrap_longitude(point.x()))
        };

        prop_assert!(covers_distance(radius_km * 0.99));
        prop_assert!(!covers_distance(radius_km * 1.01));
    }
}
