export { DriverTabs as default } from '@/screens/shell/tabs';
