//! The Clearspell server: ingests weather agencies' data files and serves them to the app.

pub mod clock;
pub mod config;
pub mod coordinates;
pub mod database;
pub mod forecast;
pub mod geocoder;
pub mod grid;
pub mod http;
pub mod jobs;
pub mod logging;
pub mod server;
pub mod sources;
pub mod state;
