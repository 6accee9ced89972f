export { AdventuresScreen as default } from '@/components/adventures/AdventuresScreen';
