import {Button, Card, Column, Row, ScrollScreen, space, Text} from '@erp/ui';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  LANGUAGE_NAMES,
  languagePreference,
  useLanguage,
  useT,
} from '../../../shared';
import {Logo} from '../../../shell';

interface GuestPageProps {
  title: string;
  /** The form. */
  children: ReactNode;
  /** Ways to the other pages, under the form. */
  links: ReactNode;
}

/** The frame of the pages that come before signing in. */
export function GuestPage({
  title,
  children,
  links,
}: GuestPageProps): ReactElement {
  const t = useT('accounts');
  const other = useLanguage() === 'tr' ? 'en' : 'tr';
  return (
    <ScrollScreen maxWidth={440}>
      <Row justify="flex-end" style={{paddingTop: useSafeAreaInsets().top}}>
        <Button
          compact
          variant="text"
          tone="neutral"
          icon="translate"
          label={LANGUAGE_NAMES[other]}
          onPress={() => languagePreference.set(other)}
        />
      </Row>
      <Column gap="xl" justify="center" style={styles.page}>
        <Column gap="sm" align="center">
          <Logo size={60} />
          <Text variant="display">{t('common:appName')}</Text>
          <Text variant="caption" align="center">
            {t('signIn.tagline')}
          </Text>
        </Column>
        <Card style={styles.card}>
          <Text variant="title" heading={1}>
            {title}
          </Text>
          {children}
        </Card>
        <Column gap="xs" style={styles.links}>
          {links}
        </Column>
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, paddingBottom: space.xl},
  links: {paddingHorizontal: 20, marginTop: -space.sm},
  card: {gap: space.lg, paddingHorizontal: 20, paddingVertical: 20},
});
