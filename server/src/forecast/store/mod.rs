//! The stored runs of one provider. A run is written to `runs/<id>/` and becomes visible, to every
//! process that shares the directory, when `current.json` is replaced.

mod arrays;
mod files;
mod manifest;
mod model_run;

use std::path::{Path, PathBuf};
use std::sync::{Arc, Mutex};
use std::time::Duration;
use std::{fs, io};

use arc_swap::ArcSwapOption;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};

pub use self::arrays::{FieldArray, SeriesArray};
pub use self::files::{delete_subdirectories, write_file_atomically};
pub use self::manifest::{Layout, Manifest};
pub use self::model_run::{ModelRun, Terrain};
use crate::logging::format_error_chain;

/// How often each process checks for a run that another process published.
pub const RELOAD_INTERVAL: Duration = Duration::from_secs(5);
/// How long a replaced run stays readable, for processes that have not reloaded yet.
const REPLACED_RUN_RETENTION: Duration = Duration::from_secs(60);

#[derive(Debug, thiserror::Error)]
pub enum StoreError {
    #[error("cannot access {path}")]
    Io { path: PathBuf, source: io::Error },
    #[error("the files of the run have been deleted")]
    Deleted,
    #[error("the manifest of the run is invalid")]
    Manifest(#[from] serde_json::Error),
    #[error("cannot open the run directory")]
    OpenStorage(#[from] zarrs::filesystem::FilesystemStoreCreateError),
    #[error("cannot open an array of the run")]
    OpenArray(#[from] zarrs::array::ArrayCreateError),
    #[error("cannot write the metadata of an array")]
    Metadata(#[from] zarrs::storage::StorageError),
    #[error("cannot access a chunk of the run")]
    Chunk(#[from] zarrs::array::ArrayError),
}

impl StoreError {
    pub(super) fn from_io(path: &Path, source: io::Error) -> Self {
        Self::Io {
            path: path.to_owned(),
            source,
        }
    }
}

/// The content of `current.json`.
#[derive(Serialize, Deserialize)]
struct Publication {
    published_at: Timestamp,
    replaced_run_id: Option<String>,
    manifest: Manifest,
}

/// Methods other than `current_run` block. Those that write require the provider's ingestion lock.
pub struct RunStore {
    directory: PathBuf,
    current_run: ArcSwapOption<ModelRun>,
    /// Keeps a slow reload from overwriting a run that was published meanwhile.
    reload_lock: Mutex<()>,
}

impl RunStore {
    pub fn open(directory: PathBuf) -> Self {
        let store = Self {
            directory,
            current_run: ArcSwapOption::empty(),
            reload_lock: Mutex::new(()),
        };
        store.reload_run();
        store
    }

    pub fn current_run(&self) -> Option<Arc<ModelRun>> {
        self.current_run.load_full()
    }

    pub fn get_run_directory(&self, run_id: &str) -> PathBuf {
        self.runs_directory().join(run_id)
    }

    pub fn downloads_directory(&self) -> PathBuf {
        self.directory.join("downloads")
    }

    /// Switches to the published run and returns it. If that is absent or unreadable, the loaded
    /// run keeps serving and the result is `None`, so that ingestion replaces it.
    pub fn reload_run(&self) -> Option<Arc<ModelRun>> {
        self.load_published_run().unwrap_or_else(|error| {
            let directory = self.directory.display();
            tracing::error!(%directory, error = format_error_chain(&error), "cannot load the stored run");
            None
        })
    }

    /// Makes the completely written run that `manifest` describes the current one.
    pub fn publish_run(&self, manifest: Manifest, now: Timestamp) -> Result<(), StoreError> {
        // Opening it first ensures that no process is directed to an unreadable run.
        let run = ModelRun::open(self.get_run_directory(&manifest.id), manifest.clone())?;
        let _guard = self.reload_lock.lock();
        let publication = Publication {
            published_at: now,
            replaced_run_id: self.current_run().map(|run| run.id().to_owned()),
            manifest,
        };
        write_file_atomically(&self.publication_path(), &serde_json::to_vec(&publication)?)?;
        self.current_run.store(Some(Arc::new(run)));
        Ok(())
    }

    /// Deletes unpublished runs, and replaced runs that no process still reads.
    pub fn delete_unused_runs(&self, now: Timestamp) -> Result<(), StoreError> {
        let publication = match self.read_publication() {
            // Which run other processes have loaded is unknown until the file is replaced.
            Err(StoreError::Manifest(_)) => return Ok(()),
            result => result?,
        };
        let mut kept_ids = Vec::new();
        if let Some(publication) = &publication {
            kept_ids.push(publication.manifest.id.as_str());
            if now.duration_since(publication.published_at).unsigned_abs() < REPLACED_RUN_RETENTION
            {
                kept_ids.extend(publication.replaced_run_id.as_deref());
            }
        }
        delete_subdirectories(&self.runs_directory(), &kept_ids)
    }

    fn load_published_run(&self) -> Result<Option<Arc<ModelRun>>, StoreError> {
        let _guard = self.reload_lock.lock();
        let Some(Publication { manifest, .. }) = self.read_publication()? else {
            return Ok(None);
        };
        let directory = self.get_run_directory(&manifest.id);
        let is_loaded = self
            .current_run()
            .is_some_and(|run| run.id() == manifest.id);
        if !is_loaded || !directory.exists() {
            self.current_run
                .store(Some(Arc::new(ModelRun::open(directory, manifest)?)));
        }
        Ok(self.current_run())
    }

    fn read_publication(&self) -> Result<Option<Publication>, StoreError> {
        let path = self.publication_path();
        match fs::read(&path) {
            Ok(content) => Ok(Some(serde_json::from_slice(&content)?)),
            Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(None),
            Err(error) => Err(StoreError::from_io(&path, error)),
        }
    }

    fn publication_path(&self) -> PathBuf {
        self.directory.join("current.json")
    }

    fn runs_directory(&self) -> PathBuf {
        self.directory.join("runs")
    }
}
