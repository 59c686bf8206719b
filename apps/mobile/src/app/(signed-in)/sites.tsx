export { SitePickerScreen as default } from '@/features/sites/site-picker-screen';
