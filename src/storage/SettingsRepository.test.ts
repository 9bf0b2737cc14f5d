import { createMemoryStorage } from '@/testing/createMemoryStorage';
import { SettingsRepository } from './SettingsRepository';

async function readSettings(storage, locales = ['en-US']) {
  return (await SettingsRepository.open(storage, locales)).store.getState();
}

describe('SettingsRepository', () => {
  it('has the defaults of the specification', async () => {
    expect(await readSettings(createMemoryStorage())).toMatchObject({
      sourceLang: 'auto',
      defaultTarget: 'es',
      autoSpeak: true,
      speechRate: 1,
      historyEnabled: true,
    });
  });

  it('keeps the other settings when one is corrupt', async () => {
    const storage = createMemoryStorage();
    storage.values.set('settings:speechRate', '{oops');
    storage.values.set('settings:historyEnabled', 'false');
    expect(await readSettings(storage)).toMatchObject({
      speechRate: 1,
      historyEnabled: false,
    });
  });
});
