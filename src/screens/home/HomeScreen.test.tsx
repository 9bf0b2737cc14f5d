import { fireEvent, screen } from 'expo-router/testing-library';
import { createEntry } from '@/testing/historyFixtures';
import {
  createTestServices,
  readStoredEntries,
  renderApp,
  restartApp,
} from '@/testing/renderApp';
import {
  advanceTime,
  emitEvent,
  enterText,
  getButton,
  pickLanguage,
  press,
  translateOnHome,
} from '@/testing/userActions';
import { TYPING_PAUSE_MS } from './useHomeTranslation';

const INPUT = 'Text to translate';

async function typeAndPause(text) {
  await enterText(INPUT, text);
  await advanceTime(TYPING_PAUSE_MS);
}

function readSourceTexts(services) {
  return readStoredEntries(services).map(entry => entry.sourceText);
}

describe('translating', () => {
  it('shows the result and adds exactly one History entry', async () => {
    await renderApp();
    await translateOnHome('Good morning');
    expect(screen.getByText('[es] Good morning')).toBeVisible();

    await press('History', 'tab');
    expect(
      screen.getAllByRole('button', { name: /Good morning/ }),
    ).toHaveLength(1);
  });

  it('keeps Translate disabled for whitespace', async () => {
    await renderApp();
    await enterText(INPUT, ' \n ');
    expect(getButton('Translate')).toBeDisabled();
  });

  it('names the detected language while the bar keeps Detect', async () => {
    await renderApp();
    await translateOnHome('Good morning');
    expect(screen.getByText('English (detected)')).toBeVisible();
    expect(getButton('Translate from: Detect')).toBeVisible();
  });

  it('translates after a pause in typing', async () => {
    await renderApp();
    await typeAndPause('umbrella');
    expect(screen.getByText('[es] umbrella')).toBeVisible();
  });

  it('keeps the newer result when an older response arrives late', async () => {
    const { api } = await renderApp();
    api.modes.delayMs = 5_000;
    await translateOnHome('old');
    api.modes.delayMs = 0;
    await translateOnHome('new');
    await advanceTime(5_000);
    expect(screen.getByText('[es] new')).toBeVisible();
  });

  it('cuts pasted text before an emoji that crosses the limit', async () => {
    const { device } = await renderApp();
    device.system.clipboard = `${'a'.repeat(4_999)}🎉`;
    await press('Paste');
    expect(screen.getByLabelText(INPUT)).toHaveDisplayValue('a'.repeat(4_999));
    expect(
      screen.getByText('The text was cut to 5,000 characters'),
    ).toBeVisible();
  });

  it('offers the definition of a single English word', async () => {
    await renderApp();
    await translateOnHome('serendipity');
    await press(/Look up “serendipity”/);
    expect(screen.getByText('/ˌsɛɹənˈdɪpɪti/')).toBeVisible();
  });

  it('lists recent translations while the field is empty', async () => {
    await renderApp({ entries: [createEntry()] });
    expect(getButton(/Buenos días/)).toBeVisible();
  });
});

describe('saving', () => {
  it('saves no prefix of a word that is typed slowly', async () => {
    const services = await renderApp();
    for (const prefix of ['um', 'umbr', 'umbrella']) await typeAndPause(prefix);
    await press('Translate');
    await press('History', 'tab');
    await press(/umbrella/);
    expect(readSourceTexts(services)).toEqual(['umbrella']);
  });

  it.each([
    ['copying', () => press('Copy')],
    ['clearing the field', () => press('Clear text')],
    ['deleting all the text', () => enterText(INPUT, '')],
    [
      'leaving the field',
      () => emitEvent(() => fireEvent(screen.getByLabelText(INPUT), 'blur')),
    ],
    ['typing over the text', () => enterText(INPUT, 'x')],
    ['leaving the tab', () => press('History', 'tab')],
    [
      'leaving the app',
      ({ device }) => emitEvent(() => device.system.setInForeground(false)),
    ],
  ])('saves on %s', async (_name, finishTyping) => {
    const services = await renderApp();
    await typeAndPause('umbrella');
    await finishTyping(services);
    expect(readSourceTexts(services)).toEqual(['umbrella']);
  });

  it('saves a translation that arrives after the tab was left', async () => {
    const services = await renderApp();
    await enterText(INPUT, 'umbrella');
    await press('History', 'tab');
    expect(readSourceTexts(services)).toEqual(['umbrella']);
  });

  it('saves a text again that is pasted again after a minute', async () => {
    const services = await renderApp();
    services.device.system.clipboard = 'umbrella';
    await press('Paste');
    await press('Clear text');
    await advanceTime(70_000);
    await press('Paste');
    expect(readSourceTexts(services)).toEqual(['umbrella', 'umbrella']);
  });

  it('adds no second entry for a card action minutes later', async () => {
    const services = await renderApp();
    await translateOnHome('Good morning');
    await advanceTime(120_000);
    await press('Copy');
    expect(readStoredEntries(services)).toHaveLength(1);
  });

  it('keeps one starred entry when it is translated again within 60 seconds', async () => {
    const services = await renderApp();
    await translateOnHome('Good morning');
    await press('Star');
    await press('Clear text');
    await translateOnHome('Good morning');
    expect(readStoredEntries(services)).toMatchObject([{ starred: true }]);
  });

  it('saves nothing when another tab changes the target', async () => {
    const services = await renderApp();
    await translateOnHome('Good morning');
    await press('Phrasebook', 'tab');
    await press('Translate to: Spanish');
    await pickLanguage('German');
    expect(readStoredEntries(services)).toMatchObject([{ targetLang: 'es' }]);
  });

  it('saves nothing while the history is off', async () => {
    const services = await renderApp({ settings: { historyEnabled: false } });
    await translateOnHome('Good morning');
    expect(readStoredEntries(services)).toEqual([]);
  });

  it('offers to turn the history on for a star', async () => {
    const services = await renderApp({ settings: { historyEnabled: false } });
    await translateOnHome('Good morning');
    await press('Star');
    await press('Turn on');
    expect(readStoredEntries(services)).toMatchObject([{ starred: true }]);
  });

  it('tells the user of a failed save', async () => {
    const { storage } = await renderApp();
    storage.isFull = true;
    await translateOnHome('Good morning');
    expect(screen.getByText(/Couldn't save/)).toBeVisible();
  });
});

describe('languages', () => {
  it('disables Swap before any detection', async () => {
    await renderApp();
    expect(getButton('Swap languages')).toBeDisabled();
  });

  it('swaps with the detected language', async () => {
    await renderApp();
    await translateOnHome('Good morning');
    await press('Swap languages');
    expect(getButton('Translate from: Spanish')).toBeVisible();
    expect(screen.getByText('[en] [es] Good morning')).toBeVisible();
  });

  it('remembers the last pair after a restart', async () => {
    const services = await renderApp();
    await press('Translate to: Spanish');
    await pickLanguage('French');
    await restartApp(services);
    expect(getButton('Translate to: French')).toBeVisible();
  });

  it('starts with English as the target on a non-English device', async () => {
    const services = createTestServices();
    services.device.system.preferredLocales = ['de-AT'];
    await renderApp({ services, settings: { uiLang: 'en' } });
    expect(getButton('Translate to: English')).toBeVisible();
  });
});
