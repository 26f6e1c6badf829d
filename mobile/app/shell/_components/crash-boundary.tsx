import { i18n } from '@lingui/core';
import { Component, type ComponentType, type ReactElement, type ReactNode, useEffect } from 'react';
import { EntryCard } from '@/app/entry/_components/entry-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { reportCrash } from '@/device/crash-reports';
import { useNavigator } from '@/hooks/use-routes';

interface FallbackProps {
  retry: () => void;
}

interface Props {
  fallback: ComponentType<FallbackProps>;
  children: ReactNode;
}

/** The outbox lives outside React, so a crash in here cannot touch it. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  private readonly retry = (): void => this.setState({ crashed: false });

  override render(): ReactNode {
    const { fallback: Fallback, children } = this.props;
    return this.state.crashed ? <Fallback retry={this.retry} /> : children;
  }
}

const reassurance = (): string => i18n._('Your saved punches and requests are safe on this phone.');

/** Stands in for one screen. The tab bar and the other screens keep working. */
export function CrashedScreen({ retry }: FallbackProps): ReactElement {
  const navigator = useNavigator();
  // Screens stay mounted, so the next visit would otherwise find this one still crashed.
  useEffect(() => navigator.addListener('focus', retry), [navigator, retry]);
  return (
    <Screen back={navigator.canGoBack()} title={i18n._('Something went wrong')}>
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title={i18n._('This screen stopped working')}
        detail={reassurance()}
      >
        <Button compact variant="secondary" label={i18n._('Try again')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}

export function CrashedApp({ retry }: FallbackProps): ReactElement {
  return (
    <EntryCard title={i18n._('Something went wrong')} detail={reassurance()}>
      <Button label={i18n._('Try again')} onPress={retry} />
    </EntryCard>
  );
}
