import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, restartApp } from '@/testing/renderApp';
import {
  advanceTime,
  emitEvent,
  enterText,
  getButton,
  press,
} from '@/testing/userActions';

const SEARCH = 'Search an English word';
const DEFINITION = 'Finding something good without looking for it.';

async function lookUpWord(word) {
  await enterText(SEARCH, word);
  await emitEvent(() =>
    fireEvent(screen.getByLabelText(SEARCH), 'submitEditing'),
  );
}

describe('the dictionary', () => {
  it('shows meanings, phonetics and an audio button', async () => {
    await renderApp({ url: '/dictionary' });
    await lookUpWord('serendipity');
    expect(screen.getByText(DEFINITION)).toBeVisible();
    expect(screen.getByText('/ˌsɛɹənˈdɪpɪti/')).toBeVisible();
    expect(getButton('Play pronunciation')).toBeVisible();
  });

  it('says that an unknown word has no definition', async () => {
    await renderApp({ url: '/dictionary' });
    await lookUpWord('xqzv');
    expect(screen.getByText('No definition found')).toBeVisible();
  });

  it('follows a synonym', async () => {
    await renderApp({ url: '/dictionary' });
    await lookUpWord('serendipity');
    await press('luck', 'link');
    expect(screen.getByText('What chance brings.')).toBeVisible();
  });

  it('reopens a recent lookup offline, after a restart', async () => {
    const services = await renderApp({ url: '/dictionary' });
    await lookUpWord('serendipity');
    await emitEvent(() => services.device.network.setConnected(false));
    await restartApp(services, '/dictionary');
    await press(/serendipity/);
    expect(screen.getByText('/ˌsɛɹənˈdɪpɪti/')).toBeVisible();
  });

  it('remembers no lookup while the history is off', async () => {
    await renderApp({
      url: '/dictionary',
      settings: { historyEnabled: false },
    });
    await lookUpWord('serendipity');
    await press('Clear text');
    expect(screen.queryByText('Recent lookups')).toBeNull();
  });

  it('keeps Detect when it sends a word to the Text screen', async () => {
    await renderApp({ url: '/dictionary' });
    await lookUpWord('serendipity');
    await press('Translate this word');
    expect(getButton('Translate from: Detect')).toBeVisible();
  });

  it('sends the word to the Text screen', async () => {
    await renderApp({ url: '/dictionary' });
    await lookUpWord('serendipity');
    await press('Translate this word');
    await advanceTime(1_000);
    expect(screen.getByText('[es] serendipity')).toBeVisible();
  });
});
