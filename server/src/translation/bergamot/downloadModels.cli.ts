import { parseArgs } from 'node:util';
import { readConfig } from '../../config';
import { downloadModels, getErrorMessage } from './download/downloadModels';
import { MOZILLA_INDEX_URL } from './download/modelIndex';

const USAGE =
  'Usage: npm run models:download -- (LANGUAGE… | --all) [--index-url URL]';

// An abort lets the download remove its staging directory.
const controller = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM']) {
  process.on(signalName, () => controller.abort(new Error('Interrupted')));
}

try {
  const { values, positionals } = parseArgs({
    options: {
      all: { type: 'boolean', default: false },
      'index-url': { type: 'string', default: MOZILLA_INDEX_URL },
    },
    allowPositionals: true,
  });
  if (!values.all && positionals.length === 0) throw new Error(USAGE);

  const { modelsDirectory } = readConfig();
  await downloadModels({
    indexUrl: values['index-url'],
    languageTags: values.all ? 'all' : positionals,
    modelsDirectory,
    signal: controller.signal,
    printLine: console.log,
  });
  console.log(`Restart the server to use the models in ${modelsDirectory}.`);
} catch (error) {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
