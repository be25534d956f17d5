export const ROLES = ['owner', 'sales', 'purchasing', 'viewer'];
export const STAFF = ['owner', 'sales', 'purchasing'];
export const SELLERS = ['owner', 'sales'];
export const BUYERS = ['owner', 'purchasing'];
export const OWNER = ['owner'];

export interface Call {
  method: string;
  /** As the server declares it. */
  path: string;
  url: string;
  body?: object;
  /** "anyone" needs no sign-in, and "user" no workspace. */
  roles: string[] | 'anyone' | 'user';
}

export function callList() {
  const calls: Call[] = [];
  const add = (
    roles: Call['roles'],
    route: string,
    ids: string[] = [],
    body?: object,
  ) => {
    const [method, target] = route.split(' ');
    const unused = [...ids];
    const url = target.replace(/:\w+/g, () => unused.shift()!);
    calls.push({method, path: target.split('?')[0], url, body, roles});
  };
  const readable = (resource: string, id: string) => {
    add(ROLES, `GET /${resource}?limit=5`);
    add(ROLES, `GET /${resource}/:id`, [id]);
  };

  return {calls, add, readable};
}
