export { TabNavigator as default } from '@/src/components/root/TabNavigator';
