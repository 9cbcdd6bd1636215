//! The Zarr arrays of a run. Their elements are `Variable`'s 16-bit encoding.

use std::path::Path;
use std::sync::Arc;

use serde_json::{Map, json};
use zarrs::array::codec::{ShuffleCodec, ZstdCodec};
use zarrs::array::{
    Array, ArrayBuilder, ArrayShardedExt, ArrayShardedReadableExt, ArrayShardedReadableExtCache,
    CodecOptions, data_type,
};
use zarrs::filesystem::FilesystemStore;

use super::{Layout, StoreError};
use crate::forecast::variable::{MISSING_VALUE, Variable};
use crate::grid::Field;

const SERIES_PATH: &str = "/series";
const ZSTD_LEVEL: i32 = 1;
/// Larger chunks compress faster and better, but a request decompresses a whole chunk.
const MAX_CELLS_PER_CHUNK: u64 = 3;

/// `[row, column, variable, step]`, with one file for each row, compressed in chunks of a few cells.
pub struct SeriesArray {
    array: Array<FilesystemStore>,
    shard_indexes: ArrayShardedReadableExtCache,
    cells_per_chunk: usize,
}

impl SeriesArray {
    pub fn create(run_directory: &Path, layout: &Layout) -> Result<Self, StoreError> {
        let [rows, columns, variables, steps] = [
            layout.grid.row_count,
            layout.grid.column_count,
            Variable::SERIES.len(),
            layout.hours.len(),
        ]
        .map(|count| count as u64);
        let mut builder = ArrayBuilder::new(
            vec![rows, columns, variables, steps],
            vec![1, columns, variables, steps],
            data_type::int16(),
            MISSING_VALUE,
        );
        builder
            .subchunk_shape(vec![1, count_cells_per_chunk(columns), variables, steps])
            .dimension_names(Some(["row", "column", "variable", "step"]));
        write_metadata(
            builder,
            run_directory,
            SERIES_PATH,
            layout,
            &Variable::SERIES,
        )?;
        Self::open(run_directory)
    }

    pub fn open(run_directory: &Path) -> Result<Self, StoreError> {
        let array = Array::open(open_storage(run_directory)?, SERIES_PATH)?;
        Ok(Self {
            shard_indexes: ArrayShardedReadableExtCache::new(&array),
            cells_per_chunk: array
                .subchunk_shape()
                .map_or(1, |shape| shape[1].get() as usize),
            array,
        })
    }

    pub fn write_row(&self, row: usize, values: &[i16]) -> Result<(), StoreError> {
        Ok(self
            .array
            .store_chunk_opt(&[row as u64, 0, 0, 0], values, &create_codec_options())?)
    }

    pub fn read_row(&self, row: usize) -> Result<Vec<i16>, StoreError> {
        Ok(self
            .array
            .retrieve_chunk_opt(&[row as u64, 0, 0, 0], &create_codec_options())?)
    }

    pub fn read_cell(&self, row: usize, column: usize) -> Result<Vec<i16>, StoreError> {
        let indices = [row as u64, (column / self.cells_per_chunk) as u64, 0, 0];
        let chunk: Vec<i16> = self.array.retrieve_subchunk_opt(
            &self.shard_indexes,
            &indices,
            &create_codec_options(),
        )?;
        let cell_length = chunk.len() / self.cells_per_chunk;
        Ok(chunk[column % self.cells_per_chunk * cell_length..][..cell_length].to_vec())
    }
}

/// Zarr requires the chunks to divide their file evenly.
fn count_cells_per_chunk(column_count: u64) -> u64 {
    (1..=MAX_CELLS_PER_CHUNK)
        .rfind(|&count| column_count.is_multiple_of(count))
        .unwrap_or(1)
}

/// `[step, row, column]` of one variable, with one file for each step.
pub struct FieldArray {
    array: Array<FilesystemStore>,
    variable: Variable,
    pub layout: Layout,
}

impl FieldArray {
    pub fn create(
        run_directory: &Path,
        variable: Variable,
        layout: &Layout,
    ) -> Result<Self, StoreError> {
        let [steps, rows, columns] = [
            layout.hours.len(),
            layout.grid.row_count,
            layout.grid.column_count,
        ]
        .map(|count| count as u64);
        let mut builder = ArrayBuilder::new(
            vec![steps, rows, columns],
            vec![1, rows, columns],
            data_type::int16(),
            MISSING_VALUE,
        );
        builder.dimension_names(Some(["step", "row", "column"]));
        write_metadata(
            builder,
            run_directory,
            &get_field_path(variable),
            layout,
            &[variable],
        )?;
        Self::open(run_directory, variable, layout)
    }

    pub fn open(
        run_directory: &Path,
        variable: Variable,
        layout: &Layout,
    ) -> Result<Self, StoreError> {
        let array = Array::open(open_storage(run_directory)?, &get_field_path(variable))?;
        Ok(Self {
            array,
            variable,
            layout: layout.clone(),
        })
    }

    pub fn write_field(&self, step_index: usize, field: &Field) -> Result<(), StoreError> {
        let values: Vec<i16> = self.variable.encode_values(&field.values).collect();
        let options = create_codec_options().with_store_empty_chunks(true);
        Ok(self
            .array
            .store_chunk_opt(&[step_index as u64, 0, 0], values.as_slice(), &options)?)
    }

    pub fn read_field(&self, step_index: usize) -> Result<Field, StoreError> {
        let values: Vec<i16> = self
            .array
            .retrieve_chunk_if_exists_opt(&[step_index as u64, 0, 0], &create_codec_options())?
            .ok_or(StoreError::Deleted)?;
        Ok(Field {
            grid: self.layout.grid,
            values: self.variable.decode_values(&values),
        })
    }
}

fn get_field_path(variable: Variable) -> String {
    format!("/fields/{variable:?}")
}

fn open_storage(run_directory: &Path) -> Result<Arc<FilesystemStore>, StoreError> {
    Ok(Arc::new(FilesystemStore::new(run_directory)?))
}

/// Callers already work in parallel, on rows, steps or requests.
fn create_codec_options() -> CodecOptions {
    CodecOptions::default().with_concurrent_target(1)
}

/// The attributes are for other Zarr readers; the server reads the manifest.
fn write_metadata(
    mut builder: ArrayBuilder,
    run_directory: &Path,
    array_path: &str,
    layout: &Layout,
    variables: &[Variable],
) -> Result<(), StoreError> {
    let resolutions: Vec<f32> = variables
        .iter()
        .copied()
        .map(Variable::resolution)
        .collect();
    let attributes = [
        ("layout", json!(layout)),
        ("variables", json!(variables)),
        ("resolutions", json!(resolutions)),
    ];
    builder
        .bytes_to_bytes_codecs(vec![
            Arc::new(ShuffleCodec::new(size_of::<i16>())),
            Arc::new(ZstdCodec::new(ZSTD_LEVEL, false)),
        ])
        .attributes(Map::from_iter(
            attributes.map(|(key, value)| (key.to_owned(), value)),
        ))
        .build(open_storage(run_directory)?, array_path)?
        .store_metadata()?;
    Ok(())
}
