//! Local probability matching: gives a smoothed field the observed distribution of rates again.
//!
//! Matching per region instead of per raster keeps a thunderstorm's rates out of a distant band of
//! steady rain, and keeps an isolated shower from vanishing.

use std::sync::LazyLock;

use itertools::iproduct;

use crate::grid::{Image, Interpolate, Raster, to_center};

/// Regions are squares of two by two blocks, one around each block corner.
const BLOCK_SIZE_KM: f32 = 128.0;
/// Enlarges the blocks of a very coarse raster, whose histograms would be almost empty.
const MIN_CELLS_PER_BLOCK: f32 = 16.0;
const BIN_COUNT: usize = 512;
/// Bins are uniform in the square root of the intensity. The last holds about 330 mm/h.
const BINS_PER_UNIT: f32 = 212.0;

static BIN_RATES: LazyLock<[f32; BIN_COUNT]> =
    LazyLock::new(|| std::array::from_fn(|bin| (bin as f32 / BINS_PER_UNIT).powi(2).exp_m1()));

type Histogram = [u32; BIN_COUNT];

/// The scale on which rates are smoothed: linear for drizzle and logarithmic for heavy rain.
pub(super) fn to_intensity(rate: f32) -> f32 {
    rate.ln_1p()
}

#[inline]
fn to_bin(intensity: f32) -> usize {
    usize::from((intensity.sqrt() * BINS_PER_UNIT + 0.5) as u16).min(BIN_COUNT - 1)
}

/// The distribution of intensities around each block corner.
pub(super) struct RegionalHistograms {
    corners_per_row: usize,
    histograms: Vec<Histogram>,
}

impl RegionalHistograms {
    pub fn new(intensities: &Raster) -> Self {
        let Raster { geometry, image } = intensities;
        let column_blocks = locate_blocks(image.width(), geometry.cell_size_km());
        let row_blocks = locate_blocks(image.height(), geometry.cell_size_km());
        let corners_per_row = column_blocks[image.width() - 1].0 + 2;
        let corner_count = corners_per_row * (row_blocks[image.height() - 1].0 + 2);

        // Each block has the index of its first corner.
        let mut histograms = vec![[0; BIN_COUNT]; corner_count];
        for (row, (block_row, _)) in row_blocks.iter().enumerate() {
            for (&intensity, (block_column, _)) in image.row(row).iter().zip(&column_blocks) {
                let histogram = &mut histograms[block_row * corners_per_row + block_column];
                histogram[to_bin(intensity)] += u32::from(!intensity.is_nan());
            }
        }
        // Add the block to the west of each corner, then the two to the north.
        for (offset, index) in iproduct!([1, corners_per_row], (0..corner_count).rev()) {
            if let Some(neighbor) = index.checked_sub(offset).map(|index| histograms[index]) {
                for (count, neighbor_count) in histograms[index].iter_mut().zip(neighbor) {
                    *count += neighbor_count;
                }
            }
        }
        Self {
            corners_per_row,
            histograms,
        }
    }

    /// Returns rates that are ordered like `intensities` and distributed like `self`.
    pub fn match_rates(&self, intensities: &Raster) -> Image<f32> {
        let smoothed = Self::new(intensities);
        let stride = smoothed.corners_per_row;
        let tables: Vec<[f32; BIN_COUNT]> = (smoothed.histograms.iter().enumerate())
            .map(|(index, source)| {
                create_rate_table(source, self.get(index % stride, index / stride))
            })
            .collect();

        let Raster { geometry, image } = intensities;
        let column_blocks = locate_blocks(image.width(), geometry.cell_size_km());
        let row_blocks = locate_blocks(image.height(), geometry.cell_size_km());
        Image::from_fn(image.width(), image.height(), |column, row| {
            let intensity = image.get(column, row);
            let bin = to_bin(intensity);
            if bin == 0 {
                return if intensity.is_nan() { f32::NAN } else { 0.0 };
            }
            let (block_column, east_weight) = column_blocks[column];
            let (block_row, south_weight) = row_blocks[row];
            let interpolate_edge = |corner_row: usize| {
                let index = corner_row * stride + block_column;
                tables[index][bin].interpolate(tables[index + 1][bin], east_weight)
            };
            interpolate_edge(block_row).interpolate(interpolate_edge(block_row + 1), south_weight)
        })
    }

    /// A coarser raster can extend into one more block, which repeats the last.
    fn get(&self, corner_column: usize, corner_row: usize) -> &Histogram {
        let last_row = self.histograms.len() / self.corners_per_row - 1;
        let column = corner_column.min(self.corners_per_row - 1);
        &self.histograms[corner_row.min(last_row) * self.corners_per_row + column]
    }
}

/// For each cell along an axis, the index of its block and the fraction of the block before it.
fn locate_blocks(cell_count: usize, cell_size_km: f32) -> Vec<(usize, f32)> {
    let blocks_per_cell = (cell_size_km / BLOCK_SIZE_KM).min(1.0 / MIN_CELLS_PER_BLOCK);
    (0..cell_count)
        .map(|index| to_center(index) * blocks_per_cell)
        .map(|coordinate| (coordinate as usize, coordinate.fract()))
        .collect()
}

/// For each bin of `source`, the rate at the same quantile of `target`.
fn create_rate_table(source: &Histogram, target: &Histogram) -> [f32; BIN_COUNT] {
    let [source_total, target_total] =
        [source, target].map(|histogram| f64::from(histogram.iter().sum::<u32>()));
    let mut source_count_below = 0;
    let mut target_bin = 0;
    let mut target_cumulative_count = target[0];
    source.map(|count| {
        let quantile = (f64::from(source_count_below) + f64::from(count) / 2.0) / source_total;
        source_count_below += count;
        while f64::from(target_cumulative_count) < quantile * target_total {
            target_bin += 1;
            target_cumulative_count += target[target_bin];
        }
        BIN_RATES[target_bin]
    })
}
