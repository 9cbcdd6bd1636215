//! Colours a model layer's tile. The palette holds the scale in fine levels, followed by the scale
//! in coarse levels under each strength of a marking's anti-aliased edge.

use itertools::iproduct;

use super::color_scale::{ColorScale, to_rgb};
use super::indexed_png::{Palette, TRANSPARENT_INDEX};
use crate::grid::{Image, Interpolate};

const FILL_ALPHA: f32 = 170.0;
const MARKING_COLOR: u32 = 0x0A1426;
const MARKING_ALPHA: f32 = 220.0;
const LEVEL_COUNT: u8 = 144;
const MARKED_LEVEL_COUNT: u8 = 36;
const STRENGTH_COUNT: u8 = 3;

pub(super) fn encode_tile(
    scale: ColorScale,
    values: &Image<f32>,
    marking: Option<&Image<u8>>,
) -> Result<Vec<u8>, png::EncodingError> {
    let indices = Image::from_fn(values.width(), values.height(), |column, row| {
        let coverage = marking.map_or(0, |marking| marking.get(column, row));
        match values.get(column, row) {
            value if value.is_nan() => TRANSPARENT_INDEX,
            value => find_palette_index(scale.to_fraction(value), coverage),
        }
    });
    create_palette(scale).encode_tile(indices.values())
}

fn find_palette_index(fraction: f32, marking_coverage: u8) -> u8 {
    let find_level = |level_count: u8| (fraction * f32::from(level_count - 1) + 0.5) as u8;
    match marking_coverage / u8::MAX.div_ceil(STRENGTH_COUNT + 1) {
        0 => 1 + find_level(LEVEL_COUNT),
        strength => {
            1 + LEVEL_COUNT + (strength - 1) * MARKED_LEVEL_COUNT + find_level(MARKED_LEVEL_COUNT)
        }
    }
}

fn create_palette(scale: ColorScale) -> Palette {
    let list_colors = |level_count: u8| {
        (0..level_count)
            .map(move |level| scale.get_color(f32::from(level) / f32::from(level_count - 1)))
    };
    let plain_entries = iproduct!([0], list_colors(LEVEL_COUNT));
    let marked_entries = iproduct!(1..=STRENGTH_COUNT, list_colors(MARKED_LEVEL_COUNT));
    Palette::new(
        plain_entries
            .chain(marked_entries)
            .map(|(strength, color)| {
                let weight = f32::from(strength) / f32::from(STRENGTH_COUNT);
                let alpha = FILL_ALPHA.interpolate(MARKING_ALPHA, weight);
                (
                    color.interpolate(to_rgb(MARKING_COLOR), weight),
                    alpha as u8,
                )
            }),
    )
}
