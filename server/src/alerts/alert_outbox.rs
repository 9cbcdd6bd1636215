//! The outbox of official alerts: which alert covers which subscription.

use std::collections::HashMap;

use geo::indexed::IntervalTreeMultiPolygon;
use geo::{BoundingRect, GeometryCollection, Intersects, Point, Rect};
use itertools::Itertools;
use jiff::Timestamp;
use sqlx::types::Json;
use sqlx::{MySqlConnection, QueryBuilder};
use tokio::task::spawn_blocking;

use super::delivery::OutboxEntry;
use super::{Notification, NotificationId, NotificationKind};
use crate::coordinates::Position;
use crate::database::INSERT_BATCH_SIZE;
use crate::feeds::QueryError;
use crate::hazards::store::{HazardRow, list_hazard_rows};
use crate::hazards::{HazardDetails, HazardRecord, Language, truncate_text};

const MAX_BODY_LENGTH: usize = 240;

struct OutboxRow {
    hazard_key: i64,
    subscription_id: i64,
}

struct Recipient {
    installation_id: i64,
    location_id: String,
    language: Option<String>,
    hazard_key: i64,
}

/// The transaction must hold the exclusive outbox lock and have stored `alerts`.
pub async fn enqueue_new_alerts(
    connection: &mut MySqlConnection,
    alerts: Vec<HazardRecord>,
) -> Result<(), QueryError> {
    let extents: GeometryCollection = alerts
        .iter()
        .filter_map(|alert| alert.area.compute_extent())
        .collect();
    let Some(extent) = extents.bounding_rect() else {
        return Ok(());
    };
    let subscriptions = list_subscription_points(connection, extent).await?;
    let match_alerts = move || {
        alerts
            .iter()
            .flat_map(|alert| match_subscriptions(alert, &subscriptions))
            .collect()
    };
    let rows: Vec<OutboxRow> = spawn_blocking(match_alerts).await?;
    Ok(insert_rows(connection, &rows).await?)
}

/// Replaces the subscription's rows with the alerts that cover `position`, or with none. The
/// transaction must hold the shared outbox lock.
pub(super) async fn replace_subscription_alerts(
    connection: &mut MySqlConnection,
    subscription_id: i64,
    position: Option<Position>,
    now: Timestamp,
) -> Result<(), QueryError> {
    sqlx::query!(
        "DELETE FROM alert_outbox WHERE subscription_id = ?",
        subscription_id
    )
    .execute(&mut *connection)
    .await?;
    let Some(position) = position else {
        return Ok(());
    };
    let hazard_rows = list_hazard_rows(connection, position.into(), now).await?;
    let hazards: Vec<HazardRecord> =
        spawn_blocking(|| hazard_rows.into_iter().map(HazardRow::parse).try_collect()).await??;
    let rows: Vec<OutboxRow> = hazards
        .iter()
        .filter(|hazard| {
            hazard.details.identity.is_some() && hazard.area.intersects(position.into())
        })
        .map(|hazard| OutboxRow {
            hazard_key: hazard.key,
            subscription_id,
        })
        .collect();
    Ok(insert_rows(connection, &rows).await?)
}

async fn list_subscription_points(
    connection: &mut MySqlConnection,
    extent: Rect,
) -> sqlx::Result<Vec<(i64, Point)>> {
    sqlx::query!(
        "SELECT subscription_id, lat, lon FROM subscriptions
         WHERE official AND lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?",
        extent.min().y,
        extent.max().y,
        extent.min().x,
        extent.max().x
    )
    .map(|row| (row.subscription_id, Point::new(row.lon, row.lat)))
    .fetch_all(connection)
    .await
}

fn match_subscriptions(alert: &HazardRecord, subscriptions: &[(i64, Point)]) -> Vec<OutboxRow> {
    let Some(extent) = alert.area.compute_extent() else {
        return Vec::new();
    };
    let indexed_area =
        std::cell::LazyCell::new(|| IntervalTreeMultiPolygon::new(alert.area.as_polygons()));
    subscriptions
        .iter()
        .filter(|(_, point)| extent.intersects(point) && indexed_area.intersects(point))
        .map(|&(subscription_id, _)| OutboxRow {
            hazard_key: alert.key,
            subscription_id,
        })
        .collect()
}

async fn insert_rows(connection: &mut MySqlConnection, rows: &[OutboxRow]) -> sqlx::Result<()> {
    for batch in rows.chunks(INSERT_BATCH_SIZE) {
        QueryBuilder::new("INSERT INTO alert_outbox (hazard_key, subscription_id) ")
            .push_values(batch, |mut values, row| {
                values
                    .push_bind(row.hazard_key)
                    .push_bind(row.subscription_id);
            })
            .build()
            .persistent(false)
            .execute(&mut *connection)
            .await?;
    }
    Ok(())
}

pub(super) async fn list_entries(
    connection: &mut MySqlConnection,
    installation_ids: &[i64],
) -> sqlx::Result<Vec<OutboxEntry>> {
    let recipients = sqlx::query_as!(
        Recipient,
        "SELECT subscriptions.installation_id, location_id AS `location_id: String`,
                language AS `language: String`, hazard_key
         FROM JSON_TABLE(?, '$[*]' COLUMNS (installation_id BIGINT PATH '$')) AS requested
         STRAIGHT_JOIN subscriptions ON subscriptions.installation_id = requested.installation_id
         STRAIGHT_JOIN alert_outbox ON alert_outbox.subscription_id = subscriptions.subscription_id",
        Json(installation_ids)
    )
    .fetch_all(&mut *connection)
    .await?;
    // A separate query, so that an alert's text is read once however many it concerns.
    let hazard_keys: Vec<i64> = recipients
        .iter()
        .map(|recipient| recipient.hazard_key)
        .unique()
        .collect();
    let hazard_rows = sqlx::query!(
        "SELECT hazards.hazard_key, feed_id AS `feed_id: String`, details AS `details: Json<HazardDetails>`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (hazard_key BIGINT PATH '$')) AS requested
         STRAIGHT_JOIN hazards ON hazards.hazard_key = requested.hazard_key",
        Json(hazard_keys)
    )
    .fetch_all(connection)
    .await?;
    let hazards: HashMap<i64, _> = hazard_rows
        .into_iter()
        .map(|row| (row.hazard_key, row))
        .collect();
    let entries = recipients.into_iter().filter_map(|recipient| {
        let hazard = hazards.get(&recipient.hazard_key)?;
        create_entry(recipient, &hazard.feed_id, &hazard.details)
    });
    Ok(entries.collect())
}

fn create_entry(
    recipient: Recipient,
    feed_id: &str,
    details: &HazardDetails,
) -> Option<OutboxEntry> {
    let identity = details.identity.as_ref()?;
    let language = recipient
        .language
        .and_then(|tag| Language::try_from(tag).ok());
    let text = details.select_text(language.as_ref());
    let body = text
        .description
        .as_ref()
        .or(text.instruction.as_ref())
        .unwrap_or(&text.source);
    Some(OutboxEntry {
        installation_id: recipient.installation_id,
        feed_id: feed_id.to_owned(),
        event_ids: identity.event_ids.clone(),
        notification: Notification {
            id: NotificationId {
                event_id: *identity.event_ids.first()?,
                escalation_level: identity.escalation_level,
            },
            kind: NotificationKind::Alert,
            hazard_id: Some(details.id.clone()),
            location_ids: vec![recipient.location_id],
            title: text.title.clone(),
            body: truncate_text(&body.split_whitespace().join(" "), MAX_BODY_LENGTH),
            severity: Some(details.severity),
            distance_km: None,
            start: details.start,
            expires_at: details.end.unwrap_or(identity.expires_at),
        },
    })
}
