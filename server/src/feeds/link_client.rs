//! Downloads of the links that a feed's content names, restricted by `LinkPolicy`.

use std::net::SocketAddr;
use std::time::Duration;

use reqwest::dns::{Addrs, Name, Resolve, Resolving};
use reqwest::{ClientBuilder, redirect};
use tokio::sync::OnceCell;
use url::Url;

use super::link_policy::{LinkPolicy, RefusedLink};
use super::request_pause::RequestPause;
use crate::jobs::JobError;
use crate::sources::{DownloadConfig, SourceLocation, parse_retry_after};

/// The largest known CAP message has 2 MB.
const MAX_LINK_BYTES: usize = 16 * 1024 * 1024;
/// Short and without retries, because one link must not delay the others. The next poll repeats it.
const LINK_TIMEOUT: Duration = Duration::from_secs(15);

pub struct LinkClient {
    policy: LinkPolicy,
    user_agent: String,
    pause: RequestPause,
    /// Created on first use, because that reads the system's certificates.
    http_client: OnceCell<reqwest::Client>,
}

impl LinkClient {
    pub fn new(config: &DownloadConfig, feed_location: &SourceLocation) -> Self {
        let feed_url = match feed_location {
            SourceLocation::Url(url) => Some(url.clone()),
            SourceLocation::Path(_) => None,
        };
        Self {
            policy: LinkPolicy { feed_url },
            user_agent: config.format_user_agent(),
            pause: RequestPause::default(),
            http_client: OnceCell::new(),
        }
    }

    pub async fn download_link(&self, url: &Url) -> Result<Vec<u8>, JobError> {
        self.policy.check_url(url)?;
        self.pause.ensure_elapsed()?;
        let client = self
            .http_client
            .get_or_try_init(async || self.create_builder().build())
            .await?;
        let response = client.get(url.clone()).send().await.and_then(|response| {
            let retry_after = parse_retry_after(response.headers());
            response
                .error_for_status()
                .inspect_err(|_| self.pause.start(retry_after))
        });
        let mut response = response.map_err(reqwest::Error::without_url)?;
        let mut body = Vec::new();
        while let Some(chunk) = response
            .chunk()
            .await
            .map_err(reqwest::Error::without_url)?
        {
            body.extend_from_slice(&chunk);
            if body.len() > MAX_LINK_BYTES {
                return Err(format!(
                    "a linked document exceeds the limit of {MAX_LINK_BYTES} bytes"
                )
                .into());
            }
        }
        Ok(body)
    }

    fn create_builder(&self) -> ClientBuilder {
        let policy = self.policy.clone();
        let redirect_policy =
            redirect::Policy::custom(move |attempt| match policy.check_url(attempt.url()) {
                Ok(()) => redirect::Policy::default().redirect(attempt),
                Err(error) => attempt.error(error),
            });
        reqwest::Client::builder()
            .user_agent(&self.user_agent)
            .timeout(LINK_TIMEOUT)
            .redirect(redirect_policy)
            .dns_resolver(self.policy.clone())
            // A proxy would resolve host names itself, without the policy.
            .no_proxy()
    }
}

/// Filters the addresses that the client connects to, so a second DNS answer cannot evade the check.
impl Resolve for LinkPolicy {
    fn resolve(&self, name: Name) -> Resolving {
        let policy = self.clone();
        Box::pin(async move {
            let addresses: Vec<SocketAddr> = tokio::net::lookup_host((name.as_str(), 0))
                .await?
                .filter(|address| policy.allows_address(name.as_str(), address.ip()))
                .collect();
            if addresses.is_empty() {
                return Err(RefusedLink.into());
            }
            Ok(Box::new(addresses.into_iter()) as Addrs)
        })
    }
}
