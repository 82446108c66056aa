import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  DetailLayout,
  HillsIllustration,
  Icon,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
} from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { CREDIT_SECTIONS } from './credits';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <DetailLayout title="About">
      <Card variant="brand" isFlush>
        <Column style={styles.title}>
          <Text variant="titleLarge" color="onBrand">
            Tap-In
          </Text>
          <Text variant="label" color="onBrandVariant">
            Version {Constants.expoConfig?.version}
          </Text>
        </Column>
        <HillsIllustration style={styles.hills} />
      </Card>
      {CREDIT_SECTIONS.map(({ heading, credits }) => (
        <Fragment key={heading}>
          <SectionHeader title={heading} />
          <RowGroup>
            {credits.map(({ name, notice, url }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                subtitle={notice}
                trailing={<Icon name="open-in-new" size={18} color="onSurfaceVariant" />}
                onPress={() => openBrowserAsync(url)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <SectionHeader title="Software" />
      <RowGroup>
        <ListRow title="Open-source licenses" onPress={() => navigation.navigate('Licenses')} />
      </RowGroup>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  title: { zIndex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  hills: { width: '100%', aspectRatio: 390 / 220, marginTop: -56 },
});
