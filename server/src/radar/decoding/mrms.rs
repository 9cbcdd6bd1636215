//! NOAA's MRMS composites: one GRIB2 message per file, usually compressed with gzip.

use std::io::{Cursor, Read};
use std::ops::Range;

use flate2::read::GzDecoder;

use super::{DecodeError, FileHeader, Product, RAIN_VALUE, SNOW_VALUE};
use crate::grid::Raster;
use crate::grid::grib::{Message, scan_messages};

pub(super) const TYPE_PRODUCT_NAME: &str = "PrecipFlag";

const RATE_PARAMETER: [u8; 3] = [209, 6, 1];
const FLAG_PARAMETER: [u8; 3] = [209, 6, 0];
const SNOW_FLAG: f32 = 3.0;
const GZIP_SIGNATURE: [u8; 2] = [0x1f, 0x8b];
/// A longer message is cut off, and so fails as truncated.
const MAX_MESSAGE_BYTES: u64 = 128 * 1024 * 1024;
/// MRMS writes the grid's unit of angles as 1/1,000,000 degree. That equals the default unit,
/// written as 0, which is the only form that the GRIB decoder reads.
const EXPLICIT_MICRODEGREES: [[u8; 4]; 2] = [1_u32.to_be_bytes(), 1_000_000_u32.to_be_bytes()];
const ANGLE_UNIT_RANGE: Range<usize> = 75..83;

pub(super) fn read_header(bytes: &[u8]) -> Result<FileHeader, DecodeError> {
    let (message, product) = find_message(&extract_grib(bytes)?)?;
    Ok(FileHeader {
        product,
        time: message.reference_time,
    })
}

pub(super) fn decode_raster(bytes: &[u8]) -> Result<Raster, DecodeError> {
    let bytes = extract_grib(bytes)?;
    let (message, product) = find_message(&bytes)?;
    let mut field = message.decode_field(Cursor::new(&bytes))?;
    for value in &mut field.values {
        *value = match (product, *value) {
            (_, 0.0) => 0.0,
            (Product::Rate, rate @ 0.0..) => rate,
            (Product::PrecipitationType, SNOW_FLAG) => SNOW_VALUE,
            (Product::PrecipitationType, 0.0..) => RAIN_VALUE,
            // -3 is no coverage and -1 a missing value.
            _ => f32::NAN,
        };
    }
    Ok(field.try_into()?)
}

fn extract_grib(bytes: &[u8]) -> Result<Vec<u8>, DecodeError> {
    let mut grib = Vec::new();
    if bytes.starts_with(&GZIP_SIGNATURE) {
        GzDecoder::new(bytes)
            .take(MAX_MESSAGE_BYTES)
            .read_to_end(&mut grib)?;
    } else {
        grib.extend_from_slice(bytes);
    }
    if grib.get(ANGLE_UNIT_RANGE) == Some(EXPLICIT_MICRODEGREES.as_flattened()) {
        grib[ANGLE_UNIT_RANGE].fill(0);
    }
    Ok(grib)
}

fn find_message(bytes: &[u8]) -> Result<(Message, Product), DecodeError> {
    scan_messages(Cursor::new(bytes))?
        .into_iter()
        .find_map(|message| match message.parameter {
            RATE_PARAMETER => Some((message, Product::Rate)),
            FLAG_PARAMETER => Some((message, Product::PrecipitationType)),
            _ => None,
        })
        .ok_or(DecodeError::UnknownProduct)
}
