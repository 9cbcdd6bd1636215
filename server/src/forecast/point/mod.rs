//! The hourly and daily forecast of a site, derived from one cell of a stored run.

mod cell_selection;
mod condition;
mod daily;
mod hourly;
mod interpolation;
mod rounding;

use jiff::tz::TimeZone;

use self::cell_selection::{Cell, select_cell};
pub use self::daily::DailyForecast;
pub use self::hourly::HourlyForecast;
use self::interpolation::{hold_values, interpolate_values};
use super::epoch_hour::EpochHour;
use super::store::{ModelRun, StoreError};
use super::variable::{MIN_WET_RATE, Variable};
use crate::coordinates::Position;
use crate::geocoder::find_time_zone_name;

const LAPSE_RATE_KELVIN_PER_METRE: f32 = 0.0065;
/// The lowest rain probability of a step in which the cell itself has precipitation.
const MIN_WET_CELL_PROBABILITY: f32 = 50.0;

pub struct PointForecast {
    pub time_zone_name: &'static str,
    pub has_thunderstorm_data: bool,
    pub hourly: Vec<HourlyForecast>,
    pub daily: Vec<DailyForecast>,
}

/// The inputs of a site's hourly records. Each vector has one value for each hour.
struct HourlySeries {
    first_hour: EpochHour,
    position: Position,
    elevation_m: f32,
    temperature_correction: f32,
    rain_probabilities: Vec<f32>,
    /// In the order of `Variable::SERIES`.
    variables: Vec<Vec<f32>>,
}

impl HourlySeries {
    fn get_values(&self, variable: Variable) -> &[f32] {
        &self.variables[variable as usize]
    }
}

/// Returns `None` if `position` is outside the grid of `run`. Blocks.
pub fn compute_point_forecast(
    run: &ModelRun,
    position: Position,
    site_elevation_m: Option<f32>,
) -> Result<Option<PointForecast>, StoreError> {
    let Some(cell) = select_cell(
        &run.manifest.series.grid,
        &run.terrain,
        position,
        site_elevation_m,
    ) else {
        return Ok(None);
    };
    let series = read_hourly_series(run, cell, position, site_elevation_m)?;
    let hourly: Vec<HourlyForecast> = (0..series.rain_probabilities.len())
        .map(|hour_index| hourly::create_hourly_forecast(&series, hour_index))
        .collect();
    let (time_zone_name, time_zone) = find_time_zone(position);
    Ok(Some(PointForecast {
        time_zone_name,
        has_thunderstorm_data: series
            .get_values(Variable::Cape)
            .iter()
            .any(|cape| !cape.is_nan()),
        daily: daily::summarize_days(&hourly, &time_zone),
        hourly,
    }))
}

fn read_hourly_series(
    run: &ModelRun,
    cell: Cell,
    position: Position,
    site_elevation_m: Option<f32>,
) -> Result<HourlySeries, StoreError> {
    let step_hours = &run.manifest.series.hours;
    let step_values = run.read_cell_series(cell.row, cell.column)?;
    let probabilities = compute_rain_probabilities(
        &step_values[Variable::WetFraction as usize],
        &step_values[Variable::Precipitation as usize],
    );
    let variables = Variable::SERIES
        .iter()
        .zip(&step_values)
        .map(|(variable, values)| {
            if run.manifest.interval_variables.contains(variable) {
                hold_values(step_hours, values)
            } else {
                interpolate_values(step_hours, values)
            }
        });
    Ok(HourlySeries {
        first_hour: step_hours[0],
        position,
        elevation_m: site_elevation_m.or(cell.elevation_m).unwrap_or(0.0),
        temperature_correction: LAPSE_RATE_KELVIN_PER_METRE
            * cell.compute_height_above(site_elevation_m),
        rain_probabilities: hold_values(step_hours, &probabilities),
        variables: variables.collect(),
    })
}

/// For each step, the mean wet fraction of that step and the adjacent ones.
fn compute_rain_probabilities(wet_fractions: &[f32], rates: &[f32]) -> Vec<f32> {
    let probabilities = rates.iter().enumerate().map(|(step_index, &rate)| {
        let adjacent_steps = step_index.saturating_sub(1)..wet_fractions.len().min(step_index + 2);
        let fractions = wet_fractions[adjacent_steps]
            .iter()
            .filter(|fraction| !fraction.is_nan());
        let mean = fractions.clone().sum::<f32>() / fractions.count() as f32;
        match rate {
            MIN_WET_RATE.. => mean.max(MIN_WET_CELL_PROBABILITY),
            0.0.. => mean,
            _ => f32::NAN,
        }
    });
    probabilities.collect()
}

/// The boundary data can name a zone that is newer than the bundled rules; days are then in UTC.
fn find_time_zone(position: Position) -> (&'static str, TimeZone) {
    let name = find_time_zone_name(position);
    TimeZone::get(name).map_or(("UTC", TimeZone::UTC), |time_zone| (name, time_zone))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rain_probability_averages_adjacent_steps() {
        assert_eq!(
            compute_rain_probabilities(&[0.0, 30.0, 60.0], &[0.0; 3]),
            [15.0, 30.0, 45.0]
        );
    }

    #[test]
    fn rain_probability_is_at_least_50_in_a_wet_cell() {
        assert_eq!(compute_rain_probabilities(&[2.0], &[0.1]), [50.0]);
    }

    #[test]
    fn rain_probability_is_unknown_without_precipitation() {
        assert!(compute_rain_probabilities(&[0.0, f32::NAN], &[0.0, f32::NAN])[1].is_nan());
    }
}
