//! axum's extractors with `ApiError` as their rejection. They keep axum's names, because utoipa
//! infers a parameter's location from the name of its extractor.

use std::convert::Infallible;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequest, FromRequestParts};
use axum::http::request::Parts;
use itertools::Itertools;

use super::error::ApiError;
use crate::rate_limits::find_client_address;
use crate::state::AppState;

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

/// The key of rate limits by address. Requests without a peer address share one key.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Infallible> {
        let peer = parts.extensions.get::<ConnectInfo<SocketAddr>>();
        let peer_address = peer.map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| peer.ip());
        let header_values = parts.headers.get_all("x-forwarded-for").iter();
        let forwarded_for = header_values
            .map(|value| String::from_utf8_lossy(value.as_bytes()))
            .join(",");
        Ok(Self(find_client_address(
            peer_address,
            &forwarded_for,
            &state.config.trusted_proxies,
        )))
    }
}
