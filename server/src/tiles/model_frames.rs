//! The hourly frames of the model layers. A frame's id is `PROVIDER.RUN.TIME`.

use std::sync::Arc;

use itertools::Itertools;
use jiff::Timestamp;
use moka::policy::EvictionPolicy;
use moka::sync::Cache;

use super::TileError;
use crate::forecast::{ModelRun, Provider, Providers, Variable};
use crate::grid::Field;

const FRAME_INTERVAL_SECONDS: i64 = 3600;
/// On each side of the frame that is nearest to the current time.
const SIDE_FRAME_COUNT: i64 = 2;
/// Twice the size of every frame of a global model at 0.25°.
const MAX_CACHE_BYTES: u64 = 256 * 1024 * 1024;

/// Decoded fields by frame id: decoding one takes much longer than drawing a tile from it.
#[derive(Clone)]
pub struct FieldCache(Cache<(String, Variable), Option<Arc<Field>>>);

impl Default for FieldCache {
    fn default() -> Self {
        let cache = Cache::builder()
            .eviction_policy(EvictionPolicy::lru())
            .max_capacity(MAX_CACHE_BYTES)
            .weigher(|_, field: &Option<Arc<Field>>| {
                field
                    .as_ref()
                    .map_or(1, |field| size_of_val(field.values.as_slice()) as u32)
            });
        Self(cache.build())
    }
}

impl FieldCache {
    pub(super) fn read_field(
        &self,
        providers: &Providers,
        frame_id: &str,
        variable: Variable,
    ) -> Result<Arc<Field>, TileError> {
        let key = (frame_id.to_owned(), variable);
        let field = match find_run(providers, frame_id, variable) {
            Some((run, time)) => self.0.try_get_with(key, || {
                run.read_map_field(variable, time)
                    .map(|field| field.map(Arc::new))
            })?,
            // An open map still requests the frames of a run that has just been replaced.
            None => self.0.get(&key).flatten(),
        };
        field.ok_or_else(|| TileError::UnknownFrame(frame_id.to_owned()))
    }
}

/// The time and id of each frame around `now` for which `provider` has all `variables`.
pub(super) fn list_frames(
    provider: &Provider,
    variables: &[Variable],
    now: Timestamp,
) -> Vec<(Timestamp, String)> {
    let Some(run) = provider.current_run() else {
        return Vec::new();
    };
    let nearest_index = (now.as_second() + FRAME_INTERVAL_SECONDS / 2) / FRAME_INTERVAL_SECONDS;
    (nearest_index - SIDE_FRAME_COUNT..=nearest_index + SIDE_FRAME_COUNT)
        .filter_map(|index| Timestamp::from_second(index * FRAME_INTERVAL_SECONDS).ok())
        .filter(|&time| {
            variables
                .iter()
                .all(|&variable| run.has_map_field(variable, time))
        })
        .map(|time| (time, format_frame_id(provider, &run, time)))
        .collect()
}

fn format_frame_id(provider: &Provider, run: &ModelRun, time: Timestamp) -> String {
    format!("{}.{}.{}", provider.config.id, run.id(), time.as_second())
}

/// Accepts only the ids that `list_frames` can return, so that others cannot flush the cache.
fn find_run(
    providers: &Providers,
    frame_id: &str,
    variable: Variable,
) -> Option<(Arc<ModelRun>, Timestamp)> {
    let (provider_id, _, seconds) = frame_id.split('.').collect_tuple()?;
    let provider = providers.find_provider(provider_id)?;
    let run = provider.current_run()?;
    let time = Timestamp::from_second(seconds.parse().ok()?).ok()?;
    let is_listed = frame_id == format_frame_id(provider, &run, time)
        && time.as_second() % FRAME_INTERVAL_SECONDS == 0
        && run.has_map_field(variable, time);
    is_listed.then_some((run, time))
}
