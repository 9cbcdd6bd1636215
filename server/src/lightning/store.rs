use std::ops::RangeInclusive;

use jiff::Timestamp;
use sqlx::{MySqlConnection, MySqlPool, QueryBuilder};

use super::Strike;
use super::duplicates::{MAX_TIME_DIFFERENCE, exclude_duplicates};
use crate::coordinates::BoundingBox;
use crate::database::{INSERT_BATCH_SIZE, decode_position, decode_timestamp};

struct StrikeRow {
    lat: f64,
    lon: f64,
    struck_at: i64,
}

fn decode_strike(row: StrikeRow) -> sqlx::Result<Strike> {
    Ok(Strike {
        time: decode_timestamp(row.struck_at)?,
        position: decode_position(row.lat, row.lon)?,
    })
}

/// Skips the strikes that any configured feed has stored. The transaction must hold the exclusive
/// outbox lock, so that two feeds cannot store the same flash concurrently.
pub async fn insert_strikes(
    connection: &mut MySqlConnection,
    feed_id: &str,
    strikes: &[Strike],
    configured_feed_ids: &[String],
) -> sqlx::Result<()> {
    let Some(earliest_time) = strikes.iter().map(|strike| strike.time).min() else {
        return Ok(());
    };
    let other_feed_strikes = sqlx::query_as!(
        StrikeRow,
        "SELECT lat, lon, struck_at FROM lightning_strikes FORCE INDEX (lightning_strikes_by_time)
         WHERE struck_at >= ? AND feed_id <> ? AND FIND_IN_SET(feed_id, ?) ORDER BY struck_at",
        (earliest_time - MAX_TIME_DIFFERENCE).as_millisecond(),
        feed_id,
        configured_feed_ids.join(",")
    )
    .try_map(decode_strike)
    .fetch_all(&mut *connection)
    .await?;
    for batch in exclude_duplicates(strikes, &other_feed_strikes).chunks(INSERT_BATCH_SIZE) {
        QueryBuilder::new("INSERT INTO lightning_strikes (feed_id, lat, lon, struck_at) ")
            .push_values(batch, |mut row, strike| {
                row.push_bind(feed_id)
                    .push_bind(strike.position.lat())
                    .push_bind(strike.position.lon())
                    .push_bind(strike.time.as_millisecond());
            })
            .push(" ON DUPLICATE KEY UPDATE struck_at = struck_at")
            .build()
            .persistent(false)
            .execute(&mut *connection)
            .await?;
    }
    Ok(())
}

pub async fn list_strikes_in_box(
    pool: &MySqlPool,
    feed_id: &str,
    bounding_box: BoundingBox,
    period: RangeInclusive<Timestamp>,
) -> sqlx::Result<Vec<Strike>> {
    let mut strikes = Vec::new();
    for longitude_range in bounding_box.longitude_ranges() {
        let query = sqlx::query_as!(
            StrikeRow,
            "SELECT lat, lon, struck_at FROM lightning_strikes FORCE INDEX (PRIMARY)
             WHERE feed_id = ? AND lat BETWEEN ? AND ? AND lon BETWEEN ? AND ? AND struck_at BETWEEN ? AND ?",
            feed_id,
            bounding_box.south,
            bounding_box.north,
            longitude_range.start(),
            longitude_range.end(),
            period.start().as_millisecond(),
            period.end().as_millisecond()
        );
        strikes.extend(query.try_map(decode_strike).fetch_all(pool).await?);
    }
    Ok(strikes)
}
