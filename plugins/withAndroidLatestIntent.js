const {CodeGenerator, withMainActivity} = require('expo/config-plugins');

const ON_NEW_INTENT_SOURCE = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/**
 * After ending the app's process, Android recreates the activity with its original intent and passes a widget's or notification's to
 * `onNewIntent`. React Native is still starting and discards it, so without `setIntent`, `Linking.getInitialURL` returns the original URL.
 */
module.exports = config =>
  withMainActivity(config, modConfig => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: ON_NEW_INTENT_SOURCE,
      tag: 'latest-intent',
      anchor: /^class MainActivity\b/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
