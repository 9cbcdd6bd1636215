//! Validated geographic coordinates, in degrees on WGS 84.

mod bounding_box;

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

pub use bounding_box::BoundingBox;

pub const EARTH_RADIUS_KM: f64 = 6371.0088;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum CoordinateError {
    #[error("lat must be between -90 and 90, got {0}")]
    Latitude(f64),
    #[error("lon must be between -180 and 180, got {0}")]
    Longitude(f64),
    #[error("bbox must be four numbers, west,south,east,north, got {0:?}")]
    BoundingBoxFormat(String),
    #[error("bbox south must not exceed north, got south {south} and north {north}")]
    BoundingBoxOrder { south: f64, north: f64 },
}

/// A point whose coordinates are finite and in range.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, IntoParams, ToSchema)]
#[serde(try_from = "UncheckedPosition")]
#[into_params(parameter_in = Query)]
pub struct Position {
    /// Degrees north.
    #[param(minimum = -90, maximum = 90)]
    #[schema(minimum = -90, maximum = 90)]
    lat: f64,
    /// Degrees east.
    #[param(minimum = -180, maximum = 180)]
    #[schema(minimum = -180, maximum = 180)]
    lon: f64,
}

#[derive(Deserialize)]
struct UncheckedPosition {
    lat: f64,
    lon: f64,
}

impl TryFrom<UncheckedPosition> for Position {
    type Error = CoordinateError;

    fn try_from(position: UncheckedPosition) -> Result<Self, Self::Error> {
        Self::new(position.lat, position.lon)
    }
}

impl Position {
    pub fn new(lat: f64, lon: f64) -> Result<Self, CoordinateError> {
        if !(-90.0..=90.0).contains(&lat) {
            return Err(CoordinateError::Latitude(lat));
        }
        if !(-180.0..=180.0).contains(&lon) {
            return Err(CoordinateError::Longitude(lon));
        }
        Ok(Self { lat, lon })
    }

    pub fn lat(self) -> f64 {
        self.lat
    }

    pub fn lon(self) -> f64 {
        self.lon
    }

    pub fn to_point(self) -> geo::Point {
        geo::Point::new(self.lon, self.lat)
    }

    /// Cartesian coordinates on the unit sphere, where a nearest-neighbour search needs no special
    /// case for the antimeridian or the poles.
    pub fn to_unit_vector(self) -> [f64; 3] {
        let (lat_sin, lat_cos) = self.lat.to_radians().sin_cos();
        let (lon_sin, lon_cos) = self.lon.to_radians().sin_cos();
        [lat_cos * lon_cos, lat_cos * lon_sin, lat_sin]
    }

    pub fn compute_distance_km(self, other: Self) -> f64 {
        use geo::Distance;

        geo::HaversineMeasure::new(EARTH_RADIUS_KM).distance(self.to_point(), other.to_point())
    }
}

/// Maps any longitude into [-180, 180).
pub fn wrap_longitude(lon: f64) -> f64 {
    (lon + 180.0).rem_euclid(360.0) - 180.0
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rejects_nan() {
        assert!(Position::new(f64::NAN, 0.0).is_err());
    }

    #[test]
    fn computes_distance_across_the_antimeridian() {
        let west = Position::new(0.0, 179.5).unwrap();
        let east = Position::new(0.0, -179.5).unwrap();

        assert_eq!(west.compute_distance_km(east).round(), 111.0);
    }

    #[test]
    fn wraps_longitude_above_180() {
        assert_eq!(wrap_longitude(350.0), -10.0);
    }
}
