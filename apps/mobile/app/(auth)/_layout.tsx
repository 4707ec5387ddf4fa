export { PageStack as default } from '@/components/shell/PageStack';

export const unstable_settings = { anchor: 'sign-in' };
