use clearspell_server::sources::{
    BucketListingError, BucketObject, DownloadConfig, SourceClient, list_bucket_objects,
};
use wiremock::matchers::{any, query_param};
use wiremock::{Mock, MockServer, ResponseTemplate};

fn create_page(content: &str) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_string(format!(
        r#"<ListBucketResult xmlns="http://s3.amazonaws.com/doc/2006-03-01/">{content}</ListBucketResult>"#
    ))
}

async fn start_server(response: ResponseTemplate) -> MockServer {
    let server = MockServer::start().await;
    Mock::given(any())
        .respond_with(response)
        .mount(&server)
        .await;
    server
}

async fn list_objects(server: &MockServer) -> Result<Vec<BucketObject>, BucketListingError> {
    let client = SourceClient::new(&DownloadConfig::default()).unwrap();
    let bucket_url = format!("{}/bucket/", server.uri()).parse().unwrap();
    list_bucket_objects(&client, &bucket_url, "day/").await
}

#[tokio::test]
async fn follows_the_continuation_token() {
    let server = start_server(create_page(
        "<Contents><Key>day/1</Key></Contents><NextContinuationToken>a+b=</NextContinuationToken>",
    ))
    .await;
    Mock::given(query_param("continuation-token", "a+b="))
        .and(query_param("prefix", "day/"))
        .respond_with(create_page("<Contents><Key>day/2</Key></Contents>"))
        .with_priority(1)
        .mount(&server)
        .await;

    let objects = list_objects(&server).await.unwrap();

    let paths: Vec<_> = objects.iter().map(|object| object.url.path()).collect();
    assert_eq!(paths, ["/bucket/day/1", "/bucket/day/2"]);
}

#[tokio::test]
async fn keeps_object_urls_below_the_bucket() {
    let server = start_server(create_page("<Contents><Key>../a?b</Key></Contents>")).await;

    let objects = list_objects(&server).await.unwrap();

    assert_eq!(objects[0].url.path(), "/bucket/a%3Fb");
}

#[tokio::test]
async fn rejects_a_response_that_is_not_a_listing() {
    let server = start_server(ResponseTemplate::new(200).set_body_string("<html></html>")).await;

    let error = list_objects(&server).await.unwrap_err();

    assert!(matches!(error, BucketListingError::Format { .. }));
}

#[tokio::test]
async fn rejects_a_listing_that_never_ends() {
    let server = start_server(create_page(
        "<NextContinuationToken>a</NextContinuationToken>",
    ))
    .await;

    let error = list_objects(&server).await.unwrap_err();

    assert!(matches!(error, BucketListingError::TooManyPages { .. }));
}
