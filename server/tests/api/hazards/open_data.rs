//! The shipped configuration against the producers' documented feeds. No job runs, so nothing is
//! requested, and every feed is stale.

use std::path::Path;

use axum_test::TestServer;
use clearspell_server::clock::Clock;
use clearspell_server::config::Config;
use clearspell_server::hazards::HazardFormat;
use clearspell_server::http::create_router;
use clearspell_server::sources::SourceLocation;
use clearspell_server::state::AppState;
use flate2::read::GzDecoder;
use itertools::Itertools;
use serde::Deserialize;
use serde_json::Value;
use sqlx::MySqlPool;

#[derive(Deserialize)]
struct Town {
    lat: f64,
    lon: f64,
    country: String,
}

fn load_config() -> Config {
    Config::from_toml(
        include_str!("../../../config/open-data.toml"),
        Path::new("."),
    )
    .unwrap()
}

fn get_url(location: &SourceLocation) -> &str {
    match location {
        SourceLocation::Url(url) => url.as_str(),
        SourceLocation::Path(path) => panic!("expected a url, got path {path:?}"),
    }
}

fn create_server(pool: MySqlPool) -> TestServer {
    TestServer::new(create_router(
        AppState::new(load_config(), pool, Clock::system()).unwrap(),
    ))
}

/// Whether the position has an alert feed, and whether it has a lightning feed.
async fn get_coverage(server: &TestServer, lat: f64, lon: f64) -> (bool, bool) {
    let query = format!("bbox={lon},{lat},{lon},{lat}");
    let hazards: Value = server
        .get(&format!("/hazards?{query}"))
        .expect_success()
        .await
        .json();
    let lightning: Value = server
        .get(&format!("/lightning?{query}"))
        .expect_success()
        .await
        .json();
    (
        hazards["coverage"]["alert"]["status"] != "none",
        lightning["coverage"]["status"] != "none",
    )
}

#[test]
fn hazard_feeds_have_the_documented_addresses_and_intervals() {
    let config = load_config();

    for (id, expected_minutes, expected_url) in [
        ("nws", 1, "https://api.weather.gov/alerts/active.atom"),
        ("canada", 2, "https://rss.alertready.ca/"),
        (
            "meteoalarm-portugal",
            5,
            "https://feeds.meteoalarm.org/feeds/meteoalarm-legacy-atom-portugal",
        ),
        ("gdacs", 15, "https://www.gdacs.org/xml/rss.xml"),
        (
            "usgs",
            2,
            "https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary/all_day.geojson",
        ),
        (
            "firms",
            60,
            "https://firms.modaps.eosdis.nasa.gov/data/active_fire/noaa-20-viirs-c2/csv/J1_VIIRS_C2_Global_24h.csv",
        ),
    ] {
        let feed = config
            .hazard_feeds
            .iter()
            .find(|feed| feed.id.as_str() == id)
            .unwrap();
        assert_eq!(
            (feed.interval().as_secs() / 60, get_url(&feed.location)),
            (expected_minutes, expected_url)
        );
    }
}

#[test]
fn lightning_feeds_have_the_documented_formats_and_addresses() {
    let feeds = load_config().lightning_feeds;

    let descriptions = feeds.iter().map(|feed| {
        format!(
            "{:?} {}",
            feed.format,
            get_url(&feed.location).split('?').next().unwrap()
        )
    });

    assert_eq!(
        descriptions.collect_vec(),
        [
            "Glm https://noaa-goes19.s3.amazonaws.com/",
            "Glm https://noaa-goes18.s3.amazonaws.com/",
            "Fmi https://opendata.fmi.fi/wfs",
            "Geojson https://opendataapi.dmi.dk/v2/lightningdata/collections/observation/items",
        ]
    );
}

#[test]
fn only_nws_requests_zones_and_only_canada_keeps_unlisted_alerts() {
    for feed in load_config().hazard_feeds {
        if let HazardFormat::Cap(options) = feed.format {
            let id = feed.id.as_str();
            assert_eq!(
                options.nws_zones_url.map(String::from).as_deref(),
                (id == "nws").then_some("https://api.weather.gov/zones")
            );
            assert_eq!(options.keep_unlisted, id == "canada");
        }
    }
}

#[test]
fn boundary_files_have_the_regions_that_meteoalarm_names() {
    let files = load_config().boundary_files;

    let file_names = files
        .iter()
        .filter_map(|file| get_url(&file.location).rsplit('/').next());

    assert_eq!(
        file_names.collect_vec(),
        [
            "MeteoAlarm_Geocodes_2026_11_13.json",
            "MeteoAlarm_Geocodes_2026_07_31.json",
            "NUTS_RG_01M_2013_4326_LEVL_3.geojson",
            "NUTS_RG_01M_2013_4326_LEVL_2.geojson",
        ]
    );
}

#[sqlx::test]
async fn towns_have_the_coverage_of_their_region(pool: MySqlPool) {
    let server = create_server(pool);

    for (name, lat, lon, expected) in [
        ("Denver", 39.74, -104.98, (true, true)),
        ("Honolulu", 21.31, -157.86, (true, true)),
        ("San Juan", 18.47, -66.11, (true, true)),
        ("Anchorage", 61.22, -149.9, (true, false)),
        ("Iqaluit", 63.75, -68.52, (true, false)),
        ("Monterrey", 25.68, -100.32, (false, true)),
        ("Buenos Aires", -34.61, -58.38, (false, true)),
        ("Helsinki", 60.17, 24.94, (true, true)),
        ("Funchal", 32.67, -16.93, (true, false)),
        ("Tunis", 36.82, 10.17, (false, false)),
        ("Nuuk", 64.18, -51.72, (false, false)),
        ("Tokyo", 35.69, 139.69, (false, false)),
    ] {
        assert_eq!(get_coverage(&server, lat, lon).await, expected, "{name}");
    }
}

/// A misspelled country or a misplaced box would leave a whole country without coverage.
#[sqlx::test]
async fn every_listed_country_has_alert_coverage_in_its_largest_town(pool: MySqlPool) {
    let server = create_server(pool);
    let gazetteer = GzDecoder::new(&include_bytes!("../../../assets/gazetteer.tsv.gz")[..]);
    let reader = csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .quoting(false)
        .from_reader(gazetteer);
    let towns: Vec<Town> = reader.into_deserialize().try_collect().unwrap();

    for country in load_config()
        .hazard_feeds
        .into_iter()
        .flat_map(|feed| feed.countries)
    {
        let town = towns
            .iter()
            .find(|town| town.country == country)
            .expect(&country);
        let (has_alert_feed, _) = get_coverage(&server, town.lat, town.lon).await;
        assert!(has_alert_feed, "{country}");
    }
}
