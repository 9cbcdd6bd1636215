use axum_test::TestServer;
use clearspell_grib_writer::parameters::TEMPERATURE;
use clearspell_server::config::Config;
use clearspell_server::http::create_router;
use clearspell_server::jobs::{JobRunner, create_jobs};
use clearspell_server::state::AppState;
use wiremock::matchers::{any, header_exists, path, query_param};
use wiremock::{Match, Mock, MockServer, ResponseTemplate};

use super::*;
use crate::map_support::{PROVIDER, encode_run, get_tile_url, get_value};

async fn mount_response(
    server: &MockServer,
    matcher: impl Match + 'static,
    response: ResponseTemplate,
) {
    Mock::given(matcher)
        .respond_with(response)
        .mount(server)
        .await;
}

fn create_listing(keys: &[&str]) -> ResponseTemplate {
    let contents: String = keys
        .iter()
        .map(|key| format!("<Contents><Key>{key}</Key></Contents>"))
        .collect();
    ResponseTemplate::new(200)
        .set_body_string(format!("<ListBucketResult>{contents}</ListBucketResult>"))
}

fn create_app_with_url(pool: MySqlPool, server: &MockServer, more_keys: &str) -> TestApp {
    let url = server.uri();
    TestApp::with_config(
        pool,
        &format!("[[radar_feeds]]\nid = 'mrms'\nformat = 'mrms'\nurl = '{url}'\n{more_keys}"),
    )
}

async fn get_last_error(app: &TestApp) -> Value {
    app.server.get("/health").await.json::<Value>()["sources"][0]["lastError"].take()
}

#[sqlx::test]
async fn reads_a_bucket_across_midnight(pool: MySqlPool) {
    let server = MockServer::start().await;
    for (prefix, minute) in [("20251231/", -10), ("20260101/", 0)] {
        let key = format!("{prefix}{}.gz", get_time(minute).strftime("%Y%m%d-%H%M%S"));
        mount_response(
            &server,
            query_param("prefix", prefix),
            create_listing(&[&key, &format!("{key}.md5")]),
        )
        .await;
        mount_response(
            &server,
            path(key),
            ResponseTemplate::new(200).set_body_bytes(encode_mrms_shower(minute)),
        )
        .await;
    }
    let app = create_app_with_url(
        pool,
        &server,
        "key_prefixes = ['%Y%m%d/']\nkey_suffix = '.gz'",
    );

    assert!(run_jobs(&app).await.is_empty());

    assert_eq!(list_frame_minutes(&app, "radar", GRID_BOX).await, [-10, 0]);
}

#[sqlx::test]
async fn polls_one_url_with_conditional_requests(pool: MySqlPool) {
    let server = MockServer::start().await;
    Mock::given(header_exists("if-none-match"))
        .respond_with(ResponseTemplate::new(304))
        .expect(1)
        .mount(&server)
        .await;
    let file = ResponseTemplate::new(200)
        .insert_header("etag", "\"1\"")
        .set_body_bytes(encode_mrms_shower(0));
    mount_response(&server, any(), file).await;
    let app = create_app_with_url(pool, &server, "");
    let mut runner = JobRunner::new(&app.state, create_jobs(&app.state));

    runner.run_all_once().await;

    assert!(runner.run_all_once().await.is_empty());
    assert_eq!(list_frame_minutes(&app, "radar", GRID_BOX).await, [0]);
}

#[sqlx::test]
async fn reports_a_corrupt_file_and_ingests_the_others(pool: MySqlPool) {
    let app = TestApp::with_config(pool, MRMS_FEED);
    write_mrms_showers(&app, &[-10, 0]);
    write_file(&app, "mrms/cut.grib2.gz", &encode_mrms_shower(-20)[..200]);

    run_jobs(&app).await;

    assert!(
        get_last_error(&app)
            .await
            .as_str()
            .unwrap()
            .starts_with("cannot decode cut.grib2.gz")
    );
    assert_eq!(list_frame_minutes(&app, "radar", GRID_BOX).await, [-10, 0]);
}

#[sqlx::test]
async fn reports_a_feed_that_has_stopped(pool: MySqlPool) {
    let app = TestApp::with_config(pool, MRMS_FEED);
    write_mrms_showers(&app, &[-40]);

    run_jobs(&app).await;

    assert_eq!(
        get_last_error(&app).await,
        "the feed has no frame from the last 30 minutes"
    );
}

#[sqlx::test]
async fn lists_only_the_last_two_hours(pool: MySqlPool) {
    let app = TestApp::with_config(pool, MRMS_FEED);
    write_mrms_showers(&app, &[-130, -120, 0, 10]);

    run_jobs(&app).await;

    assert_eq!(list_frame_minutes(&app, "radar", GRID_BOX).await, [-120, 0]);
}

#[sqlx::test]
async fn deletes_expired_frames(pool: MySqlPool) {
    let app = create_app_with_shower(pool).await;
    let urls = [
        get_tile_url(&app, "radar", "0/0/0").await,
        get_tile_url(&app, "nowcast", "0/0/0").await,
    ];
    app.set_time("2026-01-01T02:31:00Z");

    run_jobs(&app).await;

    for url in urls {
        app.server.get(&url).await.assert_status_not_found();
    }
}

#[sqlx::test]
async fn waits_for_the_flags_of_the_newest_frame(pool: MySqlPool) {
    let app = TestApp::with_config(pool, MRMS_FEED);
    write_mrms_showers(&app, &[-2, 0]);
    write_mrms_flags(&app, -2);

    run_jobs(&app).await;

    assert_eq!(list_frame_minutes(&app, "radar", GRID_BOX).await, [-2]);
}

#[sqlx::test]
async fn configured_encoding_replaces_the_files_own(pool: MySqlPool) {
    let app = TestApp::with_config(
        pool,
        &format!("{GEOTIFF_FEED}encoding = {{ quantity = 'rate', gain = 0.5 }}"),
    );
    write_geotiff_showers(&app, 8.0, &[0]);

    run_jobs(&app).await;

    assert_eq!(get_value(&app, "radar", 50.0, 10.0).await["value"], 4.0);
}

#[sqlx::test]
async fn replica_serves_what_another_process_ingested(pool: MySqlPool) {
    let app = TestApp::with_config(pool.clone(), MRMS_FEED);
    let config = Config::from_toml(
        &format!("data_directory = '.'\n{MRMS_FEED}"),
        &app.state.config.data_directory,
    )
    .unwrap();
    let replica = TestServer::new(create_router(
        AppState::new(config, pool, app.state.clock.clone()).unwrap(),
    ));
    write_mrms_showers(&app, &[-10, 0]);

    run_jobs(&app).await;

    replica
        .get("/nowcast?lat=50&lon=11")
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn feed_without_flags_has_snow_where_the_model_is_cold(pool: MySqlPool) {
    let app = TestApp::with_config(pool, &[PROVIDER, GEOTIFF_FEED].concat());
    write_file(
        &app,
        "gfs.grib2",
        &encode_run(&[(TEMPERATURE, |lat, _| 274.15 + 4.0 * (50.0 - lat))]),
    );
    write_geotiff_showers(&app, 8.0, &[0]);

    run_jobs(&app).await;

    assert_eq!(get_value(&app, "radar", 50.1, 10.0).await["isSnow"], true);
    assert_eq!(get_value(&app, "radar", 49.9, 10.0).await["isSnow"], false);
}
