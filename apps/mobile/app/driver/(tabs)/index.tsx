export { DriverHomeScreen as default } from '@/screens/driver/DriverHomeScreen';
