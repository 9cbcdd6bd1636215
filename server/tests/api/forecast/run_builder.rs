use clearspell_grib_writer::parameters::{Parameter, TEMPERATURE};
use clearspell_grib_writer::{Grid, NCEP_CENTRE, Period, RunEncoder};

pub const ZERO_CELSIUS_IN_KELVIN: f64 = 273.15;
/// The temperature at 850 hPa, which no forecast uses.
pub const UPPER_AIR_TEMPERATURE: Parameter = Parameter::new([0, 0, 0], 100, 85_000, 2);

/// A GRIB2 file on a grid of 3 by 3 cells of 0.25°, by default from NCEP and around Lisbon.
pub struct RunBuilder {
    encoder: RunEncoder,
    content: Vec<u8>,
}

impl RunBuilder {
    pub fn new(run_at: &str) -> Self {
        Self {
            encoder: RunEncoder {
                centre: NCEP_CENTRE,
                run_at: run_at.parse().unwrap(),
                grid: create_grid(38.75, -9.25),
            },
            content: Vec::new(),
        }
    }

    pub fn with_centre(mut self, centre: u16) -> Self {
        self.encoder.centre = centre;
        self
    }

    pub fn with_middle_cell(mut self, lat: f64, lon: f64) -> Self {
        self.encoder.grid = create_grid(lat, lon);
        self
    }

    /// Every row has `column_values`, from west to east.
    pub fn add_columns(
        mut self,
        parameter: Parameter,
        period: Period,
        column_values: [f64; 3],
    ) -> Self {
        let message = self
            .encoder
            .encode_message(parameter, period, &column_values.repeat(3));
        self.content.extend(message);
        self
    }

    pub fn add_field(self, parameter: Parameter, period: Period, value: f64) -> Self {
        self.add_columns(parameter, period, [value; 3])
    }

    pub fn add_fields(
        self,
        parameter: Parameter,
        values: impl IntoIterator<Item = (Period, f64)>,
    ) -> Self {
        values.into_iter().fold(self, |run, (period, value)| {
            run.add_field(parameter, period, value)
        })
    }

    pub fn add_temperature(self, steps: impl IntoIterator<Item = u32>, temperature_c: f64) -> Self {
        let kelvin = temperature_c + ZERO_CELSIUS_IN_KELVIN;
        let values = steps
            .into_iter()
            .map(|step| (Period::Instant(step), kelvin));
        self.add_fields(TEMPERATURE, values)
    }

    pub fn into_bytes(self) -> Vec<u8> {
        self.content
    }
}

fn create_grid(middle_lat: f64, middle_lon: f64) -> Grid {
    let spacing = 0.25;
    Grid {
        north: middle_lat + spacing,
        west: middle_lon - spacing,
        spacing,
        row_count: 3,
        column_count: 3,
    }
}
