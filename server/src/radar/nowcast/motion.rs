//! Dense, pyramidal Lucas-Kanade optical flow.

use itertools::Itertools;
use jiff::Timestamp;

use crate::grid::{Image, Raster, to_center};
use crate::radar::filters::{blur_image, pool_scales};

/// Finer detail changes too quickly to be tracked.
pub const MOTION_CELL_SIZE_KM: f32 = 4.0;
/// The coarsest level has cells of about 32 km, the distance that a fast storm moves in 15 minutes.
const COARSER_LEVEL_COUNT: usize = 3;
const ITERATION_COUNT: usize = 3;
/// The side of the square of cells that one vector describes.
const CELLS_PER_VECTOR: usize = 4;
/// Rates are compared logarithmically above this, so that light rain is tracked as well as cores.
const CONTRAST_RATE_MM_PER_HOUR: f32 = 0.3;
/// Keeps the equations solvable along a straight edge, where only one component is observable.
const REGULARIZATION: f64 = 0.001;
const MAX_SPEED_KM_PER_MINUTE: f64 = 200.0 / 60.0;

/// Vectors along a raster's columns and rows, at positions in km from its first corner.
pub struct VectorField {
    vectors: Image<[f32; 2]>,
    spacing_km: f32,
}

impl VectorField {
    pub(super) fn zero() -> Self {
        Self {
            vectors: Image::new(1, vec![[0.0; 2]]),
            spacing_km: 1.0,
        }
    }

    #[inline]
    pub(super) fn sample(&self, x_km: f32, y_km: f32) -> [f32; 2] {
        self.vectors
            .sample(x_km / self.spacing_km, y_km / self.spacing_km)
    }

    /// Treats `self` as velocities in km per minute, and extends by `minutes` the `displacements`
    /// from which the air at each position has come.
    pub(super) fn trace_backwards(&self, displacements: &Self, minutes: f32) -> Self {
        let vectors = Image::from_fn(
            self.vectors.width(),
            self.vectors.height(),
            |column, row| {
                let [x_km, y_km] = [column, row].map(|index| to_center(index) * self.spacing_km);
                let [dx, dy] = displacements.sample(x_km, y_km);
                let [u, v] = self.sample(x_km - dx, y_km - dy);
                [dx + u * minutes, dy + v * minutes]
            },
        );
        Self { vectors, ..*self }
    }
}

/// Returns velocities in km per minute. `frames` holds at least two rasters of rates with the same
/// geometry, oldest first.
pub fn estimate_motion(frames: &[(Timestamp, Raster)]) -> VectorField {
    let contrast_frames = map_frames(frames, |rates| {
        let coarse_rates = rates.coarsen_to(MOTION_CELL_SIZE_KM);
        coarse_rates.map(|rate| (rate / CONTRAST_RATE_MM_PER_HOUR).ln_1p())
    });
    estimate_level(&contrast_frames, COARSER_LEVEL_COUNT)
}

fn map_frames(
    frames: &[(Timestamp, Raster)],
    convert: impl Fn(&Raster) -> Raster,
) -> Vec<(Timestamp, Raster)> {
    frames
        .iter()
        .map(|(time, raster)| (*time, convert(raster)))
        .collect()
}

fn estimate_level(frames: &[(Timestamp, Raster)], coarser_level_count: usize) -> VectorField {
    let coarser_motion = match coarser_level_count {
        0 => VectorField::zero(),
        _ => estimate_level(&map_frames(frames, Raster::halve), coarser_level_count - 1),
    };
    let smooth_frames = map_frames(frames, |raster| Raster {
        geometry: raster.geometry.clone(),
        image: blur_image(&raster.image, 0.5),
    });
    (0..ITERATION_COUNT).fold(coarser_motion, |motion, _| {
        refine_motion(&smooth_frames, &motion)
    })
}

/// Solves for the velocity that best explains the frames around each vector. Pooling the equations
/// over all scales gives a dry area the motion of the nearest rain, which is about to enter it.
fn refine_motion(frames: &[(Timestamp, Raster)], motion: &VectorField) -> VectorField {
    let Raster { geometry, image } = &frames[0].1;
    let width = image.width().div_ceil(CELLS_PER_VECTOR);
    let height = image.height().div_ceil(CELLS_PER_VECTOR);
    let mut sums = vec![[0.0; 5]; width * height];
    for ((earlier_time, earlier), (later_time, later)) in frames.iter().tuple_windows() {
        let minutes = later_time.duration_since(*earlier_time).as_secs_f32() / 60.0;
        let terms = compute_equation_terms(earlier, later, minutes, motion);
        for row in 0..terms.height() {
            for (column, cell_terms) in terms.row(row).iter().enumerate() {
                let index = row / CELLS_PER_VECTOR * width + column / CELLS_PER_VECTOR;
                for (sum, term) in sums[index].iter_mut().zip(cell_terms) {
                    *sum += term;
                }
            }
        }
    }
    let sums = Image::new(width, sums);
    let pooled_sums: [Image<f32>; 5] =
        std::array::from_fn(|index| pool_scales(&sums.map(|terms| terms[index])));
    VectorField {
        vectors: Image::from_fn(width, height, |column, row| {
            solve_velocity(
                pooled_sums
                    .each_ref()
                    .map(|sums| f64::from(sums.get(column, row))),
            )
        }),
        spacing_km: geometry.cell_size_km() * CELLS_PER_VECTOR as f32,
    }
}

/// Each cell's terms of the normal equations of `gradient · velocity = change`, linearised around
/// `motion`. They are zero next to missing cells, so the edge of coverage is not tracked.
fn compute_equation_terms(
    earlier: &Raster,
    later: &Raster,
    minutes: f32,
    motion: &VectorField,
) -> Image<[f32; 5]> {
    let (width, height) = (later.image.width(), later.image.height());
    let cell_size_km = later.geometry.cell_size_km();
    let scale = minutes / cell_size_km;
    let velocities = Image::from_fn(width, height, |column, row| {
        motion.sample(
            to_center(column) * cell_size_km,
            to_center(row) * cell_size_km,
        )
    });
    let means = Image::from_fn(width, height, |column, row| {
        let [u, v] = velocities.get(column, row);
        let (x, y) = (to_center(column) - u * scale, to_center(row) - v * scale);
        (earlier.image.sample_inside(x, y).unwrap_or(f32::NAN) + later.image.get(column, row)) / 2.0
    });
    Image::from_fn(width, height, |column, row| {
        let (left, top) = (column.saturating_sub(1), row.saturating_sub(1));
        let dx = (means.get(column + 1, row) - means.get(left, row)) * scale / 2.0;
        let dy = (means.get(column, row + 1) - means.get(column, top)) * scale / 2.0;
        let [u, v] = velocities.get(column, row);
        let residual = 2.0 * (means.get(column, row) - later.image.get(column, row));
        let change = dx * u + dy * v + residual;
        if change.is_nan() {
            return [0.0; 5];
        }
        [dx * dx, dx * dy, dy * dy, dx * change, dy * change]
    })
}

fn solve_velocity([xx, xy, yy, x_change, y_change]: [f64; 5]) -> [f32; 2] {
    let damping = REGULARIZATION * (xx + yy);
    let (xx, yy) = (xx + damping, yy + damping);
    let determinant = xx * yy - xy * xy;
    if determinant <= 0.0 {
        return [0.0; 2];
    }
    let u = (yy * x_change - xy * y_change) / determinant;
    let v = (xx * y_change - xy * x_change) / determinant;
    let speed_limit_factor = (MAX_SPEED_KM_PER_MINUTE / u.hypot(v)).min(1.0);
    [u, v].map(|component| (component * speed_limit_factor) as f32)
}
