use std::time::Duration;

use clearspell_server::database::AdvisoryLock;
use clearspell_server::jobs::status::{JobStatus, list_job_statuses};
use clearspell_server::jobs::{Job, JobError, JobRunner};
use futures::future::BoxFuture;
use sqlx::MySqlPool;
use tokio_util::sync::CancellationToken;

use crate::support::TestApp;

const JOB_ID: &str = "test/job";

struct FakeJob(Result<(), &'static str>);

impl Job for FakeJob {
    fn id(&self) -> String {
        JOB_ID.to_owned()
    }

    fn interval(&self) -> Duration {
        Duration::from_secs(60)
    }

    fn run(&mut self) -> BoxFuture<'_, Result<(), JobError>> {
        Box::pin(async { Ok(self.0?) })
    }
}

async fn run_fake_job(app: &TestApp, result: Result<(), &'static str>) -> Option<JobStatus> {
    JobRunner::new(&app.state, vec![Box::new(FakeJob(result))])
        .run_all_once()
        .await;
    list_job_statuses(&app.state.pool).await.unwrap().pop()
}

#[sqlx::test]
async fn failure_records_its_message(pool: MySqlPool) {
    let app = TestApp::new(pool);

    let status = run_fake_job(&app, Err("feed is empty")).await.unwrap();

    assert_eq!(status.last_error.as_deref(), Some("feed is empty"));
}

#[sqlx::test]
async fn failure_keeps_the_time_of_the_last_success(pool: MySqlPool) {
    let app = TestApp::new(pool);
    app.set_time("2026-01-01T06:00:00Z");
    run_fake_job(&app, Ok(())).await;
    app.set_time("2026-01-01T07:00:00Z");

    let status = run_fake_job(&app, Err("feed is empty")).await.unwrap();

    assert_eq!(
        status.last_success_at.unwrap().to_string(),
        "2026-01-01T06:00:00Z"
    );
}

#[sqlx::test]
async fn success_clears_the_last_error(pool: MySqlPool) {
    let app = TestApp::new(pool);
    run_fake_job(&app, Err("feed is empty")).await;

    let status = run_fake_job(&app, Ok(())).await.unwrap();

    assert_eq!(status.last_error, None);
}

#[sqlx::test]
async fn job_is_skipped_while_another_process_holds_its_lock(pool: MySqlPool) {
    let app = TestApp::new(pool);
    let _lock = AdvisoryLock::acquire(&app.state.pool, JOB_ID, Duration::ZERO)
        .await
        .unwrap();

    assert!(run_fake_job(&app, Ok(())).await.is_none());
}

/// Signals that it has started, and never finishes.
struct EndlessJob(CancellationToken);

impl Job for EndlessJob {
    fn id(&self) -> String {
        JOB_ID.to_owned()
    }

    fn interval(&self) -> Duration {
        Duration::MAX
    }

    fn run(&mut self) -> BoxFuture<'_, Result<(), JobError>> {
        self.0.cancel();
        Box::pin(std::future::pending())
    }
}

#[sqlx::test]
async fn running_job_is_not_reported_as_interrupted(pool: MySqlPool) {
    let app = TestApp::new(pool);
    let start_signal = CancellationToken::new();
    let mut runner = JobRunner::new(&app.state, vec![Box::new(EndlessJob(start_signal.clone()))]);
    tokio::spawn(async move { runner.run_all_once().await });
    start_signal.cancelled().await;

    let statuses = list_job_statuses(&app.state.pool).await.unwrap();

    assert_eq!(statuses[0].last_error, None);
}
