import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet } from 'react-native';
import type { Permission } from './permission';

export interface CameraPreviewHandle {
  /** Returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  permission: Permission;
  /** Fills its parent with the live picture. */
  Preview: ComponentType<CameraPreviewProps>;
}

function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync({ quality: 0.9 });
      if (!photo) throw new Error('takePictureAsync returned no photo');
      return photo.uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  permission: {
    get: ExpoCamera.getCameraPermissionsAsync,
    request: ExpoCamera.requestCameraPermissionsAsync,
  },
  Preview: CameraPreview,
};
