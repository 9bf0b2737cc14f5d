const { mkdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');

/** @import { ConfigPlugin } from 'expo/config-plugins' */

const ACTIVITY_NAME = 'IncomingTextActivity';
/** app.config.ts gives this resource a value for each interface language. */
const LABEL_RESOURCE = 'incoming_text_label';

/** @param {string} action */
function createTextFilter(action) {
  return {
    action: [{ $: { 'android:name': `android.intent.action.${action}` } }],
    category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
    data: [{ $: { 'android:mimeType': 'text/plain' } }],
  };
}

/** @type {AndroidConfig.Manifest.ManifestActivity} */
const ACTIVITY = {
  $: {
    'android:name': `.${ACTIVITY_NAME}`,
    'android:label': `@string/${LABEL_RESOURCE}`,
    'android:exported': 'true',
    // It shows nothing, and leaves no trace in either app's task.
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
    'android:taskAffinity': '',
    'android:noHistory': 'true',
    'android:excludeFromRecents': 'true',
  },
  'intent-filter': ['SEND', 'PROCESS_TEXT'].map(createTextFilter),
};

/** @type {ConfigPlugin} */
const withActivityDeclaration = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    const otherActivities = (application.activity ?? []).filter(
      activity => activity.$['android:name'] !== ACTIVITY.$['android:name'],
    );
    application.activity = [...otherActivities, ACTIVITY];
    return modConfig;
  });

/** @type {ConfigPlugin<string>} */
const withDefaultLabel = (config, label) =>
  withStringsXml(config, modConfig => {
    modConfig.modResults = AndroidConfig.Strings.setStringItem(
      [{ $: { name: LABEL_RESOURCE }, _: label }],
      modConfig.modResults,
    );
    return modConfig;
  });

/** @type {ConfigPlugin<{ packageName: string, scheme: string }>} */
const withActivitySource = (config, { packageName, scheme }) =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const templatePath = require.resolve(`./${ACTIVITY_NAME}.kt`);
      const template = await readFile(templatePath, 'utf8');
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...packageName.split('.'),
      );
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(
        path.join(outputDirectory, `${ACTIVITY_NAME}.kt`),
        template
          .replace('{{package}}', packageName)
          .replace('{{scheme}}', scheme),
      );
      return modConfig;
    },
  ]);

/**
 * Adds Tolka to Android's share menu and text selection menu.
 *
 * @type {ConfigPlugin<{ label: string }>}
 */
module.exports = (config, { label }) => {
  const packageName = config.android?.package;
  const { scheme } = config;
  if (!packageName || typeof scheme !== 'string') {
    throw new Error('withIncomingText requires android.package and one scheme');
  }
  return withPlugins(config, [
    withActivityDeclaration,
    [withDefaultLabel, label],
    [withActivitySource, { packageName, scheme }],
  ]);
};
