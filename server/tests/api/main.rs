//! Integration tests through the router, with a real database. One binary keeps linking short.
#![expect(
    clippy::unwrap_used,
    reason = "a failed set-up step should fail its test"
)]

mod analytics;
mod bucket_listing;
mod forecast;
mod geocode;
mod hazards;
mod health;
mod jobs;
mod map_support;
mod model_layers;
mod radar;
mod routing;
mod sources;
mod support;
