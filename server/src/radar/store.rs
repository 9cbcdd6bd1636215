//! The frames of one feed in the data directory, which all replicas share:
//! `radar/FEED/observations/TIME/` and `radar/FEED/nowcasts/TIME/STEP/`, with TIME in Unix seconds.
//! A directory appears and disappears by a rename, so a listed frame is complete.

use std::path::{Path, PathBuf};
use std::{fs, io};

use jiff::Timestamp;

use super::snow::SnowMask;
use super::stored_frame::{StoredFrame, write_frame};
use super::{
    Frame, FrameKey, HISTORY_DURATION, MAX_FRAME_AGE, RadarError, RadarFeed, RadarFeedConfig,
};
use crate::grid::Raster;

const OBSERVATIONS: &str = "observations";
const NOWCASTS: &str = "nowcasts";
const STAGING: &str = "staging";

#[derive(Clone)]
pub(super) struct FeedStore {
    id: String,
    attribution: String,
    directory: PathBuf,
}

impl FeedStore {
    pub fn new(data_directory: &Path, config: &RadarFeedConfig) -> Self {
        let id = config.id.to_string();
        Self {
            attribution: config
                .attribution
                .clone()
                .unwrap_or_else(|| id.to_uppercase()),
            directory: data_directory.join("radar").join(&id),
            id,
        }
    }

    pub fn write_observation(
        &self,
        time: Timestamp,
        rates: &Raster,
        snow_mask: &SnowMask,
    ) -> io::Result<()> {
        self.write_atomically(OBSERVATIONS, time, |directory| {
            write_frame(directory, rates, snow_mask)
        })
    }

    pub fn write_nowcast(
        &self,
        observed_at: Timestamp,
        steps: impl Iterator<Item = Raster>,
        snow_mask: &SnowMask,
    ) -> io::Result<()> {
        self.write_atomically(NOWCASTS, observed_at, |directory| {
            (1..).zip(steps).try_for_each(|(step, rates): (u8, _)| {
                write_frame(&directory.join(step.to_string()), &rates, snow_mask)
            })
        })
    }

    /// Frames outlive the timeline, because an open map still requests those that it listed before.
    /// This also removes what an interrupted write left behind.
    pub fn remove_expired_frames(&self, now: Timestamp) -> io::Result<()> {
        let staging_directory = self.directory.join(STAGING);
        fs::create_dir_all(&staging_directory)?;
        for (kind, listed_duration) in [(OBSERVATIONS, HISTORY_DURATION), (NOWCASTS, MAX_FRAME_AGE)]
        {
            let expiry_time = now - listed_duration - MAX_FRAME_AGE;
            for time in self
                .list_times(kind)?
                .into_iter()
                .filter(|&time| time < expiry_time)
            {
                let expired_name = format!("{kind}-{}", time.as_second());
                fs::rename(
                    self.get_path(kind, time),
                    staging_directory.join(expired_name),
                )?;
            }
        }
        fs::remove_dir_all(staging_directory)
    }

    fn write_atomically(
        &self,
        kind: &str,
        time: Timestamp,
        write_content: impl FnOnce(&Path) -> io::Result<()>,
    ) -> io::Result<()> {
        fs::create_dir_all(self.directory.join(STAGING))?;
        fs::create_dir_all(self.directory.join(kind))?;
        let staging_directory = tempfile::tempdir_in(self.directory.join(STAGING))?;
        let content_directory = staging_directory.path().join(kind);
        write_content(&content_directory)?;
        fs::rename(content_directory, self.get_path(kind, time))
    }

    fn get_path(&self, kind: &str, time: Timestamp) -> PathBuf {
        self.directory.join(kind).join(time.as_second().to_string())
    }

    fn list_times(&self, kind: &str) -> io::Result<Vec<Timestamp>> {
        let entries = match fs::read_dir(self.directory.join(kind)) {
            Err(error) if error.kind() == io::ErrorKind::NotFound => return Ok(Vec::new()),
            result => result?,
        };
        let mut times = Vec::new();
        for entry in entries {
            times.extend(parse_unix_time(&entry?.file_name().to_string_lossy()));
        }
        times.sort();
        Ok(times)
    }
}

impl RadarFeed for FeedStore {
    fn id(&self) -> &str {
        &self.id
    }

    fn attribution(&self) -> &str {
        &self.attribution
    }

    fn list_observation_times(&self) -> Result<Vec<Timestamp>, RadarError> {
        Ok(self.list_times(OBSERVATIONS)?)
    }

    fn list_nowcast_times(&self) -> Result<Vec<Timestamp>, RadarError> {
        Ok(self.list_times(NOWCASTS)?)
    }

    fn open_frame(&self, key: FrameKey) -> Result<Option<Box<dyn Frame + '_>>, RadarError> {
        let directory = match key.step {
            0 => self.get_path(OBSERVATIONS, key.observed_at),
            step => self
                .get_path(NOWCASTS, key.observed_at)
                .join(step.to_string()),
        };
        Ok(StoredFrame::open(directory)?.map(|frame| Box::new(frame) as Box<dyn Frame>))
    }
}

pub(super) fn parse_unix_time(text: &str) -> Option<Timestamp> {
    Timestamp::from_second(text.parse::<u32>().ok()?.into()).ok()
}
