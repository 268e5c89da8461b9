export { ShareLinkScreen as default } from '@/components/share/ShareLinkScreen';
