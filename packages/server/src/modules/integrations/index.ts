export {marketplaces} from './marketplaces';
