export { NumberBeeScreen as default } from '@/components/practice/NumberScreens';
