//! Gridded values: decoding, geometry and sampling.

mod field;
pub mod grib;
mod lat_lon_grid;

pub use field::Field;
pub use lat_lon_grid::{GridWindow, LatLonGrid};
