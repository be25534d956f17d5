export const en = {
  title: 'Document',
  pages: 'Pages of {{name}}',
  download: 'Download',
  stale: 'No connection. This copy is from {{time}} and may be out of date.',
  outdated:
    'This document has changed since this copy of {{time}}. Connect to get the new one.',
  unshown:
    'The pages cannot be shown here. Download or share the file instead.',
};
