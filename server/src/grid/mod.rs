//! Gridded values: decoding, geometry and sampling.

mod field;
mod geotiff;
pub mod grib;
mod image;
mod lat_lon_grid;
mod projection;
mod raster;
mod viewport;

pub use field::Field;
pub use geotiff::{GeoTiff, GeoTiffError};
pub use image::{Image, Interpolate, to_center};
pub use lat_lon_grid::{GridWindow, LatLonGrid};
pub use projection::{ProjectionError, RasterExtent, RasterGeometry};
pub use raster::Raster;
pub use viewport::Viewport;
