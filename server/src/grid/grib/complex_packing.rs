//! Templates 5.2 and 5.3, the packing of GFS.
//!
//! The `grib` crate unpacks the other templates. Its decoder for these two allocates for each
//! group, rejects constant fields without groups, and does not bound the group lengths.

use itertools::izip;

use super::GribError;
use super::section::{SECTION_HEADER_LENGTH, Section, decode_signed};

const MISSING: i32 = i32::MIN;
const MALFORMED_DATA: GribError = GribError::MalformedSection(7);

/// A run of `length` values that are stored as offsets of `width` bits from `reference`.
struct Group {
    reference: u32,
    width: u32,
    length: usize,
}

pub fn unpack_values(representation: &Section, data: Section) -> Result<Vec<f32>, GribError> {
    let reference_value = f32::from_bits(representation.read_u32(12)?);
    let binary_factor = 2_f32.powi(decode_signed(representation.read_u16(16)?.into(), 16));
    let decimal_factor = 10_f32.powi(-decode_signed(representation.read_u16(18)?.into(), 16));
    let integers = unpack_integers(representation, &mut BitReader::new(data))?;
    let values = integers.into_iter().map(|integer| match integer {
        MISSING => f32::NAN,
        _ => (reference_value + integer as f32 * binary_factor) * decimal_factor,
    });
    Ok(values.collect())
}

fn unpack_integers(
    representation: &Section,
    reader: &mut BitReader,
) -> Result<Vec<i32>, GribError> {
    let group_count = representation.read_u32(32)?;
    if group_count == 0 {
        return Ok(vec![0; representation.read_u32(6)? as usize]);
    }
    let has_spatial_differencing = representation.read_u16(10)? == 3;
    if !has_spatial_differencing {
        return read_group_values(representation, reader);
    }
    let (order @ 1..=2, octet_count @ 1..=4) =
        (representation.read_u8(48)?, representation.read_u8(49)?)
    else {
        return Err(GribError::MalformedSection(5));
    };
    let width = u32::from(octet_count) * 8;
    let first_values = reader.read_list(width, order.into())?;
    let min_difference = decode_signed(reader.read_list(width, 1)?[0], width);
    let mut integers = read_group_values(representation, reader)?;
    integrate_differences(&mut integers, &first_values, min_difference);
    Ok(integers)
}

fn read_groups(representation: &Section, reader: &mut BitReader) -> Result<Vec<Group>, GribError> {
    let value_count = representation.read_u32(6)? as usize;
    let group_count = representation.read_u32(32)? as usize;
    if group_count > value_count {
        return Err(GribError::MalformedSection(5));
    }
    let references = reader.read_list(representation.read_u8(20)?.into(), group_count)?;
    let widths = reader.read_list(representation.read_u8(37)?.into(), group_count)?;
    let lengths = reader.read_list(representation.read_u8(47)?.into(), group_count)?;
    let min_width = u32::from(representation.read_u8(36)?);
    let min_length = representation.read_u32(38)? as usize;
    let length_increment = usize::from(representation.read_u8(42)?);
    let mut groups: Vec<Group> = izip!(references, widths, lengths)
        .map(|(reference, width, length)| Group {
            reference,
            width: width.saturating_add(min_width),
            length: min_length + length as usize * length_increment,
        })
        .collect();
    groups[group_count - 1].length = representation.read_u32(43)? as usize;
    let total_length = groups
        .iter()
        .map(|group| group.length)
        .fold(0, usize::saturating_add);
    if total_length != value_count {
        return Err(MALFORMED_DATA);
    }
    Ok(groups)
}

fn read_group_values(
    representation: &Section,
    reader: &mut BitReader,
) -> Result<Vec<i32>, GribError> {
    let reference_width = u32::from(representation.read_u8(20)?);
    // The largest zero, one or two numbers of a width stand for missing values.
    let missing_code_count = u64::from(representation.read_u8(23)?);
    let is_missing = |number: u32, width: u32| u64::from(number) + missing_code_count >= 1 << width;

    let mut integers = Vec::with_capacity(representation.read_u32(6)? as usize);
    for Group {
        reference,
        width,
        length,
    } in read_groups(representation, reader)?
    {
        if width > 0 {
            integers.extend(reader.read_numbers(width, length)?.map(|offset| {
                if is_missing(offset, width) {
                    MISSING
                } else {
                    reference.wrapping_add(offset).cast_signed()
                }
            }));
        } else if is_missing(reference, reference_width) {
            integers.resize(integers.len() + length, MISSING);
        } else {
            integers.resize(integers.len() + length, reference.cast_signed());
        }
    }
    Ok(integers)
}

/// Reverses spatial differencing, whose order is the length of `first_values`.
fn integrate_differences(integers: &mut [i32], first_values: &[u32], min_difference: i32) {
    let mut valid_integers = integers.iter_mut().filter(|integer| **integer != MISSING);
    let (mut previous, mut slope) = (0_i32, 0_i32);
    for (first_value, integer) in first_values.iter().zip(&mut valid_integers) {
        *integer = first_value.cast_signed();
        slope = integer.wrapping_sub(previous);
        previous = *integer;
    }
    let is_second_order = first_values.len() == 2;
    for integer in valid_integers {
        let difference = integer.wrapping_add(min_difference);
        slope = if is_second_order {
            slope.wrapping_add(difference)
        } else {
            difference
        };
        previous = previous.wrapping_add(slope);
        *integer = previous;
    }
}

/// Reads big-endian unsigned numbers of up to 32 bits.
struct BitReader {
    /// Padded, so that a whole `u64` can be loaded at every position.
    bytes: Vec<u8>,
    bit_position: usize,
    bit_count: usize,
}

impl BitReader {
    fn new(Section(mut bytes): Section) -> Self {
        let bit_count = bytes.len() * 8;
        bytes.extend([0; size_of::<u64>()]);
        Self {
            bytes,
            bit_position: SECTION_HEADER_LENGTH * 8,
            bit_count,
        }
    }

    fn read_numbers(
        &mut self,
        width: u32,
        count: usize,
    ) -> Result<impl Iterator<Item = u32>, GribError> {
        let start = self.bit_position;
        self.bit_position += width as usize * count;
        if width > u32::BITS || self.bit_position > self.bit_count {
            return Err(MALFORMED_DATA);
        }
        let bytes = self.bytes.as_slice();
        Ok((0..count).map(move |index| {
            let position = start + index * width as usize;
            let word = bytes[position / 8..]
                .first_chunk()
                .map_or(0, |&word| u64::from_be_bytes(word));
            (word << (position % 8)).unbounded_shr(u64::BITS - width) as u32
        }))
    }

    /// Reads numbers that are followed by padding up to the next octet.
    fn read_list(&mut self, width: u32, count: usize) -> Result<Vec<u32>, GribError> {
        let numbers = self.read_numbers(width, count)?.collect();
        self.bit_position = self.bit_position.next_multiple_of(8);
        Ok(numbers)
    }
}
