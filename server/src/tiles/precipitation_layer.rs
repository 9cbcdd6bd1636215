//! The radar and nowcast layers.

use std::sync::LazyLock;

use itertools::chain;

use super::color_scale::{RAIN_SCALE, SNOW_SCALE, to_rgb};
use super::indexed_png::{Palette, TRANSPARENT_INDEX};
use super::layer::{Layer, LayerFrame, LayerId, LayerValue, Legend};
use super::{TILE_SIZE, TileAddress, TileError};
use crate::coordinates::Position;
use crate::grid::{Image, Interpolate, Viewport};
use crate::radar::{Precipitation, RadarFeed, TimelinePart, sample_mosaic};

const PRECIPITATION_ALPHA: u8 = 230;
/// A middle grey, which shows on both the light and the dark base map.
const NO_COVERAGE_COLOR: u32 = 0x7D8CA5;
const NO_COVERAGE_ALPHA: u8 = 72;
const HATCH_COLOR: u32 = 0x4B3585;
const HATCH_STRENGTH: f32 = 0.6;
/// Divides `TILE_SIZE`, so that the lines continue across tiles.
const HATCH_SPACING: usize = 8;

const NO_COVERAGE_INDEX: u8 = 1;
const FIRST_RAIN_INDEX: usize = 2;
const FIRST_SNOW_INDEX: usize = FIRST_RAIN_INDEX + RAIN_SCALE.stop_count();
const FIRST_HATCH_INDEX: usize = FIRST_SNOW_INDEX + SNOW_SCALE.stop_count();

static PALETTE: LazyLock<Palette> = LazyLock::new(|| {
    let hatch_colors = SNOW_SCALE
        .colors()
        .map(|color| color.interpolate(to_rgb(HATCH_COLOR), HATCH_STRENGTH));
    let colors = chain!(RAIN_SCALE.colors(), SNOW_SCALE.colors(), hatch_colors);
    Palette::new(chain!(
        [(to_rgb(NO_COVERAGE_COLOR), NO_COVERAGE_ALPHA)],
        colors.map(|color| (color, PRECIPITATION_ALPHA)),
    ))
});

pub(super) fn describe_layer(id: LayerId, timeline_part: TimelinePart) -> Layer {
    let mosaics = timeline_part.mosaics.into_iter();
    Layer {
        id,
        is_available: !timeline_part.attributions.is_empty(),
        frames: mosaics
            .map(|(time, frame_id)| LayerFrame::new(id, frame_id, time))
            .collect(),
        legend: Legend {
            unit: "mm/h",
            is_continuous: false,
            stops: RAIN_SCALE.to_legend_stops(),
            snow_stops: SNOW_SCALE.to_legend_stops(),
            no_coverage_color: Some(format!("#{NO_COVERAGE_COLOR:06X}{NO_COVERAGE_ALPHA:02X}")),
        },
        attribution: timeline_part.attributions.join(", "),
    }
}

pub(super) fn read_value(
    feeds: &[Box<dyn RadarFeed>],
    frame_id: &str,
    position: Position,
) -> Result<LayerValue, TileError> {
    let precipitation =
        sample_pixels(feeds, frame_id, &Viewport::from_position(position))?.get(0, 0);
    Ok(LayerValue {
        value: precipitation.rate(),
        wind_dir: None,
        is_snow: precipitation.is_snow(),
    })
}

pub(super) fn render_tile(
    feeds: &[Box<dyn RadarFeed>],
    frame_id: &str,
    address: TileAddress,
) -> Result<Vec<u8>, TileError> {
    let pixels = sample_pixels(feeds, frame_id, &address.to_viewport())?;
    let indices = Image::from_rows(TILE_SIZE, TILE_SIZE, |row, indices| {
        for (column, (index, &pixel)) in indices.iter_mut().zip(pixels.row(row)).enumerate() {
            *index = find_palette_index(pixel, (column + row).is_multiple_of(HATCH_SPACING));
        }
    });
    Ok(PALETTE.encode_tile(indices.values())?)
}

fn sample_pixels(
    feeds: &[Box<dyn RadarFeed>],
    frame_id: &str,
    viewport: &Viewport,
) -> Result<Image<Precipitation>, TileError> {
    sample_mosaic(feeds, frame_id, viewport)?
        .ok_or_else(|| TileError::UnknownFrame(frame_id.to_owned()))
}

fn find_palette_index(precipitation: Precipitation, is_on_hatch_line: bool) -> u8 {
    let Some(rate) = precipitation.rate() else {
        return NO_COVERAGE_INDEX;
    };
    let (scale, first_index) = match (precipitation.is_snow(), is_on_hatch_line) {
        (false, _) => (RAIN_SCALE, FIRST_RAIN_INDEX),
        (true, false) => (SNOW_SCALE, FIRST_SNOW_INDEX),
        (true, true) => (SNOW_SCALE, FIRST_HATCH_INDEX),
    };
    scale
        .find_band(rate)
        .map_or(TRANSPARENT_INDEX, |band| (first_index + band) as u8)
}
