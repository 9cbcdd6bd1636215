//! Reads a feed's new strikes: from files, a paged API, a WFS query or an S3 bucket.

use std::collections::HashSet;
use std::ops::RangeInclusive;

use futures::{StreamExt, stream};
use jiff::Timestamp;
use tokio::task::spawn_blocking;
use url::Url;

use super::{LightningFeedConfig, LightningFormat, Strike, fmi, geojson, glm};
use crate::feeds::{
    DOWNLOAD_CONCURRENCY, DocumentReference, Entries, FeatureCollection, LinkClient,
    MAX_DOCUMENT_BYTES, ParseError, list_file_references, read_document_file,
};
use crate::jobs::JobError;
use crate::logging::format_error_chain;
use crate::sources::{SourceClient, SourceLocation};
use crate::state::AppState;

const MAX_PAGE_COUNT: usize = 20;

#[derive(Default)]
pub struct StrikeBatch {
    pub strikes: Entries<Strike>,
    /// The listed documents that need no further reading once `strikes` is stored.
    pub finished_documents: HashSet<DocumentReference>,
}

pub struct LightningReader {
    location: SourceLocation,
    format: LightningFormat,
    source_client: SourceClient,
    link_client: LinkClient,
}

impl LightningReader {
    pub fn new(state: &AppState, feed: &LightningFeedConfig) -> Self {
        Self {
            location: feed.location.clone(),
            format: feed.format,
            source_client: state.source_client.clone(),
            link_client: LinkClient::new(&state.config.downloads, &feed.location),
        }
    }

    /// `period` ends now. It applies to the sources that can be asked for one.
    pub async fn read_batch(
        &self,
        period: RangeInclusive<Timestamp>,
        finished_documents: &HashSet<DocumentReference>,
    ) -> Result<StrikeBatch, JobError> {
        let references = match (&self.location, self.format) {
            (SourceLocation::Path(path), _) => list_file_references(path).await?,
            (SourceLocation::Url(url), LightningFormat::Glm {}) => {
                glm::list_glm_files(&self.source_client, url, &period).await?
            }
            (SourceLocation::Url(url), LightningFormat::Fmi {}) => {
                vec![DocumentReference {
                    location: SourceLocation::Url(fmi::create_request_url(url, &period)),
                    version: None,
                }]
            }
            (SourceLocation::Url(url), LightningFormat::Geojson {}) => {
                return self.read_pages(url).await;
            }
        };
        let (finished_documents, new_references) = references
            .into_iter()
            .partition(|reference| finished_documents.contains(reference));
        self.read_documents(new_references, finished_documents, *period.end())
            .await
    }

    /// Fails only if every new document is unreadable and the feed has no others.
    async fn read_documents(
        &self,
        references: HashSet<DocumentReference>,
        finished_documents: HashSet<DocumentReference>,
        now: Timestamp,
    ) -> Result<StrikeBatch, JobError> {
        let mut readable_count = references.len() + finished_documents.len();
        let mut batch = StrikeBatch {
            strikes: Entries::default(),
            finished_documents,
        };
        let mut results =
            stream::iter(references)
                .map(|reference| async move {
                    (self.read_document(&reference.location).await, reference)
                })
                .buffer_unordered(DOWNLOAD_CONCURRENCY);
        while let Some((result, reference)) = results.next().await {
            match result {
                Ok(strikes) => {
                    // A strike after `now` is not stored yet, which happens when clocks differ.
                    if reference.version.is_some()
                        && strikes.items.iter().all(|strike| strike.time <= now)
                    {
                        batch.finished_documents.insert(reference);
                    }
                    batch.strikes.append(strikes);
                }
                Err(error) if readable_count == 1 => return Err(error),
                Err(error) => {
                    tracing::warn!(
                        error = format_error_chain(error.as_ref()),
                        "skipped an unreadable lightning file"
                    );
                    readable_count -= 1;
                    batch.strikes.is_complete = false;
                }
            }
        }
        Ok(batch)
    }

    async fn read_document(&self, location: &SourceLocation) -> Result<Entries<Strike>, JobError> {
        let bytes = match location {
            SourceLocation::Path(path) => read_document_file(path).await?,
            SourceLocation::Url(url) => {
                self.source_client
                    .download_body(url, MAX_DOCUMENT_BYTES)
                    .await?
            }
        };
        let format = self.format;
        Ok(spawn_blocking(move || format.parse_strikes(&bytes)).await??)
    }

    async fn read_pages(&self, url: &Url) -> Result<StrikeBatch, JobError> {
        let mut batch = StrikeBatch::default();
        let mut body = self
            .source_client
            .download_body(url, MAX_DOCUMENT_BYTES)
            .await?;
        for _ in 0..MAX_PAGE_COUNT {
            let (next_link, strikes) = spawn_blocking(move || parse_page(&body)).await??;
            batch.strikes.append(strikes);
            let Some(link) = next_link else {
                return Ok(batch);
            };
            match self.link_client.download_link(&url.join(&link)?).await {
                Ok(next_body) => body = next_body,
                Err(error) => {
                    tracing::warn!(
                        error = format_error_chain(error.as_ref()),
                        "skipped the remaining lightning pages"
                    );
                    break;
                }
            }
        }
        batch.strikes.is_complete = false;
        Ok(batch)
    }
}

fn parse_page(bytes: &[u8]) -> Result<(Option<String>, Entries<Strike>), ParseError> {
    let page = FeatureCollection::parse(bytes)?;
    Ok((
        geojson::find_next_page_link(&page),
        geojson::parse_geojson_strikes(page)?,
    ))
}
