import { router, useFocusEffect, useIsFocused } from 'expo-router';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StackHeader } from '@/components/Header';
import { CameraSlashIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import type { CameraPreviewHandle } from '@/device/camera';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useWrittenLanguages } from '@/hooks/useLanguageSelection';
import { usePermission } from '@/hooks/usePermission';
import { goBack } from '@/navigation/actions';
import { useAppRuntime } from '@/services/AppRuntime';
import { spacing } from '@/theme';
import { LanguageToolbar } from '../shared/LanguageToolbar';
import { Screen } from '../shared/Screen';
import { usePhotoSession } from './CameraLayout';
import { ShutterControls } from './ShutterControls';
import { usePhotoTask } from './usePhotoTask';

export function CaptureScreen(): ReactElement {
  const { t } = useTranslation();
  const { camera, photos, system } = useAppRuntime().device;
  const session = usePhotoSession();
  const selection = useWrittenLanguages();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { isRunning, runTask } = usePhotoTask();
  const { status: permissionStatus, request } = usePermission(
    camera.permission,
  );
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [previewStatus, setPreviewStatus] = useState<'ready' | 'failed'>();
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => void request(), [request]);
  // The preview starts again each time that the screen comes back.
  useFocusEffect(useCallback(() => () => setPreviewStatus(undefined), []));

  function openPhoto(getUri: () => Promise<string | null> | undefined): void {
    runTask(async () => {
      const uri = await getUri();
      if (!uri) return;
      await session.open(uri);
      router.navigate('/camera/crop');
    });
  }

  const canPick = isOnline && !isRunning;
  const pickPhoto = (): void => openPhoto(photos.pickFromGallery);
  const isDenied = permissionStatus === 'denied';
  const header = <StackHeader title={t('modes.camera')} onLeave={goBack} />;

  if (isDenied || previewStatus === 'failed') {
    const cause = isDenied ? 'permission' : 'failed';
    return (
      <Screen scheme="dark">
        {header}
        <NoticeView
          icon={CameraSlashIcon}
          title={t(`camera.${cause}Title`)}
          message={t(`camera.${cause}Message`)}
          actions={[
            isDenied
              ? {
                  label: t('actions.openSettings'),
                  onPress: system.openSettings,
                }
              : {
                  label: t('actions.retry'),
                  onPress: () => setPreviewStatus(undefined),
                },
            {
              label: t('camera.gallery'),
              isDisabled: !canPick,
              onPress: pickPhoto,
            },
          ]}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scheme="dark"
      footer={
        <>
          <AppText variant="label" color="textSecondary" isCentered>
            {t('camera.hint')}
          </AppText>
          <ShutterControls
            canCapture={canPick && previewStatus === 'ready'}
            canPick={canPick}
            isTorchOn={isTorchOn}
            onCapture={() => openPhoto(() => previewRef.current?.takePhoto())}
            onPick={pickPhoto}
            onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          />
        </>
      }
    >
      {header}
      <LanguageToolbar selection={selection} />
      <Card style={styles.viewfinder}>
        {/* Unmounting releases the camera and the torch under other screens. */}
        {isFocused && permissionStatus === 'granted' && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <camera.Preview
              ref={previewRef}
              isTorchOn={isTorchOn}
              onReady={() => setPreviewStatus('ready')}
              onError={() => setPreviewStatus('failed')}
            />
          </View>
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    overflow: 'hidden',
  },
});
