export { ChildrenScreen as default } from '@/components/family/ChildrenScreen';
