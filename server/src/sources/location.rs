use std::fmt;
use std::path::{Path, PathBuf};

use serde::{Deserialize, Serialize};
use url::Url;

const MAX_ID_LENGTH: usize = 64;

/// The `id` of a provider or feed. It is safe as a directory name and as a URL path segment.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(try_from = "String")]
pub struct SourceId(String);

impl SourceId {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for SourceId {
    type Error = String;

    fn try_from(id: String) -> Result<Self, Self::Error> {
        let has_valid_characters = id
            .chars()
            .all(|character| matches!(character, 'a'..='z' | '0'..='9' | '-' | '_'));
        if has_valid_characters && (1..=MAX_ID_LENGTH).contains(&id.len()) {
            Ok(Self(id))
        } else {
            Err(format!(
                "id must be 1 to {MAX_ID_LENGTH} lower-case letters, digits, hyphens or underscores, got {id:?}"
            ))
        }
    }
}

impl fmt::Display for SourceId {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

/// The `path` or `url` key of a feed; embed it with `#[serde(flatten)]`.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum SourceLocation {
    Path(PathBuf),
    Url(Url),
}

impl SourceLocation {
    pub fn resolve_path(&mut self, base_directory: &Path) {
        if let Self::Path(path) = self {
            *path = base_directory.join(&path);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rejects_id_with_a_path_separator() {
        assert!(SourceId::try_from("../gfs".to_owned()).is_err());
    }
}
