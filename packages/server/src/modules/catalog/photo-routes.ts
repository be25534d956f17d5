import {
  addPhoto,
  deletePhoto,
  deleteProduct,
  field,
  IMAGE_SIZES,
  load,
  notFound,
  type Command,
} from '@erp/domain';
import {difference} from 'es-toolkit';
import {
  commandRoute,
  IMAGE_UPLOAD,
  memberRoute,
  prepareImage,
  readImage,
  removeImages,
  storeImage,
  type Platform,
  type Route,
  type WriteUnit,
} from '../../platform';

async function photoIdsOf({records}: WriteUnit, id: string): Promise<string[]> {
  const [product] = await records.get('products', [id]);
  return product?.photos.map(photo => photo.id) ?? [];
}

/** The route of a command that takes photos off a product, which deletes their images too. */
function deletingRoute<Input extends {id: string}, Result>(
  command: Command<Input, Result>,
): Route {
  return commandRoute(command, {
    handle: ({input, write}) =>
      write(async unit => {
        const before = await photoIdsOf(unit, input.id);
        const result = await command.run(unit, input);
        await removeImages(
          unit,
          difference(before, await photoIdsOf(unit, input.id)),
        );
        return result;
      }),
  });
}

export function photoRoutes({database}: Platform): Route[] {
  const adding = commandRoute(addPhoto, {
    async handle({input, request, records, write}) {
      await load(records, 'products', input.id);
      const image = await prepareImage(request.body);
      return write(async unit => {
        const {photoId = unit.newId()} = input;
        const product = await addPhoto.run(unit, {...input, photoId});
        await storeImage(unit, photoId, image);
        return product;
      });
    },
  });
  return [
    {...adding, ...IMAGE_UPLOAD},
    deletingRoute(deletePhoto),
    deletingRoute(deleteProduct),
    memberRoute({
      method: 'GET',
      path: '/photos/:id',
      summary: 'A photo or its thumbnail, as a JPEG',
      produces: 'image/jpeg',
      schema: field.shape({
        id: field.id().required(),
        size: field.choice(IMAGE_SIZES),
      }),
      async handle({workspaceId, input: {id, size}}) {
        const jpeg = await readImage(database.reader, workspaceId, id, size);
        if (!jpeg) {
          throw notFound();
        }
        return jpeg;
      },
    }),
  ];
}
