//! Feeds this process's open sockets. It polls MySQL, because any replica can write the outbox.

use std::collections::{BTreeSet, HashMap, HashSet};
use std::sync::{Mutex, MutexGuard, OnceLock, PoisonError};
use std::time::Duration;

use itertools::Itertools;
use sqlx::MySqlPool;
use sqlx::types::Json;
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};
use tokio::task::JoinHandle;
use tokio::time::sleep;

use super::delivery::list_pending_notifications;
use super::{Notification, NotificationId};
use crate::rate_limits::RateLimitError;
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_millis(250);
const RETRY_DELAY: Duration = Duration::from_secs(2);
/// More than one, because a socket whose network has gone stays open until its ping times out.
const MAX_CONNECTIONS_PER_INSTALLATION: usize = 8;
const CONNECTION_RETRY_SECONDS: u64 = 60;

/// Yields each pending notification of an installation once.
pub type NotificationReceiver = UnboundedReceiver<Notification>;

struct Connection {
    sender: UnboundedSender<Notification>,
    /// The keys of the installation's outbox rows at the last delivery.
    outbox_keys: Option<BTreeSet<i64>>,
    sent_ids: HashSet<NotificationId>,
}

impl Connection {
    fn send_new_notifications(&mut self, notifications: &[Notification]) {
        for notification in notifications {
            if self.sent_ids.insert(notification.id)
                && self.sender.send(notification.clone()).is_err()
            {
                return;
            }
        }
    }
}

#[derive(Default)]
pub struct Dispatcher {
    connections_by_installation: Mutex<HashMap<i64, Vec<Connection>>>,
    polling_task: OnceLock<JoinHandle<Option<()>>>,
}

impl Dispatcher {
    pub fn open_receiver(
        &self,
        state: &AppState,
        installation_id: i64,
    ) -> Result<NotificationReceiver, RateLimitError> {
        self.polling_task.get_or_init(|| {
            state.tasks.spawn(
                state
                    .shutdown
                    .clone()
                    .run_until_cancelled_owned(poll_outbox(state.clone())),
            )
        });
        let mut connections_by_installation = self.lock_connections();
        let connections = connections_by_installation
            .entry(installation_id)
            .or_default();
        connections.retain(|connection| !connection.sender.is_closed());
        if connections.len() >= MAX_CONNECTIONS_PER_INSTALLATION {
            return Err(RateLimitError {
                retry_after_seconds: CONNECTION_RETRY_SECONDS,
            });
        }
        let (sender, receiver) = unbounded_channel();
        connections.push(Connection {
            sender,
            outbox_keys: None,
            sent_ids: HashSet::new(),
        });
        Ok(receiver)
    }

    /// One query finds the installations whose outbox has changed. Only those are read in full.
    async fn dispatch_notifications(&self, state: &AppState) -> sqlx::Result<()> {
        let installation_ids = self.list_connected_installations();
        if installation_ids.is_empty() {
            return Ok(());
        }
        let outbox_keys = list_outbox_keys(&state.pool, &installation_ids).await?;
        let changed_ids = self.select_changed_installations(installation_ids, &outbox_keys);
        if changed_ids.is_empty() {
            return Ok(());
        }
        let mut pending_notifications = list_pending_notifications(state, &changed_ids).await?;
        let mut connections_by_installation = self.lock_connections();
        for id in changed_ids {
            let notifications = pending_notifications.remove(&id).unwrap_or_default();
            for connection in connections_by_installation.entry(id).or_default() {
                connection.outbox_keys = outbox_keys.get(&id).cloned();
                connection.send_new_notifications(&notifications);
            }
        }
        Ok(())
    }

    fn list_connected_installations(&self) -> Vec<i64> {
        let mut connections_by_installation = self.lock_connections();
        connections_by_installation.retain(|_, connections| {
            connections
                .iter()
                .any(|connection| !connection.sender.is_closed())
        });
        connections_by_installation.keys().copied().collect()
    }

    fn select_changed_installations(
        &self,
        mut installation_ids: Vec<i64>,
        outbox_keys: &HashMap<i64, BTreeSet<i64>>,
    ) -> Vec<i64> {
        let connections_by_installation = self.lock_connections();
        installation_ids.retain(|id| {
            let mut connections = connections_by_installation.get(id).into_iter().flatten();
            connections.any(|connection| connection.outbox_keys.as_ref() != outbox_keys.get(id))
        });
        installation_ids
    }

    fn lock_connections(&self) -> MutexGuard<'_, HashMap<i64, Vec<Connection>>> {
        self.connections_by_installation
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}

async fn poll_outbox(state: AppState) {
    loop {
        sleep(POLL_INTERVAL).await;
        if let Err(error) = state.dispatcher.dispatch_notifications(&state).await {
            tracing::error!(%error, "cannot read the outbox");
            sleep(RETRY_DELAY).await;
        }
    }
}

async fn list_outbox_keys(
    pool: &MySqlPool,
    installation_ids: &[i64],
) -> sqlx::Result<HashMap<i64, BTreeSet<i64>>> {
    let rows = sqlx::query!(
        "SELECT subscriptions.installation_id, hazard_key AS `hazard_key?`, event_id AS `event_id?`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (installation_id BIGINT PATH '$')) AS requested
         STRAIGHT_JOIN subscriptions ON subscriptions.installation_id = requested.installation_id
         LEFT JOIN alert_outbox ON alert_outbox.subscription_id = subscriptions.subscription_id
         LEFT JOIN lightning_outbox ON lightning_outbox.subscription_id = subscriptions.subscription_id
         WHERE hazard_key IS NOT NULL OR event_id IS NOT NULL",
        Json(installation_ids)
    )
    .fetch_all(pool)
    .await?;
    let keys = rows.into_iter().flat_map(|row| {
        [row.hazard_key, row.event_id]
            .into_iter()
            .flatten()
            .map(move |key| (row.installation_id, key))
    });
    Ok(keys.into_grouping_map().collect())
}
