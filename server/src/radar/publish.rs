//! The blocking part of ingestion: from a decoded observation to stored frames.

use jiff::Timestamp;

use super::nowcast::{MOTION_CELL_SIZE_KM, estimate_motion, extrapolate_rates};
use super::selection::select_motion_times;
use super::snow::SnowMask;
use super::store::FeedStore;
use super::{CellWindow, Frame, FrameKey, RadarError, RadarFeed};
use crate::forecast::Providers;
use crate::grid::Raster;

pub(super) struct Observation {
    pub time: Timestamp,
    pub rates: Raster,
    pub precipitation_types: Option<Raster>,
}

pub(super) fn publish_observation(
    store: &FeedStore,
    providers: &Providers,
    observation: Observation,
    needs_nowcast: bool,
) -> Result<(), RadarError> {
    let Observation {
        time,
        rates,
        precipitation_types,
    } = observation;
    let snow_mask = match precipitation_types {
        Some(types) if types.geometry.extent() == rates.geometry.extent() => {
            SnowMask::from_types(&types)
        }
        _ => SnowMask::from_temperature(providers, time, &rates.geometry)?,
    };
    // The observation comes last: once it is stored, its file is not ingested again.
    if needs_nowcast && !store.list_nowcast_times()?.contains(&time) {
        let mut motion_frames = read_earlier_motion_frames(store, time, &rates)?;
        if !motion_frames.is_empty() {
            motion_frames.push((time, rates.coarsen_to(MOTION_CELL_SIZE_KM).into_owned()));
            let steps = extrapolate_rates(&rates, estimate_motion(&motion_frames));
            store.write_nowcast(time, steps, &snow_mask)?;
        }
    }
    Ok(store.write_observation(time, &rates, &snow_mask)?)
}

/// Omits frames from before a change of the producer's grid.
fn read_earlier_motion_frames(
    store: &FeedStore,
    time: Timestamp,
    rates: &Raster,
) -> Result<Vec<(Timestamp, Raster)>, RadarError> {
    let mut frames = Vec::new();
    for earlier_time in select_motion_times(&store.list_observation_times()?, time) {
        if let Some(frame) = store.open_frame(FrameKey::observation(earlier_time))?
            && frame.geometry().extent() == rates.geometry.extent()
        {
            frames.push((earlier_time, read_motion_level(frame.as_ref())?));
        }
    }
    Ok(frames)
}

fn read_motion_level(frame: &dyn Frame) -> Result<Raster, RadarError> {
    let level = frame.geometry().find_level(MOTION_CELL_SIZE_KM);
    let geometry = frame.geometry().coarsen(level);
    let window = CellWindow {
        columns: 0..geometry.extent().column_count,
        rows: 0..geometry.extent().row_count,
    };
    let image = frame
        .read_window(level, &window)?
        .map(|cell| cell.rate().unwrap_or(f32::NAN));
    Ok(Raster { geometry, image })
}
