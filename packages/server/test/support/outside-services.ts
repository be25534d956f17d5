// Nothing listens here, so a test that forgets its stand-in reaches no real service.
const NOWHERE = 'http://127.0.0.1:1';

export const NO_OUTSIDE_SERVICES = {
  TRENDYOL_URL: NOWHERE,
  HEPSIBURADA_ORDERS_URL: NOWHERE,
  HEPSIBURADA_LISTINGS_URL: NOWHERE,
};
