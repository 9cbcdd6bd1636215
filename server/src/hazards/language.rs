use serde::{Deserialize, Serialize};

const MAX_TAG_LENGTH: usize = 64;

/// A BCP 47 tag in lower case.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(try_from = "String")]
pub struct Language(String);

impl Language {
    /// CAP's default.
    pub(super) fn american_english() -> Self {
        Self("en-us".to_owned())
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub(super) fn primary_subtag(&self) -> &str {
        self.0.split('-').next().unwrap_or_default()
    }
}

impl TryFrom<String> for Language {
    type Error = String;

    /// Also accepts the underscore of POSIX and Java locale names.
    fn try_from(text: String) -> Result<Self, Self::Error> {
        let tag = text.to_ascii_lowercase().replace('_', "-");
        let has_valid_characters = tag
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || byte == b'-');
        if has_valid_characters && (2..=MAX_TAG_LENGTH).contains(&tag.len()) {
            Ok(Self(tag))
        } else {
            Err(format!(
                "language must be a BCP 47 tag such as pt-PT, got {text:?}"
            ))
        }
    }
}
