import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CheckCircleIcon, CircleIcon, FileTextIcon } from '@/components/icons';
import { IconTile } from '@/components/IconTile';
import { useAnnouncement } from '@/components/useAnnouncement';
import { defineStyles, durationsMs, radii, spacing, useTheme } from '@/theme';
import type { DocumentJob } from './createDocumentRunner';

const STEP_ICON_SIZE = 24;

interface StepProps {
  label: string;
  state: 'done' | 'running' | 'waiting';
  detail?: string;
}

function Step({ label, state, detail }: StepProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(state === 'running' ? label : null);
  const icons = {
    done: (
      <CheckCircleIcon
        size={STEP_ICON_SIZE}
        weight="fill"
        color={colors.accent}
      />
    ),
    running: (
      <ActivityIndicator
        aria-hidden
        color={colors.accent}
        style={styles.spinner}
      />
    ),
    waiting: <CircleIcon size={STEP_ICON_SIZE} color={colors.textSecondary} />,
  };
  return (
    <View style={styles.row}>
      {icons[state]}
      <View style={styles.stepTexts}>
        {' '}
        <AppText
          variant="bodyStrong"
          color={state === 'waiting' ? 'textSecondary' : 'text'}
        >
          {label}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>{' '}
    </View>
  );
}

function Progress({ job }: { job: DocumentJob }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chunk, status } = job;
  const percentage = Math.round(job.progress * 100);
  const barWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, { duration: durationsMs.transition }),
  }));
  const isTranslating = status === 'translating';
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={t('result.loading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <Animated.View style={[styles.bar, barWidth]} />
      </View>
      <Step
        label={t('document.extracting')}
        state={isTranslating ? 'done' : 'running'}
      />
      <Step
        label={t('result.loading')}
        state={isTranslating ? 'running' : 'waiting'}
        detail={
          chunk &&
          t('document.part', { number: chunk.index + 1, total: chunk.count })
        }
      />
      <Step label={t('actions.done')} state="waiting" />
    </>
  );
}

/** The picked file, with the progress of its job while that runs. */
export function JobCard({ job }: { job: DocumentJob }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const kilobytes = Math.ceil(job.sizeBytes / 1024);
  const details = [
    kilobytes < 1024
      ? t('document.kilobytes', { size: kilobytes })
      : t('document.megabytes', { size: Math.ceil(kilobytes / 102.4) / 10 }),
    job.text && t('document.characterCount', { count: job.text.length }),
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={FileTextIcon} size="medium" />
        <View style={styles.fill}>
          <AppText variant="title" numberOfLines={2}>
            {job.fileName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      {job.status !== 'failed' && <Progress job={job} />}
    </Card>
  );
}

const useStyles = defineStyles(colors => ({
  card: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  stepTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  spinner: { width: STEP_ICON_SIZE, height: STEP_ICON_SIZE },
  track: {
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  bar: { flex: 1, borderRadius: radii.full, backgroundColor: colors.accent },
}));
