export { StoreSettingsScreen as default } from '@/components/settings/StoreSettingsScreen';
