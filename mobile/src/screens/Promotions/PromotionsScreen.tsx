import { MINUTE_MS, validateCouponAvailability, type CustomerCoupon } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCouponsQuery, usePointsQuery } from '../../api/queries/promotions';
import type { PagedQueryResult } from '../../api/usePagedQuery';
import {
  EmptyState,
  ListSkeleton,
  PaginatedList,
  Screen,
  SectionHeading,
  showToast,
} from '../../components';
import { CouponCard, CouponCodeField } from '../../components/checkout';
import { useNow } from '../../hooks/useNow';
import { PointsCard } from './PointsCard';
import { useCouponLauncher } from './useCouponLauncher';

/** Lists usable coupons first. `refetch` refreshes the points too. */
function useSortedCouponsQuery(now: Date): PagedQueryResult<CustomerCoupon> {
  const query = useCouponsQuery();
  const pointsQuery = usePointsQuery();
  if (!query.data) return query;
  const getRank = (coupon: CustomerCoupon) => (validateCouponAvailability(coupon, now) ? 1 : 0);
  return {
    ...query,
    data: [...query.data].sort((first, second) => getRank(first) - getRank(second)),
    refetch: () => {
      void pointsQuery.refetch();
      return query.refetch();
    },
  };
}

export function PromotionsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const query = useSortedCouponsQuery(now);
  const { startOrder, serviceSheet } = useCouponLauncher();
  return (
    <Screen title={t('common.menu.promotions')} savedAt={query.dataUpdatedAt} isScrollable={false}>
      <PaginatedList
        query={query}
        getKey={({ code }) => code}
        renderItem={(coupon) => (
          <CouponCard
            coupon={coupon}
            errorCode={validateCouponAvailability(coupon, now)}
            onPress={() => startOrder(coupon)}
          />
        )}
        header={
          <>
            <PointsCard />
            <CouponCodeField
              submitLabel={t('common.add')}
              onSaved={({ code }) => showToast(t('promotions.added', { code }))}
            />
            <SectionHeading title={t('promotions.yourCoupons')} />
          </>
        }
        skeleton={<ListSkeleton rowCount={3} />}
        empty={
          <EmptyState
            illustration="ticket"
            title={t('promotions.empty.title')}
            message={t('promotions.empty.message')}
          />
        }
      />
      {serviceSheet}
    </Screen>
  );
}
