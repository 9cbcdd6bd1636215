//! Coordinates as people type or paste them into the search field.

use std::sync::LazyLock;

use regex::{Captures, Regex};

use crate::coordinates::{CoordinateError, Position};

static POSITION_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let lat_pattern = create_angle_pattern("lat", "NS");
    let lon_pattern = create_angle_pattern("lon", "EW");
    Regex::new(&format!(
        r"(?ix) ^ [(\[\s]* {lat_pattern} [,;/\s]+ {lon_pattern} [)\]\s]* $"
    ))
    .expect("the position pattern is valid")
});

fn create_angle_pattern(axis: &str, hemisphere_letters: &str) -> String {
    let number = r"[0-9]{1,3} (?: [.,] [0-9]+ )?";
    format!(
        r#"(?<{axis}_sign> [-+−–] )?
        (?<{axis}_degrees> {number} )
        (?: \s* [°º]
            (?: \s* (?<{axis}_minutes> {number} ) ['′’] )?
            (?: \s* (?<{axis}_seconds> {number} ) ["″”] )?
        )?
        (?: \s* (?<{axis}_hemisphere> [{hemisphere_letters}] ) )?"#
    )
}

/// Returns `None` if `text` does not have the form of coordinates.
pub fn parse_position(text: &str) -> Result<Option<Position>, CoordinateError> {
    POSITION_PATTERN
        .captures(text)
        .map(|captures| Position::new(read_angle(&captures, "lat"), read_angle(&captures, "lon")))
        .transpose()
}

fn read_angle(captures: &Captures, axis: &str) -> f64 {
    let get_group = |name: &str| {
        captures
            .name(&format!("{axis}_{name}"))
            .map_or("", |group| group.as_str())
    };
    let get_number = |name: &str| get_group(name).replace(',', ".").parse().unwrap_or(0.0);

    let magnitude =
        get_number("degrees") + get_number("minutes") / 60.0 + get_number("seconds") / 3600.0;
    let is_negative = matches!(get_group("sign"), "-" | "−" | "–")
        || matches!(get_group("hemisphere"), "S" | "s" | "W" | "w");
    if is_negative { -magnitude } else { magnitude }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accepts_common_notations() {
        let expected = Position::new(38.75, -9.5).unwrap();

        for text in [
            "38.75, -9.5",
            "38.75,-9.5",
            " (38.75 −9.5) ",
            "38,75; -9,5",
            "38,75, -9,5",
            "38.75° N, 9.5° W",
            "38.75n 9.5w",
            r#"38°45'00"N 9°30'00.0"W"#,
        ] {
            assert_eq!(parse_position(text), Ok(Some(expected)), "{text}");
        }
    }

    #[test]
    fn ignores_a_name_that_starts_with_a_number() {
        assert_eq!(parse_position("100 Mile House"), Ok(None));
    }

    #[test]
    fn rejects_latitude_out_of_range() {
        assert_eq!(
            parse_position("123.4, 5"),
            Err(CoordinateError::Latitude(123.4))
        );
    }
}
