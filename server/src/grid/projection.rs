//! The position of a north-up raster on the Earth, in any map projection.

use proj4rs::Proj;
use proj4rs::adaptors::transform_xy;
use serde::{Deserialize, Serialize};

use crate::coordinates::{EARTH_RADIUS_KM, Position, wrap_longitude};

pub(super) const KM_PER_DEGREE: f64 = EARTH_RADIUS_KM.to_radians();
/// Projections are discontinuous on the far side of the Earth, where interpolating between two
/// projected points would cross the raster. Points beyond these limits are not projected.
const MAX_PROJECTED_DISTANCE_KM: f64 = 8000.0;
const MAX_LONGITUDE_MARGIN: f64 = 45.0;

#[derive(Debug, thiserror::Error)]
pub enum ProjectionError {
    #[error("invalid projection")]
    Definition(#[from] proj4rs::errors::Error),
    #[error("the raster is not north-up or not on the Earth: {0:?}")]
    Extent(RasterExtent),
}

/// In metres if there is a projection, otherwise in degrees.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct RasterExtent {
    /// A PROJ string.
    pub projection: Option<String>,
    /// The outer edge of the first column.
    pub west: f64,
    /// The outer edge of the first row.
    pub north: f64,
    pub cell_width: f64,
    pub cell_height: f64,
    pub column_count: usize,
    pub row_count: usize,
}

#[derive(Clone)]
struct Transform {
    geographic: Proj,
    projected: Proj,
}

#[derive(Clone)]
pub struct RasterGeometry {
    extent: RasterExtent,
    transform: Option<Box<Transform>>,
    center: Position,
}

impl RasterGeometry {
    pub fn new(extent: RasterExtent) -> Result<Self, ProjectionError> {
        let mut x = extent.west + extent.cell_width * extent.column_count as f64 / 2.0;
        let mut y = extent.north - extent.cell_height * extent.row_count as f64 / 2.0;
        let mut transform = None;
        if let Some(definition) = &extent.projection {
            let geographic = Proj::from_proj_string("+proj=longlat +ellps=WGS84")?;
            let projected = Proj::from_proj_string(definition)?;
            let (lon, lat) = transform_xy(&projected, &geographic, x, y)?;
            (x, y) = (lon.to_degrees(), lat.to_degrees());
            transform = Some(Box::new(Transform {
                geographic,
                projected,
            }));
        }
        match Position::new(y, wrap_longitude(x)) {
            Ok(center) if extent.cell_width > 0.0 && extent.cell_height > 0.0 => Ok(Self {
                extent,
                transform,
                center,
            }),
            _ => Err(ProjectionError::Extent(extent)),
        }
    }

    pub fn extent(&self) -> &RasterExtent {
        &self.extent
    }

    pub fn center(&self) -> Position {
        self.center
    }

    /// The side of a square with the area of the central cell.
    pub fn cell_size_km(&self) -> f32 {
        let cell_area = self.extent.cell_width * self.extent.cell_height;
        let size_km = match self.transform {
            Some(_) => cell_area.sqrt() / 1000.0,
            None => (cell_area * self.center.lat().to_radians().cos()).sqrt() * KM_PER_DEGREE,
        };
        size_km as f32
    }

    /// The number of halvings that brings the cells closest to `cell_size_km`.
    pub fn find_level(&self, cell_size_km: f32) -> u32 {
        let single_cell_level = self.extent.column_count.max(self.extent.row_count).ilog2();
        ((cell_size_km / self.cell_size_km()).log2().round() as u32).min(single_cell_level)
    }

    /// The geometry after halving the resolution `level` times.
    pub fn coarsen(&self, level: u32) -> Self {
        let factor = 1 << level;
        let mut geometry = self.clone();
        geometry.extent.cell_width *= factor as f64;
        geometry.extent.cell_height *= factor as f64;
        geometry.extent.column_count = self.extent.column_count.div_ceil(factor);
        geometry.extent.row_count = self.extent.row_count.div_ceil(factor);
        geometry
    }

    /// The continuous column and row of a point, which can be outside the raster. `None` if it is
    /// far outside.
    pub fn project(&self, position: Position) -> Option<[f32; 2]> {
        let extent = &self.extent;
        let (x, y) = if let Some(transform) = &self.transform {
            if position.compute_distance_km(self.center) > MAX_PROJECTED_DISTANCE_KM {
                return None;
            }
            let (lon, lat) = (position.lon().to_radians(), position.lat().to_radians());
            transform_xy(&transform.geographic, &transform.projected, lon, lat).ok()?
        } else {
            (self.unwrap_longitude(position.lon())?, position.lat())
        };
        Some([
            ((x - extent.west) / extent.cell_width) as f32,
            ((extent.north - y) / extent.cell_height) as f32,
        ])
    }

    /// The position of a continuous column and row.
    pub fn unproject(&self, column: f32, row: f32) -> Option<Position> {
        let x = self.extent.west + f64::from(column) * self.extent.cell_width;
        let y = self.extent.north - f64::from(row) * self.extent.cell_height;
        let Some(transform) = &self.transform else {
            return Position::new(y, wrap_longitude(x)).ok();
        };
        let (lon, lat) = transform_xy(&transform.projected, &transform.geographic, x, y).ok()?;
        Position::new(lat.to_degrees(), wrap_longitude(lon.to_degrees())).ok()
    }

    /// The equivalent of `lon` that is nearest to the raster's own longitudes.
    fn unwrap_longitude(&self, lon: f64) -> Option<f64> {
        let half_width = self.extent.cell_width * self.extent.column_count as f64 / 2.0;
        let center_lon = self.extent.west + half_width;
        // Rounding ties to even keeps -180 and 180 on opposite edges of a global raster.
        let lon = lon - 360.0 * ((lon - center_lon) / 360.0).round_ties_even();
        ((lon - center_lon).abs() <= half_width + MAX_LONGITUDE_MARGIN).then_some(lon)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_fiji_extent() -> RasterExtent {
        RasterExtent {
            projection: None,
            west: 178.0,
            north: -15.0,
            cell_width: 0.5,
            cell_height: 0.5,
            column_count: 8,
            row_count: 8,
        }
    }

    #[test]
    fn projects_across_the_antimeridian() {
        let geometry = RasterGeometry::new(create_fiji_extent()).unwrap();

        let point = geometry.project(Position::new(-16.0, -179.0).unwrap());

        assert_eq!(point, Some([6.0, 2.0]));
    }

    #[test]
    fn does_not_project_the_far_side_of_the_earth() {
        let geometry = RasterGeometry::new(create_fiji_extent()).unwrap();

        assert_eq!(geometry.project(Position::new(-16.0, 0.0).unwrap()), None);
    }

    #[test]
    fn projects_the_origin_of_an_azimuthal_projection() {
        let geometry = RasterGeometry::new(RasterExtent {
            projection: Some("+proj=laea +lat_0=55 +lon_0=10 +ellps=WGS84".to_owned()),
            west: -4000.0,
            north: 6000.0,
            cell_width: 2000.0,
            cell_height: 2000.0,
            ..create_fiji_extent()
        })
        .unwrap();

        let point = geometry.project(Position::new(55.0, 10.0).unwrap());

        assert_eq!(point, Some([2.0, 3.0]));
    }

    #[test]
    fn rejects_a_cell_size_of_zero() {
        let extent = RasterExtent {
            cell_width: 0.0,
            ..create_fiji_extent()
        };

        assert!(RasterGeometry::new(extent).is_err());
    }
}
