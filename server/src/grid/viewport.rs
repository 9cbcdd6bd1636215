//! The positions of a square of pixels on a Web Mercator map.

use std::ops::RangeInclusive;

use super::projection::KM_PER_DEGREE;
use crate::coordinates::{BoundingBox, Position};

const MAX_LATITUDE: f64 = 85.0511;
/// On a phone that shows the box, the points are then a few pixels apart.
const BOX_SIZE: usize = 128;

/// Both axes are in degrees at the equator: x is the longitude, and y runs from 180 to -180.
#[derive(Clone, Copy, Debug)]
pub struct Viewport {
    left: f64,
    top: f64,
    pixel_width: f64,
    pixel_height: f64,
    size: usize,
}

impl Viewport {
    pub fn from_tile(zoom: u32, column: u32, row: u32, size: usize) -> Self {
        let tile_span = 360.0 / f64::from(1_u32 << zoom);
        Self {
            left: -180.0 + f64::from(column) * tile_span,
            top: 180.0 - f64::from(row) * tile_span,
            pixel_width: tile_span / size as f64,
            pixel_height: tile_span / size as f64,
            size,
        }
    }

    /// One pixel without extent.
    pub fn from_position(position: Position) -> Self {
        Self {
            left: position.lon(),
            top: project_latitude(position.lat()),
            pixel_width: 0.0,
            pixel_height: 0.0,
            size: 1,
        }
    }

    /// Points at which to test a box for data: one viewport, or two across the antimeridian.
    pub fn cover_box(bbox: BoundingBox) -> impl Iterator<Item = Self> {
        let [top, bottom] = [bbox.north, bbox.south]
            .map(|lat| project_latitude(lat.clamp(-MAX_LATITUDE, MAX_LATITUDE)));
        let create_viewport = move |longitudes: RangeInclusive<f64>| Self {
            left: *longitudes.start(),
            top,
            pixel_width: (longitudes.end() - longitudes.start()) / BOX_SIZE as f64,
            pixel_height: (top - bottom) / BOX_SIZE as f64,
            size: BOX_SIZE,
        };
        bbox.longitude_ranges().into_iter().map(create_viewport)
    }

    /// The number of pixels along each side.
    pub fn size(&self) -> usize {
        self.size
    }

    /// `x` is a continuous pixel coordinate.
    pub fn get_longitude(&self, x: f32) -> f64 {
        (self.left + f64::from(x) * self.pixel_width).min(180.0)
    }

    /// `y` is a continuous pixel coordinate.
    pub fn get_latitude(&self, y: f32) -> f64 {
        let projected = self.top - f64::from(y) * self.pixel_height;
        projected.to_radians().sinh().atan().to_degrees()
    }

    /// The longer side of a pixel, if it were at `lat`.
    pub fn get_pixel_size_km(&self, lat: f64) -> f32 {
        (self.pixel_width.max(self.pixel_height) * KM_PER_DEGREE * lat.to_radians().cos()) as f32
    }
}

fn project_latitude(lat: f64) -> f64 {
    lat.to_radians().tan().asinh().to_degrees()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn locates_the_corner_of_a_tile() {
        let viewport = Viewport::from_tile(2, 3, 1, 256);

        assert_eq!(viewport.get_longitude(256.0), 180.0);
        assert!((viewport.get_latitude(0.0) - 66.51326).abs() < 1e-5);
    }
}
