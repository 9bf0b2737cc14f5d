import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import type { BackendRouter } from './BackendRouter';
import { seedStorage, type StoredData } from './storedData';
import type { StringKey, Strings, StringValues } from './strings';

export interface FileContent {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

type TabName = 'translate' | 'history' | 'dictionary' | 'phrasebook';

/** Drives the app in any interface language: controls are named by string key. */
export class App {
  constructor(
    readonly page: Page,
    readonly strings: Strings,
    readonly backend: BackendRouter,
  ) {}

  async launch(path = '/', storedData?: StoredData): Promise<void> {
    if (storedData) await seedStorage(this.page, storedData);
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  getByRole(
    role: Parameters<Page['getByRole']>[0],
    key: StringKey,
    values?: StringValues,
  ): Locator {
    const name = this.strings.format(key, values);
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(key: StringKey, values?: StringValues): Locator {
    return this.getByRole('button', key, values);
  }

  /** For a button whose name holds more than `text`, as a row's does. */
  getButtonWith(text: string): Locator {
    return this.page.getByRole('button', { name: text });
  }

  /** Finds `text` on the screen in front; the router keeps the others mounted. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .visible();
  }

  getMessage(key: StringKey, values?: StringValues): Locator {
    return this.getText(this.strings.format(key, values));
  }

  /** The values of a string whose only placeholder is a language's name. */
  nameLanguage(code: string): StringValues {
    return { language: this.strings.getLanguageName(code) };
  }

  async press(key: StringKey, values?: StringValues): Promise<void> {
    await this.getButton(key, values).click();
  }

  async select(key: StringKey): Promise<void> {
    await this.getByRole('radio', key).click();
  }

  async fill(key: StringKey, text: string): Promise<void> {
    await this.getByRole('textbox', key).fill(text);
  }

  async openTab(name: TabName): Promise<void> {
    await this.getByRole('tab', `tabs.${name}`).click();
  }

  async pickFile(key: StringKey, file: FileContent): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(key),
    ]);
    await chooser.setFiles(file);
  }

  async saveFile(key: StringKey): Promise<FileContent> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.press(key),
    ]);
    const buffer = await readFile(await download.path());
    const name = download.suggestedFilename();
    return { name, mimeType: 'application/octet-stream', buffer };
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }
}
