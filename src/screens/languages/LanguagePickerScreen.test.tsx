import { screen } from 'expo-router/testing-library';
import { changeServedLanguage } from '@/testing/apiFailures';
import { createTestServices, renderApp } from '@/testing/renderApp';
import {
  enterText,
  getButton,
  pickLanguage,
  press,
} from '@/testing/userActions';

describe('the language picker', () => {
  it.each([
    ['name', 'germ'],
    ['native name', 'deutsch'],
    ['code', 'de'],
  ])('finds a language by its %s', async (_kind, query) => {
    await renderApp();
    await press('Translate to: Spanish');
    await enterText('Search languages', query);
    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^German/);
  });

  it('says so when nothing matches', async () => {
    await renderApp();
    await press('Translate to: Spanish');
    await enterText('Search languages', 'xqzv');
    expect(screen.getByText('No language found')).toBeVisible();
  });

  it('pins the five latest picks at the top', async () => {
    const recentLangs = ['es', 'ja', 'ko', 'it', 'pl'];
    await renderApp({ settings: { recentLangs } });
    await press('Translate to: Spanish');
    await pickLanguage('Zulu');
    await press('Translate to: Zulu');
    const rows = screen.getAllByRole('radio');
    ['Zulu', 'Spanish', 'Japanese', 'Korean', 'Italian', 'Afrikaans'].forEach(
      (name, index) =>
        expect(rows[index]).toHaveTextContent(name, { exact: false }),
    );
  });

  it('tags a language that has phrases only', async () => {
    const services = createTestServices();
    changeServedLanguage(services.api, 'af', { phrasebookOnly: true });
    await renderApp({ services });
    await press('Translate to: Spanish');
    expect(screen.getByRole('radio', { name: /Afrikaans/ })).toHaveTextContent(
      /Phrases only/,
    );
  });

  it('swaps the pair when the source is chosen as the target', async () => {
    await renderApp({ settings: { sourceLang: 'fr' } });
    await press('Translate to: Spanish');
    await pickLanguage('French');
    expect(getButton('Translate from: Spanish')).toBeVisible();
  });
});
