use jiff::SignedDuration;
use jiff::civil::Date;
use jiff::tz::TimeZone;
use serde::Serialize;
use utoipa::ToSchema;

use super::HourlyForecast;
use super::condition::{FOG_CODE, find_cloud_code};
use super::rounding::{round_to_direction, round_to_percent, round_to_tenth};

const HOUR: SignedDuration = SignedDuration::from_hours(1);
/// A new server has no hours before its first run. From noon, they still include the day's high.
const MIN_FIRST_DAY_HOUR_COUNT: usize = 12;

/// A local day, in the units of `HourlyForecast`. A minimum, maximum or sum is null if one of the
/// day's hours has no value, or if the forecast starts after noon. The other fields describe the
/// hours that have a value.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DailyForecast {
    pub date: Date,
    #[schema(required)]
    pub temp_min: Option<f32>,
    #[schema(required)]
    pub temp_max: Option<f32>,
    /// The highest hourly probability.
    #[schema(required)]
    pub rain_prob: Option<i16>,
    /// The sum over the day.
    #[schema(required)]
    pub precipitation: Option<f32>,
    #[schema(required)]
    pub wind_max: Option<f32>,
    #[schema(required)]
    pub gust_max: Option<f32>,
    /// The direction of the mean wind vector.
    #[schema(required)]
    pub wind_dir: Option<i16>,
    #[schema(required)]
    pub uv_max: Option<f32>,
    #[schema(required)]
    pub pressure_mean: Option<f32>,
    #[schema(required)]
    pub cloud_mean: Option<i16>,
    /// The highest code of precipitation; otherwise fog if it lasts half the day, or the mean cloud cover.
    #[schema(required)]
    pub weather_code: Option<u8>,
}

/// An hour belongs to the day on which it starts. A last day that the run ends within is omitted,
/// unless it is the only one.
pub fn summarize_days(hourly: &[HourlyForecast], time_zone: &TimeZone) -> Vec<DailyForecast> {
    let get_date = |time| time_zone.to_datetime(time).date();
    let mut days = Vec::new();
    let mut remaining_hours = hourly;
    while let Some(first_hour) = remaining_hours.first() {
        let date = get_date(first_hour.time);
        let hour_count = remaining_hours.partition_point(|hour| get_date(hour.time) <= date);
        let (hours, later_hours) = remaining_hours.split_at(hour_count);
        let has_end = get_date(hours[hour_count - 1].time + HOUR) != date;
        if has_end || days.is_empty() {
            let is_covered = has_end && hour_count >= MIN_FIRST_DAY_HOUR_COUNT;
            days.push(summarize_day(date, hours, is_covered));
        }
        remaining_hours = later_hours;
    }
    days
}

type ValueGetter = fn(&HourlyForecast) -> Option<f32>;

fn summarize_day(date: Date, hours: &[HourlyForecast], is_covered: bool) -> DailyForecast {
    let reduce_values = |get_value: ValueGetter, combine: fn(f32, f32) -> f32| {
        let result = hours
            .iter()
            .map(get_value)
            .reduce(|first, second| Some(combine(first?, second?)));
        result.flatten().filter(|_| is_covered)
    };
    let cloud_mean = compute_mean(hours, |hour| hour.cloud.map(f32::from));
    DailyForecast {
        date,
        temp_min: reduce_values(|hour| hour.temp, f32::min),
        temp_max: reduce_values(|hour| hour.temp, f32::max),
        rain_prob: reduce_values(|hour| hour.rain_prob.map(f32::from), f32::max)
            .and_then(round_to_percent),
        precipitation: reduce_values(|hour| hour.precipitation, |sum, value| sum + value)
            .and_then(round_to_tenth),
        wind_max: reduce_values(|hour| hour.wind, f32::max),
        gust_max: reduce_values(|hour| hour.gust, f32::max),
        wind_dir: compute_mean_direction(hours),
        uv_max: reduce_values(|hour| hour.uv, f32::max),
        pressure_mean: round_to_tenth(compute_mean(hours, |hour| hour.pressure)),
        cloud_mean: round_to_percent(cloud_mean),
        weather_code: summarize_weather_codes(hours, cloud_mean),
    }
}

/// NaN if no hour has a value.
fn compute_mean(hours: &[HourlyForecast], get_value: ValueGetter) -> f32 {
    let values = hours.iter().filter_map(get_value);
    values.clone().sum::<f32>() / values.count() as f32
}

fn compute_mean_direction(hours: &[HourlyForecast]) -> Option<i16> {
    let vectors = hours.iter().filter_map(|hour| {
        let (sine, cosine) = f32::from(hour.wind_dir?).to_radians().sin_cos();
        Some((-hour.wind? * sine, -hour.wind? * cosine))
    });
    let (wind_u, wind_v) = vectors.reduce(|sum, vector| (sum.0 + vector.0, sum.1 + vector.1))?;
    round_to_direction(wind_u, wind_v)
}

fn summarize_weather_codes(hours: &[HourlyForecast], cloud_mean: f32) -> Option<u8> {
    let codes = hours.iter().filter_map(|hour| hour.weather_code);
    let highest_code = codes.clone().max()?;
    if highest_code > FOG_CODE {
        Some(highest_code)
    } else if codes.clone().count() < hours.len() {
        None
    } else if 2 * codes.filter(|&code| code == FOG_CODE).count() >= hours.len() {
        Some(FOG_CODE)
    } else {
        find_cloud_code(cloud_mean)
    }
}

#[cfg(test)]
mod tests {
    use jiff::Timestamp;

    use super::*;

    /// Clear hours with 1 mm each, so that a day's sum is its hour count.
    fn create_hours(start_time: &str, hour_count: i32) -> Vec<HourlyForecast> {
        let start_time: Timestamp = start_time.parse().unwrap();
        let create_hour = |index: i32| HourlyForecast {
            time: start_time + HOUR * index,
            temp: Some(index as f32),
            precipitation: Some(1.0),
            cloud: Some(0),
            weather_code: Some(0),
            ..HourlyForecast::default()
        };
        (0..hour_count).map(create_hour).collect()
    }

    fn summarize_in_zone(hours: &[HourlyForecast], zone_name: &str) -> Vec<DailyForecast> {
        summarize_days(hours, &TimeZone::get(zone_name).unwrap())
    }

    #[test]
    fn day_on_which_summer_time_starts_has_23_hours() {
        let days = summarize_in_zone(&create_hours("2026-03-29T00:00:00Z", 30), "Europe/Lisbon");

        assert_eq!(days[0].precipitation, Some(23.0));
    }

    #[test]
    fn day_on_which_summer_time_ends_has_25_hours() {
        let days = summarize_in_zone(&create_hours("2026-10-24T23:00:00Z", 30), "Europe/Lisbon");

        assert_eq!(days[0].precipitation, Some(25.0));
    }

    #[test]
    fn day_in_a_45_minute_zone_has_the_hours_that_start_in_it() {
        let days = summarize_in_zone(&create_hours("2026-01-01T18:00:00Z", 25), "Asia/Kathmandu");

        assert_eq!(days[1].date.to_string(), "2026-01-02");
        assert_eq!(
            (days[1].temp_min, days[1].temp_max),
            (Some(1.0), Some(24.0))
        );
    }

    #[test]
    fn first_day_that_starts_by_noon_describes_its_remaining_hours() {
        let day = &summarize_in_zone(&create_hours("2026-01-01T12:00:00Z", 42), "UTC")[0];

        assert_eq!([day.temp_max, day.precipitation], [Some(11.0), Some(12.0)]);
    }

    #[test]
    fn first_day_that_starts_after_noon_has_no_extremes_or_sum() {
        let day = &summarize_in_zone(&create_hours("2026-01-01T13:00:00Z", 42), "UTC")[0];

        assert_eq!([day.temp_min, day.temp_max, day.precipitation], [None; 3]);
    }

    #[test]
    fn partly_covered_last_day_is_omitted() {
        assert_eq!(
            summarize_in_zone(&create_hours("2026-01-01T00:00:00Z", 47), "UTC").len(),
            1
        );
    }

    #[test]
    fn unknown_hour_gives_no_sum_and_no_clear_condition() {
        let mut hours = create_hours("2026-01-01T00:00:00Z", 24);
        (hours[5].precipitation, hours[5].weather_code) = (None, None);

        let day = &summarize_in_zone(&hours, "UTC")[0];

        assert_eq!((day.precipitation, day.weather_code), (None, None));
    }

    #[test]
    fn mean_direction_averages_vectors_across_north() {
        let mut hours = create_hours("2026-01-01T00:00:00Z", 2);
        (hours[0].wind, hours[0].wind_dir) = (Some(10.0), Some(350));
        (hours[1].wind, hours[1].wind_dir) = (Some(10.0), Some(20));

        assert_eq!(compute_mean_direction(&hours), Some(5));
    }
}
