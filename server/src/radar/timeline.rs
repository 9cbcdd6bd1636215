//! One sequence of mosaics over feeds with different intervals and delays.
//!
//! The id of a mosaic lists its frames as `FEED.OBSERVED_AT.STEP`, joined by `~`. Where frames
//! overlap, the first with coverage applies.

use std::iter::successors;

use itertools::Itertools;
use jiff::Timestamp;

use super::feed::find_current_time;
use super::nowcast::{STEP_COUNT, STEP_DURATION};
use super::selection::{TIMELINE_INTERVAL, select_timeline_times};
use super::store::parse_unix_time;
use super::{FrameKey, HISTORY_DURATION, Precipitation, RadarError, RadarFeed, sample_frame};
use crate::coordinates::BoundingBox;
use crate::grid::{Image, Viewport};

#[derive(Default)]
pub struct TimelinePart {
    /// The time and id of each mosaic, oldest first.
    pub mosaics: Vec<(Timestamp, String)>,
    /// Of the feeds with coverage in the box.
    pub attributions: Vec<String>,
}

pub struct Timeline<'a> {
    feeds: Vec<FeedState<'a>>,
    now: Timestamp,
}

struct FeedState<'a> {
    feed: &'a dyn RadarFeed,
    observation_times: Vec<Timestamp>,
    /// The start of the current nowcast.
    nowcast_time: Option<Timestamp>,
    is_in_box: bool,
}

impl<'a> Timeline<'a> {
    /// The feeds that cover `bbox` decide the times. Every feed is in the mosaics, so that their
    /// tiles stay right when the map is moved.
    pub fn read(
        feeds: &'a [Box<dyn RadarFeed>],
        bbox: BoundingBox,
        now: Timestamp,
    ) -> Result<Self, RadarError> {
        let feeds = feeds
            .iter()
            .map(|feed| FeedState::read(feed.as_ref(), bbox, now));
        Ok(Self {
            feeds: feeds.try_collect()?,
            now,
        })
    }

    pub fn list_observations(&self) -> TimelinePart {
        let feed_times = self
            .select_leading_feeds()
            .map(|state| &state.observation_times);
        let times = feed_times.kmerge().copied().collect_vec();
        self.create_part(
            select_timeline_times(&times, self.now),
            FeedState::find_observation,
        )
    }

    pub fn list_nowcasts(&self) -> TimelinePart {
        let start_times = self
            .select_leading_feeds()
            .filter_map(|state| state.nowcast_time);
        let Some(observed_at) = start_times.max() else {
            return TimelinePart::default();
        };
        let end_time = FrameKey {
            observed_at,
            step: STEP_COUNT,
        }
        .valid_time();
        let times = successors(Some(observed_at), |&time| Some(time + TIMELINE_INTERVAL));
        let times = times.skip(1).take_while(|&time| time <= end_time);
        self.create_part(times.collect(), FeedState::find_nowcast_step)
    }

    /// The feeds in the box, or all feeds if it has none.
    fn select_leading_feeds(&self) -> impl Iterator<Item = &FeedState<'a>> {
        let is_box_covered = self.feeds.iter().any(|state| state.is_in_box);
        self.feeds
            .iter()
            .filter(move |state| state.is_in_box || !is_box_covered)
    }

    fn create_part(
        &self,
        times: Vec<Timestamp>,
        find_frame: fn(&FeedState<'a>, Timestamp) -> Option<FrameKey>,
    ) -> TimelinePart {
        let format_mosaic_id = |time: Timestamp| {
            let mut frame_ids = self.feeds.iter().filter_map(|state| {
                let FrameKey { observed_at, step } = find_frame(state, time)?;
                Some(format!(
                    "{}.{}.{step}",
                    state.feed.id(),
                    observed_at.as_second()
                ))
            });
            frame_ids.join("~")
        };
        TimelinePart {
            mosaics: times
                .iter()
                .map(|&time| (time, format_mosaic_id(time)))
                .collect(),
            attributions: (self.feeds.iter())
                .filter(|state| state.is_in_box)
                .filter(|state| times.iter().any(|&time| find_frame(state, time).is_some()))
                .map(|state| state.feed.attribution().to_owned())
                .collect(),
        }
    }
}

impl<'a> FeedState<'a> {
    fn read(
        feed: &'a dyn RadarFeed,
        bbox: BoundingBox,
        now: Timestamp,
    ) -> Result<Self, RadarError> {
        let mut observation_times = feed.list_observation_times()?;
        observation_times
            .retain(|time| (now - HISTORY_DURATION - TIMELINE_INTERVAL..=now).contains(time));
        let is_in_box = match observation_times.last() {
            Some(&newest_time) => has_coverage(feed, newest_time, bbox)?,
            None => false,
        };
        Ok(Self {
            feed,
            observation_times,
            nowcast_time: find_current_time(&feed.list_nowcast_times()?, now),
            is_in_box,
        })
    }

    fn find_observation(&self, time: Timestamp) -> Option<FrameKey> {
        find_current_time(&self.observation_times, time).map(FrameKey::observation)
    }

    fn find_nowcast_step(&self, time: Timestamp) -> Option<FrameKey> {
        let observed_at = self.nowcast_time?;
        let step = time
            .duration_since(observed_at)
            .div_duration_f32(STEP_DURATION)
            .round() as u8;
        (step <= STEP_COUNT).then_some(FrameKey { observed_at, step })
    }
}

fn has_coverage(
    feed: &dyn RadarFeed,
    time: Timestamp,
    bbox: BoundingBox,
) -> Result<bool, RadarError> {
    let Some(frame) = feed.open_frame(FrameKey::observation(time))? else {
        return Ok(false);
    };
    Viewport::cover_box(bbox)
        .map(|viewport| sample_frame(frame.as_ref(), &viewport))
        .flatten_ok()
        .process_results(|mut images| {
            images.any(|image| image.values().iter().any(|pixel| pixel.rate().is_some()))
        })
}

/// Returns one value per pixel, or `None` unless every frame in `mosaic_id` exists.
pub fn sample_mosaic(
    feeds: &[Box<dyn RadarFeed>],
    mosaic_id: &str,
    viewport: &Viewport,
) -> Result<Option<Image<Precipitation>>, RadarError> {
    let mut pixels = vec![Precipitation::NO_COVERAGE; viewport.size().pow(2)];
    // Searching onwards only admits each feed once, which bounds the work for any id.
    let mut remaining_feeds = feeds.iter();
    for frame_id in mosaic_id.split('~') {
        let Some((feed_id, key)) = parse_frame_id(frame_id) else {
            return Ok(None);
        };
        let feed = remaining_feeds.find(|feed| feed.id() == feed_id);
        let Some(frame) = feed.map_or(Ok(None), |feed| feed.open_frame(key))? else {
            return Ok(None);
        };
        if let Some(image) = sample_frame(frame.as_ref(), viewport)? {
            for (pixel, &value) in pixels.iter_mut().zip(image.values()) {
                *pixel = if *pixel == Precipitation::NO_COVERAGE {
                    value
                } else {
                    *pixel
                };
            }
        }
    }
    Ok(Some(Image::new(viewport.size(), pixels)))
}

fn parse_frame_id(frame_id: &str) -> Option<(&str, FrameKey)> {
    let (feed_id, observed_at, step) = frame_id.split('.').collect_tuple()?;
    let key = FrameKey {
        observed_at: parse_unix_time(observed_at)?,
        step: step.parse().ok().filter(|&step| step <= STEP_COUNT)?,
    };
    Some((feed_id, key))
}
