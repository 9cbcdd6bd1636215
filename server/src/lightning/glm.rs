//! The Geostationary Lightning Mapper of the GOES satellites: one NetCDF file per 20 seconds.

use std::ops::RangeInclusive;

use itertools::{Itertools, izip};
use jiff::civil::DateTime;
use jiff::tz::Offset;
use jiff::{SignedDuration, Timestamp, ToSpan};
use netcdf_reader::NcFile;
use url::Url;

use super::Strike;
use crate::feeds::{DocumentReference, Entries, ParseError};
use crate::jobs::JobError;
use crate::sources::{BucketObject, SourceClient, SourceLocation, list_bucket_objects};

const TIME_VARIABLE: &str = "flash_time_offset_of_first_event";
const GOOD_QUALITY_FLAG: f64 = 0.0;
/// Files are written even without flashes, so a longer gap is an outage.
const MAX_FILE_DELAY: SignedDuration = SignedDuration::from_mins(10);

/// The files in the S3 bucket that start within `period`.
pub async fn list_glm_files(
    client: &SourceClient,
    bucket_url: &Url,
    period: &RangeInclusive<Timestamp>,
) -> Result<Vec<DocumentReference>, JobError> {
    let (&start, &end) = (period.start(), period.end());
    let times = start
        .series(1.hour())
        .take_while(|&time| time < end)
        .chain([end]);
    let prefixes: Vec<String> = times
        .map(|time| time.strftime("GLM-L2-LCFA/%Y/%j/%H/").to_string())
        .dedup()
        .collect();
    let mut objects = Vec::new();
    for prefix in prefixes {
        objects.extend(list_bucket_objects(client, bucket_url, &prefix).await?);
    }
    if !objects
        .iter()
        .any(|object| starts_since(object, end - MAX_FILE_DELAY))
    {
        return Err(format!("the bucket has no GLM file from the last {MAX_FILE_DELAY:#}").into());
    }
    let references = objects
        .into_iter()
        .filter(|object| starts_since(object, start))
        .map(|object| DocumentReference {
            location: SourceLocation::Url(object.url),
            version: Some(object.key),
        });
    Ok(references.collect())
}

/// A key has the form `..._G19_s20250971300200_e...`, whose digits sort in time order.
fn starts_since(object: &BucketObject, time: Timestamp) -> bool {
    let digits = time.strftime("%Y%j%H%M%S").to_string();
    object
        .key
        .rsplit_once("_s")
        .is_some_and(|(_, suffix)| suffix >= digits.as_str())
}

pub fn parse_glm_strikes(bytes: &[u8]) -> Result<Entries<Strike>, ParseError> {
    let file = NcFile::from_bytes(bytes)?;
    let time_variable = file.variable(TIME_VARIABLE)?;
    if time_variable.shape().contains(&0) {
        return Ok(Entries::default());
    }
    let units = time_variable
        .attribute("units")
        .and_then(|units| units.value.as_string());
    let (milliseconds_per_unit, epoch) =
        parse_time_units(&units.ok_or(ParseError::Missing("units"))?)?;
    let flashes = izip!(
        file.read_variable_unpacked(TIME_VARIABLE)?,
        file.read_variable_unpacked("flash_lat")?,
        file.read_variable_unpacked("flash_lon")?,
        file.read_variable_unpacked("flash_quality_flag")?
    );
    Entries::from_results(flashes.map(|(offset, lat, lon, quality_flag)| {
        if quality_flag != GOOD_QUALITY_FLAG {
            return Ok(None);
        }
        let offset = SignedDuration::from_millis((offset * milliseconds_per_unit).round() as i64);
        Ok(Some(Strike::new(epoch.checked_add(offset)?, lat, lon)?))
    }))
}

/// Parses `seconds since 2025-04-07 13:00:20.000` into milliseconds per unit and the epoch.
fn parse_time_units(units: &str) -> Result<(f64, Timestamp), ParseError> {
    let (milliseconds_per_unit, epoch) = match units.split_once(" since ") {
        Some(("seconds", epoch)) => (1000.0, epoch),
        Some(("milliseconds", epoch)) => (1.0, epoch),
        _ => return Err(ParseError::from_invalid_value("units", units)),
    };
    Ok((
        milliseconds_per_unit,
        Offset::UTC.to_timestamp(epoch.parse::<DateTime>()?)?,
    ))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_the_unit_and_epoch_of_time_offsets() {
        assert_eq!(
            parse_time_units("seconds since 2026-01-01 13:00:20.000").unwrap(),
            (1000.0, "2026-01-01T13:00:20Z".parse().unwrap())
        );
    }

    #[test]
    fn rejects_a_file_that_is_not_netcdf() {
        assert!(parse_glm_strikes(b"<Error>NoSuchKey</Error>").is_err());
    }
}
