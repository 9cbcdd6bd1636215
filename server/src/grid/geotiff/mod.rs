//! Reads the first band of a GeoTIFF, with its geometry and GDAL metadata.

mod geo_keys;
mod metadata;

use std::collections::HashMap;
use std::io::Cursor;

use tiff::decoder::{Decoder, DecodingResult};
use tiff::tags::Tag;

use self::geo_keys::GeoKeys;
use super::image::Image;
use super::projection::{ProjectionError, RasterExtent, RasterGeometry};
use super::raster::Raster;

/// Almost twice the largest known composite.
const MAX_CELL_COUNT: u64 = 64_000_000;

#[derive(Debug, thiserror::Error)]
pub enum GeoTiffError {
    #[error("invalid GeoTIFF")]
    Tiff(#[from] tiff::TiffError),
    #[error("invalid GDAL metadata")]
    Metadata(#[from] roxmltree::Error),
    #[error("the image of {0} by {1} cells exceeds the limit of {MAX_CELL_COUNT} cells")]
    TooLarge(u32, u32),
    #[error("the tiepoint or the pixel scale is incomplete")]
    Georeference,
    #[error("GeoKey {0} is missing")]
    MissingGeoKey(u16),
    #[error("GeoKey {key} has the unsupported value {value}")]
    UnsupportedGeoKey { key: u16, value: u16 },
    #[error("the sample type must be uint8, uint16, int16, float32 or float64")]
    SampleType,
    #[error(transparent)]
    Projection(#[from] ProjectionError),
}

pub struct GeoTiff<'a> {
    decoder: Decoder<Cursor<&'a [u8]>>,
    metadata: HashMap<String, String>,
    no_data_value: Option<f32>,
}

impl<'a> GeoTiff<'a> {
    /// Reads the tags only.
    pub fn open(bytes: &'a [u8]) -> Result<Self, GeoTiffError> {
        let mut decoder = Decoder::new(Cursor::new(bytes))?;
        let metadata = match decoder.find_tag(Tag::from_u16_exhaustive(metadata::TAG_CODE))? {
            Some(value) => metadata::parse_metadata(&value.into_string()?)?,
            None => HashMap::new(),
        };
        let no_data_value = match decoder.find_tag(Tag::GdalNodata)? {
            Some(value) => value.into_string()?.trim().parse().ok(),
            None => None,
        };
        Ok(Self {
            decoder,
            metadata,
            no_data_value,
        })
    }

    /// An item of the file's or the first band's GDAL metadata.
    pub fn get_metadata_item(&self, name: &str) -> Option<&str> {
        self.metadata.get(name).map(String::as_str)
    }

    pub fn no_data_value(&self) -> Option<f32> {
        self.no_data_value
    }

    /// The values as they are stored, including the no-data value.
    pub fn decode_first_band(mut self) -> Result<Raster, GeoTiffError> {
        let geometry = RasterGeometry::new(self.read_extent()?)?;
        let column_count = geometry.extent().column_count;
        let cell_count = column_count * geometry.extent().row_count;
        let values = match self.decoder.read_image()? {
            DecodingResult::U8(samples) => extract_first_band(&samples, cell_count, f32::from),
            DecodingResult::U16(samples) => extract_first_band(&samples, cell_count, f32::from),
            DecodingResult::I16(samples) => extract_first_band(&samples, cell_count, f32::from),
            DecodingResult::F32(samples) => extract_first_band(&samples, cell_count, f32::from),
            DecodingResult::F64(samples) => {
                extract_first_band(&samples, cell_count, |sample| sample as f32)
            }
            _ => return Err(GeoTiffError::SampleType),
        };
        Ok(Raster {
            geometry,
            image: Image::new(column_count, values),
        })
    }

    fn read_extent(&mut self) -> Result<RasterExtent, GeoTiffError> {
        let (column_count, row_count) = self.decoder.dimensions()?;
        if u64::from(column_count) * u64::from(row_count) > MAX_CELL_COUNT {
            return Err(GeoTiffError::TooLarge(column_count, row_count));
        }
        let scale = self.decoder.get_tag_f64_vec(Tag::ModelPixelScaleTag)?;
        let tiepoint = self.decoder.get_tag_f64_vec(Tag::ModelTiepointTag)?;
        let (&[cell_width, cell_height, ..], &[column, row, _, x, y, ..]) =
            (scale.as_slice(), tiepoint.as_slice())
        else {
            return Err(GeoTiffError::Georeference);
        };
        let geo_keys = GeoKeys {
            directory: self.decoder.get_tag_u16_vec(Tag::GeoKeyDirectoryTag)?,
            doubles: match self.decoder.find_tag(Tag::GeoDoubleParamsTag)? {
                Some(value) => value.into_f64_vec()?,
                None => Vec::new(),
            },
        };
        let edge_offset = if geo_keys.is_pixel_a_point() {
            0.5
        } else {
            0.0
        };
        Ok(RasterExtent {
            projection: geo_keys.to_proj_string()?,
            west: x - (column + edge_offset) * cell_width,
            north: y + (row + edge_offset) * cell_height,
            cell_width,
            cell_height,
            column_count: column_count as usize,
            row_count: row_count as usize,
        })
    }
}

/// `samples` interleaves the bands. Of a planar image, the decoder returns only the first.
fn extract_first_band<T: Copy>(
    samples: &[T],
    cell_count: usize,
    convert: impl Fn(T) -> f32,
) -> Vec<f32> {
    let band_count = samples.len() / cell_count;
    let first_band = samples.iter().step_by(band_count);
    first_band.map(|&sample| convert(sample)).collect()
}
