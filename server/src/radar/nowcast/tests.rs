use jiff::Timestamp;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;
use crate::grid::{RasterExtent, RasterGeometry};

const CELL_SIZE_KM: f32 = 2.0;
const CELL_COUNT: usize = 150;

/// `compute_rate` receives km east and south of the first corner.
fn create_raster(compute_rate: impl Fn(f32, f32) -> f32 + Sync) -> Raster {
    let extent = RasterExtent {
        projection: Some("+proj=laea +lat_0=50 +lon_0=0 +ellps=WGS84".to_owned()),
        west: 0.0,
        north: 0.0,
        cell_width: 2000.0,
        cell_height: 2000.0,
        column_count: CELL_COUNT,
        row_count: CELL_COUNT,
    };
    Raster {
        geometry: RasterGeometry::new(extent).unwrap(),
        image: Image::from_fn(CELL_COUNT, CELL_COUNT, |column, row| {
            compute_rate(
                to_center(column) * CELL_SIZE_KM,
                to_center(row) * CELL_SIZE_KM,
            )
        }),
    }
}

/// A shower of 10 mm/h and 20 km radius that is at (150, 150) in the last frame.
fn create_shower_frames([u, v]: [f32; 2], interval_minutes: i16) -> Vec<(Timestamp, Raster)> {
    let create_frame = |minutes: i16| {
        let (center_x, center_y) = (
            150.0 + u * f32::from(minutes),
            150.0 + v * f32::from(minutes),
        );
        (
            Timestamp::UNIX_EPOCH + SignedDuration::from_mins(minutes.into()),
            create_raster(|x, y| (10.0 - (x - center_x).hypot(y - center_y) / 2.0).max(0.0)),
        )
    };
    [-2 * interval_minutes, -interval_minutes, 0]
        .map(create_frame)
        .into()
}

fn forecast_one_hour(frames: &[(Timestamp, Raster)]) -> Raster {
    extrapolate_rates(&frames[2].1, estimate_motion(frames))
        .nth(11)
        .unwrap()
}

fn get_rate(raster: &Raster, x_km: f32, y_km: f32) -> f32 {
    let cell_size_km = raster.geometry.cell_size_km();
    raster
        .image
        .sample(x_km / cell_size_km, y_km / cell_size_km)
}

fn compute_rain_area_km2(raster: &Raster) -> f32 {
    let cell_count = raster
        .image
        .values()
        .iter()
        .filter(|&&rate| rate >= 1.0)
        .count();
    cell_count as f32 * raster.geometry.cell_size_km().powi(2)
}

#[test]
fn shower_arrives_with_its_intensity() {
    let forecast = forecast_one_hour(&create_shower_frames([1.0, -0.5], 5));

    assert!(get_rate(&forecast, 210.0, 120.0) > 8.0);
    assert_eq!(get_rate(&forecast, 150.0, 150.0), 0.0);
}

#[test]
fn smoothing_does_not_spread_rain() {
    let frames = create_shower_frames([1.0, -0.5], 5);

    let area_ratio =
        compute_rain_area_km2(&forecast_one_hour(&frames)) / compute_rain_area_km2(&frames[2].1);

    assert!((0.9..1.1).contains(&area_ratio), "{area_ratio}");
}

#[test]
fn inflow_from_outside_the_coverage_is_missing() {
    let forecast = forecast_one_hour(&create_shower_frames([1.0, 0.0], 5));

    assert!(get_rate(&forecast, 50.0, 150.0).is_nan());
    assert_eq!(get_rate(&forecast, 70.0, 150.0), 0.0);
}

#[test]
fn dry_frames_give_a_dry_forecast() {
    let mut frames = create_shower_frames([0.0, 0.0], 5);
    for (_, raster) in &mut frames {
        *raster = create_raster(|_, _| 0.0);
    }

    assert!(
        forecast_one_hour(&frames)
            .image
            .values()
            .iter()
            .all(|&rate| rate == 0.0)
    );
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 24, rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn recovers_the_velocity_at_any_frame_interval(
        u in -1.3_f32..1.3,
        v in -1.3_f32..1.3,
        interval_minutes in 4_i16..=15,
    ) {
        let motion = estimate_motion(&create_shower_frames([u, v], interval_minutes));

        let [estimated_u, estimated_v] = motion.sample(150.0, 150.0);
        prop_assert!((estimated_u - u).hypot(estimated_v - v) < 0.05, "{estimated_u}, {estimated_v}");
    }
}
