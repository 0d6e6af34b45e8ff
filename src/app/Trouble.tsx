import { Component, type ReactElement, type ReactNode } from 'react';
import { ExportRow } from '@/features/backup/ui/ExportRow';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

interface TroubleProps {
  message: string;
  onRetry(): void;
  children?: ReactNode;
}

export function Trouble({ message, onRetry, children }: TroubleProps): ReactElement {
  return (
    <Screen title="Something got in the way">
      <Card>
        <Text variant="small">{message}</Text>
        <Button label="Retry" onPress={onRetry} />
      </Card>
      {children}
    </Screen>
  );
}

/** Turns an error while drawing into a calm screen, from which the diary can still be exported. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Trouble
        message="This screen could not be shown. Your diary is still on this device, and you can export it."
        onRetry={() => this.setState({ failed: false })}
      >
        <Card flush>
          <ExportRow />
        </Card>
      </Trouble>
    );
  }
}
