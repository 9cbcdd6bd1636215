use std::collections::HashMap;
use std::sync::{Arc, LazyLock};

use flate2::read::GzDecoder;
use itertools::Itertools;
use rayon::prelude::*;
use rstar::RTree;
use rstar::primitives::GeomWithData;
use serde::Deserialize;

use super::name_index::{NameIndex, normalize_name};
use crate::coordinates::Position;

/// Written by `npm run generate:gazetteer`, in descending order of population.
const GAZETTEER_BYTES: &[u8] = include_bytes!("../../assets/gazetteer.tsv.gz");

/// Abbreviations that people type instead of the ISO 3166 code.
const COUNTRY_CODE_ALIASES: [(&str, &str); 3] = [("US", "USA"), ("GB", "UK"), ("AE", "UAE")];

#[derive(Deserialize)]
struct Row {
    name: String,
    ascii_name: String,
    alternate_names: String,
    lat: f64,
    lon: f64,
    elevation: Option<i16>,
    timezone: String,
    is_district: bool,
    region_code: String,
    region: Option<String>,
    country_code: String,
    country: String,
}

pub struct Town {
    pub name: Box<str>,
    pub position: Position,
    pub elevation: Option<i16>,
    pub time_zone_name: Box<str>,
    pub region: Arc<Region>,
}

pub struct Region {
    pub name: Option<String>,
    pub country: String,
    normalized_codes: Vec<String>,
    normalized_names: Vec<String>,
}

impl Region {
    fn from_row(row: &Row) -> Self {
        let aliases = COUNTRY_CODE_ALIASES
            .into_iter()
            .filter(|&(code, _)| code == row.country_code)
            .map(|(_, alias)| alias);
        Self {
            name: row.region.clone(),
            country: row.country.clone(),
            normalized_codes: aliases
                .chain([row.region_code.as_str(), &row.country_code])
                .map(normalize_name)
                .collect(),
            normalized_names: row
                .region
                .iter()
                .chain([&row.country])
                .map(|name| normalize_name(name))
                .collect(),
        }
    }

    fn has_code(&self, qualifier: &str) -> bool {
        self.normalized_codes.iter().any(|code| code == qualifier)
    }

    fn has_code_or_name_prefix(&self, qualifier: &str) -> bool {
        self.has_code(qualifier)
            || self
                .normalized_names
                .iter()
                .any(|name| name.starts_with(qualifier))
    }
}

pub struct Gazetteer {
    /// In descending order of population, so a smaller index is a better result.
    towns: Vec<Town>,
    primary_names: NameIndex,
    alternate_names: NameIndex,
    /// Without city districts, so that a point in a city is named after the city.
    spatial_index: RTree<GeomWithData<[f64; 3], usize>>,
}

impl Gazetteer {
    /// The first call builds the indexes and blocks for about a second.
    pub fn embedded() -> &'static Self {
        static GAZETTEER: LazyLock<Gazetteer> = LazyLock::new(|| {
            let mut reader = csv::ReaderBuilder::new()
                .delimiter(b'\t')
                .quoting(false)
                .from_reader(GzDecoder::new(GAZETTEER_BYTES));
            let rows: Vec<Row> = reader
                .deserialize()
                .try_collect()
                .expect("the embedded gazetteer is valid");
            Gazetteer::from_rows(&rows)
        });
        &GAZETTEER
    }

    fn from_rows(rows: &[Row]) -> Self {
        let towns = create_towns(rows);
        let points = towns
            .iter()
            .enumerate()
            .filter(|&(index, _)| !rows[index].is_district)
            .map(|(index, town)| GeomWithData::new(town.position.to_unit_vector(), index));
        let primary_names = rows.par_iter().enumerate().flat_map_iter(|(index, row)| {
            [(row.name.as_str(), index), (row.ascii_name.as_str(), index)]
        });
        let alternate_names = rows.par_iter().enumerate().flat_map_iter(|(index, row)| {
            row.alternate_names
                .split_terminator(',')
                .map(move |name| (name, index))
        });
        Self {
            primary_names: NameIndex::new(primary_names),
            alternate_names: NameIndex::new(alternate_names),
            spatial_index: RTree::bulk_load(points.collect()),
            towns,
        }
    }

    /// Exact matches on any name, then prefix matches on primary names, each by population.
    /// `name` and `qualifiers` must be normalized.
    pub(super) fn find_towns(
        &self,
        name: &str,
        qualifiers: &[String],
        max_count: usize,
    ) -> Vec<&Town> {
        let exact_matches = self
            .primary_names
            .find_exact_matches(name)
            .chain(self.alternate_names.find_exact_matches(name))
            .unique();
        let prefix_matches = self.primary_names.find_prefix_matches(name);
        self.rank_matches(exact_matches, qualifiers, max_count)
            .chain(self.rank_matches(prefix_matches, qualifiers, max_count))
            .unique()
            .take(max_count)
            .map(|index| &self.towns[index])
            .collect()
    }

    /// A qualifier that is a code outranks one that only starts a name: "Springfield, MI" is in
    /// Michigan, although the one in Missouri is larger.
    fn rank_matches(
        &self,
        town_indexes: impl Iterator<Item = usize>,
        qualifiers: &[String],
        max_count: usize,
    ) -> impl Iterator<Item = usize> {
        town_indexes
            .filter(|&index| {
                qualifiers
                    .iter()
                    .all(|qualifier| self.towns[index].region.has_code_or_name_prefix(qualifier))
            })
            .k_smallest_by_key(max_count, |&index| {
                let has_code_match = qualifiers
                    .iter()
                    .any(|qualifier| self.towns[index].region.has_code(qualifier));
                (!has_code_match, index)
            })
    }

    pub(super) fn find_nearest_town(&self, position: Position) -> &Town {
        let nearest_point = self
            .spatial_index
            .nearest_neighbor(position.to_unit_vector())
            .expect("the embedded gazetteer is not empty");
        &self.towns[nearest_point.data]
    }
}

fn create_towns(rows: &[Row]) -> Vec<Town> {
    let mut regions = HashMap::new();
    rows.iter()
        .map(|row| {
            let region = regions
                .entry((&row.country_code, &row.region_code))
                .or_insert_with(|| Arc::new(Region::from_row(row)));
            Town {
                name: row.name.as_str().into(),
                position: Position::new(row.lat, row.lon)
                    .expect("the embedded gazetteer has valid coordinates"),
                elevation: row.elevation,
                time_zone_name: row.timezone.as_str().into(),
                region: Arc::clone(region),
            }
        })
        .collect()
}
