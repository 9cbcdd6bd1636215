//! NASA FIRMS: heat detections of the MODIS and VIIRS instruments, as CSV.

use jiff::Timestamp;
use jiff::civil::{Date, Time};
use jiff::tz::Offset;
use serde::Deserialize;

use crate::coordinates::Position;
use crate::feeds::{Entries, ParseError};

const REQUIRED_COLUMNS: [&str; 6] = [
    "latitude",
    "longitude",
    "acq_date",
    "acq_time",
    "confidence",
    "frp",
];
const MIN_CONFIDENCE_PERCENT: u8 = 30;

#[derive(Debug)]
pub struct FireDetection {
    pub position: Position,
    pub detected_at: Timestamp,
    pub power_mw: f64,
}

#[derive(Deserialize)]
struct Row {
    latitude: f64,
    longitude: f64,
    acq_date: Date,
    /// `HHMM` in UTC, with or without leading zeros.
    acq_time: u16,
    /// A percentage for MODIS, a word or its initial for VIIRS.
    confidence: String,
    frp: f64,
}

pub fn parse_firms_feed(bytes: &[u8]) -> Result<Entries<FireDetection>, ParseError> {
    let mut reader = csv::Reader::from_reader(bytes);
    // An error message of one line would otherwise read as a file without detections.
    let headers = reader.headers()?;
    if let Some(column) = REQUIRED_COLUMNS
        .into_iter()
        .find(|&column| !headers.iter().any(|header| header == column))
    {
        return Err(ParseError::Missing(column));
    }
    Entries::from_results(reader.deserialize().map(|row| parse_row(&row?)))
}

fn parse_row(row: &Row) -> Result<Option<FireDetection>, ParseError> {
    let has_low_confidence = match row.confidence.parse::<u8>() {
        Ok(percent) => percent < MIN_CONFIDENCE_PERCENT,
        Err(_) => row.confidence.starts_with(['l', 'L']),
    };
    if has_low_confidence {
        return Ok(None);
    }
    if !row.frp.is_finite() {
        return Err(ParseError::from_invalid_value("frp", &row.frp.to_string()));
    }
    let time = Time::strptime("%H%M", format!("{:04}", row.acq_time))?;
    Ok(Some(FireDetection {
        position: Position::new(row.latitude, row.longitude)?,
        detected_at: Offset::UTC.to_timestamp(row.acq_date.to_datetime(time))?,
        power_mw: row.frp,
    }))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_rows(rows: &str) -> Entries<FireDetection> {
        let text = format!("frp,latitude,longitude,acq_date,acq_time,confidence\n{rows}");
        parse_firms_feed(text.as_bytes()).unwrap()
    }

    #[test]
    fn reads_a_time_without_leading_zeros() {
        let detections = parse_rows("5,40,-8,2026-01-01,35,n").items;

        assert_eq!(
            detections[0].detected_at.to_string(),
            "2026-01-01T00:35:00Z"
        );
    }

    #[test]
    fn drops_detections_of_low_confidence() {
        let detections = parse_rows(
            "1,40,-8,2026-01-01,0100,low\n2,40,-8,2026-01-01,0100,29\n3,40,-8,2026-01-01,0100,30",
        )
        .items;

        assert_eq!(
            detections
                .iter()
                .map(|detection| detection.power_mw)
                .collect::<Vec<_>>(),
            [3.0]
        );
    }

    #[test]
    fn skips_a_malformed_row() {
        let entries = parse_rows("5,40\nNaN,40,-8,2026-01-01,0100,h\n5,40,-8,2026-01-01,0100,h");

        assert_eq!((entries.items.len(), entries.is_complete), (1, false));
    }

    #[test]
    fn rejects_an_error_message_in_place_of_the_file() {
        assert_eq!(
            parse_firms_feed(b"Service unavailable")
                .unwrap_err()
                .to_string(),
            "latitude is missing"
        );
    }
}
