use itertools::Itertools;
use serde_json::json;

use super::*;
use crate::map_support::{get_tile, get_tile_url, get_value};

/// From 48.9 to 52.5° N and from 5.6 to 11.3° E. The shower's centre is at pixel (199, 181).
const SHOWER_TILE: &str = "6/33/21";

#[sqlx::test]
async fn draws_rain_in_the_legends_color(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    let tile = get_tile(&app, "radar", SHOWER_TILE).await;

    let layer = get_layer(&app, "radar", GRID_BOX).await;
    assert_eq!(
        layer["legend"]["stops"][3],
        json!({"value": 5.0, "color": "#3A43B5"})
    );
    assert_eq!(tile.get_color(199, 185), "#3A43B5E6");
}

#[sqlx::test]
async fn hatches_snow(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    let tile = get_tile(&app, "radar", SHOWER_TILE).await;

    let counts = (195..203)
        .map(|column| tile.get_color(column, 172))
        .counts();
    assert_eq!((counts["#9680C9E6"], counts.len()), (7, 2));
}

#[sqlx::test]
async fn shades_no_coverage_and_leaves_dry_areas_clear(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    let tile = get_tile(&app, "radar", SHOWER_TILE).await;

    let layer = get_layer(&app, "radar", GRID_BOX).await;
    assert_eq!(tile.get_color(199, 116), layer["legend"]["noCoverageColor"]);
    assert_eq!(tile.get_color(153, 215), "#00000000");
}

#[sqlx::test]
async fn value_is_null_without_coverage_and_zero_when_dry(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    assert_eq!(
        get_value(&app, "radar", 50.9, 10.0).await,
        json!({"value": null, "windDir": null, "isSnow": false})
    );
    assert_eq!(get_value(&app, "radar", 49.5, 9.0).await["value"], 0.0);
}

#[sqlx::test]
async fn shower_continues_across_the_antimeridian(pool: MySqlPool) {
    let app = TestApp::with_config(pool, GEOTIFF_FEED);
    write_geotiff_showers(&app, 178.0, &[0]);
    run_jobs(&app).await;

    let western_tile = get_tile(&app, "radar", "6/63/21").await;
    let eastern_tile = get_tile(&app, "radar", "6/0/21").await;

    assert_eq!(western_tile.get_color(255, 181), "#3A43B5E6");
    assert_eq!(eastern_tile.get_color(0, 181), "#3A43B5E6");
}

#[sqlx::test]
async fn tile_is_unchanged_after_a_new_frame(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;
    let url = get_tile_url(&app, "nowcast", SHOWER_TILE).await;
    let expected = app.server.get(&url).await;
    write_mrms_showers(&app, &[6]);
    app.set_time("2026-01-01T00:08:00Z");
    run_jobs(&app).await;

    let response = app.server.get(&url).await;

    response.assert_header("cache-control", "public, max-age=86400, immutable");
    assert_eq!(response.as_bytes(), expected.as_bytes());
}

#[sqlx::test]
async fn serves_tiles_without_the_database(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;
    app.state.pool.close().await;

    let response = app
        .server
        .get(&get_tile_url(&app, "radar", SHOWER_TILE).await)
        .await;

    response.assert_header("content-type", "image/png");
}

#[sqlx::test]
async fn unknown_frame_is_not_found(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;

    for frame_id in [
        "latest",
        "mrms.1.0",
        "mrms.1767225600.25",
        "opera.1767225600.0",
        "mrms.1767225600.0~mrms.1767225600.0",
    ] {
        app.server
            .get(&format!("/tiles/radar/{frame_id}/0/0/0"))
            .await
            .assert_status_not_found();
    }
}

#[sqlx::test]
async fn names_an_invalid_path_parameter(pool: MySqlPool) {
    let app = TestApp::new(pool);

    for (path, expected_detail) in [
        ("radar/a/40/0/0", "z must be at most 18, got 40"),
        (
            "radar/a/2/4/0",
            "x and y must be less than 4 at z 2, got x 4 and y 0",
        ),
        ("radar/a/2/0/-1", "`y` with value `-1`"),
        ("fog/a/0/0/0", "unknown variant `fog`"),
    ] {
        let response = app.server.get(&format!("/tiles/{path}")).await;

        response.assert_status_bad_request();
        response.assert_text_contains(expected_detail);
    }
}
