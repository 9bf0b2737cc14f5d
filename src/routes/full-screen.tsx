export { FullScreenScreen as default } from '@/screens/fullScreen/FullScreenScreen';
