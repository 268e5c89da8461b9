export { SalesScreen as default } from '@/components/sales/SalesScreen';
