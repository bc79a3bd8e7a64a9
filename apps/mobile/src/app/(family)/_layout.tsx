export { ScreenStack as default } from '@/components/shell/ScreenStack';
