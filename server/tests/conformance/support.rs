use std::env;
use std::path::PathBuf;

pub fn get_sample_path(relative_path: &str) -> PathBuf {
    let samples_directory = env::var_os("CLEARSPELL_SAMPLES_DIRECTORY")
        .expect("CLEARSPELL_SAMPLES_DIRECTORY must name the directory of the sample files");
    PathBuf::from(samples_directory).join(relative_path)
}
