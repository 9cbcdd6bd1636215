//! What the API says about a map layer.

use std::fmt;

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum LayerId {
    Radar,
    Nowcast,
    Wind,
    Waves,
    Temperature,
    Humidity,
    Pressure,
}

impl fmt::Display for LayerId {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Layer {
    /// `radar`, `nowcast`, `wind`, `waves`, `temperature`, `humidity` or `pressure`. Ignore others.
    #[schema(value_type = String)]
    pub id: LayerId,
    /// Whether the layer has data anywhere in the requested box.
    pub is_available: bool,
    /// Oldest first. The frames of `nowcast` continue those of `radar`.
    pub frames: Vec<LayerFrame>,
    pub legend: Legend,
    /// The producers of the data in the box. Empty if the layer is not available.
    pub attribution: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LayerFrame {
    /// Names the data, so the same id always gives the same tiles.
    pub id: String,
    pub time: Timestamp,
    /// Relative to the server, such as `/tiles/radar/ID/{z}/{x}/{y}`. The tiles are translucent:
    /// draw them at full opacity.
    pub tile_url_template: String,
}

impl LayerFrame {
    pub(super) fn new(layer_id: LayerId, id: String, time: Timestamp) -> Self {
        Self {
            tile_url_template: format!("/tiles/{layer_id}/{id}/{{z}}/{{x}}/{{y}}"),
            id,
            time,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Legend {
    /// The unit of the stops and of the layer's values: `mm/h`, `km/h`, `m`, `°C`, `%` or `hPa`.
    pub unit: &'static str,
    /// Whether colours blend between stops. Otherwise each applies from its value to the next.
    pub is_continuous: bool,
    /// Ascending.
    pub stops: Vec<LegendStop>,
    /// The scale of snow, in mm/h of water, which tiles draw hatched. Empty for model layers.
    pub snow_stops: Vec<LegendStop>,
    /// The shade of areas that no radar covers, as `#RRGGBBAA`. Null for model layers.
    #[schema(required)]
    pub no_coverage_color: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct LegendStop {
    pub value: f32,
    /// `#RRGGBB`.
    pub color: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LayerValue {
    /// In the unit of the layer's legend. Null where the frame has no data.
    #[schema(required)]
    pub value: Option<f32>,
    /// The direction that the wind comes from, in degrees clockwise from north. Null for other layers.
    #[schema(required)]
    pub wind_dir: Option<f32>,
    /// Whether the precipitation is snow. False for model layers.
    pub is_snow: bool,
}
