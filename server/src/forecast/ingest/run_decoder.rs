//! The stored variables of a run, computed from its messages and cropped to the bounding box.

use super::IngestError;
use super::catalog::Catalog;
use super::identity::{FLAGGED_TYPE_CODES, Quantity};
use super::wet_fraction::compute_wet_fraction;
use crate::coordinates::BoundingBox;
use crate::forecast::epoch_hour::EpochHour;
use crate::forecast::formulas::compute_relative_humidity;
use crate::forecast::store::Layout;
use crate::forecast::variable::Variable;
use crate::grid::{Field, GridWindow};

pub struct RunDecoder {
    pub catalog: Catalog,
    /// The cropped grid and every step.
    pub series_layout: Layout,
    window: GridWindow,
    wave_window: Option<GridWindow>,
}

impl RunDecoder {
    pub fn new(catalog: Catalog, bbox: BoundingBox) -> Result<Self, IngestError> {
        let find_window = |variable: Variable| catalog.get_grid(variable)?.find_window(bbox);
        let window = find_window(Variable::Temperature).ok_or(IngestError::OutsideBoundingBox)?;
        Ok(Self {
            series_layout: Layout {
                grid: window.grid,
                hours: catalog.list_step_hours(),
            },
            window,
            wave_window: find_window(Variable::WaveHeight),
            catalog,
        })
    }

    /// The steps of `variable` up to `hour_count` hours after its first, if it has any.
    pub fn find_field_layout(&self, variable: Variable, hour_count: i64) -> Option<Layout> {
        let list_hours =
            |variable: Variable| self.catalog.list_instant_hours(Quantity::Stored(variable));
        let mut hours = list_hours(variable);
        if variable == Variable::Humidity && hours.is_empty() {
            let temperature_hours = list_hours(Variable::Temperature);
            hours = list_hours(Variable::DewPoint);
            hours.retain(|hour| temperature_hours.contains(hour));
        }
        let last_hour = hours.first()? + hour_count;
        hours.retain(|&hour| hour <= last_hour);
        Some(Layout {
            grid: self.get_window(variable)?.grid,
            hours,
        })
    }

    pub fn list_interval_variables(&self) -> Vec<Variable> {
        let is_interval_variable = |&variable: &Variable| match variable {
            Variable::PrecipitationType | Variable::WetFraction => true,
            Variable::LowMidCloud => self.catalog.has_only_windows(Quantity::LowCloud),
            _ => self.catalog.has_only_windows(Quantity::Stored(variable)),
        };
        Variable::SERIES
            .into_iter()
            .filter(is_interval_variable)
            .collect()
    }

    pub fn decode_variable(
        &self,
        variable: Variable,
        hour: EpochHour,
    ) -> Result<Option<Field>, IngestError> {
        let field = match variable {
            Variable::Humidity => self.decode_humidity(hour)?,
            Variable::LowMidCloud => self.combine_quantities(
                [Quantity::LowCloud, Quantity::MiddleCloud],
                hour,
                f32::max,
            )?,
            Variable::PrecipitationType => self.decode_precipitation_type(hour)?,
            _ => self
                .catalog
                .decode_quantity(Quantity::Stored(variable), hour)?,
        };
        Ok(field
            .zip(self.get_window(variable))
            .map(|(field, window)| field.crop_to_window(window)))
    }

    /// Passes each series variable that the run has at `hour` to `consume_field`.
    pub fn decode_step(
        &self,
        hour: EpochHour,
        mut consume_field: impl FnMut(Variable, Field),
    ) -> Result<(), IngestError> {
        // The wet fraction needs the cells outside the bounding box too.
        if let Some(precipitation) = self
            .catalog
            .decode_quantity(Quantity::Stored(Variable::Precipitation), hour)?
        {
            consume_field(
                Variable::WetFraction,
                compute_wet_fraction(&precipitation).crop_to_window(self.window),
            );
            consume_field(
                Variable::Precipitation,
                precipitation.crop_to_window(self.window),
            );
        }
        for variable in Variable::SERIES {
            if !matches!(variable, Variable::Precipitation | Variable::WetFraction)
                && let Some(field) = self.decode_variable(variable, hour)?
            {
                consume_field(variable, field);
            }
        }
        Ok(())
    }

    fn get_window(&self, variable: Variable) -> Option<GridWindow> {
        match variable {
            Variable::WaveHeight => self.wave_window,
            _ => Some(self.window),
        }
    }

    fn decode_humidity(&self, hour: EpochHour) -> Result<Option<Field>, IngestError> {
        if let Some(field) = self
            .catalog
            .decode_quantity(Quantity::Stored(Variable::Humidity), hour)?
        {
            return Ok(Some(field));
        }
        let inputs = [Variable::Temperature, Variable::DewPoint].map(Quantity::Stored);
        self.combine_quantities(inputs, hour, compute_relative_humidity)
    }

    fn combine_quantities(
        &self,
        quantities: [Quantity; 2],
        hour: EpochHour,
        combine: impl Fn(f32, f32) -> f32,
    ) -> Result<Option<Field>, IngestError> {
        let [first, second] =
            quantities.map(|quantity| self.catalog.decode_quantity(quantity, hour));
        Ok(first?
            .zip(second?)
            .map(|(first, second)| first.combine_values(&second, combine)))
    }

    /// ECMWF reports a code; NCEP reports one flag for each type.
    fn decode_precipitation_type(&self, hour: EpochHour) -> Result<Option<Field>, IngestError> {
        let mut codes =
            self.decode_interval_state(Quantity::Stored(Variable::PrecipitationType), hour)?;
        for code in FLAGGED_TYPE_CODES {
            let Some(flags) = self.decode_interval_state(Quantity::TypeFlag(code), hour)? else {
                continue;
            };
            let other_codes = codes.unwrap_or_else(|| Field {
                grid: flags.grid,
                values: vec![0.0; flags.values.len()],
            });
            codes = Some(other_codes.combine_values(&flags, |other_code, flag| {
                if flag >= 0.5 { code.into() } else { other_code }
            }));
        }
        Ok(codes)
    }

    /// A state at an instant stands for the interval that it ends.
    fn decode_interval_state(
        &self,
        quantity: Quantity,
        hour: EpochHour,
    ) -> Result<Option<Field>, IngestError> {
        let end_hour = self
            .series_layout
            .hours
            .iter()
            .find(|&&step_hour| step_hour > hour);
        match end_hour {
            Some(_) if self.catalog.has_only_windows(quantity) => {
                self.catalog.decode_quantity(quantity, hour)
            }
            Some(&end_hour) => self.catalog.decode_quantity(quantity, end_hour),
            None => Ok(None),
        }
    }
}
