use std::time::Duration;

use serde::Deserialize;
use url::Url;

use super::HazardKind;
use crate::coordinates::BoundingBox;
use crate::feeds::{FeedConfig, FeedFormat};

pub type HazardFeedConfig = FeedConfig<HazardFormat>;

// The variants have braces because serde does not reject unknown keys beside a unit variant.
#[derive(Clone, Debug, Deserialize)]
#[serde(tag = "format", rename_all = "lowercase", deny_unknown_fields)]
pub enum HazardFormat {
    Cap(CapOptions),
    Gdacs {},
    Usgs {},
    Firms {},
}

#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct CapOptions {
    /// For an index that omits alerts in force: they then end only by expiry or by another message.
    #[serde(default)]
    pub keep_unlisted: bool,
    /// The base of `{type}/{UGC code}` in the NWS zone API. It replaces `[[boundary_files]]`.
    pub nws_zones_url: Option<Url>,
}

impl HazardFormat {
    pub(super) fn provides_kind(&self, kind: HazardKind) -> bool {
        match self {
            Self::Cap(_) => kind == HazardKind::Alert,
            Self::Gdacs {} => matches!(
                kind,
                HazardKind::Storm | HazardKind::Flood | HazardKind::Fire
            ),
            Self::Usgs {} => kind == HazardKind::Earthquake,
            Self::Firms {} => kind == HazardKind::Fire,
        }
    }
}

impl FeedFormat for HazardFormat {
    const ID_PREFIX: &str = "hazards";

    fn default_interval(&self) -> Duration {
        Duration::from_mins(match self {
            Self::Cap(_) => 1,
            Self::Usgs {} => 2,
            Self::Gdacs {} => 15,
            Self::Firms {} => 60,
        })
    }

    /// A CAP feed is regional: assuming the world would report "no alerts" for other countries.
    fn default_coverage(&self) -> &'static [BoundingBox] {
        match self {
            Self::Cap(_) => &[],
            Self::Gdacs {} | Self::Usgs {} | Self::Firms {} => &[BoundingBox::WORLD],
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_parse_error(keys: &str) -> String {
        let text = format!("id = 'feed'\npath = 'feed'\n{keys}");
        toml::from_str::<HazardFeedConfig>(&text)
            .unwrap_err()
            .to_string()
    }

    #[test]
    fn names_a_misspelled_key() {
        let error = get_parse_error("format = 'cap'\ncoverge = []");

        assert!(error.contains("unknown field `coverge`"), "{error}");
    }

    #[test]
    fn rejects_a_cap_option_for_another_format() {
        let error = get_parse_error("format = 'usgs'\nkeep_unlisted = true");

        assert!(error.contains("unknown field `keep_unlisted`"), "{error}");
    }
}
