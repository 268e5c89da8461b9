export { RegionsScreen as default } from '@/components/settings/RegionsScreen';
