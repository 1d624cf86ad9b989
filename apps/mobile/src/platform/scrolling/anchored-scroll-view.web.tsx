import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { ScrollView } from 'react-native';
import type { AnchoredScrollViewProps } from './anchored-scroll-types.ts';
import { anchorScrolling, type ScrollAnchoring } from './scroll-anchoring.ts';

/** react-native-web has no `maintainVisibleContentPosition`. */
export function AnchoredScrollView({
  ref,
  children,
  ...props
}: AnchoredScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const anchoringRef = useRef<ScrollAnchoring>(null);
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useLayoutEffect(() => {
    const anchoring = anchorScrolling(scrollViewRef.current as unknown as HTMLElement, {
      startsAtEnd: propsRef.current.startsAtEnd,
      canFollow: () => propsRef.current.canFollow,
      onViewportChange: (viewport) => propsRef.current.onViewportChange(viewport),
    });
    anchoringRef.current = anchoring;
    return anchoring.dispose;
  }, []);

  useImperativeHandle(ref, () => ({
    followEnd() {
      anchoringRef.current?.setFollowing(true);
      anchoringRef.current?.synchronize();
    },
    stopFollowing: () => anchoringRef.current?.setFollowing(false),
    reveal: (target, heightFraction) =>
      anchoringRef.current?.reveal(target as unknown as Element, heightFraction),
    reportViewport: () => anchoringRef.current?.synchronize(),
  }));

  return (
    <ScrollView ref={scrollViewRef} tabIndex={0} showsVerticalScrollIndicator={false}>
      {children}
    </ScrollView>
  );
}
