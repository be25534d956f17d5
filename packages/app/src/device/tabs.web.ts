import {singleTab, type Tabs} from '@erp/client';
import {lead} from './leading.web';

const channel = new BroadcastChannel('erp-tabs');

const locks: Pick<Tabs, 'lock' | 'lead'> = {
  lock: async (name, work) => navigator.locks.request(name, work),
  lead,
};

export const tabs: Tabs = {
  // Plain HTTP has no locks, and no shared database that would need them.
  ...(navigator.locks ? locks : singleTab()),
  announce: (topic, message) => channel.postMessage({topic, message}),
  listen(topic, listener) {
    const hear = ({data}: MessageEvent): void => {
      if (data.topic === topic) listener(data.message);
    };
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};

export const ownServer: string | undefined = window.location.origin;
