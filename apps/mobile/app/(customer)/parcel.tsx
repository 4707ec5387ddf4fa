export { ParcelScreen as default } from '@/screens/booking/ParcelScreen';
