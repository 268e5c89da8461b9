export { PastePostScreen as default } from '@/components/menu/PastePostScreen';
