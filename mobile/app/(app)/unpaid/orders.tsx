export { UnpaidOrdersScreen as default } from '@/components/unpaid/UnpaidOrdersScreen';
