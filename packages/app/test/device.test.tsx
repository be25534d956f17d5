import {readFile, writeFile} from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Text} from 'react-native';
import Share from 'react-native-share';
import {useCameraPermission} from 'react-native-vision-camera';
import {createSession} from '../src/data';
import {BarcodeCamera, DatePicker, files} from '../src/device';

const bytes = Uint8Array.of(0, 255, 128, 10);

afterEach(() => jest.useRealTimers());

test('the date picker opens on a press and answers with the calendar date', () => {
  const onChange = jest.fn();
  render(
    <DatePicker
      value="2026-12-31"
      onChange={onChange}
      label="Issue date"
      confirmLabel="OK"
      cancelLabel="Cancel"
      locale="tr"
    >
      <Text>31.12.2026</Text>
    </DatePicker>,
  );
  const picker = () => screen.UNSAFE_getByType('NativeDatePicker');

  fireEvent.press(screen.getByRole('button', {name: 'Issue date'}));
  expect(picker().props.open).toBe(true);
  fireEvent(
    picker(),
    'confirm',
    new Date(picker().props.date.getTime() + 86_400_000),
  );

  expect(onChange).toHaveBeenCalledWith('2027-01-01');
  expect(picker().props.open).toBe(false);
});

test('a barcode counts once while it stays in view, and again when it comes back', () => {
  jest.useFakeTimers();
  const onScan = jest.fn();
  render(
    <BarcodeCamera label="Camera" onScan={onScan} onProblem={jest.fn()} />,
  );
  const frameAfter = (ms, ...values) => {
    jest.advanceTimersByTime(ms);
    screen
      .UNSAFE_getByType('NativeCamera')
      .props.codeScanner.onCodeScanned(values.map(value => ({value})));
  };

  frameAfter(0, '0012');
  frameAfter(1000, '0012', '0099');
  frameAfter(1000, '0012', '0099');
  frameAfter(2000, '0012');

  expect(onScan.mock.calls.flat()).toEqual(['0012', '0099', '0012']);
});

test('a refused camera is reported', async () => {
  useCameraPermission.mockReturnValueOnce({
    hasPermission: false,
    requestPermission: async () => false,
  });
  const onProblem = jest.fn();
  render(
    <BarcodeCamera label="Camera" onScan={jest.fn()} onProblem={onProblem} />,
  );
  await waitFor(() => expect(onProblem).toHaveBeenCalledWith('denied'));
});

test('a shared file stays inside the cache folder, whatever its name', async () => {
  await files.share({name: '../Ürün listesi.csv', mimeType: 'text/csv', bytes});
  const path = decodeURIComponent(Share.open.mock.lastCall[0].url);
  expect(path).toBe('file:///caches/..-Ürün listesi.csv');
  expect(await readFile(path.replace('file://', ''))).toBe('AP+ACg==');
});

test('signing out empties the cache folder', async () => {
  await files.share({name: 'INV-1.pdf', mimeType: 'application/pdf', bytes});
  expect(await readFile('/caches/INV-1.pdf')).toBeDefined();
  const request = () => Promise.reject(new Error('The network is off.'));
  await createSession({api: {request, listen: () => () => {}}}).logout();
  expect(await readFile('/caches/INV-1.pdf')).toBeUndefined();
});

test('a picked file is read as its exact bytes', async () => {
  await writeFile('file:///caches/a b/picked', 'AP+ACg==');
  pick.mockResolvedValueOnce([{uri: 'content://1', name: 'a.csv', size: 4}]);
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'success', localUri: 'file:///caches/a%20b/picked'},
  ]);
  expect(await (await files.pick()).read()).toEqual(bytes);
});

test('closing a dialog is no error, and a failed save is one', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect(await files.pick()).toBeNull();

  saveDocuments.mockResolvedValueOnce([{error: 'No space left'}]);
  await expect(
    files.save({name: 'a.csv', mimeType: 'text/csv', bytes}),
  ).rejects.toThrow('No space left');
});
