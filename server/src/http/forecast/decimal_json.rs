//! JSON for responses that consist mostly of rounded numbers.

use std::io;

use serde::Serialize;
use serde_json::ser::{CompactFormatter, Formatter, Serializer};

/// A 16-day forecast fits without reallocation.
const INITIAL_CAPACITY: usize = 120 * 1024;

pub fn serialize_json(value: &impl Serialize) -> serde_json::Result<Vec<u8>> {
    let mut serializer =
        Serializer::with_formatter(Vec::with_capacity(INITIAL_CAPACITY), TenthsFormatter);
    value.serialize(&mut serializer)?;
    Ok(serializer.into_inner())
}

/// Writes a multiple of 0.1 with integer arithmetic, instead of searching for its shortest form.
struct TenthsFormatter;

impl Formatter for TenthsFormatter {
    fn write_f32<W: ?Sized + io::Write>(&mut self, writer: &mut W, value: f32) -> io::Result<()> {
        let tenths = (value.abs() * 10.0 + 0.5) as u16;
        if f32::from(tenths) / 10.0 != value.abs() {
            return CompactFormatter.write_f32(writer, value);
        }
        if value < 0.0 {
            writer.write_all(b"-")?;
        }
        let get_digit = |divisor: u16| b'0' + (tenths / divisor % 10) as u8;
        for divisor in [10_000, 1000, 100] {
            if tenths >= divisor {
                writer.write_all(&[get_digit(divisor)])?;
            }
        }
        writer.write_all(&[get_digit(10), b'.', get_digit(1)])
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn output_equals_that_of_the_default_formatter() {
        let values: Vec<f32> = (-7000..7000)
            .flat_map(|number| [1.0, 10.0, 100.0].map(|divisor| number as f32 / divisor))
            .collect();

        assert_eq!(
            serialize_json(&values).unwrap(),
            serde_json::to_vec(&values).unwrap()
        );
    }
}
