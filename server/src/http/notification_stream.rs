use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};
use tokio_util::sync::CancellationToken;

use super::authentication::Installation;
use super::error::{ApiError, ErrorResponses};
use crate::alerts::NotificationReceiver;
use crate::state::AppState;

const SUBPROTOCOL: &str = "clearspell.v1";
/// Below the 60 s idle timeout that is common in reverse proxies.
const PING_INTERVAL: Duration = Duration::from_secs(30);
const SEND_TIMEOUT: Duration = Duration::from_secs(5);
/// Clients send only control frames.
const MAX_INCOMING_BYTES: usize = 1024;

/// Receive notifications over a WebSocket.
///
/// Connect with `new WebSocket(url, ['clearspell.v1', 'bearer.' + token])`. Each text message is one
/// `Notification`: first the pending ones, then new ones as they occur. Acknowledge them over HTTP.
#[utoipa::path(get, path = "/notifications/stream", security(("installationToken" = [])), responses((status = SWITCHING_PROTOCOLS, description = "The WebSocket is open"), ErrorResponses))]
pub async fn stream_notifications(
    State(state): State<AppState>,
    installation: Installation,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> Result<Response, ApiError> {
    let upgrade = upgrade.map_err(|rejection| ApiError::BadRequest(rejection.body_text()))?;
    let receiver = state.dispatcher.open_receiver(&state, installation.id)?;
    let task_token = state.tasks.token();
    Ok(upgrade
        .protocols([SUBPROTOCOL])
        .read_buffer_size(MAX_INCOMING_BYTES)
        .max_frame_size(MAX_INCOMING_BYTES)
        .max_message_size(MAX_INCOMING_BYTES)
        .on_upgrade(move |socket| async move {
            if let Err(error) = forward_notifications(socket, receiver, &state.shutdown).await {
                tracing::debug!(%error, "notification stream failed");
            }
            drop(task_token);
        }))
}

async fn forward_notifications(
    mut socket: WebSocket,
    mut receiver: NotificationReceiver,
    shutdown: &CancellationToken,
) -> Result<(), axum::BoxError> {
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    ping_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut is_awaiting_pong = false;
    loop {
        tokio::select! {
            Some(notification) = receiver.recv() => {
                send_message(&mut socket, Message::text(serde_json::to_string(&notification)?)).await?;
            }
            message = socket.recv() => match message.transpose()? {
                Some(_) => is_awaiting_pong = false,
                None => return Ok(()),
            },
            _ = ping_timer.tick() => {
                if is_awaiting_pong {
                    return Err(format!("no pong within {PING_INTERVAL:?}").into());
                }
                is_awaiting_pong = true;
                send_message(&mut socket, Message::Ping(Default::default())).await?;
            }
            () = shutdown.cancelled() => {
                let frame = CloseFrame { code: close_code::RESTART, reason: Default::default() };
                return send_message(&mut socket, Message::Close(Some(frame))).await;
            }
        }
    }
}

async fn send_message(socket: &mut WebSocket, message: Message) -> Result<(), axum::BoxError> {
    Ok(timeout(SEND_TIMEOUT, socket.send(message)).await??)
}
