use axum::Json;
use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;

use super::error::{ApiError, ErrorResponses};
use super::extract::{Path, Query};
use crate::coordinates::BoundingBox;
use crate::hazards::{self, Hazard, HazardList, Language};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
pub struct AreaParameters {
    /// `west,south,east,north` in degrees. It crosses the antimeridian when west exceeds east.
    #[param(value_type = String)]
    pub(super) bbox: BoundingBox,
}

#[derive(Deserialize, IntoParams)]
pub struct LanguageParameters {
    /// A BCP 47 tag. Text is in this language if the issuer provides it, else in English, else in
    /// the issuer's first language.
    #[param(value_type = Option<String>)]
    language: Option<Language>,
}

/// List the hazards in a box that are in force or announced.
///
/// A box of zero size (`lon,lat,lon,lat`) returns exactly the alerts that cover that point, with
/// unsimplified outlines. Any other response is simplified, and clustered if necessary, to stay
/// under 500 KB.
#[utoipa::path(get, path = "/hazards", params(AreaParameters, LanguageParameters), responses((status = OK, description = "The hazards and the state of their feeds", body = HazardList), ErrorResponses))]
pub async fn list_hazards(
    State(state): State<AppState>,
    Query(AreaParameters { bbox }): Query<AreaParameters>,
    Query(LanguageParameters { language }): Query<LanguageParameters>,
) -> Result<Json<HazardList>, ApiError> {
    Ok(Json(hazards::list_hazards(&state, bbox, language).await?))
}

/// Get one hazard with its full text.
///
/// The id of a replaced alert returns the update that is in force, which has another id. The status
/// is 404 once the hazard has ended, and for satellite fire detections, which are never summaries.
#[utoipa::path(get, path = "/hazards/{id}", params(("id" = String, Path), LanguageParameters), responses((status = OK, description = "The hazard", body = Hazard), ErrorResponses))]
pub async fn get_hazard(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Query(LanguageParameters { language }): Query<LanguageParameters>,
) -> Result<Json<Hazard>, ApiError> {
    hazards::find_hazard(&state, &id, language)
        .await?
        .map(Json)
        .ok_or_else(|| ApiError::NotFound(format!("no hazard in force has the id {id:?}")))
}
