export { NewSaleScreen as default } from '@/components/sales/NewSaleScreen';
