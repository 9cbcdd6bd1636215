//! Strikes by box, clustered to a bounded response size.

use std::collections::HashMap;

use itertools::Itertools;
use jiff::Timestamp;
use serde::Serialize;
use tokio::task::spawn_blocking;
use utoipa::ToSchema;

use super::{RETENTION, Strike, store};
use crate::coordinates::BoundingBox;
use crate::feeds::{ClusterGrid, Coverage, CoverageQuery, QueryError, list_feed_statuses};
use crate::state::AppState;

/// A cluster takes less than 100 bytes of JSON.
const MAX_CLUSTER_COUNT: usize = 4500;
const FINEST_CELLS_PER_SIDE: f64 = 256.0;
/// The step of the map's timeline, so that a cluster belongs to one frame.
const CLUSTER_PERIOD_SECONDS: i64 = 300;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StrikeCluster {
    /// The time and position are those of the newest strike in the cluster.
    time: Timestamp,
    lat: f64,
    lon: f64,
    /// 1 for a single strike.
    strike_count: usize,
}

impl StrikeCluster {
    fn new(newest_strike: &Strike, strike_count: usize) -> Self {
        Self {
            time: newest_strike.time,
            lat: newest_strike.position.lat(),
            lon: newest_strike.position.lon(),
            strike_count,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct StrikeList {
    /// Oldest first.
    strikes: Vec<StrikeCluster>,
    coverage: Coverage,
}

pub async fn list_strikes(
    state: &AppState,
    bounding_box: BoundingBox,
) -> Result<StrikeList, QueryError> {
    let now = state.clock.now();
    let statuses = list_feed_statuses(&state.pool).await?;
    let mut strikes = Vec::new();
    let mut contributing_feed_ids = Vec::new();
    for feed in &state.config.lightning_feeds {
        let feed_id = feed.qualified_id();
        let feed_strikes =
            store::list_strikes_in_box(&state.pool, &feed_id, bounding_box, now - RETENTION..=now)
                .await?;
        if !feed_strikes.is_empty() {
            contributing_feed_ids.push(feed_id);
        }
        strikes.extend(feed_strikes);
    }
    let config = state.config.clone();
    let create_list = move || {
        let query = CoverageQuery {
            bounding_box,
            contributing_feed_ids: &contributing_feed_ids,
            statuses: &statuses,
            now,
        };
        StrikeList {
            strikes: cluster_strikes(strikes, bounding_box),
            coverage: query.compute_coverage(&config.lightning_feeds),
        }
    };
    Ok(spawn_blocking(create_list).await?)
}

fn cluster_strikes(mut strikes: Vec<Strike>, bounding_box: BoundingBox) -> Vec<StrikeCluster> {
    strikes.sort_unstable_by_key(|strike| strike.time);
    let mut clusters: Vec<(Strike, usize)> =
        strikes.into_iter().map(|strike| (strike, 1)).collect();
    let mut grid = ClusterGrid::new(bounding_box, FINEST_CELLS_PER_SIDE);
    while clusters.len() > MAX_CLUSTER_COUNT {
        let mut cells = HashMap::new();
        for (strike, strike_count) in clusters {
            let period_index = strike.time.as_second() / CLUSTER_PERIOD_SECONDS;
            let cluster = cells
                .entry((period_index, grid.find_cell(strike.position)))
                .or_insert((strike, 0));
            *cluster = (strike, cluster.1 + strike_count);
        }
        clusters = cells
            .into_values()
            .sorted_by_key(|(strike, _)| strike.time)
            .collect();
        grid = grid.double_cell_size();
    }
    clusters
        .iter()
        .map(|(strike, strike_count)| StrikeCluster::new(strike, *strike_count))
        .collect()
}

#[cfg(test)]
mod tests {
    use rand::rngs::StdRng;
    use rand::{RngExt, SeedableRng};

    use super::*;

    fn cluster_random_strikes(strike_count: usize) -> Vec<StrikeCluster> {
        let mut generator = StdRng::seed_from_u64(1);
        let strikes = (0..strike_count).map(|_| {
            let time = Timestamp::from_millisecond(generator.random_range(0..7_200_000)).unwrap();
            Strike::new(
                time,
                generator.random_range(-60.0..60.0),
                generator.random_range(-180.0..180.0),
            )
            .unwrap()
        });
        cluster_strikes(strikes.collect(), BoundingBox::WORLD)
    }

    #[test]
    fn world_view_stays_under_500_kb() {
        let clusters = cluster_random_strikes(50_000);

        assert!(serde_json::to_vec(&clusters).unwrap().len() < 490_000);
    }

    #[test]
    fn clusters_account_for_every_strike() {
        let clusters = cluster_random_strikes(20_000);

        assert_eq!(
            clusters
                .iter()
                .map(|cluster| cluster.strike_count)
                .sum::<usize>(),
            20_000
        );
    }
}
