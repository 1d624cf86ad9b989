import { Component, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export interface ListContainerProps extends ViewProps {
  /** Called before each update is committed, while the rows have their previous positions. */
  onBeforeUpdate: () => void;
}

/** A class, because `getSnapshotBeforeUpdate` has no equivalent hook. */
export class ListContainer extends Component<ListContainerProps> {
  override getSnapshotBeforeUpdate(): null {
    this.props.onBeforeUpdate();
    return null;
  }

  override componentDidUpdate(): void {
    // React requires this method beside `getSnapshotBeforeUpdate`.
  }

  override render(): ReactNode {
    const { onBeforeUpdate, ...viewProps } = this.props;
    return <View {...viewProps} />;
  }
}
