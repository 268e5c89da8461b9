export { DeliveryListScreen as default } from '@/components/lists/DeliveryListScreen';
