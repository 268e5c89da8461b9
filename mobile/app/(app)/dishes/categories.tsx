export { CategoriesScreen as default } from '@/components/dishes/CategoriesScreen';
