//! A message has one `info` per language and part of its area. This makes one alert per warning.

use super::alert::Alert;

pub fn combine_infos(mut infos: Vec<Alert>) -> Vec<Alert> {
    // English comes first, so that it becomes the default text. The sort is stable.
    infos.sort_by_key(|info| info.text.language.primary_subtag() != "en");
    merge_areas(attach_translations(infos))
}

/// An `info` without a counterpart stays an alert of its own, so no language's readers miss it.
fn attach_translations(infos: Vec<Alert>) -> Vec<Alert> {
    let mut alerts: Vec<Alert> = Vec::new();
    for info in infos {
        let original = alerts
            .iter_mut()
            .filter(|alert| is_translation(&info, alert))
            .min_by_key(|alert| {
                (
                    alert.start != info.start,
                    alert.event_type != info.event_type,
                )
            });
        match original {
            Some(alert) => alert.translations.push(info.text),
            None => alerts.push(info),
        }
    }
    alerts
}

fn is_translation(info: &Alert, alert: &Alert) -> bool {
    let mut texts = alert.translations.iter().chain([&alert.text]);
    texts.all(|text| text.language != info.text.language)
        && (alert.severity, alert.end) == (info.severity, info.end)
        && alert.areas == info.areas
}

fn merge_areas(parts: Vec<Alert>) -> Vec<Alert> {
    let mut alerts: Vec<Alert> = Vec::new();
    for part in parts {
        let same_alert = alerts.iter_mut().find(|alert| {
            alert.text.title == part.text.title
                && (alert.severity, alert.start, alert.end) == (part.severity, part.start, part.end)
        });
        match same_alert {
            Some(alert) => alert.areas.extend(part.areas),
            None => alerts.push(part),
        }
    }
    alerts
}
