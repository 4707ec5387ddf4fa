export { CustomerTabs as default } from '@/screens/shell/tabs';
