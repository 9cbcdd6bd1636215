use std::num::NonZeroU32;
use std::time::Duration;

use serde::Deserialize;

use crate::coordinates::BoundingBox;
use crate::sources::{SourceId, SourceLocation};

/// A feed stays current through two failed polls.
const MAX_AGE_INTERVALS: u32 = 3;
/// With a very short interval, one slow poll would otherwise make a feed stale.
const MIN_MAX_AGE: Duration = Duration::from_mins(3);

pub trait FeedFormat {
    /// The prefix that makes a feed's id unique among all jobs.
    const ID_PREFIX: &str;

    fn default_interval(&self) -> Duration;

    fn default_coverage(&self) -> &'static [BoundingBox] {
        &[]
    }
}

/// One `[[hazard_feeds]]` or `[[lightning_feeds]]` table.
#[derive(Clone, Debug, Deserialize)]
pub struct FeedConfig<Format> {
    pub id: SourceId,
    interval_seconds: Option<NonZeroU32>,
    coverage: Option<Vec<BoundingBox>>,
    /// Narrows `coverage` to these countries, named as `/geocode` names them.
    #[serde(default)]
    pub countries: Vec<String>,
    #[serde(flatten)]
    pub location: SourceLocation,
    /// Receives the remaining keys, and rejects those that it does not know.
    #[serde(flatten)]
    pub format: Format,
}

impl<Format: FeedFormat> FeedConfig<Format> {
    /// Identifies the feed's job and its rows, for example `hazards/nws`.
    pub fn qualified_id(&self) -> String {
        format!("{}/{}", Format::ID_PREFIX, self.id)
    }

    pub fn interval(&self) -> Duration {
        self.interval_seconds.map_or_else(
            || self.format.default_interval(),
            |seconds| Duration::from_secs(seconds.get().into()),
        )
    }

    pub(super) fn max_age(&self) -> Duration {
        (self.interval() * MAX_AGE_INTERVALS).max(MIN_MAX_AGE)
    }

    pub(super) fn coverage_boxes(&self) -> &[BoundingBox] {
        self.coverage
            .as_deref()
            .unwrap_or(self.format.default_coverage())
    }
}
