//! The `hazards` and `hazard_areas` tables.

use std::collections::HashMap;
use std::iter::repeat;

use geo::{CoordsIter, Rect};
use itertools::Itertools;
use jiff::Timestamp;
use sqlx::types::Json;
use sqlx::{MySqlConnection, MySqlPool, QueryBuilder};

use super::{Area, DetailLevel, HazardDetails, HazardRecord};
use crate::coordinates::BoundingBox;
use crate::feeds::compute_digest;

/// Small, because a row can hold long texts in several languages.
const INSERT_BATCH_SIZE: usize = 100;
/// A larger area can have several megabytes, so it gets a statement of its own.
const MAX_BATCHED_VERTEX_COUNT: usize = 2000;

/// A hazard with its simplified areas. Creating one is CPU work; do it before the transaction.
pub struct NewHazard {
    pub record: HazardRecord,
    areas: Vec<(DetailLevel, Area)>,
}

impl NewHazard {
    pub fn new(mut record: HazardRecord) -> Self {
        // Subscriptions are matched against the same rounded outline that point queries read.
        record.area = record.area.reduce_to_level(DetailLevel::Exact);
        let levels = DetailLevel::ALL
            .into_iter()
            .filter(|_| !record.area.is_empty());
        let areas = levels
            .map(|level| (level, record.area.reduce_to_level(level)))
            .collect();
        Self { record, areas }
    }
}

/// A row whose JSON is not yet parsed, so that the caller can do that on a blocking thread.
pub struct HazardRow {
    hazard_key: i64,
    pub feed_id: String,
    details: String,
    coordinates: Option<String>,
}

impl HazardRow {
    pub fn parse(self) -> sqlx::Result<HazardRecord> {
        let create_error = |error: serde_json::Error| sqlx::Error::Decode(error.into());
        Ok(HazardRecord {
            key: self.hazard_key,
            feed_id: self.feed_id,
            details: serde_json::from_str::<HazardDetails>(&self.details).map_err(create_error)?,
            area: serde_json::from_str(self.coordinates.as_deref().unwrap_or("[]"))
                .map_err(create_error)?,
        })
    }
}

/// Maps the key of each hazard of the feed to the key of its CAP message.
pub(super) async fn list_hazard_keys(
    connection: &mut MySqlConnection,
    feed_id: &str,
) -> sqlx::Result<HashMap<i64, Option<i64>>> {
    let rows = sqlx::query!(
        "SELECT hazard_key, message_key FROM hazards WHERE feed_id = ?",
        feed_id
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.hazard_key, row.message_key))
        .collect())
}

pub(super) async fn insert_hazards(
    connection: &mut MySqlConnection,
    hazards: &[NewHazard],
) -> sqlx::Result<()> {
    for batch in hazards.chunks(INSERT_BATCH_SIZE) {
        QueryBuilder::new("INSERT INTO hazards (hazard_key, feed_id, id_digest, message_key, expires_at, west, south, east, north, details) ")
            .push_values(batch, |mut row, NewHazard { record, .. }| {
                let marker = record.details.marker.to_point();
                let extent = record.area.compute_extent().unwrap_or(Rect::new(marker, marker));
                let identity = record.details.identity.as_ref();
                row.push_bind(record.key)
                    .push_bind(&record.feed_id)
                    .push_bind(compute_digest(record.details.id.as_bytes()))
                    .push_bind(identity.map(|identity| identity.message_key))
                    .push_bind(identity.map(|identity| identity.expires_at.as_millisecond()))
                    .push_bind(extent.min().x)
                    .push_bind(extent.min().y)
                    .push_bind(extent.max().x)
                    .push_bind(extent.max().y)
                    .push_bind(Json(&record.details));
            })
            .build()
            .persistent(false)
            .execute(&mut *connection)
            .await?;
    }
    insert_areas(connection, hazards).await
}

async fn insert_areas(connection: &mut MySqlConnection, hazards: &[NewHazard]) -> sqlx::Result<()> {
    let (small_rows, large_rows): (Vec<_>, Vec<_>) = hazards
        .iter()
        .flat_map(|hazard| repeat(hazard.record.key).zip(&hazard.areas))
        .partition(|(_, (_, area))| area.as_polygons().coords_count() <= MAX_BATCHED_VERTEX_COUNT);
    for batch in small_rows
        .chunks(INSERT_BATCH_SIZE)
        .chain(large_rows.chunks(1))
    {
        QueryBuilder::new("INSERT INTO hazard_areas (hazard_key, detail_level, coordinates) ")
            .push_values(batch, |mut row, (hazard_key, (level, area))| {
                row.push_bind(hazard_key)
                    .push_bind(*level as i8)
                    .push_bind(Json(area));
            })
            .build()
            .persistent(false)
            .execute(&mut *connection)
            .await?;
    }
    Ok(())
}

pub(super) async fn delete_hazards(
    connection: &mut MySqlConnection,
    hazard_keys: &[i64],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE hazards FROM JSON_TABLE(?, '$[*]' COLUMNS (hazard_key BIGINT PATH '$')) AS requested
         STRAIGHT_JOIN hazards ON hazards.hazard_key = requested.hazard_key",
        Json(hazard_keys)
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The unexpired hazards of every feed whose extent intersects `bounding_box`.
pub async fn list_hazard_rows(
    connection: &mut MySqlConnection,
    bounding_box: BoundingBox,
    now: Timestamp,
) -> sqlx::Result<Vec<HazardRow>> {
    let mut rows = Vec::new();
    for longitude_range in bounding_box.longitude_ranges() {
        let query = sqlx::query_as!(
            HazardRow,
            "SELECT hazards.hazard_key, feed_id AS `feed_id: String`, details AS `details: String`,
                    coordinates AS `coordinates?: String`
             FROM hazards FORCE INDEX (hazards_by_extent)
             LEFT JOIN hazard_areas ON hazard_areas.hazard_key = hazards.hazard_key AND detail_level = ?
             WHERE south <= ? AND north >= ? AND west <= ? AND east >= ?
               AND (expires_at IS NULL OR expires_at > ?)",
            DetailLevel::for_box(bounding_box) as i8,
            bounding_box.north,
            bounding_box.south,
            longitude_range.end(),
            longitude_range.start(),
            now.as_millisecond()
        );
        rows.extend(query.fetch_all(&mut *connection).await?);
    }
    Ok(rows.into_iter().unique_by(|row| row.hazard_key).collect())
}

/// Several feeds can relay the hazard that has the public id `id`.
pub(super) async fn find_hazard_rows(
    pool: &MySqlPool,
    id: &str,
    now: Timestamp,
) -> sqlx::Result<Vec<HazardRow>> {
    sqlx::query_as!(
        HazardRow,
        "SELECT hazards.hazard_key, feed_id AS `feed_id: String`, details AS `details: String`,
                coordinates AS `coordinates?: String`
         FROM hazards
         LEFT JOIN hazard_areas ON hazard_areas.hazard_key = hazards.hazard_key AND detail_level = ?
         WHERE id_digest = ? AND (expires_at IS NULL OR expires_at > ?)",
        DetailLevel::Regional as i8,
        compute_digest(id.as_bytes()),
        now.as_millisecond()
    )
    .fetch_all(pool)
    .await
}

/// The unexpired hazards of a feed's CAP messages.
pub(super) async fn list_message_rows(
    connection: &mut MySqlConnection,
    feed_id: &str,
    message_keys: &[i64],
    now: Timestamp,
) -> sqlx::Result<Vec<HazardRow>> {
    sqlx::query_as!(
        HazardRow,
        "SELECT hazards.hazard_key, feed_id AS `feed_id: String`, details AS `details: String`,
                coordinates AS `coordinates?: String`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (message_key BIGINT PATH '$')) AS requested
         STRAIGHT_JOIN hazards ON feed_id = ? AND hazards.message_key = requested.message_key
         LEFT JOIN hazard_areas ON hazard_areas.hazard_key = hazards.hazard_key AND detail_level = ?
         WHERE expires_at > ?",
        Json(message_keys),
        feed_id,
        DetailLevel::Regional as i8,
        now.as_millisecond()
    )
    .fetch_all(connection)
    .await
}
