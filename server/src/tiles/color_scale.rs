//! The tables that colour the tiles and fill the legends.

use super::layer::LegendStop;
use crate::grid::Interpolate;

/// Red, green and blue from 0 to 255.
pub(super) type Rgb = [f32; 3];

/// Ascending values with their colours as `0xRRGGBB`.
#[derive(Clone, Copy)]
pub(super) struct ColorScale(&'static [(f32, u32)]);

pub(super) const RAIN_SCALE: ColorScale = ColorScale(&[
    (0.1, 0xA9DBF8),
    (1.0, 0x62B2F0),
    (2.5, 0x2B7CDD),
    (5.0, 0x3A43B5),
    (10.0, 0x7A1F96),
    (25.0, 0xFFB020),
]);

pub(super) const SNOW_SCALE: ColorScale =
    ColorScale(&[(0.1, 0xE6DDF7), (1.0, 0xC3B0E8), (2.5, 0x9680C9)]);

pub(super) const WIND_SCALE: ColorScale = ColorScale(&[
    (0.0, 0xE3F0FE),
    (10.0, 0xA9DBF8),
    (20.0, 0x5FCBBE),
    (30.0, 0xB5DB6B),
    (40.0, 0xF7C65E),
    (60.0, 0xF2803F),
    (80.0, 0xDB4060),
    (120.0, 0xA040C0),
]);

pub(super) const WAVE_SCALE: ColorScale = ColorScale(&[
    (0.0, 0xDDF5F0),
    (1.0, 0x86D8D4),
    (2.0, 0x3FA5E0),
    (3.0, 0x2F66D0),
    (4.0, 0x6A3FB8),
    (6.0, 0xC93F94),
    (9.0, 0xFFB020),
]);

pub(super) const TEMPERATURE_SCALE: ColorScale = ColorScale(&[
    (-40.0, 0x7A1F96),
    (-20.0, 0x3A43B5),
    (-10.0, 0x2B7CDD),
    (0.0, 0x9FDCF5),
    (10.0, 0x7FCB8A),
    (20.0, 0xF7DC5E),
    (30.0, 0xF2803F),
    (40.0, 0xB8283C),
]);

pub(super) const HUMIDITY_SCALE: ColorScale = ColorScale(&[
    (0.0, 0xAE4B06),
    (20.0, 0xE3A254),
    (40.0, 0xF5E3B5),
    (60.0, 0xA5DDD3),
    (80.0, 0x45A6CF),
    (100.0, 0x2450B0),
]);

pub(super) const PRESSURE_SCALE: ColorScale = ColorScale(&[
    (960.0, 0x9660D0),
    (980.0, 0x4F82E8),
    (1000.0, 0x8CD0F2),
    (1010.0, 0xDDF0EA),
    (1020.0, 0xF9DE96),
    (1030.0, 0xF7A258),
    (1050.0, 0xDB5055),
]);

impl ColorScale {
    pub const fn stop_count(self) -> usize {
        self.0.len()
    }

    /// The values of the first and the last stop.
    pub fn bounds(self) -> (f32, f32) {
        (self.0[0].0, self.0[self.0.len() - 1].0)
    }

    pub fn colors(self) -> impl Iterator<Item = Rgb> {
        self.0.iter().map(|&(_, color)| to_rgb(color))
    }

    /// The index of the last stop that `value` reaches.
    #[inline]
    pub fn find_band(self, value: f32) -> Option<usize> {
        let reached_stops = self
            .0
            .iter()
            .take_while(|(stop_value, _)| value >= *stop_value);
        reached_stops.count().checked_sub(1)
    }

    /// The position of `value` from 0 to 1, with the stops evenly spaced.
    #[inline]
    pub fn to_fraction(self, value: f32) -> f32 {
        let segment_count = self.0.len() - 1;
        let index = self.find_band(value).unwrap_or(0).min(segment_count - 1);
        let (start, end) = (self.0[index].0, self.0[index + 1].0);
        let position = f32::from(index as u8) + (value - start) / (end - start);
        (position / segment_count as f32).clamp(0.0, 1.0)
    }

    /// The blended colour at a result of `to_fraction`.
    pub fn get_color(self, fraction: f32) -> Rgb {
        let position = fraction * (self.0.len() - 1) as f32;
        let index = (position as usize).min(self.0.len() - 2);
        to_rgb(self.0[index].1).interpolate(to_rgb(self.0[index + 1].1), position - index as f32)
    }

    pub fn to_legend_stops(self) -> Vec<LegendStop> {
        let to_stop = |&(value, color): &(f32, u32)| LegendStop {
            value,
            color: format!("#{color:06X}"),
        };
        self.0.iter().map(to_stop).collect()
    }
}

pub(super) fn to_rgb(color: u32) -> Rgb {
    let [_, red, green, blue] = color.to_be_bytes();
    [red, green, blue].map(f32::from)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn band_starts_at_its_stop() {
        assert_eq!(
            [0.09, 0.1, 2.5, 300.0].map(|rate| RAIN_SCALE.find_band(rate)),
            [None, Some(0), Some(2), Some(5)]
        );
    }

    #[test]
    fn value_beyond_the_scale_has_the_last_color() {
        let color = TEMPERATURE_SCALE.get_color(TEMPERATURE_SCALE.to_fraction(55.0));

        assert_eq!(color, to_rgb(0xB8283C));
    }
}
