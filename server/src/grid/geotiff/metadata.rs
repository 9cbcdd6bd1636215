//! The XML in GDAL's metadata tag.

use std::collections::HashMap;

use roxmltree::Document;

pub(super) const TAG_CODE: u16 = 42112;
/// FMI stores its metadata as a second document inside this item.
const NESTED_DOCUMENT_NAME: &str = "GDAL_METADATA";

/// The items of the file and of its first band, by name.
pub(super) fn parse_metadata(xml: &str) -> Result<HashMap<String, String>, roxmltree::Error> {
    let mut items = parse_items(xml)?;
    if let Some(escaped_xml) = items.remove(NESTED_DOCUMENT_NAME) {
        // GDAL escapes the text of an item twice.
        let wrapped_xml = format!("<text>{escaped_xml}</text>");
        let document = Document::parse(&wrapped_xml)?;
        items.extend(parse_items(
            document.root_element().text().unwrap_or_default(),
        )?);
    }
    Ok(items)
}

fn parse_items(xml: &str) -> Result<HashMap<String, String>, roxmltree::Error> {
    Ok(Document::parse(xml)?
        .descendants()
        .filter(|node| node.attribute("sample").is_none_or(|band| band == "0"))
        .filter_map(|node| Some((node.attribute("name")?.to_owned(), node.text()?.to_owned())))
        .collect())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn ignores_the_items_of_other_bands() {
        let xml = r#"<GDALMetadata>
            <Item name="DESCRIPTION" sample="0">RATE</Item>
            <Item name="DESCRIPTION" sample="1">quality</Item>
        </GDALMetadata>"#;

        assert_eq!(parse_metadata(xml).unwrap()["DESCRIPTION"], "RATE");
    }

    #[test]
    fn reads_a_nested_document() {
        let xml = "<GDALMetadata><Item name='GDAL_METADATA'>\
            &amp;lt;Item name='Gain'&amp;gt;2&amp;lt;/Item&amp;gt;</Item></GDALMetadata>";

        assert_eq!(parse_metadata(xml).unwrap()["Gain"], "2");
    }
}
