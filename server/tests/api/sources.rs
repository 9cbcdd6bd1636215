use std::num::NonZeroU64;

use clearspell_server::sources::{
    ByteRange, DownloadConfig, SourceClient, SourceError, Validators,
};
use url::Url;
use wiremock::matchers::{any, header};
use wiremock::{Mock, MockServer, ResponseTemplate};

const MAX_BYTES: u64 = 10;
const RANGE: ByteRange = ByteRange {
    offset: 2,
    length: NonZeroU64::new(4),
};

fn create_client() -> SourceClient {
    SourceClient::new(&DownloadConfig {
        retry_delay_ms: 1,
        ..DownloadConfig::default()
    })
    .unwrap()
}

async fn start_server(response: ResponseTemplate) -> (MockServer, Url) {
    let server = MockServer::start().await;
    Mock::given(any())
        .respond_with(response)
        .mount(&server)
        .await;
    let url = format!("{}/feed?key=secret", server.uri()).parse().unwrap();
    (server, url)
}

#[tokio::test]
async fn retries_after_a_server_error() {
    let (server, url) = start_server(ResponseTemplate::new(200).set_body_string("data")).await;
    Mock::given(any())
        .respond_with(ResponseTemplate::new(503))
        .up_to_n_times(2)
        .with_priority(1)
        .mount(&server)
        .await;

    assert_eq!(
        create_client()
            .download_body(&url, MAX_BYTES)
            .await
            .unwrap(),
        b"data"
    );
}

#[tokio::test]
async fn does_not_retry_before_a_long_retry_after() {
    let (server, url) =
        start_server(ResponseTemplate::new(429).insert_header("retry-after", "3600")).await;

    create_client()
        .download_body(&url, MAX_BYTES)
        .await
        .unwrap_err();

    assert_eq!(server.received_requests().await.unwrap().len(), 1);
}

#[tokio::test]
async fn error_omits_the_query_string() {
    let (server, url) = start_server(ResponseTemplate::new(404)).await;

    let error = create_client()
        .download_body(&url, MAX_BYTES)
        .await
        .unwrap_err();

    assert_eq!(
        error.to_string(),
        format!("{}/feed answered 404 Not Found", server.uri())
    );
}

#[tokio::test]
async fn rejects_a_body_over_the_size_limit() {
    let (_server, url) =
        start_server(ResponseTemplate::new(200).set_body_string("eleven byte")).await;

    let result = create_client().download_body(&url, MAX_BYTES).await;

    assert!(matches!(result, Err(SourceError::TooLarge { .. })));
}

#[tokio::test]
async fn rejects_a_whole_file_in_reply_to_a_range_request() {
    let (_server, url) = start_server(ResponseTemplate::new(200).set_body_string("data")).await;

    let result = create_client().download_range(&url, RANGE, MAX_BYTES).await;

    assert!(matches!(result, Err(SourceError::RangeIgnored { .. })));
}

#[tokio::test]
async fn rejects_a_short_range() {
    let (_server, url) = start_server(ResponseTemplate::new(206).set_body_string("dat")).await;

    let result = create_client().download_range(&url, RANGE, MAX_BYTES).await;

    assert!(matches!(
        result,
        Err(SourceError::RangeLength {
            actual_length: 3,
            ..
        })
    ));
}

#[tokio::test]
async fn skips_an_unmodified_resource() {
    let (server, url) =
        start_server(ResponseTemplate::new(200).insert_header("etag", "\"v1\"")).await;
    Mock::given(header("if-none-match", "\"v1\""))
        .respond_with(ResponseTemplate::new(304))
        .with_priority(1)
        .mount(&server)
        .await;
    let client = create_client();
    let (_, validators) = client
        .download_if_modified(&url, &Validators::default(), MAX_BYTES)
        .await
        .unwrap()
        .unwrap();

    let result = client
        .download_if_modified(&url, &validators, MAX_BYTES)
        .await
        .unwrap();

    assert!(result.is_none());
}
