export { StoreSetupScreen as default } from '@/components/auth/StoreSetupScreen';
