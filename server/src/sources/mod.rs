//! Bytes from the paths and URLs that the operator configures.

mod bucket_listing;
mod client;
mod files;
mod location;

use std::io;
use std::path::PathBuf;
use std::time::Duration;

use reqwest::StatusCode;

pub use bucket_listing::{BucketListingError, BucketObject, list_bucket_objects};
pub use client::{
    ByteRange, DownloadConfig, SourceClient, Validators, parse_retry_after, redact_url,
};
pub use files::{list_files, read_file};
pub use location::{SourceId, SourceLocation};

#[derive(Debug, thiserror::Error)]
pub enum SourceError {
    #[error("cannot read {path}")]
    File { path: PathBuf, source: io::Error },
    #[error("request to {url} failed")]
    Request { url: String, source: reqwest::Error },
    #[error("{url} answered {status}")]
    Status {
        url: String,
        status: StatusCode,
        retry_after: Option<Duration>,
    },
    #[error("{url} answered a range request with {status} instead of 206")]
    RangeIgnored { url: String, status: StatusCode },
    #[error("{url} sent {actual_length} bytes for a range of {expected_length}")]
    RangeLength {
        url: String,
        expected_length: u64,
        actual_length: u64,
    },
    #[error("{name} exceeds the limit of {max_bytes} bytes")]
    TooLarge { name: String, max_bytes: u64 },
}

impl SourceError {
    pub fn is_not_found(&self) -> bool {
        matches!(
            self,
            Self::Status {
                status: StatusCode::NOT_FOUND,
                ..
            }
        )
    }

    fn is_retryable(&self) -> bool {
        match self {
            Self::Request { .. } | Self::RangeLength { .. } => true,
            Self::Status { status, .. } => {
                status.is_server_error() || *status == StatusCode::TOO_MANY_REQUESTS
            }
            Self::File { .. } | Self::RangeIgnored { .. } | Self::TooLarge { .. } => false,
        }
    }

    pub fn retry_after(&self) -> Option<Duration> {
        match self {
            Self::Status { retry_after, .. } => *retry_after,
            _ => None,
        }
    }
}
