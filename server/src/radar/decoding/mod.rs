//! Radar files to rasters.

mod geotiff;
mod mrms;

use std::io;
use std::sync::LazyLock;

use jiff::Timestamp;
use regex::Regex;

pub use self::geotiff::Encoding;

use super::RadarFormat;
use crate::grid::grib::GribError;
use crate::grid::{GeoTiffError, ProjectionError, Raster};

/// The values of a decoded `Product::PrecipitationType`. A dry cell is 0.
pub const SNOW_VALUE: f32 = 1.0;
pub const RAIN_VALUE: f32 = -1.0;

static TIME_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new("([0-9]{8})[-_T]?([0-9]{4})([0-9]{2})?").expect("the pattern is valid")
});

#[derive(Debug, thiserror::Error)]
pub enum DecodeError {
    #[error("invalid gzip data")]
    Gzip(#[from] io::Error),
    #[error(transparent)]
    Grib(#[from] GribError),
    #[error(transparent)]
    GeoTiff(#[from] GeoTiffError),
    #[error(transparent)]
    Projection(#[from] ProjectionError),
    #[error("the file holds neither MRMS PrecipRate nor PrecipFlag")]
    UnknownProduct,
    #[error("the metadata names no rain rate or reflectivity: set the feed's encoding")]
    UnknownEncoding,
    #[error("neither the name nor the metadata contains a time such as 202601311200")]
    UnknownTime,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Product {
    /// In mm/h.
    Rate,
    PrecipitationType,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct FileHeader {
    pub product: Product,
    pub time: Timestamp,
}

impl FileHeader {
    /// For a file that has not been downloaded.
    pub fn from_name(name: &str) -> Option<Self> {
        let is_type = name.contains(mrms::TYPE_PRODUCT_NAME);
        Some(Self {
            product: if is_type {
                Product::PrecipitationType
            } else {
                Product::Rate
            },
            time: find_time(name)?,
        })
    }

    pub fn from_file(format: RadarFormat, name: &str, bytes: &[u8]) -> Result<Self, DecodeError> {
        match format {
            RadarFormat::Mrms => mrms::read_header(bytes),
            RadarFormat::GeoTiff => geotiff::read_header(name, bytes),
        }
    }
}

/// Returns the values of the file's `Product`. A cell without coverage is NaN.
pub fn decode_file(
    format: RadarFormat,
    encoding: Option<Encoding>,
    bytes: &[u8],
) -> Result<Raster, DecodeError> {
    match format {
        RadarFormat::Mrms => mrms::decode_raster(bytes),
        RadarFormat::GeoTiff => geotiff::decode_rates(bytes, encoding),
    }
}

/// The last time in `text` that is written in digits, from the year to the minute or second.
fn find_time(text: &str) -> Option<Timestamp> {
    let captures = TIME_PATTERN.captures_iter(text).last()?;
    let seconds = captures.get(3).map_or("00", |seconds| seconds.as_str());
    let digits = format!("{}{}{seconds}+0000", &captures[1], &captures[2]);
    Timestamp::strptime("%Y%m%d%H%M%S%z", digits).ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn finds_the_time_in_each_producers_file_name() {
        for name in [
            "CONUS/20260131/MRMS_PrecipRate_00.00_20260131-120400.grib2.gz",
            "2026/01/31/OPERA@20260131T1204@0@RATE.tiff",
            "202601311204_FINUTM.tif",
        ] {
            assert_eq!(find_time(name).unwrap().to_string(), "2026-01-31T12:04:00Z");
        }
    }
}
