export { HistoryDetailScreen as default } from '@/screens/history/HistoryDetailScreen';
