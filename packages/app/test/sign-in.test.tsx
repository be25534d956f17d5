import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createSession, DataProvider} from '../src/data';
import {modules} from '../src/modules';
import {Shell} from '../src/shell';

/** The phone app with no network. Returns the URLs that it tries. */
async function openApp() {
  const tried: string[] = [];
  const request = async ({url}) => {
    tried.push(url);
    throw new Error('The network is off.');
  };
  const session = createSession({api: {request, listen: () => () => {}}});
  render(
    <DataProvider session={session}>
      <Shell modules={modules} />
    </DataProvider>,
  );
  fireEvent.changeText(
    await screen.findByLabelText('E-mail'),
    'ayse@example.com',
  );
  await act(async () =>
    fireEvent.changeText(
      screen.getByLabelText('Password'),
      'correct horse battery',
    ),
  );
  return tried;
}

const press = name =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));

test('a phone sends no password over plain HTTP to the internet', async () => {
  const tried = await openApp();
  fireEvent.changeText(
    screen.getByLabelText('Server address'),
    'http://erp.example.com',
  );
  await press('Sign in');
  expect(await screen.findByText(/Must start with https/)).toBeOnTheScreen();
  expect(tried).toEqual([]);
});

test("a phone takes the server's address from a QR code", async () => {
  const tried = await openApp();
  await press('Scan the QR code');
  const camera = screen.UNSAFE_getByType('NativeCamera' as never);
  await act(async () =>
    camera.props.codeScanner.onCodeScanned([
      {type: 'qr', value: 'http://192.168.1.20:3000'},
    ]),
  );
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
    'http://192.168.1.20:3000',
  );

  await press('Sign in');
  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(tried).toEqual(['http://192.168.1.20:3000/api/auth/login']);
});
