//! Palette PNGs, which are several times smaller and faster to encode than RGBA.

use png::{ColorType, Compression, Encoder, EncodingError};

use super::TILE_SIZE;
use super::color_scale::Rgb;

pub(super) const TRANSPARENT_INDEX: u8 = 0;

pub(super) struct Palette {
    colors: Vec<u8>,
    alphas: Vec<u8>,
}

impl Palette {
    /// `entries` are the colours and alphas from index 1 onwards.
    pub fn new(entries: impl Iterator<Item = (Rgb, u8)>) -> Self {
        let mut palette = Self {
            colors: vec![0; 3],
            alphas: vec![0],
        };
        for (color, alpha) in entries {
            palette
                .colors
                .extend(color.map(|channel| channel.round() as u8));
            palette.alphas.push(alpha);
        }
        palette
    }

    pub fn encode_tile(&self, indices: &[u8]) -> Result<Vec<u8>, EncodingError> {
        let mut png = Vec::new();
        let mut encoder = Encoder::new(&mut png, TILE_SIZE as u32, TILE_SIZE as u32);
        encoder.set_color(ColorType::Indexed);
        encoder.set_palette(&self.colors);
        encoder.set_trns(&self.alphas);
        encoder.set_compression(Compression::Fast);
        let mut writer = encoder.write_header()?;
        writer.write_image_data(indices)?;
        writer.finish()?;
        Ok(png)
    }
}
