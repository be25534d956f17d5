// What each route answers in JSON. `npm run openapi` turns these types into
// answers.schema.json, from which the OpenAPI document takes them.
import type {
  AccountEntry,
  ApiKey,
  BackupState,
  Collection,
  CommandName,
  ContactImportReport,
  EInvoiceProfile,
  ImportReport,
  Invitation,
  JoinedWorkspace,
  LabelReadiness,
  ListedProducts,
  ListingPage,
  ListPrice,
  Mailing,
  NewApiKey,
  ProductWithVariants,
  Ranking,
  RecordOf,
  RefusalBody,
  Removal,
  ReorderList,
  Report,
  ResultOf,
  SeriesList,
  SeriesState,
  SignedIn,
  Statement,
  SyncPage,
  User,
  VatReport,
  Workspace,
} from '@erp/domain';
import type {Page} from '../feeds';
import type {Health} from '../health';

type Records = {[Name in Collection]: RecordOf<Name>};
type CommandResults = {[Name in CommandName]: ResultOf<Name>};

export interface Answers {
  records: Records;
  commands: CommandResults;
  /** What no kind or command says: by method and path or, for all routes of a resource, by its path alone. */
  routes: {
    refusal: RefusalBody;
    page: Page<unknown>;
    '/auth': SignedIn;
    'POST /auth/reset': SignedIn | Mailing;
    'POST /auth/logout': object;
    '/account': User;
    '/workspaces': JoinedWorkspace;
    'GET /workspaces': Page<JoinedWorkspace>;
    'POST /memberships': Invitation;
    'GET /api-keys': {items: ApiKey[]};
    'POST /api-keys': NewApiKey;
    'DELETE /api-keys/:id': Removal;
    '/products': ProductWithVariants;
    'GET /price-lists/:id/prices': Page<ListPrice>;
    'GET /stock-counts/:id/lines': Page<Records['countLines']>;
    '/reorder': ReorderList;
    '/imports': ImportReport;
    'DELETE /integrations/:id': Removal;
    'GET /integrations/:id/listings': ListingPage;
    'POST /integrations/:id/listings/products': ListedProducts;
    'POST /orders/start-packing': LabelReadiness;
    '/einvoice-profile': EInvoiceProfile;
    '/einvoice-gateway': {configured: boolean};
    '/account-payments': AccountEntry;
    'GET /account-payments': Page<AccountEntry>;
    'GET /contacts/:id/statement': Statement;
    '/reports': Report;
    'GET /reports/vat': VatReport;
    'GET /reports/best-sellers': Ranking;
    'GET /reports/dead-stock': Ranking;
    '/logo': Workspace;
    'POST /imports/contacts': ContactImportReport;
    '/backups': BackupState;
    '/number-series': SeriesList;
    'PUT /number-series': SeriesState;
    'POST /restore-review/finish': Workspace;
    'POST /restore-review/sightings': {lacking: number};
    '/sync': SyncPage;
    '/health': Health;
  };
}
