import { Component, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export interface ListContainerProps extends ViewProps {
  items: readonly unknown[];
  /** Called before new `items` are committed, while the rows have their previous positions. */
  onBeforeChange: () => void;
}

/** A class, because `getSnapshotBeforeUpdate` has no equivalent hook. */
export class ListContainer extends Component<ListContainerProps> {
  override getSnapshotBeforeUpdate({ items }: ListContainerProps): null {
    if (items !== this.props.items) this.props.onBeforeChange();
    return null;
  }

  override componentDidUpdate(): void {
    // React requires this method beside `getSnapshotBeforeUpdate`.
  }

  override render(): ReactNode {
    const { items, onBeforeChange, ...viewProps } = this.props;
    return <View {...viewProps} />;
  }
}
