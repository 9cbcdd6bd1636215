//! The nowcast as a time series at one point.

use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::feed::find_current_time;
use super::nowcast::STEP_COUNT;
use super::{FrameKey, Precipitation, RadarError, RadarFeed, sample_frame};
use crate::coordinates::Position;
use crate::grid::Viewport;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Nowcast {
    /// The time of the newest radar frame.
    observed_at: Timestamp,
    /// The producer of the radar data.
    attribution: String,
    /// Every 5 minutes from `observedAt` to two hours later. The first step is the observation.
    steps: Vec<NowcastStep>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NowcastStep {
    time: Timestamp,
    /// In mm/h of water. Null where the weather arrives from outside radar coverage.
    #[schema(required)]
    rain_rate: Option<f32>,
    is_snow: bool,
}

/// Uses the first feed that is current and covers `position`.
pub fn read_point_nowcast(
    feeds: &[Box<dyn RadarFeed>],
    position: Position,
    now: Timestamp,
) -> Result<Option<Nowcast>, RadarError> {
    for feed in feeds {
        let Some(observed_at) = find_current_time(&feed.list_nowcast_times()?, now) else {
            continue;
        };
        let read_step =
            |step: u8| read_step(feed.as_ref(), FrameKey { observed_at, step }, position);
        if read_step(0)?.rain_rate.is_some() {
            return Ok(Some(Nowcast {
                observed_at,
                attribution: feed.attribution().to_owned(),
                steps: (0..=STEP_COUNT).map(read_step).collect::<Result<_, _>>()?,
            }));
        }
    }
    Ok(None)
}

fn read_step(
    feed: &dyn RadarFeed,
    key: FrameKey,
    position: Position,
) -> Result<NowcastStep, RadarError> {
    let pixels = match feed.open_frame(key)? {
        Some(frame) => sample_frame(frame.as_ref(), &Viewport::from_position(position))?,
        None => None,
    };
    let precipitation = pixels.map_or(Precipitation::NO_COVERAGE, |pixels| pixels.get(0, 0));
    Ok(NowcastStep {
        time: key.valid_time(),
        rain_rate: precipitation.rate(),
        is_snow: precipitation.is_snow(),
    })
}
