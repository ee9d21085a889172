const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const methods = (scheme) => `
  private fun routeHealthRationale(intent: android.content.Intent?) {
    val asksForRationale =
      intent?.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent?.action == "android.intent.action.VIEW_PERMISSION_USAGE"
    if (intent == null || !asksForRationale) return
    intent.action = android.content.Intent.ACTION_VIEW
    intent.data = android.net.Uri.parse("${scheme}://privacy")
  }

  override fun onNewIntent(intent: android.content.Intent) {
    routeHealthRationale(intent)
    super.onNewIntent(intent)
  }
`;

function insertAfter(src, anchor, tag, newSrc) {
  return CodeGenerator.mergeContents({ src, anchor, tag, newSrc, offset: 1, comment: '//' })
    .contents;
}

/**
 * Health Connect's "privacy policy" link opens the app with an intent that has no address, which
 * React Native never passes to JavaScript. This turns it into the link to the Privacy screen.
 */
module.exports = function withHealthRationale(config) {
  return withMainActivity(config, (mod) => {
    const { modResults: activity, scheme } = mod;
    const source = insertAfter(
      activity.contents,
      /class MainActivity\b/,
      'health-rationale',
      methods(scheme)
    );
    activity.contents = insertAfter(
      source,
      /fun onCreate\(/,
      'rationale-at-launch',
      '    routeHealthRationale(intent)'
    );
    return mod;
  });
};
