export { PendingChangesScreen as default } from '@/components/sync/PendingChangesScreen';
