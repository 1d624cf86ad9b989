import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { systemClock } from '@voice-coding/protocol';
import { NativeModules, Platform, View } from 'react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureRef } from 'react-native-view-shot';
import { createScriptedSpeech } from '../../dev/mobile/scripted-speech/scripted-speech.ts';
import {
  createSession,
  enterText,
  launchAndPair,
  pressControl,
  startCompanionProcess,
} from './app-driver.js';
import { fileUris } from './fake-image-modules.ts';

let companion;

beforeEach(async () => {
  companion = await startCompanionProcess();
});

afterEach(() => companion.stop());

function launchApp() {
  return launchAndPair(companion, createScriptedSpeech(systemClock).engines);
}

async function openTab(name) {
  await launchApp();
  await pressControl('button', /^duration-parser/);
  await createSession();
  await pressControl('tab', name);
}

function reportLayout(element, width, height) {
  return fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

test('pairs, approves an edit and opens every screen against the real companion', async () => {
  await launchApp();
  await pressControl('button', 'Settings');
  expect(await screen.findByRole('switch', { name: 'Chime' })).toBeChecked();
  await pressControl('button', 'Back');
  await pressControl('button', 'Search');
  expect(await screen.findByRole('heading', { name: 'Search' })).toBeOnTheScreen();
  await pressControl('button', 'Back');

  await pressControl('button', /^duration-parser/);
  await pressControl('button', 'Tasks');
  expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  await pressControl('button', 'Back');
  await createSession();

  await enterText('Message', 'fix the parser');
  await pressControl('button', 'Send');
  await pressControl('button', 'Approve');
  expect(await screen.findAllByText('The parser is fixed.')).not.toHaveLength(0);
  expect(readFileSync(join(companion.projectDirectory, 'src/parser.ts'), 'utf8')).toContain(
    'seconds +=',
  );

  await pressControl('tab', 'Diff');
  expect(await screen.findAllByText(/parser\.ts/)).not.toHaveLength(0);
  await pressControl('tab', 'Memory');
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  await pressControl('tab', 'Browser');
  expect(await screen.findByLabelText('Address')).toBeOnTheScreen();
  await pressControl('tab', 'Terminal');
  expect(await screen.findByText('No terminals yet')).toBeOnTheScreen();

  await pressControl('button', 'Voice view');
  await pressControl('button', 'What you can say');
  expect(await screen.findByRole('heading', { name: 'What you can say' })).toBeOnTheScreen();
});

test("annotates the phone's own web view, whose media pauses during an approval", async () => {
  captureRef.mockResolvedValue(btoa('page'));
  NativeModules.RNSVGSvgViewModule.toDataURL.mockImplementation((_handle, _options, callback) =>
    callback(btoa('drawing')),
  );
  await openTab('Browser');
  await userEvent.type(await screen.findByLabelText('Address'), 'shop.example', {
    submitEditing: true,
  });
  const webView = await screen.findByTestId('web-view');
  expect(webView.props.source).toEqual({ uri: 'https://shop.example' });
  await reportLayout(webView.parent, 400, 600);

  await pressControl('button', 'Draw');
  await pressControl('radio', 'Blue');
  const getStackScreen = () =>
    screen.container.queryAll(({ props }) => 'fullScreenSwipeEnabled' in props).at(-1);
  if (Platform.OS === 'ios') {
    expect(getStackScreen().props).toMatchObject({
      fullScreenSwipeEnabled: 'false',
      gestureEnabled: false,
    });
  }
  const drawMode = screen.getByLabelText('Pen colour').parent.parent;
  await reportLayout(
    drawMode.children.find(({ props }) => props.onLayout),
    200,
    300,
  );
  const canvas = await screen.findByLabelText('Drawing canvas');
  await fireEvent(canvas, 'responderGrant', { nativeEvent: { locationX: 10, locationY: 20 } });
  await fireEvent(canvas, 'responderMove', { nativeEvent: { locationX: 50, locationY: 20 } });
  await waitFor(() =>
    expect(
      canvas.queryAll(({ props }) => props.src ?? props.d).map(({ props }) => props),
    ).toMatchObject([
      { src: { uri: `data:image/jpeg;base64,${btoa('page')}` } },
      { d: 'M20.0 40.0l0 0L100.0 40.0' },
    ]),
  );
  await pressControl('button', 'Send with the next message');

  await screen.findByLabelText('Remove Annotated snapshot');
  if (Platform.OS === 'ios') expect(getStackScreen().props.gestureEnabled).toBe(true);
  const photoUri = 'file:///cache/ImagePicker/photo.heic';
  fileUris.add(photoUri);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: photoUri, fileName: 'photo.heic', mimeType: 'image/heic' }],
  });
  View.prototype.measureInWindow.mockImplementation((callback) => callback(0, 0, 44, 44));
  await pressControl('button', 'Attach');
  await pressControl('menuitem', 'Photos');
  await screen.findByLabelText('Remove photo.heic');
  await waitFor(() => expect(fileUris).not.toContain(photoUri));

  await enterText('Message', 'fix the parser');
  await pressControl('button', 'Send');
  const isPageAudible = () =>
    screen.queryByTestId('web-view', { includeHiddenElements: true })?.props.audioMuted === false;
  await waitFor(() => expect(isPageAudible()).toBe(false));
  await pressControl('button', 'Approve');
  await waitFor(() => expect(isPageAudible()).toBe(true));
  expect(await companion.sendMessage('getPrompts')).toMatchObject([
    {
      text: expect.stringContaining('https://shop.example'),
      images: [
        { data: btoa(`png 1568 data:image/png;base64,${btoa('drawing')}`) },
        { mimeType: 'image/jpeg', data: btoa(`jpeg 1568 ${photoUri}`) },
      ],
    },
  ]);
});

test("streams a terminal over Expo's DOM bridge, and again after its web view has reloaded", async () => {
  await openTab('Terminal');
  await pressControl('button', 'Open a shell');
  const webView = await screen.findByTestId('web-view');
  const { calls } = webView.props;
  const postMessage = (type, data) =>
    fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify({ type, data }) } });
  const callProp = (actionId, ...args) => postMessage('$$native_action', { actionId, args });
  async function loadDomComponent() {
    await postMessage('$$register_dom_imperative_handle_props', ['showOutput', 'pressArrowKey']);
    await callProp('onReady');
    await callProp('onMeasure', { columnCount: 41, rowCount: 17 });
  }

  await pressControl('button', 'Up arrow');
  await loadDomComponent();
  await waitFor(() => expect(calls.join()).toContain('showOutput({"kind":"screen"'));
  await callProp('onInput', 'stty size\r');
  await waitFor(() => expect(calls.join()).toContain('17 41'));

  calls.length = 0;
  await loadDomComponent();
  await waitFor(() => expect(calls.join()).toMatch(/"kind":"screen".*17 41/));
});

test("deletes the pickers' remaining copies at Unpair", async () => {
  await launchApp();
  for (const path of ['ImagePicker/photo.heic', 'DocumentPicker/notes.pdf', 'fonts/icons.ttf'])
    fileUris.add(`file:///cache/${path}`);

  await pressControl('button', 'Settings');
  await pressControl('button', 'Unpair');
  await screen.findByText(/^Unpair from/);
  await userEvent.press(screen.getAllByRole('button', { name: 'Unpair' }).at(-1));

  await waitFor(() => expect([...fileUris]).toEqual(['file:///cache/fonts/icons.ttf']));
});
