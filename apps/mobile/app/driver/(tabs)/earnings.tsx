export { EarningsScreen as default } from '@/screens/driver/EarningsScreen';
