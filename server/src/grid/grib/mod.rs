//! GRIB2 files. Scanning reads only the headers, so that a caller decodes just the fields it needs.

mod complex_packing;
mod grid_definition;
mod product;
mod scanner;
mod section;

use std::io::{self, Read, Seek};
use std::ops::Range;

use grib::Grib2SubmessageDecoder;
use jiff::Timestamp;

use self::grid_definition::GridDefinition;
pub use self::product::{Product, StatisticalProcess, TimeWindow};
pub use self::scanner::scan_messages;
use self::section::Section;
use super::{Field, LatLonGrid};

#[derive(Debug, thiserror::Error)]
pub enum GribError {
    #[error("the file is empty")]
    Empty,
    #[error("no GRIB edition 2 message starts at byte {0}")]
    NotGrib2(u64),
    #[error("the message at byte {0} is truncated")]
    Truncated(u64),
    #[error("section {0} of a message is missing or malformed")]
    MalformedSection(u8),
    #[error(
        "the grid is unsupported: it must be a regular latitude-longitude grid of at most {} points, scanned in rows from west to east",
        grid_definition::MAX_POINT_COUNT
    )]
    UnsupportedGrid,
    #[error("cannot unpack the values: packing template 5.{0} is unsupported")]
    UnsupportedPacking(u16),
    #[error("cannot unpack the values: {0}")]
    Unpack(grib::GribError),
    #[error(transparent)]
    Io(#[from] io::Error),
}

/// The headers of one field, and the location of its values in the file.
#[derive(Clone, Debug)]
pub struct Message {
    /// The originating centre: 7 is NCEP and 98 is ECMWF.
    pub centre: u16,
    pub reference_time: Timestamp,
    /// Discipline, category and number.
    pub parameter: [u8; 3],
    /// `None` unless the product definition template is 4.0 or 4.8.
    pub product: Option<Product>,
    grid_definition: Option<GridDefinition>,
    /// The byte ranges of sections 5, 6 and 7.
    data_ranges: [Range<u64>; 3],
}

impl Message {
    pub fn grid(&self) -> Result<LatLonGrid, GribError> {
        Ok(self.grid_definition.ok_or(GribError::UnsupportedGrid)?.grid)
    }

    /// Decodes the values, in their native unit. `reader` must hold the bytes that were scanned.
    pub fn decode_field(&self, mut reader: impl Read + Seek) -> Result<Field, GribError> {
        let GridDefinition {
            grid,
            is_south_to_north,
        } = self.grid_definition.ok_or(GribError::UnsupportedGrid)?;
        let [representation, bitmap, data] = self
            .data_ranges
            .clone()
            .map(|range| Section::read(&mut reader, range));
        let mut values = unpack_values(grid.cell_count(), representation?, bitmap?, data?)?;
        if values.len() != grid.cell_count() {
            return Err(GribError::MalformedSection(7));
        }
        if is_south_to_north {
            values = values
                .rchunks_exact(grid.column_count)
                .collect::<Vec<_>>()
                .concat();
        }
        Ok(Field { grid, values })
    }
}

fn unpack_values(
    point_count: usize,
    representation: Section,
    bitmap: Section,
    data: Section,
) -> Result<Vec<f32>, GribError> {
    if representation.read_u32(6)? as usize > point_count {
        return Err(GribError::MalformedSection(5));
    }
    match representation.read_u16(10)? {
        2 | 3 => {
            let values = complex_packing::unpack_values(&representation, data)?;
            apply_bitmap(values, &bitmap, point_count)
        }
        // Simple, JPEG 2000, PNG and CCSDS. The crate's run-length decoder has no memory bound.
        0 | 40..=42 => {
            let decoder =
                Grib2SubmessageDecoder::new(point_count, representation.0, bitmap.0, data.0)
                    .map_err(GribError::Unpack)?;
            let mut values = Vec::with_capacity(point_count);
            values.extend(decoder.dispatch().map_err(GribError::Unpack)?);
            Ok(values)
        }
        template => Err(GribError::UnsupportedPacking(template)),
    }
}

/// Inserts NaN at each point that `bitmap` marks as missing.
fn apply_bitmap(
    values: Vec<f32>,
    bitmap: &Section,
    point_count: usize,
) -> Result<Vec<f32>, GribError> {
    let bits = match bitmap.read_u8(6)? {
        255 => return Ok(values),
        0 => &bitmap.0[6..],
        _ => return Err(GribError::MalformedSection(6)),
    };
    let mut values = values.into_iter();
    (0..point_count)
        .map(|index| match bits.get(index / 8)? & (0x80 >> (index % 8)) {
            0 => Some(f32::NAN),
            _ => values.next(),
        })
        .collect::<Option<_>>()
        .ok_or(GribError::MalformedSection(6))
}
