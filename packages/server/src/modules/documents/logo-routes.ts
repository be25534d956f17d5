import {load, type Workspace} from '@erp/domain';
import {
  IMAGE_UPLOAD,
  memberRoute,
  prepareImage,
  removeImages,
  storeImage,
  type Route,
  type WriteUnit,
} from '../../platform';

/** About 300 dots an inch at the size that it is printed. */
const LOGO_SIDE = 600;

/** The workspace's version stays, so that a form of its details that is open meets no conflict. */
async function setLogo(
  unit: WriteUnit,
  logoId: string | null,
): Promise<Workspace> {
  const workspace = await load(unit.records, 'workspaces', unit.workspace.id);
  await removeImages(unit, workspace.logoId ? [workspace.logoId] : []);
  return unit.records.put('workspaces', {...workspace, logoId});
}

export const logoRoutes: Route[] = [
  memberRoute({
    method: 'POST',
    path: '/logo',
    summary:
      "Set the logo on the company's documents, from a JPEG, PNG or WebP",
    permissions: ['administer'],
    ...IMAGE_UPLOAD,
    async handle({request, write}) {
      const image = await prepareImage(request.body, LOGO_SIDE);
      return write(async unit => {
        const id = unit.newId();
        await storeImage(unit, id, image);
        return setLogo(unit, id);
      });
    },
  }),
  memberRoute({
    method: 'DELETE',
    path: '/logo',
    summary: "Remove the company's logo",
    permissions: ['administer'],
    handle: ({write}) => write(unit => setLogo(unit, null)),
  }),
];
