//! A rectangle of cells without a position on the Earth.

use rayon::prelude::*;

/// Smaller images are filled on the calling thread, so that a tile never waits for an ingestion
/// that occupies the thread pool.
const MIN_CELLS_PER_TASK: usize = 1 << 18;

pub trait Interpolate: Copy {
    /// `self` at weight 0 and `other` at weight 1.
    fn interpolate(self, other: Self, weight: f32) -> Self;
}

/// NaN is a missing value. Next to one the nearer value applies, so coverage keeps its extent.
impl Interpolate for f32 {
    #[inline]
    fn interpolate(self, other: Self, weight: f32) -> Self {
        match self + (other - self) * weight {
            value if !value.is_nan() => value,
            _ if weight < 0.5 => self,
            _ => other,
        }
    }
}

/// A vector with a NaN component makes its neighbourhood NaN.
impl<const N: usize> Interpolate for [f32; N] {
    #[inline]
    fn interpolate(mut self, other: Self, weight: f32) -> Self {
        for (value, other_value) in self.iter_mut().zip(&other) {
            *value += (other_value - *value) * weight;
        }
        self
    }
}

/// Cells in row-major order. In continuous coordinates, cell `i` extends from `i` to `i + 1`.
#[derive(Clone, Debug, PartialEq)]
pub struct Image<T> {
    width: usize,
    height: usize,
    values: Vec<T>,
}

impl<T: Copy + Default + Send + Sync> Image<T> {
    /// # Panics
    /// If `values` is empty or not a whole number of rows.
    pub fn new(width: usize, values: Vec<T>) -> Self {
        assert!(!values.is_empty() && values.len().is_multiple_of(width));
        Self {
            width,
            height: values.len() / width,
            values,
        }
    }

    /// `fill_row` receives each row index with a row of default values.
    pub fn from_rows(
        width: usize,
        height: usize,
        fill_row: impl Fn(usize, &mut [T]) + Sync,
    ) -> Self {
        let mut values = vec![T::default(); width * height];
        values
            .par_chunks_mut(width)
            .with_min_len(MIN_CELLS_PER_TASK.div_ceil(width))
            .enumerate()
            .for_each(|(row, row_values)| fill_row(row, row_values));
        Self::new(width, values)
    }

    /// `compute_value` receives the column and the row.
    pub fn from_fn(
        width: usize,
        height: usize,
        compute_value: impl Fn(usize, usize) -> T + Sync,
    ) -> Self {
        Self::from_rows(width, height, |row, row_values| {
            for (column, value) in row_values.iter_mut().enumerate() {
                *value = compute_value(column, row);
            }
        })
    }

    pub fn width(&self) -> usize {
        self.width
    }

    pub fn height(&self) -> usize {
        self.height
    }

    pub fn values(&self) -> &[T] {
        &self.values
    }

    #[inline]
    pub fn row(&self, row: usize) -> &[T] {
        &self.values[row * self.width..][..self.width]
    }

    /// Indices beyond the last column or row repeat it.
    #[inline]
    pub fn get(&self, column: usize, row: usize) -> T {
        self.values[row.min(self.height - 1) * self.width + column.min(self.width - 1)]
    }

    pub fn map<U>(&self, convert: impl Fn(T) -> U + Sync) -> Image<U>
    where
        U: Copy + Default + Send + Sync,
    {
        Image::from_rows(self.width, self.height, |row, row_values| {
            for (value, &source_value) in row_values.iter_mut().zip(self.row(row)) {
                *value = convert(source_value);
            }
        })
    }
}

impl<T: Interpolate + Default + Send + Sync> Image<T> {
    /// Bilinear interpolation. A point outside the image has the value of the nearest edge.
    #[inline]
    pub fn sample(&self, x: f32, y: f32) -> T {
        let (column, column_weight) = split_coordinate(x);
        let (row, row_weight) = split_coordinate(y);
        self.interpolate_square(column, row, column_weight, row_weight)
    }

    /// Like `sample`, but `None` outside the image.
    #[inline]
    pub fn sample_inside(&self, x: f32, y: f32) -> Option<T> {
        let is_inside =
            (0.0..=self.width as f32).contains(&x) && (0.0..=self.height as f32).contains(&y);
        is_inside.then(|| self.sample(x, y))
    }

    /// Averages each square of four cells.
    pub fn halve(&self) -> Self {
        Self::from_fn(
            self.width.div_ceil(2),
            self.height.div_ceil(2),
            |column, row| self.interpolate_square(2 * column, 2 * row, 0.5, 0.5),
        )
    }

    #[inline]
    fn interpolate_square(
        &self,
        column: usize,
        row: usize,
        column_weight: f32,
        row_weight: f32,
    ) -> T {
        let top = T::interpolate(
            self.get(column, row),
            self.get(column + 1, row),
            column_weight,
        );
        let bottom = T::interpolate(
            self.get(column, row + 1),
            self.get(column + 1, row + 1),
            column_weight,
        );
        top.interpolate(bottom, row_weight)
    }
}

/// The continuous coordinate of the centre of the cell at `index`.
#[inline]
pub fn to_center(index: usize) -> f32 {
    index as u32 as f32 + 0.5
}

/// The index of the last cell centre at or before `coordinate`, and the weight of the next cell.
#[inline]
fn split_coordinate(coordinate: f32) -> (usize, f32) {
    let offset = (coordinate - 0.5).max(0.0);
    let index = offset as u32;
    (index as usize, offset - index as f32)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn interpolates_between_cell_centers() {
        let image = Image::new(2, vec![0.0, 4.0, 8.0, 12.0]);

        assert_eq!(image.sample(0.75, 1.0), 5.0);
    }

    #[test]
    fn missing_cell_keeps_its_extent() {
        let image = Image::new(2, vec![3.0, f32::NAN]);

        assert_eq!(image.sample(0.99, 0.5), 3.0);
        assert!(image.sample(1.01, 0.5).is_nan());
    }

    #[test]
    fn halves_an_odd_width() {
        let image = Image::new(3, vec![0.0, 2.0, 5.0]);

        assert_eq!(image.halve().values(), [1.0, 5.0]);
    }
}
