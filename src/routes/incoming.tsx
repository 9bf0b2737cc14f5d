export { IncomingScreen as default } from '@/screens/incoming/IncomingScreen';
