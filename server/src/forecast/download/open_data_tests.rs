//! The shipped configuration against the producers' documented layouts. Nothing is requested.

use super::*;
use crate::config::Config;
use crate::forecast::config::RunSource;

fn load_source(provider_id: &str) -> RemoteSource {
    let config = Config::from_toml(
        include_str!("../../../config/open-data.toml"),
        Path::new("."),
    )
    .unwrap();
    let provider = config
        .providers
        .into_iter()
        .find(|provider| provider.id.as_str() == provider_id);
    match provider.unwrap().source {
        RunSource::Remote(source) => source,
        RunSource::Path(path) => panic!("expected a url, got path {path:?}"),
    }
}

fn create_run(last_step: u16) -> RemoteRun {
    RemoteRun {
        run_at: "2026-03-04T00:00:00Z".parse().unwrap(),
        last_step,
    }
}

#[test]
fn gfs_template_expands_to_the_documented_path() {
    assert_eq!(
        load_source("gfs")
            .get_last_index_url(create_run(7))
            .as_str(),
        "https://noaa-gfs-bdp-pds.s3.amazonaws.com/gfs.20260304/00/atmos/gfs.t00z.pgrb2.0p25.f007.idx"
    );
}

#[test]
fn gfs_wave_template_expands_to_the_documented_path() {
    let files = load_source("gfs").list_wave_files(create_run(384), Path::new("."));

    assert_eq!(
        files.last().unwrap().url.as_str(),
        "https://noaa-gfs-bdp-pds.s3.amazonaws.com/gfs.20260304/00/wave/gridded/gfswave.t00z.global.0p25.f048.grib2"
    );
}

#[test]
fn ifs_template_expands_to_the_documented_paths() {
    let (source, run) = (load_source("ifs"), create_run(6));

    assert_eq!(
        source.url.expand_url(run.run_at, 6).as_str(),
        "https://data.ecmwf.int/forecasts/20260304/00z/ifs/0p25/oper/20260304000000-6h-oper-fc.grib2"
    );
    assert_eq!(
        source.get_last_index_url(run).as_str(),
        "https://data.ecmwf.int/forecasts/20260304/00z/ifs/0p25/oper/20260304000000-6h-oper-fc.index"
    );
}

#[test]
fn steps_match_the_documented_file_counts() {
    assert_eq!(load_source("gfs").schedule.steps.len(), 209);
    assert_eq!(load_source("ifs").schedule.steps.len(), 85);
}
