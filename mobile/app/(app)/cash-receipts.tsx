export { CashReceiptsScreen as default } from '@/components/cashReceipts/CashReceiptsScreen';
