export { ItemEditorScreen as default } from '@/features/item-editor/item-editor-screen';
