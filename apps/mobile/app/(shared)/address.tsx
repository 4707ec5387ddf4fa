export { AddressScreen as default } from '@/screens/account/AddressScreen';
