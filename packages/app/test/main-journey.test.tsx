import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {App} from '../src/App';
import {keystore} from '../src/device';
import {startServer} from './support/server';

// The phone's own database driver runs, on real SQLite.
jest.mock('expo-sqlite', () => ({
  deleteDatabaseAsync: async () => {},
  async openDatabaseAsync() {
    const file = new (require('better-sqlite3'))(':memory:');
    const execute = async (sql, values) => {
      const statement = file.prepare(sql);
      return statement[statement.reader ? 'all' : 'run'](...values);
    };
    return {
      execAsync: async sql => file.exec(sql),
      getAllAsync: execute,
      runAsync: execute,
      closeAsync: async () => file.close(),
      async withTransactionAsync(work) {
        file.exec('begin');
        await work().catch(error => {
          file.exec('rollback');
          throw error;
        });
        file.exec('commit');
      },
    };
  },
}));

let server;
beforeAll(async () => {
  // React Native has a WebSocket, and Node 20 has none.
  globalThis.WebSocket = require('ws');
  server = await startServer();
});
afterAll(() => server.stop());

/** The last match is on the topmost screen or sheet. */
async function press(name: string | RegExp, role = 'button') {
  const target = await waitFor(() => {
    const found = screen.getAllByRole(role, {name}).at(-1);
    expect(found).toBeEnabled();
    return found;
  });
  await act(async () => fireEvent.press(target));
}

async function fill(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    const field = (await screen.findAllByLabelText(label)).at(-1);
    await act(async () => fireEvent.changeText(field, text));
  }
}

const expectText = (testID: string, text: RegExp) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

test('the phone app gets from registering to an issued invoice and a return, on the real server', async () => {
  render(<App />);
  await press('Create an account');
  await fill({
    'Server address': server.url,
    'Your name': 'Zeynep Kaya',
    'E-mail': 'zeynep@example.com',
    Password: 'correct horse battery',
  });
  await press('Create account');
  await fill({'Company name': 'Test Ltd'});
  await press('Create workspace');

  await press(/Products/, 'tab');
  await press('New product');
  await fill({Name: 'Shirt', SKU: 'SH', 'Sale price': '100'});
  await press('Add option: Size');
  await fill({'Add values: Size': 'S, M,'});
  await fill({'Opening stock: S': '10', 'Opening stock: M': '10'});
  await press('Save');
  await screen.findByLabelText('M: 10 on hand, 0 reserved, 10 available');
  await press('Back');

  await press(/Orders/, 'tab');
  await press('New sales order');
  await press('New customer');
  await fill({Name: 'Deniz Market'});
  await press('Save and choose');
  await press('Scan products');
  const camera = screen.UNSAFE_getByType('NativeCamera' as never);
  await act(async () =>
    camera.props.codeScanner.onCodeScanned([{type: 'code-128', value: 'SH-M'}]),
  );
  await expectText('scan-total', /120\.00/);
  await press('Done');
  await fill({'Quantity: Shirt (M)': '3', 'Discount: Shirt (M)': '10'});
  await expectText('live-breakdown', /270\.00.*54\.00/);
  await expectText('live-total', /324\.00/);

  await press('Confirm');
  await expectText('order-status', /Confirmed/);
  await press('Ship');
  await press('Create invoice');
  await press('Issue invoice');
  await screen.findByRole('heading', {name: /INV-\d{4}-000001/});

  await press('Return');
  await fill({'Returned: Shirt (M)': '1'});
  await expectText('credit', /108\.00/);
  await press('Save return');
  await screen.findByRole('heading', {name: /RET-\d{4}-000001/});
  await press('Back');

  await press('Back');
  await press('Back');
  await press(/Products/, 'tab');
  await press(/Shirt/);
  expect(
    await screen.findByLabelText('M: 8 on hand, 0 reserved, 8 available'),
  ).toBeOnTheScreen();

  // An expired sign-in gives the open form back.
  await press('Edit');
  await fill({Name: 'Linen shirt'});
  await fetch(`${server.url}/api/auth/logout`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: await keystore
      .get('tokens')
      .then(stored =>
        JSON.stringify({refreshToken: JSON.parse(stored).refreshToken}),
      ),
  });
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => listeners.forEach(([, wake]) => wake('active')));
  await fill({Password: 'correct horse battery'});
  expect(screen.queryByDisplayValue('Linen shirt')).toBeNull();
  await press('Sign in');
  expect(await screen.findByDisplayValue('Linen shirt')).toBeOnTheScreen();
}, 400_000);
