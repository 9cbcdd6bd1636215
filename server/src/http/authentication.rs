//! Bearer tokens of installations.

use axum::extract::FromRequestParts;
use axum::http::HeaderMap;
use axum::http::header::{AUTHORIZATION, SEC_WEBSOCKET_PROTOCOL};
use axum::http::request::Parts;
use utoipa::Modify;
use utoipa::openapi::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};

use super::error::ApiError;
use crate::alerts::installations::authenticate_installation;
use crate::state::AppState;

const TOKEN_SUBPROTOCOL_PREFIX: &str = "bearer.";

/// The authenticated caller. Extracting it for a write also applies its rate limit.
pub struct Installation {
    pub id: i64,
}

impl FromRequestParts<AppState> for Installation {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let token = find_authorization_token(&parts.headers)
            .or_else(|| find_subprotocol_token(&parts.headers))
            .ok_or(ApiError::Unauthorized)?;
        let id = authenticate_installation(&state.pool, token, state.clock.now())
            .await?
            .ok_or(ApiError::Unauthorized)?;
        if !parts.method.is_safe() {
            state.rate_limits.installation_writes.consume_request(id)?;
        }
        Ok(Self { id })
    }
}

fn find_authorization_token(headers: &HeaderMap) -> Option<&str> {
    let (scheme, token) = headers.get(AUTHORIZATION)?.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then(|| token.trim())
}

/// The subprotocol list is the only header that a browser's WebSocket can set.
fn find_subprotocol_token(headers: &HeaderMap) -> Option<&str> {
    headers
        .get_all(SEC_WEBSOCKET_PROTOCOL)
        .iter()
        .filter_map(|value| value.to_str().ok())
        .flat_map(|value| value.split(','))
        .find_map(|subprotocol| subprotocol.trim().strip_prefix(TOKEN_SUBPROTOCOL_PREFIX))
}

/// Declares the scheme that routes name in `security(...)`.
pub struct InstallationSecurity;

impl Modify for InstallationSecurity {
    fn modify(&self, openapi: &mut OpenApi) {
        openapi
            .components
            .get_or_insert_default()
            .add_security_scheme(
                "installationToken",
                SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
            );
    }
}
