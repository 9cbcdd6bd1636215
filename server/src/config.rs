//! The operator's TOML file. Each feature module defines the type of its own section.

use std::path::{Path, PathBuf};
use std::{fs, io};

use itertools::Itertools;
use serde::Deserialize;

use crate::feeds::FeedConfig;
use crate::forecast::ProviderConfig;
use crate::hazards::{BoundaryFileConfig, HazardFeedConfig};
use crate::lightning::LightningFeedConfig;
use crate::radar::RadarFeedConfig;
use crate::rate_limits::TrustedProxy;
use crate::sources::{DownloadConfig, SourceId};

#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    #[error("cannot read the configuration file {path}")]
    Read { path: PathBuf, source: io::Error },
    #[error("invalid configuration")]
    Parse(#[from] toml::de::Error),
    #[error("more than one [[{section}]] table has the id {id}")]
    DuplicateId { section: &'static str, id: SourceId },
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Config {
    pub data_directory: PathBuf,
    /// Without any, `X-Forwarded-For` is ignored.
    #[serde(default)]
    pub trusted_proxies: Vec<TrustedProxy>,
    #[serde(default)]
    pub downloads: DownloadConfig,
    #[serde(default)]
    pub providers: Vec<ProviderConfig>,
    #[serde(default)]
    pub radar_feeds: Vec<RadarFeedConfig>,
    #[serde(default)]
    pub hazard_feeds: Vec<HazardFeedConfig>,
    #[serde(default)]
    pub boundary_files: Vec<BoundaryFileConfig>,
    #[serde(default)]
    pub lightning_feeds: Vec<LightningFeedConfig>,
}

impl Config {
    pub fn from_file(path: &Path) -> Result<Self, ConfigError> {
        let text = fs::read_to_string(path).map_err(|source| ConfigError::Read {
            path: path.to_owned(),
            source,
        })?;
        Self::from_toml(&text, path.parent().unwrap_or(Path::new(".")))
    }

    /// Parses `text` and resolves its relative paths against `base_directory`.
    pub fn from_toml(text: &str, base_directory: &Path) -> Result<Self, ConfigError> {
        let mut config: Self = toml::from_str(text)?;
        config.data_directory = base_directory.join(&config.data_directory);
        validate_unique_ids(
            "providers",
            config.providers.iter().map(|provider| &provider.id),
        )?;
        for provider in &mut config.providers {
            provider.resolve_path(base_directory);
        }
        prepare_feeds("hazard_feeds", &mut config.hazard_feeds, base_directory)?;
        prepare_feeds(
            "lightning_feeds",
            &mut config.lightning_feeds,
            base_directory,
        )?;
        for boundary_file in &mut config.boundary_files {
            boundary_file.location.resolve_path(base_directory);
        }
        validate_unique_ids(
            "radar_feeds",
            config.radar_feeds.iter().map(|feed| &feed.id),
        )?;
        for feed in &mut config.radar_feeds {
            feed.location.resolve_path(base_directory);
        }
        Ok(config)
    }

    /// The qualified ids of the hazard and lightning feeds. Stored data of any other is not served.
    pub fn list_feed_ids(&self) -> Vec<String> {
        let hazard_ids = self.hazard_feeds.iter().map(FeedConfig::qualified_id);
        let lightning_ids = self.lightning_feeds.iter().map(FeedConfig::qualified_id);
        hazard_ids.chain(lightning_ids).collect()
    }
}

fn prepare_feeds<Format>(
    section: &'static str,
    feeds: &mut [FeedConfig<Format>],
    base_directory: &Path,
) -> Result<(), ConfigError> {
    validate_unique_ids(section, feeds.iter().map(|feed| &feed.id))?;
    for feed in feeds {
        feed.location.resolve_path(base_directory);
    }
    Ok(())
}

fn validate_unique_ids<'a>(
    section: &'static str,
    ids: impl Iterator<Item = &'a SourceId>,
) -> Result<(), ConfigError> {
    match ids.duplicates().next().cloned() {
        Some(id) => Err(ConfigError::DuplicateId { section, id }),
        None => Ok(()),
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::logging::format_error_chain;

    #[test]
    fn resolves_data_directory_against_the_base_directory() {
        let config =
            Config::from_toml(r#"data_directory = "data""#, Path::new("/etc/clearspell")).unwrap();

        assert_eq!(config.data_directory, Path::new("/etc/clearspell/data"));
    }

    #[test]
    fn rejects_duplicate_provider_ids() {
        let providers = "[[providers]]\nid = 'gfs'\nname = 'GFS'\npath = 'gfs'\n".repeat(2);

        let error = Config::from_toml(
            &format!("data_directory = 'data'\n{providers}"),
            Path::new("."),
        )
        .unwrap_err();

        assert_eq!(
            error.to_string(),
            "more than one [[providers]] table has the id gfs"
        );
    }

    #[test]
    fn names_an_unknown_key() {
        let error = Config::from_toml(r#"data_dir = "data""#, Path::new(".")).unwrap_err();

        assert!(format_error_chain(&error).contains("unknown field `data_dir`"));
    }
}
