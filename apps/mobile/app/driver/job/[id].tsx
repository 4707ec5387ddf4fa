export { JobScreen as default } from '@/screens/driver/JobScreen';
