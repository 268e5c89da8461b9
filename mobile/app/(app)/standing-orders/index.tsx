export { StandingOrdersScreen as default } from '@/components/standingOrders/StandingOrdersScreen';
