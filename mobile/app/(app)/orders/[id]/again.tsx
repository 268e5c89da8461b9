export { OrderAgainScreen as default } from '@/components/orderForm/OrderAgainScreen';
