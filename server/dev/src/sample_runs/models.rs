//! Two sample models with the field identities of GFS and IFS.

use std::sync::LazyLock;

use clearspell_grib_writer::parameters::{self, Parameter};
use clearspell_grib_writer::{ECMWF_CENTRE, Grid, NCEP_CENTRE, Period, RunEncoder};
use clearspell_server::coordinates::Position;
use clearspell_server::geocoder::find_time_zone_name;
use jiff::{SignedDuration, Timestamp};
use rayon::prelude::*;

use crate::sample_weather::{SampleWeather, compute_sample_weather};

/// Coarse, so that an unoptimised build generates and ingests the world within seconds.
const GRID: Grid = Grid::global(2.5);
const WAVE_GRID: Grid = Grid::global(1.0);
/// Longer than a sample run serves.
const LAST_WAVE_STEP: u32 = 15;

/// The open sea is where nautical time zones apply.
static IS_SEA: LazyLock<Vec<bool>> = LazyLock::new(|| {
    let is_sea = |(lat, lon)| {
        Position::new(lat, lon)
            .is_ok_and(|position| find_time_zone_name(position).starts_with("Etc/GMT"))
    };
    WAVE_GRID.list_positions().map(is_sea).collect()
});

/// A parameter, and its value in its native unit.
type FieldDefinition = (Parameter, fn(&SampleWeather) -> f64);

const COMMON_FIELDS: &[FieldDefinition] = &[
    (parameters::TEMPERATURE, |weather| {
        weather.temperature_c + 273.15
    }),
    (parameters::DEW_POINT, |weather| {
        weather.dew_point_c + 273.15
    }),
    (parameters::WIND_U, |weather| weather.wind_u_kmh / 3.6),
    (parameters::WIND_V, |weather| weather.wind_v_kmh / 3.6),
];

pub struct SampleModel {
    pub id: &'static str,
    pub name: &'static str,
    pub last_step: u32,
    centre: u16,
    step_hours: u32,
    /// How fast the model's weather systems depart from those of the sample weather.
    position_error_degrees_per_day: f64,
    fields: &'static [FieldDefinition],
    precipitation: Parameter,
    precipitation_units_per_mm: f64,
    has_waves: bool,
}

pub const SAMPLE_MODELS: [SampleModel; 2] = [
    SampleModel {
        id: "gfs",
        name: "Sample GFS",
        last_step: 384,
        centre: NCEP_CENTRE,
        step_hours: 3,
        position_error_degrees_per_day: 0.0,
        fields: &[
            (parameters::GFS_PRESSURE, |weather| {
                weather.pressure_hpa * 100.0
            }),
            (parameters::GFS_GUST, |weather| weather.gust_kmh / 3.6),
            (parameters::GFS_CLOUD, |weather| {
                100.0 * weather.cloud_fraction
            }),
            (parameters::GFS_LOW_CLOUD, |weather| {
                100.0 * weather.cloud_fraction.powi(3)
            }),
            (parameters::GFS_MIDDLE_CLOUD, |weather| {
                60.0 * weather.cloud_fraction
            }),
            (parameters::GFS_VISIBILITY, |weather| weather.visibility_m),
            (parameters::GFS_CAPE, |weather| weather.cape),
        ],
        precipitation: parameters::GFS_PRECIPITATION,
        precipitation_units_per_mm: 1.0,
        has_waves: true,
    },
    SampleModel {
        id: "ifs",
        name: "Sample IFS",
        last_step: 240,
        centre: ECMWF_CENTRE,
        step_hours: 6,
        position_error_degrees_per_day: 0.8,
        fields: &[
            (parameters::IFS_PRESSURE, |weather| {
                weather.pressure_hpa * 100.0
            }),
            (parameters::IFS_GUST, |weather| 1.1 * weather.gust_kmh / 3.6),
            (parameters::IFS_CLOUD, |weather| weather.cloud_fraction),
            (parameters::IFS_CAPE, |weather| weather.cape),
        ],
        precipitation: parameters::IFS_PRECIPITATION,
        precipitation_units_per_mm: 0.001,
        has_waves: false,
    },
];

impl SampleModel {
    /// Returns the content of a GRIB2 file.
    pub fn encode_run(&self, run_at: Timestamp, last_step: u32) -> Vec<u8> {
        let encoder = RunEncoder {
            centre: self.centre,
            run_at,
            grid: GRID,
        };
        let steps = (0..=last_step / self.step_hours)
            .into_par_iter()
            .map(|index| index * self.step_hours);
        let messages: Vec<Vec<u8>> = steps
            .flat_map_iter(|step| self.encode_step(encoder, step))
            .collect();
        messages.concat()
    }

    fn encode_step(&self, encoder: RunEncoder, step: u32) -> Vec<Vec<u8>> {
        let cells: Vec<SampleWeather> = self.sample_grid(encoder, step.into()).collect();
        let mut messages = Vec::new();
        for &(parameter, get_value) in COMMON_FIELDS.iter().chain(self.fields) {
            let values: Vec<f64> = cells.iter().map(get_value).collect();
            messages.push(encoder.encode_message(parameter, Period::Instant(step), &values));
        }
        if step > 0 {
            messages.push(self.encode_precipitation(encoder, step));
        }
        if self.has_waves && step <= LAST_WAVE_STEP {
            messages.push(self.encode_waves(
                RunEncoder {
                    grid: WAVE_GRID,
                    ..encoder
                },
                step,
            ));
        }
        messages
    }

    fn encode_precipitation(&self, encoder: RunEncoder, step: u32) -> Vec<u8> {
        let hour_count = f64::from(self.step_hours);
        let sums: Vec<f64> = self
            .sample_grid(encoder, f64::from(step) - hour_count / 2.0)
            .map(|weather| {
                weather.precipitation_mm_per_hour * hour_count * self.precipitation_units_per_mm
            })
            .collect();
        encoder.encode_message(
            self.precipitation,
            Period::Sum(step - self.step_hours, step),
            &sums,
        )
    }

    fn encode_waves(&self, encoder: RunEncoder, step: u32) -> Vec<u8> {
        let heights: Vec<f64> = self
            .sample_grid(encoder, step.into())
            .zip(IS_SEA.iter())
            .map(|(weather, &is_sea)| {
                if is_sea {
                    weather.wave_height_m
                } else {
                    f64::NAN
                }
            })
            .collect();
        encoder.encode_message(parameters::WAVE_HEIGHT, Period::Instant(step), &heights)
    }

    fn sample_grid(
        &self,
        encoder: RunEncoder,
        lead_hours: f64,
    ) -> impl Iterator<Item = SampleWeather> {
        let time = encoder.run_at + SignedDuration::from_hours(1).mul_f64(lead_hours);
        let lon_offset = self.position_error_degrees_per_day * (1.0 + lead_hours / 24.0);
        encoder
            .grid
            .list_positions()
            .map(move |(lat, lon)| compute_sample_weather(lat, lon + lon_offset, time))
    }
}
