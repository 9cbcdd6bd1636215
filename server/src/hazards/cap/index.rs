//! Atom and RSS feeds that list CAP messages. Their inline CAP fields are incomplete and not used.

use itertools::Itertools;
use roxmltree::Node;

use crate::feeds::ParseError;
use crate::feeds::xml::{find_child_text, find_children};

const CAP_MEDIA_TYPE: &str = "application/cap+xml";

#[derive(Debug, PartialEq)]
pub struct IndexEntry {
    /// Can be relative. `None` in a malformed entry.
    pub link: Option<String>,
    pub version: Option<String>,
}

pub fn parse_atom_index(feed: Node) -> Vec<IndexEntry> {
    merge_repeated_links(find_children(feed, "entry").map(|entry| IndexEntry {
        link: select_atom_link(entry).map(|link| link.trim().to_owned()),
        version: find_child_text(entry, "updated"),
    }))
}

pub fn parse_rss_index(rss: Node) -> Result<Vec<IndexEntry>, ParseError> {
    let channel = find_children(rss, "channel")
        .next()
        .ok_or(ParseError::Missing("channel"))?;
    Ok(merge_repeated_links(find_children(channel, "item").map(
        |item| IndexEntry {
            link: find_child_text(item, "link"),
            version: find_child_text(item, "pubDate"),
        },
    )))
}

/// MeteoAlarm's first link is a web page, so the media type takes precedence.
fn select_atom_link<'a>(entry: Node<'a, '_>) -> Option<&'a str> {
    find_children(entry, "link")
        .find(|link| link.attribute("type") == Some(CAP_MEDIA_TYPE))
        .or_else(|| {
            find_children(entry, "link")
                .find(|link| matches!(link.attribute("rel"), None | Some("alternate")))
        })?
        .attribute("href")
}

/// Producers repeat a message for each of its areas or languages.
fn merge_repeated_links(entries: impl Iterator<Item = IndexEntry>) -> Vec<IndexEntry> {
    let entries: Vec<IndexEntry> = entries.collect();
    let versions_by_link = entries
        .iter()
        .filter_map(|entry| Some((&entry.link, entry.version.as_ref()?)))
        .into_group_map();
    entries
        .iter()
        .unique_by(|entry| &entry.link)
        .map(|entry| IndexEntry {
            link: entry.link.clone(),
            version: versions_by_link
                .get(&entry.link)
                .map(|versions| versions.iter().sorted().dedup().join(" ")),
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn lists_the_cap_link_of_repeated_entries_once() {
        let entry = "<entry><link href='page'/><link href='1.xml' type='application/cap+xml'/><updated>v1</updated></entry>";
        let text = format!("<feed>{entry}{entry}</feed>");

        let entries = parse_atom_index(roxmltree::Document::parse(&text).unwrap().root_element());

        assert_eq!(
            entries,
            [IndexEntry {
                link: Some("1.xml".to_owned()),
                version: Some("v1".to_owned())
            }]
        );
    }
}
