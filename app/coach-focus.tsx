export { CoachFocusScreen as default } from '@/components/practice/CoachFocusScreen';
