//! Section 4, templates 4.0 (at an instant) and 4.8 (over a time window).

use jiff::{SignedDuration, Timestamp};

use super::GribError;
use super::section::{Section, decode_signed};

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Product {
    /// Code table 4.5: 1 is the ground, 101 mean sea level and 103 a height above the ground.
    pub surface_type: u8,
    /// The surface's value, such as its height in metres.
    pub level: Option<f64>,
    /// From the reference time to the instant, or to the end of `window`.
    pub lead_time: SignedDuration,
    pub window: Option<TimeWindow>,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct TimeWindow {
    /// Relative to the reference time.
    pub start: SignedDuration,
    pub process: StatisticalProcess,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum StatisticalProcess {
    Mean,
    Sum,
    Other,
}

/// Returns `None` for another template or an unsupported time unit.
pub fn parse_product(
    section: &Section,
    reference_time: Timestamp,
) -> Result<Option<Product>, GribError> {
    let template = section.read_u16(8)?;
    if !matches!(template, 0 | 8) {
        return Ok(None);
    }
    let Some(time_unit) = decode_time_unit(section.read_u8(18)?) else {
        return Ok(None);
    };
    let mut product = Product {
        surface_type: section.read_u8(23)?,
        level: decode_level(section.read_u8(24)?, section.read_u32(25)?),
        lead_time: time_unit * decode_signed(section.read_u32(19)?, 32),
        window: None,
    };
    if template == 8 {
        let process = match section.read_u8(47)? {
            0 => StatisticalProcess::Mean,
            1 => StatisticalProcess::Sum,
            _ => StatisticalProcess::Other,
        };
        product.window = Some(TimeWindow {
            start: product.lead_time,
            process,
        });
        product.lead_time = section.read_timestamp(35)?.duration_since(reference_time);
    }
    Ok(Some(product))
}

/// Code table 4.4.
fn decode_time_unit(code: u8) -> Option<SignedDuration> {
    match code {
        0 => Some(SignedDuration::from_mins(1)),
        1 => Some(SignedDuration::from_hours(1)),
        2 => Some(SignedDuration::from_hours(24)),
        10 => Some(SignedDuration::from_hours(3)),
        11 => Some(SignedDuration::from_hours(6)),
        12 => Some(SignedDuration::from_hours(12)),
        13 => Some(SignedDuration::from_secs(1)),
        _ => None,
    }
}

fn decode_level(scale_factor: u8, scaled_value: u32) -> Option<f64> {
    (scale_factor != u8::MAX && scaled_value != u32::MAX).then(|| {
        f64::from(decode_signed(scaled_value, 32))
            / 10_f64.powi(decode_signed(scale_factor.into(), 8))
    })
}
