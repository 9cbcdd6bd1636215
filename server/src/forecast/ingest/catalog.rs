//! The usable messages of a run's files, by quantity and time.

use std::collections::{BTreeMap, BTreeSet};
use std::fs::File;
use std::path::{Path, PathBuf};

use jiff::{SignedDuration, Timestamp};

use super::IngestError;
use super::identity::{Identity, Quantity, identify_message};
use super::intervals::{Window, find_interval};
use crate::forecast::epoch_hour::{EpochHour, MAX_STEP_HOURS, to_epoch_hour, to_timestamp};
use crate::forecast::variable::Variable;
use crate::grid::grib::{GribError, Message, StatisticalProcess, scan_messages};
use crate::grid::{Field, LatLonGrid};

/// Later steps are ignored. It bounds the size of a forecast.
pub const MAX_LEAD_HOURS: u16 = 840;

/// A message and the file that holds it.
struct Entry {
    path: PathBuf,
    message: Message,
    identity: Identity,
    /// Start and end are equal for a value at an instant.
    window: Window,
}

#[derive(Default)]
struct QuantityEntries {
    instants: BTreeMap<EpochHour, Entry>,
    /// Their values are integrals over time, in the quantity's unit times hours.
    windows: BTreeMap<Window, Entry>,
}

pub struct Catalog {
    pub run_at: Timestamp,
    pub centre: u16,
    atmosphere_grid: Option<LatLonGrid>,
    wave_grid: Option<LatLonGrid>,
    quantities: BTreeMap<Quantity, QuantityEntries>,
}

impl Catalog {
    /// Reads only headers. If the files hold several runs, it takes the newest.
    pub fn scan_files(paths: &[PathBuf]) -> Result<Self, IngestError> {
        let mut entries = Vec::new();
        for path in paths {
            let messages = read_grib_file(path, scan_messages)?;
            entries.extend(
                messages
                    .into_iter()
                    .filter_map(|message| create_entry(path, message)),
            );
        }
        let newest_message = entries
            .iter()
            .map(|entry| &entry.message)
            .max_by_key(|message| message.reference_time)
            .ok_or_else(|| IngestError::NoFields(paths.to_vec()))?;
        let mut catalog = Self {
            run_at: newest_message.reference_time,
            centre: newest_message.centre,
            atmosphere_grid: None,
            wave_grid: None,
            quantities: BTreeMap::new(),
        };
        entries.retain(|entry| entry.message.reference_time == catalog.run_at);
        entries
            .into_iter()
            .try_for_each(|entry| catalog.insert_entry(entry))?;
        Ok(catalog)
    }

    fn insert_entry(&mut self, entry: Entry) -> Result<(), IngestError> {
        let grid = entry.message.grid().map_err(|source| IngestError::Grib {
            path: entry.path.clone(),
            source,
        })?;
        let expected_grid = match entry.identity.quantity {
            Quantity::Stored(Variable::WaveHeight) => &mut self.wave_grid,
            _ => &mut self.atmosphere_grid,
        };
        if *expected_grid.get_or_insert(grid) != grid {
            return Err(IngestError::MixedGrids(entry.path));
        }
        let entries = self.quantities.entry(entry.identity.quantity).or_default();
        match entry.window {
            (start, end) if start == end => entries.instants.insert(end, entry),
            window => entries.windows.insert(window, entry),
        };
        Ok(())
    }

    /// Waves come from a separate model, which can have its own grid.
    pub fn get_grid(&self, variable: Variable) -> Option<LatLonGrid> {
        match variable {
            Variable::WaveHeight => self.wave_grid,
            _ => self.atmosphere_grid.or(self.wave_grid),
        }
    }

    /// The steps of the run, in ascending order.
    pub fn list_step_hours(&self) -> Vec<EpochHour> {
        let mut hours = BTreeSet::new();
        for entries in self.quantities.values() {
            hours.extend(entries.instants.keys());
            for &(start, end) in entries.windows.keys() {
                hours.insert(end);
                hours.extend((end - start <= MAX_STEP_HOURS).then_some(start));
            }
        }
        hours.into_iter().collect()
    }

    pub fn list_instant_hours(&self, quantity: Quantity) -> Vec<EpochHour> {
        let entries = self.quantities.get(&quantity);
        entries.map_or_else(Vec::new, |entries| {
            entries.instants.keys().copied().collect()
        })
    }

    /// Whether the run reports `quantity` over windows and never at an instant.
    pub fn has_only_windows(&self, quantity: Quantity) -> bool {
        self.quantities
            .get(&quantity)
            .is_some_and(|entries| entries.instants.is_empty())
    }

    /// The value at `hour` or, if `has_only_windows`, its mean over the interval from `hour`.
    pub fn decode_quantity(
        &self,
        quantity: Quantity,
        hour: EpochHour,
    ) -> Result<Option<Field>, IngestError> {
        let Some(entries) = self.quantities.get(&quantity) else {
            return Ok(None);
        };
        if !entries.instants.is_empty() {
            return entries.instants.get(&hour).map(decode_entry).transpose();
        }
        let Some(interval) = find_interval(&entries.windows, hour) else {
            return Ok(None);
        };
        let mut field = decode_entry(interval.minuend)?;
        if let Some(subtrahend) = interval.subtrahend {
            field = field.combine_values(&decode_entry(subtrahend)?, |total, earlier_total| {
                total - earlier_total
            });
        }
        // Packing error can make a difference negative. Unlike `max`, `clamp` keeps NaN.
        for value in &mut field.values {
            *value = (*value / interval.hour_count as f32).clamp(0.0, f32::MAX);
        }
        Ok(Some(field))
    }
}

/// Returns `None` for a message that no forecast uses.
fn create_entry(path: &Path, message: Message) -> Option<Entry> {
    let product = message.product?;
    let mut identity = identify_message(&message, product)?;
    let end = find_step_hour(&message, product.lead_time)?;
    let start = match (identity.quantity, product.window) {
        (Quantity::Stored(Variable::Precipitation), None) => return None,
        (_, None) => end,
        // ECMWF fills the windowed fields of step 0 with zeros.
        (_, Some(window)) if window.start >= product.lead_time => return None,
        (Quantity::Stored(Variable::Gust), Some(_)) => end,
        (quantity, Some(window)) => {
            let start = find_step_hour(&message, window.start)?;
            match (quantity, window.process) {
                (Quantity::Stored(Variable::Precipitation), _) => {}
                (
                    Quantity::Stored(Variable::Cloud)
                    | Quantity::LowCloud
                    | Quantity::MiddleCloud
                    | Quantity::TypeFlag(_),
                    StatisticalProcess::Mean,
                ) => identity.factor *= (end - start) as f32,
                _ => return None,
            }
            start
        }
    };
    Some(Entry {
        path: path.to_owned(),
        message,
        identity,
        window: (start, end),
    })
}

fn find_step_hour(message: &Message, lead_time: SignedDuration) -> Option<EpochHour> {
    let time = message.reference_time.checked_add(lead_time).ok()?;
    let hour = to_epoch_hour(time);
    let is_in_range = (0..=MAX_LEAD_HOURS.into()).contains(&lead_time.as_hours());
    (is_in_range && to_timestamp(hour) == time).then_some(hour)
}

fn decode_entry(entry: &Entry) -> Result<Field, IngestError> {
    let mut field = read_grib_file(&entry.path, |file| entry.message.decode_field(file))?;
    let Identity { factor, offset, .. } = entry.identity;
    for value in &mut field.values {
        *value = *value * factor + offset;
    }
    Ok(field)
}

fn read_grib_file<T>(
    path: &Path,
    read: impl FnOnce(File) -> Result<T, GribError>,
) -> Result<T, IngestError> {
    let result = File::open(path).map_err(GribError::Io).and_then(read);
    result.map_err(|source| IngestError::Grib {
        path: path.to_owned(),
        source,
    })
}
