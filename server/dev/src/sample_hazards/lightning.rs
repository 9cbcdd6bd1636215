//! Strikes as GeoJSON. They follow the heaviest radar echo of each cell, and are frequent only
//! where the sample forecast has a thunderstorm.

use clearspell_server::coordinates::Position;
use jiff::{SignedDuration, Timestamp};
use rand::RngExt;
use rayon::prelude::*;

use super::lattice::{Cell, SampleKind, create_position};
use crate::sample_radar::find_heaviest_echo;
use crate::sample_weather::{DRIFT_DEGREES_PER_DAY, compute_sample_weather};

const FILE_PERIOD: SignedDuration = SignedDuration::from_mins(10);
const FILES_PER_HOUR: i32 = 6;
const THUNDERSTORM_STRIKES_PER_FILE: usize = 10;
const SHOWER_STRIKES_PER_FILE: usize = 1;
const MAX_SCATTER_DEGREES: f64 = 0.07;

struct StrikeSource<'a> {
    cell: &'a Cell,
    /// The echo's position at `located_at`.
    position: Position,
    located_at: Timestamp,
    strike_count: usize,
}

/// The files of the hour, in time order. Ingestion stores each strike once its time has come.
pub fn create_strike_files(cells: &[Cell], hour_start: Timestamp) -> Vec<String> {
    let sources: Vec<StrikeSource> = cells
        .par_iter()
        .map(|cell| StrikeSource::new(cell, hour_start + SignedDuration::from_mins(30)))
        .collect();
    (0..FILES_PER_HOUR)
        .map(|file_index| {
            let features: Vec<String> = sources
                .iter()
                .flat_map(|source| source.create_features(hour_start + FILE_PERIOD * file_index))
                .collect();
            format!(
                r#"{{"type":"FeatureCollection","features":[{}]}}"#,
                features.join(",")
            )
        })
        .collect()
}

impl<'a> StrikeSource<'a> {
    fn new(cell: &'a Cell, located_at: Timestamp) -> Self {
        let (lat, lon) = find_heaviest_echo(cell.center, located_at);
        Self {
            cell,
            position: create_position(lat, lon),
            located_at,
            strike_count: if compute_sample_weather(lat, lon, located_at).is_thunderstorm() {
                THUNDERSTORM_STRIKES_PER_FILE
            } else {
                SHOWER_STRIKES_PER_FILE
            },
        }
    }

    fn create_features(&self, period_start: Timestamp) -> impl Iterator<Item = String> {
        let mut generator = self
            .cell
            .create_generator(SampleKind::Lightning, period_start);
        (0..self.strike_count).map(move |_| {
            let time = period_start
                + SignedDuration::from_secs(generator.random_range(0..FILE_PERIOD.as_secs()));
            let drift_days = time.duration_since(self.located_at).as_secs_f64() / 86_400.0;
            let [lat, lon] = [
                self.position.lat(),
                self.position.lon() + DRIFT_DEGREES_PER_DAY * drift_days,
            ]
            .map(|degrees| degrees + generator.random_range(-MAX_SCATTER_DEGREES..MAX_SCATTER_DEGREES));
            let position = create_position(lat, lon);
            format!(
                r#"{{"type":"Feature","geometry":{{"type":"Point","coordinates":[{},{}]}},"properties":{{"observed":"{time}"}}}}"#,
                position.lon(),
                position.lat()
            )
        })
    }
}
