//! The layers that are drawn from a weather model's fields.

use std::ops::RangeInclusive;

use super::color_scale::{
    ColorScale, HUMIDITY_SCALE, PRESSURE_SCALE, TEMPERATURE_SCALE, WAVE_SCALE, WIND_SCALE,
};
use super::layer::{Layer, LayerFrame, LayerId, LayerValue, Legend};
use super::markings::{draw_isobars, draw_wind_arrows, get_isobar_interval_hpa};
use super::model_frames::list_frames;
use super::model_palette::encode_tile;
use super::resampling::resample_field;
use super::{TileAddress, TileError};
use crate::coordinates::{BoundingBox, Position};
use crate::forecast::Variable;
use crate::grid::{Image, Viewport};
use crate::state::AppState;

pub(super) struct ModelLayer {
    pub id: LayerId,
    /// One variable, or the eastward and northward components of the wind.
    variables: &'static [Variable],
    unit: &'static str,
    scale: ColorScale,
    /// The possible values, which bicubic interpolation can overshoot.
    range: RangeInclusive<f32>,
}

pub(super) static MODEL_LAYERS: [ModelLayer; 5] = [
    ModelLayer {
        id: LayerId::Wind,
        variables: &[Variable::WindU, Variable::WindV],
        unit: "km/h",
        scale: WIND_SCALE,
        range: 0.0..=f32::MAX,
    },
    ModelLayer {
        id: LayerId::Waves,
        variables: &[Variable::WaveHeight],
        unit: "m",
        scale: WAVE_SCALE,
        range: 0.0..=f32::MAX,
    },
    ModelLayer {
        id: LayerId::Temperature,
        variables: &[Variable::Temperature],
        unit: "°C",
        scale: TEMPERATURE_SCALE,
        range: f32::MIN..=f32::MAX,
    },
    ModelLayer {
        id: LayerId::Humidity,
        variables: &[Variable::Humidity],
        unit: "%",
        scale: HUMIDITY_SCALE,
        range: 0.0..=100.0,
    },
    ModelLayer {
        id: LayerId::Pressure,
        variables: &[Variable::Pressure],
        unit: "hPa",
        scale: PRESSURE_SCALE,
        range: 0.0..=f32::MAX,
    },
];

impl ModelLayer {
    /// Uses the first provider with data in `bbox`, or else the first with any frames.
    pub fn describe_layer(&self, state: &AppState, bbox: BoundingBox) -> Result<Layer, TileError> {
        let mut layer = self.create_empty_layer();
        for provider in state.providers.iter() {
            let frames = list_frames(provider, self.variables, state.clock.now());
            let Some((_, middle_frame_id)) = frames.get(frames.len() / 2) else {
                continue;
            };
            layer.is_available = self.has_data(state, middle_frame_id, bbox)?;
            if layer.is_available || layer.frames.is_empty() {
                layer.frames = frames
                    .into_iter()
                    .map(|(time, id)| LayerFrame::new(self.id, id, time))
                    .collect();
            }
            if layer.is_available {
                layer.attribution = provider.attribution().to_owned();
                break;
            }
        }
        Ok(layer)
    }

    pub fn read_value(
        &self,
        state: &AppState,
        frame_id: &str,
        position: Position,
    ) -> Result<LayerValue, TileError> {
        let images = self.sample_variables(state, frame_id, &Viewport::from_position(position))?;
        let (value, wind_dir) = match images.as_slice() {
            [eastward, northward] => {
                let (u, v) = (eastward.get(0, 0), northward.get(0, 0));
                (
                    u.hypot(v),
                    Some((180.0 + u.atan2(v).to_degrees()).round() % 360.0),
                )
            }
            _ => (images[0].get(0, 0), None),
        };
        let value = (value.clamp(*self.range.start(), *self.range.end()) * 100.0).round() / 100.0;
        Ok(LayerValue {
            value: (!value.is_nan()).then_some(value),
            wind_dir: wind_dir.filter(|direction| !direction.is_nan()),
            is_snow: false,
        })
    }

    pub fn render_tile(
        &self,
        state: &AppState,
        frame_id: &str,
        address: TileAddress,
    ) -> Result<Vec<u8>, TileError> {
        let mut images = self.sample_variables(state, frame_id, &address.to_viewport())?;
        let (values, marking) = match images.as_slice() {
            [eastward, northward] => (
                compute_speeds(eastward, northward),
                draw_wind_arrows(eastward, northward),
            ),
            [pressure] if self.id == LayerId::Pressure => {
                let isobars = draw_isobars(pressure, get_isobar_interval_hpa(address.z));
                (images.remove(0), Some(isobars))
            }
            _ => (images.remove(0), None),
        };
        Ok(encode_tile(self.scale, &values, marking.as_ref())?)
    }

    fn create_empty_layer(&self) -> Layer {
        Layer {
            id: self.id,
            is_available: false,
            frames: Vec::new(),
            legend: Legend {
                unit: self.unit,
                is_continuous: true,
                stops: self.scale.to_legend_stops(),
                snow_stops: Vec::new(),
                no_coverage_color: None,
            },
            attribution: String::new(),
        }
    }

    fn has_data(
        &self,
        state: &AppState,
        frame_id: &str,
        bbox: BoundingBox,
    ) -> Result<bool, TileError> {
        let field = state
            .field_cache
            .read_field(&state.providers, frame_id, self.variables[0])?;
        Ok(Viewport::cover_box(bbox)
            .map(|viewport| resample_field(&field, &viewport))
            .any(|image| image.values().iter().any(|value| !value.is_nan())))
    }

    fn sample_variables(
        &self,
        state: &AppState,
        frame_id: &str,
        viewport: &Viewport,
    ) -> Result<Vec<Image<f32>>, TileError> {
        let sample_variable = |&variable: &Variable| {
            let field = state
                .field_cache
                .read_field(&state.providers, frame_id, variable)?;
            Ok(resample_field(&field, viewport))
        };
        self.variables.iter().map(sample_variable).collect()
    }
}

fn compute_speeds(eastward: &Image<f32>, northward: &Image<f32>) -> Image<f32> {
    let components = eastward.values().iter().zip(northward.values());
    Image::new(
        eastward.width(),
        components.map(|(u, v)| (u * u + v * v).sqrt()).collect(),
    )
}
