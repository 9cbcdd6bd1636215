//! Downloads the needed messages of each step into one file. A file appears only when it is
//! complete, so an interrupted download resumes with the missing files.

use std::io::Cursor;
use std::path::PathBuf;

use futures::{StreamExt, TryStreamExt, stream};
use jiff::Timestamp;
use url::Url;

use super::IndexFormat;
use crate::forecast::ingest::{IngestError, Ingester, Progress};
use crate::forecast::store::write_file_atomically;
use crate::grid::grib::scan_messages;
use crate::sources::{ByteRange, redact_url};

const CONCURRENT_DOWNLOAD_COUNT: usize = 6;
pub const MAX_INDEX_BYTES: u64 = 8 << 20;
/// Twenty times the needed part of a GFS step.
const MAX_STEP_BYTES: u64 = 256 << 20;

#[derive(Clone)]
pub struct StepFile {
    pub step: u16,
    pub url: Url,
    pub path: PathBuf,
    /// The terrain is constant, so only the first step needs it.
    pub includes_terrain: bool,
}

pub struct RunDownload<'a> {
    pub ingester: &'a Ingester,
    pub index_format: IndexFormat,
    pub run_at: Timestamp,
}

impl RunDownload<'_> {
    pub async fn download_files(&self, files: &[StepFile]) -> Result<(), IngestError> {
        let progress = Progress::new(&self.ingester.state, &self.ingester.provider.config.id);
        progress.start_phase("downloading steps", files.len());
        let downloads: Vec<_> = files
            .iter()
            .map(|file| self.download_file(file, &progress))
            .collect();
        stream::iter(downloads)
            .buffered(CONCURRENT_DOWNLOAD_COUNT)
            .try_collect()
            .await
    }

    async fn download_file(&self, file: &StepFile, progress: &Progress) -> Result<(), IngestError> {
        if tokio::fs::metadata(&file.path).await.is_err() {
            let mut content = Vec::new();
            for range in self.download_index(file).await? {
                let max_bytes = MAX_STEP_BYTES - content.len() as u64;
                let messages = self
                    .ingester
                    .state
                    .source_client
                    .download_range(&file.url, range, max_bytes)
                    .await?;
                self.validate_messages(&messages, &file.url)?;
                content.extend(messages);
            }
            let path = file.path.clone();
            self.ingester
                .run_blocking(move |_| Ok(write_file_atomically(&path, &content)?))
                .await?;
        }
        progress.complete_item()
    }

    async fn download_index(&self, file: &StepFile) -> Result<Vec<ByteRange>, IngestError> {
        let url = self.index_format.get_index_url(&file.url);
        let body = self
            .ingester
            .state
            .source_client
            .download_body(&url, MAX_INDEX_BYTES)
            .await?;
        let result = self
            .index_format
            .select_ranges(&String::from_utf8_lossy(&body), file.includes_terrain);
        result.map_err(|reason| IngestError::InvalidIndex {
            url: redact_url(&url),
            reason,
        })
    }

    fn validate_messages(&self, bytes: &[u8], url: &Url) -> Result<(), IngestError> {
        let messages =
            scan_messages(Cursor::new(bytes)).map_err(|source| IngestError::InvalidRange {
                url: redact_url(url),
                source,
            })?;
        if messages
            .iter()
            .any(|message| message.reference_time != self.run_at)
        {
            return Err(IngestError::UnexpectedRun {
                url: redact_url(url),
                run_at: self.run_at,
            });
        }
        Ok(())
    }
}
