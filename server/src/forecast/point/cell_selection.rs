//! The cell that best represents a site. On a coast the nearest cell can be sea, and in mountains
//! it can be far above or below the site.

use itertools::iproduct;

use crate::coordinates::Position;
use crate::forecast::store::Terrain;
use crate::grid::{Field, LatLonGrid};

const MAX_NEAREST_ELEVATION_DIFFERENCE_M: f32 = 100.0;
const MAX_DISTANCE_KM: f32 = 50.0;
/// The elevation difference that counts as much as one kilometre of distance.
const COST_M_PER_KM: f32 = 30.0;

#[derive(Clone, Copy, Debug)]
pub struct Cell {
    pub row: usize,
    pub column: usize,
    pub elevation_m: Option<f32>,
    /// Also true if the run has no land mask.
    is_land: bool,
}

impl Cell {
    /// 0 if either elevation is unknown.
    pub fn compute_height_above(&self, site_elevation_m: Option<f32>) -> f32 {
        self.elevation_m
            .zip(site_elevation_m)
            .map_or(0.0, |(cell_elevation_m, site_elevation_m)| {
                cell_elevation_m - site_elevation_m
            })
    }
}

/// Returns `None` outside the grid.
pub fn select_cell(
    grid: &LatLonGrid,
    terrain: &Terrain,
    position: Position,
    site_elevation_m: Option<f32>,
) -> Option<Cell> {
    let nearest = describe_cell(terrain, grid.find_cell(position.lat(), position.lon())?);
    let compute_difference = |cell: Cell| cell.compute_height_above(site_elevation_m).abs();
    if nearest.is_land && compute_difference(nearest) <= MAX_NEAREST_ELEVATION_DIFFERENCE_M {
        return Some(nearest);
    }
    let offsets = [-1.0, 0.0, 1.0];
    let candidates = iproduct!(offsets, offsets).filter_map(|(row_offset, column_offset)| {
        let lat = grid.get_latitude(nearest.row) + row_offset * grid.lat_spacing;
        let lon = grid.get_longitude(nearest.column) + column_offset * grid.lon_spacing;
        let cell = describe_cell(terrain, grid.find_cell(lat, lon)?);
        let distance_km = Position::new(lat, grid.get_longitude(cell.column))
            .ok()?
            .compute_distance_km(position) as f32;
        let cost = compute_difference(cell) + COST_M_PER_KM * distance_km;
        (cell.is_land && distance_km <= MAX_DISTANCE_KM).then_some((cell, cost))
    });
    let best_candidate = candidates.min_by(|first, second| first.1.total_cmp(&second.1));
    Some(best_candidate.map_or(nearest, |(cell, _)| cell))
}

fn describe_cell(terrain: &Terrain, (row, column): (usize, usize)) -> Cell {
    let get_value = |field: &Option<Field>| {
        field
            .as_ref()
            .map(|field| field.get_value(row, column))
            .filter(|value| !value.is_nan())
    };
    Cell {
        row,
        column,
        elevation_m: get_value(&terrain.orography),
        is_land: get_value(&terrain.land_fraction).is_none_or(|fraction| fraction >= 0.5),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    /// The site is in the middle one of three cells, a little east of its centre.
    fn select_column(
        spacing: f64,
        land_fraction: [f32; 3],
        orography: [f32; 3],
        site_elevation_m: Option<f32>,
    ) -> usize {
        let grid = LatLonGrid {
            north: 0.0,
            west: -spacing,
            lat_spacing: spacing,
            lon_spacing: spacing,
            row_count: 1,
            column_count: 3,
        };
        let create_field = |values: [f32; 3]| {
            Some(Field {
                grid,
                values: values.into(),
            })
        };
        let terrain = Terrain {
            orography: create_field(orography),
            land_fraction: create_field(land_fraction),
        };
        select_cell(
            &grid,
            &terrain,
            Position::new(0.0, 0.05).unwrap(),
            site_elevation_m,
        )
        .unwrap()
        .column
    }

    #[test]
    fn coastal_site_takes_the_nearest_land_cell() {
        assert_eq!(select_column(0.25, [1.0, 0.0, 1.0], [0.0; 3], None), 2);
    }

    #[test]
    fn site_at_sea_keeps_the_nearest_cell() {
        assert_eq!(select_column(0.25, [0.0; 3], [0.0; 3], None), 1);
    }

    #[test]
    fn land_beyond_50_km_is_ignored() {
        assert_eq!(select_column(1.0, [1.0, 0.0, 1.0], [0.0; 3], None), 1);
    }

    #[test]
    fn nearest_land_cell_within_100_m_of_the_site_is_kept() {
        assert_eq!(
            select_column(0.25, [1.0; 3], [500.0, 600.0, 500.0], Some(500.0)),
            1
        );
    }

    #[test]
    fn valley_site_takes_the_neighbour_at_its_own_elevation() {
        assert_eq!(
            select_column(0.25, [1.0; 3], [500.0, 2000.0, 2000.0], Some(500.0)),
            0
        );
    }
}
