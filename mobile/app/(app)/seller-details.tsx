export { SellerDetailsScreen as default } from '@/components/settings/SellerDetailsScreen';
