//! Hazards, lightning and their notifications, from feed files to HTTP responses.

mod boundaries;
mod cap_chains;
mod cap_indexes;
mod cap_message;
mod cap_parsing;
mod coverage;
mod feed_app;
mod lightning;
mod lightning_notifications;
mod notification_stream;
mod notifications;
mod open_data;
mod queries;
mod restart;
mod subscriptions;
