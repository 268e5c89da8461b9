export { ChooseDishesScreen as default } from '@/components/dishes/ChooseDishesScreen';
