export { DishesScreen as default } from '@/components/dishes/DishesScreen';
