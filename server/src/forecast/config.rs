//! The `[[providers]]` section.

use std::num::NonZeroU32;
use std::path::{Path, PathBuf};
use std::time::Duration;

use serde::Deserialize;

use super::download::{IndexFormat, RemoteSource, RunSchedule, StepRange, UrlTemplate};
use crate::coordinates::BoundingBox;
use crate::sources::SourceId;

const DEFAULT_POLL_INTERVAL_SECONDS: u32 = 120;
const DEFAULT_MAX_DELAY_HOURS: u8 = 10;

#[derive(Clone, Debug, Deserialize)]
#[serde(try_from = "UncheckedProviderConfig")]
pub struct ProviderConfig {
    pub id: SourceId,
    pub name: String,
    pub(super) attribution: Option<String>,
    pub(super) bbox: BoundingBox,
    pub(super) poll_interval: Duration,
    pub(super) source: RunSource,
}

#[derive(Clone, Debug)]
pub enum RunSource {
    Path(PathBuf),
    Remote(RemoteSource),
}

impl ProviderConfig {
    pub fn resolve_path(&mut self, base_directory: &Path) {
        if let RunSource::Path(path) = &mut self.source {
            *path = base_directory.join(&path);
        }
    }
}

/// One flat table, because serde cannot deny unknown fields beside a flattened enum.
#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct UncheckedProviderConfig {
    id: SourceId,
    name: String,
    attribution: Option<String>,
    bbox: Option<BoundingBox>,
    poll_interval_seconds: Option<NonZeroU32>,
    path: Option<PathBuf>,
    url: Option<UrlTemplate>,
    wave_url: Option<UrlTemplate>,
    index_format: Option<IndexFormat>,
    #[serde(default)]
    cycles: Vec<u8>,
    #[serde(default)]
    steps: Vec<StepRange>,
    fallback_last_step: Option<u16>,
    max_delay_hours: Option<u8>,
}

impl UncheckedProviderConfig {
    fn create_source(&self) -> Result<RunSource, String> {
        let has_download_keys = self.wave_url.is_some()
            || self.index_format.is_some()
            || !self.cycles.is_empty()
            || !self.steps.is_empty()
            || self.fallback_last_step.is_some()
            || self.max_delay_hours.is_some();
        match (&self.path, &self.url) {
            (Some(_), None) if has_download_keys => Err(
                "wave_url, index_format, cycles, steps, fallback_last_step and max_delay_hours require url instead of path".to_owned(),
            ),
            (Some(path), None) => Ok(RunSource::Path(path.clone())),
            (None, Some(url)) => Ok(RunSource::Remote(RemoteSource {
                url: url.clone(),
                wave_url: self.wave_url.clone(),
                index_format: self.index_format.unwrap_or(IndexFormat::Noaa),
                schedule: RunSchedule::new(
                    &self.cycles,
                    &self.steps,
                    self.fallback_last_step,
                    self.max_delay_hours.unwrap_or(DEFAULT_MAX_DELAY_HOURS),
                )?,
            })),
            _ => Err("exactly one of path and url is required".to_owned()),
        }
    }
}

impl TryFrom<UncheckedProviderConfig> for ProviderConfig {
    type Error = String;

    fn try_from(config: UncheckedProviderConfig) -> Result<Self, Self::Error> {
        let poll_interval_seconds = config
            .poll_interval_seconds
            .map_or(DEFAULT_POLL_INTERVAL_SECONDS, NonZeroU32::get);
        Ok(Self {
            source: config
                .create_source()
                .map_err(|message| format!("provider {}: {message}", config.id))?,
            id: config.id,
            name: config.name,
            attribution: config.attribution,
            bbox: config.bbox.unwrap_or(BoundingBox::WORLD),
            poll_interval: Duration::from_secs(poll_interval_seconds.into()),
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const URL: &str = "url = 'http://127.0.0.1/{date}/{cycle}/{step}'";

    fn assert_rejected(keys: &str, expected_message: &str) {
        let error = toml::from_str::<ProviderConfig>(&format!("id = 'gfs'\nname = 'GFS'\n{keys}"))
            .unwrap_err();

        assert!(error.message().contains(expected_message), "{error}");
    }

    #[test]
    fn rejects_a_misspelt_key() {
        assert_rejected(
            "path = 'gfs'\natribution = 'NOAA'",
            "unknown field `atribution`",
        );
    }

    #[test]
    fn rejects_both_path_and_url() {
        assert_rejected(
            &format!("path = 'gfs'\n{URL}"),
            "exactly one of path and url",
        );
    }

    #[test]
    fn rejects_cycles_beside_a_path() {
        assert_rejected("path = 'gfs'\ncycles = [0]", "require url instead of path");
    }

    #[test]
    fn rejects_a_cycle_that_is_no_hour_of_the_day() {
        assert_rejected(
            &format!("{URL}\ncycles = [24]"),
            "hours from 0 to 23, got [24]",
        );
    }

    #[test]
    fn rejects_a_url_without_steps() {
        assert_rejected(&format!("{URL}\ncycles = [0]"), "steps must list");
    }
}
