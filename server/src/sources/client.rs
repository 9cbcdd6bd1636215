//! HTTP downloads with retries, size limits, byte ranges and conditional requests.

use std::num::NonZeroU64;
use std::time::Duration;

use backon::{ExponentialBuilder, Retryable};
use jiff::Timestamp;
use jiff::fmt::rfc2822;
use reqwest::header::{
    ETAG, HeaderMap, IF_MODIFIED_SINCE, IF_NONE_MATCH, LAST_MODIFIED, RANGE, RETRY_AFTER,
};
use reqwest::{RequestBuilder, Response, StatusCode};
use serde::Deserialize;
use url::Url;

use super::SourceError;

/// A longer `Retry-After` fails the download instead of blocking its job.
const MAX_RETRY_DELAY: Duration = Duration::from_secs(120);

/// The `[downloads]` section.
#[derive(Debug, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct DownloadConfig {
    /// The operator's email address or web site, which some producers ask for in `User-Agent`.
    pub contact: Option<String>,
    /// The longest wait for a connection or for the next bytes of a response.
    pub idle_timeout_ms: u64,
    pub retry_count: usize,
    /// The delay before the first retry. It doubles with each further one.
    pub retry_delay_ms: u64,
}

impl Default for DownloadConfig {
    fn default() -> Self {
        Self {
            contact: None,
            idle_timeout_ms: 30_000,
            retry_count: 3,
            retry_delay_ms: 1000,
        }
    }
}

impl DownloadConfig {
    pub fn format_user_agent(&self) -> String {
        let product = concat!("Clearspell/", env!("CARGO_PKG_VERSION"));
        match &self.contact {
            Some(contact) => format!("{product} ({contact})"),
            None => product.to_owned(),
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct ByteRange {
    pub offset: u64,
    /// `None` extends the range to the end of the file.
    pub length: Option<NonZeroU64>,
}

impl ByteRange {
    fn to_header_value(self) -> String {
        match self.length {
            Some(length) => format!(
                "bytes={}-{}",
                self.offset,
                self.offset.saturating_add(length.get() - 1)
            ),
            None => format!("bytes={}-", self.offset),
        }
    }
}

/// The conditional request headers that identify a previous response. The default matches none.
#[derive(Clone, Debug, Default)]
pub struct Validators(HeaderMap);

impl Validators {
    fn from_response(response: &Response) -> Self {
        let headers = [(ETAG, IF_NONE_MATCH), (LAST_MODIFIED, IF_MODIFIED_SINCE)]
            .into_iter()
            .filter_map(|(response_name, request_name)| {
                Some((request_name, response.headers().get(response_name)?.clone()))
            });
        Self(headers.collect())
    }
}

#[derive(Clone)]
pub struct SourceClient {
    http_client: reqwest::Client,
    backoff: ExponentialBuilder,
}

impl SourceClient {
    pub fn new(config: &DownloadConfig) -> reqwest::Result<Self> {
        let idle_timeout = Duration::from_millis(config.idle_timeout_ms);
        Ok(Self {
            http_client: reqwest::Client::builder()
                .user_agent(config.format_user_agent())
                .connect_timeout(idle_timeout)
                .read_timeout(idle_timeout)
                .build()?,
            backoff: ExponentialBuilder::new()
                .with_min_delay(Duration::from_millis(config.retry_delay_ms))
                .with_max_times(config.retry_count),
        })
    }

    pub async fn download_body(&self, url: &Url, max_bytes: u64) -> Result<Vec<u8>, SourceError> {
        self.retry_download(|| async {
            let response = send_request(self.http_client.get(url.clone()), url).await?;
            read_body(response, url, max_bytes).await
        })
        .await
    }

    /// Returns `None` if the resource still matches `validators`. Keep the new validators only
    /// after the body has been processed, or a failed poll would never be repeated.
    pub async fn download_if_modified(
        &self,
        url: &Url,
        validators: &Validators,
        max_bytes: u64,
    ) -> Result<Option<(Vec<u8>, Validators)>, SourceError> {
        self.retry_download(|| async {
            let request = self
                .http_client
                .get(url.clone())
                .headers(validators.0.clone());
            let response = send_request(request, url).await?;
            if response.status() == StatusCode::NOT_MODIFIED {
                return Ok(None);
            }
            let new_validators = Validators::from_response(&response);
            Ok(Some((
                read_body(response, url, max_bytes).await?,
                new_validators,
            )))
        })
        .await
    }

    pub async fn download_range(
        &self,
        url: &Url,
        range: ByteRange,
        max_bytes: u64,
    ) -> Result<Vec<u8>, SourceError> {
        self.retry_download(|| async {
            let request = self
                .http_client
                .get(url.clone())
                .header(RANGE, range.to_header_value());
            let response = send_request(request, url).await?;
            if response.status() != StatusCode::PARTIAL_CONTENT {
                return Err(SourceError::RangeIgnored {
                    url: redact_url(url),
                    status: response.status(),
                });
            }
            let body = read_body(response, url, max_bytes).await?;
            let actual_length = body.len() as u64;
            match range.length.map(NonZeroU64::get) {
                Some(expected_length) if expected_length != actual_length => {
                    Err(SourceError::RangeLength {
                        url: redact_url(url),
                        expected_length,
                        actual_length,
                    })
                }
                _ => Ok(body),
            }
        })
        .await
    }

    async fn retry_download<T, F>(&self, download: impl FnMut() -> F) -> Result<T, SourceError>
    where
        F: Future<Output = Result<T, SourceError>>,
    {
        download
            .retry(self.backoff)
            .when(SourceError::is_retryable)
            .adjust(|error, backoff_delay| {
                let delay = backoff_delay?.max(error.retry_after().unwrap_or_default());
                (delay <= MAX_RETRY_DELAY).then_some(delay)
            })
            .notify(|error, delay| tracing::warn!(%error, ?delay, "retrying download"))
            .await
    }
}

async fn send_request(request: RequestBuilder, url: &Url) -> Result<Response, SourceError> {
    let response = request
        .send()
        .await
        .map_err(|error| create_request_error(url, error))?;
    let status = response.status();
    if status.is_success() || status == StatusCode::NOT_MODIFIED {
        return Ok(response);
    }
    Err(SourceError::Status {
        url: redact_url(url),
        status,
        retry_after: parse_retry_after(response.headers()),
    })
}

async fn read_body(
    mut response: Response,
    url: &Url,
    max_bytes: u64,
) -> Result<Vec<u8>, SourceError> {
    let mut body = Vec::new();
    while let Some(chunk) = response
        .chunk()
        .await
        .map_err(|error| create_request_error(url, error))?
    {
        if (body.len() + chunk.len()) as u64 > max_bytes {
            return Err(SourceError::TooLarge {
                name: redact_url(url),
                max_bytes,
            });
        }
        body.extend_from_slice(&chunk);
    }
    Ok(body)
}

/// `Retry-After` holds either seconds or an HTTP date.
pub fn parse_retry_after(headers: &HeaderMap) -> Option<Duration> {
    let value = headers.get(RETRY_AFTER)?.to_str().ok()?;
    if let Ok(seconds) = value.parse() {
        return Some(Duration::from_secs(seconds));
    }
    let retry_at = rfc2822::parse(value).ok()?.timestamp();
    retry_at.duration_since(Timestamp::now()).try_into().ok()
}

fn create_request_error(url: &Url, error: reqwest::Error) -> SourceError {
    SourceError::Request {
        url: redact_url(url),
        source: error.without_url(),
    }
}

/// Omits credentials and the query string, because `/health` publishes error messages.
pub fn redact_url(url: &Url) -> String {
    format!("{}{}", url.origin().ascii_serialization(), url.path())
}
