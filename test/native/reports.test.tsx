import { act, fireEvent, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { ReportsScreen } from '@/components/reports/ReportsScreen';
import { reports } from '@/lib/records';
import { demoBaby } from '../../dev/demoBaby';
import { playRecording } from '../../dev/recording';
import { openTestStore } from '../support/store';
import { disk, File, Paths, resetDisk } from './support/fakeFileSystem';
import { passTime, press, showScreen } from './support/showScreen';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('./support/fakeFileSystem'));
// jest-expo's own stand-ins for these two give neither an id nor a file.
jest.mock('expo-crypto', () => require('node:crypto'));
jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function () {
  return Object.assign(this, { downloaded: true, localUri: 'file:///cache/font.ttf' });
});

async function printsItsMarkup({ html }) {
  const file = new File(Paths.cache, `print-${printToFileAsync.mock.calls.length}-${disk.files.size}.pdf`);
  file.write(html);
  return { uri: file.uri };
}

const filesLeft = () => [...disk.files.keys()].filter((uri) => !uri.endsWith('.ttf')).map(decodeURI);
const pdfs = () => filesLeft().filter((uri) => uri.endsWith('.pdf'));

async function openReports(name = 'Mira') {
  const store = await openTestStore({ now: Date.now() });
  const { baby } = await playRecording(
    store,
    demoBaby(Date.now(), { name, ageDays: 2, bottlePacketsFrom: Infinity }),
  );
  await showScreen(<ReportsScreen />, store, baby);
  return () => store.read((db) => db.select().from(reports));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 12) });
  resetDisk();
  new File(Paths.cache, 'font.ttf').write('glyphs');
  printToFileAsync.mockReset().mockImplementation(printsItsMarkup);
  shareAsync.mockReset();
});

test('check 11: only growth is printed, and the share sheet opens on the kept file', async () => {
  const listed = await openReports();
  for (const section of [/Feeding/, /Sleep/, /Vitals/]) await press(section, 'checkbox');
  await press('Create and share');

  const [[uri, options]] = shareAsync.mock.calls;
  expect(decodeURI(uri)).toMatch(/^file:\/\/\/documents\/.*\/Mira 2026-06-02 to 2026-06-15\.pdf$/);
  expect(options.mimeType).toBe('application/pdf');
  const text = String(disk.files.get(uri)).replace(/<style[^]*?<\/style>|<[^>]*>/g, ' ');
  expect(text).toMatch(/Growth[^]*percentile/);
  expect(text).not.toMatch(/feed|bottle|sleep|heart|temperature|alert|vital/i);
  expect(printToFileAsync.mock.calls).toEqual([
    [{ html: expect.any(String), width: 612, height: 792, textZoom: 100 }],
  ]);
  expect(await listed()).toMatchObject([{ sections: ['growth'] }]);
  expect(pdfs()).toHaveLength(1);
});

test('three taps in 300 ms make one report', async () => {
  const listed = await openReports();
  const create = screen.getByRole('button', { name: 'Create and share' });
  act(() => [1, 2].forEach(() => fireEvent.press(create)));
  await passTime(250);
  await press('Create and share');
  expect([printToFileAsync.mock.calls.length, (await listed()).length, shareAsync.mock.calls.length]).toEqual(
    [1, 1, 1],
  );
});

test('a print that hangs offers Retry after 30 s, and its late answer leaves no file', async () => {
  const listed = await openReports();
  let answerLate;
  printToFileAsync.mockImplementationOnce(
    (job) => new Promise((resolve) => (answerLate = () => resolve(printsItsMarkup(job)))),
  );
  fireEvent.changeText(screen.getByLabelText(/Question/), 'More at night?');
  await press('Create and share');
  await passTime(29_000);
  expect(screen.getByText('Making the PDF…')).toBeTruthy();
  await passTime(1_100);
  expect(screen.getByText(/took too long/)).toBeTruthy();
  expect(await listed()).toEqual([]);

  await press('Retry');
  answerLate();
  await passTime();
  expect(await listed()).toMatchObject([{ question: 'More at night?' }]);
  expect(pdfs()).toHaveLength(1);
});

test('a full disk is named, and leaves neither a file nor an entry', async () => {
  const listed = await openReports();
  printToFileAsync.mockImplementationOnce((job) => printsItsMarkup(job).finally(() => (disk.full = true)));
  await press('Create and share');
  expect(screen.getByText(/out of storage/)).toBeTruthy();
  expect([await listed(), filesLeft(), shareAsync.mock.calls]).toEqual([[], [], []]);
});

test('when only the share sheet fails, Retry shares the saved report without making another', async () => {
  const listed = await openReports();
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
  await press('Create and share');
  expect(screen.getByText('The report is saved in Past reports.')).toBeTruthy();
  await press('Retry');
  expect([(await listed()).length, shareAsync.mock.calls.length]).toEqual([1, 2]);
});

test('two reports with one name both keep their file', async () => {
  await openReports('Zoë <Jo> & A/B');
  await press('Create and share');
  await passTime(2_000);
  await press('Create and share');
  expect(pdfs().map((uri) => uri.split('/').at(-1))).toEqual(
    Array(2).fill('Zoë Jo & A B 2026-06-02 to 2026-06-15.pdf'),
  );
});
