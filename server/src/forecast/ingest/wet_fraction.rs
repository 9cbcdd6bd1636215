//! The spatial part of rain probability: the neighbourhood method of Theis, Hense and Damrath (2005).

use crate::forecast::variable::MIN_WET_RATE;
use crate::grid::{Field, LatLonGrid};

const RADIUS_DEGREES: f64 = 0.75;
/// Keeps the cell count of a neighbourhood within `u16`.
const MAX_RADIUS_CELLS: usize = 100;

/// For each cell, the percentage of the valid cells around it whose `precipitation` is not noise.
pub fn compute_wet_fraction(precipitation: &Field) -> Field {
    let wet_counts = count_neighbours(precipitation, |rate| rate >= MIN_WET_RATE);
    let valid_counts = count_neighbours(precipitation, |rate| !rate.is_nan());
    let values = precipitation
        .values
        .iter()
        .zip(wet_counts)
        .zip(valid_counts)
        .map(|((rate, wet_count), valid_count)| {
            let percentage = 100.0 * f32::from(wet_count) / f32::from(valid_count);
            if rate.is_nan() { f32::NAN } else { percentage }
        });
    Field {
        grid: precipitation.grid,
        values: values.collect(),
    }
}

fn count_neighbours(field: &Field, predicate: impl Fn(f32) -> bool) -> Vec<u16> {
    let LatLonGrid {
        row_count,
        column_count,
        ..
    } = field.grid;
    let row_radius = compute_radius_cells(field.grid.lat_spacing);
    let column_radius = compute_radius_cells(field.grid.lon_spacing);
    let flags: Vec<u16> = field
        .values
        .iter()
        .map(|&value| predicate(value).into())
        .collect();

    let mut counts = vec![0; flags.len()];
    for (row, row_counts) in counts.chunks_exact_mut(column_count).enumerate() {
        // The sums over the neighbouring rows, with a margin of `column_radius` on each side.
        let mut column_sums = vec![0; column_count + 2 * column_radius];
        for neighbour_row in row.saturating_sub(row_radius)..row_count.min(row + row_radius + 1) {
            add_counts(
                &mut column_sums[column_radius..],
                &flags[neighbour_row * column_count..][..column_count],
            );
        }
        if field.grid.wraps_around() {
            column_sums.copy_within(column_count..column_count + column_radius, 0);
            column_sums.copy_within(
                column_radius..2 * column_radius,
                column_count + column_radius,
            );
        }
        for shifted_sums in column_sums.windows(column_count) {
            add_counts(row_counts, shifted_sums);
        }
    }
    counts
}

fn compute_radius_cells(spacing: f64) -> usize {
    ((RADIUS_DEGREES / spacing).ceil() as usize).min(MAX_RADIUS_CELLS)
}

fn add_counts(sums: &mut [u16], counts: &[u16]) {
    for (sum, count) in sums.iter_mut().zip(counts) {
        *sum += count;
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Nine rows at 0.25°, dry except for the cell at row 4 and `wet_column`.
    fn create_precipitation(column_count: usize, wet_column: usize) -> Field {
        let grid = LatLonGrid {
            north: 1.0,
            west: 0.0,
            lat_spacing: 0.25,
            lon_spacing: 0.25,
            row_count: 9,
            column_count,
        };
        let mut values = vec![0.05; grid.cell_count()];
        values[4 * column_count + wet_column] = 0.1;
        Field { grid, values }
    }

    #[test]
    fn neighbourhood_is_seven_by_seven_cells_at_a_quarter_degree() {
        let fraction = compute_wet_fraction(&create_precipitation(20, 10));

        assert_eq!(fraction.get_value(4, 13), 100.0 / 49.0);
        assert_eq!(fraction.get_value(4, 14), 0.0);
    }

    #[test]
    fn neighbourhood_is_clipped_at_the_edge_of_a_regional_grid() {
        assert_eq!(
            compute_wet_fraction(&create_precipitation(20, 0)).get_value(4, 0),
            100.0 / 28.0
        );
    }

    #[test]
    fn neighbourhood_wraps_around_a_global_grid() {
        assert_eq!(
            compute_wet_fraction(&create_precipitation(1440, 0)).get_value(4, 1437),
            100.0 / 49.0
        );
        assert_eq!(
            compute_wet_fraction(&create_precipitation(1440, 1439)).get_value(4, 2),
            100.0 / 49.0
        );
    }
}
