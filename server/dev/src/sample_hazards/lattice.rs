//! Cells of about 400 km that tile the globe. Each has one sample of every kind at any time.

use clearspell_server::coordinates::{Position, wrap_longitude};
use jiff::{SignedDuration, Timestamp};
use rand::rngs::Xoshiro256PlusPlus;
use rand::{RngExt, SeedableRng};

pub const LIFETIME_HOURS: i64 = 12;
const ROW_COUNT: u32 = 50;
const CELL_DEGREES: f64 = 180.0 / ROW_COUNT as f64;
/// The largest offset of a sample from the centre, as a fraction of the cell's size.
const MAX_OFFSET_FRACTION: f64 = 0.35;

pub type Generator = Xoshiro256PlusPlus;

#[derive(Clone, Copy)]
pub enum SampleKind {
    Alert,
    Storm,
    Flood,
    Fire,
    Earthquake,
    Lightning,
}

pub struct Cell {
    pub index: u32,
    pub center: Position,
    width_degrees: f64,
}

/// A sample depends only on its cell, kind and time, so a restart generates it again unchanged.
pub struct Sample {
    pub id: String,
    pub position: Position,
    pub created_at: Timestamp,
    /// For the sample's other properties.
    pub generator: Generator,
}

pub fn list_cells() -> Vec<Cell> {
    let mut cells = Vec::new();
    for row in 0..ROW_COUNT {
        let lat = (f64::from(row) + 0.5) * CELL_DEGREES - 90.0;
        let column_count = (360.0 / CELL_DEGREES * lat.to_radians().cos()).ceil();
        let width_degrees = 360.0 / column_count;
        for column in 0..column_count as u32 {
            cells.push(Cell {
                index: cells.len() as u32,
                center: create_position(lat, f64::from(column) * width_degrees),
                width_degrees,
            });
        }
    }
    cells
}

impl Cell {
    pub fn create_generator(&self, kind: SampleKind, time: Timestamp) -> Generator {
        let seed = time.as_second().cast_unsigned() << 24 | u64::from(self.index) << 8;
        Generator::seed_from_u64(seed | kind as u64)
    }

    /// Lifetimes are staggered, so that each hour replaces only a fraction of the samples.
    pub fn find_sample(&self, kind: SampleKind, hour_start: Timestamp) -> Sample {
        let phase_hours = hour_start.as_duration().as_hours() + i64::from(self.index) + kind as i64;
        let created_at =
            hour_start - SignedDuration::from_hours(phase_hours.rem_euclid(LIFETIME_HOURS));
        let mut generator = self.create_generator(kind, created_at);
        let [lat_offset, lon_offset] = [CELL_DEGREES, self.width_degrees]
            .map(|size| size * generator.random_range(-MAX_OFFSET_FRACTION..MAX_OFFSET_FRACTION));
        Sample {
            id: format!(
                "sample-{}-{}-{}",
                kind as u8,
                self.index,
                created_at.as_second()
            ),
            position: create_position(
                self.center.lat() + lat_offset,
                self.center.lon() + lon_offset,
            ),
            created_at,
            generator,
        }
    }
}

/// Moves the coordinates into range and rounds them to about 100 m.
pub fn create_position(lat: f64, lon: f64) -> Position {
    let [lat, lon] =
        [lat.clamp(-90.0, 90.0), wrap_longitude(lon)].map(|degrees| (degrees * 1e3).round() / 1e3);
    Position::new(lat, lon).expect("the coordinates are in range")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_position_has_a_sample_within_500_km() {
        let samples: Vec<Sample> = list_cells()
            .iter()
            .map(|cell| cell.find_sample(SampleKind::Storm, Timestamp::UNIX_EPOCH))
            .collect();

        for lat in (-90..=90).step_by(9) {
            for lon in (-180..=180).step_by(15) {
                let position = create_position(lat.into(), lon.into());
                assert!(
                    samples
                        .iter()
                        .any(|sample| sample.position.compute_distance_km(position) < 500.0),
                    "{position:?}"
                );
            }
        }
    }
}
