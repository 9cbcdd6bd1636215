//! Lines over a model layer's colours. Each function returns a coverage from 0 to 255 per pixel.

use itertools::iproduct;
use tiny_skia::{FillRule, Mask, PathBuilder, Transform};

use super::TILE_SIZE;
use crate::grid::Image;

const ISOBAR_WIDTH: f32 = 1.3;
/// Divides `TILE_SIZE` and exceeds the arrow's length, so that no arrow crosses a tile's edge.
const ARROW_SPACING: usize = 32;
/// Points along the x axis, at its full length.
const ARROW_OUTLINE: [(f32, f32); 7] = [
    (-11.0, -0.9),
    (4.0, -0.9),
    (2.5, -4.5),
    (11.0, 0.0),
    (2.5, 4.5),
    (4.0, 0.9),
    (-11.0, 0.9),
];
const MIN_ARROW_SPEED_KMH: f32 = 2.0;
const FULL_ARROW_SPEED_KMH: f32 = 50.0;
const MIN_ARROW_SCALE: f32 = 0.5;

/// Closer isobars when zoomed in keep a few on the screen.
pub(super) fn get_isobar_interval_hpa(zoom: u32) -> f32 {
    match zoom {
        0..=2 => 8.0,
        3..=5 => 4.0,
        6..=7 => 2.0,
        _ => 1.0,
    }
}

/// A pixel's distance to the nearest isobar is its difference in pressure divided by the gradient.
pub(super) fn draw_isobars(pressure: &Image<f32>, interval_hpa: f32) -> Image<u8> {
    Image::from_fn(TILE_SIZE, TILE_SIZE, |column, row| {
        let value = pressure.get(column, row);
        let dx = pressure.get(column.abs_diff(1), row) - value;
        let dy = pressure.get(column, row.abs_diff(1)) - value;
        let nearest_isobar = f32::from((value / interval_hpa + 0.5) as u16) * interval_hpa;
        let distance = (value - nearest_isobar).abs() / (dx * dx + dy * dy).sqrt();
        // The cast clamps, and turns the NaN of a missing value into 0.
        ((ISOBAR_WIDTH / 2.0 + 0.5 - distance) * 255.0) as u8
    })
}

/// The arrows point downwind and grow with the speed. The components are in km/h.
pub(super) fn draw_wind_arrows(eastward: &Image<f32>, northward: &Image<f32>) -> Option<Image<u8>> {
    let mut outline = PathBuilder::new();
    outline.move_to(ARROW_OUTLINE[0].0, ARROW_OUTLINE[0].1);
    for &(x, y) in &ARROW_OUTLINE[1..] {
        outline.line_to(x, y);
    }
    let arrow = outline.finish()?;
    let mut mask = Mask::new(TILE_SIZE as u32, TILE_SIZE as u32)?;
    let centers = (ARROW_SPACING / 2..TILE_SIZE).step_by(ARROW_SPACING);
    for (row, column) in iproduct!(centers.clone(), centers) {
        let (u, v) = (eastward.get(column, row), northward.get(column, row));
        let speed = u.hypot(v);
        if speed >= MIN_ARROW_SPEED_KMH {
            let scale =
                MIN_ARROW_SCALE + (1.0 - MIN_ARROW_SCALE) * (speed / FULL_ARROW_SPEED_KMH).min(1.0);
            let transform = Transform::from_scale(scale, scale)
                .post_rotate((-v).atan2(u).to_degrees())
                .post_translate(column as f32, row as f32);
            mask.fill_path(&arrow, FillRule::Winding, true, transform);
        }
    }
    Some(Image::new(TILE_SIZE, mask.take()))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_uniform_image(value: f32) -> Image<f32> {
        Image::from_fn(TILE_SIZE, TILE_SIZE, |_, _| value)
    }

    #[test]
    fn draws_an_isobar_at_each_multiple_of_the_interval() {
        let pressure = Image::from_fn(TILE_SIZE, TILE_SIZE, |column, _| {
            999.0 + column as f32 / 25.0
        });

        let coverage = draw_isobars(&pressure, 4.0);

        let columns: Vec<_> = (0..TILE_SIZE)
            .filter(|&column| coverage.get(column, 0) > 127)
            .collect();
        assert_eq!(columns, [25, 125, 225]);
    }

    #[test]
    fn arrow_of_a_southerly_wind_has_its_head_in_the_north() {
        let coverage =
            draw_wind_arrows(&create_uniform_image(0.0), &create_uniform_image(60.0)).unwrap();

        assert_eq!((coverage.get(17, 11), coverage.get(17, 21)), (255, 0));
    }

    #[test]
    fn draws_no_arrow_without_data() {
        let missing = create_uniform_image(f32::NAN);

        assert!(
            draw_wind_arrows(&missing, &missing)
                .unwrap()
                .values()
                .iter()
                .all(|&coverage| coverage == 0)
        );
    }
}
