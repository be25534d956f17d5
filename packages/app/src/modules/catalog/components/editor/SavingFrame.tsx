import {
  draftInput,
  effectsOfSaving,
  liveRows,
  newProductSchema,
  optionNameFault,
  Refusal,
  SKU_ALREADY_USED,
  variantCountFault,
  type DraftEffects,
  type NewProduct,
} from '@erp/domain';
import {ActionBar, Button, Screen, showToast} from '@erp/ui';
import {isEqual, pickBy} from 'es-toolkit';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useRun} from '../../../../data';
import {
  Form,
  FormError,
  useForm,
  useFormat,
  useLeaveGuard,
  useT,
} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {EffectsSheet} from './EffectsSheet';
import type {ProductValues} from './ProductFields';
import {clashOf, isPlain, useEditor, useEditorStore} from './store';

interface Question {
  effects: DraftEffects;
  answer: (save: boolean) => void;
}

/**
 * The product's own fields as a form, and saving. The variants are not among
 * its values, and `children` keeps its identity, so typing here leaves them alone.
 */
export function SavingFrame({
  initialValues,
  children,
}: {
  initialValues: ProductValues;
  children: ReactNode;
}): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const run = useRun();
  const {replace} = useAppNavigation();
  const store = useEditorStore();
  const edited = useEditor(state => state.edited);
  const [question, setQuestion] = useState<Question>();

  /** Throws what is wrong with the variants, and opens the first bad one. */
  async function checkVariants(): Promise<void> {
    store.state.draft.options.forEach(({key}) => store.takeValues(key));
    await store.checkCodes();
    const {state} = store;
    const {options, rows} = state.draft;
    const countFault = variantCountFault(liveRows(state.draft).length);
    if (countFault) throw new Error(format.wording(countFault));
    const index = rows.findIndex(
      row =>
        Object.values(store.faultsOf(row, state.facts.unit)).some(Boolean) ||
        clashOf(state, 'sku', row) ||
        clashOf(state, 'barcode', row),
    );

    if (clashOf(state, 'sku')) {
      throw new Refusal(
        'SKU_TAKEN',
        SKU_ALREADY_USED,
        {},
        {sku: SKU_ALREADY_USED},
      );
    }
    if (index >= 0 && !isPlain(state)) store.set({open: {index}});
    if (
      index >= 0 ||
      options.some(
        option =>
          optionNameFault(options, option) || state.typedValues[option.key],
      )
    ) {
      throw new Error(t('common:form.fixFields'));
    }
  }

  async function isAgreed(): Promise<boolean> {
    const effects = await effectsOfSaving(store.records, store.state.draft);
    return (
      Object.values(effects).flat().length === 0 ||
      new Promise<boolean>(answer => setQuestion({effects, answer})).finally(
        () => setQuestion(undefined),
      )
    );
  }

  async function save(typed: NewProduct): Promise<void> {
    await checkVariants();
    const {draft, productSku} = store.state;
    const {product} = draft;
    if (product && !(await isAgreed())) return;
    const fields = {...typed, sku: productSku};
    const {id} = product
      ? await run(
          'updateProduct',
          {
            ...pickBy(
              fields,
              (value, name) => !isEqual(value, product[name as 'name']),
            ),
            ...(store.state.edited && draftInput(draft)),
            id: product.id,
            baseVersion: product.version,
          },
          product,
        )
      : await run('createProduct', {...fields, ...draftInput(draft)});
    guard.release();
    showToast({tone: 'success', message: t('common:saved')});
    replace('ProductDetail', {id});
  }

  const form = useForm({
    schema: newProductSchema,
    initialValues,
    toInput: values => ({
      ...values,
      sku: store.productSkuOf(values),
      reorderLevel: values.reorderLevel || 0,
    }),
    onSubmit: save,
  });
  const guard = useLeaveGuard(form.dirty || edited);
  const {name, sku, salePrice, unit} = form.values;
  useEffect(
    () => store.setFacts({name, sku, salePrice, unit}),
    [store, name, sku, salePrice, unit],
  );

  return (
    <Form form={form}>
      <Screen>
        {children}
        <ActionBar summary={<FormError />}>
          <Button grow label={t('common:save')} onPress={form.submitForm} />
        </ActionBar>
      </Screen>
      {question && (
        <EffectsSheet effects={question.effects} onAnswer={question.answer} />
      )}
      {guard.sheet}
    </Form>
  );
}
