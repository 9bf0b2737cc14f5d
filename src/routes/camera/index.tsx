export { CaptureScreen as default } from '@/screens/camera/CaptureScreen';
