export { MenuScreen as default } from '@/screens/food/MenuScreen';
