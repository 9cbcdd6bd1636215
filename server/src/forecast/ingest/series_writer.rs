//! Transposes a run from one field for each step to one time series for each cell. A run is larger
//! than memory, so it passes through a staging file.

use std::fs::File;
use std::io::{self, Read, Seek, SeekFrom, Write};
use std::ops::Range;
use std::path::Path;
use std::sync::{Mutex, PoisonError};

use itertools::iproduct;
use rayon::prelude::*;

use super::{IngestError, RunWriter};
use crate::forecast::store::{Layout, ModelRun, SeriesArray, StoreError};
use crate::forecast::variable::{MISSING_VALUE, Variable};

/// Enough for the whole local day and for a chart of the last 24 hours.
const HISTORY_HOURS: i64 = 36;
const VARIABLE_COUNT: usize = Variable::SERIES.len();

pub fn write_series(writer: &RunWriter) -> Result<Layout, IngestError> {
    let mut layout = writer.decoder.series_layout.clone();
    let history_steps = writer.previous_run.map_or(0..0, |run| {
        layout.prepend_history(&run.manifest.series, HISTORY_HOURS)
    });
    let array = SeriesArray::create(writer.run_directory, &layout)?;
    let staging_file = stage_steps(writer)?;

    writer
        .progress
        .start_phase("writing rows", layout.grid.row_count);
    let create_row = || vec![MISSING_VALUE; staging_file.row_length * layout.hours.len()];
    (0..layout.grid.row_count)
        .into_par_iter()
        .try_for_each_init(create_row, |row_values, row| {
            if let Some(previous_run) = writer.previous_run.filter(|_| !history_steps.is_empty()) {
                copy_history(
                    previous_run,
                    row,
                    history_steps.clone(),
                    row_values,
                    layout.hours.len(),
                );
            }
            transpose_row(
                &staging_file.read_row(row)?,
                &layout,
                history_steps.len(),
                row_values,
            );
            array.write_row(row, row_values)?;
            writer.progress.complete_item()
        })?;
    Ok(layout)
}

fn stage_steps<'a>(writer: &RunWriter<'a>) -> Result<StagingFile<'a>, IngestError> {
    let Layout { grid, hours } = &writer.decoder.series_layout;
    let staging_file = StagingFile::create(writer.run_directory, &writer.decoder.series_layout)?;
    writer.progress.start_phase("decoding steps", hours.len());
    let create_step = || vec![MISSING_VALUE; grid.cell_count() * VARIABLE_COUNT];
    hours.par_iter().enumerate().try_for_each_init(
        create_step,
        |step_values, (step_index, &hour)| {
            step_values.fill(MISSING_VALUE);
            writer.decoder.decode_step(hour, |variable, field| {
                let staged_rows = step_values
                    .chunks_exact_mut(grid.column_count)
                    .skip(variable as usize)
                    .step_by(VARIABLE_COUNT);
                for (staged_row, row) in
                    staged_rows.zip(field.values.chunks_exact(grid.column_count))
                {
                    for (staged_value, value) in
                        staged_row.iter_mut().zip(variable.encode_values(row))
                    {
                        *staged_value = value;
                    }
                }
            })?;
            staging_file.write_step(step_index, step_values)?;
            writer.progress.complete_item()
        },
    )?;
    Ok(staging_file)
}

/// From `[step, variable, column]` to `[column, variable, step]`, after `history_length` steps.
fn transpose_row(
    staged_values: &[i16],
    layout: &Layout,
    history_length: usize,
    row_values: &mut [i16],
) {
    let (column_count, series_length) = (layout.grid.column_count, layout.hours.len());
    // In this order, consecutive series read the same cache lines of `staged_values`.
    for (variable_index, column) in iproduct!(0..VARIABLE_COUNT, 0..column_count) {
        let series_start = (column * VARIABLE_COUNT + variable_index) * series_length;
        let series = &mut row_values[series_start..][history_length..series_length];
        let staged_steps = staged_values.chunks_exact(VARIABLE_COUNT * column_count);
        for (value, staged_step) in series.iter_mut().zip(staged_steps) {
            *value = staged_step[variable_index * column_count + column];
        }
    }
}

/// Copies `steps` of `previous_run` to the start of each series of `series_length` values.
fn copy_history(
    previous_run: &ModelRun,
    row: usize,
    steps: Range<usize>,
    row_values: &mut [i16],
    series_length: usize,
) {
    let previous_length = previous_run.manifest.series.hours.len();
    // A damaged run must not prevent its own replacement.
    let previous_values = previous_run.series.read_row(row).unwrap_or_else(|error| {
        tracing::warn!(row, %error, "cannot copy the preceding hours");
        vec![MISSING_VALUE; row_values.len() / series_length * previous_length]
    });
    for (series, previous_series) in row_values
        .chunks_exact_mut(series_length)
        .zip(previous_values.chunks_exact(previous_length))
    {
        series[..steps.len()].copy_from_slice(&previous_series[steps.clone()]);
    }
}

/// `[step, row, variable, column]`. The file has no name, so a killed process leaves nothing behind.
struct StagingFile<'a> {
    file: Mutex<File>,
    directory: &'a Path,
    step_count: usize,
    row_count: usize,
    /// The number of values in one row of one step.
    row_length: usize,
}

impl<'a> StagingFile<'a> {
    fn create(directory: &'a Path, layout: &Layout) -> Result<Self, StoreError> {
        let file = tempfile::tempfile_in(directory)
            .map_err(|error| StoreError::from_io(directory, error))?;
        Ok(Self {
            file: Mutex::new(file),
            directory,
            step_count: layout.hours.len(),
            row_count: layout.grid.row_count,
            row_length: VARIABLE_COUNT * layout.grid.column_count,
        })
    }

    fn write_step(&self, step_index: usize, values: &[i16]) -> Result<(), StoreError> {
        self.access_at(step_index, 0, |file| {
            file.write_all(bytemuck::cast_slice(values))
        })
    }

    /// Returns `[step, variable, column]`.
    fn read_row(&self, row: usize) -> Result<Vec<i16>, StoreError> {
        let mut values = vec![0; self.step_count * self.row_length];
        for (step_index, step_values) in values.chunks_exact_mut(self.row_length).enumerate() {
            self.access_at(step_index, row, |file| {
                file.read_exact(bytemuck::cast_slice_mut(step_values))
            })?;
        }
        Ok(values)
    }

    fn access_at(
        &self,
        step_index: usize,
        row: usize,
        access: impl FnOnce(&mut File) -> io::Result<()>,
    ) -> Result<(), StoreError> {
        let offset = (step_index * self.row_count + row) as u64
            * (self.row_length * size_of::<i16>()) as u64;
        let mut file = self.file.lock().unwrap_or_else(PoisonError::into_inner);
        let result = file
            .seek(SeekFrom::Start(offset))
            .and_then(|_| access(&mut file));
        result.map_err(|error| StoreError::from_io(self.directory, error))
    }
}
