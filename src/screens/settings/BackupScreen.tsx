import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { StackHeader } from '@/components/Header';
import {
  DownloadSimpleIcon,
  StarIcon,
  TableIcon,
  UploadSimpleIcon,
} from '@/components/icons';
import { MenuRow } from '@/components/MenuRow';
import { goBack } from '@/navigation/actions';
import { spacing } from '@/theme';
import { ScrollContent } from '../shared/layout';
import { Screen } from '../shared/Screen';
import { SettingsSection } from './SettingsSection';
import { useBackupActions } from './useBackupActions';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const actions = useBackupActions();
  return (
    <Screen>
      <StackHeader title={t('backup.title')} onLeave={goBack} />
      <ScrollContent>
        <SettingsSection title={t('backup.csv')}>
          <MenuRow
            icon={StarIcon}
            label={t('backup.exportStarred')}
            onPress={actions.exportStarredCsv}
          />
          <MenuRow
            icon={TableIcon}
            label={t('backup.exportAll')}
            onPress={actions.exportAllCsv}
          />
        </SettingsSection>
        <SettingsSection title={t('backup.backup')}>
          <MenuRow
            icon={DownloadSimpleIcon}
            label={t('backup.exportBackup')}
            onPress={actions.exportBackup}
          />
          <MenuRow
            icon={UploadSimpleIcon}
            label={t('backup.importBackup')}
            onPress={actions.importBackup}
          />
        </SettingsSection>
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('backup.note')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
