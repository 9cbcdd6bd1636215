use clearspell_server::hazards::Severity;
use clearspell_server::hazards::cap::{CapDocument, parse_cap_document};
use sqlx::MySqlPool;

use super::{FeedApp, create_app, parse_cap_sample, read_sample};
use crate::support::get_sample_path;

/// Ingests the message with the sample boundary file.
async fn ingest_sample(pool: MySqlPool, file_name: &str) -> FeedApp {
    let boundary_path = get_sample_path("hazards/geocode-boundaries.geojson");
    let mut app = create_app(
        pool,
        "cap",
        &format!("[[boundary_files]]\npath = {boundary_path:?}"),
    );
    app.publish_cap_sample(file_name).await;
    app
}

#[sqlx::test]
async fn nws_geocodes_resolve_with_the_boundary_file(pool: MySqlPool) {
    let app = ingest_sample(pool, "cap11-nws-geocode-only.xml").await;

    assert_eq!(
        app.list_summaries().await,
        [["severe", "2021-12-27T16:08:00Z", "2021-12-28T00:00:00Z"]]
    );
    assert!(app.is_covered((47.78, -90.33)).await);
}

#[sqlx::test]
async fn nws_geocodes_are_unresolved_without_the_boundary_file(pool: MySqlPool) {
    let mut app = create_app(pool, "cap", "");

    app.publish_cap_sample("cap11-nws-geocode-only.xml").await;

    assert!(!app.is_covered((47.78, -90.33)).await);
    assert_eq!(app.get_alert_coverage((47.78, -90.33)).await, "incomplete");
}

#[sqlx::test]
async fn nws_event_ends_after_its_message_expires(pool: MySqlPool) {
    let app = ingest_sample(pool, "cap-nws-event-ending-time.xml").await;

    app.set_time("2025-03-07T23:59:00Z");

    assert_eq!(
        app.list_summaries().await,
        [["severe", "2025-03-07T12:00:00Z", "2025-03-08T00:00:00Z"]]
    );
    assert!(app.is_covered((55.357, -132.556)).await);
}

#[test]
fn tsunami_advisory_is_moderate() {
    let CapDocument::Message(message) = parse_cap_sample("cap-ntwc-1-alert.xml") else {
        panic!("expected a message");
    };

    let alert = &message.alerts[0];
    assert_eq!(
        (alert.severity, alert.end, &*alert.areas[0].geocodes[0].code),
        (
            Severity::Moderate,
            "2025-09-18T21:37:03Z".parse().ok(),
            "AKZ791"
        )
    );
}

#[sqlx::test]
async fn code_that_the_boundary_file_lacks_is_unresolved(pool: MySqlPool) {
    let app = ingest_sample(pool, "cap-ntwc-1-alert.xml").await;

    assert_eq!(app.get_alert_coverage((52.7, 174.1)).await, "incomplete");
}

#[sqlx::test]
async fn dwd_warning_excludes_its_holes(pool: MySqlPool) {
    let app = ingest_sample(pool, "cap-dwd-exclude-polygon.xml").await;

    assert_eq!(
        app.list_summaries().await,
        [["moderate", "2023-06-23T09:56:00Z", "2023-06-23T12:00:00Z"]]
    );
    assert!(app.is_covered((51.68, 9.837)).await);
    assert!(!app.is_covered((51.698, 10.427)).await);
}

#[sqlx::test]
async fn meteoalarm_geocode_covers_crete_but_not_athens(pool: MySqlPool) {
    let app = ingest_sample(pool, "cap-meteoalarm-greece-geocode-only.xml").await;

    assert_eq!(
        app.list_summaries().await,
        [["extreme", "2026-11-29T21:59:00Z", "2026-11-30T22:00:00Z"]]
    );
    assert_eq!(
        app.list_alert_titles((35.2, 24.9)).await,
        ["Red Wind warning for Kriti"]
    );
    assert!(!app.is_covered((37.98, 23.73)).await);
}

#[sqlx::test]
async fn info_outside_the_namespace_is_read_in_both_languages(pool: MySqlPool) {
    let app = ingest_sample(pool, "cap-meteoalarm-slovenia-flood.xml").await;

    assert_eq!(
        app.list_summaries().await,
        [["moderate", "2026-11-29T05:00:01Z", "2026-11-29T14:00:00Z"]]
    );
    for (language, expected_title) in [
        (
            "sl",
            "Zmerna poplava (Stopnja 2/4) - Slovenija / Kraška Ljubljanica",
        ),
        (
            "en-GB",
            "Moderate flood (Stopnja 2/4) - Slovenia / Kraška Ljubljanica",
        ),
    ] {
        let path = format!("/hazards?bbox=14.314,45.81,14.314,45.81&language={language}");
        assert_eq!(
            app.get_json(&path).await["hazards"][0]["title"],
            expected_title
        );
    }
}

#[sqlx::test]
async fn circle_in_two_infos_is_one_hazard_of_25_km(pool: MySqlPool) {
    let app = ingest_sample(pool, "cap-nsw-circle.xml").await;
    let move_north = |distance_km: f64| (-35.3888 + distance_km / 111.2, 147.0598);

    assert_eq!(
        app.list_summaries().await,
        [["minor", "2011-10-05T13:04:00Z", "2011-10-06T13:04:00Z"]]
    );
    assert!(app.is_covered(move_north(24.9)).await);
    assert!(!app.is_covered(move_north(25.1)).await);
}

#[sqlx::test]
async fn thai_warning_without_onset_starts_when_effective(pool: MySqlPool) {
    let app = ingest_sample(pool, "cap-thailand-rain.xml").await;

    assert_eq!(
        app.list_summaries().await,
        [["severe", "2026-10-12T11:00:00Z", "2026-10-12T23:00:00Z"]]
    );
    assert!(app.is_covered((12.215, 99.631)).await);
}

#[sqlx::test]
async fn tests_green_levels_and_all_clears_are_no_hazards(pool: MySqlPool) {
    for file_name in [
        "cap-ipaws-cancel.xml",
        "cap-macao-self-reference.xml",
        "cap-meteoalarm-france-all-clear.xml",
        "cap-meteoalarm-serbia-green.xml",
        "cap-ntwc-3-ended.xml",
        "cap-pagasa-status-test.xml",
    ] {
        let app = ingest_sample(pool.clone(), file_name).await;

        assert!(app.list_all_hazards().await.is_empty(), "{file_name}");
        assert_eq!(
            app.get_alert_coverage((0.0, 0.0)).await,
            "current",
            "{file_name}"
        );
    }
}

#[sqlx::test]
async fn exercise_is_no_hazard(pool: MySqlPool) {
    let mut app = create_app(pool, "cap", "");

    app.publish_file(read_sample("cap-thailand-rain.xml").replace("Actual", "Exercise"))
        .await;

    assert!(app.list_all_hazards().await.is_empty());
}

#[test]
fn polygon_with_tabs_has_63_vertices() {
    let text = read_sample("cap-macao-self-reference.xml")
        .replace(">AllClear<", ">Monitor<")
        .replace(">Past<", ">Expected<");

    let Ok(CapDocument::Message(message)) = parse_cap_document(text.as_bytes()) else {
        panic!("expected a message");
    };

    assert_eq!(message.alerts[0].areas[0].rings[0].len(), 63);
}
