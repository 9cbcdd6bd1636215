//! Synthetic weather as a pure, continuous function of position and time: a climate by latitude,
//! season and local time, disturbed by pressure systems that drift east.

use std::f64::consts::TAU;

use jiff::Timestamp;

pub const DRIFT_DEGREES_PER_DAY: f64 = 9.0;
const DAYS_PER_YEAR: f64 = 365.2425;
/// The warmest day of the northern year, and the warmest fraction of the solar day.
const WARMEST_DAY_OF_YEAR: f64 = 205.0;
const WARMEST_TIME_OF_DAY: f64 = 15.0 / 24.0;

/// Plane waves through the unit sphere: a wave vector, and an angular frequency in radians per day.
type Waves = [([f64; 3], f64); 3];
const PRESSURE_WAVES: Waves = [
    ([9.0, 3.0, 6.0], 0.31),
    ([-4.0, 12.0, -7.0], 0.47),
    ([7.0, -8.0, 13.0], -0.23),
];
const MOISTURE_WAVES: Waves = [
    ([21.0, -9.0, 11.0], 0.9),
    ([6.0, 23.0, -14.0], -0.7),
    ([-15.0, 12.0, 19.0], 1.3),
];

pub struct SampleWeather {
    pub temperature_c: f64,
    pub dew_point_c: f64,
    pub pressure_hpa: f64,
    pub wind_u_kmh: f64,
    pub wind_v_kmh: f64,
    pub gust_kmh: f64,
    /// From 0 to 1.
    pub cloud_fraction: f64,
    pub precipitation_mm_per_hour: f64,
    pub visibility_m: f64,
    /// J/kg.
    pub cape: f64,
    /// The height that the wind would raise on the open sea.
    pub wave_height_m: f64,
}

impl SampleWeather {
    /// The thresholds at which a forecast gets a thunderstorm code.
    pub fn is_thunderstorm(&self) -> bool {
        self.cape >= 1000.0 && self.precipitation_mm_per_hour >= 0.5
    }
}

pub fn compute_sample_weather(lat: f64, lon: f64, time: Timestamp) -> SampleWeather {
    let days = time.as_millisecond() as f64 / 86_400_000.0;
    let system = compute_system_state(lat, lon - DRIFT_DEGREES_PER_DAY * days, days);
    let diurnal_cycle = (TAU * ((days + lon / 360.0).fract() - WARMEST_TIME_OF_DAY)).cos();

    let wetness = 0.75 * system.moisture_anomaly - 0.55 * system.pressure_anomaly;
    let cloud_fraction = interpolate_smoothly(wetness, -0.35, 0.5);
    let rain_intensity = interpolate_smoothly(wetness, 0.36, 1.2);
    let temperature_c = compute_climate_temperature(lat, days)
        + 3.0 * system.moisture_anomaly
        + (4.5 - 3.0 * cloud_fraction) * diurnal_cycle;
    let dew_point_depression =
        0.5 + (1.0 - rain_intensity) * (6.0 - 4.5 * cloud_fraction) * (1.0 + 0.7 * diurnal_cycle);

    // Wind follows the isobars, in opposite senses in the two hemispheres.
    let geostrophic_factor = 3.0 * (lat / 20.0).clamp(-1.0, 1.0);
    let prevailing_wind = 12.0 * interpolate_smoothly(lat.abs(), 15.0, 45.0) - 7.0;
    let mixing_factor = 0.9 + 0.2 * diurnal_cycle + 0.8 * rain_intensity;
    let wind_u_kmh = mixing_factor * (prevailing_wind - geostrophic_factor * system.north_gradient);
    let wind_v_kmh = mixing_factor * geostrophic_factor * system.east_gradient;
    let wind_kmh = (wind_u_kmh * wind_u_kmh + wind_v_kmh * wind_v_kmh).sqrt();

    SampleWeather {
        temperature_c,
        dew_point_c: temperature_c - dew_point_depression,
        pressure_hpa: 1014.0 + (5.0 + 0.3 * lat.abs()) * system.pressure_anomaly,
        wind_u_kmh,
        wind_v_kmh,
        gust_kmh: 4.0 + 1.45 * wind_kmh,
        cloud_fraction,
        precipitation_mm_per_hour: 6.0 * rain_intensity,
        visibility_m: 24_000.0 / (1.0 + 8.0 * rain_intensity),
        cape: 1600.0
            * cloud_fraction
            * interpolate_smoothly(temperature_c, 17.0, 29.0)
            * (0.6 + 0.4 * diurnal_cycle),
        wave_height_m: 0.6
            + 0.02 * lat.abs() * (1.0 - 0.6 * system.pressure_anomaly)
            + 0.0016 * wind_kmh * wind_kmh,
    }
}

fn compute_climate_temperature(lat: f64, days: f64) -> f64 {
    let seasonal_cycle = (TAU * (days - WARMEST_DAY_OF_YEAR) / DAYS_PER_YEAR).cos();
    27.0 - 0.006 * lat * lat + 0.16 * lat * seasonal_cycle
}

/// The anomalies range from -1 to 1. The gradients are those of `pressure_anomaly`, per radian.
struct SystemState {
    pressure_anomaly: f64,
    moisture_anomaly: f64,
    east_gradient: f64,
    north_gradient: f64,
}

fn compute_system_state(lat: f64, lon: f64, days: f64) -> SystemState {
    let (lat_sine, lat_cosine) = lat.to_radians().sin_cos();
    let (lon_sine, lon_cosine) = lon.to_radians().sin_cos();
    let point = [lat_cosine * lon_cosine, lat_cosine * lon_sine, lat_sine];
    let east = [-lon_sine, lon_cosine, 0.0];
    let north = [-lat_sine * lon_cosine, -lat_sine * lon_sine, lat_cosine];
    let (pressure_anomaly, gradient) = evaluate_waves(&PRESSURE_WAVES, point, days);
    SystemState {
        pressure_anomaly,
        moisture_anomaly: evaluate_waves(&MOISTURE_WAVES, point, days).0,
        east_gradient: compute_dot_product(gradient, east),
        north_gradient: compute_dot_product(gradient, north),
    }
}

/// Returns the mean of the waves at `point`, and its gradient.
fn evaluate_waves(waves: &Waves, point: [f64; 3], days: f64) -> (f64, [f64; 3]) {
    let weight = (waves.len() as f64).recip();
    let (mut value, mut gradient) = (0.0, [0.0; 3]);
    for &(wave_vector, frequency) in waves {
        let (sine, cosine) = (compute_dot_product(wave_vector, point) + frequency * days).sin_cos();
        value += weight * sine;
        for (slope, component) in gradient.iter_mut().zip(wave_vector) {
            *slope += weight * cosine * component;
        }
    }
    (value, gradient)
}

fn compute_dot_product(first: [f64; 3], second: [f64; 3]) -> f64 {
    first[0] * second[0] + first[1] * second[1] + first[2] * second[2]
}

/// The smoothstep function: 0 up to `start` and 1 from `end`.
fn interpolate_smoothly(value: f64, start: f64, end: f64) -> f64 {
    let fraction = ((value - start) / (end - start)).clamp(0.0, 1.0);
    fraction * fraction * (3.0 - 2.0 * fraction)
}

#[cfg(test)]
mod tests {
    use jiff::SignedDuration;

    use super::*;

    fn list_month_of_hours(lat: f64, lon: f64) -> impl Iterator<Item = SampleWeather> {
        let start_time: Timestamp = "2026-01-01T00:00:00Z".parse().unwrap();
        (0..720).map(move |hour| {
            compute_sample_weather(lat, lon, start_time + SignedDuration::from_hours(hour))
        })
    }

    #[test]
    fn january_is_warmer_in_the_southern_hemisphere() {
        let [northern_mean, southern_mean] = [45.0, -45.0].map(|lat| {
            list_month_of_hours(lat, 0.0)
                .map(|weather| weather.temperature_c)
                .sum::<f64>()
                / 720.0
        });

        assert!(southern_mean > northern_mean + 10.0);
    }

    #[test]
    fn rain_falls_in_a_minority_of_hours() {
        let wet_hour_count = list_month_of_hours(38.7, -9.1)
            .filter(|weather| weather.precipitation_mm_per_hour >= 0.1)
            .count();

        assert!((30..200).contains(&wet_hour_count), "{wet_hour_count}");
    }

    #[test]
    fn weather_is_continuous_across_the_antimeridian() {
        let [west, east] =
            [179.999, -179.999].map(|lon| compute_sample_weather(50.0, lon, Timestamp::UNIX_EPOCH));

        assert!((west.temperature_c - east.temperature_c).abs() < 0.01);
    }
}
