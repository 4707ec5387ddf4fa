export { MenuEditorScreen as default } from '@/screens/partner/MenuEditorScreen';
