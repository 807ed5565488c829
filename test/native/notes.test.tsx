import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Profiler } from 'react';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { NotesScreen } from '@/components/notes/NotesScreen';
import { MAX_PHOTO_BYTES, notes, photos } from '@/lib/records';
import { NEW_NOTE, storedDraft } from '@/services/notes/notes';
import { saveRecord } from '@/services/store';
import { openTestStore } from '../support/store';
import { disk, File, Paths, resetDisk } from './support/fakeFileSystem';
import { passTime, press, showScreen } from './support/showScreen';

jest.mock('expo-file-system', () => require('./support/fakeFileSystem'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  router: { canGoBack: () => true, back() {} },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
const mockUnreleased = new Set();
// A 12-megapixel picture that takes half a byte a pixel, so that the first size tried is too large.
jest.mock('expo-image-manipulator', () => {
  function native(object) {
    mockUnreleased.add(object);
    return Object.assign(object, { release: () => mockUnreleased.delete(object) });
  }
  function manipulate() {
    let size = { width: 4000, height: 3000 };
    const saveAsync = async () => ({
      ...size,
      uri: 'file:///cache/small.jpg',
      base64: Buffer.alloc((size.width * size.height) / 2).toString('base64'),
    });
    return native({
      resize(to) {
        size = to;
        return this;
      },
      renderAsync: async () => native({ ...size, saveAsync }),
    });
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

const baby = { id: 'mira', name: 'Mira' };
const all = (store, table) => store.read((db) => db.select().from(table));

function picked() {
  const original = new File(Paths.cache, 'picked.jpg');
  original.write('pixels and a location');
  return { canceled: false, assets: [{ uri: original.uri }] };
}

async function startNote(text) {
  const store = await openTestStore();
  await showScreen(<NoteEditor note={null} left={null} />, store, baby);
  fireEvent.changeText(screen.getByLabelText('Note'), text);
  return store;
}

beforeEach(() => {
  jest.useFakeTimers();
  resetDisk();
});

test('with the camera denied, the note still saves', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const store = await startNote('Rash on arm');
  await press('Camera');
  expect(screen.getByText('The note still saves without photos.')).toBeTruthy();
  await press('Save note');
  expect(await all(store, notes)).toMatchObject([{ text: 'Rash on arm', photoIds: [] }]);
});

test('the text and the photo both survive Android killing the app behind the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  const store = await startNote('First smile');
  await press('Camera');
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValue(picked());
  const left = await store.read(storedDraft({ babyId: baby.id, noteId: NEW_NOTE }).read);
  await showScreen(<NoteEditor note={null} left={left} />, store, baby);
  await press('Save note');

  const [photo] = await all(store, photos);
  expect(photo).toMatchObject({ width: 1200, height: 900 });
  expect(await all(store, notes)).toMatchObject([{ text: 'First smile', photoIds: [photo.id] }]);
  const [[uri, jpeg], ...others] = disk.files;
  expect([uri, others]).toEqual([`file:///documents/accounts/anna/mira/photos/${photo.id}.jpg`, []]);
  expect(jpeg.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  expect(mockUnreleased.size).toBe(0);
});

test.each([
  ['removing it from the note', ['Remove photo 1', 'Save note']],
  ['deleting the note', ['Delete note', 'Delete']],
])('%s leaves nothing of a photo', async (_, buttons) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked());
  const store = await startNote('Bath');
  for (const name of ['Library', 'Save note']) await press(name);
  expect(disk.files.size).toBe(1);
  screen.unmount();

  await showScreen(<NoteEditor note={(await all(store, notes))[0]} left={null} />, store, baby);
  for (const name of buttons) await press(name);
  expect([await all(store, photos), disk.files.size]).toEqual([[], 0]);
});

// A list that keeps rendering takes the thread that alerts need.
test('the list comes to rest at its last note', async () => {
  const store = await openTestStore();
  await store.write((tx) =>
    saveRecord(tx, 'note', { id: 'bath', babyId: baby.id, text: 'Bath', photoIds: [], createdAt: tx.now }),
  );
  const onRender = jest.fn();
  await showScreen(
    <Profiler id="notes" onRender={onRender}>
      <NotesScreen />
    </Profiler>,
    store,
    baby,
  );
  expect(screen.getByText('Bath')).toBeTruthy();

  onRender.mockClear();
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await passTime();
  expect(onRender).not.toHaveBeenCalled();
});
