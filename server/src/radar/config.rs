//! The `[[radar_feeds]]` sections.

use jiff::Timestamp;
use jiff::fmt::strtime;
use serde::Deserialize;

use super::decoding::Encoding;
use crate::sources::{SourceId, SourceLocation};

#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct RadarFeedConfig {
    pub id: SourceId,
    pub format: RadarFormat,
    /// The credit that the app shows. The default is `id` in capitals.
    pub attribution: Option<String>,
    #[serde(flatten)]
    pub location: SourceLocation,
    /// If there are any, `url` is an S3 bucket and the feed's files are those below them.
    #[serde(default)]
    pub key_prefixes: Vec<KeyPrefix>,
    /// Excludes the bucket's keys that end differently.
    #[serde(default)]
    pub key_suffix: String,
    /// Replaces the encoding in a GeoTIFF's metadata.
    pub encoding: Option<Encoding>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum RadarFormat {
    Mrms,
    GeoTiff,
}

/// A key prefix with `strftime` fields for a time in UTC.
#[derive(Clone, Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct KeyPrefix(String);

impl KeyPrefix {
    pub fn format_for(&self, time: Timestamp) -> String {
        time.strftime(&self.0).to_string()
    }
}

impl TryFrom<String> for KeyPrefix {
    type Error = String;

    fn try_from(template: String) -> Result<Self, Self::Error> {
        match strtime::format(&template, Timestamp::UNIX_EPOCH) {
            Ok(_) => Ok(Self(template)),
            Err(error) => Err(format!("invalid key prefix {template:?}: {error}")),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_parse_error(line: &str) -> String {
        let text = format!("id = 'a'\nformat = 'mrms'\npath = 'a'\n{line}");
        toml::from_str::<RadarFeedConfig>(&text)
            .unwrap_err()
            .to_string()
    }

    #[test]
    fn names_an_invalid_key_prefix() {
        assert!(
            get_parse_error("key_prefixes = ['day/%']").contains(r#"invalid key prefix "day/%""#)
        );
    }

    #[test]
    fn names_an_unknown_key() {
        assert!(get_parse_error("key_sufix = 'a'").contains("unknown field `key_sufix`"));
    }
}
