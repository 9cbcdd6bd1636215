//! Reading a feed's documents without repeating the work for unchanged ones.

use std::path::Path;

use bytes::Bytes;
use tokio::task::spawn_blocking;
use url::Url;

use super::request_pause::RequestPause;
use crate::jobs::JobError;
use crate::sources::{SourceClient, SourceLocation, Validators, list_files, read_file};

/// A day of global fire detections has about 10 MB.
pub const MAX_DOCUMENT_BYTES: u64 = 64 * 1024 * 1024;
pub const DOWNLOAD_CONCURRENCY: usize = 6;

#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct DocumentReference {
    pub location: SourceLocation,
    /// Changes when the document does. Without it, the document must be read at every poll.
    pub version: Option<String>,
}

pub async fn list_file_references(path: &Path) -> Result<Vec<DocumentReference>, JobError> {
    let path = path.to_owned();
    spawn_blocking(move || {
        let references = list_files(&path)?
            .into_iter()
            .map(|file_path| DocumentReference {
                version: read_file_version(&file_path),
                location: SourceLocation::Path(file_path),
            });
        Ok(references.collect())
    })
    .await?
}

fn read_file_version(path: &Path) -> Option<String> {
    let metadata = path.metadata().ok()?;
    Some(format!(
        "{:?} {}",
        metadata.modified().ok()?,
        metadata.len()
    ))
}

pub async fn read_document_file(path: &Path) -> Result<Vec<u8>, JobError> {
    let path = path.to_owned();
    Ok(spawn_blocking(move || read_file(&path, MAX_DOCUMENT_BYTES)).await??)
}

/// The last response of a URL, which makes the next request conditional.
#[derive(Default)]
pub struct CachedDownload {
    validators: Validators,
    body: Bytes,
    pause: RequestPause,
}

impl CachedDownload {
    pub async fn refresh_body(
        &mut self,
        client: &SourceClient,
        url: &Url,
    ) -> Result<Bytes, JobError> {
        self.pause.ensure_elapsed()?;
        let response = client
            .download_if_modified(url, &self.validators, MAX_DOCUMENT_BYTES)
            .await
            .inspect_err(|error| self.pause.start(error.retry_after()))?;
        if let Some((body, validators)) = response {
            (self.body, self.validators) = (body.into(), validators);
        }
        Ok(self.body.clone())
    }
}
