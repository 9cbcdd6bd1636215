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
/// At least four for each level, also between the closest stops of a scale.
const LOOKUP_ENTRY_COUNT: u16 = 1024;

pub(super) fn encode_tile(
    scale: ColorScale,
    values: &Image<f32>,
    marking: Option<&Image<u8>>,
) -> Result<Vec<u8>, png::EncodingError> {
    // Searching the scale for each pixel would take most of a tile's time.
    let (min_value, max_value) = scale.bounds();
    let last_entry = f32::from(LOOKUP_ENTRY_COUNT - 1);
    let entries_per_unit = last_entry / (max_value - min_value);
    let lookup_table: Vec<_> = (0..LOOKUP_ENTRY_COUNT)
        .map(|entry| scale.to_fraction(min_value + f32::from(entry) / entries_per_unit))
        .map(list_palette_indices)
        .collect();

    let coverages = marking.map_or(&[][..], Image::values);
    let find_palette_index = |(pixel_index, value): (usize, &f32)| {
        if value.is_nan() {
            return TRANSPARENT_INDEX;
        }
        let entry = ((value - min_value) * entries_per_unit + 0.5).min(last_entry) as u16;
        let coverage = coverages.get(pixel_index).copied().unwrap_or(0);
        let strength = coverage / u8::MAX.div_ceil(STRENGTH_COUNT + 1);
        lookup_table[usize::from(entry)][usize::from(strength)]
    };
    let indices: Vec<u8> = values
        .values()
        .iter()
        .enumerate()
        .map(find_palette_index)
        .collect();
    create_palette(scale).encode_tile(&indices)
}

/// The index of the colour at `fraction` without a marking, and under each strength of one.
fn list_palette_indices(fraction: f32) -> [u8; STRENGTH_COUNT as usize + 1] {
    let find_level = |level_count: u8| (fraction * f32::from(level_count - 1) + 0.5) as u8;
    std::array::from_fn(|strength| match strength as u8 {
        0 => 1 + find_level(LEVEL_COUNT),
        strength => {
            1 + LEVEL_COUNT + (strength - 1) * MARKED_LEVEL_COUNT + find_level(MARKED_LEVEL_COUNT)
        }
    })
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
