/** One customer and a T-shirt in two sizes, with the calls that order tests repeat. */
export async function shopOn(
  server,
  {stockQty = 10, ...product}: Record<string, unknown> = {},
) {
  const owner = await server.owner();
  const contact = await owner.addContact({paymentTermsDays: 30});
  const {variants, id: productId} = await owner.addProduct({
    stockQty,
    ...product,
  });
  const [variant, other] = variants;
  const line = (qty, fields = {}) => ({variantId: variant.id, qty, ...fields});
  return {
    owner,
    contact,
    productId,
    variant,
    other,
    line,
    stock: () => owner.stockOf(variant),
    order: (lines, steps: string[] = [], kind = 'sales') =>
      owner.addOrder({kind, contactId: contact.id, lines}, steps),
    step: (order, name, body = {}, user = owner) =>
      user.attempt('POST', `/orders/${order.id}/${name}`, body),
    edit: (order, fields) =>
      owner.attempt('PATCH', `/orders/${order.id}`, {
        baseVersion: order.version,
        ...fields,
      }),
  };
}
