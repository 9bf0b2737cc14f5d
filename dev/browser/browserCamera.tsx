import { type Camera, camera, type CameraPreviewProps } from '@/device/camera';
import { type ReactElement, useRef } from 'react';

/** In a browser, expo-camera reports that it is ready even after an error. */
function BrowserPreview(props: CameraPreviewProps): ReactElement {
  const hasFailedRef = useRef(false);
  return (
    <camera.Preview
      {...props}
      onError={() => {
        hasFailedRef.current = true;
        props.onError();
      }}
      onReady={() => {
        if (!hasFailedRef.current) props.onReady();
      }}
    />
  );
}

export const browserCamera: Camera = { ...camera, Preview: BrowserPreview };
