//! The addresses that a feed's content may direct the server to. The operator chooses a feed's own
//! address, but its producer chooses the links, which must not reach the operator's network.

use std::net::{IpAddr, Ipv4Addr, Ipv6Addr};

use ipnet::{Ipv4Net, Ipv6Net};
use url::{Host, Url};

/// The ranges of IANA's special-purpose registry that `Ipv4Addr` has no stable predicate for.
const RESERVED_IPV4_RANGES: [Ipv4Net; 5] = [
    Ipv4Net::new_assert(Ipv4Addr::new(0, 0, 0, 0), 8),
    Ipv4Net::new_assert(Ipv4Addr::new(100, 64, 0, 0), 10),
    Ipv4Net::new_assert(Ipv4Addr::new(192, 0, 0, 0), 24),
    Ipv4Net::new_assert(Ipv4Addr::new(198, 18, 0, 0), 15),
    Ipv4Net::new_assert(Ipv4Addr::new(224, 0, 0, 0), 3),
];
const GLOBAL_IPV6_RANGE: Ipv6Net =
    Ipv6Net::new_assert(Ipv6Addr::new(0x2000, 0, 0, 0, 0, 0, 0, 0), 3);

#[derive(Debug, thiserror::Error)]
#[error(
    "refused a link that is not an http or https URL of the feed's origin or of a public address"
)]
pub struct RefusedLink;

#[derive(Clone)]
pub struct LinkPolicy {
    /// `None` for a feed with a `path`.
    pub feed_url: Option<Url>,
}

impl LinkPolicy {
    /// A host name passes here, and is checked by `allows_address` when the client connects.
    pub fn check_url(&self, url: &Url) -> Result<(), RefusedLink> {
        let is_allowed = match (url.host(), &self.feed_url) {
            _ if !matches!(url.scheme(), "http" | "https") => false,
            (_, Some(feed_url)) if feed_url.origin() == url.origin() => true,
            (Some(Host::Ipv4(address)), _) => is_public_address(address.into()),
            (Some(Host::Ipv6(address)), _) => is_public_address(address.into()),
            // The feed's own host may be private, so its other ports are closed.
            (Some(Host::Domain(host_name)), _) => {
                !self.is_feed_host(host_name) || url.port().is_none()
            }
            (None, _) => false,
        };
        is_allowed.then_some(()).ok_or(RefusedLink)
    }

    pub fn allows_address(&self, host_name: &str, address: IpAddr) -> bool {
        self.is_feed_host(host_name) || is_public_address(address)
    }

    fn is_feed_host(&self, host_name: &str) -> bool {
        self.feed_url.as_ref().and_then(Url::host_str) == Some(host_name)
    }
}

fn is_public_address(address: IpAddr) -> bool {
    match address.to_canonical() {
        IpAddr::V4(address) => {
            !(address.is_private()
                || address.is_loopback()
                || address.is_link_local()
                || RESERVED_IPV4_RANGES
                    .iter()
                    .any(|range| range.contains(&address)))
        }
        IpAddr::V6(address) => GLOBAL_IPV6_RANGE.contains(&address),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_policy() -> LinkPolicy {
        LinkPolicy {
            feed_url: "http://mirror.example:8000/index.atom".parse().ok(),
        }
    }

    fn is_allowed(url: &str) -> bool {
        create_policy().check_url(&url.parse().unwrap()).is_ok()
    }

    #[test]
    fn allows_the_origin_of_the_feed_and_public_hosts() {
        for url in [
            "http://mirror.example:8000/1.xml",
            "https://other.example/1.xml",
            "http://203.0.113.5/1.xml",
        ] {
            assert!(is_allowed(url), "{url}");
        }
    }

    #[test]
    fn refuses_other_schemes() {
        assert!(!is_allowed("file:///feeds/alert.xml"));
        assert!(!is_allowed("ftp://other.example/alert.xml"));
    }

    #[test]
    fn refuses_private_addresses_in_every_notation() {
        for host in [
            "127.0.0.1",
            "2130706433",
            "0.0.0.0",
            "10.1.2.3",
            "169.254.1.1",
            "100.64.0.1",
            "[::1]",
            "[fd00::1]",
            "[::ffff:10.1.2.3]",
        ] {
            assert!(!is_allowed(&format!("http://{host}/")), "{host}");
        }
    }

    #[test]
    fn refuses_another_port_of_the_feed_host() {
        assert!(!is_allowed("http://mirror.example:9000/"));
    }

    #[test]
    fn only_the_feed_host_may_resolve_to_a_private_address() {
        let address = "10.1.2.3".parse().unwrap();

        assert!(create_policy().allows_address("mirror.example", address));
        assert!(!create_policy().allows_address("other.example", address));
    }
}
