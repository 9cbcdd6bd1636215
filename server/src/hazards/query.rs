//! Hazards by box and by id.

use std::cmp::Reverse;

use itertools::Itertools;
use tokio::task::spawn_blocking;

use super::cap::find_successor;
use super::response_size::limit_response_size;
use super::store::{self, HazardRow};
use super::{
    Hazard, HazardCoverage, HazardFeedConfig, HazardFormat, HazardKind, HazardList, Language,
    fire_store,
};
use crate::coordinates::BoundingBox;
use crate::feeds::{CoverageQuery, QueryError, list_feed_statuses};
use crate::state::AppState;

/// Outlines are accurate to about one point on a phone's screen.
const TOLERANCES_PER_SPAN: f64 = 800.0;
const MAX_VERTEX_COUNT: usize = 2000;

pub async fn list_hazards(
    state: &AppState,
    bounding_box: BoundingBox,
    language: Option<Language>,
) -> Result<HazardList, QueryError> {
    let now = state.clock.now();
    // Read first: a status that is newer than the hazards could report a missing alert as current.
    let statuses = list_feed_statuses(&state.pool).await?;
    let mut rows =
        store::list_hazard_rows(&mut *state.pool.acquire().await?, bounding_box, now).await?;
    let fire_clusters = list_fire_clusters(state, bounding_box).await?;
    let config = state.config.clone();
    spawn_blocking(move || {
        let feed_ids = config.list_feed_ids();
        rows.retain(|row| feed_ids.contains(&row.feed_id));
        let (contributing_feed_ids, hazards): (Vec<_>, Vec<_>) =
            convert_rows(rows, bounding_box, language.as_ref())?
                .into_iter()
                .chain(fire_clusters)
                .unzip();
        let query = CoverageQuery {
            bounding_box,
            contributing_feed_ids: &contributing_feed_ids,
            statuses: &statuses,
            now,
        };
        Ok(HazardList {
            hazards: limit_response_size(sort_unique_hazards(hazards), bounding_box),
            coverage: compute_hazard_coverage(&query, &config.hazard_feeds),
        })
    })
    .await?
}

pub async fn find_hazard(
    state: &AppState,
    id: &str,
    language: Option<Language>,
) -> sqlx::Result<Option<Hazard>> {
    let feed_ids = state.config.list_feed_ids();
    let rows = store::find_hazard_rows(&state.pool, id, state.clock.now()).await?;
    let record = match rows.into_iter().find(|row| feed_ids.contains(&row.feed_id)) {
        Some(row) => Some(row.parse()?),
        None => find_successor(state, id).await?,
    };
    Ok(record.map(|record| record.details.to_hazard(record.area, language.as_ref())))
}

/// Pairs each cluster with the id of its feed.
async fn list_fire_clusters(
    state: &AppState,
    bounding_box: BoundingBox,
) -> sqlx::Result<Vec<(String, Hazard)>> {
    let mut clusters = Vec::new();
    for feed in &state.config.hazard_feeds {
        if matches!(feed.format, HazardFormat::Firms {}) {
            let feed_id = feed.qualified_id();
            let hazards =
                fire_store::list_fire_clusters(&state.pool, &feed_id, bounding_box).await?;
            clusters.extend(hazards.into_iter().map(|hazard| (feed_id.clone(), hazard)));
        }
    }
    Ok(clusters)
}

/// Pairs each hazard that intersects `bounding_box` with the id of its feed.
fn convert_rows(
    rows: Vec<HazardRow>,
    bounding_box: BoundingBox,
    language: Option<&Language>,
) -> sqlx::Result<Vec<(String, Hazard)>> {
    let mut hazards = Vec::new();
    for row in rows {
        let record = row.parse()?;
        if !record.area.is_empty() && !record.area.intersects(bounding_box) {
            continue;
        }
        let area = match bounding_box.to_position() {
            Some(_) => record.area,
            None => record.area.simplify(
                bounding_box.span_degrees() / TOLERANCES_PER_SPAN,
                MAX_VERTEX_COUNT,
            ),
        };
        hazards.push((record.feed_id, record.details.to_hazard(area, language)));
    }
    Ok(hazards)
}

/// Two feeds can relay the same hazard.
fn sort_unique_hazards(mut hazards: Vec<Hazard>) -> Vec<Hazard> {
    hazards
        .sort_by_cached_key(|hazard| (Reverse((hazard.severity, hazard.start)), hazard.id.clone()));
    hazards
        .into_iter()
        .unique_by(|hazard| hazard.id.clone())
        .collect()
}

fn compute_hazard_coverage(query: &CoverageQuery, feeds: &[HazardFeedConfig]) -> HazardCoverage {
    let compute_coverage =
        |kind| query.compute_coverage(feeds.iter().filter(|feed| feed.format.provides_kind(kind)));
    HazardCoverage {
        storm: compute_coverage(HazardKind::Storm),
        alert: compute_coverage(HazardKind::Alert),
        fire: compute_coverage(HazardKind::Fire),
        flood: compute_coverage(HazardKind::Flood),
        earthquake: compute_coverage(HazardKind::Earthquake),
    }
}
