//! The HTTP API: one file per resource, without domain logic.

mod analytics;
mod authentication;
mod error;
mod extract;
mod forecast;
mod geocode;
mod hazards;
mod health;
mod installations;
mod layers;
mod lightning;
mod middleware;
mod notification_stream;
mod notifications;
mod nowcast;
mod providers;
mod subscriptions;
mod tiles;

use axum::Router;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::authentication::InstallationSecurity;
use self::error::ApiError;
use crate::state::AppState;

#[derive(OpenApi)]
#[openapi(
    info(title = "Clearspell API"),
    modifiers(&InstallationSecurity),
    components(schemas(error::ProblemDetails))
)]
struct ApiDocument;

fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .routes(routes!(forecast::get_forecast))
        .routes(routes!(providers::list_providers))
        .routes(routes!(geocode::search_locations))
        .routes(routes!(geocode::reverse_geocode))
        .routes(routes!(hazards::list_hazards))
        .routes(routes!(hazards::get_hazard))
        .routes(routes!(lightning::list_strikes))
        .routes(routes!(installations::create_installation))
        .routes(routes!(subscriptions::save_subscription))
        .routes(routes!(subscriptions::delete_subscription))
        .routes(routes!(notifications::list_notifications))
        .routes(routes!(notifications::acknowledge_notifications))
        .routes(routes!(notification_stream::stream_notifications))
        .routes(routes!(analytics::record_analytics_events))
        .routes(routes!(health::get_health))
        .routes(routes!(layers::list_layers))
        .routes(routes!(layers::get_layer_value))
        .routes(routes!(tiles::get_tile))
        .routes(routes!(nowcast::get_nowcast))
}

pub fn create_openapi() -> utoipa::openapi::OpenApi {
    create_api_router().into_openapi()
}

pub fn create_router(state: AppState) -> Router {
    let router = Router::from(create_api_router())
        .fallback(async || ApiError::NotFound("no route matches the request path".to_owned()))
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .with_state(state);
    middleware::apply_middleware(router)
}
