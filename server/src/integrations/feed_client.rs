/// Which addresses a feed may be fetched from.
#[derive(Clone, Copy, Debug, Eq, PartialEq)]
pub enum AddressPolicy {
    PublicOnly,
    PublicAndLoopback,
}

pub struct FeedClient {
    pub address_policy: AddressPolicy,
}

impl FeedClient {
    pub fn new(address_policy: AddressPolicy) -> anyhow::Result<Self> {
        Ok(Self { address_policy })
    }
}
