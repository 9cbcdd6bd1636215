//! Quantities that the models do not provide. Temperatures are in °C. A NaN input gives NaN.

use jiff::Timestamp;

use crate::coordinates::Position;

pub const KMH_PER_METRE_PER_SECOND: f32 = 3.6;
const REFERENCE_OZONE_DU: f32 = 300.0;
const UV_GAIN_PER_METRE: f32 = 0.06 / 1000.0;
/// Cloud cover in percent, and the share of UV that passes (US EPA).
const CLOUD_TRANSMISSIONS: [(f32, f32); 4] =
    [(0.0, 1.0), (40.0, 0.89), (75.0, 0.73), (100.0, 0.31)];
/// 2000-01-01T12:00:00Z in Unix seconds.
const J2000_SECONDS: i64 = 946_728_000;

fn compute_saturation_pressure_hpa(temperature: f32) -> f32 {
    6.105 * (17.27 * temperature / (237.7 + temperature)).exp()
}

pub fn compute_relative_humidity(temperature: f32, dew_point: f32) -> f32 {
    let ratio =
        compute_saturation_pressure_hpa(dew_point) / compute_saturation_pressure_hpa(temperature);
    (100.0 * ratio).clamp(0.0, 100.0)
}

/// Steadman's formula in the Bureau of Meteorology's form, without radiation.
pub fn compute_apparent_temperature(temperature: f32, humidity: f32, wind_kmh: f32) -> f32 {
    let vapour_pressure = compute_saturation_pressure_hpa(temperature) * humidity / 100.0;
    temperature + 0.33 * vapour_pressure - 0.7 * wind_kmh / KMH_PER_METRE_PER_SECOND - 4.0
}

/// Madronich's clear-sky formula, scaled for cloud and elevation. `ozone_du` may be NaN.
pub fn compute_uv_index(zenith_cosine: f32, ozone_du: f32, cloud: f32, elevation_m: f32) -> f32 {
    let ozone_ratio = if ozone_du > 0.0 {
        ozone_du / REFERENCE_OZONE_DU
    } else {
        1.0
    };
    let clear_sky_index = if zenith_cosine > 0.0 {
        12.5 * zenith_cosine.powf(2.42) * ozone_ratio.powf(-1.23)
    } else {
        0.0
    };
    clear_sky_index * compute_cloud_transmission(cloud) * (1.0 + UV_GAIN_PER_METRE * elevation_m)
}

fn compute_cloud_transmission(cloud: f32) -> f32 {
    let cloud = cloud.clamp(0.0, 100.0);
    let segment = CLOUD_TRANSMISSIONS
        .array_windows()
        .find(|[_, end]| cloud <= end.0);
    segment.map_or(f32::NAN, |[start, end]| {
        start.1 + (end.1 - start.1) * (cloud - start.0) / (end.0 - start.0)
    })
}

/// The cosine of the solar zenith angle, negative at night. The angle is accurate to about 0.2°.
pub fn compute_zenith_cosine(position: Position, time: Timestamp) -> f32 {
    let days = (time.as_second() - J2000_SECONDS) as f64 / 86_400.0;
    let to_radians = |degrees: f64| degrees.to_radians() as f32;
    let centre_equation = to_radians(1.915) * to_radians(357.529 + 0.985_600_28 * days).sin();
    let ecliptic_longitude = to_radians(280.459 + 0.985_647_36 * days) + centre_equation;
    let declination_sine = to_radians(23.437).sin() * ecliptic_longitude.sin();
    let declination_cosine = (1.0 - declination_sine * declination_sine).sqrt();
    let time_equation = to_radians(2.466) * (2.0 * ecliptic_longitude).sin() - centre_equation;
    let hour_angle = to_radians(360.0 * days.fract() + position.lon()) + time_equation;
    let (lat_sine, lat_cosine) = to_radians(position.lat()).sin_cos();
    lat_sine * declination_sine + lat_cosine * declination_cosine * hour_angle.cos()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn assert_close(actual: f32, expected: f32) {
        assert!(
            (actual - expected).abs() < 0.1,
            "got {actual}, expected {expected}"
        );
    }

    fn compute_sun_altitude(lat: f64, lon: f64, time: &str) -> f32 {
        compute_zenith_cosine(Position::new(lat, lon).unwrap(), time.parse().unwrap())
            .asin()
            .to_degrees()
    }

    #[test]
    fn computes_relative_humidity() {
        assert_close(compute_relative_humidity(20.0, 10.0), 52.6);
    }

    #[test]
    fn computes_apparent_temperature() {
        assert_close(compute_apparent_temperature(30.0, 50.0, 18.0), 29.5);
    }

    #[test]
    fn uv_index_assumes_300_du_without_ozone() {
        assert_close(compute_uv_index(1.0, f32::NAN, 0.0, 0.0), 12.5);
    }

    #[test]
    fn uv_index_is_scaled_for_cloud_and_elevation() {
        assert_close(compute_uv_index(1.0, 300.0, 100.0, 2000.0), 4.34);
    }

    #[test]
    fn uv_index_is_unknown_without_cloud_cover() {
        assert!(compute_uv_index(1.0, 300.0, f32::NAN, 0.0).is_nan());
    }

    #[test]
    fn computes_the_noon_altitude_at_the_june_solstice() {
        assert_close(
            compute_sun_altitude(38.72, -9.14, "2026-06-21T12:38:00Z"),
            74.72,
        );
    }

    #[test]
    fn sun_stays_below_the_horizon_in_polar_night() {
        assert_close(
            compute_sun_altitude(78.22, 15.65, "2026-12-21T10:55:00Z"),
            -11.66,
        );
    }
}
