import { breakStorage } from '../support/storedData';
import { defineScenes } from './Scene';

export const CRASH_SCENES = defineScenes('crash', {}, [
  {
    name: 'newer-data',
    schemaVersion: 2,
    shows: app => app.getMessage('errors.newerDataTitle'),
  },
  {
    name: 'startup-failed',
    isVariation: true,
    beforeLaunch: page =>
      breakStorage(page, { method: 'getItem', collection: 'settings' }),
    shows: app => app.getMessage('errors.crashTitle'),
  },
]);
