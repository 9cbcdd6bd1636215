//! axum's extractors with `ApiError` as their rejection. They keep axum's names, because utoipa
//! infers a parameter's location from the name of its extractor.

use axum::extract::FromRequestParts;

use super::error::ApiError;

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);
