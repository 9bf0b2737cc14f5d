export { CameraLayout as default } from '@/screens/camera/CameraLayout';
