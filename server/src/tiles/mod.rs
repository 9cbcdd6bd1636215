//! Map layers: their frames, legends, values and tiles. The functions block.

mod color_scale;
mod indexed_png;
mod layer;
mod markings;
mod model_frames;
mod model_layer;
mod model_palette;
mod precipitation_layer;
mod resampling;

use std::sync::Arc;

pub use self::layer::{Layer, LayerId, LayerValue};
pub use self::model_frames::FieldCache;

use self::model_layer::{MODEL_LAYERS, ModelLayer};
use crate::coordinates::{BoundingBox, Position};
use crate::forecast::StoreError;
use crate::grid::Viewport;
use crate::radar::{RadarError, Timeline};
use crate::state::AppState;

const TILE_SIZE: usize = 256;
const MAX_ZOOM: u32 = 18;

#[derive(Debug, thiserror::Error)]
pub enum TileError {
    #[error("z must be at most {MAX_ZOOM}, got {0}")]
    Zoom(u32),
    #[error("x and y must be less than {tile_count} at z {z}, got x {x} and y {y}")]
    Index {
        z: u32,
        x: u32,
        y: u32,
        tile_count: u32,
    },
    #[error("frame {0:?} does not exist or has expired")]
    UnknownFrame(String),
    #[error(transparent)]
    Radar(#[from] RadarError),
    #[error(transparent)]
    ModelStore(#[from] Arc<StoreError>),
    #[error(transparent)]
    Encoding(#[from] png::EncodingError),
}

#[derive(Clone, Copy, Debug)]
pub struct TileAddress {
    z: u32,
    x: u32,
    y: u32,
}

impl TileAddress {
    pub fn new(z: u32, x: u32, y: u32) -> Result<Self, TileError> {
        if z > MAX_ZOOM {
            return Err(TileError::Zoom(z));
        }
        let tile_count = 1 << z;
        if x.max(y) >= tile_count {
            return Err(TileError::Index {
                z,
                x,
                y,
                tile_count,
            });
        }
        Ok(Self { z, x, y })
    }

    fn to_viewport(self) -> Viewport {
        Viewport::from_tile(self.z, self.x, self.y, TILE_SIZE)
    }
}

pub fn list_layers(state: &AppState, bbox: BoundingBox) -> Result<Vec<Layer>, TileError> {
    let timeline = Timeline::read(&state.radar_feeds, bbox, state.clock.now())?;
    let mut layers = vec![
        precipitation_layer::describe_layer(LayerId::Radar, timeline.list_observations()),
        precipitation_layer::describe_layer(LayerId::Nowcast, timeline.list_nowcasts()),
    ];
    for layer in &MODEL_LAYERS {
        layers.push(layer.describe_layer(state, bbox)?);
    }
    Ok(layers)
}

pub fn read_value(
    state: &AppState,
    layer_id: LayerId,
    frame_id: &str,
    position: Position,
) -> Result<LayerValue, TileError> {
    match find_model_layer(layer_id) {
        Some(layer) => layer.read_value(state, frame_id, position),
        None => precipitation_layer::read_value(&state.radar_feeds, frame_id, position),
    }
}

/// Returns a PNG.
pub fn render_tile(
    state: &AppState,
    layer_id: LayerId,
    frame_id: &str,
    address: TileAddress,
) -> Result<Vec<u8>, TileError> {
    match find_model_layer(layer_id) {
        Some(layer) => layer.render_tile(state, frame_id, address),
        None => precipitation_layer::render_tile(&state.radar_feeds, frame_id, address),
    }
}

fn find_model_layer(id: LayerId) -> Option<&'static ModelLayer> {
    MODEL_LAYERS.iter().find(|layer| layer.id == id)
}
