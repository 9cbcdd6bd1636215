//! Whether an empty result means that nothing is happening.

use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::{FeedConfig, FeedFormat, FeedStatus};
use crate::coordinates::{BoundingBox, Position};
use crate::geocoder::describe_position;

/// Only `current` makes an empty result mean that there is nothing to report.
///
/// - `none`: no feed covers the area.
/// - `current`: every feed of the area was read recently and completely.
/// - `incomplete`: a feed has entries that could not be read, or alerts whose area is unknown.
/// - `stale`: a feed has not been read recently.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum CoverageStatus {
    None,
    Current,
    Incomplete,
    Stale,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Coverage {
    /// The worst status among the feeds of the area.
    status: CoverageStatus,
    /// The oldest of those feeds' last successful polls. Null if one has had none.
    #[schema(required)]
    updated_at: Option<Timestamp>,
}

pub struct CoverageQuery<'a> {
    pub bounding_box: BoundingBox,
    /// The feeds with data in the box. They cover it even without a configured `coverage`.
    pub contributing_feed_ids: &'a [String],
    pub statuses: &'a [FeedStatus],
    pub now: Timestamp,
}

impl CoverageQuery<'_> {
    /// Can block while the gazetteer loads.
    pub fn compute_coverage<'a, Format: FeedFormat + 'a>(
        &self,
        feeds: impl IntoIterator<Item = &'a FeedConfig<Format>>,
    ) -> Coverage {
        let (statuses, update_times): (Vec<_>, Vec<_>) = feeds
            .into_iter()
            .filter(|feed| self.is_covered_by(feed))
            .map(|feed| self.evaluate_feed(feed))
            .unzip();
        Coverage {
            status: statuses.into_iter().max().unwrap_or(CoverageStatus::None),
            updated_at: update_times.into_iter().min().flatten(),
        }
    }

    fn is_covered_by(&self, feed: &FeedConfig<impl FeedFormat>) -> bool {
        if self.contributing_feed_ids.contains(&feed.qualified_id()) {
            return true;
        }
        let mut coverage_boxes = feed.coverage_boxes().iter();
        coverage_boxes.any(|coverage_box| coverage_box.intersects(self.bounding_box))
            && self
                .bounding_box
                .to_position()
                .is_none_or(|position| is_in_countries(position, &feed.countries))
    }

    fn evaluate_feed(
        &self,
        feed: &FeedConfig<impl FeedFormat>,
    ) -> (CoverageStatus, Option<Timestamp>) {
        let feed_id = feed.qualified_id();
        let Some(status) = self
            .statuses
            .iter()
            .find(|status| status.feed_id == feed_id)
        else {
            return (CoverageStatus::Stale, None);
        };
        let age = self.now.duration_since(status.updated_at).unsigned_abs();
        let coverage_status = if age > feed.max_age() {
            CoverageStatus::Stale
        } else if status.is_complete {
            CoverageStatus::Current
        } else {
            CoverageStatus::Incomplete
        };
        (coverage_status, Some(status.updated_at))
    }
}

/// A box around a country also contains parts of its neighbours, for which the feed has no alerts.
fn is_in_countries(position: Position, countries: &[String]) -> bool {
    countries.is_empty()
        || describe_position(position)
            .country
            .is_none_or(|country| countries.contains(&country))
}
