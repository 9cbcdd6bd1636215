//! GeoJSON files with many boundaries each. All CAP feeds share them, and they load on first use.

use std::collections::{HashMap, HashSet};
use std::sync::Arc;
use std::time::Duration;

use futures::future::join_all;
use geojson::Feature;
use jiff::{SignedDuration, Timestamp};
use serde::Deserialize;
use serde_json::Value;
use tokio::sync::Mutex;
use tokio::time::timeout;

use super::download_cache::{DownloadCache, load_file};
use super::{Boundaries, Boundary, Geocode};
use crate::clock::Clock;
use crate::feeds::{Entries, FeatureCollection, ParseError};
use crate::logging::format_error_chain;
use crate::sources::SourceLocation;
use crate::state::AppState;

const RELOAD_INTERVAL: SignedDuration = SignedDuration::from_hours(24);
const RETRY_INTERVAL: SignedDuration = SignedDuration::from_secs(30);
/// A slower download continues in the background, so that it does not delay the other alerts.
const LOAD_TIMEOUT: Duration = Duration::from_secs(60);

/// One `[[boundary_files]]` table.
#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct BoundaryFileConfig {
    /// The CAP `valueName` of every feature. Without it, each feature's `type` property names it.
    scheme: Option<String>,
    /// The property that holds the code; `code` by default.
    code_property: Option<String>,
    #[serde(flatten)]
    pub location: SourceLocation,
}

/// Keyed by scheme and code.
type BoundaryIndex = HashMap<(String, String), Arc<Boundary>>;

struct BoundaryFile {
    config: BoundaryFileConfig,
    cache: DownloadCache,
    index: Arc<BoundaryIndex>,
    next_load_at: Timestamp,
}

impl BoundaryFile {
    /// A failure keeps the previous index.
    async fn refresh_index(&mut self, clock: &Clock) -> Arc<BoundaryIndex> {
        if clock.now() >= self.next_load_at {
            let config = self.config.clone();
            let parser = move |bytes: &[u8]| parse_boundary_file(bytes, &config);
            let result = match &self.config.location {
                SourceLocation::Path(path) => load_file(path, parser).await,
                SourceLocation::Url(url) => self.cache.load_url(url, parser).await,
            };
            self.next_load_at = clock.now()
                + if result.is_ok() {
                    RELOAD_INTERVAL
                } else {
                    RETRY_INTERVAL
                };
            match result {
                Ok(index) => self.index = index.into(),
                Err(error) => tracing::error!(
                    error = format_error_chain(error.as_ref()),
                    "cannot load a boundary file"
                ),
            }
        }
        Arc::clone(&self.index)
    }
}

#[derive(Clone)]
pub struct BoundaryFiles {
    files: Vec<Arc<Mutex<BoundaryFile>>>,
    clock: Clock,
}

impl BoundaryFiles {
    pub fn new(state: &AppState) -> Self {
        let files = state.config.boundary_files.iter().map(|config| {
            Arc::new(Mutex::new(BoundaryFile {
                config: config.clone(),
                cache: DownloadCache::new(state),
                index: Arc::default(),
                next_load_at: Timestamp::MIN,
            }))
        });
        Self {
            files: files.collect(),
            clock: state.clock.clone(),
        }
    }

    /// The first file that has a geocode provides it.
    pub(super) async fn find_boundaries(&self, geocodes: &HashSet<Geocode>) -> Boundaries {
        let loads = self.files.iter().map(|file| {
            let (file, clock) = (Arc::clone(file), self.clock.clone());
            timeout(
                LOAD_TIMEOUT,
                tokio::spawn(async move { file.lock().await.refresh_index(&clock).await }),
            )
        });
        let indexes: Vec<Arc<BoundaryIndex>> = join_all(loads)
            .await
            .into_iter()
            .flatten()
            .flatten()
            .collect();
        let find_boundary = |geocode: &Geocode| {
            let key = (geocode.scheme.clone(), geocode.code.clone());
            Some((
                geocode.clone(),
                Arc::clone(indexes.iter().find_map(|index| index.get(&key))?),
            ))
        };
        geocodes.iter().filter_map(find_boundary).collect()
    }
}

/// Features that share a code are the parts of one boundary.
fn parse_boundary_file(
    bytes: &[u8],
    config: &BoundaryFileConfig,
) -> Result<BoundaryIndex, ParseError> {
    let features = FeatureCollection::parse(bytes)?.features;
    let entries = Entries::from_results(
        features
            .into_iter()
            .map(|feature| parse_feature(feature.get(), config).map(Some)),
    )?;
    let mut boundaries: HashMap<_, Boundary> = HashMap::new();
    for (key, part) in entries.items {
        boundaries.entry(key).or_default().0.extend(part.0);
    }
    Ok(boundaries
        .into_iter()
        .map(|(key, boundary)| (key, boundary.into()))
        .collect())
}

fn parse_feature(
    json: &str,
    config: &BoundaryFileConfig,
) -> Result<((String, String), Boundary), ParseError> {
    let feature: Feature = serde_json::from_str(json)?;
    let find_property = |name| feature.property(name).and_then(Value::as_str);
    let scheme = config
        .scheme
        .as_deref()
        .or(find_property("type"))
        .ok_or(ParseError::Missing("the type property"))?;
    let code = find_property(config.code_property.as_deref().unwrap_or("code"))
        .ok_or(ParseError::Missing("the code property"))?;
    Ok((
        (scheme.to_owned(), code.to_owned()),
        Boundary::from_geometry(feature.geometry.as_ref())?,
    ))
}
