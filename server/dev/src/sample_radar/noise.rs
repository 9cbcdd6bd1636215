//! Fractal value noise that drifts with the sample weather.

use clearspell_server::grid::Interpolate;

use crate::sample_weather::DRIFT_DEGREES_PER_DAY;

/// Lattice points around the equator, amplitude, and northward drift in degrees per day. The
/// different drifts make showers change shape. The sum has a standard deviation of about 1.
const OCTAVES: [(u32, f32, f64); 5] = [
    (400, 1.2, 2.0),
    (900, 1.4, 2.6),
    (1900, 0.95, 1.6),
    (3900, 0.6, 2.4),
    (7700, 0.4, 2.0),
];
/// Makes showers round at about 40° of latitude.
const LATITUDE_STRETCH: f64 = 1.3;

/// The two lattice indices around a coordinate, and the weight of the second.
type LatticeSpan = ([u32; 2], f32);

struct Octave {
    amplitude: f32,
    columns: Vec<LatticeSpan>,
    rows: Vec<LatticeSpan>,
}

pub struct Noise(Vec<Octave>);

impl Noise {
    /// Omits the octaves that are finer than `cell_degrees`, which would flicker.
    pub fn new(lats: &[f64], lons: &[f64], cell_degrees: f64, days: f64) -> Self {
        let octaves = OCTAVES
            .into_iter()
            .filter_map(|(period, amplitude, north_drift)| {
                let columns = lons.iter().map(|lon| lon - DRIFT_DEGREES_PER_DAY * days);
                let rows = lats
                    .iter()
                    .map(|lat| (lat - north_drift * days) * LATITUDE_STRETCH);
                (f64::from(period) * cell_degrees < 360.0).then(|| Octave {
                    amplitude,
                    columns: columns.map(|angle| find_span(angle, period)).collect(),
                    rows: rows.map(|angle| find_span(angle, period)).collect(),
                })
            });
        Self(octaves.collect())
    }

    pub fn get_value(&self, column: usize, row: usize) -> f32 {
        let mut sum = 0.0;
        for octave in &self.0 {
            let ([left, right], x_weight) = octave.columns[column];
            let ([bottom, top], y_weight) = octave.rows[row];
            let lower = hash_point(left, bottom).interpolate(hash_point(right, bottom), x_weight);
            let upper = hash_point(left, top).interpolate(hash_point(right, top), x_weight);
            sum += octave.amplitude * lower.interpolate(upper, y_weight);
        }
        sum
    }
}

fn find_span(angle: f64, period: u32) -> LatticeSpan {
    let coordinate = angle.rem_euclid(360.0) / 360.0 * f64::from(period);
    let (index, fraction) = (coordinate as u32, coordinate.fract() as f32);
    (
        [index % period, (index + 1) % period],
        fraction * fraction * (3.0 - 2.0 * fraction),
    )
}

/// Uniform from -1 to 1.
fn hash_point(x: u32, y: u32) -> f32 {
    let hash = x.wrapping_mul(0x9E37_79B1) ^ y.wrapping_mul(0x85EB_CA77);
    let hash = (hash ^ (hash >> 15)).wrapping_mul(0xC2B2_AE3D);
    hash.cast_signed() as f32 / i32::MAX as f32
}
