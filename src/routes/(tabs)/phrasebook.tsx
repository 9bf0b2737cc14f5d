export { PhrasebookScreen as default } from '@/screens/phrasebook/PhrasebookScreen';
