export { StoreScreen as default } from '@/screens/partner/StoreScreen';
