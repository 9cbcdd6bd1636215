use clearspell_server::hazards::cap::CapDocument;

use super::parse_cap_sample;

fn list_links(file_name: &str) -> Vec<String> {
    let CapDocument::Index(entries) = parse_cap_sample(file_name) else {
        panic!("expected an index in {file_name}");
    };
    entries
        .into_iter()
        .map(|entry| entry.link.unwrap())
        .collect()
}

#[test]
fn meteoalarm_index_has_two_distinct_links() {
    let mut links = list_links("index-meteoalarm-france.atom");

    links.sort();
    assert_eq!(
        links,
        [
            "04d497d4-d114-4d6b-93ba-13fa7ed577fe",
            "2f32f9f9-06df-48aa-b0a0-10493ea07c51"
        ]
        .map(|id| format!("https://feeds.meteoalarm.org/api/v1/warnings/feeds-france/{id}"))
    );
}

#[test]
fn thai_rss_index_has_three_links() {
    let links = list_links("index-thailand.rss");

    assert_eq!(
        (links.len(), &*links[0]),
        (
            3,
            "https://www.tmd.go.th/uploads/CAP/en/CAPTMD20261012165615_2.xml"
        )
    );
}

#[test]
fn nws_index_has_163_untyped_links() {
    assert_eq!(list_links("index-nws-2018.atom").len(), 163);
}
