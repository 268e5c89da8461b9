export { DishFormScreen as default } from '@/components/dishes/DishFormScreen';
