import { Component, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { i18n } from '../i18n';
import { commonStyles } from '../theme/layout';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Mounting the children again starts a new navigator, which opens on Home. */
export class AppErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <SafeAreaView style={commonStyles.fill}>
        <EmptyState
          icon="alert-circle-outline"
          title={i18n.t('common.crashTitle')}
          hint={i18n.t('common.crashHint')}
        >
          <ActionButton
            label={i18n.t('common.crashAction')}
            variant="primary"
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </SafeAreaView>
    );
  }
}
