export { CropScreen as default } from '@/screens/camera/CropScreen';
