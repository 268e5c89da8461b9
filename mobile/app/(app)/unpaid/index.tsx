export { UnpaidScreen as default } from '@/components/unpaid/UnpaidScreen';
