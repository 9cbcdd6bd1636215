//! Composites in GeoTIFF, such as OPERA's and FMI's.

use serde::Deserialize;

use super::{DecodeError, FileHeader, Product, find_time};
use crate::grid::{GeoTiff, Raster};

/// The Marshall-Palmer relation: reflectivity = 200 × rate^1.6.
const REFLECTIVITY_FACTOR: f32 = 200.0;
const REFLECTIVITY_EXPONENT: f32 = 1.6;

#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(rename_all = "lowercase")]
enum Quantity {
    Rate,
    Dbz,
}

/// How stored values map to a quantity: `gain × value + offset`.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Encoding {
    quantity: Quantity,
    gain: Option<f32>,
    offset: Option<f32>,
    no_precipitation: Option<f32>,
    /// The default is the file's no-data value.
    no_coverage: Option<f32>,
}

impl Encoding {
    /// Each pair of names is OPERA's and then FMI's.
    fn from_metadata(file: &GeoTiff) -> Option<Self> {
        let get_item = |names: [&str; 2]| {
            names
                .into_iter()
                .find_map(|name| file.get_metadata_item(name))
        };
        let get_number = |names: [&str; 2]| get_item(names)?.parse().ok();
        Some(Self {
            quantity: match get_item(["DESCRIPTION", "Quantity"])? {
                "RATE" => Quantity::Rate,
                "DBZH" | "Corrected reflectivity" => Quantity::Dbz,
                _ => return None,
            },
            gain: get_number(["SCALE", "Gain"]),
            offset: get_number(["OFFSET", "Offset"]),
            no_precipitation: get_number(["undetect", "Undetect"]),
            no_coverage: get_number(["_FillValue", "Nodata"]),
        })
    }

    fn to_rate(self, stored_value: f32) -> f32 {
        let is_stored = |code: f32| code == stored_value || code.is_nan() && stored_value.is_nan();
        if self.no_coverage.is_some_and(is_stored) {
            return f32::NAN;
        }
        if self.no_precipitation.is_some_and(is_stored) {
            return 0.0;
        }
        let value = self.gain.unwrap_or(1.0) * stored_value + self.offset.unwrap_or(0.0);
        match self.quantity {
            Quantity::Rate if value < 0.0 => f32::NAN,
            Quantity::Rate => value,
            Quantity::Dbz => {
                (10_f32.powf(value / 10.0) / REFLECTIVITY_FACTOR).powf(1.0 / REFLECTIVITY_EXPONENT)
            }
        }
    }
}

pub(super) fn read_header(name: &str, bytes: &[u8]) -> Result<FileHeader, DecodeError> {
    let file = GeoTiff::open(bytes)?;
    let opera_time = ["date", "time"].map(|name| file.get_metadata_item(name).unwrap_or_default());
    let fmi_time = file
        .get_metadata_item("Observation time")
        .unwrap_or_default();
    let time = [&opera_time.concat(), fmi_time, name]
        .into_iter()
        .find_map(find_time);
    Ok(FileHeader {
        product: Product::Rate,
        time: time.ok_or(DecodeError::UnknownTime)?,
    })
}

pub(super) fn decode_rates(
    bytes: &[u8],
    encoding: Option<Encoding>,
) -> Result<Raster, DecodeError> {
    let file = GeoTiff::open(bytes)?;
    let mut encoding = encoding
        .or_else(|| Encoding::from_metadata(&file))
        .ok_or(DecodeError::UnknownEncoding)?;
    encoding.no_coverage = encoding.no_coverage.or(file.no_data_value());
    Ok(file
        .decode_first_band()?
        .map(|value| encoding.to_rate(value)))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_encoding(text: &str) -> Encoding {
        toml::from_str(text).unwrap()
    }

    #[test]
    fn converts_scaled_reflectivity() {
        let encoding = parse_encoding("quantity = 'dbz'\ngain = 0.5\noffset = -32");

        assert!((encoding.to_rate(144.0) - 11.531).abs() < 0.001);
    }

    #[test]
    fn nan_is_dry_only_if_the_encoding_says_so() {
        let dry_encoding = parse_encoding("quantity = 'rate'\nno_precipitation = nan");

        assert_eq!(dry_encoding.to_rate(f32::NAN), 0.0);
        assert!(
            parse_encoding("quantity = 'rate'")
                .to_rate(f32::NAN)
                .is_nan()
        );
    }

    #[test]
    fn negative_rate_is_missing() {
        assert!(
            parse_encoding("quantity = 'rate'")
                .to_rate(-9999.0)
                .is_nan()
        );
    }
}
