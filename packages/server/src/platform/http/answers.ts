// What each route answers in JSON. `npm run openapi` turns these types into
// answers.schema.json, from which the OpenAPI document takes them.
import type {
  ApiKey,
  Contact,
  EInvoiceProfile,
  ImportReport,
  Integration,
  Invitation,
  Invoice,
  JoinedWorkspace,
  Mailing,
  Membership,
  NewApiKey,
  Order,
  ProductWithVariants,
  RefusalBody,
  Removal,
  Report,
  SignedIn,
  StockMovement,
  SyncPage,
  User,
  Workspace,
} from '@erp/domain';
import type {Page} from '../feeds';

/** By method and path or, for the other routes of a resource, by its path alone. */
export interface Answers {
  refusal: RefusalBody;
  '/auth': SignedIn;
  'POST /auth/reset': SignedIn | Mailing;
  'POST /auth/logout': object;
  '/account': User;
  '/workspaces': JoinedWorkspace;
  'GET /workspaces': Page<JoinedWorkspace>;
  'PATCH /workspaces/:id': Workspace;
  '/memberships': Membership;
  'GET /memberships': Page<Membership>;
  'POST /memberships': Invitation;
  'GET /api-keys': {items: ApiKey[]};
  'POST /api-keys': NewApiKey;
  'DELETE /api-keys/:id': Removal;
  '/contacts': Contact;
  'GET /contacts': Page<Contact>;
  'DELETE /contacts/:id': Removal;
  '/products': ProductWithVariants;
  'GET /products': Page<ProductWithVariants>;
  'DELETE /products/:id': Removal;
  '/imports': ImportReport;
  '/stock-movements': StockMovement;
  'GET /stock-movements': Page<StockMovement>;
  '/orders': Order;
  'GET /orders': Page<Order>;
  'DELETE /orders/:id': Removal;
  '/invoices': Invoice;
  'GET /invoices': Page<Invoice>;
  '/integrations': Integration;
  'GET /integrations': Page<Integration>;
  'DELETE /integrations/:id': Removal;
  '/einvoice-profile': EInvoiceProfile;
  '/einvoice-gateway': {configured: boolean};
  '/reports': Report;
  '/sync': SyncPage;
  '/health': {status: 'ok'};
}
