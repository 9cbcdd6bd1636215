//! Writes GRIB2 messages with the identities and units of GFS and IFS.

pub mod parameters;

use std::borrow::Cow;

use grib::encoder::{EncodingMethod, GpvEncoder, SimplePackingStrategy, WriteGrib2PointValues};
use jiff::tz::Offset;
use jiff::{SignedDuration, Timestamp};

use self::parameters::Parameter;

pub const NCEP_CENTRE: u16 = 7;
pub const ECMWF_CENTRE: u16 = 98;
const HOUR_UNIT: u8 = 1;

/// Rows run north to south and columns west to east. Angles are in degrees.
#[derive(Clone, Copy)]
pub struct Grid {
    pub north: f64,
    pub west: f64,
    pub spacing: f64,
    pub row_count: u32,
    pub column_count: u32,
}

impl Grid {
    pub const fn global(spacing: f64) -> Self {
        Self {
            north: 90.0,
            west: -180.0,
            spacing,
            row_count: (180.0 / spacing) as u32 + 1,
            column_count: (360.0 / spacing) as u32,
        }
    }

    /// The latitude and longitude of each cell, in the order of its values.
    pub fn list_positions(self) -> impl Iterator<Item = (f64, f64)> {
        (0..self.row_count * self.column_count).map(move |index| self.get_position(index))
    }

    fn get_position(self, index: u32) -> (f64, f64) {
        (
            self.north - f64::from(index / self.column_count) * self.spacing,
            self.west + f64::from(index % self.column_count) * self.spacing,
        )
    }
}

/// Lead times in hours: an instant, or the start and end of a window.
#[derive(Clone, Copy)]
pub enum Period {
    Instant(u32),
    Mean(u32, u32),
    Sum(u32, u32),
    Maximum(u32, u32),
}

#[derive(Clone, Copy)]
pub struct RunEncoder {
    pub centre: u16,
    pub run_at: Timestamp,
    pub grid: Grid,
}

impl RunEncoder {
    /// `values` are in the parameter's native unit. NaN is written as a missing point.
    pub fn encode_message(&self, parameter: Parameter, period: Period, values: &[f64]) -> Vec<u8> {
        let identification = [
            &self.centre.to_be_bytes()[..],
            &[0, 0, 2, 1, 1],
            &self.encode_time(0),
            &[0, 1],
        ];
        let body = [
            encode_section(1, &identification),
            self.encode_grid_section(),
            self.encode_product_section(parameter, period),
            self.encode_data_sections(parameter, values),
            b"7777".to_vec(),
        ]
        .concat();
        let length = 16 + body.len() as u64;
        [
            b"GRIB",
            &[0, 0, parameter.code[0], 2][..],
            &length.to_be_bytes(),
            &body,
        ]
        .concat()
    }

    fn encode_time(&self, lead_hours: u32) -> Vec<u8> {
        let time =
            Offset::UTC.to_datetime(self.run_at + SignedDuration::from_hours(lead_hours.into()));
        let parts = [
            time.month(),
            time.day(),
            time.hour(),
            time.minute(),
            time.second(),
        ];
        [
            &time.year().to_be_bytes()[..],
            &parts.map(i8::cast_unsigned),
        ]
        .concat()
    }

    /// Template 3.0.
    fn encode_grid_section(&self) -> Vec<u8> {
        let grid = self.grid;
        let point_count = grid.row_count * grid.column_count;
        let (south, east) = grid.get_position(point_count - 1);
        let spherical_earth = [&[6][..], &[0; 15]].concat();
        let encode_corner =
            |lat: f64, lon: f64| [lat, lon.rem_euclid(360.0)].map(encode_angle).concat();
        encode_section(
            3,
            &[
                &[0],
                &point_count.to_be_bytes(),
                &[0; 4],
                &spherical_earth,
                &grid.column_count.to_be_bytes(),
                &grid.row_count.to_be_bytes(),
                &[0; 8],
                &encode_corner(grid.north, grid.west),
                &[48],
                &encode_corner(south, east),
                &encode_angle(grid.spacing).repeat(2),
                &[0],
            ],
        )
    }

    /// Template 4.0 or 4.8.
    fn encode_product_section(&self, parameter: Parameter, period: Period) -> Vec<u8> {
        let (template, start, window) = match period {
            Period::Instant(step) => (0, step, Vec::new()),
            Period::Mean(start, end) => (8, start, self.encode_window(0, start, end)),
            Period::Sum(start, end) => (8, start, self.encode_window(1, start, end)),
            Period::Maximum(start, end) => (8, start, self.encode_window(2, start, end)),
        };
        encode_section(
            4,
            &[
                &[0, 0, 0, template],
                &parameter.code[1..],
                &[2, 0, 0, 0, 0, 0, HOUR_UNIT],
                &start.to_be_bytes(),
                &[parameter.surface_type, 0],
                &parameter.level.to_be_bytes(),
                &[255; 6],
                &window,
            ],
        )
    }

    fn encode_window(&self, process: u8, start: u32, end: u32) -> Vec<u8> {
        [
            &self.encode_time(end)[..],
            &[1, 0, 0, 0, 0, process, 2, HOUR_UNIT],
            &(end - start).to_be_bytes(),
            &[255, 0, 0, 0, 0],
        ]
        .concat()
    }

    fn encode_data_sections(&self, parameter: Parameter, values: &[f64]) -> Vec<u8> {
        let precision = SimplePackingStrategy::Decimal(parameter.decimal_count);
        // With complex packing, grib 0.20 truncates a group length increment above 255.
        let method = EncodingMethod::SimplePacking(precision);
        let encoder = GpvEncoder::new(Cow::Borrowed(values), method);
        let mut sections = vec![0; encoder.data_sections_len()];
        encoder
            .write_data_sections(&mut sections)
            .expect("the buffer has the length that the encoder asked for");
        sections
    }
}

fn encode_section(number: u8, parts: &[&[u8]]) -> Vec<u8> {
    let content = parts.concat();
    [
        &(5 + content.len() as u32).to_be_bytes()[..],
        &[number],
        &content,
    ]
    .concat()
}

/// Microdegrees, as a sign bit and a magnitude.
fn encode_angle(degrees: f64) -> [u8; 4] {
    ((degrees.abs() * 1e6).round() as u32 | (u32::from(degrees < 0.0) << 31)).to_be_bytes()
}
