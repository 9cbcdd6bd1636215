use jiff::Timestamp;

use super::nowcast::STEP_DURATION;
use super::{Frame, MAX_FRAME_AGE, RadarError};

/// Identifies a frame within its feed.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct FrameKey {
    pub observed_at: Timestamp,
    /// 0 for the observation, otherwise the step of the nowcast that starts from it.
    pub step: u8,
}

impl FrameKey {
    pub fn observation(observed_at: Timestamp) -> Self {
        Self {
            observed_at,
            step: 0,
        }
    }

    pub fn valid_time(self) -> Timestamp {
        self.observed_at + STEP_DURATION * i32::from(self.step)
    }
}

/// Read access to the frames of one composite. The methods block.
pub trait RadarFeed: Send + Sync {
    fn id(&self) -> &str;

    fn attribution(&self) -> &str;

    /// In ascending order.
    fn list_observation_times(&self) -> Result<Vec<Timestamp>, RadarError>;

    /// The times of the observations that have a nowcast, in ascending order.
    fn list_nowcast_times(&self) -> Result<Vec<Timestamp>, RadarError>;

    /// `None` if the frame does not exist. The content of a frame never changes.
    fn open_frame(&self, key: FrameKey) -> Result<Option<Box<dyn Frame + '_>>, RadarError>;
}

/// The newest of the ascending `times` that still describes the weather at `time`.
pub(super) fn find_current_time(times: &[Timestamp], time: Timestamp) -> Option<Timestamp> {
    let current_range = time - MAX_FRAME_AGE..=time;
    times
        .iter()
        .copied()
        .rfind(|candidate| current_range.contains(candidate))
}
