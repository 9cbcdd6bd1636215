use super::{GridWindow, LatLonGrid};
use crate::coordinates::Position;

/// One value for each cell of `grid`, in row-major order. A missing value is NaN.
#[derive(Clone, Debug)]
pub struct Field<Grid = LatLonGrid> {
    pub grid: Grid,
    pub values: Vec<f32>,
}

impl Field {
    pub fn get_value(&self, row: usize, column: usize) -> f32 {
        self.values[row * self.grid.column_count + column]
    }

    /// The interpolated value, or `None` outside the grid and in a cell whose value is missing.
    pub fn sample_position(&self, position: Position) -> Option<f32> {
        let row = self.grid.find_row(position.lat())?;
        let column = self.grid.find_column(position.lon())?;
        Some(self.interpolate_value(row, column)).filter(|value| !value.is_nan())
    }

    /// Interpolates bilinearly between the valid cells around coordinates from `find_row` and
    /// `find_column`. The result is NaN if the nearest cell's value is missing.
    pub fn interpolate_value(&self, row: f64, column: f64) -> f32 {
        let (top, left) = (row as usize, column as usize);
        let row_fraction = (row - top as f64) as f32;
        let column_fraction = (column - left as f64) as f32;
        let rows = [top, (top + 1).min(self.grid.row_count - 1)];
        let columns = [left, left + 1]
            .map(|index| index.checked_sub(self.grid.column_count).unwrap_or(index));

        let nearest_row = rows[usize::from(row_fraction >= 0.5)];
        let nearest_column = columns[usize::from(column_fraction >= 0.5)];
        if self.get_value(nearest_row, nearest_column).is_nan() {
            return f32::NAN;
        }
        let (mut value_sum, mut weight_sum) = (0.0, 0.0);
        for (row, row_weight) in [(rows[0], 1.0 - row_fraction), (rows[1], row_fraction)] {
            for (column, column_weight) in [
                (columns[0], 1.0 - column_fraction),
                (columns[1], column_fraction),
            ] {
                let value = self.get_value(row, column);
                if !value.is_nan() {
                    value_sum += value * row_weight * column_weight;
                    weight_sum += row_weight * column_weight;
                }
            }
        }
        value_sum / weight_sum
    }

    /// Combines the values cell by cell. `other` must have the same grid.
    pub fn combine_values(mut self, other: &Self, combine: impl Fn(f32, f32) -> f32) -> Self {
        for (value, &other_value) in self.values.iter_mut().zip(&other.values) {
            *value = combine(*value, other_value);
        }
        self
    }

    /// `window` must come from this field's grid.
    pub fn crop_to_window(self, window: GridWindow) -> Self {
        if window.grid == self.grid {
            return self;
        }
        let rows = self.values.chunks_exact(self.grid.column_count);
        let values = rows
            .skip(window.first_row)
            .take(window.grid.row_count)
            .flat_map(|row| {
                let (before, after) = row.split_at(window.first_column);
                after.iter().chain(before).take(window.grid.column_count)
            });
        Self {
            grid: window.grid,
            values: values.copied().collect(),
        }
    }
}

#[cfg(test)]
impl Field {
    /// One row on the equator, with cells at 0, 90, 180 and 270 degrees east.
    pub(crate) fn from_equator_values(values: [f32; 4]) -> Self {
        let grid = LatLonGrid {
            north: 0.0,
            west: 0.0,
            lat_spacing: 90.0,
            lon_spacing: 90.0,
            row_count: 1,
            column_count: 4,
        };
        Self {
            grid,
            values: values.into(),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn sample_longitude(field: &Field, lon: f64) -> Option<f32> {
        field.sample_position(Position::new(0.0, lon).unwrap())
    }

    #[test]
    fn interpolates_between_the_last_and_first_columns() {
        assert_eq!(
            sample_longitude(&Field::from_equator_values([10.0, 0.0, 0.0, 20.0]), -45.0),
            Some(15.0)
        );
    }

    #[test]
    fn ignores_a_missing_neighbour() {
        assert_eq!(
            sample_longitude(&Field::from_equator_values([2.0, f32::NAN, 0.0, 0.0]), 22.5),
            Some(2.0)
        );
    }

    #[test]
    fn has_no_value_in_a_missing_cell() {
        assert_eq!(
            sample_longitude(&Field::from_equator_values([2.0, f32::NAN, 0.0, 0.0]), 60.0),
            None
        );
    }

    #[test]
    fn crops_across_the_first_column() {
        let field = Field::from_equator_values([1.0, 2.0, 3.0, 4.0]);
        let window = field.grid.find_window("-1,0,1,0".parse().unwrap()).unwrap();

        assert_eq!(field.crop_to_window(window).values, [4.0, 1.0, 2.0]);
    }
}
