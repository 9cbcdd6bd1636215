#[expect(dead_code, reason = "the API tests use the other methods")]
#[path = "../api/support.rs"]
mod test_app;

use std::env;
use std::path::PathBuf;

pub use test_app::TestApp;

pub fn get_sample_path(relative_path: &str) -> PathBuf {
    let samples_directory = env::var_os("CLEARSPELL_SAMPLES_DIRECTORY")
        .expect("CLEARSPELL_SAMPLES_DIRECTORY must name the directory of the sample files");
    PathBuf::from(samples_directory).join(relative_path)
}
