export { OrderDetailScreen as default } from '@/components/orderDetail/OrderDetailScreen';
