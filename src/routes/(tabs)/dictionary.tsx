export { DictionaryScreen as default } from '@/screens/dictionary/DictionaryScreen';
