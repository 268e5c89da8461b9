export { DepositsScreen as default } from '@/components/deposits/DepositsScreen';
