//! What hazard feeds and lightning feeds share: configuration, reading, status and coverage.

mod cluster_grid;
mod config;
mod coverage;
mod documents;
mod entries;
mod link_client;
mod link_policy;
mod request_pause;
mod status;
pub(crate) mod xml;

use serde::Serialize;
use sha2::{Digest, Sha256};

pub(crate) use cluster_grid::ClusterGrid;
pub use config::{FeedConfig, FeedFormat};
pub use coverage::Coverage;
pub(crate) use coverage::CoverageQuery;
pub(crate) use documents::{
    CachedDownload, DOWNLOAD_CONCURRENCY, DocumentReference, MAX_DOCUMENT_BYTES,
    list_file_references, read_document_file,
};
pub use entries::{Entries, ParseError};
pub(crate) use entries::{FeatureCollection, PointFeature};
pub(crate) use link_client::LinkClient;
pub use status::delete_feed_data;
pub(crate) use status::{FeedStatus, find_feed_status, list_feed_statuses, save_feed_status};

/// The failure of an operation that combines SQL with work on a blocking thread.
#[derive(Debug, thiserror::Error)]
pub enum QueryError {
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error(transparent)]
    Task(#[from] tokio::task::JoinError),
}

/// A non-negative BIGINT that is the same in every process and release.
pub(crate) fn compute_digest(bytes: &[u8]) -> i64 {
    let prefix: u64 = Sha256::digest(bytes)[..8]
        .iter()
        .fold(0, |prefix, &byte| prefix << 8 | u64::from(byte));
    (prefix >> 1).cast_signed()
}

/// The digest of the JSON form of `value`.
pub(crate) fn compute_key(value: &impl Serialize) -> i64 {
    compute_digest(
        &serde_json::to_vec(value)
            .expect("key components have no map keys or fallible serializers"),
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Stored acknowledgements depend on it: another value would repeat every notification.
    #[test]
    fn digest_is_the_first_63_bits_of_sha_256() {
        assert_eq!(compute_digest(b"abc"), 0x5d3c_0b5f_c780_e7f5);
    }
}
