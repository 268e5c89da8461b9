export { PolicyScreen as default } from '@/components/settings/PolicyScreen';
