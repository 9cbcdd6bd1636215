//! US zones and counties. NWS publishes them as GeoJSON only one at a time.

use std::collections::HashSet;
use std::collections::hash_map::Entry;
use std::sync::LazyLock;
use std::time::Duration;

use futures::{StreamExt, stream};
use geojson::Feature;
use regex::Regex;
use tokio::time::sleep;
use url::Url;

use super::download_cache::DownloadCache;
use super::{Boundaries, Boundary, Geocode};
use crate::feeds::{DOWNLOAD_CONCURRENCY, ParseError};
use crate::jobs::JobError;
use crate::logging::format_error_chain;
use crate::sources::SourceError;
use crate::state::AppState;

/// An empty cache can need thousands of zones. Alerts with polygons must not wait for all of them.
const LOAD_TIMEOUT: Duration = Duration::from_secs(10);

static UGC_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("^[A-Z]{2}[CZ][0-9]{3}$").expect("the pattern is valid"));

pub struct NwsZones {
    base_url: Url,
    cache: DownloadCache,
}

impl NwsZones {
    pub fn new(state: &AppState, base_url: &Url) -> Self {
        Self {
            base_url: base_url.clone(),
            cache: DownloadCache::new(state),
        }
    }

    pub(super) async fn find_boundaries(&self, mut geocodes: HashSet<Geocode>) -> Boundaries {
        geocodes.retain(|geocode| geocode.scheme == "UGC" && UGC_PATTERN.is_match(&geocode.code));
        let mut boundaries: Boundaries = stream::iter(geocodes.clone())
            .map(|geocode| async move {
                let boundary = self.load_boundary(&geocode).await.inspect_err(|error| {
                    tracing::warn!(
                        code = geocode.code,
                        error = format_error_chain(error.as_ref()),
                        "cannot load a zone"
                    );
                });
                Some((geocode, boundary.ok()?.into()))
            })
            .buffer_unordered(DOWNLOAD_CONCURRENCY)
            .take_until(sleep(LOAD_TIMEOUT))
            .filter_map(std::future::ready)
            .collect()
            .await;
        // Requests that hang must not keep the zones behind them from resolving.
        for geocode in geocodes {
            let (url, _) = self.create_zone_urls(&geocode);
            if let Entry::Vacant(entry) = boundaries.entry(geocode)
                && let Ok(boundary) = self.cache.load_cached_copy(&url, parse_zone).await
            {
                entry.insert(boundary.into());
            }
        }
        boundaries
    }

    async fn load_boundary(&self, geocode: &Geocode) -> Result<Boundary, JobError> {
        let (url, other_url) = self.create_zone_urls(geocode);
        match (self.cache.load_url(&url, parse_zone).await, other_url) {
            (Err(error), Some(other_url))
                if error.downcast_ref().is_some_and(SourceError::is_not_found) =>
            {
                self.cache.load_url(&other_url, parse_zone).await
            }
            (result, _) => result,
        }
    }

    /// The likelier URL comes first. A code does not say whether it names a forecast zone or a fire
    /// weather zone.
    fn create_zone_urls(&self, geocode: &Geocode) -> (Url, Option<Url>) {
        let create_url = |zone_type| {
            let mut url = self.base_url.clone();
            let base_path = self.base_url.path().trim_end_matches('/');
            url.set_path(&format!("{base_path}/{zone_type}/{}", geocode.code));
            url
        };
        match (&geocode.code[2..3], geocode.is_fire_weather) {
            ("C", _) => (create_url("county"), None),
            (_, true) => (create_url("fire"), Some(create_url("forecast"))),
            (_, false) => (create_url("forecast"), Some(create_url("fire"))),
        }
    }
}

fn parse_zone(bytes: &[u8]) -> Result<Boundary, ParseError> {
    Boundary::from_geometry(serde_json::from_slice::<Feature>(bytes)?.geometry.as_ref())
}
