//! Keeps a response under 500 KB, giving up text before it gives up hazards.

use std::collections::HashMap;
use std::collections::hash_map::Entry;

use super::Hazard;
use crate::coordinates::BoundingBox;
use crate::feeds::ClusterGrid;

/// Leaves room for the coverage and the separators.
const MAX_TOTAL_BYTES: usize = 480_000;
const FINEST_CELLS_PER_SIDE: f64 = 128.0;

/// `hazards` must be sorted, most severe first. The answer for a point is never reduced.
pub fn limit_response_size(mut hazards: Vec<Hazard>, bounding_box: BoundingBox) -> Vec<Hazard> {
    if bounding_box.to_position().is_some() || is_within_limit(&hazards) {
        return hazards;
    }
    for hazard in &mut hazards {
        let omitted_texts = [hazard.description.take(), hazard.instruction.take()];
        hazard.is_summary = omitted_texts.iter().any(Option::is_some);
    }
    let mut grid = ClusterGrid::new(bounding_box, FINEST_CELLS_PER_SIDE);
    while !is_within_limit(&hazards) && grid.cell_degrees < 360.0 {
        hazards = cluster_hazards(hazards, grid);
        grid = grid.double_cell_size();
    }
    hazards
}

fn is_within_limit(hazards: &[Hazard]) -> bool {
    let subtract_size = |remaining_bytes: usize, hazard| {
        remaining_bytes.checked_sub(serde_json::to_vec(hazard).ok()?.len())
    };
    hazards
        .iter()
        .try_fold(MAX_TOTAL_BYTES, subtract_size)
        .is_some()
}

/// Keeps the first hazard of each kind in each cell, and adds the others to its count.
fn cluster_hazards(hazards: Vec<Hazard>, grid: ClusterGrid) -> Vec<Hazard> {
    let mut clusters: Vec<Hazard> = Vec::new();
    let mut cluster_indexes: HashMap<_, usize> = HashMap::new();
    for hazard in hazards {
        match cluster_indexes.entry((hazard.kind, grid.find_cell(hazard.marker))) {
            Entry::Occupied(entry) => clusters[*entry.get()].hazard_count += hazard.hazard_count,
            Entry::Vacant(entry) => {
                entry.insert(clusters.len());
                clusters.push(hazard);
            }
        }
    }
    clusters
}
