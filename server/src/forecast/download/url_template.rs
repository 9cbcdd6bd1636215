use jiff::Timestamp;
use serde::Deserialize;
use url::Url;

/// A URL with the placeholders `{date}` (YYYYMMDD), `{cycle}` (HH), and `{step}` or `{step:03}`.
#[derive(Clone, Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct UrlTemplate(String);

impl UrlTemplate {
    pub fn expand_url(&self, run_at: Timestamp, step: u16) -> Url {
        Url::parse(&self.replace_placeholders(run_at, step))
            .expect("try_from allows no placeholder in the origin")
    }

    fn replace_placeholders(&self, run_at: Timestamp, step: u16) -> String {
        self.0
            .replace("{date}", &run_at.strftime("%Y%m%d").to_string())
            .replace("{cycle}", &run_at.strftime("%H").to_string())
            .replace("{step}", &step.to_string())
            .replace("{step:03}", &format!("{step:03}"))
    }
}

impl TryFrom<String> for UrlTemplate {
    type Error = String;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let is_http_url = Url::parse(&text).is_ok_and(|url| {
            matches!(url.scheme(), "http" | "https") && !url.authority().contains('{')
        });
        if !is_http_url {
            return Err(format!(
                "url must be an http or https URL with a fixed host, got {text:?}"
            ));
        }
        let has_every_placeholder = ["{date}", "{cycle}", "{step"]
            .iter()
            .all(|placeholder| text.contains(placeholder));
        let template = Self(text);
        if !has_every_placeholder
            || template
                .replace_placeholders(Timestamp::UNIX_EPOCH, 0)
                .contains(['{', '}'])
        {
            return Err(format!(
                "url must contain {{date}}, {{cycle}}, {{step}} or {{step:03}}, and no other placeholder, got {:?}",
                template.0
            ));
        }
        Ok(template)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rejects_an_unknown_placeholder() {
        assert!(
            UrlTemplate::try_from("http://127.0.0.1/{date}/{cycle}/{step:3}".to_owned()).is_err()
        );
    }

    #[test]
    fn rejects_a_template_without_a_step() {
        assert!(UrlTemplate::try_from("http://127.0.0.1/{date}/{cycle}".to_owned()).is_err());
    }
}
