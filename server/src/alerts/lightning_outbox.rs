//! The outbox of nearby lightning. Its rows are also the state of each location's cooldown.

use std::collections::HashMap;

use itertools::Itertools;
use jiff::{SignedDuration, Timestamp};
use rstar::RTree;
use rstar::primitives::GeomWithData;
use sqlx::types::Json;
use sqlx::{MySqlConnection, QueryBuilder};
use tokio::task::spawn_blocking;

use super::delivery::OutboxEntry;
use super::{Notification, NotificationId, NotificationKind};
use crate::coordinates::Position;
use crate::database::{INSERT_BATCH_SIZE, decode_position, decode_timestamp};
use crate::feeds::{QueryError, compute_key};
use crate::lightning::Strike;

pub(super) const COOLDOWN: SignedDuration = SignedDuration::from_mins(30);
/// Shorter than `COOLDOWN`, so a strike that a feed lists again cannot notify twice.
const MAX_STRIKE_AGE: SignedDuration = SignedDuration::from_mins(20);
const NOTIFICATION_LIFETIME: SignedDuration = SignedDuration::from_mins(30);
/// Lightning is much closer when it is at half the notified distance and at least this much nearer.
const MIN_APPROACH_KM: f64 = 3.0;

struct Subscription {
    id: i64,
    installation_id: i64,
    position: Position,
    radius_km: f64,
}

struct NearbyStrike {
    subscription: Subscription,
    struck_at: Timestamp,
    distance_km: f64,
}

/// The position and distance of each installation's notifications within the cooldown.
type RecentNotifications = HashMap<i64, Vec<(Position, f64)>>;

/// The transaction must hold the exclusive outbox lock.
pub async fn enqueue_nearby_strikes(
    connection: &mut MySqlConnection,
    feed_id: &str,
    mut strikes: Vec<Strike>,
    now: Timestamp,
) -> Result<(), QueryError> {
    strikes.retain(|strike| strike.time >= now - MAX_STRIKE_AGE);
    if strikes.is_empty() {
        return Ok(());
    }
    let subscriptions = list_subscriptions(connection).await?;
    let recent_notifications = list_recent_notifications(connection, now).await?;
    let nearby_strikes = spawn_blocking(move || {
        apply_cooldown(
            find_nearby_strikes(strikes, subscriptions),
            recent_notifications,
        )
    })
    .await?;
    for batch in nearby_strikes.chunks(INSERT_BATCH_SIZE) {
        QueryBuilder::new("INSERT INTO lightning_outbox (event_id, subscription_id, lat, lon, distance_km, struck_at, created_at, feed_id) ")
            .push_values(batch, |mut row, NearbyStrike { subscription, struck_at, distance_km }| {
                row.push_bind(compute_key(&(subscription.id, subscription.position, distance_km, now)))
                    .push_bind(subscription.id)
                    .push_bind(subscription.position.lat())
                    .push_bind(subscription.position.lon())
                    .push_bind(distance_km)
                    .push_bind(struck_at.as_millisecond())
                    .push_bind(now.as_millisecond())
                    .push_bind(feed_id);
            })
            .build()
            .persistent(false)
            .execute(&mut *connection)
            .await?;
    }
    Ok(())
}

/// The nearest strike of each subscription that has one within its radius, nearest first.
fn find_nearby_strikes(
    strikes: Vec<Strike>,
    subscriptions: Vec<Subscription>,
) -> Vec<NearbyStrike> {
    let tree = RTree::bulk_load(
        strikes
            .into_iter()
            .map(|strike| GeomWithData::new(strike.position.to_unit_vector(), strike))
            .collect(),
    );
    subscriptions
        .into_iter()
        .filter_map(|subscription| {
            let strike = tree
                .nearest_neighbor(subscription.position.to_unit_vector())?
                .data;
            let distance_km = subscription.position.compute_distance_km(strike.position);
            (distance_km <= subscription.radius_km).then_some(NearbyStrike {
                subscription,
                struck_at: strike.time,
                distance_km,
            })
        })
        .sorted_by(|first, second| first.distance_km.total_cmp(&second.distance_km))
        .collect()
}

/// A cooldown applies around the notified position, so two saved locations in one town share it and
/// a location that has moved away is free of it.
fn apply_cooldown(
    mut nearby_strikes: Vec<NearbyStrike>,
    mut recent_notifications: RecentNotifications,
) -> Vec<NearbyStrike> {
    nearby_strikes.retain(
        |NearbyStrike {
             subscription,
             distance_km,
             ..
         }| {
            let notifications = recent_notifications
                .entry(subscription.installation_id)
                .or_default();
            let is_due = notifications.iter().all(|&(position, notified_km)| {
                position.compute_distance_km(subscription.position) > subscription.radius_km
                    || *distance_km <= (notified_km / 2.0).min(notified_km - MIN_APPROACH_KM)
            });
            if is_due {
                notifications.push((subscription.position, *distance_km));
            }
            is_due
        },
    );
    nearby_strikes
}

async fn list_subscriptions(connection: &mut MySqlConnection) -> sqlx::Result<Vec<Subscription>> {
    sqlx::query!(
        "SELECT subscription_id, installation_id, lat, lon, lightning_km AS `lightning_km!`
         FROM subscriptions WHERE lightning_km IS NOT NULL"
    )
    .try_map(|row| {
        Ok(Subscription {
            id: row.subscription_id,
            installation_id: row.installation_id,
            position: decode_position(row.lat, row.lon)?,
            radius_km: row.lightning_km.into(),
        })
    })
    .fetch_all(connection)
    .await
}

async fn list_recent_notifications(
    connection: &mut MySqlConnection,
    now: Timestamp,
) -> sqlx::Result<RecentNotifications> {
    let rows = sqlx::query!(
        "SELECT installation_id, lightning_outbox.lat, lightning_outbox.lon, distance_km
         FROM lightning_outbox JOIN subscriptions USING (subscription_id)
         WHERE created_at > ?",
        (now - COOLDOWN).as_millisecond()
    )
    .try_map(|row| {
        Ok((
            row.installation_id,
            (decode_position(row.lat, row.lon)?, row.distance_km),
        ))
    })
    .fetch_all(connection)
    .await?;
    Ok(rows.into_iter().into_group_map())
}

pub(super) async fn list_entries(
    connection: &mut MySqlConnection,
    installation_ids: &[i64],
) -> sqlx::Result<Vec<OutboxEntry>> {
    let rows = sqlx::query!(
        "SELECT subscriptions.installation_id, location_id AS `location_id: String`, subscriptions.lat,
                subscriptions.lon, lightning_km AS `lightning_km!`, event_id, feed_id AS `feed_id: String`,
                lightning_outbox.lat AS notified_lat, lightning_outbox.lon AS notified_lon, distance_km, struck_at
         FROM JSON_TABLE(?, '$[*]' COLUMNS (installation_id BIGINT PATH '$')) AS requested
         STRAIGHT_JOIN subscriptions ON subscriptions.installation_id = requested.installation_id
         STRAIGHT_JOIN lightning_outbox ON lightning_outbox.subscription_id = subscriptions.subscription_id
         WHERE distance_km <= lightning_km",
        Json(installation_ids)
    )
    .fetch_all(connection)
    .await?;
    let mut entries = Vec::new();
    for row in rows {
        let moved_km = decode_position(row.lat, row.lon)?
            .compute_distance_km(decode_position(row.notified_lat, row.notified_lon)?);
        if moved_km <= row.lightning_km.into() {
            entries.push(OutboxEntry {
                installation_id: row.installation_id,
                feed_id: row.feed_id,
                event_ids: vec![row.event_id],
                notification: create_notification(
                    row.event_id,
                    row.location_id,
                    row.distance_km,
                    decode_timestamp(row.struck_at)?,
                ),
            });
        }
    }
    Ok(entries)
}

fn create_notification(
    event_id: i64,
    location_id: String,
    distance_km: f64,
    struck_at: Timestamp,
) -> Notification {
    Notification {
        id: NotificationId {
            event_id,
            escalation_level: 0,
        },
        kind: NotificationKind::Lightning,
        hazard_id: None,
        location_ids: vec![location_id],
        title: format!("Lightning about {:.0} km away", distance_km.max(1.0)),
        body: "If you are outdoors, go inside a building or a car.".to_owned(),
        severity: None,
        distance_km: Some(distance_km),
        start: struck_at,
        expires_at: struck_at + NOTIFICATION_LIFETIME,
    }
}
