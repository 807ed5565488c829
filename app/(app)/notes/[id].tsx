export { NoteEditorScreen as default } from '@/components/notes/NoteEditorScreen';
