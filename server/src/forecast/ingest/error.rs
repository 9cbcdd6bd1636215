use std::path::PathBuf;

use jiff::Timestamp;

use crate::forecast::store::StoreError;
use crate::grid::grib::GribError;
use crate::sources::SourceError;

#[derive(Debug, thiserror::Error)]
pub enum IngestError {
    #[error("{0} contains no data file")]
    NoFiles(PathBuf),
    #[error("cannot ingest {path}")]
    Grib { path: PathBuf, source: GribError },
    #[error("no supported forecast field is in {0:?}")]
    NoFields(Vec<PathBuf>),
    #[error("{0} has a different grid from the other fields of the run")]
    MixedGrids(PathBuf),
    #[error("bbox does not intersect the grid of the run")]
    OutsideBoundingBox,
    #[error(
        "the run of {run_at} in {path} is incomplete: it ends at {ends_at}, before the stored run does"
    )]
    IncompleteRun {
        path: PathBuf,
        run_at: Timestamp,
        ends_at: Timestamp,
    },
    #[error("the run of {run_at} is overdue: {url} answered 404 Not Found")]
    OverdueRun { run_at: Timestamp, url: String },
    #[error("downloads are suspended until {0}, as the producer's Retry-After header requested")]
    Suspended(Timestamp),
    #[error("{url} is no usable index: {reason}")]
    InvalidIndex { url: String, reason: String },
    #[error("{url} sent an invalid byte range")]
    InvalidRange { url: String, source: GribError },
    #[error("{url} holds another run than that of {run_at}")]
    UnexpectedRun { url: String, run_at: Timestamp },
    #[error("the process is stopping")]
    Cancelled,
    #[error(transparent)]
    Source(#[from] SourceError),
    #[error(transparent)]
    Store(#[from] StoreError),
    #[error("cannot start the ingestion threads")]
    ThreadPool(#[from] rayon::ThreadPoolBuildError),
    #[error("an ingestion task failed")]
    Task(#[from] tokio::task::JoinError),
}
