export { SaleScreen as default } from '@/components/sales/SaleScreen';
