import { BODY_SITES, capitalize } from '@midfoot/shared';
import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { BodyHistory } from './body-history';

export function SiteScreen() {
  const params = useLocalSearchParams<{ site: string }>();
  const site = BODY_SITES.find((known) => known === params.site);
  if (!site) return <NotFoundScreen what="measurement" />;
  return (
    <Screen title={capitalize(site)} scroll={false}>
      <BodyHistory metric={site} />
    </Screen>
  );
}
