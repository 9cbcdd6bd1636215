//! Converts the GRIB2 files of a run into a stored run.

mod catalog;
mod error;
mod field_writer;
mod identity;
mod intervals;
mod path_source;
mod progress;
mod run_decoder;
mod series_writer;
mod wet_fraction;

use std::num::NonZeroUsize;
use std::path::{Path, PathBuf};
use std::sync::{Arc, Mutex};
use std::thread::available_parallelism;

use rayon::{ThreadPool, ThreadPoolBuilder};
use sha2::{Digest, Sha256};
use tokio::task::spawn_blocking;

use self::catalog::Catalog;
pub use self::catalog::MAX_LEAD_HOURS;
pub use self::error::IngestError;
pub use self::field_writer::MAP_HOURS;
pub use self::identity::{DWD_CENTRE, ECMWF_CENTRE, NCEP_CENTRE};
pub use self::path_source::ingest_path;
pub use self::progress::Progress;
use self::run_decoder::RunDecoder;
use super::provider::Provider;
use super::store::{Manifest, ModelRun};
use crate::state::AppState;

/// Each thread holds a whole step in memory, and the disk limits the gain from more.
const MAX_THREAD_COUNT: usize = 4;

/// Ingests runs for one provider.
#[derive(Clone)]
pub struct Ingester {
    pub state: AppState,
    pub provider: Arc<Provider>,
    /// Shared by all providers: one conversion at a time bounds memory, disk and processor use.
    pub conversion_lock: Arc<Mutex<()>>,
}

/// What the writers of a run's arrays share.
struct RunWriter<'a> {
    decoder: &'a RunDecoder,
    run_directory: &'a Path,
    /// The source of the hours that precede the run.
    previous_run: Option<&'a ModelRun>,
    progress: Progress,
}

impl Ingester {
    pub async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce(&Self) -> Result<T, IngestError> + Send + 'static,
    ) -> Result<T, IngestError> {
        let ingester = self.clone();
        spawn_blocking(move || task(&ingester)).await?
    }

    /// Each of `file_descriptions` must change when the content of its file does.
    pub fn compute_fingerprint(&self, file_descriptions: &[String]) -> String {
        hex::encode(Sha256::digest(format!(
            "{:?} {file_descriptions:?}",
            self.provider.config.bbox
        )))
    }

    /// Converts and publishes the run in `paths`. Blocks.
    pub fn ingest_files(&self, paths: &[PathBuf], fingerprint: String) -> Result<(), IngestError> {
        self.ingest_run(&self.open_files(paths)?, fingerprint)
    }

    fn open_files(&self, paths: &[PathBuf]) -> Result<RunDecoder, IngestError> {
        RunDecoder::new(Catalog::scan_files(paths)?, self.provider.config.bbox)
    }

    fn ingest_run(&self, decoder: &RunDecoder, fingerprint: String) -> Result<(), IngestError> {
        let _guard = self.conversion_lock.lock();
        let store = &self.provider.store;
        let result = self.create_thread_pool()?.install(|| -> Result<(), IngestError> {
            let manifest = self.write_run(decoder, fingerprint)?;
            store.publish_run(manifest, self.state.clock.now())?;
            tracing::info!(provider = %self.provider.config.id, run_at = %decoder.catalog.run_at, "published a run");
            Ok(())
        });
        // After a failure, this frees the space of the partly written run.
        let deletion_result = store.delete_unused_runs(self.state.clock.now());
        result.and(deletion_result.map_err(IngestError::Store))
    }

    fn write_run(
        &self,
        decoder: &RunDecoder,
        fingerprint: String,
    ) -> Result<Manifest, IngestError> {
        let Catalog { run_at, centre, .. } = decoder.catalog;
        // Never reused, so that no directory changes under a reader and no cached tile goes stale.
        let id = format!(
            "{}-{:08x}",
            run_at.strftime("%Y%m%d%H"),
            rand::random::<u32>()
        );
        let previous_run = self.provider.current_run();
        let writer = RunWriter {
            decoder,
            run_directory: &self.provider.store.get_run_directory(&id),
            previous_run: previous_run.as_deref(),
            progress: Progress::new(&self.state, &self.provider.config.id),
        };
        Ok(Manifest {
            series: series_writer::write_series(&writer)?,
            fields: field_writer::write_fields(&writer)?,
            interval_variables: decoder.list_interval_variables(),
            id,
            fingerprint,
            run_at,
            centre,
        })
    }

    /// Separate from the global pool, where a conversion would delay short tasks until it ends.
    fn create_thread_pool(&self) -> Result<ThreadPool, IngestError> {
        let core_count = available_parallelism().map_or(1, NonZeroUsize::get);
        let free_core_count = core_count - usize::from(self.state.providers.is_serving());
        Ok(ThreadPoolBuilder::new()
            .num_threads(free_core_count.clamp(1, MAX_THREAD_COUNT))
            .build()?)
    }
}
