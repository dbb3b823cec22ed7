import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from './kit';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen testID="crash-screen" actions={<Button label={t('common.crash.restart')} onPress={onRestart} />}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}

type ErrorBoundaryProps = { onError: (error: unknown) => void; children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** Reports a render error and offers to mount `children` again from their initial state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
