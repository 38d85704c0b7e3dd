import { radius } from '@sdt/design';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { t } from '../i18n';
import { Column } from './layout';
import { useTheme } from './theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
}

/** The place of something that is still loading. It keeps still, so it suits reduced motion. */
export function Skeleton({ width = '100%', height = 16, round }: SkeletonProps) {
  const { colors } = useTheme();
  const borderRadius = round ? radius.round : height > 40 ? radius.lg : radius.sm;
  return <View style={{ width, height, borderRadius, backgroundColor: colors.sunken }} />;
}

/** Announces a group of skeletons once. */
export function Loading({ children }: { children: ReactNode }) {
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {children}
    </Column>
  );
}
