import {shopOn} from '../orders/shop';

/** A dealer with an empty price list, and a T-shirt at 100.00 in two sizes. */
export async function dealerOn(
  server,
  {list: listFields = {}, ...terms}: Record<string, any> = {},
) {
  const shop = await shopOn(server, {stockQty: 100});
  const {owner, contact} = shop;
  const list = await owner.post('/price-lists', {
    name: 'Dealers',
    ...listFields,
  });
  const editContact = async (fields, user = owner) =>
    user.attempt('PATCH', `/contacts/${contact.id}`, {
      baseVersion: (await owner.get(`/contacts/${contact.id}`)).version,
      ...fields,
    });
  await editContact({priceListId: list.id, ...terms});
  const route = `/price-lists/${list.id}/prices`;
  return {
    ...shop,
    list,
    editContact,
    setPrices: (...prices) =>
      owner.attempt('PUT', route, {
        prices: prices.map(each => ({productId: shop.productId, ...each})),
      }),
    prices: async () =>
      (await owner.get(route)).items.map(each => each.price).sort(),
  };
}

export async function upload(user, route: string, file: string | Uint8Array) {
  const reply = await user.upload(route, Buffer.from(file));
  return {status: reply.status, ...(await reply.json())};
}
