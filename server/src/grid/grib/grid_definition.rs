//! Section 3, template 3.0.

use super::GribError;
use super::section::{Section, decode_signed};
use crate::coordinates::wrap_longitude;
use crate::grid::LatLonGrid;

/// Twice the size of an MRMS frame. It bounds the memory that a message can demand.
pub const MAX_POINT_COUNT: usize = 50_000_000;
const MICRODEGREES_PER_DEGREE: f64 = 1e6;
const SCAN_NORTH_TO_SOUTH: u8 = 0;
const SCAN_SOUTH_TO_NORTH: u8 = 64;

#[derive(Clone, Copy, Debug)]
pub struct GridDefinition {
    pub grid: LatLonGrid,
    /// The order of the rows in the file.
    pub is_south_to_north: bool,
}

/// Returns `None` for an unsupported grid.
pub fn parse_grid_definition(section: &Section) -> Result<Option<GridDefinition>, GribError> {
    if section.read_u16(13)? != 0 {
        return Ok(None);
    }
    let read_angle = |first_octet: usize| -> Result<f64, GribError> {
        Ok(f64::from(decode_signed(section.read_u32(first_octet)?, 32)) / MICRODEGREES_PER_DEGREE)
    };
    let grid = LatLonGrid {
        north: read_angle(47)?.max(read_angle(56)?),
        west: wrap_longitude(read_angle(51)?),
        lat_spacing: read_angle(68)?,
        lon_spacing: read_angle(64)?,
        row_count: section.read_u32(35)? as usize,
        column_count: section.read_u32(31)? as usize,
    };
    let scan_mode = section.read_u8(72)?;
    let has_microdegree_unit = matches!(section.read_u32(39)?, 0 | u32::MAX);
    let is_supported = has_microdegree_unit
        && matches!(scan_mode, SCAN_NORTH_TO_SOUTH | SCAN_SOUTH_TO_NORTH)
        && grid.lat_spacing > 0.0
        && grid.lon_spacing > 0.0
        && (1..=MAX_POINT_COUNT).contains(&grid.row_count.saturating_mul(grid.column_count));
    Ok(is_supported.then_some(GridDefinition {
        grid,
        is_south_to_north: scan_mode == SCAN_SOUTH_TO_NORTH,
    }))
}
