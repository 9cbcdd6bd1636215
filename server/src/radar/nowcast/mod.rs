//! Extrapolates the newest radar frame along its motion. Parameters are in km and minutes, so that
//! they mean the same on every grid.

mod matching;
mod motion;
#[cfg(test)]
mod tests;

use jiff::SignedDuration;

pub use self::motion::{MOTION_CELL_SIZE_KM, VectorField, estimate_motion};

use self::matching::{RegionalHistograms, to_intensity};
use super::filters::blur_image;
use crate::grid::{Image, Raster, to_center};

pub const STEP_DURATION: SignedDuration = SignedDuration::from_mins(5);
pub const STEP_COUNT: u8 = 24;

const STEP_MINUTES: f32 = STEP_DURATION.as_mins() as f32;
/// The standard deviation of the position error grows by 12 km/h, the typical error of a velocity.
const UNCERTAINTY_KM_PER_STEP: f32 = 0.2 * STEP_MINUTES;
const FINEST_CELL_SIZE_KM: f32 = 1.0;
/// Coarser cells would show as corners in the contours on the map.
const COARSEST_CELL_SIZE_KM: f32 = 4.0;
/// A smoothed field loses nothing on a grid with this many cells per standard deviation.
const CELLS_PER_UNCERTAINTY: f32 = 2.0;

/// Returns the rates at each of the `STEP_COUNT` steps after the observation. Later steps are
/// smoother, and so have coarser cells.
pub fn extrapolate_rates(
    observed_rates: &Raster,
    motion: VectorField,
) -> impl Iterator<Item = Raster> + use<> {
    let mut intensities = observed_rates
        .coarsen_to(FINEST_CELL_SIZE_KM)
        .map(to_intensity);
    let observed_histograms = RegionalHistograms::new(&intensities);
    let mut displacements = VectorField::zero();
    (1..=STEP_COUNT).map(move |step| {
        intensities = smooth_to_step(&intensities, step);
        displacements = motion.trace_backwards(&displacements, STEP_MINUTES);
        let rates = observed_histograms.match_rates(&intensities);
        let geometry = intensities.geometry.clone();
        Raster {
            image: advect_image(&rates, geometry.cell_size_km(), &displacements),
            geometry,
        }
    })
}

/// Removes the detail that has become unpredictable since the previous step.
fn smooth_to_step(previous: &Raster, step: u8) -> Raster {
    let uncertainty_km = UNCERTAINTY_KM_PER_STEP * f32::from(step);
    let previous_uncertainty_km = uncertainty_km - UNCERTAINTY_KM_PER_STEP;
    let raster =
        previous.coarsen_to((uncertainty_km / CELLS_PER_UNCERTAINTY).min(COARSEST_CELL_SIZE_KM));
    let added_variance_km2 = uncertainty_km.powi(2) - previous_uncertainty_km.powi(2);
    Raster {
        geometry: raster.geometry.clone(),
        image: blur_image(
            &raster.image,
            added_variance_km2 / raster.geometry.cell_size_km().powi(2),
        ),
    }
}

/// A cell whose air comes from outside the coverage is missing.
fn advect_image(image: &Image<f32>, cell_size_km: f32, displacements: &VectorField) -> Image<f32> {
    Image::from_fn(image.width(), image.height(), |column, row| {
        let (x, y) = (to_center(column), to_center(row));
        let [dx_km, dy_km] = displacements.sample(x * cell_size_km, y * cell_size_km);
        image
            .sample_inside(x - dx_km / cell_size_km, y - dy_km / cell_size_km)
            .unwrap_or(f32::NAN)
    })
}
