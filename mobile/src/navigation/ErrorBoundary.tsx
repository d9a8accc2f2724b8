import { useNavigation } from '@react-navigation/native';
import { Component, type ReactElement, type ReactNode } from 'react';

import { LoadStateView } from '../components/LoadStateView';
import { Page } from '../components/Page';
import { TitleBar } from '../components/TitleBar';
import { reportIfUnexpected } from '../utils/errors';

interface State {
  hasCrashed: boolean;
}

/** Catches one screen's render error, which would otherwise unmount the whole app. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportIfUnexpected(error);
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen retry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ retry }: { retry: () => void }): ReactElement {
  return (
    <Page header={<TitleBar hasBack={useNavigation().canGoBack()} />}>
      <LoadStateView state="failed" retry={retry} />
    </Page>
  );
}
