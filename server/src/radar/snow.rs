//! Where precipitation falls as snow. Echoes cross the rain-snow line much faster than it moves, so
//! one mask applies to an observation and to its whole nowcast.

use jiff::Timestamp;

use super::Precipitation;
use super::filters::pool_scales;
use crate::forecast::{Providers, StoreError, Variable};
use crate::grid::{Field, Image, Raster, RasterGeometry, to_center};

/// In °C at 2 m. At this temperature about half of all precipitation is snow.
pub const MAX_SNOW_TEMPERATURE: f32 = 1.0;
const TYPE_CELL_SIZE_KM: f32 = 2.0;
const TEMPERATURE_CELL_SIZE_KM: f32 = 8.0;

/// Positive where it snows, on a coarsened copy of the frame's geometry.
pub(super) struct SnowMask(Raster);

impl SnowMask {
    /// `types` is a decoded `Product::PrecipitationType`. A dry cell gets the type of the nearest
    /// precipitation, because the nowcast can move rain into it.
    pub fn from_types(types: &Raster) -> Self {
        let types = types.coarsen_to(TYPE_CELL_SIZE_KM);
        let known_types = types
            .image
            .map(|value| if value.is_nan() { 0.0 } else { value });
        Self(Raster {
            geometry: types.geometry.clone(),
            image: pool_scales(&known_types),
        })
    }

    /// Each cell uses the first model that covers it. Without one, precipitation is rain.
    pub fn from_temperature(
        providers: &Providers,
        time: Timestamp,
        frame_geometry: &RasterGeometry,
    ) -> Result<Self, StoreError> {
        let fields: Vec<Field> = (providers.iter())
            .filter_map(|provider| provider.current_run())
            .filter_map(|run| run.read_map_field(Variable::Temperature, time).transpose())
            .collect::<Result<_, _>>()?;
        let geometry = frame_geometry.coarsen(frame_geometry.find_level(TEMPERATURE_CELL_SIZE_KM));
        let extent = geometry.extent();
        let image = Image::from_fn(extent.column_count, extent.row_count, |column, row| {
            geometry
                .unproject(to_center(column), to_center(row))
                .and_then(|position| {
                    fields
                        .iter()
                        .find_map(|field| field.sample_position(position))
                })
                .map_or(0.0, |temperature| MAX_SNOW_TEMPERATURE - temperature)
        });
        Ok(Self(Raster { geometry, image }))
    }

    /// `rates` has the frame's geometry at any level.
    pub fn classify_rates(&self, rates: &Raster) -> Image<Precipitation> {
        let Self(mask) = self;
        let scale = (rates.geometry.extent().cell_width / mask.geometry.extent().cell_width) as f32;
        Image::from_fn(rates.image.width(), rates.image.height(), |column, row| {
            let rate = rates.image.get(column, row);
            let (x, y) = (to_center(column) * scale, to_center(row) * scale);
            Precipitation::new(rate, rate > 0.0 && mask.image.sample(x, y) > 0.0)
        })
    }
}
