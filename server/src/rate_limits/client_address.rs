use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use ipnet::IpNet;
use serde::Deserialize;

/// One subscriber controls a whole /64 network.
const IPV6_SUBSCRIBER_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// The address or CIDR range of a reverse proxy that appends its peer to `X-Forwarded-For`.
#[derive(Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct TrustedProxy(IpNet);

impl TryFrom<String> for TrustedProxy {
    type Error = String;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
            .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
            .map(Self)
            .map_err(|_| {
                format!("a trusted proxy must be an IP address or CIDR range, got {text:?}")
            })
    }
}

/// The address that a request counts against: the nearest hop that is not a trusted proxy. Entries
/// of `forwarded_for` beyond that hop come from the client, which can forge them.
pub fn find_client_address(
    peer_address: IpAddr,
    forwarded_for: &str,
    trusted_proxies: &[TrustedProxy],
) -> IpAddr {
    let mut hops = forwarded_for.rsplit(',').map_while(parse_hop);
    let mut address = peer_address.to_canonical();
    while trusted_proxies
        .iter()
        .any(|proxy| proxy.0.contains(&address))
        && let Some(hop) = hops.next()
    {
        address = hop.to_canonical();
    }
    match address {
        IpAddr::V4(_) => address,
        IpAddr::V6(address) => (address & IPV6_SUBSCRIBER_MASK).into(),
    }
}

/// Some proxies append the client's port.
fn parse_hop(text: &str) -> Option<IpAddr> {
    let text = text.trim();
    text.parse()
        .or_else(|_| text.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_address(peer_address: &str, forwarded_for: &str) -> String {
        let trusted_proxy = TrustedProxy::try_from("10.0.0.0/8".to_owned()).unwrap();
        find_client_address(
            peer_address.parse().unwrap(),
            forwarded_for,
            &[trusted_proxy],
        )
        .to_string()
    }

    #[test]
    fn ignores_the_header_from_an_untrusted_peer() {
        assert_eq!(find_address("192.0.2.1", "198.51.100.7"), "192.0.2.1");
    }

    #[test]
    fn ignores_entries_that_the_client_sent() {
        assert_eq!(
            find_address("10.0.0.1", "198.51.100.7, 192.0.2.1, 10.0.0.2"),
            "192.0.2.1"
        );
    }

    #[test]
    fn accepts_an_entry_with_a_port() {
        assert_eq!(find_address("10.0.0.1", "192.0.2.1:50000"), "192.0.2.1");
    }

    #[test]
    fn reduces_an_ipv6_address_to_its_network() {
        assert_eq!(find_address("2001:db8:1:2:3:4:5:6", ""), "2001:db8:1:2::");
    }
}
