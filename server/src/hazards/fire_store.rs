//! Satellite fire detections. They are too many to send, so MySQL clusters them.

use sqlx::{MySqlConnection, MySqlPool, QueryBuilder};

use super::firms::FireDetection;
use super::{EventType, Hazard, HazardKind, Severity};
use crate::coordinates::BoundingBox;
use crate::database::{INSERT_BATCH_SIZE, decode_position, decode_timestamp};
use crate::feeds::ClusterGrid;

/// About one marker per fingertip on a phone's screen.
const MAX_CELLS_PER_SIDE: f64 = 24.0;
const MODERATE_POWER_MW: f64 = 100.0;

struct ClusterRow {
    lat: f64,
    lon: f64,
    detected_at: i64,
    power_mw: f64,
    detection_count: i64,
}

pub async fn replace_fire_detections(
    connection: &mut MySqlConnection,
    feed_id: &str,
    detections: &[FireDetection],
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM fire_detections WHERE feed_id = ?", feed_id)
        .execute(&mut *connection)
        .await?;
    for batch in detections.chunks(INSERT_BATCH_SIZE) {
        QueryBuilder::new(
            "INSERT INTO fire_detections (feed_id, lat, lon, detected_at, power_mw) ",
        )
        .push_values(batch, |mut row, detection| {
            row.push_bind(feed_id)
                .push_bind(detection.position.lat())
                .push_bind(detection.position.lon())
                .push_bind(detection.detected_at.as_millisecond())
                .push_bind(detection.power_mw);
        })
        .push(" ON DUPLICATE KEY UPDATE power_mw = GREATEST(power_mw, VALUES(power_mw))")
        .build()
        .persistent(false)
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

pub async fn list_fire_clusters(
    pool: &MySqlPool,
    feed_id: &str,
    bounding_box: BoundingBox,
) -> sqlx::Result<Vec<Hazard>> {
    let grid = ClusterGrid::new(bounding_box, MAX_CELLS_PER_SIDE);
    let mut rows = Vec::new();
    for longitude_range in bounding_box.longitude_ranges() {
        let query = sqlx::query_as!(
            ClusterRow,
            "SELECT ROUND(AVG(lat), 5) AS `lat!`, ROUND(AVG(lon), 5) AS `lon!`,
                    MAX(detected_at) AS `detected_at!`, MAX(power_mw) AS `power_mw!`,
                    COUNT(*) AS detection_count
             FROM fire_detections
             WHERE feed_id = ? AND lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?
             GROUP BY FLOOR(lat / ?), FLOOR(lon / ?)",
            feed_id,
            bounding_box.south,
            bounding_box.north,
            longitude_range.start(),
            longitude_range.end(),
            grid.cell_degrees,
            grid.cell_degrees
        );
        rows.extend(query.fetch_all(pool).await?);
    }
    rows.iter().map(|row| create_hazard(feed_id, row)).collect()
}

fn create_hazard(feed_id: &str, row: &ClusterRow) -> sqlx::Result<Hazard> {
    let position = decode_position(row.lat, row.lon)?;
    Ok(Hazard {
        id: format!("{feed_id},{},{},{}", row.detected_at, row.lat, row.lon),
        kind: HazardKind::Fire,
        event_type: EventType::Wildfire,
        title: match row.detection_count {
            1 => "Possible fire: heat seen by satellite".to_owned(),
            count => format!("Possible fires: {count} hot spots seen by satellite"),
        },
        severity: if row.power_mw >= MODERATE_POWER_MW {
            Severity::Moderate
        } else {
            Severity::Minor
        },
        start: decode_timestamp(row.detected_at)?,
        end: None,
        geometry: position.into(),
        marker: position,
        source: "NASA FIRMS".to_owned(),
        description: None,
        instruction: None,
        link: None,
        hazard_count: row.detection_count as usize,
        is_summary: false,
    })
}
