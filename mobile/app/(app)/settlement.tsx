export { SettlementScreen as default } from '@/components/settlement/SettlementScreen';
