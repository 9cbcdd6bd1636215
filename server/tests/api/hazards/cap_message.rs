use std::fmt::{self, Display};

/// `(lat, lon)` inside the default area of a message.
pub const LISBON: (f64, f64) = (38.72, -9.14);
pub const SINTRA: (f64, f64) = (38.8, -9.38);
/// Outside the default area, and inside `PORTO_AREA`.
pub const PORTO: (f64, f64) = (41.15, -8.61);

pub const LISBON_AREA: &str = "<polygon>38,-10 38,-8 40,-8 40,-10 38,-10</polygon>";
pub const PORTO_AREA: &str = "<polygon>40.5,-9 40.5,-8 42,-8 42,-9 40.5,-9</polygon>";

/// By default a moderate wind warning for Lisbon, for the 12 hours after the test clock's start.
#[derive(Clone)]
pub struct CapMessage(String);

impl CapMessage {
    pub fn new(identifier: &str) -> Self {
        Self(format!(
            "<alert xmlns='urn:oasis:names:tc:emergency:cap:1.2'>
               <identifier>{identifier}</identifier><sender>agency</sender><sent>2026-01-01T00:00:00-00:00</sent>
               <status>Actual</status><msgType>Alert</msgType><scope>Public</scope><references></references>
               <info>
                 <language>en-GB</language><event>Wind</event><responseType>Prepare</responseType>
                 <urgency>Expected</urgency><severity>Moderate</severity><certainty>Likely</certainty>
                 <onset></onset><expires>2026-01-01T12:00:00+00:00</expires><senderName>Weather Agency</senderName>
                 <headline>Warning {identifier}</headline><description>Gusts of 90 km/h.</description>
                 <instruction>Stay indoors.</instruction><web>https://agency.example/</web>
                 <parameter></parameter><area>{LISBON_AREA}</area>
               </info>
             </alert>"
        ))
    }

    /// Replaces the content of the first element that is named `element_name`.
    pub fn with(self, element_name: &str, content: &str) -> Self {
        let (head, rest) = self.0.split_once(&format!("<{element_name}>")).unwrap();
        let (_, tail) = rest.split_once(&format!("</{element_name}>")).unwrap();
        Self(format!(
            "{head}<{element_name}>{content}</{element_name}>{tail}"
        ))
    }

    pub fn with_reference(self, message_type: &str, identifier: &str) -> Self {
        self.with("msgType", message_type).with(
            "references",
            &format!("agency,{identifier},2026-01-01T00:00:00-00:00"),
        )
    }

    pub fn with_parameter(self, name: &str, value: &str) -> Self {
        self.with("parameter", &format_named_value(name, value))
    }

    pub fn with_geocodes(self, geocodes: &[(&str, &str)]) -> Self {
        let elements = geocodes.iter().map(|(scheme, code)| {
            format!("<geocode>{}</geocode>", format_named_value(scheme, code))
        });
        self.with("area", &elements.collect::<String>())
    }

    pub fn with_info_of(self, other: Self) -> Self {
        let info_and_end_tag = &other.0[other.0.find("<info>").unwrap()..];
        Self(self.0.replace("</alert>", info_and_end_tag))
    }
}

fn format_named_value(name: &str, value: &str) -> String {
    format!("<valueName>{name}</valueName><value>{value}</value>")
}

impl Display for CapMessage {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}
