//! A producer's file server on loopback. Unlike wiremock, it can stall in the middle of a body.

use std::collections::HashMap;
use std::convert::Infallible;
use std::sync::{Arc, Mutex};

use axum::Router;
use axum::body::Body;
use axum::extract::State;
use axum::http::header::{RANGE, RETRY_AFTER};
use axum::http::{HeaderMap, StatusCode, Uri};
use axum::response::{IntoResponse, Response};
use clearspell_grib_writer::Period::Instant;
use clearspell_grib_writer::parameters::{GFS_PRESSURE, Parameter, TEMPERATURE, WAVE_HEIGHT};
use futures::{StreamExt, stream};
use jiff::Timestamp;
use tokio::net::TcpListener;

use super::run_builder::{RunBuilder, UPPER_AIR_TEMPERATURE};

pub const STEPS: [u32; 4] = [0, 24, 48, 72];

/// A parameter, its name and level in an index, and its value.
type IndexedField = (Parameter, &'static str, f64);

const ATMOSPHERE_FIELDS: &[IndexedField] = &[
    (TEMPERATURE, "TMP:2 m above ground", 280.0),
    (UPPER_AIR_TEMPERATURE, "TMP:850 mb", 250.0),
    (GFS_PRESSURE, "PRMSL:mean sea level", 101_000.0),
];
const WAVE_FIELDS: &[IndexedField] = &[(WAVE_HEIGHT, "HTSGW:surface", 2.0)];

#[derive(Clone, Copy)]
pub enum Fault {
    Status(StatusCode),
    RateLimit { retry_after_seconds: u32 },
    StalledBody,
    IgnoredRange,
    ShortRange,
}

#[derive(Default)]
struct ServerState {
    files: HashMap<String, Vec<u8>>,
    faults: HashMap<String, Fault>,
    /// Each is a path, followed by a space and the `Range` header if there was one.
    requests: Vec<String>,
}

/// Serves `/atmosphere/YYYYMMDDHH/STEP`, `/waves/YYYYMMDDHH/STEP` and their `.idx` files.
pub struct RunServer {
    pub base_url: String,
    state: Arc<Mutex<ServerState>>,
}

impl RunServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Self {
            base_url: format!("http://{}", listener.local_addr().unwrap()),
            state: Arc::default(),
        };
        let router = Router::new()
            .fallback(serve_file)
            .with_state(Arc::clone(&server.state));
        tokio::spawn(axum::serve(listener, router).into_future());
        server
    }

    /// A `[[providers]]` table, to which further keys can be appended.
    pub fn create_provider_config(&self) -> String {
        format!(
            "[[providers]]
             id = 'gfs'
             name = 'NOAA GFS'
             url = '{}/atmosphere/{{date}}{{cycle}}/{{step}}'
             cycles = [0, 6, 12, 18]
             steps = [{{ from = 0, to = 72, by = 24 }}]
             max_delay_hours = 7
             poll_interval_seconds = 1\n",
            self.base_url
        )
    }

    pub fn publish_run(&self, run_at: &str, steps: &[u32]) {
        for &step in steps {
            self.publish_step(
                &get_step_path(run_at, step),
                run_at,
                step,
                ATMOSPHERE_FIELDS,
            );
        }
    }

    pub fn publish_waves(&self, run_at: &str) {
        for step in STEPS {
            let path = get_step_path(run_at, step).replace("atmosphere", "waves");
            self.publish_step(&path, run_at, step, WAVE_FIELDS);
        }
    }

    pub fn set_file(&self, path: &str, content: Vec<u8>) {
        self.state
            .lock()
            .unwrap()
            .files
            .insert(path.to_owned(), content);
    }

    pub fn get_file(&self, path: &str) -> Vec<u8> {
        self.state.lock().unwrap().files[path].clone()
    }

    pub fn set_fault(&self, path: &str, fault: Fault) {
        self.state
            .lock()
            .unwrap()
            .faults
            .insert(path.to_owned(), fault);
    }

    pub fn clear_faults(&self) {
        self.state.lock().unwrap().faults.clear();
    }

    /// The requests since the last call whose path starts with `path_prefix`.
    pub fn take_requests(&self, path_prefix: &str) -> Vec<String> {
        let mut requests = std::mem::take(&mut self.state.lock().unwrap().requests);
        requests.retain(|request| request.starts_with(path_prefix));
        requests
    }

    fn publish_step(&self, path: &str, run_at: &str, step: u32, fields: &[IndexedField]) {
        let (mut content, mut index) = (Vec::new(), String::new());
        for (&(parameter, description, value), number) in fields.iter().zip(1..) {
            let (offset, run_name) = (content.len(), format_run_name(run_at));
            index += &format!("{number}:{offset}:d={run_name}:{description}:{step} hour fcst:\n");
            let message = RunBuilder::new(run_at).add_field(parameter, Instant(step), value);
            content.extend(message.into_bytes());
        }
        self.set_file(path, content);
        self.set_file(&format!("{path}.idx"), index.into());
    }
}

pub fn get_step_path(run_at: &str, step: u32) -> String {
    format!("/atmosphere/{}/{step}", format_run_name(run_at))
}

pub fn format_run_name(run_at: &str) -> String {
    let run_at: Timestamp = run_at.parse().unwrap();
    run_at.strftime("%Y%m%d%H").to_string()
}

async fn serve_file(
    State(state): State<Arc<Mutex<ServerState>>>,
    uri: Uri,
    headers: HeaderMap,
) -> Response {
    let (mut state, path) = (state.lock().unwrap(), uri.path());
    let range = headers.get(RANGE).map(|value| value.to_str().unwrap());
    state
        .requests
        .push(range.map_or(path.to_owned(), |range| format!("{path} {range}")));
    let Some(content) = state.files.get(path) else {
        return StatusCode::NOT_FOUND.into_response();
    };
    let (status, body) = match range {
        Some(range) => (StatusCode::PARTIAL_CONTENT, slice_range(content, range)),
        None => (StatusCode::OK, content.as_slice()),
    };
    let first_half = body[..body.len() / 2].to_vec();
    match state.faults.get(path).copied() {
        None => (status, body.to_vec()).into_response(),
        Some(Fault::Status(status)) => status.into_response(),
        Some(Fault::RateLimit {
            retry_after_seconds,
        }) => (
            StatusCode::TOO_MANY_REQUESTS,
            [(RETRY_AFTER, retry_after_seconds)],
        )
            .into_response(),
        Some(Fault::StalledBody) => {
            let chunks = stream::iter([Ok::<_, Infallible>(first_half)]).chain(stream::pending());
            (status, Body::from_stream(chunks)).into_response()
        }
        Some(Fault::IgnoredRange) => content.clone().into_response(),
        Some(Fault::ShortRange) => (status, first_half).into_response(),
    }
}

fn slice_range<'a>(content: &'a [u8], range: &str) -> &'a [u8] {
    let (first, last) = range.trim_start_matches("bytes=").split_once('-').unwrap();
    &content[first.parse().unwrap()..=last.parse().unwrap_or(content.len() - 1)]
}
