//! Subscriptions and notifications as the API presents them.

use std::ops::RangeInclusive;

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::coordinates::Position;
use crate::hazards::{Language, Severity};

const MAX_LOCATION_ID_LENGTH: usize = 64;
const LIGHTNING_RADIUS_RANGE_KM: RangeInclusive<i32> = 1..=50;

/// The app's id of a saved location. It is unique only within an installation.
#[derive(Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct LocationId(pub(super) String);

impl TryFrom<String> for LocationId {
    type Error = String;

    fn try_from(id: String) -> Result<Self, Self::Error> {
        let has_valid_characters = id
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || b"-_".contains(&byte));
        if !has_valid_characters || !(1..=MAX_LOCATION_ID_LENGTH).contains(&id.len()) {
            return Err(format!(
                "locationId must be 1 to {MAX_LOCATION_ID_LENGTH} letters, digits, hyphens or underscores, got {id:?}"
            ));
        }
        Ok(Self(id))
    }
}

#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(try_from = "i32")]
pub struct LightningRadiusKm(pub(super) i32);

impl TryFrom<i32> for LightningRadiusKm {
    type Error = String;

    fn try_from(radius_km: i32) -> Result<Self, Self::Error> {
        if !LIGHTNING_RADIUS_RANGE_KM.contains(&radius_km) {
            let (min_km, max_km) = LIGHTNING_RADIUS_RANGE_KM.into_inner();
            return Err(format!(
                "lightningKm must be between {min_km} and {max_km}, got {radius_km}"
            ));
        }
        Ok(Self(radius_km))
    }
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubscriptionSettings {
    #[serde(flatten)]
    pub position: Position,
    /// Notify of official alerts that cover the position.
    pub official: bool,
    /// Notify of lightning within this distance. Null turns lightning notifications off.
    #[schema(value_type = Option<i32>, minimum = 1, maximum = 50)]
    pub lightning_km: Option<LightningRadiusKm>,
    /// The preferred language of official alerts, as a BCP 47 tag.
    #[schema(value_type = Option<String>)]
    pub language: Option<Language>,
}

/// An event at one escalation level. It is derived from the event, not from a database row, so it is
/// the same after a reissue, after a restart and on every replica.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(into = "String", try_from = "String")]
pub struct NotificationId {
    pub(super) event_id: i64,
    pub(super) escalation_level: u8,
}

impl From<NotificationId> for String {
    fn from(id: NotificationId) -> Self {
        format!("{:016x}-{}", id.event_id, id.escalation_level)
    }
}

impl TryFrom<String> for NotificationId {
    type Error = String;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let id = text
            .split_once('-')
            .and_then(|(event_id, escalation_level)| {
                Some(Self {
                    event_id: i64::from_str_radix(event_id, 16).ok()?,
                    escalation_level: escalation_level.parse().ok()?,
                })
            });
        id.ok_or_else(|| format!("expected the id of a notification, got {text:?}"))
    }
}

#[derive(Clone, Copy, Debug, Serialize)]
#[serde(rename_all = "lowercase")]
pub enum NotificationKind {
    Alert,
    Lightning,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    /// The same in every delivery of this notification. A rise in severity has a new id.
    #[schema(value_type = String)]
    pub id: NotificationId,
    /// `alert` or `lightning`. Later versions can add values.
    #[schema(value_type = String)]
    pub kind: NotificationKind,
    /// For `GET /hazards/{id}`. Null for lightning.
    #[schema(required)]
    pub hazard_id: Option<String>,
    /// The subscribed locations that it concerns; at least one.
    pub location_ids: Vec<String>,
    pub title: String,
    /// Plain text of at most 240 characters.
    pub body: String,
    /// Null for lightning.
    #[schema(required)]
    pub severity: Option<Severity>,
    /// From the location to the strike. Absent for an alert.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub distance_km: Option<f64>,
    /// The start of the alert, which can be in the future, or the time of the strike.
    pub start: Timestamp,
    /// Do not show the notification after this time.
    pub expires_at: Timestamp,
}
