use sqlx::MySqlPool;

use super::cap_message::{LISBON, PORTO};
use super::feed_app::FeedApp;
use super::lightning::{LIGHTNING_FEED, create_strike_file};

const KM_PER_DEGREE_OF_LATITUDE: f64 = 111.2;

/// Sets the clock to `time_of_day` and reports a strike `distance_km` north of the position.
async fn publish_strike(
    app: &mut FeedApp,
    time_of_day: &str,
    (lat, lon): (f64, f64),
    distance_km: f64,
) {
    let time = format!("2026-01-01T{time_of_day}:00Z");
    app.set_time(&time);
    app.publish_file(create_strike_file(&[(
        &time,
        lat + distance_km / KM_PER_DEGREE_OF_LATITUDE,
        lon,
    )]))
    .await;
}

/// The notifications of a subscriber to 20 km around Lisbon, for strikes at these times and distances.
async fn receive_strikes(pool: MySqlPool, strikes: &[(&str, f64)]) -> Vec<String> {
    let mut app = FeedApp::new(pool, LIGHTNING_FEED);
    let token = app.create_subscriber(LISBON).await;
    let mut titles = Vec::new();
    for &(time_of_day, distance_km) in strikes {
        publish_strike(&mut app, time_of_day, LISBON, distance_km).await;
        titles.extend(app.receive_titles(&token).await);
    }
    titles
}

#[sqlx::test]
async fn notification_has_the_distance_of_the_strike(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, LIGHTNING_FEED);
    let token = app.create_subscriber(LISBON).await;
    publish_strike(&mut app, "00:00", LISBON, 12.0).await;

    let notifications = app.list_notifications(&token).await;

    let distance_km = notifications[0]["distanceKm"].as_f64();
    assert_eq!(distance_km.map(f64::round), Some(12.0));
}

#[sqlx::test]
async fn notifies_only_within_the_distance(pool: MySqlPool) {
    let titles = receive_strikes(pool, &[("00:00", 20.5), ("00:01", 19.0)]).await;

    assert_eq!(titles, ["Lightning about 19 km away"]);
}

#[sqlx::test]
async fn notifies_at_most_once_in_30_minutes(pool: MySqlPool) {
    let titles = receive_strikes(pool, &[("00:00", 15.0), ("00:29", 14.0), ("00:30", 13.0)]).await;

    assert_eq!(
        titles,
        ["Lightning about 15 km away", "Lightning about 13 km away"]
    );
}

#[sqlx::test]
async fn notifies_sooner_when_lightning_comes_much_closer(pool: MySqlPool) {
    let titles = receive_strikes(pool, &[("00:00", 18.0), ("00:05", 4.0), ("00:10", 1.5)]).await;

    assert_eq!(
        titles,
        ["Lightning about 18 km away", "Lightning about 4 km away"]
    );
}

#[sqlx::test]
async fn nearby_locations_share_a_cooldown_and_distant_ones_do_not(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, LIGHTNING_FEED);
    let token = app.create_subscriber(LISBON).await;
    app.subscribe_location(&token, "office", (LISBON.0 - 0.02, LISBON.1))
        .await;
    app.subscribe_location(&token, "family", PORTO).await;

    publish_strike(&mut app, "00:00", LISBON, 10.0).await;
    publish_strike(&mut app, "00:01", PORTO, 15.0).await;

    assert_eq!(
        app.receive_titles(&token).await,
        ["Lightning about 10 km away", "Lightning about 15 km away"]
    );
}

#[sqlx::test]
async fn old_strike_is_not_delivered_late(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, LIGHTNING_FEED);
    let token = app.create_subscriber(LISBON).await;
    publish_strike(&mut app, "00:00", LISBON, 10.0).await;

    app.set_time("2026-01-01T00:30:00Z");
    app.restart_jobs();
    app.poll_feeds().await;

    assert!(app.receive_titles(&token).await.is_empty());
}
