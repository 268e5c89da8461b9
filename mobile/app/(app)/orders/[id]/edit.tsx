export { EditOrderScreen as default } from '@/components/orderForm/EditOrderScreen';
