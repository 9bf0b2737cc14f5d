import { PHRASE_CATEGORIES } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CheckCircleIcon, DownloadSimpleIcon } from '@/components/icons';
import { spacing, useTheme } from '@/theme';

interface OfflineStatusProps {
  savedCategoryCount: number;
  isDownloading: boolean;
}

export function OfflineStatus({
  savedCategoryCount: saved,
  isDownloading,
}: OfflineStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const total = PHRASE_CATEGORIES.length;
  const StatusIcon = saved === total ? CheckCircleIcon : DownloadSimpleIcon;
  const incompleteLabel = isDownloading
    ? t('phrasebook.saving')
    : t('phrasebook.partlySaved', { saved, total });
  return (
    <View style={styles.status}>
      <StatusIcon size={16} weight="fill" color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {saved === total ? t('phrasebook.savedOffline') : incompleteLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
  label: { flex: 1 },
});
