export { MathBeeScreen as default } from '@/components/practice/NumberScreens';
