export { PackingListScreen as default } from '@/components/lists/PackingListScreen';
