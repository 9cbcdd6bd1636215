//! Values as the API reports them. NaN becomes `None`, and no result is a negative zero.

use crate::forecast::variable::round_to_i16;

pub fn round_to_whole(value: f32) -> Option<i16> {
    (!value.is_nan()).then(|| round_to_i16(value))
}

pub fn round_to_percent(value: f32) -> Option<i16> {
    round_to_whole(value.clamp(0.0, 100.0))
}

pub fn round_to_tenth(value: f32) -> Option<f32> {
    round_to_whole(value * 10.0).map(|tenths| f32::from(tenths) / 10.0)
}

pub fn round_to_hundredth(value: f32) -> Option<f32> {
    round_to_whole(value * 100.0).map(|hundredths| f32::from(hundredths) / 100.0)
}

/// The bearing that the wind comes from, in whole degrees from 0 to 359.
pub fn round_to_direction(wind_u: f32, wind_v: f32) -> Option<i16> {
    round_to_whole(wind_u.atan2(wind_v).to_degrees() + 180.0).map(|degrees| degrees % 360)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn small_negative_value_rounds_to_positive_zero() {
        assert!(round_to_tenth(-0.04).unwrap().is_sign_positive());
    }

    #[test]
    fn direction_is_the_bearing_that_the_wind_comes_from() {
        let directions = [(0.0, -1.0), (-1.0, 0.0), (0.0, 1.0), (1.0, 0.0)]
            .map(|(wind_u, wind_v)| round_to_direction(wind_u, wind_v));

        assert_eq!(directions, [0, 90, 180, 270].map(Some));
    }
}
