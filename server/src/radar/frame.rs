//! One radar image as a pyramid of resolutions, and its resampling to a viewport.

use std::ops::Range;

use itertools::Itertools;

use super::{Precipitation, RadarError};
use crate::coordinates::Position;
use crate::grid::{Image, Interpolate, RasterGeometry, Viewport, to_center};

/// The size of a pixel at zoom 2. Lower zoom levels read the same cells.
const COARSEST_CELL_SIZE_KM: f32 = 32.0;
/// Projecting every pixel is ten times slower than interpolating between nodes this far apart.
const MESH_SPACING: usize = 16;

#[derive(Clone, Debug)]
pub struct CellWindow {
    pub columns: Range<usize>,
    pub rows: Range<usize>,
}

pub trait Frame {
    /// The geometry of level 0.
    fn geometry(&self) -> &RasterGeometry;

    /// `window` is a non-empty part of `self.geometry().coarsen(level)`.
    fn read_window(
        &self,
        level: u32,
        window: &CellWindow,
    ) -> Result<Image<Precipitation>, RadarError>;
}

pub(super) fn find_coarsest_level(geometry: &RasterGeometry) -> u32 {
    geometry.find_level(COARSEST_CELL_SIZE_KM)
}

/// Returns one value per pixel, or `None` if the viewport is outside the frame.
pub fn sample_frame(
    frame: &dyn Frame,
    viewport: &Viewport,
) -> Result<Option<Image<Precipitation>>, RadarError> {
    let geometry = frame.geometry();
    // The frame's latitude, not the viewport's: adjacent tiles must read the same level.
    let pixel_size_km = viewport.get_pixel_size_km(geometry.center().lat());
    let level = geometry
        .find_level(pixel_size_km)
        .min(find_coarsest_level(geometry));
    let geometry = geometry.coarsen(level);
    let mesh = project_mesh(&geometry, viewport);
    let Some(window) = find_window(&mesh, &geometry) else {
        return Ok(None);
    };
    let cells = frame.read_window(level, &window)?;
    let mesh = mesh.map(|[x, y]| {
        [
            x - window.columns.start as f32,
            y - window.rows.start as f32,
        ]
    });
    Ok(Some(resample_cells(&cells, &mesh, viewport.size())))
}

/// The cell coordinates of each node, or NaN where it cannot be projected.
fn project_mesh(geometry: &RasterGeometry, viewport: &Viewport) -> Image<[f32; 2]> {
    let node_count = viewport.size().div_ceil(MESH_SPACING) + 1;
    Image::from_rows(node_count, node_count, |row, nodes| {
        let lat = viewport.get_latitude((row * MESH_SPACING) as f32);
        for (column, node) in nodes.iter_mut().enumerate() {
            let position =
                Position::new(lat, viewport.get_longitude((column * MESH_SPACING) as f32));
            let point = position
                .ok()
                .and_then(|position| geometry.project(position));
            *node = point.unwrap_or([f32::NAN; 2]);
        }
    })
}

fn find_window(mesh: &Image<[f32; 2]>, geometry: &RasterGeometry) -> Option<CellWindow> {
    let find_range = |axis: usize, cell_count: usize| {
        let coordinates = mesh.values().iter().map(|point| point[axis]);
        let (min, max) = coordinates
            .filter(|value| !value.is_nan())
            .minmax()
            .into_option()?;
        // The margin holds the neighbours that interpolation reads.
        let range = (min - 1.0) as usize..((max + 2.0) as usize).min(cell_count);
        (!range.is_empty()).then_some(range)
    };
    Some(CellWindow {
        columns: find_range(0, geometry.extent().column_count)?,
        rows: find_range(1, geometry.extent().row_count)?,
    })
}

fn resample_cells(
    cells: &Image<Precipitation>,
    mesh: &Image<[f32; 2]>,
    size: usize,
) -> Image<Precipitation> {
    let get_weight = |index: usize| to_center(index % MESH_SPACING) / MESH_SPACING as f32;
    Image::from_rows(size, size, |row, pixels| {
        let node_pairs = mesh
            .row(row / MESH_SPACING)
            .iter()
            .zip(mesh.row(row / MESH_SPACING + 1));
        let span_ends = node_pairs.map(|(above, below)| above.interpolate(*below, get_weight(row)));
        for (span, (start, end)) in pixels
            .chunks_mut(MESH_SPACING)
            .zip(span_ends.tuple_windows())
        {
            for (index, pixel) in span.iter_mut().enumerate() {
                let [x, y] = <[f32; 2]>::interpolate(start, end, get_weight(index));
                *pixel = cells
                    .sample_inside(x, y)
                    .unwrap_or(Precipitation::NO_COVERAGE);
            }
        }
    })
}
