//! The dependencies that handlers and jobs share.

use std::sync::Arc;

use sqlx::MySqlPool;
use tokio::sync::Mutex;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::alerts::Dispatcher;
use crate::clock::Clock;
use crate::config::Config;
use crate::forecast::Providers;
use crate::radar::{RadarFeed, open_radar_feeds};
use crate::rate_limits::RateLimits;
use crate::sources::SourceClient;
use crate::tiles::FieldCache;

#[derive(Debug, thiserror::Error)]
pub enum StateError {
    #[error("cannot create the HTTP client")]
    HttpClient(#[from] reqwest::Error),
}

#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: MySqlPool,
    pub clock: Clock,
    pub source_client: SourceClient,
    pub providers: Arc<Providers>,
    pub dispatcher: Arc<Dispatcher>,
    /// Held by the job of this process that has, or waits for, the exclusive outbox lock.
    pub outbox_writer: Arc<Mutex<()>>,
    pub rate_limits: Arc<RateLimits>,
    pub radar_feeds: Arc<[Box<dyn RadarFeed>]>,
    pub field_cache: FieldCache,
    /// Cancelled when the process is asked to stop.
    pub shutdown: CancellationToken,
    /// Tasks that the process awaits after `shutdown` is cancelled.
    pub tasks: TaskTracker,
}

impl AppState {
    pub fn new(config: Config, pool: MySqlPool, clock: Clock) -> Result<Self, StateError> {
        Ok(Self {
            source_client: SourceClient::new(&config.downloads)?,
            providers: Arc::new(Providers::open(&config.providers, &config.data_directory)),
            radar_feeds: open_radar_feeds(&config),
            field_cache: FieldCache::default(),
            config: Arc::new(config),
            pool,
            clock,
            dispatcher: Arc::default(),
            outbox_writer: Arc::default(),
            rate_limits: Arc::default(),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
        })
    }
}
