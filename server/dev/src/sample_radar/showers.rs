//! Radar echoes for the sample weather: its precipitation broken into cells, and a few isolated
//! showers elsewhere, too small to change a forecast.

use clearspell_server::coordinates::Position;
use clearspell_server::grid::{Image, ProjectionError, RasterExtent, RasterGeometry};
use clearspell_server::radar::MAX_SNOW_TEMPERATURE;
use jiff::Timestamp;

use super::noise::Noise;
use crate::sample_weather::compute_sample_weather;

const FINEST_CELL_DEGREES: f64 = 0.02;
/// The sample weather is smooth and slow to compute, so it is interpolated between such cells.
const CELLS_PER_NODE: usize = 8;
/// The standard deviation of the logarithm of the rate, around the forecast.
const RATE_VARIABILITY: f32 = 0.8;
/// The noise above which an isolated shower forms under a clear sky, and its drop under overcast.
const SHOWER_THRESHOLD: f32 = 1.9;
const OVERCAST_THRESHOLD_DROP: f32 = 0.5;
const SHOWER_MM_PER_HOUR: f32 = 9.0;

pub const WORLD: Area = Area {
    level: 0,
    first_column: 0,
    first_row: 0,
    width: 18_000,
    height: 9000,
};

/// A rectangle of the world's cells at one level. It can extend beyond the world's edges.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct Area {
    pub level: u32,
    pub first_column: i32,
    pub first_row: i32,
    pub width: usize,
    pub height: usize,
}

pub struct Conditions {
    area: Area,
    time: Timestamp,
    /// Precipitation rate, cloud fraction and temperature.
    nodes: Image<[f32; 3]>,
}

impl Area {
    /// The area's size, centred on latitude and longitude 0.
    pub fn create_centered_geometry(self) -> Result<RasterGeometry, ProjectionError> {
        RasterGeometry::new(RasterExtent {
            projection: None,
            west: -self.cell_degrees() * self.width as f64 / 2.0,
            north: self.cell_degrees() * self.height as f64 / 2.0,
            cell_width: self.cell_degrees(),
            cell_height: self.cell_degrees(),
            column_count: self.width,
            row_count: self.height,
        })
    }

    pub fn compute_conditions(self, time: Timestamp) -> Conditions {
        let [width, height] = [self.width, self.height].map(|length| length / CELLS_PER_NODE + 2);
        let nodes = Image::from_fn(width, height, |column, row| {
            let lat = self.get_latitude(row * CELLS_PER_NODE);
            let weather =
                compute_sample_weather(lat, self.get_longitude(column * CELLS_PER_NODE), time);
            [
                weather.precipitation_mm_per_hour,
                weather.cloud_fraction,
                weather.temperature_c,
            ]
            .map(|value| value as f32)
        });
        Conditions {
            area: self,
            time,
            nodes,
        }
    }

    fn cell_degrees(self) -> f64 {
        FINEST_CELL_DEGREES * f64::from(1 << self.level)
    }

    fn get_latitude(self, row: usize) -> f64 {
        90.0 - (f64::from(self.first_row) + row as f64 + 0.5) * self.cell_degrees()
    }

    fn get_longitude(self, column: usize) -> f64 {
        (f64::from(self.first_column) + column as f64 + 0.5) * self.cell_degrees() - 180.0
    }
}

impl Conditions {
    pub fn compute_rates(&self) -> Image<f32> {
        let area = self.area;
        let lats: Vec<f64> = (0..area.height).map(|row| area.get_latitude(row)).collect();
        let lons: Vec<f64> = (0..area.width)
            .map(|column| area.get_longitude(column))
            .collect();
        let noise = Noise::new(
            &lats,
            &lons,
            area.cell_degrees(),
            self.time.as_second() as f64 / 86_400.0,
        );
        Image::from_fn(area.width, area.height, |column, row| {
            let [forecast_rate, cloud_fraction, _] = self.interpolate_nodes(column, row);
            let anomaly = noise.get_value(column, row);
            // A log-normal factor with a mean of 1.
            let factor = (RATE_VARIABILITY * (anomaly - RATE_VARIABILITY / 2.0)).exp();
            let excess =
                (anomaly - SHOWER_THRESHOLD + OVERCAST_THRESHOLD_DROP * cloud_fraction).max(0.0);
            forecast_rate * factor + SHOWER_MM_PER_HOUR * excess * excess
        })
    }

    pub fn is_snow(&self, column: usize, row: usize) -> bool {
        let [_, _, temperature] = self.interpolate_nodes(column, row);
        temperature < MAX_SNOW_TEMPERATURE
    }

    fn interpolate_nodes(&self, column: usize, row: usize) -> [f32; 3] {
        let to_coordinate = |index: usize| index as f32 / CELLS_PER_NODE as f32 + 0.5;
        self.nodes.sample(to_coordinate(column), to_coordinate(row))
    }
}

/// The latitude and longitude of the highest rate within about 1.3° of `center`.
pub fn find_heaviest_echo(center: Position, time: Timestamp) -> (f64, f64) {
    const SIDE_LENGTH: usize = 16;
    let mut area = Area {
        level: 3,
        width: SIDE_LENGTH,
        height: SIDE_LENGTH,
        ..WORLD
    };
    [area.first_column, area.first_row] = [center.lon() + 180.0, 90.0 - center.lat()]
        .map(|degrees| (degrees / area.cell_degrees()) as i32 - SIDE_LENGTH as i32 / 2);
    let rates = area.compute_conditions(time).compute_rates();
    let peak_index = (0..rates.values().len())
        .max_by(|&first, &second| rates.values()[first].total_cmp(&rates.values()[second]))
        .unwrap_or_default();
    (
        area.get_latitude(peak_index / SIDE_LENGTH),
        area.get_longitude(peak_index % SIDE_LENGTH),
    )
}
