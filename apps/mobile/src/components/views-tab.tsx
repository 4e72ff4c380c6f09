import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { Option } from './options';
import { Screen } from './screen';
import { Segmented } from './segmented';

interface TabView extends Option<string> {
  /** Brings its own `Scroll` or `List`. */
  View: ComponentType;
}

interface ViewsTabProps {
  title: string;
  actions: ReactNode;
  views: readonly [TabView, ...TabView[]];
}

/** A tab with several views, of which the address names one. */
export function ViewsTab({ title, actions, views }: ViewsTabProps) {
  const params = useLocalSearchParams<{ view?: string }>();
  const { value, View } = views.find((view) => view.value === params.view) ?? views[0];
  return (
    <Screen
      tab
      title={title}
      scroll={false}
      actions={actions}
      pinned={
        <Segmented
          label={`${title} views`}
          options={views}
          value={value}
          onChange={(view) => router.setParams({ view })}
        />
      }
    >
      <View />
    </Screen>
  );
}
