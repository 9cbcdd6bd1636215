use serde_json::json;
use sqlx::MySqlPool;

use crate::support::TestApp;

#[sqlx::test]
async fn unknown_path_returns_problem_details(pool: MySqlPool) {
    let app = TestApp::new(pool);

    let response = app.server.get("/unknown").await;

    response.assert_header("content-type", "application/problem+json");
    response.assert_json_contains(&json!({"status": 404, "title": "Not Found"}));
}

#[sqlx::test]
async fn unsupported_method_returns_problem_details(pool: MySqlPool) {
    let app = TestApp::new(pool);

    let response = app.server.post("/health").await;

    response.assert_json_contains(&json!({"status": 405}));
}
