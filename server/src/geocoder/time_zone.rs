use std::sync::LazyLock;

use tzf_rs::EmbeddedFinder;

use crate::coordinates::Position;

static FINDER: LazyLock<EmbeddedFinder> = LazyLock::new(EmbeddedFinder::new);

/// The IANA time zone at `position`: a nautical `Etc/GMT` zone at sea, and `UTC` in a gap between
/// the simplified boundaries.
pub fn find_time_zone_name(position: Position) -> &'static str {
    match FINDER.get_tz_name(position.lon(), position.lat()) {
        "" => "UTC",
        name => name,
    }
}
