import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Skeleton, SkeletonGroup } from '../../components';
import { radii, spacing } from '../../theme';
import { COVER_HEIGHT } from './MenuHeader';
import { DISH_HEIGHT } from './MenuList';
import { MenuTopBar } from './MenuTopBar';

export function MenuSkeleton(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <MenuTopBar isCollapsed={false} />
      <SkeletonGroup>
        <Skeleton height={insets.top + COVER_HEIGHT} radius={0} />
        <Column gap="sm" style={{ paddingHorizontal: spacing.lg }}>
          <Skeleton width="60%" height={32} />
          <Skeleton width="80%" height={16} />
          <Skeleton width="70%" height={16} style={{ marginBottom: spacing.xl }} />
          {[0, 1, 2, 3].map((index) => (
            <Skeleton key={index} height={DISH_HEIGHT - spacing.sm} radius={radii.card} />
          ))}
        </Column>
      </SkeletonGroup>
    </>
  );
}
