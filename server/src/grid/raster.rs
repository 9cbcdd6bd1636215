use std::borrow::Cow;

use super::Field;
use super::image::Image;
use super::projection::{ProjectionError, RasterExtent, RasterGeometry};

/// An image with its position on the Earth. NaN is a missing value.
#[derive(Clone)]
pub struct Raster {
    pub geometry: RasterGeometry,
    pub image: Image<f32>,
}

impl Raster {
    pub fn halve(&self) -> Self {
        Self {
            geometry: self.geometry.coarsen(1),
            image: self.image.halve(),
        }
    }

    /// Halves the resolution until the cells are closest to `cell_size_km`.
    pub fn coarsen_to(&self, cell_size_km: f32) -> Cow<'_, Self> {
        (0..self.geometry.find_level(cell_size_km))
            .fold(Cow::Borrowed(self), |raster, _| Cow::Owned(raster.halve()))
    }

    pub fn map(&self, convert: impl Fn(f32) -> f32 + Sync) -> Self {
        Self {
            geometry: self.geometry.clone(),
            image: self.image.map(convert),
        }
    }
}

impl TryFrom<Field> for Raster {
    type Error = ProjectionError;

    fn try_from(Field { grid, values }: Field) -> Result<Self, Self::Error> {
        let geometry = RasterGeometry::new(RasterExtent {
            projection: None,
            west: grid.west - grid.lon_spacing / 2.0,
            north: grid.north + grid.lat_spacing / 2.0,
            cell_width: grid.lon_spacing,
            cell_height: grid.lat_spacing,
            column_count: grid.column_count,
            row_count: grid.row_count,
        })?;
        Ok(Self {
            geometry,
            image: Image::new(grid.column_count, values),
        })
    }
}
