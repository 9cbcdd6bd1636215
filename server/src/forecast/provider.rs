use std::path::Path;
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};

use super::config::ProviderConfig;
use super::ingest::{DWD_CENTRE, ECMWF_CENTRE, NCEP_CENTRE};
use super::store::{ModelRun, RunStore};

/// A configured weather model and its stored run.
pub struct Provider {
    pub config: ProviderConfig,
    pub(super) store: RunStore,
}

impl Provider {
    /// `None` until the first run has been ingested.
    pub fn current_run(&self) -> Option<Arc<ModelRun>> {
        self.store.current_run()
    }

    /// The configured credit, or else the one that the run's producer requires.
    pub fn attribution(&self) -> &str {
        if let Some(attribution) = &self.config.attribution {
            return attribution;
        }
        match self.current_run().map(|run| run.manifest.centre) {
            Some(NCEP_CENTRE) => "Derived from NOAA data. Not endorsed by NOAA.",
            Some(ECMWF_CENTRE) => {
                "Modified from ECMWF data (ecmwf.int), CC BY 4.0: creativecommons.org/licenses/by/4.0"
            }
            Some(DWD_CENTRE) => {
                "Modified from Deutscher Wetterdienst data, CC BY 4.0: creativecommons.org/licenses/by/4.0"
            }
            _ => &self.config.name,
        }
    }
}

pub struct Providers {
    providers: Vec<Arc<Provider>>,
    is_serving: AtomicBool,
}

impl Providers {
    /// Opens the stored runs.
    pub fn open(configs: &[ProviderConfig], data_directory: &Path) -> Self {
        let providers = configs.iter().map(|config| Provider {
            config: config.clone(),
            store: RunStore::open(data_directory.join("forecasts").join(config.id.as_str())),
        });
        Self {
            providers: providers.map(Arc::new).collect(),
            is_serving: AtomicBool::new(false),
        }
    }

    /// In configuration order.
    pub fn iter(&self) -> impl Iterator<Item = &Arc<Provider>> {
        self.providers.iter()
    }

    pub fn find_provider(&self, id: &str) -> Option<&Arc<Provider>> {
        self.iter()
            .find(|provider| provider.config.id.as_str() == id)
    }

    /// From now on, ingestion leaves one core to requests and draws no progress bar.
    pub fn mark_as_serving(&self) {
        self.is_serving.store(true, Ordering::Relaxed);
    }

    pub(super) fn is_serving(&self) -> bool {
        self.is_serving.load(Ordering::Relaxed)
    }
}
