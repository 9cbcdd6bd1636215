use axum::Json;
use axum::extract::State;
use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::error::ErrorResponses;
use crate::jobs::status::{JobStatus, list_job_statuses};
use crate::jobs::{JobScope, create_jobs};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Health {
    /// `ok`, or `degraded` when the database is unavailable or the last run of a source failed.
    status: &'static str,
    is_database_available: bool,
    /// Empty while the database is unavailable.
    sources: Vec<SourceHealth>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SourceHealth {
    /// The job that reads the source, for example `forecast/gfs`.
    id: String,
    #[schema(required)]
    last_attempt_at: Option<Timestamp>,
    #[schema(required)]
    last_success_at: Option<Timestamp>,
    /// Seconds since `lastSuccessAt`.
    #[schema(required, value_type = Option<isize>)]
    age_seconds: Option<i64>,
    /// Null unless the last attempt failed.
    #[schema(required)]
    last_error: Option<String>,
}

/// Report the state of the database and of each source.
///
/// The status code is 200 even when degraded, because stored data keeps serving.
#[utoipa::path(get, path = "/health", responses((status = OK, description = "The process is serving", body = Health), ErrorResponses))]
pub async fn get_health(State(state): State<AppState>) -> Json<Health> {
    let Ok(statuses) = list_job_statuses(&state.pool).await else {
        return Json(Health {
            status: "degraded",
            is_database_available: false,
            sources: Vec::new(),
        });
    };
    let sources: Vec<SourceHealth> = create_jobs(&state)
        .iter()
        .filter(|job| job.scope() == JobScope::Cluster)
        .map(|job| describe_source(job.id(), &statuses, state.clock.now()))
        .collect();
    let has_failed_source = sources.iter().any(|source| source.last_error.is_some());
    Json(Health {
        status: if has_failed_source { "degraded" } else { "ok" },
        is_database_available: true,
        sources,
    })
}

fn describe_source(id: String, statuses: &[JobStatus], now: Timestamp) -> SourceHealth {
    let status = statuses.iter().find(|status| status.job_id == id);
    let last_success_at = status.and_then(|status| status.last_success_at);
    SourceHealth {
        id,
        last_attempt_at: status.map(|status| status.last_attempt_at),
        last_success_at,
        age_seconds: last_success_at.map(|success_at| now.duration_since(success_at).as_secs()),
        last_error: status.and_then(|status| status.last_error.clone()),
    }
}
