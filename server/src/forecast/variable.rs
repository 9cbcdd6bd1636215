//! The stored variables, their units and their encoding as 16-bit integers.

use serde::{Deserialize, Serialize};

pub const MISSING_VALUE: i16 = i16::MIN;
/// In mm/h. Lower rates are packing noise. It is 0.1 less half of the stored resolution.
pub const MIN_WET_RATE: f32 = 0.095;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize)]
pub enum Variable {
    /// °C at 2 m.
    Temperature,
    /// °C at 2 m.
    DewPoint,
    /// Percent at 2 m.
    Humidity,
    /// hPa at mean sea level.
    Pressure,
    /// km/h towards the east at 10 m.
    WindU,
    /// km/h towards the north at 10 m.
    WindV,
    /// km/h.
    Gust,
    /// Percent.
    Cloud,
    /// Percent: the larger of low and middle cloud cover.
    LowMidCloud,
    /// Metres.
    Visibility,
    /// J/kg.
    Cape,
    /// Dobson units.
    Ozone,
    /// mm/h from this step to the next.
    Precipitation,
    /// A code of GRIB table 4.201, from this step to the next.
    PrecipitationType,
    /// Percent of the surrounding cells with precipitation, from this step to the next.
    WetFraction,
    /// Significant wave height in metres; missing on land.
    WaveHeight,
    /// Metres above sea level.
    Orography,
    /// From 0 to 1.
    LandFraction,
}

impl Variable {
    /// Stored as one time series for each cell. A variable's discriminant is its index here.
    pub(super) const SERIES: [Self; 15] = [
        Self::Temperature,
        Self::DewPoint,
        Self::Humidity,
        Self::Pressure,
        Self::WindU,
        Self::WindV,
        Self::Gust,
        Self::Cloud,
        Self::LowMidCloud,
        Self::Visibility,
        Self::Cape,
        Self::Ozone,
        Self::Precipitation,
        Self::PrecipitationType,
        Self::WetFraction,
    ];
    /// Stored as whole fields for the first steps.
    pub(super) const MAP: [Self; 6] = [
        Self::Temperature,
        Self::Humidity,
        Self::Pressure,
        Self::WindU,
        Self::WindV,
        Self::WaveHeight,
    ];
    /// Stored as one whole field.
    pub(super) const TERRAIN: [Self; 2] = [Self::Orography, Self::LandFraction];

    /// The value of one stored unit.
    pub(super) fn resolution(self) -> f32 {
        match self {
            Self::Precipitation | Self::WaveHeight | Self::LandFraction => 0.01,
            Self::Temperature
            | Self::DewPoint
            | Self::Pressure
            | Self::WindU
            | Self::WindV
            | Self::Gust => 0.1,
            Self::Humidity
            | Self::Cloud
            | Self::LowMidCloud
            | Self::Ozone
            | Self::PrecipitationType
            | Self::WetFraction
            | Self::Orography => 1.0,
            Self::Cape => 10.0,
            Self::Visibility => 100.0,
        }
    }

    pub(super) fn encode_values(self, values: &[f32]) -> impl Iterator<Item = i16> {
        let factor = self.resolution().recip();
        values.iter().map(move |&value| {
            if value.is_nan() {
                MISSING_VALUE
            } else {
                round_to_i16(value * factor)
            }
        })
    }

    pub(super) fn decode_values(self, stored_values: &[i16]) -> Vec<f32> {
        let resolution = self.resolution();
        let values = stored_values
            .iter()
            .map(|&stored_value| match stored_value {
                MISSING_VALUE => f32::NAN,
                _ => f32::from(stored_value) * resolution,
            });
        values.collect()
    }
}

/// Saturates. Unlike `f32::round`, it needs no library call on baseline x86-64.
pub fn round_to_i16(value: f32) -> i16 {
    (value + 0.5_f32.copysign(value)) as i16
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn series_variables_are_in_discriminant_order() {
        assert!(
            Variable::SERIES
                .iter()
                .map(|&variable| variable as usize)
                .eq(0..15)
        );
    }

    #[test]
    fn encodes_to_the_nearest_unit_and_keeps_missing_values() {
        let stored_values: Vec<i16> = Variable::Temperature
            .encode_values(&[-3.26, 3.24, f32::NAN])
            .collect();

        assert_eq!(stored_values, [-33, 32, MISSING_VALUE]);
    }
}
