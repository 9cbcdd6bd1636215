//! Storms, floods and fires as a GDACS feed, and earthquakes as a USGS feed.

use jiff::Timestamp;
use rand::RngExt;
use serde_json::{Value, json};

use super::lattice::{Cell, Sample, SampleKind};

/// The kind, its GDACS event type and its title.
const GDACS_EVENTS: [(SampleKind, &str, &str); 3] = [
    (SampleKind::Storm, "TC", "Sample storm"),
    (SampleKind::Flood, "FL", "Sample flood"),
    (SampleKind::Fire, "WF", "Sample wildfire"),
];

pub fn create_gdacs_feed(cells: &[Cell], hour_start: Timestamp) -> String {
    let items: String = cells
        .iter()
        .flat_map(|cell| {
            GDACS_EVENTS.map(|(kind, event_type, title)| {
                create_gdacs_item(cell.find_sample(kind, hour_start), event_type, title)
            })
        })
        .collect();
    format!(
        "<rss xmlns:gdacs='http://www.gdacs.org' xmlns:georss='http://www.georss.org/georss'>\
         <channel>{items}</channel></rss>"
    )
}

fn create_gdacs_item(mut sample: Sample, event_type: &str, title: &str) -> String {
    let alert_level = match sample.generator.random_range(0..100) {
        0..94 => "Green",
        94..99 => "Orange",
        _ => "Red",
    };
    format!(
        "<item><guid>{}</guid><title>{title}</title>\
         <description>This is a generated sample, not a real event.</description>\
         <georss:point>{} {}</georss:point><gdacs:fromdate>{}</gdacs:fromdate>\
         <gdacs:eventtype>{event_type}</gdacs:eventtype>\
         <gdacs:alertlevel>{alert_level}</gdacs:alertlevel></item>",
        sample.id,
        sample.position.lat(),
        sample.position.lon(),
        sample.created_at.strftime("%a, %d %b %Y %T GMT")
    )
}

pub fn create_usgs_feed(cells: &[Cell], hour_start: Timestamp) -> String {
    let features: Value = cells
        .iter()
        .map(|cell| create_earthquake(cell.find_sample(SampleKind::Earthquake, hour_start)))
        .collect();
    json!({"type": "FeatureCollection", "features": features}).to_string()
}

fn create_earthquake(mut sample: Sample) -> Value {
    // The power makes strong earthquakes rare.
    let magnitude = (25.0 + 40.0 * sample.generator.random::<f64>().powi(3)).round() / 10.0;
    json!({
        "type": "Feature",
        "id": sample.id,
        "geometry": {"type": "Point", "coordinates": [sample.position.lon(), sample.position.lat()]},
        "properties": {
            "type": "earthquake",
            "title": format!("Sample earthquake, magnitude {magnitude:.1}"),
            "time": sample.created_at.as_millisecond(),
            "mag": magnitude,
        },
    })
}
