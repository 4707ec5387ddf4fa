export { CheckoutScreen as default } from '@/screens/food/CheckoutScreen';
