//! Official alerts as CAP messages. Each warns of what the sample weather is doing there.

use std::f64::consts::TAU;

use jiff::{SignedDuration, Timestamp};
use rand::RngExt;

use super::lattice::{Cell, LIFETIME_HOURS, Sample, SampleKind, create_position};
use crate::sample_weather::{SampleWeather, compute_sample_weather};

const VERTEX_COUNT: u32 = 9;
/// Keeps an outline near a pole from wrapping around it.
const MAX_LONGITUDE_STRETCH: f64 = 20.0;

pub fn create_cap_message(cell: &Cell, hour_start: Timestamp) -> String {
    let mut sample = cell.find_sample(SampleKind::Alert, hour_start);
    let polygon = create_polygon(&mut sample);
    let severity = match sample.generator.random_range(0..100) {
        0..55 => "Minor",
        55..92 => "Moderate",
        92..99 => "Severe",
        _ => "Extreme",
    };
    let (identifier, sent) = (sample.id, sample.created_at);
    let onset = sent + SignedDuration::from_hours(sample.generator.random_range(0..=3));
    let expires = sent + SignedDuration::from_hours(LIFETIME_HOURS);
    let (event, instruction) = select_event(&compute_sample_weather(
        sample.position.lat(),
        sample.position.lon(),
        sent + SignedDuration::from_hours(LIFETIME_HOURS / 2),
    ));
    format!(
        "<alert xmlns='urn:oasis:names:tc:emergency:cap:1.2'>
           <identifier>{identifier}</identifier><sender>sample</sender><sent>{sent}</sent>
           <status>Actual</status><msgType>Alert</msgType><scope>Public</scope>
           <info>
             <category>Met</category><event>{event}</event><urgency>Expected</urgency>
             <severity>{severity}</severity><certainty>Likely</certainty>
             <onset>{onset}</onset><expires>{expires}</expires>
             <senderName>Sample weather</senderName><headline>Sample {event} warning</headline>
             <description>This is a generated sample, not a real {event} warning.</description>
             <instruction>{instruction}</instruction>
             <area><areaDesc>Sample area</areaDesc><polygon>{polygon}</polygon></area>
           </info>
         </alert>"
    )
}

/// Returns the event's name and its instruction.
fn select_event(weather: &SampleWeather) -> (&'static str, &'static str) {
    let is_wet = weather.precipitation_mm_per_hour >= 0.5;
    match weather.temperature_c {
        _ if weather.is_thunderstorm() => ("thunderstorm", "Stay indoors while you hear thunder."),
        ..1.0 if is_wet => ("snow", "Allow extra time for travel."),
        _ if is_wet => ("rain", "Keep away from streams and low roads."),
        ..0.0 => ("cold", "Dress in layers and watch for ice."),
        29.0.. => ("heat", "Drink water and rest in the shade."),
        _ => ("wind", "Secure loose objects outdoors."),
    }
}

/// An irregular outline with a radius of about 130 km, which covers a third of its cell.
fn create_polygon(sample: &mut Sample) -> String {
    let (lat, lon) = (sample.position.lat(), sample.position.lon());
    let stretch = lat.to_radians().cos().recip().min(MAX_LONGITUDE_STRETCH);
    let vertices: Vec<String> = (0..VERTEX_COUNT)
        .map(|index| {
            let (sine, cosine) = (TAU * f64::from(index) / f64::from(VERTEX_COUNT)).sin_cos();
            let radius_degrees = sample.generator.random_range(0.9..1.5);
            let vertex = create_position(
                lat + radius_degrees * sine,
                lon + radius_degrees * cosine * stretch,
            );
            format!("{},{}", vertex.lat(), vertex.lon())
        })
        .collect();
    format!("{} {}", vertices.join(" "), vertices[0])
}
