export { WelcomeScreen as default } from '@/components/family/WelcomeScreen';
