//! Writes the whole fields: the terrain, and the steps that the map shows.

use std::collections::BTreeMap;

use rayon::prelude::*;

use super::{IngestError, RunWriter};
use crate::forecast::store::{FieldArray, Layout};
use crate::forecast::variable::Variable;

/// Map fields cover this many hours from the first step, far longer than a run normally serves.
pub const MAP_HOURS: u16 = 48;
const HISTORY_HOURS: i64 = 3;

pub fn write_fields(writer: &RunWriter) -> Result<BTreeMap<Variable, Layout>, IngestError> {
    let mut layouts = BTreeMap::new();
    for variable in Variable::TERRAIN {
        if let Some(layout) = writer.decoder.find_field_layout(variable, 0) {
            layouts.insert(variable, write_variable(writer, variable, layout, None)?);
        }
    }
    writer
        .progress
        .start_phase("writing map variables", Variable::MAP.len());
    for variable in Variable::MAP {
        if let Some(layout) = writer.decoder.find_field_layout(variable, MAP_HOURS.into()) {
            let previous_array = writer
                .previous_run
                .and_then(|run| run.fields.get(&variable));
            layouts.insert(
                variable,
                write_variable(writer, variable, layout, previous_array)?,
            );
        }
        writer.progress.complete_item()?;
    }
    Ok(layouts)
}

/// Returns `run_layout` with the steps that were copied from `previous_array`.
fn write_variable(
    writer: &RunWriter,
    variable: Variable,
    run_layout: Layout,
    previous_array: Option<&FieldArray>,
) -> Result<Layout, IngestError> {
    // A damaged run must not prevent its own replacement, so unreadable history is omitted.
    let history = previous_array.and_then(|previous_array| {
        let mut layout = run_layout.clone();
        let steps = layout.prepend_history(&previous_array.layout, HISTORY_HOURS);
        let fields: Result<Vec<_>, _> = steps
            .map(|step_index| previous_array.read_field(step_index))
            .collect();
        Some((layout, fields.ok()?))
    });
    let (layout, history_fields) = history.unwrap_or((run_layout, Vec::new()));

    let array = FieldArray::create(writer.run_directory, variable, &layout)?;
    layout.hours.par_iter().enumerate().try_for_each(
        |(step_index, &hour)| -> Result<(), IngestError> {
            if let Some(field) = history_fields.get(step_index) {
                array.write_field(step_index, field)?;
            } else if let Some(field) = writer.decoder.decode_variable(variable, hour)? {
                array.write_field(step_index, &field)?;
            }
            Ok(())
        },
    )?;
    Ok(layout)
}
