export { StatusBoardScreen as default } from '@/components/status/StatusBoardScreen';
