use std::io::{Read, Seek, SeekFrom};
use std::ops::Range;

use jiff::Timestamp;
use jiff::civil::DateTime;
use jiff::tz::Offset;

use super::GribError;

/// Four octets of length and one of section number.
pub const SECTION_HEADER_LENGTH: usize = 5;

/// The bytes of a section, with its header. Octets are numbered from 1, as in the WMO's tables.
pub struct Section(pub Vec<u8>);

impl Section {
    pub fn read(reader: &mut (impl Read + Seek), range: Range<u64>) -> Result<Self, GribError> {
        let mut bytes = vec![0; (range.end - range.start) as usize];
        reader.seek(SeekFrom::Start(range.start))?;
        reader.read_exact(&mut bytes)?;
        Ok(Self(bytes))
    }

    pub fn read_u8(&self, octet: usize) -> Result<u8, GribError> {
        self.read_octets(octet).map(u8::from_be_bytes)
    }

    pub fn read_u16(&self, first_octet: usize) -> Result<u16, GribError> {
        self.read_octets(first_octet).map(u16::from_be_bytes)
    }

    pub fn read_u32(&self, first_octet: usize) -> Result<u32, GribError> {
        self.read_octets(first_octet).map(u32::from_be_bytes)
    }

    pub fn read_timestamp(&self, first_octet: usize) -> Result<Timestamp, GribError> {
        let year = self.read_u16(first_octet)?.cast_signed();
        let [month, day, hour, minute, second] =
            self.read_octets(first_octet + 2)?.map(u8::cast_signed);
        DateTime::new(year, month, day, hour, minute, second, 0)
            .and_then(|time| Offset::UTC.to_timestamp(time))
            .map_err(|_| self.create_error())
    }

    fn read_octets<const COUNT: usize>(
        &self,
        first_octet: usize,
    ) -> Result<[u8; COUNT], GribError> {
        let octets = self.0.get(first_octet - 1..).and_then(<[u8]>::first_chunk);
        octets.copied().ok_or_else(|| self.create_error())
    }

    fn create_error(&self) -> GribError {
        GribError::MalformedSection(self.0[SECTION_HEADER_LENGTH - 1])
    }
}

/// GRIB stores a signed integer as a sign bit and a magnitude, in `bit_count` bits.
pub fn decode_signed(bits: u32, bit_count: u32) -> i32 {
    let sign_mask = 1 << (bit_count - 1);
    let magnitude = (bits & !sign_mask).cast_signed();
    if bits & sign_mask == 0 {
        magnitude
    } else {
        -magnitude
    }
}
