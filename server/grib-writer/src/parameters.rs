//! Parameters in their native units: K, Pa, m/s, m, mm and percent unless stated.

#[derive(Clone, Copy)]
pub struct Parameter {
    /// Discipline, category and number.
    pub code: [u8; 3],
    pub surface_type: u8,
    pub level: u32,
    /// The decimal digits that packing keeps.
    pub decimal_count: i16,
}

impl Parameter {
    pub const fn new(code: [u8; 3], surface_type: u8, level: u32, decimal_count: i16) -> Self {
        Self {
            code,
            surface_type,
            level,
            decimal_count,
        }
    }
}

pub const TEMPERATURE: Parameter = Parameter::new([0, 0, 0], 103, 2, 2);
pub const DEW_POINT: Parameter = Parameter::new([0, 0, 6], 103, 2, 2);
pub const WIND_U: Parameter = Parameter::new([0, 2, 2], 103, 10, 2);
pub const WIND_V: Parameter = Parameter::new([0, 2, 3], 103, 10, 2);
pub const LAND_MASK: Parameter = Parameter::new([2, 0, 0], 1, 0, 0);
pub const WAVE_HEIGHT: Parameter = Parameter::new([10, 0, 3], 1, 0, 2);

pub const GFS_HUMIDITY: Parameter = Parameter::new([0, 1, 1], 103, 2, 0);
pub const GFS_PRESSURE: Parameter = Parameter::new([0, 3, 1], 101, 0, 0);
pub const GFS_GUST: Parameter = Parameter::new([0, 2, 22], 1, 0, 1);
pub const GFS_CLOUD: Parameter = Parameter::new([0, 6, 1], 10, 0, 0);
pub const GFS_LOW_CLOUD: Parameter = Parameter::new([0, 6, 3], 214, 0, 0);
pub const GFS_MIDDLE_CLOUD: Parameter = Parameter::new([0, 6, 4], 224, 0, 0);
pub const GFS_PRECIPITATION: Parameter = Parameter::new([0, 1, 8], 1, 0, 2);
pub const GFS_FREEZING_RAIN_FLAG: Parameter = Parameter::new([0, 1, 193], 1, 0, 0);
pub const GFS_SNOW_FLAG: Parameter = Parameter::new([0, 1, 195], 1, 0, 0);
pub const GFS_VISIBILITY: Parameter = Parameter::new([0, 19, 0], 1, 0, 0);
pub const GFS_CAPE: Parameter = Parameter::new([0, 7, 6], 1, 0, 0);
pub const GFS_OROGRAPHY: Parameter = Parameter::new([0, 3, 5], 1, 0, 0);

pub const IFS_PRESSURE: Parameter = Parameter::new([0, 3, 0], 101, 0, 0);
pub const IFS_GUST: Parameter = Parameter::new([0, 2, 22], 103, 10, 1);
/// From 0 to 1.
pub const IFS_CLOUD: Parameter = Parameter::new([0, 6, 192], 1, 0, 2);
/// Metres.
pub const IFS_PRECIPITATION: Parameter = Parameter::new([0, 1, 193], 1, 0, 5);
pub const IFS_CAPE: Parameter = Parameter::new([0, 7, 6], 17, 0, 0);
