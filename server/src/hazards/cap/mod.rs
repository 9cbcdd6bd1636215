//! Official alerts in the Common Alerting Protocol, versions 1.1 and 1.2.
//!
//! A poll reads the listed messages (`reader`), follows their update chains (`message_log`), derives
//! the changes to the stored hazards (`changes`) and commits those with their notifications (`job`).

mod alert;
mod changes;
mod episode;
mod index;
mod job;
mod message;
mod message_log;
mod reader;
mod shapes;
mod successors;
mod translations;

pub(super) use job::CapJob;
pub(super) use successors::find_successor;

use self::index::IndexEntry;
use self::message::CapMessage;
use crate::feeds::ParseError;
use crate::feeds::xml::parse_xml;

#[derive(Debug)]
pub enum CapDocument {
    Message(CapMessage),
    Index(Vec<IndexEntry>),
    /// A valid message that is not for the public, such as a test or an acknowledgement.
    Ignored,
}

pub fn parse_cap_document(bytes: &[u8]) -> Result<CapDocument, ParseError> {
    parse_xml(bytes, |root| match root.tag_name().name() {
        "alert" => {
            Ok(message::parse_message(root)?.map_or(CapDocument::Ignored, CapDocument::Message))
        }
        "feed" => Ok(CapDocument::Index(index::parse_atom_index(root))),
        "rss" => Ok(CapDocument::Index(index::parse_rss_index(root)?)),
        name => Err(ParseError::from_invalid_value("root element", name)),
    })
}
