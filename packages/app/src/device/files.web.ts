import type {Files, OutgoingFile} from './files';

const DOWNLOAD_START_MS = 60_000;

const toFile = ({name, mimeType, bytes}: OutgoingFile): File =>
  new File([bytes.slice()], name, {type: mimeType});

/** Whether a share sheet opened. Browsers refuse one for some file types, and once the tap is a few seconds old. */
async function openShareSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

export async function chooseFiles(
  settings: Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...settings,
  });
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Array.from(input.files ?? []);
}

export const files: Files = {
  async save(file) {
    const href = URL.createObjectURL(toFile(file));
    Object.assign(document.createElement('a'), {
      href,
      download: file.name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
  async share(file) {
    if (!(await openShareSheet({files: [toFile(file)]})))
      await files.save(file);
  },
  async shareText(text) {
    if (await openShareSheet({text})) return 'shared';
    if (!window.isSecureContext) return 'unavailable';
    return navigator.clipboard.writeText(text).then(
      () => 'copied',
      () => 'unavailable',
    );
  },
  // A browser is told not to store them.
  async removeCached() {},
  async pick(extensions = []) {
    const [file] = await chooseFiles({accept: extensions.join(',')});
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
