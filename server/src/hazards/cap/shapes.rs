//! The `area` element: polygons, circles and geocodes.

use itertools::Itertools;
use roxmltree::Node;
use serde::Serialize;

use crate::coordinates::Position;
use crate::feeds::xml::{find_child_text, find_child_texts, find_children};
use crate::hazards::area::create_circle_ring;
use crate::hazards::boundaries::{Boundaries, Geocode};
use crate::hazards::{Area, EventType};

/// DWD's geocode whose value is a hole, in the syntax of a polygon.
const HOLE_SCHEME: &str = "EXCLUDE_POLYGON";
/// NWS sends these county codes beside the codes of its smaller zones.
const COARSE_SCHEMES: [&str; 2] = ["SAME", "FIPS6"];
const MAX_CIRCLE_RADIUS_KM: f64 = 5000.0;

#[derive(Debug, Default, PartialEq, Serialize)]
pub struct CapArea {
    pub rings: Vec<Vec<Position>>,
    holes: Vec<Vec<Position>>,
    /// The centre of a circle of radius 0.
    pub point: Option<Position>,
    /// Empty if shapes describe the area.
    pub geocodes: Vec<Geocode>,
    has_invalid_shape: bool,
}

impl CapArea {
    /// The number of parts whose outline is unknown.
    pub fn count_unresolved_parts(&self, boundaries: &Boundaries) -> usize {
        if self.geocodes.is_empty() {
            let has_shape = !self.rings.is_empty() || self.point.is_some();
            return usize::from(self.has_invalid_shape || !has_shape);
        }
        self.select_geocodes(boundaries)
            .map_or(self.geocodes.len(), |geocodes| {
                count_missing(&geocodes, boundaries)
            })
    }

    pub fn to_area(&self, boundaries: &Boundaries) -> Area {
        let geocodes = self.select_geocodes(boundaries).unwrap_or_default();
        let zones = geocodes
            .into_iter()
            .filter_map(|geocode| geocode.find_area(boundaries));
        Area::from_union(zones.chain([Area::from_rings(&self.rings, &self.holes)]))
    }

    /// Each scheme describes the whole area, so only the one that resolves best is used.
    fn select_geocodes(&self, boundaries: &Boundaries) -> Option<Vec<&Geocode>> {
        self.geocodes
            .iter()
            .into_group_map_by(|geocode| geocode.scheme.as_str())
            .into_iter()
            .filter(|(_, geocodes)| count_missing(geocodes, boundaries) < geocodes.len())
            .min_by_key(|(scheme, geocodes)| {
                (
                    count_missing(geocodes, boundaries),
                    COARSE_SCHEMES.contains(scheme),
                    *scheme,
                )
            })
            .map(|(_, geocodes)| geocodes)
    }
}

fn count_missing(geocodes: &[&Geocode], boundaries: &Boundaries) -> usize {
    geocodes
        .iter()
        .filter(|geocode| !boundaries.contains_key(geocode))
        .count()
}

/// Returns at least one area, so that an `info` without any counts as unresolved.
pub fn parse_areas(info: Node, event_type: EventType) -> Vec<CapArea> {
    let mut areas: Vec<CapArea> = find_children(info, "area")
        .map(|element| parse_area(element, event_type))
        .collect();
    if areas.iter().any(|area| !area.rings.is_empty()) {
        // The geocodes then name the zones that the shapes touch, which are larger than the shapes.
        for area in areas.iter_mut().filter(|area| !area.has_invalid_shape) {
            area.geocodes.clear();
        }
        areas.retain(|area| *area != CapArea::default());
    }
    if areas.is_empty() {
        areas.push(CapArea::default());
    }
    areas
}

fn parse_area(element: Node, event_type: EventType) -> CapArea {
    let mut area = CapArea::default();
    for text in find_child_texts(element, "polygon") {
        match parse_ring(&text) {
            Some(ring) => area.rings.push(ring),
            None => area.has_invalid_shape = true,
        }
    }
    for text in find_child_texts(element, "circle") {
        match parse_circle(&text) {
            Some((center, 0.0)) => area.point = Some(center),
            Some((center, radius_km @ 0.0..MAX_CIRCLE_RADIUS_KM)) => {
                area.rings.push(create_circle_ring(center, radius_km))
            }
            _ => area.has_invalid_shape = true,
        }
    }
    for (scheme, code) in list_named_values(element, "geocode") {
        if scheme == HOLE_SCHEME {
            area.holes.extend(parse_ring(&code));
        } else {
            area.geocodes.push(Geocode {
                scheme,
                code,
                is_fire_weather: event_type == EventType::FireWeather,
            });
        }
    }
    area
}

fn parse_ring(text: &str) -> Option<Vec<Position>> {
    let ring: Vec<Position> = text
        .split_whitespace()
        .map(parse_position)
        .collect::<Option<_>>()?;
    (ring.len() >= 3).then_some(ring)
}

fn parse_circle(text: &str) -> Option<(Position, f64)> {
    let (center, radius_km) = text.split_whitespace().collect_tuple()?;
    Some((parse_position(center)?, radius_km.parse().ok()?))
}

fn parse_position(text: &str) -> Option<Position> {
    let (lat, lon) = text.split_once(',')?;
    Position::new(lat.parse().ok()?, lon.parse().ok()?).ok()
}

/// The `valueName` and `value` of each child that is named `element_name`.
pub fn list_named_values(
    parent: Node,
    element_name: &'static str,
) -> impl Iterator<Item = (String, String)> {
    find_children(parent, element_name).filter_map(|element| {
        Some((
            find_child_text(element, "valueName")?,
            find_child_text(element, "value")?,
        ))
    })
}
