import {singleTab, type Tabs} from '@erp/client';

const channel = new BroadcastChannel('erp-tabs');

export const tabs: Tabs = {
  // Plain HTTP has no locks, and no shared database that would need them.
  lock: navigator.locks
    ? async (name, work) => navigator.locks.request(name, work)
    : singleTab().lock,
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
