use itertools::Itertools;
use rayon::prelude::*;
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Removes case, accents and punctuation, and separates words by one space.
pub fn normalize_name(name: &str) -> String {
    let unaccented: String = name
        .nfkd()
        .filter(|&character| !is_combining_mark(character))
        .collect();
    unaccented
        .to_lowercase()
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .join(" ")
}

/// Normalized names in sorted order, each with the index of its town.
pub struct NameIndex(Vec<(Box<str>, usize)>);

impl NameIndex {
    pub fn new<'a>(names: impl ParallelIterator<Item = (&'a str, usize)>) -> Self {
        let mut entries: Vec<(Box<str>, usize)> = names
            .map(|(name, town_index)| (normalize_name(name).into(), town_index))
            .collect();
        entries.par_sort_unstable();
        entries.dedup();
        entries.shrink_to_fit();
        Self(entries)
    }

    pub fn find_exact_matches(&self, name: &str) -> impl Iterator<Item = usize> {
        self.find_matches(name, move |entry_name| entry_name == name)
    }

    pub fn find_prefix_matches(&self, prefix: &str) -> impl Iterator<Item = usize> {
        self.find_matches(prefix, move |entry_name| entry_name.starts_with(prefix))
    }

    /// The matching entries must be contiguous and start where `first_name` would be inserted.
    fn find_matches(
        &self,
        first_name: &str,
        is_match: impl Fn(&str) -> bool,
    ) -> impl Iterator<Item = usize> {
        let entries = &self.0[self
            .0
            .partition_point(|(name, _)| name.as_ref() < first_name)..];
        let match_count = entries.partition_point(|(name, _)| is_match(name));
        entries[..match_count]
            .iter()
            .map(|&(_, town_index)| town_index)
    }
}
