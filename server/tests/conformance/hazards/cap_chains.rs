use itertools::Itertools;
use sqlx::MySqlPool;

use super::{create_app, read_sample};

const ECCC_FILE_NAMES: [&str; 3] = [
    "cap-eccc-1-alert.xml",
    "cap-eccc-2-update.xml",
    "cap-eccc-3-ended.xml",
];
const CONTINUED_POSITION: (f64, f64) = (43.06, -81.318);
const ENDED_POSITION: (f64, f64) = (43.387, -81.533);

#[sqlx::test]
async fn eccc_alert_in_two_languages_is_one_hazard(pool: MySqlPool) {
    let mut app = create_app(pool, "cap", "");

    app.publish_cap_sample(ECCC_FILE_NAMES[0]).await;

    assert_eq!(
        app.list_summaries().await,
        [["moderate", "2026-08-22T20:24:00Z", "2026-08-22T21:24:00Z"]]
    );
    assert!(app.is_covered(CONTINUED_POSITION).await);
    assert!(app.is_covered(ENDED_POSITION).await);
}

#[sqlx::test]
async fn eccc_update_ends_part_of_the_area(pool: MySqlPool) {
    let mut app = create_app(pool, "cap", "");
    app.publish_cap_sample(ECCC_FILE_NAMES[0]).await;

    app.publish_cap_sample(ECCC_FILE_NAMES[1]).await;

    let hazard = app
        .list_all_hazards()
        .await
        .into_iter()
        .exactly_one()
        .unwrap();
    assert_eq!(hazard["end"], "2026-08-22T21:42:00Z");
    assert!(app.is_covered(CONTINUED_POSITION).await);
    assert!(!app.is_covered(ENDED_POSITION).await);
}

#[sqlx::test]
async fn eccc_chain_notifies_once(pool: MySqlPool) {
    let mut app = create_app(pool, "cap", "");
    app.set_time("2026-08-22T20:00:00Z");
    let token = app.create_subscriber(CONTINUED_POSITION).await;
    let mut titles = Vec::new();

    for file_name in ECCC_FILE_NAMES {
        app.publish_cap_sample(file_name).await;
        titles.extend(app.receive_titles(&token).await);
    }

    assert_eq!(titles, ["yellow warning - severe thunderstorm - in effect"]);
}

#[sqlx::test]
async fn eccc_chain_leaves_no_hazard_in_any_order(pool: MySqlPool) {
    for file_names in ECCC_FILE_NAMES.into_iter().permutations(3) {
        sqlx::raw_sql("DELETE FROM cap_messages")
            .execute(&pool)
            .await
            .unwrap();
        let mut app = create_app(pool.clone(), "cap", "keep_unlisted = true");
        // No message has expired yet.
        app.set_time("2026-08-22T21:00:00Z");

        for file_name in &file_names {
            app.remove_published_files();
            app.publish_file(read_sample(file_name)).await;
        }

        assert!(app.list_all_hazards().await.is_empty(), "{file_names:?}");
    }
}

#[sqlx::test]
async fn cancel_and_past_urgency_remove_the_referenced_alert(pool: MySqlPool) {
    for (file_name, sender, identifier) in [
        (
            "cap-ipaws-cancel.xml",
            "bbrundage@dps.state.nv.us",
            "AS-NV-e18921c7-1b35-4a81-9705-42d25c265ddd",
        ),
        ("cap-ntwc-3-ended.xml", "ntwc@noaa.gov", "PAAQ-1-t2ssp5"),
    ] {
        let mut app = create_app(pool.clone(), "cap", "");
        app.set_time("2011-10-05T14:00:00Z");
        let referenced_alert = read_sample("cap-nsw-circle.xml")
            .replace("webmaster@rfs.nsw.gov.au", sender)
            .replace("tag:www.rfs.nsw.gov.au2011-10-06:40184", identifier);
        app.publish_file(referenced_alert).await;
        assert_eq!(app.list_all_hazards().await.len(), 1);

        app.publish_file(read_sample(file_name)).await;

        assert!(app.list_all_hazards().await.is_empty(), "{file_name}");
    }
}
