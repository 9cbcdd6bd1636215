//! Smoothing filters for the nowcast and the snow mask.

use crate::grid::{Image, to_center};

const MIN_KERNEL_WEIGHT: f32 = 0.002;
/// The weight in `pool_scales` of each doubling of the distance, relative to the previous one.
const COARSER_SCALE_WEIGHT: f32 = 0.25;

/// A Gaussian blur whose `variance` is in squared cells. Missing cells stay missing; like cells
/// beyond the edge, they contribute nothing to their neighbours.
pub(super) fn blur_image(image: &Image<f32>, variance: f32) -> Image<f32> {
    let kernel = create_half_kernel(variance);
    let (width, height) = (image.width(), image.height());
    let horizontal = Image::from_rows(width, height, |row, output| {
        let input = image.row(row);
        output.copy_from_slice(input);
        for (distance, &weight) in (1..width).zip(&kernel) {
            add_differences(output, input, &input[distance..], weight);
            add_differences(&mut output[distance..], &input[distance..], input, weight);
        }
    });
    Image::from_rows(width, height, |row, output| {
        let input = horizontal.row(row);
        output.copy_from_slice(input);
        let rows_above = (0..row).rev().zip(&kernel);
        for (neighbor_row, &weight) in rows_above.chain((row + 1..height).zip(&kernel)) {
            add_differences(output, input, horizontal.row(neighbor_row), weight);
        }
    })
}

fn add_differences(output: &mut [f32], centers: &[f32], neighbors: &[f32], weight: f32) {
    for ((value, center), neighbor) in output.iter_mut().zip(centers).zip(neighbors) {
        let change = (neighbor - center) * weight;
        *value += if change.is_nan() { 0.0 } else { change };
    }
}

/// The weights at distances 1, 2 and so on. Unlike a sampled Gaussian, a repeated three-point
/// filter has the right variance also when that is a fraction of a cell.
fn create_half_kernel(variance: f32) -> Vec<f32> {
    let pass_count = (2.0 * variance).ceil() as usize;
    let side_weight = variance / (2 * pass_count) as f32;
    let mut kernel = vec![1.0];
    for _ in 0..pass_count {
        kernel = [&[0.0; 2], kernel.as_slice(), &[0.0; 2]]
            .concat()
            .array_windows()
            .map(|[left, center, right]| center + side_weight * (left + right - 2.0 * center))
            .collect();
    }
    let weights = kernel.into_iter().skip(pass_count + 1);
    weights
        .take_while(|&weight| weight >= MIN_KERNEL_WEIGHT)
        .collect()
}

/// Sums local means over every scale, nearer cells weighing more. Where the neighbourhood is all
/// zero, the nearest other values decide the result. `image` must have no missing cells.
pub(super) fn pool_scales(image: &Image<f32>) -> Image<f32> {
    let local_means = blur_image(image, 1.0);
    if image.width().max(image.height()) <= 2 {
        return local_means;
    }
    let coarser = pool_scales(&local_means.halve());
    Image::from_fn(image.width(), image.height(), |column, row| {
        let coarser_value = coarser.sample(to_center(column) / 2.0, to_center(row) / 2.0);
        local_means.get(column, row) + COARSER_SCALE_WEIGHT * coarser_value
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_impulse() -> Image<f32> {
        Image::from_fn(41, 1, |column, _| f32::from(column == 20))
    }

    #[test]
    fn blur_has_the_requested_variance() {
        for expected_variance in [0.06, 1.0, 5.0] {
            let blurred = blur_image(&create_impulse(), expected_variance);

            let variance: f32 = (-20..=20_i16)
                .zip(blurred.values())
                .map(|(distance, weight)| f32::from(distance * distance) * weight)
                .sum();
            assert!(
                (variance / expected_variance - 1.0).abs() < 0.05,
                "{variance}"
            );
        }
    }

    #[test]
    fn blur_does_not_weaken_rain_next_to_missing_cells() {
        let blurred = blur_image(&Image::new(3, vec![4.0, 4.0, f32::NAN]), 1.0);

        assert_eq!(blurred.values()[..2], [4.0, 4.0]);
        assert!(blurred.values()[2].is_nan());
    }

    #[test]
    fn pooling_reaches_every_cell() {
        assert!(
            pool_scales(&create_impulse())
                .values()
                .iter()
                .all(|&value| value > 0.0)
        );
    }
}
