import productionConfig from '../app.json';
import type {ExpoConfig} from 'expo/config';

const {name, slug, scheme, version} = productionConfig.expo;

// Expo Go and the browser apply no config plugins, so the native settings are left out.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  icon: '../assets/icon.png',
  orientation: 'portrait',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  // Expo Go reads this in place of the expo-localization plugin's option.
  extra: {supportsRTL: false},
};

export default config;
