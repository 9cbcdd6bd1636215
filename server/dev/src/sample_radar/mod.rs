//! A radar feed that covers the world. That is too large to generate ahead, so each request
//! computes the cells that it reads, and runs the production nowcast on the blocks around them.

mod block_nowcast;
mod noise;
mod showers;

use clearspell_server::clock::Clock;
use clearspell_server::grid::{Image, ProjectionError, RasterGeometry};
use clearspell_server::radar::{CellWindow, Frame, FrameKey, Precipitation, RadarError, RadarFeed};
use jiff::Timestamp;

use self::block_nowcast::BlockNowcasts;
pub use self::showers::find_heaviest_echo;
use self::showers::{Area, WORLD};

const FRAME_INTERVAL_SECONDS: i64 = 300;
const EARLIER_FRAME_COUNT: i64 = 26;

pub struct SampleRadar {
    clock: Clock,
    geometry: RasterGeometry,
    nowcasts: BlockNowcasts,
}

impl SampleRadar {
    pub fn new(clock: Clock) -> Result<Self, ProjectionError> {
        Ok(Self {
            clock,
            geometry: WORLD.create_centered_geometry()?,
            nowcasts: BlockNowcasts::default(),
        })
    }
}

impl RadarFeed for SampleRadar {
    fn id(&self) -> &str {
        "sample"
    }

    fn attribution(&self) -> &str {
        "Sample weather"
    }

    fn list_observation_times(&self) -> Result<Vec<Timestamp>, RadarError> {
        let newest_index = self.clock.now().as_second() / FRAME_INTERVAL_SECONDS;
        Ok((newest_index - EARLIER_FRAME_COUNT..=newest_index)
            .filter_map(|index| Timestamp::from_second(index * FRAME_INTERVAL_SECONDS).ok())
            .collect())
    }

    fn list_nowcast_times(&self) -> Result<Vec<Timestamp>, RadarError> {
        self.list_observation_times()
    }

    fn open_frame(&self, key: FrameKey) -> Result<Option<Box<dyn Frame + '_>>, RadarError> {
        Ok(Some(Box::new(SampleFrame { radar: self, key })))
    }
}

struct SampleFrame<'a> {
    radar: &'a SampleRadar,
    key: FrameKey,
}

impl Frame for SampleFrame<'_> {
    fn geometry(&self) -> &RasterGeometry {
        &self.radar.geometry
    }

    fn read_window(
        &self,
        level: u32,
        window: &CellWindow,
    ) -> Result<Image<Precipitation>, RadarError> {
        let area = Area {
            level,
            first_column: window.columns.start as i32,
            first_row: window.rows.start as i32,
            width: window.columns.len(),
            height: window.rows.len(),
        };
        let conditions = area.compute_conditions(self.key.valid_time());
        let rates = match self.key.step {
            0 => conditions.compute_rates(),
            _ => self.radar.nowcasts.read_rates(self.key, level, window)?,
        };
        Ok(Image::from_fn(area.width, area.height, |column, row| {
            let rate = rates.get(column, row);
            Precipitation::new(rate, rate > 0.0 && conditions.is_snow(column, row))
        }))
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::sample_weather::compute_sample_weather;

    const NOW: Timestamp = Timestamp::constant(1_767_225_600, 0);

    /// The square of 3° whose north-west corner is at 50° N and `west`.
    fn read_rates(key: FrameKey, west: i32) -> Vec<f32> {
        let radar = SampleRadar::new(Clock::new(|| NOW)).unwrap();
        let first_column = (west + 180) as usize * 50;
        let window = CellWindow {
            columns: first_column..first_column + 150,
            rows: 2000..2150,
        };
        let cells = radar
            .open_frame(key)
            .unwrap()
            .unwrap()
            .read_window(0, &window)
            .unwrap();
        cells
            .values()
            .iter()
            .map(|cell| cell.rate().unwrap())
            .collect()
    }

    fn get_forecast_rate(west: i32) -> f32 {
        compute_sample_weather(48.5, f64::from(west) + 1.5, NOW).precipitation_mm_per_hour as f32
    }

    #[test]
    fn mean_rate_agrees_with_the_forecast() {
        for west in (-180..170).step_by(10) {
            let rates = read_rates(FrameKey::observation(NOW), west);

            let mean_rate = rates.iter().sum::<f32>() / rates.len() as f32;
            let expected_rate = get_forecast_rate(west);
            assert!(
                (mean_rate - expected_rate).abs() < 0.4 + 0.4 * expected_rate,
                "{mean_rate} for {expected_rate}"
            );
        }
    }

    #[test]
    fn nowcast_predicts_the_later_showers_better_than_persistence() {
        let west = (-180..170)
            .find(|&west| (0.3..1.0).contains(&get_forecast_rate(west)))
            .unwrap();
        let key = FrameKey {
            observed_at: NOW,
            step: 6,
        };
        let later_rates = read_rates(FrameKey::observation(key.valid_time()), west);

        let [nowcast_error_count, persistence_error_count] =
            [key, FrameKey::observation(NOW)].map(|key| {
                let pairs = read_rates(key, west).into_iter().zip(&later_rates);
                pairs
                    .filter(|&(rate, &later_rate)| (rate >= 1.0) != (later_rate >= 1.0))
                    .count()
            });

        assert!(
            nowcast_error_count < persistence_error_count * 2 / 3,
            "{nowcast_error_count}, {persistence_error_count}"
        );
    }
}
