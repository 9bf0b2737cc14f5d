import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WarningCircleIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import { NewerSchemaError } from '@/storage/schemaVersion';
import { defineStyles } from '@/theme';

interface CrashScreenProps {
  error: unknown;
  retry(): void;
}

/** Shown when start-up or rendering fails, so it uses no router or storage. */
export function CrashScreen({ error, retry }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cause = error instanceof NewerSchemaError ? 'newerData' : 'crash';
  return (
    <View style={styles.screen}>
      <NoticeView
        icon={WarningCircleIcon}
        title={t(`errors.${cause}Title`)}
        message={t(`errors.${cause}Message`)}
        actions={[{ label: t('actions.retry'), onPress: retry }]}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
