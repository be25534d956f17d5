import {isPlainObject} from 'es-toolkit';
import {ObjectSchema, Schema, type AnyObject} from 'yup';

type ResolveOptions = Parameters<Schema['resolve']>[0];

/** Inputs come in a few forms, and one that keeps changing must not fill the memory. */
const MOST_FORMS = 32;

/** Whether Yup would pass the field, and add nothing for it, when it is left out. */
function needsNoVisit(field: unknown): boolean {
  return (
    field instanceof Schema &&
    field.deps.length === 0 &&
    field.tests.every(test => test.OPTIONS?.skipAbsent) &&
    field.isValidSync(undefined) &&
    field.cast(undefined) === undefined
  );
}

const plans = new WeakMap<
  object,
  {optional: string[]; forms: Map<string, SparseObject>}
>();

/**
 * Yup spends as long on a field that was left out as on one that was given, and
 * most are left out. This object schema answers the same and passes over them.
 */
export class SparseObject extends ObjectSchema<AnyObject> {
  override resolve(options: ResolveOptions): this {
    const whole = super.resolve(options);
    const value: unknown = options.value;
    // A transform after the first, which only drops unknown keys, might fill a field in.
    return whole === this && isPlainObject(value) && this.transforms.length <= 1
      ? (this.formFor(value) as this)
      : whole;
  }

  private formFor(value: AnyObject): SparseObject {
    let plan = plans.get(this);
    if (!plan) {
      const optional = Object.keys(this.fields).filter(name =>
        needsNoVisit(this.fields[name]),
      );
      plans.set(this, (plan = {optional, forms: new Map()}));
    }
    const absent = plan.optional.filter(name => !(name in value));
    const key = absent.join();
    if (!plan.forms.has(key) && key && plan.forms.size < MOST_FORMS) {
      plan.forms.set(key, this.omit(absent) as unknown as SparseObject);
    }
    return plan.forms.get(key) ?? this;
  }
}
