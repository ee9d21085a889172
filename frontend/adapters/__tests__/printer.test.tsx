import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { PAGE_RULE } from '@/config/paper';

import { phonePrinter } from '../printer';

// The jest-expo presets back expo-file-system with an in-memory file system.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const JOB = { fileName: 'report.pdf', html: '<p>Report</p>' } as const;

const getTemporaryPdf = () => new File(Paths.cache, 'Print', '0F3A.pdf');
const sharePdf = (signal = new AbortController().signal) => phonePrinter.sharePdf(JOB, signal);

function createAbortedSignal() {
  const controller = new AbortController();
  controller.abort();
  return controller.signal;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = getTemporaryPdf();
    file.create({ intermediates: true, overwrite: true });
    file.write('%PDF');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('the page size is A4', async () => {
  await sharePdf();
  expect(jest.mocked(printToFileAsync).mock.lastCall).toMatchObject([{ width: 595, height: 842 }]);
});

test('margins are set by an option on iOS and by an @page rule on Android', async () => {
  const expected = Platform.select({
    ios: { html: JOB.html, margins: { top: 40, right: 40, bottom: 40, left: 40 } },
    android: { html: JOB.html + PAGE_RULE },
  });
  await sharePdf();
  expect(jest.mocked(printToFileAsync).mock.lastCall).toMatchObject([expected]);
});

test('the share sheet receives the printed file under the name of the job', async () => {
  await sharePdf();
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(new File(uri).name).toBe('report.pdf');
  expect(await new File(uri).text()).toBe('%PDF');
  expect(options).toEqual({ mimeType: 'application/pdf' });
});

test('an aborted job does not open the share sheet', async () => {
  await sharePdf(createAbortedSignal());
  expect(shareAsync).not.toHaveBeenCalled();
});

test('an aborted job leaves no temporary file', async () => {
  await sharePdf(createAbortedSignal());
  expect(getTemporaryPdf().exists).toBe(false);
});

test('a print error propagates to the caller', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('ENOSPC'));
  await expect(sharePdf()).rejects.toThrow('ENOSPC');
});
