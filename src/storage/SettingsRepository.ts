import { AUTO_DETECT } from '@tolka/contract';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  INTERFACE_LANGUAGES,
  type InterfaceLanguage,
  matchInterfaceLanguage,
} from '@/i18n/interfaceLanguages';
import { getCounterpartLanguage } from '@/text/languagePair';
import { Collection } from './Collection';
import type { KeyValueStorage } from './KeyValueStorage';

export const MAX_RECENT_LANGUAGES = 5;
export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  uiLang: InterfaceLanguage;
  defaultTarget: string;
  sourceLang: string;
  targetLang: string;
  /** The language that the user speaks while `sourceLang` is Detect. */
  spokenLang: string | null;
  recentLangs: string[];
  autoSpeak: boolean;
  speechRate: number;
  historyEnabled: boolean;
  appearance: (typeof APPEARANCES)[number];
}

/** A missing or invalid setting takes its default; the others are kept. */
function createSettingsSchema(
  deviceLanguage: InterfaceLanguage,
): z.ZodType<Settings> {
  const initialTarget = getCounterpartLanguage(deviceLanguage);
  return z.object({
    uiLang: z.enum(INTERFACE_LANGUAGES).catch(deviceLanguage),
    defaultTarget: z.string().catch(initialTarget),
    sourceLang: z.string().catch(AUTO_DETECT),
    targetLang: z.string().catch(initialTarget),
    spokenLang: z.string().nullable().catch(null),
    recentLangs: z.array(z.string()).catch([]),
    autoSpeak: z.boolean().catch(true),
    speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE).catch(1),
    historyEnabled: z.boolean().catch(true),
    appearance: z.enum(APPEARANCES).catch('system'),
  });
}

export class SettingsRepository {
  private constructor(
    readonly store: StoreApi<Settings>,
    private readonly collection: Collection<unknown>,
  ) {}

  static async open(
    storage: KeyValueStorage,
    preferredLocales: readonly string[],
  ): Promise<SettingsRepository> {
    const collection = new Collection(storage, 'settings', z.json());
    const schema = createSettingsSchema(
      matchInterfaceLanguage(preferredLocales),
    );
    const stored = Object.fromEntries(await collection.readAll());
    const store = createStore(() => schema.parse(stored));
    return new SettingsRepository(store, collection);
  }

  /** Applies the changes at once; rejects if they could not be stored. */
  update(changes: Partial<Settings>): Promise<void> {
    this.store.setState(changes);
    return this.collection.write(Object.entries(changes));
  }
}
