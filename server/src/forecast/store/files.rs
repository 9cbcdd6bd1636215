//! Blocking file operations whose errors name the path.

use std::fs::{self, File};
use std::io::{self, Write};
use std::path::Path;

use super::StoreError;

/// Readers see the old content or the new, also if the process is killed.
pub fn write_file_atomically(path: &Path, content: &[u8]) -> Result<(), StoreError> {
    let partial_path = path.with_added_extension("partial");
    let write = || -> io::Result<()> {
        path.parent().map_or(Ok(()), fs::create_dir_all)?;
        let mut file = File::create(&partial_path)?;
        file.write_all(content)?;
        file.sync_all()?;
        fs::rename(&partial_path, path)
    };
    write().map_err(|error| StoreError::from_io(path, error))
}

/// Deletes the subdirectories of `directory`, which need not exist, other than `kept_names`.
pub fn delete_subdirectories(directory: &Path, kept_names: &[&str]) -> Result<(), StoreError> {
    let delete = || -> io::Result<()> {
        if !directory.try_exists()? {
            return Ok(());
        }
        for entry in fs::read_dir(directory)? {
            let entry = entry?;
            if entry.file_type()?.is_dir()
                && !kept_names.iter().any(|&name| entry.file_name() == name)
            {
                fs::remove_dir_all(entry.path())?;
            }
        }
        Ok(())
    };
    delete().map_err(|error| StoreError::from_io(directory, error))
}
