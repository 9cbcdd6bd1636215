//! Translates a GeoKey directory into a PROJ string.

use super::GeoTiffError;

const MODEL_TYPE_KEY: u16 = 1024;
const RASTER_TYPE_KEY: u16 = 1025;
const EPSG_CODE_KEY: u16 = 3072;
const METHOD_KEY: u16 = 3075;
const FALSE_EASTING_KEY: u16 = 3082;
const FALSE_NORTHING_KEY: u16 = 3083;
const CENTER_LONGITUDE_KEY: u16 = 3088;
const CENTER_LATITUDE_KEY: u16 = 3089;

const GEOGRAPHIC_MODEL: u16 = 2;
const PIXEL_IS_POINT: u16 = 2;
const USER_DEFINED: u16 = 32767;
const EPSG_TM35FIN: u16 = 3067;
const LAMBERT_AZIMUTHAL_EQUAL_AREA: u16 = 10;

pub(super) struct GeoKeys {
    /// A header and then one entry per key, each of four numbers: key, tag, count and value.
    pub directory: Vec<u16>,
    /// The value of a floating-point key is an index into this.
    pub doubles: Vec<f64>,
}

impl GeoKeys {
    pub fn is_pixel_a_point(&self) -> bool {
        matches!(self.get_code(RASTER_TYPE_KEY), Ok(PIXEL_IS_POINT))
    }

    /// `None` for latitude and longitude.
    pub fn to_proj_string(&self) -> Result<Option<String>, GeoTiffError> {
        if self.get_code(MODEL_TYPE_KEY)? == GEOGRAPHIC_MODEL {
            return Ok(None);
        }
        match self.get_code(EPSG_CODE_KEY)? {
            EPSG_TM35FIN => Ok(Some("+proj=utm +zone=35 +ellps=GRS80".to_owned())),
            USER_DEFINED => self.format_user_defined_projection().map(Some),
            value => Err(GeoTiffError::UnsupportedGeoKey {
                key: EPSG_CODE_KEY,
                value,
            }),
        }
    }

    fn format_user_defined_projection(&self) -> Result<String, GeoTiffError> {
        match self.get_code(METHOD_KEY)? {
            LAMBERT_AZIMUTHAL_EQUAL_AREA => Ok(format!(
                "+proj=laea +lat_0={} +lon_0={} +x_0={} +y_0={} +ellps=WGS84",
                self.get_double(CENTER_LATITUDE_KEY)?,
                self.get_double(CENTER_LONGITUDE_KEY)?,
                self.get_double(FALSE_EASTING_KEY)?,
                self.get_double(FALSE_NORTHING_KEY)?,
            )),
            value => Err(GeoTiffError::UnsupportedGeoKey {
                key: METHOD_KEY,
                value,
            }),
        }
    }

    fn get_code(&self, key: u16) -> Result<u16, GeoTiffError> {
        let mut entries = self.directory.chunks_exact(4).skip(1);
        entries
            .find(|entry| entry[0] == key)
            .map(|entry| entry[3])
            .ok_or(GeoTiffError::MissingGeoKey(key))
    }

    fn get_double(&self, key: u16) -> Result<f64, GeoTiffError> {
        let index = usize::from(self.get_code(key)?);
        let value = self.doubles.get(index).copied();
        value.ok_or(GeoTiffError::MissingGeoKey(key))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_geo_keys(entries: &[(u16, u16)], doubles: &[f64]) -> GeoKeys {
        let entries = entries.iter().flat_map(|&(key, value)| [key, 0, 1, value]);
        GeoKeys {
            directory: [1, 1, 0, 0].into_iter().chain(entries).collect(),
            doubles: doubles.to_vec(),
        }
    }

    #[test]
    fn translates_a_user_defined_azimuthal_projection() {
        let codes = [(1024, 1), (3072, 32767), (3075, 10)];
        let indices = [(3082, 2), (3083, 3), (3088, 1), (3089, 0)];
        let geo_keys = create_geo_keys(
            &[&codes[..], &indices].concat(),
            &[52.0, 9.0, 100.0, -200.0],
        );

        assert_eq!(
            geo_keys.to_proj_string().unwrap().unwrap(),
            "+proj=laea +lat_0=52 +lon_0=9 +x_0=100 +y_0=-200 +ellps=WGS84"
        );
    }

    #[test]
    fn names_an_unsupported_epsg_code() {
        let geo_keys = create_geo_keys(&[(1024, 1), (3072, 27700)], &[]);

        assert_eq!(
            geo_keys.to_proj_string().unwrap_err().to_string(),
            "GeoKey 3072 has the unsupported value 27700"
        );
    }
}
