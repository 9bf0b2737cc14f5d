export { PhotoResultScreen as default } from '@/screens/camera/PhotoResultScreen';
