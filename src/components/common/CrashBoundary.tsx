import { useUser } from '@molaro/client/state/clientState';
import { Component, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../services/DeviceProvider';
import { searchCleared } from '../../shared/redux/searchSlice';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './Screen';

/** Reports a screen that fails to render, under the user's id, and offers a fresh start. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const { crashReports } = useDevice();
  const dispatch = useDispatch();
  const userId = useUser()?.id ?? null;

  useEffect(() => {
    crashReports.setUserId(userId);
  }, [crashReports, userId]);

  function onError(error: unknown) {
    crashReports.report(error);
    // The same search could crash the fresh start too.
    dispatch(searchCleared());
  }

  return <ErrorBoundary onError={onError}>{children}</ErrorBoundary>;
}

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen headerless>
      <EmptyState
        drawing="trouble"
        title={t('common.crashTitle')}
        hint={t('common.crashHint')}
        action={{ label: t('common.backToStart'), onPress: onRestart }}
      />
    </ScrollScreen>
  );
}
