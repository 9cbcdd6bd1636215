use serde::{Deserialize, Serialize};

use crate::coordinates::{BoundingBox, wrap_longitude};

/// A regular latitude-longitude grid whose rows run north to south and columns west to east.
/// Angles are in degrees. A whole row or column coordinate is the centre of a cell.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct LatLonGrid {
    /// The latitude of row 0.
    pub north: f64,
    /// The longitude of column 0, in [-180, 180).
    pub west: f64,
    pub lat_spacing: f64,
    pub lon_spacing: f64,
    pub row_count: usize,
    pub column_count: usize,
}

/// A rectangle of cells within a larger grid. Its columns can wrap around a global grid.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct GridWindow {
    pub first_row: usize,
    pub first_column: usize,
    pub grid: LatLonGrid,
}

impl LatLonGrid {
    pub fn cell_count(&self) -> usize {
        self.row_count * self.column_count
    }

    /// Whether the last column is adjacent to the first.
    pub fn wraps_around(&self) -> bool {
        (self.column_count as f64 + 0.5) * self.lon_spacing > 360.0
    }

    pub fn get_latitude(&self, row: usize) -> f64 {
        self.north - row as f64 * self.lat_spacing
    }

    pub fn get_longitude(&self, column: usize) -> f64 {
        wrap_longitude(self.west + column as f64 * self.lon_spacing)
    }

    /// The fractional row of `lat` in [0, row_count - 1], or `None` beyond the outer cells' edges.
    pub fn find_row(&self, lat: f64) -> Option<f64> {
        clamp_to_axis((self.north - lat) / self.lat_spacing, self.row_count)
    }

    /// Like `find_row`. If the grid wraps around, the result is in [0, column_count].
    pub fn find_column(&self, lon: f64) -> Option<f64> {
        if self.wraps_around() {
            let column = (lon - self.west).rem_euclid(360.0) / self.lon_spacing;
            return Some(column.min(self.column_count as f64));
        }
        let west_edge = self.west - self.lon_spacing / 2.0;
        let column = (lon - west_edge).rem_euclid(360.0) / self.lon_spacing - 0.5;
        clamp_to_axis(column, self.column_count)
    }

    /// The row and column of the cell that contains the point.
    pub fn find_cell(&self, lat: f64, lon: f64) -> Option<(usize, usize)> {
        let row = self.find_row(lat)?.round() as usize;
        let column = self.find_column(lon)?.round() as usize % self.column_count;
        Some((row, column))
    }

    /// The cells inside `bbox` or within one cell of it, or `None` if there are none.
    pub fn find_window(&self, bbox: BoundingBox) -> Option<GridWindow> {
        let lat_range = bbox.south - self.lat_spacing..=bbox.north + self.lat_spacing;
        let has_row = |&row: &usize| lat_range.contains(&self.get_latitude(row));
        let first_row = (0..self.row_count).find(has_row)?;
        let last_row = (0..self.row_count).rfind(has_row)?;
        let (first_column, column_count) = self.find_column_span(bbox)?;
        Some(GridWindow {
            first_row,
            first_column,
            grid: Self {
                north: self.get_latitude(first_row),
                west: self.get_longitude(first_column),
                row_count: last_row - first_row + 1,
                column_count,
                ..*self
            },
        })
    }

    /// Returns the first column and the column count.
    fn find_column_span(&self, bbox: BoundingBox) -> Option<(usize, usize)> {
        let width = bbox.east - bbox.west + if bbox.west > bbox.east { 360.0 } else { 0.0 };
        let has_column = |&column: &usize| {
            let offset = self.get_longitude(column) - bbox.west + self.lon_spacing;
            offset.rem_euclid(360.0) <= width + 2.0 * self.lon_spacing
        };
        let columns: Vec<usize> = (0..self.column_count).filter(has_column).collect();
        let (first, last) = (*columns.first()?, *columns.last()?);
        match columns.windows(2).find(|pair| pair[1] > pair[0] + 1) {
            Some(gap) if self.wraps_around() => Some((gap[1], columns.len())),
            _ => Some((first, last - first + 1)),
        }
    }
}

fn clamp_to_axis(coordinate: f64, cell_count: usize) -> Option<f64> {
    let last = (cell_count - 1) as f64;
    (-0.5..=last + 0.5)
        .contains(&coordinate)
        .then(|| coordinate.clamp(0.0, last))
}

#[cfg(test)]
mod tests {
    use super::*;

    const GLOBAL: LatLonGrid = LatLonGrid {
        north: 90.0,
        west: 0.0,
        lat_spacing: 1.0,
        lon_spacing: 1.0,
        row_count: 181,
        column_count: 360,
    };
    const REGIONAL: LatLonGrid = LatLonGrid {
        north: 50.0,
        west: -5.0,
        row_count: 11,
        column_count: 11,
        ..GLOBAL
    };

    #[test]
    fn global_grid_wraps_to_its_first_column() {
        assert_eq!(GLOBAL.find_cell(0.0, -0.2), Some((90, 0)));
    }

    #[test]
    fn regional_grid_extends_half_a_cell_beyond_its_outer_centres() {
        assert_eq!(REGIONAL.find_cell(50.4, -5.4), Some((0, 0)));
        assert_eq!(REGIONAL.find_cell(50.0, -5.6), None);
        assert_eq!(REGIONAL.find_cell(39.4, 0.0), None);
    }

    #[test]
    fn window_crosses_the_first_column_of_a_global_grid() {
        let window = GLOBAL.find_window("-5,42,8,51".parse().unwrap()).unwrap();

        assert_eq!((window.first_column, window.grid.column_count), (354, 16));
        assert_eq!((window.grid.north, window.grid.west), (52.0, -6.0));
    }

    #[test]
    fn window_crosses_the_antimeridian() {
        let window = GLOBAL
            .find_window("175,-20,-175,-15".parse().unwrap())
            .unwrap();

        assert_eq!((window.first_column, window.grid.column_count), (174, 13));
    }

    #[test]
    fn window_of_the_world_is_the_whole_grid() {
        assert_eq!(GLOBAL.find_window(BoundingBox::WORLD).unwrap().grid, GLOBAL);
    }

    #[test]
    fn disjoint_box_has_no_window() {
        assert_eq!(REGIONAL.find_window("20,42,30,48".parse().unwrap()), None);
    }
}
