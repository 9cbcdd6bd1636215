//! The producers' index files, replayed from a loopback server.

use std::fs;
use std::ops::RangeInclusive;

use clearspell_grib_writer::parameters::TEMPERATURE;
use clearspell_grib_writer::{Grid, NCEP_CENTRE, Period, RunEncoder};
use clearspell_server::forecast::Variable;
use clearspell_server::state::AppState;
use itertools::Itertools;
use jiff::Timestamp;
use serde_json::Value;
use tempfile::TempDir;
use wiremock::matchers::{header_exists, path_regex};
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use super::get_model_path;
use super::weather_state::ingest_sources;

/// The length of sections 0 and 1.
const LOCAL_SECTION_OFFSET: usize = 37;

struct IndexSample {
    name: &'static str,
    format: &'static str,
    run_at: &'static str,
    step: u32,
}

struct Replay {
    state: AppState,
    requested_ranges: Vec<RangeInclusive<usize>>,
    _directory: TempDir,
}

impl IndexSample {
    fn read_text(&self) -> String {
        fs::read_to_string(get_model_path(self.name)).unwrap()
    }

    /// Ingests the one step, whose data file `read_range` supplies.
    async fn replay_step(
        &self,
        read_range: impl Fn(RangeInclusive<usize>) -> Vec<u8> + Send + Sync + 'static,
    ) -> Replay {
        let server = MockServer::start().await;
        let index_response = ResponseTemplate::new(200).set_body_string(self.read_text());
        let respond_with_range = move |request: &Request| {
            ResponseTemplate::new(206).set_body_bytes(read_range(parse_range(request).unwrap()))
        };
        server
            .register(Mock::given(path_regex("(idx|index)$")).respond_with(index_response))
            .await;
        server
            .register(Mock::given(header_exists("range")).respond_with(respond_with_range))
            .await;
        let Self { format, step, .. } = self;
        let provider = format!(
            "[[providers]]
             id = 'sample'
             name = 'Sample'
             url = '{}/{{date}}{{cycle}}-{{step}}.grib2'
             index_format = '{format}'
             cycles = [0, 6, 12, 18]
             steps = [{{ from = {step}, to = {step}, by = 1 }}]",
            server.uri()
        );
        let directory = tempfile::tempdir().unwrap();
        let state = ingest_sources(&provider, directory.path(), self.run_at.parse().unwrap()).await;
        let requests = server.received_requests().await.unwrap();
        Replay {
            state: state.unwrap(),
            requested_ranges: requests.iter().filter_map(parse_range).collect(),
            _directory: directory,
        }
    }

    /// The sorted names of the requested messages, and their total size. The data file of several
    /// hundred megabytes is no sample, so each range is answered with one padded message.
    async fn list_downloaded_messages(&self) -> (String, usize) {
        let run_at = self.run_at.parse().unwrap();
        let replay = self
            .replay_step(move |range| encode_padded_message(run_at, range.count()))
            .await;
        let ranges = replay.requested_ranges;
        let names = self
            .read_text()
            .lines()
            .map(parse_index_line)
            .filter(|(offset, _)| ranges.iter().any(|range| range.contains(offset)))
            .map(|(_, name)| name)
            .sorted()
            .join(" ");
        (names, ranges.into_iter().map(Iterator::count).sum())
    }
}

/// The offset and name of a message. A NOAA message over a time window is named like `APCP(0-7)`.
fn parse_index_line(line: &str) -> (usize, String) {
    if let Ok(entry) = serde_json::from_str::<Value>(line) {
        let name = entry["param"].as_str().unwrap();
        return (entry["_offset"].as_u64().unwrap() as usize, name.to_owned());
    }
    let (_, offset, _, name, _, period) = line.split(':').next_tuple().unwrap();
    let name = match period.split(' ').find(|word| word.contains('-')) {
        Some(window) => format!("{name}({window})"),
        None => name.to_owned(),
    };
    (offset.parse().unwrap(), name)
}

fn parse_range(request: &Request) -> Option<RangeInclusive<usize>> {
    let header = request.headers.get("range")?.to_str().unwrap();
    let (first, last) = header.trim_start_matches("bytes=").split_once('-').unwrap();
    Some(first.parse().unwrap()..=last.parse().unwrap())
}

/// The padding is a section 2, which is for local use.
fn encode_padded_message(run_at: Timestamp, length: usize) -> Vec<u8> {
    let encoder = RunEncoder {
        centre: NCEP_CENTRE,
        run_at,
        grid: Grid::global(180.0),
    };
    let mut message = encoder.encode_message(TEMPERATURE, Period::Instant(0), &[280.0; 4]);
    let section_length = length - message.len();
    let mut section = (section_length as u32).to_be_bytes().to_vec();
    section.resize(section_length, 2);
    message.splice(LOCAL_SECTION_OFFSET..LOCAL_SECTION_OFFSET, section);
    message[8..16].copy_from_slice(&(length as u64).to_be_bytes());
    message
}

#[tokio::test]
async fn downloads_the_needed_messages_of_each_index() {
    let cases = [
        (
            (
                "index/gfs_0p25_2025080100_f000.idx",
                "noaa",
                "2025-08-01T00:00Z",
                0,
            ),
            "CAPE CFRZR CICEP CRAIN CSNOW DPT GUST HGT LAND LCDC MCDC PRMSL RH TCDC TMP TOZNE UGRD VGRD VIS",
            10_137_763,
        ),
        (
            (
                "index/gfs_0p25_2025080100_f007.idx",
                "noaa",
                "2025-08-01T00:00Z",
                7,
            ),
            "APCP(0-7) CAPE CFRZR CICEP CRAIN CSNOW DPT GUST HGT LAND LCDC MCDC PRMSL RH TCDC TMP TOZNE UGRD VGRD VIS",
            10_543_188,
        ),
        (
            (
                "index/gfs_0p25_2026122212_f006.idx",
                "noaa",
                "2026-12-22T12:00Z",
                6,
            ),
            "APCP(0-6) CAPE CFRZR CICEP CRAIN CSNOW DPT GUST HGT LAND LCDC MCDC PRMSL RH TCDC TMP TOZNE UGRD VGRD VIS",
            10_546_462,
        ),
        (
            (
                "index/ifs_0p25_2026090400_f000.index",
                "ecmwf",
                "2026-09-04T00:00Z",
                0,
            ),
            "10fg 10u 10v 2d 2t lsm msl mucape ptype tcc tp z",
            6_915_037,
        ),
        (
            (
                "index/ifs_0p25_2026122212_f006.index",
                "ecmwf",
                "2026-12-22T12:00Z",
                6,
            ),
            "10fg 10u 10v 2d 2t lcc lsm mcc msl mucape ptype tcc tp",
            6_309_610,
        ),
    ];

    for ((name, format, run_at, step), expected_names, expected_bytes) in cases {
        let sample = IndexSample {
            name,
            format,
            run_at,
            step,
        };

        assert_eq!(
            sample.list_downloaded_messages().await,
            (expected_names.to_owned(), expected_bytes),
            "{name}"
        );
    }
}

#[tokio::test]
async fn ingests_the_wave_height_from_a_byte_range_of_a_real_file() {
    let content = fs::read(get_model_path("wave/gfswave.t18z.atlocn.0p16.f001.grib2")).unwrap();
    let sample = IndexSample {
        name: "wave/gfswave.t18z.atlocn.0p16.f001.grib2.idx",
        format: "noaa",
        run_at: "2023-08-23T18:00Z",
        step: 1,
    };

    let replay = sample
        .replay_step(move |range| content[range].to_vec())
        .await;

    let run = replay
        .state
        .providers
        .find_provider("sample")
        .unwrap()
        .current_run()
        .unwrap();
    let time = "2023-08-23T19:00Z".parse().unwrap();
    let field = run
        .read_map_field(Variable::WaveHeight, time)
        .unwrap()
        .unwrap();
    let (row, column) = field.grid.find_cell(30.5, -69.0).unwrap();
    assert_eq!(field.get_value(row, column), 0.89);
}
