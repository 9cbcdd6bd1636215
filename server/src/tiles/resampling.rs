//! Bicubic resampling of a model field. One cell spans about 90 pixels at zoom 9, where bilinear
//! interpolation would put a corner in every isobar.

use std::collections::HashMap;

use crate::grid::{Field, Image, Viewport, to_center};

/// A pixel has a value if valid cells carry this share of its weight. Less than a half extends the
/// sea cells of a wave field to the coast.
const MIN_VALID_WEIGHT: f32 = 0.3;

/// The index and weight of the four cells around a coordinate.
type Taps = [(usize, f32); 4];

/// One row of the field, interpolated to the columns of the viewport.
struct WeightedRow {
    weighted_values: Vec<f32>,
    weights: Vec<f32>,
}

/// Returns one value per pixel, NaN where the field has none.
pub(super) fn resample_field(field: &Field, viewport: &Viewport) -> Image<f32> {
    let (grid, size) = (&field.grid, viewport.size());
    let column_taps: Vec<Option<Taps>> = (0..size)
        .map(|x| grid.find_column(viewport.get_longitude(to_center(x))))
        .map(|column| {
            Some(compute_taps(
                column?,
                grid.column_count,
                grid.wraps_around(),
            ))
        })
        .collect();
    let mut rows = HashMap::new();
    let mut values = vec![0.0; size * size];
    let mut weight_sums = vec![0.0; size];
    for (y, pixels) in values.chunks_mut(size).enumerate() {
        weight_sums.fill(0.0);
        let row = grid.find_row(viewport.get_latitude(to_center(y)));
        for (row, weight) in row
            .into_iter()
            .flat_map(|row| compute_taps(row, grid.row_count, false))
        {
            let source = rows
                .entry(row)
                .or_insert_with(|| resample_row(field, row, &column_taps));
            add_scaled(pixels, &source.weighted_values, weight);
            add_scaled(&mut weight_sums, &source.weights, weight);
        }
        for (pixel, &weight_sum) in pixels.iter_mut().zip(&weight_sums) {
            *pixel = if weight_sum >= MIN_VALID_WEIGHT {
                *pixel / weight_sum
            } else {
                f32::NAN
            };
        }
    }
    Image::new(size, values)
}

/// Catmull-Rom weights, which reproduce each cell's value at its centre.
fn compute_taps(coordinate: f64, cell_count: usize, wraps_around: bool) -> Taps {
    let t = coordinate.fract() as f32;
    let weights = [
        ((2.0 - t) * t - 1.0) * t,
        (3.0 * t - 5.0) * t * t + 2.0,
        ((4.0 - 3.0 * t) * t + 1.0) * t,
        (t - 1.0) * t * t,
    ];
    std::array::from_fn(|offset| {
        let next_index = coordinate as usize + offset;
        let index = if wraps_around {
            (next_index + cell_count - 1) % cell_count
        } else {
            next_index.clamp(1, cell_count) - 1
        };
        (index, weights[offset] / 2.0)
    })
}

fn resample_row(field: &Field, row: usize, column_taps: &[Option<Taps>]) -> WeightedRow {
    let cells = &field.values[row * field.grid.column_count..];
    let sum_valid_cells = |taps: &Taps| {
        let sum: f32 = taps
            .iter()
            .map(|&(column, weight)| cells[column] * weight)
            .sum();
        // Usually every cell is valid, and the weights then add up to 1.
        if !sum.is_nan() {
            return (sum, 1.0);
        }
        let valid_taps = taps.iter().filter(|(column, _)| !cells[*column].is_nan());
        valid_taps.fold((0.0, 0.0), |(value_sum, weight_sum), &(column, weight)| {
            (value_sum + cells[column] * weight, weight_sum + weight)
        })
    };
    let sums = column_taps
        .iter()
        .map(|taps| taps.as_ref().map_or((0.0, 0.0), sum_valid_cells));
    let (weighted_values, weights) = sums.unzip();
    WeightedRow {
        weighted_values,
        weights,
    }
}

fn add_scaled(sums: &mut [f32], values: &[f32], factor: f32) {
    for (sum, value) in sums.iter_mut().zip(values) {
        *sum += value * factor;
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::coordinates::Position;

    fn sample_longitude(values: [f32; 4], lon: f64) -> f32 {
        let viewport = Viewport::from_position(Position::new(0.0, lon).unwrap());
        resample_field(&Field::from_equator_values(values), &viewport).get(0, 0)
    }

    #[test]
    fn reproduces_the_value_at_a_cell_center() {
        assert_eq!(sample_longitude([1.0, 7.0, 2.0, 0.0], 90.0), 7.0);
    }

    #[test]
    fn interpolates_from_the_last_column_to_the_first() {
        assert_eq!(sample_longitude([3.0, 4.0, 1.0, 2.0], -45.0), 2.5);
    }

    #[test]
    fn missing_neighbors_do_not_lower_a_value() {
        assert_eq!(sample_longitude([2.0, f32::NAN, f32::NAN, 2.0], 45.0), 2.0);
    }

    #[test]
    fn missing_cell_has_no_value() {
        assert!(sample_longitude([2.0, f32::NAN, 2.0, 2.0], 90.0).is_nan());
    }
}
