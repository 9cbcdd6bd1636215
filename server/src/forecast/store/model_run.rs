use std::collections::BTreeMap;
use std::path::PathBuf;

use jiff::Timestamp;

use super::{FieldArray, Manifest, SeriesArray, StoreError};
use crate::forecast::epoch_hour::{EpochHour, MAX_STEP_HOURS, to_timestamp};
use crate::forecast::variable::{MISSING_VALUE, Variable};
use crate::grid::{Field, LatLonGrid};

/// An immutable stored run. Its `read_` methods block: call them from `spawn_blocking`.
///
/// Map fields exist for temperature, humidity, pressure, the wind components and wave height,
/// from 3 hours before the run's first step (if an earlier run supplied them) to 48 hours after it.
pub struct ModelRun {
    directory: PathBuf,
    pub(in crate::forecast) manifest: Manifest,
    pub(in crate::forecast) series: SeriesArray,
    pub(in crate::forecast) fields: BTreeMap<Variable, FieldArray>,
    pub(in crate::forecast) terrain: Terrain,
}

/// Held in memory, because every forecast needs it to select a cell.
pub struct Terrain {
    pub orography: Option<Field>,
    pub land_fraction: Option<Field>,
}

/// A time as the index of the step at or before it, and its fraction of the way to the next step.
struct StepPosition {
    index: usize,
    fraction: f32,
}

impl ModelRun {
    pub(super) fn open(directory: PathBuf, manifest: Manifest) -> Result<Self, StoreError> {
        let mut fields = BTreeMap::new();
        for (&variable, layout) in &manifest.fields {
            fields.insert(variable, FieldArray::open(&directory, variable, layout)?);
        }
        let read_terrain = |variable: Variable| {
            fields
                .get(&variable)
                .map(|array| array.read_field(0))
                .transpose()
        };
        Ok(Self {
            series: SeriesArray::open(&directory)?,
            terrain: Terrain {
                orography: read_terrain(Variable::Orography)?,
                land_fraction: read_terrain(Variable::LandFraction)?,
            },
            directory,
            manifest,
            fields,
        })
    }

    /// Names the run and its content, for example `2026010100-3fa94c01`. It is safe in a URL path.
    pub fn id(&self) -> &str {
        &self.manifest.id
    }

    pub fn run_at(&self) -> Timestamp {
        self.manifest.run_at
    }

    /// `None` if the run has no map field of `variable`.
    pub fn get_map_grid(&self, variable: Variable) -> Option<LatLonGrid> {
        Some(self.fields.get(&variable)?.layout.grid)
    }

    pub fn has_map_field(&self, variable: Variable, time: Timestamp) -> bool {
        self.find_map_step(variable, time).is_some()
    }

    /// The whole field at `time`, interpolated linearly between steps.
    pub fn read_map_field(
        &self,
        variable: Variable,
        time: Timestamp,
    ) -> Result<Option<Field>, StoreError> {
        let Some((array, step)) = self.find_map_step(variable, time) else {
            return Ok(None);
        };
        let mut field = array.read_field(step.index)?;
        if step.fraction > 0.0 {
            let next_field = array.read_field(step.index + 1)?;
            field = field.combine_values(&next_field, |value, next_value| {
                value + (next_value - value) * step.fraction
            });
        }
        Ok(Some(field))
    }

    /// The values at each step, for each of `Variable::SERIES`.
    pub(in crate::forecast) fn read_cell_series(
        &self,
        row: usize,
        column: usize,
    ) -> Result<Vec<Vec<f32>>, StoreError> {
        let values = self.series.read_cell(row, column)?;
        // Zarr reads an absent file as missing values.
        if values.iter().all(|&value| value == MISSING_VALUE) && !self.directory.exists() {
            return Err(StoreError::Deleted);
        }
        let series = values
            .chunks_exact(self.manifest.series.hours.len())
            .zip(Variable::SERIES);
        Ok(series
            .map(|(values, variable)| variable.decode_values(values))
            .collect())
    }

    fn find_map_step(
        &self,
        variable: Variable,
        time: Timestamp,
    ) -> Option<(&FieldArray, StepPosition)> {
        let array = self.fields.get(&variable)?;
        Some((array, find_step_position(&array.layout.hours, time)?))
    }
}

fn find_step_position(hours: &[EpochHour], time: Timestamp) -> Option<StepPosition> {
    let index = hours.iter().rposition(|&hour| to_timestamp(hour) <= time)?;
    let step_time = to_timestamp(hours[index]);
    if step_time == time {
        return Some(StepPosition {
            index,
            fraction: 0.0,
        });
    }
    let next_hour = *hours.get(index + 1)?;
    let step_length = to_timestamp(next_hour).duration_since(step_time);
    (next_hour - hours[index] <= MAX_STEP_HOURS).then(|| StepPosition {
        index,
        fraction: time.duration_since(step_time).div_duration_f32(step_length),
    })
}
