export { PartnerTabs as default } from '@/screens/shell/tabs';
