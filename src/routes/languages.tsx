export { LanguagePickerScreen as default } from '@/screens/languages/LanguagePickerScreen';
