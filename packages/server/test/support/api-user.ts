import {randomUUID} from 'node:crypto';

/** A user of the HTTP API, for setting a scene and for checking what the server holds. */
export class ApiUser {
  readonly email = `${randomUUID()}@example.com`;
  readonly password = 'correct horse battery';
  accessToken = '';
  refreshToken = '';
  user;
  workspace;

  constructor(public serverUrl: string) {}

  /** A new account that belongs to no workspace. */
  static async register(serverUrl: string, displayName = 'Ayşe Yılmaz') {
    const api = new ApiUser(serverUrl);
    const {email, password} = api;
    const {accessToken, refreshToken, user} = await api.post('/auth/register', {
      email,
      password,
      displayName,
    });
    return Object.assign(api, {accessToken, refreshToken, user});
  }

  /** A new account that owns a new workspace. */
  static async owner(serverUrl: string, workspace = {}) {
    const api = await ApiUser.register(serverUrl);
    api.workspace = await api.post('/workspaces', {
      name: 'Test Ltd',
      currency: 'TRY',
      defaultVat: 20,
      timeZone: 'Europe/Istanbul',
      ...workspace,
    });
    return api;
  }

  /** The raw reply, whatever its status. */
  fetch(method: string, route: string, body?: unknown, headers = {}) {
    return fetch(`${this.serverUrl}/api${route}`, {
      method,
      headers: {
        ...(body !== undefined && {'content-type': 'application/json'}),
        ...(this.accessToken && {authorization: `Bearer ${this.accessToken}`}),
        ...(this.workspace && {'x-workspace-id': this.workspace.id}),
        ...headers,
      },
      body: body instanceof Uint8Array ? body : JSON.stringify(body),
    });
  }

  upload(route: string, file: Uint8Array) {
    return this.fetch('POST', route, file, {
      'content-type': 'application/octet-stream',
    });
  }

  /** The reply's JSON with its HTTP `status` code, for a request that may be refused. */
  async attempt(method: string, route: string, body?: unknown, headers = {}) {
    const reply = await this.fetch(method, route, body, headers);
    return {status: reply.status, body: await reply.json()};
  }

  /** The reply's JSON. Throws on a refusal. */
  async call(method: string, route: string, body?: unknown, headers = {}) {
    const reply = await this.fetch(method, route, body, headers);
    const text = await reply.text();
    if (!reply.ok)
      throw new Error(`${method} ${route}: ${reply.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  get = (route: string) => this.call('GET', route);
  post = (route: string, body = {}) => this.call('POST', route, body);
  put = (route: string, body = {}) => this.call('PUT', route, body);
  patch = (route: string, body = {}) => this.call('PATCH', route, body);
  delete = (route: string) => this.call('DELETE', route);

  /** Every record of a resource, such as `orders`. */
  async list(resource: string) {
    const route = `/${resource}?limit=1000`;
    let page = await this.get(route);
    const items = [...page.items];
    while (page.hasMore) {
      page = await this.get(
        `${route}&updatedSince=${encodeURIComponent(page.cursor)}`,
      );
      items.push(...page.items);
    }
    return items;
  }

  /** "on hand / reserved", of the variant as it now stands. */
  async stockOf(variant) {
    const {variants} = await this.get(`/products/${variant.productId}`);
    const {stockQty, reservedQty} = variants.find(({id}) => id === variant.id);
    return `${stockQty} / ${reservedQty}`;
  }

  /** A new account that has accepted an invitation to this workspace. */
  async addMember(role: string, displayName = 'Mehmet Demir') {
    const member = await ApiUser.register(this.serverUrl, displayName);
    const {inviteCode} = await this.post('/memberships', {
      email: member.email,
      role,
    });
    await member.post('/memberships/accept', {inviteCode});
    member.workspace = this.workspace;
    return member;
  }

  addContact(fields = {}) {
    return this.post('/contacts', {
      type: 'customer',
      name: 'Deniz Market',
      ...fields,
    });
  }

  /** By default a T-shirt at 100.00, in sizes S and M, with 10 of each. */
  addProduct({
    sku = 'TS',
    stockQty = 10,
    ...fields
  }: Record<string, unknown> = {}) {
    return this.post('/products', {
      name: 'T-shirt',
      sku,
      unit: 'piece',
      salePrice: '100',
      variants: ['S', 'M'].map(size => ({
        options: {Size: size},
        sku: `${sku}-${size}`,
        stockQty,
      })),
      ...fields,
    });
  }

  /** A sales order, taken through `steps` such as `['confirm', 'ship']`. */
  async addOrder(fields: object, steps: string[] = []) {
    let order = await this.post('/orders', {kind: 'sales', ...fields});
    for (const step of steps)
      order = await this.post(`/orders/${order.id}/${step}`);
    return order;
  }

  /** The issued invoice of a new, shipped sales order. */
  async addInvoice(orderFields: object) {
    const order = await this.addOrder(orderFields, ['confirm', 'ship']);
    return this.post('/invoices', {orderId: order.id, issue: true});
  }
}
