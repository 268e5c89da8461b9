export { NewOrderScreen as default } from '@/components/orderForm/NewOrderScreen';
