use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::HourlySeries;
use super::condition::{ConditionInputs, compute_weather_code};
use super::rounding::{
    round_to_direction, round_to_hundredth, round_to_percent, round_to_tenth, round_to_whole,
};
use crate::forecast::epoch_hour::to_timestamp;
use crate::forecast::formulas::{
    compute_apparent_temperature, compute_uv_index, compute_zenith_cosine,
};
use crate::forecast::variable::Variable;

/// The hour that starts at `time`. An unknown value is null.
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HourlyForecast {
    pub time: Timestamp,
    /// °C.
    #[schema(required)]
    pub temp: Option<f32>,
    /// °C, in the shade.
    #[schema(required)]
    pub apparent_temp: Option<f32>,
    /// Percent.
    #[schema(required)]
    pub humidity: Option<i16>,
    /// °C.
    #[schema(required)]
    pub dew_point: Option<f32>,
    /// hPa at mean sea level.
    #[schema(required)]
    pub pressure: Option<f32>,
    /// km/h.
    #[schema(required)]
    pub wind: Option<f32>,
    /// km/h.
    #[schema(required)]
    pub gust: Option<f32>,
    /// The bearing that the wind comes from, in degrees.
    #[schema(required)]
    pub wind_dir: Option<i16>,
    /// Percent.
    #[schema(required)]
    pub rain_prob: Option<i16>,
    /// Millimetres of water during the hour.
    #[schema(required)]
    pub precipitation: Option<f32>,
    /// Percent.
    #[schema(required)]
    pub cloud: Option<i16>,
    /// Percent: the larger of low and middle cloud cover.
    #[schema(required)]
    pub low_mid_cloud: Option<i16>,
    /// Metres.
    #[schema(required)]
    pub visibility: Option<i16>,
    /// The UV index.
    #[schema(required)]
    pub uv: Option<f32>,
    /// WMO weather code.
    #[schema(required)]
    pub weather_code: Option<u8>,
}

pub(super) fn create_hourly_forecast(series: &HourlySeries, hour_index: usize) -> HourlyForecast {
    let get_value = |variable: Variable| series.get_values(variable)[hour_index];
    let time = to_timestamp(series.first_hour + hour_index as i64);
    let temperature = get_value(Variable::Temperature) + series.temperature_correction;
    let (wind_u, wind_v) = (get_value(Variable::WindU), get_value(Variable::WindV));
    let wind = (wind_u * wind_u + wind_v * wind_v).sqrt();
    let (humidity, cloud) = (get_value(Variable::Humidity), get_value(Variable::Cloud));
    let zenith_cosine = compute_zenith_cosine(series.position, time);
    let ozone = get_value(Variable::Ozone);
    let uv = compute_uv_index(zenith_cosine, ozone, cloud, series.elevation_m);
    HourlyForecast {
        time,
        temp: round_to_tenth(temperature),
        apparent_temp: round_to_tenth(compute_apparent_temperature(temperature, humidity, wind)),
        humidity: round_to_percent(humidity),
        dew_point: round_to_tenth(get_value(Variable::DewPoint) + series.temperature_correction),
        pressure: round_to_tenth(get_value(Variable::Pressure)),
        wind: round_to_tenth(wind),
        gust: round_to_tenth(get_value(Variable::Gust)),
        wind_dir: round_to_direction(wind_u, wind_v),
        rain_prob: round_to_percent(series.rain_probabilities[hour_index]),
        precipitation: round_to_hundredth(get_value(Variable::Precipitation)),
        cloud: round_to_percent(cloud),
        low_mid_cloud: round_to_percent(get_value(Variable::LowMidCloud)),
        visibility: round_to_whole(get_value(Variable::Visibility)),
        uv: round_to_tenth(uv),
        weather_code: compute_weather_code(ConditionInputs {
            precipitation: get_value(Variable::Precipitation),
            precipitation_type: get_value(Variable::PrecipitationType),
            temperature,
            cape: get_value(Variable::Cape),
            visibility: get_value(Variable::Visibility),
            cloud,
        }),
    }
}
