use std::ops::RangeInclusive;
use std::str::FromStr;

use serde::Deserialize;

use super::{CoordinateError, Position};

/// Written as `west,south,east,north`. It crosses the antimeridian when `west` exceeds `east`.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(try_from = "String")]
pub struct BoundingBox {
    pub west: f64,
    pub south: f64,
    pub east: f64,
    pub north: f64,
}

impl BoundingBox {
    pub const WORLD: Self = Self {
        west: -180.0,
        south: -90.0,
        east: 180.0,
        north: 90.0,
    };

    /// One range, or two when the box crosses the antimeridian.
    pub fn longitude_ranges(self) -> Vec<RangeInclusive<f64>> {
        if self.west <= self.east {
            vec![self.west..=self.east]
        } else {
            vec![self.west..=180.0, -180.0..=self.east]
        }
    }

    /// The longer side.
    pub fn span_degrees(self) -> f64 {
        let ranges = self.longitude_ranges();
        let width: f64 = ranges.iter().map(|range| range.end() - range.start()).sum();
        width.max(self.north - self.south)
    }

    /// The only point of a box of zero size.
    pub fn to_position(self) -> Option<Position> {
        let position = Position::new(self.south, self.west).ok()?;
        (Self::from(position) == self).then_some(position)
    }

    pub fn contains(self, position: Position) -> bool {
        (self.south..=self.north).contains(&position.lat())
            && self
                .longitude_ranges()
                .iter()
                .any(|range| range.contains(&position.lon()))
    }

    pub fn intersects(self, other: Self) -> bool {
        self.south <= other.north
            && other.south <= self.north
            && itertools::iproduct!(self.longitude_ranges(), other.longitude_ranges()).any(
                |(first, second)| first.start() <= second.end() && second.start() <= first.end(),
            )
    }
}

impl From<Position> for BoundingBox {
    fn from(position: Position) -> Self {
        Self {
            west: position.lon(),
            south: position.lat(),
            east: position.lon(),
            north: position.lat(),
        }
    }
}

impl FromStr for BoundingBox {
    type Err = CoordinateError;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let numbers: Result<Vec<f64>, _> =
            text.split(',').map(|part| part.trim().parse()).collect();
        let Ok(&[west, south, east, north]) = numbers.as_deref() else {
            return Err(CoordinateError::BoundingBoxFormat(text.to_owned()));
        };
        Position::new(south, west)?;
        Position::new(north, east)?;
        if south > north {
            return Err(CoordinateError::BoundingBoxOrder { south, north });
        }
        Ok(Self {
            west,
            south,
            east,
            north,
        })
    }
}

impl TryFrom<String> for BoundingBox {
    type Error = CoordinateError;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_box(text: &str) -> BoundingBox {
        text.parse().unwrap()
    }

    #[test]
    fn box_across_the_antimeridian_contains_only_its_own_side() {
        let fiji = parse_box("175,-20,-175,-15");

        assert!(fiji.contains(Position::new(-17.0, -179.0).unwrap()));
        assert!(!fiji.contains(Position::new(-17.0, 0.0).unwrap()));
    }

    #[test]
    fn boxes_intersect_across_the_antimeridian() {
        assert!(parse_box("175,-20,-175,-15").intersects(parse_box("-178,-18,-170,0")));
    }

    #[test]
    fn rejects_south_above_north() {
        assert_eq!(
            "0,10,1,5".parse::<BoundingBox>(),
            Err(CoordinateError::BoundingBoxOrder {
                south: 10.0,
                north: 5.0
            })
        );
    }
}
