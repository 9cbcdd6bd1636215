//! Reads the messages that a feed lists: a single message, an index, or a directory of either.

use std::collections::HashMap;
use std::path::{Component, Path};
use std::sync::Arc;
use std::time::Duration;

use futures::{StreamExt, stream};
use itertools::Itertools;
use tokio::task::spawn_blocking;
use tokio::time::Instant;

use super::index::IndexEntry;
use super::message::CapMessage;
use super::{CapDocument, parse_cap_document};
use crate::feeds::{
    CachedDownload, DOWNLOAD_CONCURRENCY, DocumentReference, LinkClient, list_file_references,
    read_document_file,
};
use crate::jobs::JobError;
use crate::sources::{SourceClient, SourceLocation};
use crate::state::AppState;

/// Limits how long slow links delay the messages already read. The next poll reads the rest.
const LISTING_TIMEOUT: Duration = Duration::from_secs(30);

#[derive(Default)]
pub struct Listing {
    documents: Vec<(DocumentReference, Arc<CapDocument>)>,
    /// One for each entry that could not be read.
    pub errors: Vec<JobError>,
}

impl Listing {
    /// The newest version of each message, in the order in which they were sent.
    pub fn list_messages(&self) -> Vec<&CapMessage> {
        let messages = self
            .documents
            .iter()
            .filter_map(|(_, document)| match &**document {
                CapDocument::Message(message) => Some(message),
                CapDocument::Index(_) | CapDocument::Ignored => None,
            });
        // An update can have the same `sent` as the message that it references.
        let messages = messages.sorted_by_key(|message| {
            (
                message.sent,
                message.references.len(),
                message.content_digest,
            )
        });
        let mut messages: Vec<&CapMessage> =
            messages.rev().unique_by(|message| message.key).collect();
        messages.reverse();
        messages
    }

    fn resolve_index_links(&mut self) -> Vec<DocumentReference> {
        let mut references = Vec::new();
        for (index_reference, document) in &self.documents {
            let CapDocument::Index(entries) = &**document else {
                continue;
            };
            for entry in entries {
                match resolve_link(&index_reference.location, entry) {
                    Ok(reference) => references.push(reference),
                    Err(error) => self.errors.push(error),
                }
            }
        }
        references
    }
}

pub struct CapReader {
    location: SourceLocation,
    source_client: SourceClient,
    link_client: LinkClient,
    root_download: CachedDownload,
    /// The versioned documents of the previous listing.
    cache: HashMap<DocumentReference, Arc<CapDocument>>,
}

impl CapReader {
    pub fn new(state: &AppState, location: &SourceLocation) -> Self {
        Self {
            location: location.clone(),
            source_client: state.source_client.clone(),
            link_client: LinkClient::new(&state.config.downloads, location),
            root_download: CachedDownload::default(),
            cache: HashMap::new(),
        }
    }

    /// Fails if the feed itself, or every one of its entries, is unreadable.
    pub async fn read_listing(&mut self) -> Result<Listing, JobError> {
        let mut listing = self.read_root_documents().await?;
        let links = listing.resolve_index_links();
        let linked_listing = self.read_documents(links).await;
        if linked_listing
            .documents
            .iter()
            .any(|(_, document)| is_index(document))
        {
            listing
                .errors
                .push("an index entry links to another index".into());
        }
        listing.documents.extend(linked_listing.documents);
        listing.errors.extend(linked_listing.errors);

        let versioned_documents = listing
            .documents
            .iter()
            .filter(|(reference, _)| reference.version.is_some());
        self.cache = versioned_documents.cloned().collect();
        if !listing.errors.is_empty()
            && listing
                .documents
                .iter()
                .all(|(_, document)| is_index(document))
        {
            return Err(listing.errors.swap_remove(0));
        }
        Ok(listing)
    }

    async fn read_root_documents(&mut self) -> Result<Listing, JobError> {
        let body = match &self.location {
            SourceLocation::Path(path) => {
                return Ok(self.read_documents(list_file_references(path).await?).await);
            }
            SourceLocation::Url(url) => {
                self.root_download
                    .refresh_body(&self.source_client, url)
                    .await?
            }
        };
        let document = spawn_blocking(move || parse_cap_document(&body)).await??;
        let reference = DocumentReference {
            location: self.location.clone(),
            version: None,
        };
        Ok(Listing {
            documents: vec![(reference, document.into())],
            errors: Vec::new(),
        })
    }

    async fn read_documents(&self, references: Vec<DocumentReference>) -> Listing {
        let deadline = Instant::now() + LISTING_TIMEOUT;
        let results: Vec<Result<_, JobError>> = stream::iter(references)
            .map(|reference| async move {
                let document = self.read_document(&reference, deadline).await?;
                Ok((reference, document))
            })
            .buffer_unordered(DOWNLOAD_CONCURRENCY)
            .collect()
            .await;
        let (documents, errors) = results.into_iter().partition_result();
        Listing { documents, errors }
    }

    async fn read_document(
        &self,
        reference: &DocumentReference,
        deadline: Instant,
    ) -> Result<Arc<CapDocument>, JobError> {
        if let Some(document) = self.cache.get(reference) {
            return Ok(Arc::clone(document));
        }
        let bytes = match &reference.location {
            SourceLocation::Path(path) => read_document_file(path).await?,
            SourceLocation::Url(_) if Instant::now() > deadline => {
                return Err(format!("the listing exceeded {LISTING_TIMEOUT:?}").into());
            }
            SourceLocation::Url(url) => self.link_client.download_link(url).await?,
        };
        Ok(spawn_blocking(move || parse_cap_document(&bytes))
            .await??
            .into())
    }
}

fn is_index(document: &CapDocument) -> bool {
    matches!(document, CapDocument::Index(_))
}

/// Only a local index can name a file, and only below its own directory. `LinkClient` checks URLs.
fn resolve_link(
    index_location: &SourceLocation,
    entry: &IndexEntry,
) -> Result<DocumentReference, JobError> {
    let link = entry.link.as_deref().ok_or("an index entry has no link")?;
    let is_descendant_path = Path::new(link)
        .components()
        .all(|component| matches!(component, Component::Normal(_) | Component::CurDir));
    let location = match (index_location, link.parse()) {
        (_, Ok(url)) => SourceLocation::Url(url),
        (SourceLocation::Url(index_url), Err(_)) => SourceLocation::Url(index_url.join(link)?),
        (SourceLocation::Path(index_path), Err(_)) if is_descendant_path => {
            SourceLocation::Path(index_path.with_file_name(link))
        }
        (SourceLocation::Path(_), Err(_)) => {
            return Err(format!("the link {link:?} is outside the directory of its index").into());
        }
    };
    Ok(DocumentReference {
        location,
        version: entry.version.clone(),
    })
}
