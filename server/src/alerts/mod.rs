//! Notifications of official alerts and nearby lightning.
//!
//! Ingestion writes an outbox row for every subscription that a hazard concerns, in the transaction
//! that stores the hazard. Delivery groups an installation's rows by event and omits the events that
//! it has acknowledged. It keeps no cursor, so no gap or restart can lose a notification.

pub(crate) mod alert_outbox;
pub mod delivery;
mod dispatcher;
pub mod installations;
pub(crate) mod lightning_outbox;
mod model;
pub(crate) mod outbox_lock;
mod retention;
pub mod subscriptions;

pub use dispatcher::{Dispatcher, NotificationReceiver};
pub use model::{LocationId, Notification, NotificationId, NotificationKind, SubscriptionSettings};
pub use retention::RetentionJob;
