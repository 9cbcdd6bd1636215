//! Weather model runs: their download, ingestion and storage, and the forecasts derived from them.

mod config;
mod download;
mod epoch_hour;
mod formulas;
mod ingest;
mod jobs;
mod point;
mod provider;
mod store;
mod variable;

pub use self::config::ProviderConfig;
pub use self::jobs::create_forecast_jobs;
pub use self::point::{DailyForecast, HourlyForecast, PointForecast, compute_point_forecast};
pub use self::provider::{Provider, Providers};
pub use self::store::{ModelRun, StoreError};
pub use self::variable::Variable;
