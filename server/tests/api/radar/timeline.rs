use super::*;
use crate::map_support::{WORLD_BOX, get_value};

/// The GeoTIFF feed is slower, and its grid starts at `geotiff_west`.
async fn create_app_with_two_feeds(pool: MySqlPool, geotiff_west: f64) -> TestApp {
    let app = TestApp::with_config(pool, &[MRMS_FEED, GEOTIFF_FEED].concat());
    write_mrms_showers(&app, &[-10, -8, -6, -4, -2]);
    write_geotiff_showers(&app, geotiff_west, &[-30, -15]);
    assert!(run_jobs(&app).await.is_empty());
    app
}

#[sqlx::test]
async fn nowcast_frames_continue_the_radar_frames(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    assert_eq!(list_frame_minutes(&app, "radar", GRID_BOX).await, [-10, 0]);
    assert_eq!(
        list_frame_minutes(&app, "nowcast", GRID_BOX).await,
        [10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110, 120]
    );
}

#[sqlx::test]
async fn is_available_only_in_a_box_with_coverage(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    for (bbox, is_available) in [
        ("12,49,12.1,49.1", true),
        ("9,50.85,11,51", false),
        ("170,0,-170,60", false),
    ] {
        assert_eq!(
            get_layer(&app, "radar", bbox).await["isAvailable"],
            is_available,
            "{bbox}"
        );
    }
}

#[sqlx::test]
async fn feeds_in_the_box_decide_the_times(pool: MySqlPool) {
    let app = create_app_with_two_feeds(pool, 20.0).await;

    assert_eq!(
        list_frame_minutes(&app, "radar", "20,49,25,51").await,
        [-30, -15]
    );
    assert_eq!(
        list_frame_minutes(&app, "radar", "8,49,25,51").await,
        [-30, -15, -10, -2]
    );
}

#[sqlx::test]
async fn credits_the_feeds_in_the_box(pool: MySqlPool) {
    let app = create_app_with_two_feeds(pool, 20.0).await;

    assert_eq!(
        get_layer(&app, "radar", GRID_BOX).await["attribution"],
        "MRMS"
    );
    assert_eq!(
        get_layer(&app, "radar", WORLD_BOX).await["attribution"],
        "MRMS, OPERA"
    );
}

#[sqlx::test]
async fn one_frame_shows_every_feed(pool: MySqlPool) {
    let app = create_app_with_two_feeds(pool, 20.0).await;

    assert_eq!(get_value(&app, "radar", 50.0, 12.0).await["value"], 0.0);
    assert_eq!(get_value(&app, "radar", 50.0, 21.75).await["value"], 8.0);
}

#[sqlx::test]
async fn first_feed_applies_where_two_overlap(pool: MySqlPool) {
    let app = create_app_with_two_feeds(pool, 10.0).await;

    assert_eq!(get_value(&app, "radar", 50.0, 11.75).await["value"], 0.0);
}
