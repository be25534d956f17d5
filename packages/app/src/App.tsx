import type {ReactElement} from 'react';
import {modules} from './modules';
import {Shell} from './shell';

export function App(): ReactElement {
  return <Shell modules={modules} />;
}
