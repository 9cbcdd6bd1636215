//! Ingestion of a provider's `path`.

use std::fs;
use std::path::{Path, PathBuf};

use jiff::SignedDuration;

use super::{IngestError, Ingester, RunDecoder};
use crate::forecast::epoch_hour::to_timestamp;
use crate::forecast::store::ModelRun;
use crate::sources::{SourceError, list_files};

const INDEX_EXTENSIONS: [&str; 2] = ["idx", "index"];
/// A run that is this much newer replaces the stored one even if it ends earlier.
const MAX_RUN_AGE_DIFFERENCE: SignedDuration = SignedDuration::from_hours(24);

/// Does nothing if the files are unchanged. Blocks.
pub fn ingest_path(ingester: &Ingester, path: &Path) -> Result<(), IngestError> {
    let mut paths = list_files(path)?;
    paths.retain(|path| !is_index_file(path));
    if paths.is_empty() {
        return Err(IngestError::NoFiles(path.to_owned()));
    }
    let fingerprint = ingester.compute_fingerprint(&describe_files(&paths)?);
    let stored_run = ingester.provider.store.reload_run();
    if stored_run
        .as_ref()
        .is_some_and(|run| run.manifest.fingerprint == fingerprint)
    {
        return Ok(());
    }
    let decoder = ingester.open_files(&paths)?;
    if stored_run.is_some_and(|run| is_incomplete(&decoder, &run)) {
        return Err(IngestError::IncompleteRun {
            path: path.to_owned(),
            run_at: decoder.catalog.run_at,
            ends_at: to_timestamp(decoder.series_layout.last_hour()),
        });
    }
    ingester.ingest_run(&decoder, fingerprint)
}

fn is_index_file(path: &Path) -> bool {
    path.extension().is_some_and(|extension| {
        INDEX_EXTENSIONS
            .iter()
            .any(|name| extension.eq_ignore_ascii_case(name))
    })
}

fn describe_files(paths: &[PathBuf]) -> Result<Vec<String>, SourceError> {
    let describe_file = |path: &PathBuf| {
        let metadata = fs::metadata(path).map_err(|source| SourceError::File {
            path: path.clone(),
            source,
        })?;
        Ok(format!(
            "{:?}",
            (path.file_name(), metadata.len(), metadata.modified().ok())
        ))
    };
    paths.iter().map(describe_file).collect()
}

/// Steps are written and deleted gradually, and a directory does not say how many a run has.
fn is_incomplete(decoder: &RunDecoder, stored_run: &ModelRun) -> bool {
    let age_difference = decoder.catalog.run_at.duration_since(stored_run.run_at());
    !age_difference.is_negative()
        && age_difference < MAX_RUN_AGE_DIFFERENCE
        && decoder.series_layout.last_hour() < stored_run.manifest.series.last_hour()
}
