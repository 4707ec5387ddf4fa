export { BoardScreen as default } from '@/screens/partner/BoardScreen';
