export { RestaurantsScreen as default } from '@/screens/food/RestaurantsScreen';
