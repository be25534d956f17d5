import type {DraftClash} from '@erp/domain';
import {Button} from '@erp/ui';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {useEditorStore} from './store';

/** The way to the product that has a code. It opens over the form, which keeps what was typed. */
export function OwnerLink({
  clash,
}: {
  clash: DraftClash | undefined;
}): ReactElement | null {
  const t = useT('catalog');
  const store = useEditorStore();
  const {navigate} = useAppNavigation();
  if (!clash?.ownerName) return null;
  return (
    <Button
      compact
      variant="text"
      icon="open-in-new"
      label={t('form.openOwner', {name: clash.ownerName})}
      style={styles.link}
      onPress={() => {
        store.set({open: undefined});
        navigate('ProductDetail', {id: clash.productId});
      }}
    />
  );
}

const styles = StyleSheet.create({
  link: {alignSelf: 'flex-start', paddingHorizontal: 0},
});
