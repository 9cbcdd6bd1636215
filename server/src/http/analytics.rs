use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa::openapi::{ObjectBuilder, Type};

use super::error::{ApiError, ErrorResponses};
use super::extract::{ClientAddress, Json};
use crate::analytics::{EVENT_NAMES, count_events};
use crate::state::AppState;

const MAX_EVENT_COUNT: usize = 500;

#[derive(Deserialize, ToSchema)]
pub struct AnalyticsBatch {
    #[schema(max_items = 500)]
    events: Vec<AnalyticsEvent>,
}

#[derive(Deserialize, ToSchema)]
struct AnalyticsEvent {
    #[schema(schema_with = create_event_name_schema)]
    name: String,
}

fn create_event_name_schema() -> ObjectBuilder {
    ObjectBuilder::new()
        .schema_type(Type::String)
        .enum_values(Some(EVENT_NAMES))
}

/// Add events to today's anonymous counters.
///
/// An unknown event name is ignored.
#[utoipa::path(post, path = "/analytics/events", request_body = AnalyticsBatch, responses((status = NO_CONTENT, description = "The events are counted"), ErrorResponses))]
pub async fn record_analytics_events(
    State(state): State<AppState>,
    ClientAddress(client_address): ClientAddress,
    Json(batch): Json<AnalyticsBatch>,
) -> Result<StatusCode, ApiError> {
    state
        .rate_limits
        .analytics
        .consume_request(client_address)?;
    if batch.events.len() > MAX_EVENT_COUNT {
        return Err(ApiError::BadRequest(format!(
            "events must have at most {MAX_EVENT_COUNT} items, got {}",
            batch.events.len()
        )));
    }
    let event_names: Vec<&str> = batch.events.iter().map(|event| &*event.name).collect();
    count_events(&state.pool, &event_names, state.clock.now()).await?;
    Ok(StatusCode::NO_CONTENT)
}
