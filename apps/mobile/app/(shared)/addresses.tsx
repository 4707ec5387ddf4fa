export { AddressesScreen as default } from '@/screens/account/AddressesScreen';
