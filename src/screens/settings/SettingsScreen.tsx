import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StackHeader } from '@/components/Header';
import {
  CheckCircleIcon,
  ClockCounterClockwiseIcon,
  ExportIcon,
  GlobeIcon,
  InfoIcon,
  MoonIcon,
  SpeakerHighIcon,
  TranslateIcon,
} from '@/components/icons';
import { ListGroup } from '@/components/ListCell';
import { MenuRow, SwitchRow } from '@/components/MenuRow';
import { useFeedback } from '@/hooks/useFeedback';
import { useLanguagePicker } from '@/hooks/useLanguageSelection';
import { useUpdateSettings } from '@/hooks/useSettings';
import { isInterfaceLanguage } from '@/i18n/interfaceLanguages';
import { useLanguageName } from '@/i18n/useLanguageName';
import { goBack } from '@/navigation/actions';
import { useAppRuntime } from '@/services/AppRuntime';
import { reloadForDirection } from '@/services/layoutDirection';
import { APPEARANCES } from '@/storage/SettingsRepository';
import { changeTarget } from '@/text/languagePair';
import { ScrollContent } from '../shared/layout';
import { Screen } from '../shared/Screen';
import { SettingsSection } from './SettingsSection';
import { SpeechRateRow } from './SpeechRateRow';

function LanguageSettings(): ReactElement {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const getLanguageName = useLanguageName();
  const openPicker = useLanguagePicker();
  const updateSettings = useUpdateSettings();
  const { reportSaveFailure } = useFeedback();
  const { uiLang, defaultTarget, sourceLang, targetLang } = useStore(
    runtime.settings.store,
  );

  function setInterfaceLanguage(code: string): void {
    if (!isInterfaceLanguage(code)) return;
    runtime.settings
      .update({ uiLang: code })
      .then(() => reloadForDirection(runtime, { shouldReopenSettings: true }))
      .catch(reportSaveFailure);
  }

  function setDefaultTarget(code: string): void {
    const pair = changeTarget({ source: sourceLang, target: targetLang }, code);
    updateSettings({
      defaultTarget: code,
      sourceLang: pair.source,
      targetLang: pair.target,
    });
  }

  return (
    <SettingsSection title={t('settings.languages')}>
      <MenuRow
        icon={GlobeIcon}
        label={t('settings.interfaceLanguage')}
        value={getLanguageName(uiLang)}
        onPress={() =>
          openPicker({
            role: 'interface',
            selectedCode: uiLang,
            onSelect: setInterfaceLanguage,
          })
        }
      />
      <MenuRow
        icon={TranslateIcon}
        label={t('languages.to')}
        value={getLanguageName(defaultTarget)}
        onPress={() =>
          openPicker({
            role: 'target',
            selectedCode: defaultTarget,
            onSelect: setDefaultTarget,
          })
        }
      />
    </SettingsSection>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { showDialog } = useFeedback();
  const settings = useStore(useAppRuntime().settings.store);

  function chooseAppearance(): void {
    showDialog({
      title: t('settings.appearance'),
      actions: APPEARANCES.map(appearance => ({
        label: t(`settings.appearances.${appearance}`),
        onPress: () => updateSettings({ appearance }),
        ...(appearance === settings.appearance
          ? { icon: CheckCircleIcon }
          : { variant: 'secondary' }),
      })),
    });
  }

  return (
    <Screen>
      <StackHeader title={t('settings.title')} onLeave={goBack} />
      <ScrollContent>
        <LanguageSettings />
        <SettingsSection title={t('settings.speech')}>
          <SwitchRow
            icon={SpeakerHighIcon}
            label={t('settings.autoSpeak')}
            isOn={settings.autoSpeak}
            onChange={autoSpeak => updateSettings({ autoSpeak })}
          />
          <SpeechRateRow />
        </SettingsSection>
        <SettingsSection title={t('settings.data')}>
          <SwitchRow
            icon={ClockCounterClockwiseIcon}
            label={t('settings.saveHistory')}
            isOn={settings.historyEnabled}
            onChange={historyEnabled => updateSettings({ historyEnabled })}
          />
          <MenuRow
            icon={ExportIcon}
            label={t('backup.title')}
            onPress={() => router.navigate('/backup')}
          />
        </SettingsSection>
        <ListGroup>
          <MenuRow
            icon={MoonIcon}
            label={t('settings.appearance')}
            value={t(`settings.appearances.${settings.appearance}`)}
            onPress={chooseAppearance}
          />
          <MenuRow
            icon={InfoIcon}
            label={t('about.title')}
            onPress={() => router.navigate('/about')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
