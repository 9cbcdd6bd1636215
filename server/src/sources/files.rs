//! Blocking file access: call it from `spawn_blocking`.

use std::path::{Path, PathBuf};
use std::{fs, io};

use super::SourceError;

/// Returns `path` if it is a file, otherwise the files directly inside it, sorted by name. Hidden
/// files are skipped, because copy tools use such names for incomplete files.
pub fn list_files(path: &Path) -> Result<Vec<PathBuf>, SourceError> {
    if path.is_file() {
        return Ok(vec![path.to_owned()]);
    }
    let mut file_paths = Vec::new();
    for entry in fs::read_dir(path).map_err(|error| create_file_error(path, error))? {
        let entry = entry.map_err(|error| create_file_error(path, error))?;
        if entry.path().is_file() && !entry.file_name().as_encoded_bytes().starts_with(b".") {
            file_paths.push(entry.path());
        }
    }
    file_paths.sort();
    Ok(file_paths)
}

pub fn read_file(path: &Path, max_bytes: u64) -> Result<Vec<u8>, SourceError> {
    let metadata = fs::metadata(path).map_err(|error| create_file_error(path, error))?;
    if metadata.len() > max_bytes {
        return Err(SourceError::TooLarge {
            name: path.display().to_string(),
            max_bytes,
        });
    }
    fs::read(path).map_err(|error| create_file_error(path, error))
}

fn create_file_error(path: &Path, source: io::Error) -> SourceError {
    SourceError::File {
        path: path.to_owned(),
        source,
    }
}
