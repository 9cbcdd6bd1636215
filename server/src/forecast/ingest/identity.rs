//! Which GRIB messages a forecast uses, and the conversion of their units.

use crate::forecast::formulas::KMH_PER_METRE_PER_SECOND;
use crate::forecast::variable::Variable;
use crate::grid::grib::{Message, Product};

pub const NCEP_CENTRE: u16 = 7;
pub const DWD_CENTRE: u16 = 78;
pub const ECMWF_CENTRE: u16 = 98;

/// Codes of GRIB table 4.201, from the least to the most hazardous: rain, snow, ice pellets and
/// freezing rain.
pub const FLAGGED_TYPE_CODES: [u8; 4] = [1, 5, 8, 3];

const GROUND: u8 = 1;
const ATMOSPHERE: u8 = 10;
const MOST_UNSTABLE_PARCEL: u8 = 17;
const MEAN_SEA_LEVEL: u8 = 101;
const ABOVE_GROUND: u8 = 103;
const ATMOSPHERE_LAYER: u8 = 200;
const LOW_CLOUD_LAYER: u8 = 214;
const MIDDLE_CLOUD_LAYER: u8 = 224;

const ZERO_CELSIUS_IN_KELVIN: f32 = 273.15;
const STANDARD_GRAVITY: f32 = 9.80665;

/// A stored variable, or an input from which one is computed.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Quantity {
    Stored(Variable),
    LowCloud,
    MiddleCloud,
    /// From 0 to 1: whether the precipitation has this one of `FLAGGED_TYPE_CODES`.
    TypeFlag(u8),
}

/// A native value times `factor` plus `offset` is in the unit of `quantity`.
#[derive(Clone, Copy, Debug)]
pub struct Identity {
    pub quantity: Quantity,
    pub factor: f32,
    pub offset: f32,
}

pub fn identify_message(message: &Message, product: Product) -> Option<Identity> {
    let (quantity, factor) = identify_standard_parameter(message.parameter, product)
        .or_else(|| identify_local_parameter(message))?;
    let is_temperature = matches!(
        quantity,
        Quantity::Stored(Variable::Temperature | Variable::DewPoint)
    );
    Some(Identity {
        quantity,
        factor,
        offset: if is_temperature {
            -ZERO_CELSIUS_IN_KELVIN
        } else {
            0.0
        },
    })
}

fn identify_standard_parameter(parameter: [u8; 3], product: Product) -> Option<(Quantity, f32)> {
    let (variable, factor) = match (parameter, product.surface_type, product.level) {
        ([0, 0, 0], ABOVE_GROUND, Some(2.0)) => (Variable::Temperature, 1.0),
        ([0, 0, 6], ABOVE_GROUND, Some(2.0)) => (Variable::DewPoint, 1.0),
        ([0, 1, 1], ABOVE_GROUND, Some(2.0)) => (Variable::Humidity, 1.0),
        ([0, 1, 8 | 52], GROUND, _) => (Variable::Precipitation, 1.0),
        ([0, 1, 19], GROUND, _) => (Variable::PrecipitationType, 1.0),
        ([0, 2, 2], ABOVE_GROUND, Some(10.0)) => (Variable::WindU, KMH_PER_METRE_PER_SECOND),
        ([0, 2, 3], ABOVE_GROUND, Some(10.0)) => (Variable::WindV, KMH_PER_METRE_PER_SECOND),
        ([0, 2, 22], GROUND, _) | ([0, 2, 22], ABOVE_GROUND, Some(10.0)) => {
            (Variable::Gust, KMH_PER_METRE_PER_SECOND)
        }
        ([0, 3, 0 | 1], MEAN_SEA_LEVEL, _) => (Variable::Pressure, 0.01),
        ([0, 3, 4], GROUND, _) => (Variable::Orography, STANDARD_GRAVITY.recip()),
        ([0, 3, 5 | 6], GROUND, _) => (Variable::Orography, 1.0),
        ([0, 6, 1], GROUND | ATMOSPHERE | ATMOSPHERE_LAYER, _) => (Variable::Cloud, 1.0),
        ([0, 6, 1 | 3], LOW_CLOUD_LAYER, _) => return Some((Quantity::LowCloud, 1.0)),
        ([0, 6, 1 | 4], MIDDLE_CLOUD_LAYER, _) => return Some((Quantity::MiddleCloud, 1.0)),
        ([0, 7, 6], GROUND | MOST_UNSTABLE_PARCEL, _) => (Variable::Cape, 1.0),
        ([0, 14, 0], ATMOSPHERE | ATMOSPHERE_LAYER, _) => (Variable::Ozone, 1.0),
        ([0, 19, 0], GROUND, _) => (Variable::Visibility, 1.0),
        ([2, 0, 0], GROUND, _) => (Variable::LandFraction, 1.0),
        ([10, 0, 3], GROUND, _) => (Variable::WaveHeight, 1.0),
        _ => return None,
    };
    Some((Quantity::Stored(variable), factor))
}

/// Each centre assigns the numbers from 192 itself.
fn identify_local_parameter(message: &Message) -> Option<(Quantity, f32)> {
    let [rain, snow, ice_pellets, freezing_rain] = FLAGGED_TYPE_CODES.map(Quantity::TypeFlag);
    match (message.centre, message.parameter) {
        (NCEP_CENTRE, [0, 1, 192]) => Some((rain, 1.0)),
        (NCEP_CENTRE, [0, 1, 193]) => Some((freezing_rain, 1.0)),
        (NCEP_CENTRE, [0, 1, 194]) => Some((ice_pellets, 1.0)),
        (NCEP_CENTRE, [0, 1, 195]) => Some((snow, 1.0)),
        (ECMWF_CENTRE, [0, 1, 193]) => Some((Quantity::Stored(Variable::Precipitation), 1000.0)),
        (ECMWF_CENTRE, [0, 6, 192]) => Some((Quantity::Stored(Variable::Cloud), 100.0)),
        (ECMWF_CENTRE, [0, 6, 193]) => Some((Quantity::LowCloud, 100.0)),
        (ECMWF_CENTRE, [0, 6, 194]) => Some((Quantity::MiddleCloud, 100.0)),
        _ => None,
    }
}
