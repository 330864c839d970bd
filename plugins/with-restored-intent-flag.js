const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const STATEMENTS = `    if (savedInstanceState != null) {
      intent.addFlags(android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY)
    }`;

/**
 * A restored activity gets the intent that first started it, and MainActivity hides the restoration from modules by
 * passing null as its saved state. This flags the intent as Recents does, so that its link or share is not replayed.
 */
module.exports = function withRestoredIntentFlag(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: STATEMENTS,
      tag: 'restored-intent-flag',
      anchor: /super\.onCreate\(null\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
