export { RoundScreen as default } from '@/components/round/RoundScreen';
