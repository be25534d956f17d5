// Runs before each test file. Caches share records between writes, so a rule that changes one in place must throw.
import {WorkingSet} from '../src/core/working-set';

function frozen(value) {
  if (typeof value === 'object' && !Object.isFrozen(value))
    Object.values(Object.freeze(value)).forEach(frozen);
  return value;
}

const shared: any = WorkingSet.prototype;
const {get, find, set} = shared;

for (const [name, read] of Object.entries<any>({get, find}))
  shared[name] = async function (...args) {
    return (await read.apply(this, args)).map(frozen);
  };
shared.set = function (collection, id, record) {
  set.call(this, collection, id, frozen(record));
};
