//! The production nowcast, run on one block of the sample radar at a time.

use std::ops::Range;
use std::sync::Arc;

use clearspell_server::grid::{Image, Raster, RasterGeometry, to_center};
use clearspell_server::radar::nowcast::{STEP_DURATION, estimate_motion, extrapolate_rates};
use clearspell_server::radar::{CellWindow, FrameKey, RadarError};
use jiff::Timestamp;
use moka::policy::EvictionPolicy;
use moka::sync::Cache;

use super::showers::Area;

const BLOCK_SIZE: usize = 256;
/// In cells of level 0. Showers drift less far in two hours, so no inflow is unknown.
const DRIFT_MARGIN: usize = 48;
const SMOOTHING_MARGIN: usize = 8;
const MAX_CACHE_BYTES: u64 = 256 * 1024 * 1024;

/// The steps of each block's nowcast, by the time of observation and the block with its margin.
pub struct BlockNowcasts(Cache<(Timestamp, Area), Arc<[Raster]>>);

impl Default for BlockNowcasts {
    fn default() -> Self {
        let cache = Cache::builder()
            .eviction_policy(EvictionPolicy::lru())
            .max_capacity(MAX_CACHE_BYTES)
            .weigher(|_, steps: &Arc<[Raster]>| {
                steps
                    .iter()
                    .map(|step| size_of_val(step.image.values()) as u32)
                    .sum()
            });
        Self(cache.build())
    }
}

impl BlockNowcasts {
    pub fn read_rates(
        &self,
        key: FrameKey,
        level: u32,
        window: &CellWindow,
    ) -> Result<Image<f32>, RadarError> {
        let width = window.columns.len();
        let mut rates = vec![0.0; width * window.rows.len()];
        for rows in split_at_blocks(&window.rows) {
            for columns in split_at_blocks(&window.columns) {
                let area = find_block_area(level, columns.start, rows.start);
                let geometry = area.create_centered_geometry()?;
                let steps = self.0.get_with((key.observed_at, area), || {
                    compute_steps(area, &geometry, key.observed_at)
                });
                let step = &steps[usize::from(key.step) - 1];
                let scale = geometry.cell_size_km() / step.geometry.cell_size_km();
                for row in rows.clone() {
                    let y = (to_center(row) - area.first_row as f32) * scale;
                    let row_rates = &mut rates[(row - window.rows.start) * width..];
                    for column in columns.clone() {
                        let x = (to_center(column) - area.first_column as f32) * scale;
                        row_rates[column - window.columns.start] = step.image.sample(x, y);
                    }
                }
            }
        }
        Ok(Image::new(width, rates))
    }
}

fn split_at_blocks(cells: &Range<usize>) -> impl Iterator<Item = Range<usize>> {
    (cells.start / BLOCK_SIZE..cells.end.div_ceil(BLOCK_SIZE))
        .map(|block| cells.start.max(block * BLOCK_SIZE)..cells.end.min((block + 1) * BLOCK_SIZE))
}

fn find_block_area(level: u32, column: usize, row: usize) -> Area {
    let margin = (DRIFT_MARGIN >> level) + SMOOTHING_MARGIN;
    let [first_column, first_row] =
        [column, row].map(|index| (index - index % BLOCK_SIZE) as i32 - margin as i32);
    Area {
        level,
        first_column,
        first_row,
        width: BLOCK_SIZE + 2 * margin,
        height: BLOCK_SIZE + 2 * margin,
    }
}

fn compute_steps(area: Area, geometry: &RasterGeometry, observed_at: Timestamp) -> Arc<[Raster]> {
    let frames = [observed_at - 2 * STEP_DURATION, observed_at].map(|time| {
        let image = area.compute_conditions(time).compute_rates();
        (
            time,
            Raster {
                geometry: geometry.clone(),
                image,
            },
        )
    });
    extrapolate_rates(&frames[1].1, estimate_motion(&frames)).collect()
}
