export { NewStandingOrderScreen as default } from '@/components/standingOrders/NewStandingOrderScreen';
