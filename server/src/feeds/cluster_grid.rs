use crate::coordinates::{BoundingBox, Position};

/// About 100 m.
const MIN_CELL_DEGREES: f64 = 0.001;

/// Square cells whose size is a power of two, so that clusters stay in place while a map pans.
#[derive(Clone, Copy)]
pub struct ClusterGrid {
    pub cell_degrees: f64,
}

impl ClusterGrid {
    pub fn new(bounding_box: BoundingBox, max_cells_per_side: f64) -> Self {
        let min_degrees = (bounding_box.span_degrees() / max_cells_per_side).max(MIN_CELL_DEGREES);
        Self {
            cell_degrees: min_degrees.log2().ceil().exp2(),
        }
    }

    pub fn double_cell_size(self) -> Self {
        Self {
            cell_degrees: self.cell_degrees * 2.0,
        }
    }

    pub fn find_cell(self, position: Position) -> [i32; 2] {
        [position.lat(), position.lon()].map(|degrees| (degrees / self.cell_degrees).floor() as i32)
    }
}
