use axum::Json;
use axum::extract::State;
use axum::http::header::CACHE_CONTROL;
use axum::response::IntoResponse;
use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::error::ErrorResponses;
use crate::state::AppState;

const CACHE_POLICY: &str = "public, max-age=60";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Provider {
    id: String,
    name: String,
    /// The credit to show with the provider's data.
    attribution: String,
    /// Null until the first run has been ingested.
    #[schema(required)]
    model_run_at: Option<Timestamp>,
}

/// List the forecast providers, in configuration order.
#[utoipa::path(get, path = "/providers", responses((status = OK, description = "Every configured provider", body = Vec<Provider>), ErrorResponses))]
pub async fn list_providers(State(state): State<AppState>) -> impl IntoResponse {
    let providers = state.providers.iter().map(|provider| Provider {
        id: provider.config.id.to_string(),
        name: provider.config.name.clone(),
        attribution: provider.attribution().to_owned(),
        model_run_at: provider.current_run().map(|run| run.run_at()),
    });
    (
        [(CACHE_CONTROL, CACHE_POLICY)],
        Json(providers.collect::<Vec<_>>()),
    )
}
