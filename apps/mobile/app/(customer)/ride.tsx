export { RideScreen as default } from '@/screens/booking/RideScreen';
