//! XML access by local name: producers vary prefixes and even reset the namespace.

use std::borrow::Cow;
use std::str::FromStr;
use std::sync::LazyLock;

use encoding_rs::{Encoding, UTF_8};
use regex::bytes::Regex;
use roxmltree::{Document, Node};

use super::ParseError;

/// Calls `read_root` with the root element. A document with a DTD, and so with entities, is rejected.
pub fn parse_xml<T>(
    bytes: &[u8],
    read_root: impl FnOnce(Node) -> Result<T, ParseError>,
) -> Result<T, ParseError> {
    let text = decode_text(bytes);
    read_root(Document::parse(text.trim_start())?.root_element())
}

/// XML declares its encoding, but roxmltree accepts only decoded text.
fn decode_text(bytes: &[u8]) -> Cow<'_, str> {
    static DECLARATION: LazyLock<Regex> = LazyLock::new(|| {
        Regex::new(r#"(?-u)^\s*<\?xml[^>]*encoding\s*=\s*["']([\w.-]+)"#)
            .expect("the pattern is valid")
    });
    let encoding = DECLARATION
        .captures(bytes)
        .and_then(|captures| Encoding::for_label(&captures[1]))
        // A declaration that is readable as ASCII is not in UTF-16, whatever it says.
        .map_or(UTF_8, Encoding::output_encoding);
    encoding.decode(bytes).0
}

pub fn find_children<'a, 'input>(
    parent: Node<'a, 'input>,
    name: &'static str,
) -> impl Iterator<Item = Node<'a, 'input>> {
    parent
        .children()
        .filter(move |child| child.has_tag_name(name))
}

/// The trimmed text of `element`, or `None` if that is empty.
pub fn read_text(element: Node) -> Option<String> {
    let text: String = element
        .children()
        .filter(Node::is_text)
        .filter_map(|child| child.text())
        .collect();
    Some(text.trim().to_owned()).filter(|text| !text.is_empty())
}

pub fn find_child_texts(parent: Node, name: &'static str) -> impl Iterator<Item = String> {
    find_children(parent, name).filter_map(read_text)
}

pub fn find_child_text(parent: Node, name: &'static str) -> Option<String> {
    find_child_texts(parent, name).next()
}

pub fn require_child_text(parent: Node, name: &'static str) -> Result<String, ParseError> {
    find_child_text(parent, name).ok_or(ParseError::Missing(name))
}

pub fn parse_number<T: FromStr>(text: &str) -> Result<T, ParseError> {
    text.parse()
        .map_err(|_| ParseError::from_invalid_value("number", text))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_title(bytes: &[u8]) -> Result<String, ParseError> {
        parse_xml(bytes, |root| require_child_text(root, "title"))
    }

    #[test]
    fn decodes_the_declared_encoding() {
        let bytes = b"<?xml version='1.0' encoding='ISO-8859-1'?><a><title>Is\xe8re</title></a>";

        assert_eq!(parse_title(bytes).unwrap(), "Isère");
    }

    #[test]
    fn accepts_a_byte_order_mark_and_leading_whitespace() {
        let text = "\u{feff}\r\n<?xml version='1.0'?><a><title>Isère</title></a>";

        assert_eq!(parse_title(text.as_bytes()).unwrap(), "Isère");
    }

    #[test]
    fn rejects_entity_declarations() {
        let bytes = b"<!DOCTYPE a [<!ENTITY name 'text'>]><a><title>&name;</title></a>";

        assert!(matches!(parse_title(bytes), Err(ParseError::Xml(_))));
    }

    #[test]
    fn rejects_deep_nesting_without_a_stack_overflow() {
        assert!(parse_title("<a>".repeat(200_000).as_bytes()).is_err());
    }
}
