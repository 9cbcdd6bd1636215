//! The Finnish Meteorological Institute's WFS response in the `multipointcoverage` form.

use std::ops::RangeInclusive;

use itertools::Itertools;
use jiff::Timestamp;
use url::Url;

use super::Strike;
use crate::feeds::xml::{parse_number, parse_xml, read_text};
use crate::feeds::{Entries, ParseError};

pub fn create_request_url(feed_url: &Url, period: &RangeInclusive<Timestamp>) -> Url {
    let mut url = feed_url.clone();
    for (name, time) in [("starttime", period.start()), ("endtime", period.end())] {
        url.query_pairs_mut()
            .append_pair(name, &format!("{time:.0}"));
    }
    url
}

pub fn parse_fmi_strikes(bytes: &[u8]) -> Result<Entries<Strike>, ParseError> {
    parse_xml(bytes, |root| {
        // An `ExceptionReport` has no positions either, and must not read as "no lightning".
        if !root.has_tag_name("FeatureCollection") {
            return Err(ParseError::from_invalid_value(
                "root element",
                root.tag_name().name(),
            ));
        }
        let text = root
            .descendants()
            .filter(|element| element.has_tag_name("positions"))
            .filter_map(read_text)
            .join(" ");
        let fields: Vec<&str> = text.split_whitespace().collect();
        Entries::from_results(
            fields
                .chunks(3)
                .map(|fields| parse_fields(fields).map(Some)),
        )
    })
}

fn parse_fields(fields: &[&str]) -> Result<Strike, ParseError> {
    let [lat, lon, unix_seconds] = fields else {
        return Err(ParseError::Missing("the time of a strike"));
    };
    Ok(Strike::new(
        Timestamp::from_second(parse_number(unix_seconds)?)?,
        parse_number(lat)?,
        parse_number(lon)?,
    )?)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_latitude_longitude_and_time() {
        let bytes = b"<FeatureCollection><positions>\n 61.0945 29.1807 1767225600\n</positions></FeatureCollection>";

        let expected =
            Strike::new("2026-01-01T00:00:00Z".parse().unwrap(), 61.0945, 29.1807).unwrap();
        assert_eq!(parse_fmi_strikes(bytes).unwrap().items, [expected]);
    }

    #[test]
    fn rejects_an_exception_report() {
        assert!(parse_fmi_strikes(b"<ExceptionReport/>").is_err());
    }
}
