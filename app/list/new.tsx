export { NewListScreen as default } from '@/components/editor/ListEditorScreens';
