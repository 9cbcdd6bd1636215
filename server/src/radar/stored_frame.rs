//! A frame on disk: a directory with the extent and one Zarr array per level. A tile reads only the
//! chunks that it shows, so a serving process keeps no frames in memory.

use std::borrow::Cow;
use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::{fs, io};

use zarrs::array::codec::ZstdCodec;
use zarrs::array::{Array, ArrayBuilder, CodecOptions, data_type};
use zarrs::filesystem::FilesystemStore;

use super::frame::find_coarsest_level;
use super::snow::SnowMask;
use super::{CellWindow, Frame, Precipitation, RadarError};
use crate::grid::{Image, Raster, RasterGeometry};

const EXTENT_FILE_NAME: &str = "extent.json";
const CHUNK_SIZE: u64 = 128;
const COMPRESSION_LEVEL: i32 = 1;

type ZarrError = Box<dyn std::error::Error + Send + Sync>;

pub(super) struct StoredFrame {
    directory: PathBuf,
    geometry: RasterGeometry,
}

impl StoredFrame {
    pub fn open(directory: PathBuf) -> Result<Option<Self>, RadarError> {
        let json = match fs::read(directory.join(EXTENT_FILE_NAME)) {
            Err(error) if error.kind() == io::ErrorKind::NotFound => return Ok(None),
            result => result?,
        };
        let geometry =
            RasterGeometry::new(serde_json::from_slice(&json).map_err(io::Error::from)?)?;
        Ok(Some(Self {
            directory,
            geometry,
        }))
    }
}

impl Frame for StoredFrame {
    fn geometry(&self) -> &RasterGeometry {
        &self.geometry
    }

    fn read_window(
        &self,
        level: u32,
        window: &CellWindow,
    ) -> Result<Image<Precipitation>, RadarError> {
        let codes = read_array(&self.directory.join(level.to_string()), window)
            .map_err(io::Error::other)?;
        let cells = codes.into_iter().map(Precipitation).collect();
        Ok(Image::new(window.columns.len(), cells))
    }
}

pub(super) fn write_frame(
    directory: &Path,
    rates: &Raster,
    snow_mask: &SnowMask,
) -> io::Result<()> {
    fs::create_dir_all(directory)?;
    let extent_file = fs::File::create(directory.join(EXTENT_FILE_NAME))?;
    serde_json::to_writer(&extent_file, rates.geometry.extent())?;
    extent_file.sync_all()?;
    let mut level_rates = Cow::Borrowed(rates);
    for level in 0..=find_coarsest_level(&rates.geometry) {
        let cells = snow_mask.classify_rates(&level_rates);
        write_array(&directory.join(level.to_string()), &cells).map_err(io::Error::other)?;
        level_rates = Cow::Owned(level_rates.halve());
    }
    Ok(())
}

/// All chunks are in one shard, and so in one file.
fn write_array(directory: &Path, cells: &Image<Precipitation>) -> Result<(), ZarrError> {
    let shape = [cells.height() as u64, cells.width() as u64];
    let shard_shape = shape.map(|length| length.next_multiple_of(CHUNK_SIZE));
    let array = ArrayBuilder::new(
        shape,
        shard_shape.to_vec(),
        data_type::int16(),
        Precipitation::NO_COVERAGE.0,
    )
    .subchunk_shape(vec![CHUNK_SIZE; 2])
    .bytes_to_bytes_codecs(vec![Arc::new(ZstdCodec::new(COMPRESSION_LEVEL, false))])
    .build(Arc::new(FilesystemStore::new(directory)?), "/")?;
    array.store_metadata()?;
    let codes: Vec<i16> = cells.values().iter().map(|cell| cell.0).collect();
    Ok(array.store_array_subset(&array.subset_all(), codes)?)
}

fn read_array(directory: &Path, window: &CellWindow) -> Result<Vec<i16>, ZarrError> {
    let array = Array::open(Arc::new(FilesystemStore::new(directory)?), "/")?;
    let subset = [&window.rows, &window.columns].map(|range| range.start as u64..range.end as u64);
    // One thread, so that a request does not wait for an ingestion that occupies the thread pool.
    let options = CodecOptions::default().with_concurrent_target(1);
    Ok(array.retrieve_array_subset_opt(&subset, &options)?)
}
