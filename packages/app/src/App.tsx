import type {ReactElement} from 'react';
import {DataProvider} from './data';
import {modules} from './modules';
import {Shell} from './shell';

export function App(): ReactElement {
  return (
    <DataProvider>
      <Shell modules={modules} />
    </DataProvider>
  );
}
