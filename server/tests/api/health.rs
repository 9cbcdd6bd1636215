use serde_json::json;
use sqlx::MySqlPool;

use crate::support::TestApp;

#[sqlx::test]
async fn reports_ok_with_a_database(pool: MySqlPool) {
    let app = TestApp::new(pool);

    let response = app.server.get("/health").await;

    response.assert_json_contains(&json!({"status": "ok", "isDatabaseAvailable": true}));
}

#[sqlx::test]
async fn reports_degraded_without_a_database(pool: MySqlPool) {
    let app = TestApp::new(pool);
    app.state.pool.close().await;

    let response = app.server.get("/health").await;

    response.assert_status_ok();
    response.assert_json_contains(&json!({"status": "degraded", "isDatabaseAvailable": false}));
}
