// One module for all that needs the sheet library, which brings Reanimated with it.
export { EntryEditor } from '@/components/entries/EntryEditor';
export { ReadingSheet } from '@/components/readings/ReadingSheet';
