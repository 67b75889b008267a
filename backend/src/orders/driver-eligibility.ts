import { POLICY } from '@wantaem/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { providers } from '../providers/providers.tables.ts';

const KM_PER_DEGREE = 111.195;

/** The straight-line distance from a `providers` row to `point`, a JSON `{lat, lng}`. */
export function measureProviderDistanceKm(point: SQLWrapper): SQL<number> {
  return sql`${KM_PER_DEGREE} * sqrt(
    (${providers.lat} - (${point}::jsonb->>'lat')::float8) ^ 2 +
    ((${providers.lng} - (${point}::jsonb->>'lng')::float8) * cosd(${providers.lat})) ^ 2)`;
}

/** Whether a `providers` row is a driver to whom such an order is offered. */
export function isEligibleDriver({
  pickup,
  rideClass,
}: {
  pickup: SQLWrapper;
  rideClass: SQLWrapper;
}): SQL<boolean> {
  return sql`(${providers.type} = 'driver' AND ${providers.isOpen}
    AND (${providers.rideClass} = 'premium' OR ${rideClass}::text IS DISTINCT FROM 'premium')
    AND ${measureProviderDistanceKm(pickup)} <= ${POLICY.dispatchRadiusKm})`;
}
