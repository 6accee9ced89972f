export { ParentScreen as default } from '@/components/parent/ParentScreen';
