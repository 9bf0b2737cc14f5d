import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { ArrowClockwiseIcon } from '@/components/icons';
import { useIsOnline } from '@/hooks/useAppStatus';
import { goBack } from '@/navigation/actions';
import { spacing } from '@/theme';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Screen } from '../shared/Screen';
import { usePhotoSession } from './CameraLayout';
import { CropArea } from './CropArea';
import { FULL_FRAME } from './cropGeometry';
import { usePhotoTask } from './usePhotoTask';

export function CropScreen(): ReactElement {
  const { t } = useTranslation();
  const session = usePhotoSession();
  const photo = useStore(session.store, state => state.photo);
  const isOnline = useIsOnline();
  const { isRunning, runTask } = usePhotoTask();
  const frame = useSharedValue(FULL_FRAME);
  if (!photo) return <Redirect href="/camera" />;

  const rotatePhoto = async (): Promise<void> => {
    await session.rotate(photo);
    frame.set(FULL_FRAME);
  };
  const translatePhoto = async (): Promise<void> => {
    await session.crop(photo, frame.get());
    router.navigate('/camera/result');
  };

  return (
    <Screen
      scheme="dark"
      footer={
        <>
          <OfflineBanner />
          <AppText variant="label" color="textSecondary" isCentered>
            {t('camera.cropHint')}
          </AppText>
          <View style={styles.actions}>
            <Button
              label={t('camera.retake')}
              variant="secondary"
              size="large"
              style={styles.action}
              onPress={goBack}
            />
            <Button
              label={t('actions.translate')}
              size="large"
              isDisabled={isRunning || !isOnline}
              style={styles.action}
              onPress={() => runTask(translatePhoto)}
            />
          </View>
        </>
      }
    >
      <StackHeader
        title={t('camera.cropTitle')}
        leaveAction="close"
        onLeave={goBack}
      >
        <IconButton
          label={t('camera.rotate')}
          icon={ArrowClockwiseIcon}
          isDisabled={isRunning}
          onPress={() => runTask(rotatePhoto)}
        />
      </StackHeader>
      <CropArea photo={photo} frame={frame} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
