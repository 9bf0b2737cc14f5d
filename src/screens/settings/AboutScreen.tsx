import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { StackHeader } from '@/components/Header';
import { goBack } from '@/navigation/actions';
import { useAppRuntime } from '@/services/AppRuntime';
import { radii, spacing } from '@/theme';
import { ScrollContent } from '../shared/layout';
import { Screen } from '../shared/Screen';
import { LICENCES } from './licences';
import { SettingsSection } from './SettingsSection';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useAppRuntime().device.system;
  return (
    <Screen>
      <StackHeader title={t('about.title')} onLeave={goBack} />
      <ScrollContent focusable>
        <View style={styles.identity}>
          <Image
            aria-hidden
            source={require('../../../assets/icon.png')}
            style={styles.icon}
          />
          <AppText variant="display">{t('app.name')}</AppText>
          <AppText color="textSecondary">
            {t('about.version', { version: appVersion })}
          </AppText>
        </View>
        <SettingsSection title={t('about.privacy')}>
          <AppText style={styles.paragraph}>
            {t('about.privacyMessage')}
          </AppText>
        </SettingsSection>
        <SettingsSection title={t('about.quality')}>
          <AppText style={styles.paragraph}>
            {t('about.qualityMessage')}
          </AppText>
        </SettingsSection>
        <SettingsSection title={t('about.licences')}>
          {LICENCES.map(({ name, licence }) => (
            <View key={name} style={styles.licence}>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {licence}
              </AppText>
            </View>
          ))}
        </SettingsSection>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.lg },
  icon: {
    width: 88,
    height: 88,
    marginBottom: spacing.md,
    borderRadius: radii.card,
  },
  paragraph: { padding: spacing.lg },
  licence: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
