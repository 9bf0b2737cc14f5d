import { Stack } from 'expo-router';
import {
  createContext,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useAppRuntime } from '@/services/AppRuntime';
import { PhotoSession } from './PhotoSession';

const PhotoSessionContext = createContext<PhotoSession | null>(null);

export function usePhotoSession(): PhotoSession {
  const session = useContext(PhotoSessionContext);
  if (!session) throw new Error('usePhotoSession requires CameraLayout');
  return session;
}

/** Shares one photo between the capture, crop and result screens. */
export function CameraLayout(): ReactElement {
  const { photos, files } = useAppRuntime().device;
  const [session] = useState(() => new PhotoSession(photos, files));
  useEffect(() => () => session.deleteTemporaryFiles(), [session]);
  return (
    <PhotoSessionContext value={session}>
      <Stack
        screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
      />
    </PhotoSessionContext>
  );
}
