//! The Clearspell server: ingests weather agencies' data files and serves them to the app.

pub mod alerts;
pub mod analytics;
pub mod clock;
pub mod config;
pub mod coordinates;
pub mod database;
pub mod feeds;
pub mod forecast;
pub mod geocoder;
pub mod grid;
pub mod hazards;
pub mod http;
pub mod jobs;
pub mod lightning;
pub mod logging;
pub mod radar;
pub mod rate_limits;
pub mod server;
pub mod sources;
pub mod state;
pub mod tiles;
