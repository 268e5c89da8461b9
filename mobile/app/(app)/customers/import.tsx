export { ImportCustomersScreen as default } from '@/components/customers/ImportCustomersScreen';
