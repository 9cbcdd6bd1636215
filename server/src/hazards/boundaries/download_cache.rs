//! Downloaded boundaries in the data directory. They rarely change, and outlast their source's outages.

use std::fs;
use std::io::Write;
use std::path::{Path, PathBuf};
use std::time::Duration;

use tempfile::NamedTempFile;
use tokio::task::spawn_blocking;
use url::Url;

use crate::feeds::{ParseError, compute_digest};
use crate::jobs::JobError;
use crate::logging::format_error_chain;
use crate::sources::{SourceClient, read_file};
use crate::state::AppState;

const MAX_BOUNDARY_BYTES: u64 = 256 * 1024 * 1024;
const MAX_AGE: Duration = Duration::from_hours(7 * 24);

pub trait BoundaryParser<T>:
    Fn(&[u8]) -> Result<T, ParseError> + Clone + Send + Sync + 'static
{
}

impl<T, F: Fn(&[u8]) -> Result<T, ParseError> + Clone + Send + Sync + 'static> BoundaryParser<T>
    for F
{
}

pub struct DownloadCache {
    client: SourceClient,
    directory: PathBuf,
}

impl DownloadCache {
    pub fn new(state: &AppState) -> Self {
        Self {
            client: state.source_client.clone(),
            directory: state.config.data_directory.join("boundaries"),
        }
    }

    /// Uses the cached copy if it is recent, or if the download fails.
    pub async fn load_url<T: Send + 'static>(
        &self,
        url: &Url,
        parser: impl BoundaryParser<T>,
    ) -> Result<T, JobError> {
        let path = self.get_cache_path(url);
        let modified_at = tokio::fs::metadata(&path)
            .await
            .and_then(|metadata| metadata.modified());
        let age = modified_at
            .ok()
            .map(|time| time.elapsed().unwrap_or_default());
        if age.is_some_and(|age| age < MAX_AGE)
            && let Ok(value) = load_file(&path, parser.clone()).await
        {
            return Ok(value);
        }
        match self.download_to_path(url, &path, parser.clone()).await {
            Err(error) if age.is_some() => {
                tracing::warn!(
                    error = format_error_chain(error.as_ref()),
                    "using outdated boundaries"
                );
                load_file(&path, parser).await
            }
            result => result,
        }
    }

    /// Reads the cached copy, whatever its age, and makes no request.
    pub async fn load_cached_copy<T: Send + 'static>(
        &self,
        url: &Url,
        parser: impl BoundaryParser<T>,
    ) -> Result<T, JobError> {
        load_file(&self.get_cache_path(url), parser).await
    }

    fn get_cache_path(&self, url: &Url) -> PathBuf {
        let digest = compute_digest(url.as_str().as_bytes());
        self.directory.join(format!("{digest:016x}.geojson"))
    }

    async fn download_to_path<T: Send + 'static>(
        &self,
        url: &Url,
        path: &Path,
        parser: impl BoundaryParser<T>,
    ) -> Result<T, JobError> {
        let body = self.client.download_body(url, MAX_BOUNDARY_BYTES).await?;
        let (directory, path) = (self.directory.clone(), path.to_owned());
        spawn_blocking(move || {
            let value = parser(&body)?;
            // A full or read-only disk must not keep an alert unresolved.
            if let Err(error) = write_atomically(&directory, &path, &body) {
                tracing::warn!(%error, ?directory, "cannot cache boundaries");
            }
            Ok(value)
        })
        .await?
    }
}

pub async fn load_file<T: Send + 'static>(
    path: &Path,
    parser: impl BoundaryParser<T>,
) -> Result<T, JobError> {
    let path = path.to_owned();
    spawn_blocking(move || Ok(parser(&read_file(&path, MAX_BOUNDARY_BYTES)?)?)).await?
}

fn write_atomically(directory: &Path, path: &Path, bytes: &[u8]) -> std::io::Result<()> {
    fs::create_dir_all(directory)?;
    let mut file = NamedTempFile::new_in(directory)?;
    file.write_all(bytes)?;
    file.persist(path)?;
    Ok(())
}
