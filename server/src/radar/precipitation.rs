use crate::grid::Interpolate;

const CODES_PER_MM_PER_HOUR: f32 = 100.0;

/// The content of one cell of a frame. The code is the rate in 0.01 mm/h, negated for snow. Rates
/// are capped at 327 mm/h; higher ones come from hail.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Precipitation(pub(super) i16);

impl Precipitation {
    pub const NO_COVERAGE: Self = Self(i16::MIN);

    /// `rate` is in mm/h of water, or NaN without coverage.
    #[inline]
    pub fn new(rate: f32, is_snow: bool) -> Self {
        if rate.is_nan() {
            return Self::NO_COVERAGE;
        }
        let code = (rate * CODES_PER_MM_PER_HOUR + 0.5) as i16;
        Self(if is_snow { -code } else { code })
    }

    #[inline]
    pub fn rate(self) -> Option<f32> {
        (self != Self::NO_COVERAGE).then(|| f32::from(self.0).abs() / CODES_PER_MM_PER_HOUR)
    }

    #[inline]
    pub fn is_snow(self) -> bool {
        self.0 < 0 && self != Self::NO_COVERAGE
    }
}

impl Default for Precipitation {
    fn default() -> Self {
        Self::NO_COVERAGE
    }
}

/// The type is the one that contributes more to the rate.
impl Interpolate for Precipitation {
    #[inline]
    fn interpolate(self, other: Self, weight: f32) -> Self {
        if self == other {
            return self;
        }
        if self == Self::NO_COVERAGE || other == Self::NO_COVERAGE {
            return if weight < 0.5 { self } else { other };
        }
        let own_part = f32::from(self.0) * (1.0 - weight);
        let other_part = f32::from(other.0) * weight;
        Self((own_part.abs() + other_part.abs() + 0.5).copysign(own_part + other_part) as i16)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn extreme_snow_rate_is_capped_and_stays_covered() {
        assert_eq!(Precipitation::new(600.0, true).rate(), Some(327.67));
    }

    #[test]
    fn rate_does_not_dip_between_snow_and_rain() {
        let (snow, rain) = (
            Precipitation::new(2.0, true),
            Precipitation::new(2.0, false),
        );

        assert_eq!(snow.interpolate(rain, 0.4), snow);
        assert_eq!(snow.interpolate(rain, 0.6), rain);
    }
}
