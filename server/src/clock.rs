//! The current time as a dependency, so that tests and replays can set it.

use std::sync::Arc;

use jiff::Timestamp;

#[derive(Clone)]
pub struct Clock(Arc<dyn Fn() -> Timestamp + Send + Sync>);

impl Clock {
    pub fn new(get_time: impl Fn() -> Timestamp + Send + Sync + 'static) -> Self {
        Self(Arc::new(get_time))
    }

    pub fn system() -> Self {
        Self::new(Timestamp::now)
    }

    pub fn now(&self) -> Timestamp {
        (self.0)()
    }
}
