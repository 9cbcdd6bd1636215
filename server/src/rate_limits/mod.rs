//! Request quotas for the routes that write. Each process counts by itself, in memory.

mod client_address;

use std::hash::Hash;
use std::net::IpAddr;
use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use futures::future::BoxFuture;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota};

pub use client_address::{TrustedProxy, find_client_address};

use crate::jobs::{Job, JobError, JobScope};

// Mobile carriers put many phones behind one address, so the quotas per address are generous.
const REGISTRATIONS_PER_HOUR: NonZeroU32 = NonZeroU32::new(120).unwrap();
const ANALYTICS_BATCHES_PER_MINUTE: NonZeroU32 = NonZeroU32::new(60).unwrap();
/// Allows a backup import to replace the maximum number of subscriptions at once.
const INSTALLATION_WRITES_PER_MINUTE: NonZeroU32 = NonZeroU32::new(300).unwrap();

#[derive(Debug, thiserror::Error)]
#[error("the rate limit is exceeded: retry after {retry_after_seconds} s")]
pub struct RateLimitError {
    pub retry_after_seconds: u64,
}

pub struct RateLimit<Key: Clone + Eq + Hash>(DefaultKeyedRateLimiter<Key>);

impl<Key: Clone + Eq + Hash> RateLimit<Key> {
    fn new(quota: Quota) -> Self {
        Self(DefaultKeyedRateLimiter::keyed(quota))
    }

    pub fn consume_request(&self, key: Key) -> Result<(), RateLimitError> {
        self.0.check_key(&key).map_err(|denial| RateLimitError {
            retry_after_seconds: denial.wait_time_from(self.0.clock().now()).as_secs() + 1,
        })
    }
}

pub struct RateLimits {
    pub registrations: RateLimit<IpAddr>,
    pub analytics: RateLimit<IpAddr>,
    /// Keyed by installation id.
    pub installation_writes: RateLimit<i64>,
}

impl Default for RateLimits {
    fn default() -> Self {
        Self {
            registrations: RateLimit::new(Quota::per_hour(REGISTRATIONS_PER_HOUR)),
            analytics: RateLimit::new(Quota::per_minute(ANALYTICS_BATCHES_PER_MINUTE)),
            installation_writes: RateLimit::new(Quota::per_minute(INSTALLATION_WRITES_PER_MINUTE)),
        }
    }
}

/// Evicts the keys whose quota is full again, so that memory use stays bounded.
pub struct RateLimitEvictionJob(pub Arc<RateLimits>);

impl Job for RateLimitEvictionJob {
    fn id(&self) -> String {
        "maintenance/rate-limits".to_owned()
    }

    fn interval(&self) -> Duration {
        Duration::from_mins(10)
    }

    fn scope(&self) -> JobScope {
        JobScope::Process
    }

    fn run(&mut self) -> BoxFuture<'_, Result<(), JobError>> {
        Box::pin(async {
            self.0.registrations.0.retain_recent();
            self.0.analytics.0.retain_recent();
            self.0.installation_writes.0.retain_recent();
            Ok(())
        })
    }
}
