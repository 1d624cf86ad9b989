import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ScrollView, Text } from 'react-native';
import { AnchoredScrollView } from './anchored-scroll-view.tsx';

const HEIGHT = 600;

/** Renders 2,000 points of content, scrolled to its end. */
async function renderView() {
  const ref = createRef();
  const onViewportChange = jest.fn();
  await render(
    <AnchoredScrollView ref={ref} startsAtEnd canFollow onViewportChange={onViewportChange}>
      <Text>Row</Text>
    </AnchoredScrollView>,
  );
  const emit = (name, ...args) => fireEvent(screen.root, name, ...args);
  const emitScroll = (name, y) =>
    emit(name, { nativeEvent: { contentOffset: { y }, contentSize: { height: 2000 } } });
  await emit('layout', { nativeEvent: { layout: { height: HEIGHT } } });
  await emit('contentSizeChange', 390, 2000);
  await emitScroll('scroll', 2000 - HEIGHT);
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  return { ref, emit, emitScroll, scrollTo, getViewport: () => onViewportChange.mock.lastCall[0] };
}

test('follows growing content until a drag leaves the end', async () => {
  const { emit, emitScroll, scrollTo, getViewport } = await renderView();
  await emitScroll('scrollBeginDrag', 1400);
  await emitScroll('scroll', 1380);
  await emitScroll('scrollEndDrag', 1380);
  await emit('contentSizeChange', 390, 2100);
  expect(scrollTo).not.toHaveBeenCalled();
  expect(getViewport()).toMatchObject({ isFollowing: false, direction: 'up' });
});

test('keeps following after a drag that stays at the end', async () => {
  const { emit, emitScroll, scrollTo } = await renderView();
  await emitScroll('scrollBeginDrag', 1400);
  await emitScroll('scrollEndDrag', 1400);
  await emit('contentSizeChange', 390, 2100);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 1500, animated: false });
});

test('keeps following when a new row replaces an old one of the same height', async () => {
  const { ref, emitScroll, scrollTo } = await renderView();
  await emitScroll('scroll', 1400 - 44);
  ref.current.reportViewport();
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 1400, animated: false });
});

test('stays still when a row expands at the end, also if the rows are reported before their size', async () => {
  const { ref, emit, scrollTo, getViewport } = await renderView();
  ref.current.stopFollowing();
  ref.current.reportViewport();
  await emit('contentSizeChange', 390, 2600);
  expect(scrollTo).not.toHaveBeenCalled();
  expect(getViewport()).toMatchObject({ isFollowing: false, distanceToEnd: 600 });
});
