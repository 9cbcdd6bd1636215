//! Finds a feed's files in a directory, at one URL or in an S3 bucket.

use std::collections::{BTreeMap, HashMap};
use std::iter::successors;
use std::path::{Path, PathBuf};
use std::time::SystemTime;

use bytes::Bytes;
use itertools::Itertools;
use jiff::{SignedDuration, Timestamp};
use tokio::task::spawn_blocking;
use url::Url;

use super::decoding::{DecodeError, FileHeader, Product};
use super::selection::TIMELINE_INTERVAL;
use super::{HISTORY_DURATION, RadarError, RadarFeedConfig};
use crate::sources::{
    SourceClient, SourceLocation, Validators, list_bucket_objects, list_files, read_file,
};

const MAX_FILE_BYTES: u64 = 256 * 1024 * 1024;

#[derive(Clone)]
enum FileContent {
    Local(PathBuf),
    Remote(Url),
    Downloaded(Bytes),
}

#[derive(Clone)]
pub(super) struct FeedFile {
    name: String,
    content: FileContent,
}

#[derive(Default)]
pub(super) struct FileListing {
    pub rates: BTreeMap<Timestamp, FeedFile>,
    pub precipitation_types: BTreeMap<Timestamp, FeedFile>,
    /// One for each unreadable file, which must not hide the others.
    pub errors: Vec<RadarError>,
}

impl FileListing {
    fn insert(&mut self, header: FileHeader, file: FeedFile) {
        match header.product {
            Product::Rate => self.rates.insert(header.time, file),
            Product::PrecipitationType => self.precipitation_types.insert(header.time, file),
        };
    }
}

pub(super) struct FeedReader {
    config: RadarFeedConfig,
    client: SourceClient,
    /// By path and modification time, so that a poll opens only new files.
    local_headers: HashMap<(PathBuf, SystemTime), FileHeader>,
    last_download: Option<(Bytes, Validators)>,
}

impl FeedReader {
    pub fn new(config: RadarFeedConfig, client: SourceClient) -> Self {
        Self {
            config,
            client,
            local_headers: HashMap::new(),
            last_download: None,
        }
    }

    pub async fn list_files(&mut self, now: Timestamp) -> Result<FileListing, RadarError> {
        match self.config.location.clone() {
            SourceLocation::Path(path) => self.list_local_files(path).await,
            SourceLocation::Url(url) if self.config.key_prefixes.is_empty() => {
                self.download_newest_file(&url).await
            }
            SourceLocation::Url(url) => self.list_bucket_files(&url, now).await,
        }
    }

    /// Reads `file` and passes its bytes to `parse` on a blocking thread.
    pub async fn parse_file<T: Send + 'static>(
        &self,
        file: &FeedFile,
        parse: impl FnOnce(&[u8]) -> Result<T, DecodeError> + Send + 'static,
    ) -> Result<T, RadarError> {
        let bytes: Bytes = match file.content.clone() {
            FileContent::Local(path) => spawn_blocking(move || read_file(&path, MAX_FILE_BYTES))
                .await??
                .into(),
            FileContent::Remote(url) => self
                .client
                .download_body(&url, MAX_FILE_BYTES)
                .await?
                .into(),
            FileContent::Downloaded(bytes) => bytes,
        };
        let result = spawn_blocking(move || parse(&bytes)).await?;
        result.map_err(|source| RadarError::Decode {
            name: file.name.clone(),
            source,
        })
    }

    async fn read_header(&self, file: &FeedFile) -> Result<FileHeader, RadarError> {
        let (format, name) = (self.config.format, file.name.clone());
        self.parse_file(file, move |bytes| {
            FileHeader::from_file(format, &name, bytes)
        })
        .await
    }

    async fn list_local_files(&mut self, path: PathBuf) -> Result<FileListing, RadarError> {
        let mut listing = FileListing::default();
        let mut headers = HashMap::new();
        for version in spawn_blocking(move || list_file_versions(&path)).await?? {
            let file = FeedFile {
                name: version
                    .0
                    .file_name()
                    .unwrap_or_default()
                    .to_string_lossy()
                    .into_owned(),
                content: FileContent::Local(version.0.clone()),
            };
            let result = match self.local_headers.get(&version) {
                Some(&header) => Ok(header),
                None => self.read_header(&file).await,
            };
            match result {
                Ok(header) => {
                    headers.insert(version, header);
                    listing.insert(header, file);
                }
                Err(error) => listing.errors.push(error),
            }
        }
        self.local_headers = headers;
        Ok(listing)
    }

    async fn download_newest_file(&mut self, url: &Url) -> Result<FileListing, RadarError> {
        let (mut bytes, validators) = self.last_download.clone().unwrap_or_default();
        let download = self
            .client
            .download_if_modified(url, &validators, MAX_FILE_BYTES);
        if let Some((body, validators)) = download.await? {
            bytes = body.into();
            self.last_download = Some((bytes.clone(), validators));
        }
        let file = FeedFile {
            name: url.path().to_owned(),
            content: FileContent::Downloaded(bytes),
        };
        let mut listing = FileListing::default();
        listing.insert(self.read_header(&file).await?, file);
        Ok(listing)
    }

    async fn list_bucket_files(
        &self,
        url: &Url,
        now: Timestamp,
    ) -> Result<FileListing, RadarError> {
        let mut listing = FileListing::default();
        for prefix in self.format_key_prefixes(now) {
            for object in list_bucket_objects(&self.client, url, &prefix).await? {
                if object.key.ends_with(&self.config.key_suffix)
                    && let Some(header) = FileHeader::from_name(&object.key)
                {
                    listing.insert(
                        header,
                        FeedFile {
                            name: object.key,
                            content: FileContent::Remote(object.url),
                        },
                    );
                }
            }
        }
        Ok(listing)
    }

    /// The prefixes of every minute that the timeline can show.
    fn format_key_prefixes(&self, now: Timestamp) -> Vec<String> {
        successors(Some(now), |&time| Some(time - SignedDuration::from_mins(1)))
            .take_while(|&time| time >= now - HISTORY_DURATION - TIMELINE_INTERVAL)
            .cartesian_product(&self.config.key_prefixes)
            .map(|(time, prefix)| prefix.format_for(time))
            .unique()
            .collect()
    }
}

/// Omits a file that is deleted during the listing.
fn list_file_versions(path: &Path) -> Result<Vec<(PathBuf, SystemTime)>, RadarError> {
    let versions = list_files(path)?.into_iter().filter_map(|path| {
        let modified_at = path.metadata().ok()?.modified().ok()?;
        Some((path, modified_at))
    });
    Ok(versions.collect())
}
