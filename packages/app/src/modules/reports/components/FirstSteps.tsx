import {FIRST_STEPS, type FirstStep} from '@erp/client';
import type {Permission} from '@erp/domain';
import {
  Button,
  Column,
  IconTile,
  Row,
  Section,
  Text,
  type Action,
  type IconName,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

interface Step {
  icon: IconName;
  needs: Permission;
  /** The quickest way first. */
  actions: Action[];
}

function useSteps(): Record<FirstStep, Step> {
  const t = useT('reports');
  const {navigate} = useAppNavigation();
  return {
    company: {
      icon: 'domain',
      needs: 'administer',
      actions: [
        {
          label: t('start.company.action'),
          onPress: () => navigate('WorkspaceDetails'),
        },
      ],
    },
    products: {
      icon: 'tag-outline',
      needs: 'editProducts',
      actions: [
        {
          label: t('start.products.import'),
          onPress: () => navigate('ProductImport'),
        },
        {
          label: t('start.products.action'),
          onPress: () => navigate('ProductForm'),
        },
      ],
    },
    customers: {
      icon: 'account-group-outline',
      needs: 'editContacts',
      actions: [
        {
          label: t('start.customers.import'),
          onPress: () => navigate('ContactImport'),
        },
        {
          label: t('start.customers.action'),
          onPress: () => navigate('ContactForm', {after: 'back'}),
        },
      ],
    },
    order: {
      icon: 'clipboard-text-outline',
      needs: 'salesOrders',
      actions: [
        {
          label: t('start.order.action'),
          onPress: () => navigate('OrderEditor', {kind: 'sales'}),
        },
      ],
    },
  };
}

/** Leads a new workspace to its first sale, by the steps that the user's role allows. */
export function FirstSteps({
  done,
}: {
  done: Record<FirstStep, boolean>;
}): ReactElement | null {
  const t = useT('reports');
  const {may} = useWorkspace();
  const steps = useSteps();
  const own = FIRST_STEPS.filter(name => may(steps[name].needs));
  const left = own.filter(name => !done[name]);
  if (left.length === 0) return null;
  const progress = {done: own.length - left.length, all: own.length};
  return (
    <Section
      testID="first-steps"
      title={t('start.title')}
      action={<Text variant="caption">{t('start.progress', progress)}</Text>}
    >
      {own.map(name => (
        <Row key={name} wrap justify="flex-end" gap="xs">
          <Row gap="md" style={styles.pitch}>
            <IconTile
              size={36}
              icon={done[name] ? 'check' : steps[name].icon}
              tone={done[name] ? 'success' : 'primary'}
            />
            <Column grow gap="none">
              <Text>{t(`start.${name}.title`)}</Text>
              <Text variant="caption">
                {t(done[name] ? 'start.done' : `start.${name}.hint`)}
              </Text>
            </Column>
          </Row>
          {!done[name] &&
            steps[name].actions.map((action, at) => (
              <Button
                key={action.label}
                {...action}
                compact
                variant={name === left[0] && at === 0 ? 'filled' : 'text'}
              />
            ))}
        </Row>
      ))}
    </Section>
  );
}

// Beside the buttons where there is room, and above them where there is not.
const styles = StyleSheet.create({
  pitch: {flexGrow: 100, flexBasis: 280, flexShrink: 1},
});
