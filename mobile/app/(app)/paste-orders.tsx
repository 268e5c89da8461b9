export { PasteOrdersScreen as default } from '@/components/pasteOrders/PasteOrdersScreen';
