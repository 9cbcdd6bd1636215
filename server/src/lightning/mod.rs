//! Lightning strikes of the last two hours, from ground networks and satellites.

mod duplicates;
mod fmi;
mod geojson;
mod glm;
mod job;
mod query;
mod reader;
mod store;

use std::time::Duration;

use jiff::{SignedDuration, Timestamp};
use serde::Deserialize;

pub use job::create_lightning_jobs;
pub use query::{StrikeList, list_strikes};

use crate::coordinates::{CoordinateError, Position};
use crate::feeds::{Entries, FeatureCollection, FeedConfig, FeedFormat, ParseError};

pub const RETENTION: SignedDuration = SignedDuration::from_hours(2);

pub type LightningFeedConfig = FeedConfig<LightningFormat>;

// The variants have braces because serde does not reject unknown keys beside a unit variant.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(tag = "format", rename_all = "lowercase", deny_unknown_fields)]
pub enum LightningFormat {
    Geojson {},
    Fmi {},
    Glm {},
}

impl LightningFormat {
    pub fn parse_strikes(self, bytes: &[u8]) -> Result<Entries<Strike>, ParseError> {
        match self {
            Self::Geojson {} => geojson::parse_geojson_strikes(FeatureCollection::parse(bytes)?),
            Self::Fmi {} => fmi::parse_fmi_strikes(bytes),
            Self::Glm {} => glm::parse_glm_strikes(bytes),
        }
    }
}

impl FeedFormat for LightningFormat {
    const ID_PREFIX: &str = "lightning";

    fn default_interval(&self) -> Duration {
        Duration::from_mins(1)
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Strike {
    pub time: Timestamp,
    pub position: Position,
}

impl Strike {
    /// Rounds the position to about 10 m, which is finer than any network locates a strike.
    fn new(time: Timestamp, lat: f64, lon: f64) -> Result<Self, CoordinateError> {
        let [lat, lon] = [lat, lon].map(|degrees| (degrees * 1e4).round() / 1e4);
        Ok(Self {
            time,
            position: Position::new(lat, lon)?,
        })
    }
}
