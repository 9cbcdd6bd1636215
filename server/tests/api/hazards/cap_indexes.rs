use sqlx::MySqlPool;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::cap_message::{CapMessage, LISBON};
use super::feed_app::{CAP_FEED, FeedApp, list_requested_paths, serve_text};

fn format_index(links: &[&str], version: &str) -> String {
    let entries = links
        .iter()
        .map(|link| format!("<entry><link href='{link}'/><updated>{version}</updated></entry>"));
    format!(
        "<feed xmlns='http://www.w3.org/2005/Atom'>{}</feed>",
        entries.collect::<String>()
    )
}

/// Makes the index the server's only document.
async fn replace_index(server: &MockServer, links: &[&str]) {
    server.reset().await;
    serve_text(server, "/index", format_index(links, "v1")).await;
}

/// A remote index from which the default message `a` has been ingested.
async fn start_feed(pool: MySqlPool) -> (FeedApp, MockServer) {
    let server = MockServer::start().await;
    let mut app = FeedApp::new(
        pool,
        &CAP_FEED.replace("path = 'feed'", &format!("url = '{}/index'", server.uri())),
    );
    replace_index(&server, &["a"]).await;
    serve_text(&server, "/a", CapMessage::new("a")).await;
    app.poll_feeds().await;
    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
    (app, server)
}

#[sqlx::test]
async fn does_not_download_an_unchanged_entry_again(pool: MySqlPool) {
    let (mut app, server) = start_feed(pool).await;

    app.poll_feeds().await;

    assert_eq!(
        list_requested_paths(&server).await,
        ["/index", "/a", "/index"]
    );
}

#[sqlx::test]
async fn downloads_an_entry_again_when_its_date_changes(pool: MySqlPool) {
    let (mut app, server) = start_feed(pool).await;
    server.reset().await;
    serve_text(&server, "/index", format_index(&["a"], "v2")).await;
    serve_text(&server, "/a", CapMessage::new("b")).await;

    app.poll_feeds().await;

    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning b"]);
}

#[sqlx::test]
async fn removal_from_the_index_ends_an_alert(pool: MySqlPool) {
    let (mut app, server) = start_feed(pool).await;
    replace_index(&server, &[]).await;

    app.poll_feeds().await;

    assert!(app.list_alert_titles(LISBON).await.is_empty());
}

#[sqlx::test]
async fn failed_poll_keeps_the_alerts(pool: MySqlPool) {
    let (mut app, server) = start_feed(pool).await;
    for (status, body) in [
        (503, ""),
        (200, ""),
        (200, "<html>Maintenance</html>"),
        (200, "<feed><entry>"),
    ] {
        server.reset().await;
        let response = ResponseTemplate::new(status).set_body_string(body);
        Mock::given(path("/index"))
            .respond_with(response)
            .mount(&server)
            .await;

        assert_eq!(app.poll_feeds().await, ["hazards/cap"]);

        assert_eq!(
            app.list_alert_titles(LISBON).await,
            ["Warning a"],
            "{status} {body}"
        );
    }
}

#[sqlx::test]
async fn unreadable_entry_neither_drops_the_others_nor_clears_an_alert(pool: MySqlPool) {
    let (mut app, server) = start_feed(pool).await;
    replace_index(&server, &["update-of-a", "b"]).await;
    serve_text(&server, "/b", CapMessage::new("b")).await;

    app.poll_feeds().await;

    assert_eq!(
        app.list_alert_titles(LISBON).await,
        ["Warning a", "Warning b"]
    );
    assert_eq!(app.get_alert_coverage(LISBON).await, "incomplete");
}

#[sqlx::test]
async fn remote_index_cannot_name_a_local_file(pool: MySqlPool) {
    let (mut app, server) = start_feed(pool).await;
    app.write_file("local", CapMessage::new("local"));
    let local_path = app.resolve_path("local").display().to_string();
    replace_index(
        &server,
        &["a", &local_path, &format!("file://{local_path}")],
    )
    .await;

    app.poll_feeds().await;

    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
}

#[sqlx::test]
async fn remote_index_cannot_reach_a_private_server_by_address_name_or_redirect(pool: MySqlPool) {
    let (mut app, server) = start_feed(pool).await;
    let private_server = MockServer::start().await;
    let address_link = private_server.uri();
    let name_link = address_link.replace("127.0.0.1", "localhost");
    replace_index(&server, &[&address_link, &name_link, "redirect"]).await;
    let redirect = ResponseTemplate::new(302).insert_header("location", &address_link);
    Mock::given(path("/redirect"))
        .respond_with(redirect)
        .mount(&server)
        .await;

    app.poll_feeds().await;

    assert_eq!(list_requested_paths(&server).await, ["/index", "/redirect"]);
    assert!(list_requested_paths(&private_server).await.is_empty());
}

#[sqlx::test]
async fn local_index_reads_only_files_below_its_directory(pool: MySqlPool) {
    let mut app = FeedApp::new(pool, CAP_FEED);
    std::fs::create_dir(app.resolve_path("feed/messages")).unwrap();
    app.write_file("feed/messages/a", CapMessage::new("a"));
    app.write_file("b", CapMessage::new("b"));

    app.publish_file("<rss><channel><item><link>messages/a</link></item><item><link>../b</link></item></channel></rss>").await;

    assert_eq!(app.list_alert_titles(LISBON).await, ["Warning a"]);
}

/// The paths that two polls request while `limited_path` answers 429 with a long `Retry-After`.
async fn list_paths_under_rate_limit(pool: MySqlPool, limited_path: &str) -> Vec<String> {
    let (mut app, server) = start_feed(pool).await;
    replace_index(&server, &["b"]).await;
    Mock::given(path(limited_path))
        .respond_with(ResponseTemplate::new(429).insert_header("retry-after", "600"))
        .with_priority(1)
        .mount(&server)
        .await;
    app.poll_feeds().await;
    app.poll_feeds().await;
    list_requested_paths(&server).await
}

#[sqlx::test]
async fn retry_after_pauses_requests_for_the_index(pool: MySqlPool) {
    assert_eq!(
        list_paths_under_rate_limit(pool, "/index").await,
        ["/index"]
    );
}

#[sqlx::test]
async fn retry_after_pauses_requests_for_links(pool: MySqlPool) {
    assert_eq!(
        list_paths_under_rate_limit(pool, "/b").await,
        ["/index", "/b", "/index"]
    );
}
