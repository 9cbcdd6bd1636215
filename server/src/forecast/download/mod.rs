//! Ingestion of a provider's `url`.

mod index;
mod run_download;
mod schedule;
mod url_template;

use std::fs;
use std::path::{Path, PathBuf};

use itertools::iproduct;
use jiff::Timestamp;
use url::Url;

pub use self::index::IndexFormat;
use self::run_download::{MAX_INDEX_BYTES, RunDownload, StepFile};
pub use self::schedule::{RunSchedule, StepRange};
pub use self::url_template::UrlTemplate;
use super::epoch_hour::to_epoch_hour;
use super::ingest::{IngestError, Ingester, MAP_HOURS};
use super::store::{Manifest, StoreError, delete_subdirectories};
use crate::sources::{SourceError, redact_url};
use crate::state::AppState;

/// While no stored run covers these first hours, they are published before the rest has arrived.
const EARLY_PUBLICATION_HOURS: u16 = 48;

#[derive(Clone, Debug)]
pub struct RemoteSource {
    pub url: UrlTemplate,
    pub wave_url: Option<UrlTemplate>,
    pub index_format: IndexFormat,
    pub schedule: RunSchedule,
}

/// A run that its producer has completely published.
#[derive(Clone, Copy)]
struct RemoteRun {
    run_at: Timestamp,
    last_step: u16,
}

impl RemoteSource {
    fn get_last_index_url(&self, run: RemoteRun) -> Url {
        self.index_format
            .get_index_url(&self.url.expand_url(run.run_at, run.last_step))
    }

    async fn find_newest_run(
        &self,
        state: &AppState,
        stored_run_at: Option<Timestamp>,
    ) -> Result<Option<RemoteRun>, SourceError> {
        let mut run_times = self.schedule.list_recent_runs(state.clock.now());
        run_times.retain(|&run_at| Some(run_at) >= stored_run_at);
        for (&last_step, &run_at) in iproduct!(&self.schedule.last_steps, &run_times) {
            let run = RemoteRun { run_at, last_step };
            match state
                .source_client
                .download_body(&self.get_last_index_url(run), MAX_INDEX_BYTES)
                .await
            {
                Ok(_) => return Ok(Some(run)),
                Err(error) if error.is_not_found() => {}
                Err(error) => return Err(error),
            }
        }
        Ok(None)
    }

    fn list_files(
        &self,
        template: &UrlTemplate,
        run: RemoteRun,
        directory: &Path,
    ) -> Vec<StepFile> {
        let steps = self
            .schedule
            .steps
            .iter()
            .take_while(|&&step| step <= run.last_step);
        let files = steps.enumerate().map(|(step_index, &step)| StepFile {
            step,
            url: template.expand_url(run.run_at, step),
            path: directory.join(format!("{step:03}.grib2")),
            includes_terrain: step_index == 0,
        });
        files.collect()
    }

    /// Only the map shows waves, so the later steps are not needed.
    fn list_wave_files(&self, run: RemoteRun, directory: &Path) -> Vec<StepFile> {
        let run = RemoteRun {
            last_step: run.last_step.min(MAP_HOURS),
            ..run
        };
        self.wave_url.as_ref().map_or_else(Vec::new, |template| {
            self.list_files(template, run, directory)
        })
    }
}

/// Ingests the newest complete run, unless it is stored already. Fails if a newer one is overdue.
pub async fn ingest_remote_source(
    ingester: &Ingester,
    source: &RemoteSource,
) -> Result<(), IngestError> {
    let due_run_at = source.schedule.find_due_run(ingester.state.clock.now());
    let stored_run = ingester
        .run_blocking(|ingester| Ok(ingester.provider.store.reload_run()))
        .await?;
    let stored_manifest = stored_run.as_ref().map(|run| &run.manifest);
    let mut newest_run_at = stored_manifest.map(|manifest| manifest.run_at);
    if let Some(run) = source
        .find_newest_run(&ingester.state, newest_run_at)
        .await?
    {
        ingest_remote_run(ingester, source, run, stored_manifest).await?;
        delete_downloads(ingester, None).await?;
        newest_run_at = Some(run.run_at);
    }
    match due_run_at {
        Some(run_at) if due_run_at > newest_run_at => {
            let url = source.get_last_index_url(RemoteRun {
                run_at,
                last_step: source.schedule.last_steps[0],
            });
            Err(IngestError::OverdueRun {
                run_at,
                url: redact_url(&url),
            })
        }
        _ => Ok(()),
    }
}

async fn ingest_remote_run(
    ingester: &Ingester,
    source: &RemoteSource,
    run: RemoteRun,
    stored_manifest: Option<&Manifest>,
) -> Result<(), IngestError> {
    let directory_name = run.run_at.strftime("%Y%m%d%H").to_string();
    let directory = ingester
        .provider
        .store
        .downloads_directory()
        .join(&directory_name);
    let files = source.list_files(&source.url, run, &directory.join("atmosphere"));
    let wave_files = source.list_wave_files(run, &directory.join("waves"));
    let all_files = [files.as_slice(), &wave_files].concat();
    let is_stored = |files: &[StepFile]| {
        stored_manifest
            .is_some_and(|manifest| manifest.fingerprint == compute_fingerprint(ingester, files))
    };
    if is_stored(&all_files) {
        return Ok(());
    }
    delete_downloads(ingester, Some(directory_name)).await?;

    let download = RunDownload {
        ingester,
        index_format: source.index_format,
        run_at: run.run_at,
    };
    if let Some(early_files) = select_early_files(&files, run, stored_manifest) {
        download.download_files(early_files).await?;
        publish_files(ingester, early_files).await?;
    }
    download.download_files(&files).await?;
    // The forecast does not wait for waves. The downloads are kept, and the next poll adds them.
    let wave_result = download.download_files(&wave_files).await;
    let available_files = if wave_result.is_ok() {
        &all_files
    } else {
        &files
    };
    if !is_stored(available_files) {
        publish_files(ingester, available_files).await?;
    }
    wave_result
}

fn select_early_files<'a>(
    files: &'a [StepFile],
    run: RemoteRun,
    stored_manifest: Option<&Manifest>,
) -> Option<&'a [StepFile]> {
    let early_files = &files[..files.partition_point(|file| file.step <= EARLY_PUBLICATION_HOURS)];
    let last_hour = to_epoch_hour(run.run_at) + i64::from(early_files.last()?.step);
    let is_covered =
        stored_manifest.is_some_and(|manifest| manifest.series.last_hour() >= last_hour);
    (!is_covered && early_files.len() < files.len()).then_some(early_files)
}

fn compute_fingerprint(ingester: &Ingester, files: &[StepFile]) -> String {
    let urls: Vec<String> = files.iter().map(|file| file.url.to_string()).collect();
    ingester.compute_fingerprint(&urls)
}

async fn publish_files(ingester: &Ingester, files: &[StepFile]) -> Result<(), IngestError> {
    let paths: Vec<PathBuf> = files.iter().map(|file| file.path.clone()).collect();
    let fingerprint = compute_fingerprint(ingester, files);
    let publish = move |ingester: &Ingester| {
        let result = ingester.ingest_files(&paths, fingerprint);
        // The next poll downloads the unreadable file again.
        if let Err(IngestError::Grib { path, .. }) = &result {
            fs::remove_file(path).map_err(|error| StoreError::from_io(path, error))?;
        }
        result
    };
    ingester.run_blocking(publish).await
}

async fn delete_downloads(
    ingester: &Ingester,
    kept_directory_name: Option<String>,
) -> Result<(), IngestError> {
    let directory = ingester.provider.store.downloads_directory();
    ingester
        .run_blocking(move |_| {
            Ok(delete_subdirectories(
                &directory,
                kept_directory_name.as_deref().as_slice(),
            )?)
        })
        .await
}

#[cfg(test)]
mod open_data_tests;
