export { MenuEditorScreen as default } from '@/components/menu/MenuEditorScreen';
