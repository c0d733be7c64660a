import { act, renderHook } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useQueueStore } from '../../../store/queue';
import { useStayAwakeForFiles } from './useStayAwakeForFiles';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const isKeptOn = () =>
  activateKeepAwakeAsync.mock.calls.length > deactivateKeepAwake.mock.calls.length;
const setPostState = (state) => act(() => useQueueStore.setState({ actions: [{ state }] }));

test('the screen stays on during an upload', () => {
  renderHook(useStayAwakeForFiles);

  setPostState('uploading');

  expect(isKeptOn()).toBe(true);
});

test('the screen may sleep once the upload is over', () => {
  renderHook(useStayAwakeForFiles);
  setPostState('uploading');

  setPostState('done');

  expect(isKeptOn()).toBe(false);
});
