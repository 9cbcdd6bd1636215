use std::io::{Read, Seek, SeekFrom};
use std::ops::Range;

use super::grid_definition::parse_grid_definition;
use super::product::parse_product;
use super::section::{SECTION_HEADER_LENGTH, Section};
use super::{GribError, Message};

const INDICATOR_LENGTH: u64 = 16;
const END_MARKER: &[u8] = b"7777";
const MAX_SECTION_LENGTH: usize = 256 << 20;

/// The byte range of the latest section of each number.
type SectionRanges = [Option<Range<u64>>; 8];

/// Lists the fields of a file, which must consist of one or more complete GRIB2 messages.
pub fn scan_messages(mut reader: impl Read + Seek) -> Result<Vec<Message>, GribError> {
    let file_length = reader.seek(SeekFrom::End(0))?;
    let mut messages = Vec::new();
    let mut offset = 0;
    while offset < file_length {
        let (discipline, body) = read_indicator(&mut reader, offset, file_length)?;
        offset = body.end + END_MARKER.len() as u64;
        messages.extend(scan_sections(&mut reader, discipline, body)?);
    }
    if messages.is_empty() {
        return Err(GribError::Empty);
    }
    Ok(messages)
}

/// Returns the discipline of the message at `offset`, and the byte range of its sections 1 to 7.
fn read_indicator(
    reader: &mut (impl Read + Seek),
    offset: u64,
    file_length: u64,
) -> Result<(u8, Range<u64>), GribError> {
    let body_start = offset + INDICATOR_LENGTH;
    let Section(indicator) = Section::read(reader, offset..body_start.min(file_length))?;
    let [b'G', b'R', b'I', b'B', _, _, discipline, 2, ref length @ ..] = indicator[..] else {
        return Err(GribError::NotGrib2(offset));
    };
    let length = length
        .try_into()
        .map_err(|_| GribError::Truncated(offset))?;
    let end = offset.saturating_add(u64::from_be_bytes(length));
    let body_end = end.saturating_sub(END_MARKER.len() as u64);
    if body_end < body_start
        || end > file_length
        || Section::read(reader, body_end..end)?.0 != END_MARKER
    {
        return Err(GribError::Truncated(offset));
    }
    Ok((discipline, body_start..body_end))
}

/// A message can repeat its later sections: each section 7 completes one field.
fn scan_sections(
    reader: &mut (impl Read + Seek),
    discipline: u8,
    body: Range<u64>,
) -> Result<Vec<Message>, GribError> {
    let mut messages = Vec::new();
    let mut ranges = SectionRanges::default();
    let mut offset = body.start;
    while offset < body.end {
        let header = Section::read(reader, offset..offset + SECTION_HEADER_LENGTH as u64)?;
        let (length, number) = (header.read_u32(1)?, header.read_u8(5)?);
        let end = offset + u64::from(length);
        let has_valid_length =
            (SECTION_HEADER_LENGTH..=MAX_SECTION_LENGTH).contains(&(length as usize));
        if !has_valid_length || end > body.end || number > 7 {
            return Err(GribError::MalformedSection(number));
        }
        ranges[usize::from(number)] = Some(offset..end);
        if number == 7 {
            messages.push(parse_headers(reader, discipline, &ranges)?);
        }
        offset = end;
    }
    Ok(messages)
}

fn parse_headers(
    reader: &mut (impl Read + Seek),
    discipline: u8,
    ranges: &SectionRanges,
) -> Result<Message, GribError> {
    let get_range = |number: u8| {
        ranges[usize::from(number)]
            .clone()
            .ok_or(GribError::MalformedSection(number))
    };
    let identification = Section::read(reader, get_range(1)?)?;
    let grid_definition = Section::read(reader, get_range(3)?)?;
    let product = Section::read(reader, get_range(4)?)?;
    let reference_time = identification.read_timestamp(13)?;
    Ok(Message {
        centre: identification.read_u16(6)?,
        reference_time,
        parameter: [discipline, product.read_u8(10)?, product.read_u8(11)?],
        product: parse_product(&product, reference_time)?,
        grid_definition: parse_grid_definition(&grid_definition)?,
        data_ranges: [get_range(5)?, get_range(6)?, get_range(7)?],
    })
}
