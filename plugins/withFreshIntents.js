// Android brings a killed activity back with the intent that first started it, and passes the
// new one to onNewIntent before JavaScript runs. React Native reads only the activity's intent.
const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const INSERTS = [
  {
    tag: "intent-import",
    anchor: /^import android\.os\.Build/,
    newSrc: "import android.content.Intent",
  },
  {
    tag: "keep-new-intent",
    anchor: /override fun onCreate\(/,
    newSrc: `  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
  {
    // expo-sharing takes the share from the intent inside super.onCreate.
    tag: "drop-old-intent",
    anchor: /super\.onCreate\(/,
    newSrc: `    val isFromHistory = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent = Intent(this, MainActivity::class.java)
    }`,
  },
];

const insert = (src, change) =>
  CodeGenerator.mergeContents({ ...change, src, offset: 0, comment: "//" })
    .contents;

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = INSERTS.reduce(insert, mod.modResults.contents);
    return mod;
  });
