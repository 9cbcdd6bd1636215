//! The WMO weather code of an hour.

use crate::forecast::variable::MIN_WET_RATE;

pub const FOG_CODE: u8 = 45;
const THUNDERSTORM_CODE: u8 = 95;
const MAX_FOG_VISIBILITY_M: f32 = 1000.0;
const MIN_SHOWER_CAPE: f32 = 800.0;
const MIN_THUNDERSTORM_CAPE: f32 = 1000.0;
const MIN_THUNDERSTORM_RATE: f32 = 0.5;
const SNOW_CM_PER_MM: f32 = 0.7;

/// Ascending lower bounds, each with the code that applies from it.
type CodeScale = &'static [(f32, u8)];

const FREEZING_CODES: CodeScale = &[(MIN_WET_RATE, 56), (0.5, 57), (1.3, 66), (2.5, 67)];
const RAIN_CODES: CodeScale = &[
    (MIN_WET_RATE, 51),
    (0.5, 53),
    (1.0, 55),
    (1.3, 61),
    (2.5, 63),
    (7.6, 65),
];
const RAIN_SHOWER_CODES: CodeScale = &[(MIN_WET_RATE, 80), (2.5, 81), (7.6, 82)];
/// In cm/h.
const SNOW_CODES: CodeScale = &[(0.01, 71), (0.2, 73), (0.8, 75)];
const SNOW_SHOWER_CODES: CodeScale = &[(0.01, 85), (0.8, 86)];
const CLOUD_CODES: CodeScale = &[(f32::MIN, 0), (20.0, 1), (50.0, 2), (80.0, 3)];

/// In the units of `Variable`; NaN is unknown.
#[derive(Clone, Copy)]
pub struct ConditionInputs {
    pub precipitation: f32,
    pub precipitation_type: f32,
    pub temperature: f32,
    pub cape: f32,
    pub visibility: f32,
    pub cloud: f32,
}

/// `None` if the precipitation is unknown, or if the hour is dry and its cloud cover is unknown.
pub fn compute_weather_code(inputs: ConditionInputs) -> Option<u8> {
    if inputs.precipitation.is_nan() {
        return None;
    }
    find_precipitation_code(inputs)
        .or((inputs.visibility <= MAX_FOG_VISIBILITY_M).then_some(FOG_CODE))
        .or_else(|| find_cloud_code(inputs.cloud))
}

pub fn find_cloud_code(cloud: f32) -> Option<u8> {
    find_code(CLOUD_CODES, cloud)
}

fn find_precipitation_code(inputs: ConditionInputs) -> Option<u8> {
    let rate = inputs.precipitation;
    if inputs.cape >= MIN_THUNDERSTORM_CAPE && rate >= MIN_THUNDERSTORM_RATE {
        return Some(THUNDERSTORM_CODE);
    }
    let (rain_codes, snow_codes) = if inputs.cape >= MIN_SHOWER_CAPE {
        (RAIN_SHOWER_CODES, SNOW_SHOWER_CODES)
    } else {
        (RAIN_CODES, SNOW_CODES)
    };
    // GRIB code table 4.201. NaN converts to 0, "no type".
    match inputs.precipitation_type as u8 {
        3 | 8 | 12 => find_code(FREEZING_CODES, rate),
        5..=7 => find_code(snow_codes, rate * SNOW_CM_PER_MM),
        // A model reports no type if the precipitation stopped before the end of the step.
        0 if inputs.temperature <= 0.0 && rate >= MIN_WET_RATE => {
            find_code(snow_codes, rate * SNOW_CM_PER_MM)
        }
        _ => find_code(rain_codes, rate),
    }
}

fn find_code(scale: CodeScale, value: f32) -> Option<u8> {
    scale
        .iter()
        .rfind(|&&(lower_bound, _)| value >= lower_bound)
        .map(|&(_, code)| code)
}

#[cfg(test)]
mod tests {
    use super::*;

    const CLEAR: ConditionInputs = ConditionInputs {
        precipitation: 0.0,
        precipitation_type: f32::NAN,
        temperature: 10.0,
        cape: f32::NAN,
        visibility: f32::NAN,
        cloud: 0.0,
    };

    fn compute_codes<const COUNT: usize>(
        inputs: ConditionInputs,
        rates: [f32; COUNT],
    ) -> [u8; COUNT] {
        rates.map(|precipitation| {
            compute_weather_code(ConditionInputs {
                precipitation,
                ..inputs
            })
            .unwrap()
        })
    }

    #[test]
    fn unknown_precipitation_is_not_clear() {
        assert_eq!(
            compute_weather_code(ConditionInputs {
                precipitation: f32::NAN,
                ..CLEAR
            }),
            None
        );
    }

    #[test]
    fn unknown_cloud_is_not_clear() {
        assert_eq!(
            compute_weather_code(ConditionInputs {
                cloud: f32::NAN,
                ..CLEAR
            }),
            None
        );
    }

    #[test]
    fn cloud_codes_split_at_20_50_and_80_percent() {
        assert_eq!(
            [19.0, 20.0, 50.0, 80.0].map(find_cloud_code),
            [0, 1, 2, 3].map(Some)
        );
    }

    #[test]
    fn rate_selects_drizzle_or_rain() {
        assert_eq!(
            compute_codes(CLEAR, [0.05, 0.1, 0.5, 1.0, 1.3, 2.5, 7.6]),
            [0, 51, 53, 55, 61, 63, 65]
        );
    }

    #[test]
    fn high_cape_gives_showers_and_then_a_thunderstorm() {
        assert_eq!(
            compute_codes(
                ConditionInputs {
                    cape: 1000.0,
                    ..CLEAR
                },
                [0.0, 0.2, 0.5]
            ),
            [0, 80, 95]
        );
    }

    #[test]
    fn reported_freezing_rain_takes_precedence_over_temperature() {
        let inputs = ConditionInputs {
            precipitation_type: 3.0,
            temperature: -2.0,
            ..CLEAR
        };

        assert_eq!(compute_codes(inputs, [0.2, 3.0]), [56, 67]);
    }

    #[test]
    fn precipitation_without_a_type_is_snow_below_freezing() {
        assert_eq!(
            compute_codes(
                ConditionInputs {
                    temperature: -2.0,
                    ..CLEAR
                },
                [0.05, 0.2, 2.0]
            ),
            [0, 71, 75]
        );
    }

    #[test]
    fn fog_applies_only_to_a_dry_hour() {
        assert_eq!(
            compute_codes(
                ConditionInputs {
                    visibility: 1000.0,
                    ..CLEAR
                },
                [0.0, 2.0]
            ),
            [45, 61]
        );
    }
}
