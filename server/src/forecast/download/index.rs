//! The inventories that producers publish beside each file, and the byte ranges needed from it.

use std::num::NonZeroU64;

use itertools::Itertools;
use serde::Deserialize;
use url::Url;

use crate::sources::ByteRange;

/// Name and level.
const NOAA_FIELDS: [(&str, &str); 19] = [
    ("TMP", "2 m above ground"),
    ("DPT", "2 m above ground"),
    ("RH", "2 m above ground"),
    ("UGRD", "10 m above ground"),
    ("VGRD", "10 m above ground"),
    ("GUST", "surface"),
    ("PRMSL", "mean sea level"),
    ("TCDC", "entire atmosphere"),
    ("LCDC", "low cloud layer"),
    ("MCDC", "middle cloud layer"),
    ("APCP", "surface"),
    ("CRAIN", "surface"),
    ("CFRZR", "surface"),
    ("CICEP", "surface"),
    ("CSNOW", "surface"),
    ("VIS", "surface"),
    ("CAPE", "surface"),
    ("TOZNE", "entire atmosphere (considered as a single layer)"),
    ("HTSGW", "surface"),
];
const NOAA_TERRAIN_FIELDS: [(&str, &str); 2] = [("HGT", "surface"), ("LAND", "surface")];
const ECMWF_FIELDS: [&str; 15] = [
    "2t", "2d", "10u", "10v", "10fg", "10fg3", "10fg6", "msl", "tcc", "lcc", "mcc", "tp", "ptype",
    "mucape", "swh",
];
const ECMWF_TERRAIN_FIELDS: [&str; 2] = ["z", "lsm"];

#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum IndexFormat {
    /// `.idx`: one colon-separated line for each message.
    Noaa,
    /// `.index`: one JSON object for each message.
    Ecmwf,
}

impl IndexFormat {
    pub fn get_index_url(self, data_url: &Url) -> Url {
        let mut index_url = data_url.clone();
        index_url.set_path(&match self {
            Self::Noaa => format!("{}.idx", data_url.path()),
            Self::Ecmwf => format!("{}.index", data_url.path().trim_end_matches(".grib2")),
        });
        index_url
    }

    /// The ranges of the needed messages, in file order, with adjacent ones merged.
    pub fn select_ranges(
        self,
        index_text: &str,
        includes_terrain: bool,
    ) -> Result<Vec<ByteRange>, String> {
        let ranges = match self {
            Self::Noaa => {
                select_noaa_ranges(&parse_lines(index_text, parse_noaa_line)?, includes_terrain)
            }
            Self::Ecmwf => select_ecmwf_ranges(
                &parse_lines(index_text, |line| serde_json::from_str(line).ok())?,
                includes_terrain,
            ),
        };
        if ranges.is_empty() {
            return Err("it lists no supported forecast field".to_owned());
        }
        Ok(ranges
            .into_iter()
            .sorted_by_key(|range| range.offset)
            .dedup()
            .coalesce(merge_adjacent_ranges)
            .collect())
    }
}

struct NoaaEntry<'a> {
    offset: u64,
    field: (&'a str, &'a str),
    /// For example `anl`, `7 hour fcst` or `6-7 hour acc fcst`.
    period: &'a str,
}

#[derive(Deserialize)]
struct EcmwfEntry<'a> {
    param: &'a str,
    levtype: &'a str,
    #[serde(rename = "_offset")]
    offset: u64,
    #[serde(rename = "_length")]
    length: NonZeroU64,
}

fn parse_lines<'a, T>(
    text: &'a str,
    parse_line: impl Fn(&'a str) -> Option<T>,
) -> Result<Vec<T>, String> {
    let lines = text.trim_end().lines().zip(1..);
    lines
        .map(|(line, line_number)| {
            parse_line(line).ok_or_else(|| format!("line {line_number} is malformed"))
        })
        .collect()
}

fn parse_noaa_line(line: &str) -> Option<NoaaEntry<'_>> {
    let (_number, offset, _run, name, level, period) = line.split(':').next_tuple()?;
    Some(NoaaEntry {
        offset: offset.parse().ok()?,
        field: (name, level),
        period,
    })
}

fn select_noaa_ranges(entries: &[NoaaEntry], includes_terrain: bool) -> Vec<ByteRange> {
    let terrain_fields = NOAA_TERRAIN_FIELDS.iter().filter(|_| includes_terrain);
    let selected_entries = NOAA_FIELDS
        .iter()
        .chain(terrain_fields)
        .filter_map(|&field| {
            // Prefer the value at an instant, then the accumulation from step 0.
            let candidates = entries.iter().filter(|entry| entry.field == field);
            candidates
                .min_by_key(|entry| (entry.period.contains('-'), !entry.period.starts_with("0-")))
        });
    let ranges = selected_entries.map(|&NoaaEntry { offset, .. }| ByteRange {
        offset,
        length: entries
            .iter()
            .filter_map(|entry| NonZeroU64::new(entry.offset.saturating_sub(offset)))
            .min(),
    });
    ranges.collect()
}

fn select_ecmwf_ranges(entries: &[EcmwfEntry], includes_terrain: bool) -> Vec<ByteRange> {
    entries
        .iter()
        .filter(|entry| entry.levtype == "sfc")
        .filter(|entry| {
            ECMWF_FIELDS.contains(&entry.param)
                || (includes_terrain && ECMWF_TERRAIN_FIELDS.contains(&entry.param))
        })
        .map(|entry| ByteRange {
            offset: entry.offset,
            length: Some(entry.length),
        })
        .collect()
}

fn merge_adjacent_ranges(
    first: ByteRange,
    second: ByteRange,
) -> Result<ByteRange, (ByteRange, ByteRange)> {
    match first.length {
        Some(first_length) if second.offset - first.offset == first_length.get() => Ok(ByteRange {
            offset: first.offset,
            length: second
                .length
                .map(|length| length.saturating_add(first_length.get())),
        }),
        _ => Err((first, second)),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn select_ranges(
        format: IndexFormat,
        lines: &[&str],
        includes_terrain: bool,
    ) -> Vec<(u64, Option<u64>)> {
        let ranges = format
            .select_ranges(&lines.join("\r\n"), includes_terrain)
            .unwrap();
        ranges
            .iter()
            .map(|range| (range.offset, range.length.map(NonZeroU64::get)))
            .collect()
    }

    #[test]
    fn merges_adjacent_messages_and_leaves_the_last_open_ended() {
        let lines = [
            "1:0:d=2026010100:TMP:2 m above ground:anl:",
            "2:10:d=2026010100:RH:2 m above ground:anl:",
            "3:25:d=2026010100:TMP:850 mb:anl:",
            "4:40:d=2026010100:LAND:surface:anl:",
        ];

        assert_eq!(
            select_ranges(IndexFormat::Noaa, &lines, true),
            [(0, Some(25)), (40, None)]
        );
    }

    #[test]
    fn selects_the_accumulation_from_step_zero_and_the_instantaneous_cloud() {
        let lines = [
            "1:0:d=2026010100:APCP:surface:18-24 hour acc fcst:",
            "2:10:d=2026010100:APCP:surface:0-1 day acc fcst:",
            "3:20:d=2026010100:TCDC:entire atmosphere:18-24 hour ave fcst:",
            "4:30:d=2026010100:TCDC:entire atmosphere:24 hour fcst:",
            "5:40:d=2026010100:LAND:surface:24 hour fcst:",
        ];

        assert_eq!(
            select_ranges(IndexFormat::Noaa, &lines, false),
            [(10, Some(10)), (30, Some(10))]
        );
    }

    #[test]
    fn requests_a_message_with_two_fields_once() {
        let lines = [
            "1.1:0:d=2026010100:UGRD:10 m above ground:anl:",
            "1.2:0:d=2026010100:VGRD:10 m above ground:anl:",
            "2:30:d=2026010100:TMP:850 mb:anl:",
        ];

        assert_eq!(
            select_ranges(IndexFormat::Noaa, &lines, false),
            [(0, Some(30))]
        );
    }

    #[test]
    fn selects_only_the_surface_geopotential_in_any_line_order() {
        let lines = [
            r#"{"param": "10fg3", "levtype": "sfc", "_offset": 20, "_length": 5}"#,
            r#"{"param": "z", "levtype": "pl", "_offset": 0, "_length": 10}"#,
            r#"{"param": "z", "levtype": "sfc", "_offset": 10, "_length": 10}"#,
        ];

        assert_eq!(
            select_ranges(IndexFormat::Ecmwf, &lines, true),
            [(10, Some(15))]
        );
    }

    #[test]
    fn rejects_an_error_page() {
        assert_eq!(
            IndexFormat::Noaa.select_ranges("<html>Over rate limit</html>", false),
            Err("line 1 is malformed".to_owned())
        );
    }
}
