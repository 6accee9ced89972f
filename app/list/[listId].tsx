export { EditListScreen as default } from '@/components/editor/ListEditorScreens';
