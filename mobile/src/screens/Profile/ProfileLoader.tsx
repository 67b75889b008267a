import type { User } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useProfileQuery } from '../../api/queries/profile';
import { QueryState, Screen } from '../../components';

interface ProfileLoaderProps {
  /** The screen title while the profile is loading or unavailable. */
  title: string;
  children: (user: User) => ReactElement;
}

export function ProfileLoader({ title, children }: ProfileLoaderProps): ReactElement {
  const query = useProfileQuery();
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
