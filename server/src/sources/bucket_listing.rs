//! Lists the objects of a public S3 bucket with the ListObjectsV2 API.

use roxmltree::{Document, Node};
use url::Url;

use super::{SourceClient, SourceError};

const MAX_PAGE_BYTES: u64 = 4 * 1024 * 1024;
/// A page holds up to 1,000 keys.
const MAX_PAGE_COUNT: usize = 20;

#[derive(Debug, thiserror::Error)]
pub enum BucketListingError {
    #[error(transparent)]
    Download(#[from] SourceError),
    #[error("the response for prefix {prefix:?} is not an S3 bucket listing")]
    Format { prefix: String },
    #[error("the listing of prefix {prefix:?} exceeds {MAX_PAGE_COUNT} pages")]
    TooManyPages { prefix: String },
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct BucketObject {
    pub key: String,
    /// Always below the bucket's URL, whatever the key contains.
    pub url: Url,
}

struct ListingPage {
    keys: Vec<String>,
    continuation_token: Option<String>,
}

/// Returns the objects whose keys start with `prefix`, in ascending key order.
pub async fn list_bucket_objects(
    client: &SourceClient,
    bucket_url: &Url,
    prefix: &str,
) -> Result<Vec<BucketObject>, BucketListingError> {
    let mut objects = Vec::new();
    let mut continuation_token = None;
    for _ in 0..MAX_PAGE_COUNT {
        let mut page_url = bucket_url.clone();
        page_url
            .query_pairs_mut()
            .extend_pairs([("list-type", "2"), ("prefix", prefix)])
            .extend_pairs(continuation_token.map(|token| ("continuation-token", token)));
        let body = client.download_body(&page_url, MAX_PAGE_BYTES).await?;
        let page = parse_listing_page(&body).ok_or_else(|| BucketListingError::Format {
            prefix: prefix.to_owned(),
        })?;
        objects.extend(page.keys.into_iter().map(|key| BucketObject {
            url: create_object_url(bucket_url, &key),
            key,
        }));
        continuation_token = page.continuation_token;
        if continuation_token.is_none() {
            return Ok(objects);
        }
    }
    Err(BucketListingError::TooManyPages {
        prefix: prefix.to_owned(),
    })
}

fn parse_listing_page(body: &[u8]) -> Option<ListingPage> {
    let document = Document::parse(str::from_utf8(body).ok()?).ok()?;
    let root = document.root_element();
    root.has_tag_name("ListBucketResult").then(|| ListingPage {
        keys: root
            .children()
            .filter(|node| node.has_tag_name("Contents"))
            .filter_map(|contents| get_child_text(contents, "Key"))
            .collect(),
        continuation_token: get_child_text(root, "NextContinuationToken"),
    })
}

fn get_child_text(parent: Node, tag_name: &str) -> Option<String> {
    let child = parent.children().find(|node| node.has_tag_name(tag_name))?;
    child.text().map(str::to_owned)
}

fn create_object_url(bucket_url: &Url, key: &str) -> Url {
    let mut url = bucket_url.clone();
    if let Ok(mut segments) = url.path_segments_mut() {
        segments.pop_if_empty().extend(key.split('/'));
    }
    url
}
