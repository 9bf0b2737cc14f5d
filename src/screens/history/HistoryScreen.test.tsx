import { screen } from 'expo-router/testing-library';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import * as historyEntry from '@/storage/historyEntry';
import { createEntry } from '@/testing/historyFixtures';
import { readStoredEntries, renderApp, restartApp } from '@/testing/renderApp';
import {
  emitEvent,
  enterText,
  getButton,
  press,
  translateOnHome,
} from '@/testing/userActions';

const DAY_MS = 24 * 60 * 60_000;

function createEntries(...resultTexts) {
  return resultTexts.map((resultText, index) =>
    createEntry({
      resultText,
      createdAt: new Date(Date.now() - index).toISOString(),
    }),
  );
}

function swipeTopRow() {
  return emitEvent(() =>
    screen
      .UNSAFE_getAllByType(Swipeable)
      .find(row => row.props.children.props.entry === getTopEntry())
      .props.onSwipeableOpen(),
  );
}

// Recycled rows are not in list order, so the top one is found by its time.
function getTopEntry() {
  return screen
    .UNSAFE_getAllByType(Swipeable)
    .map(row => row.props.children.props.entry)
    .reduce((newest, entry) =>
      entry.createdAt > newest.createdAt ? entry : newest,
    );
}

function readResultTexts(services) {
  return readStoredEntries(services).map(entry => entry.resultText);
}

describe('the list', () => {
  it('lists a starred translation under the Starred filter', async () => {
    await renderApp({ entries: createEntries('Hola') });
    await translateOnHome('Thank you');
    await press('Star');
    await press('History', 'tab');
    await press('Starred', 'radio');
    expect(getButton(/\[es\] Thank you/)).toBeVisible();
    expect(screen.queryByText('Hola')).toBeNull();
  });

  it('groups entries by day', async () => {
    const yesterday = new Date(Date.now() - DAY_MS).toISOString();
    const entries = [createEntry(), createEntry({ createdAt: yesterday })];
    await renderApp({ url: '/history', entries });
    expect(
      screen.getAllByRole('heading', { name: /Today|Yesterday/ }),
    ).toHaveLength(2);
  });

  it('finds Café by cafe', async () => {
    await renderApp({ url: '/history', entries: createEntries('Café', 'Té') });
    await enterText('Search history', 'cafe');
    expect(screen.getByText('Café')).toBeVisible();
    expect(screen.queryByText('Té')).toBeNull();
  });

  it('renders only the visible rows of 5,000', async () => {
    const resultTexts = Array.from(
      { length: 5_000 },
      (_, index) => `Row ${index}`,
    );
    await renderApp({
      url: '/history',
      entries: createEntries(...resultTexts),
    });
    expect(screen.getAllByText(/^Row /).length).toBeLessThan(40);
  });

  it('renders no row again for a keystroke on Home', async () => {
    const [entry] = createEntries('Hola');
    await renderApp({ url: '/history', entries: [entry] });
    // Every render of a row asks for its entry's source language.
    const rowRender = jest.spyOn(historyEntry, 'getSourceLanguage');
    await press('Star');
    expect(rowRender).toHaveBeenCalled();

    await press('Translate', 'tab');
    rowRender.mockClear();
    await enterText('Text to translate', 'a');
    await enterText('Text to translate', 'ab');
    expect(rowRender).not.toHaveBeenCalled();
  });
});

describe('deleting', () => {
  it('removes two swiped rows, also after a restart', async () => {
    const entries = createEntries('Uno', 'Dos', 'Tres');
    const services = await renderApp({ url: '/history', entries });
    await swipeTopRow();
    await swipeTopRow();
    await restartApp(services, '/history');
    expect(screen.getAllByText(/^(Uno|Dos|Tres)$/)).toEqual([
      screen.getByText('Tres'),
    ]);
  });

  it('restores a deleted entry on Undo', async () => {
    const entries = createEntries('Uno');
    const services = await renderApp({ url: '/history', entries });
    await swipeTopRow();
    await press('Undo');
    expect(readStoredEntries(services)).toEqual(entries);
  });

  it('asks before it deletes a starred entry', async () => {
    const entries = [createEntry({ starred: true })];
    const services = await renderApp({ url: '/history', entries });
    await swipeTopRow();
    expect(readStoredEntries(services)).toHaveLength(1);

    await press('Delete');
    expect(readStoredEntries(services)).toEqual([]);
  });

  it.each([
    ['Clear, keep starred', ['Starred']],
    ['Delete everything', []],
  ])('"%s" leaves %j', async (actionName, expectedTexts) => {
    const entries = [
      createEntry(),
      createEntry({ starred: true, resultText: 'Starred' }),
    ];
    const services = await renderApp({ url: '/history', entries });
    await press('Clear all');
    await press(actionName);
    expect(readResultTexts(services)).toEqual(expectedTexts);
  });
});

describe('the detail', () => {
  it('shows the whole source and result', async () => {
    const entry = createEntry({ sourceText: 'word '.repeat(200).trim() });
    await renderApp({ url: '/history', entries: [entry] });
    await press(/Buenos días/);
    expect(screen.getByText(entry.sourceText)).toBeVisible();
    expect(screen.getByText('Buenos días')).toBeVisible();
  });

  it('returns to the list after Delete', async () => {
    await renderApp({ url: '/history', entries: [createEntry()] });
    await press(/Buenos días/);
    await press('Delete');
    expect(screen.getByText('No translations yet')).toBeVisible();
  });

  it('explains a link to a deleted entry', async () => {
    await renderApp({ url: `/entry/${createEntry().id}` });
    expect(screen.getByText('This translation is gone')).toBeVisible();
  });
});
